/** The server that serves the web app also serves the API. */
export const DEFAULT_API_URL: string | undefined = window.location.origin;

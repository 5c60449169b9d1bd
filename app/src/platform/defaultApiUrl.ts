/** A phone has no server unless its build names one. */
export const DEFAULT_API_URL: string | undefined = undefined;

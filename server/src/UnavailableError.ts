/** PostgreSQL or the mail server failed in a way that a later retry can resolve. Answered with 503. */
export class UnavailableError extends Error {
  override name = 'UnavailableError';
}

import type { Database } from '../db/database';

/** Only reclaims space: every read checks expiry itself. Safe in several replicas at once. */
export async function deleteExpiredRows(database: Database, nowMs: number): Promise<void> {
  const now = new Date(nowMs).toISOString();
  for (const table of ['signInCodes', 'sessions', 'rateLimits'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

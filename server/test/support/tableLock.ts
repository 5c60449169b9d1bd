import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import type { ScratchDatabase } from './scratchDatabase';

/**
 * Pauses each push after it has locked its account, by blocking writes to `participants`
 * until the returned function is called. Reads are not blocked.
 */
export async function pausePushes(database: ScratchDatabase) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('begin; lock table participants in share mode');
  onTestFinished(() => client.end());
  return () => client.query('rollback');
}

export const BLOCKED_QUERIES = `pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock' and backend_type = 'client backend'`;

export async function waitForBlockedQueries(database: ScratchDatabase, count: number) {
  await expect
    .poll(() => database.runQuery(`select pid from ${BLOCKED_QUERIES}`), { timeout: 30_000 })
    .toHaveLength(count);
}

import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import type { Database } from '../src/db/database';
import { listMetadata } from '../src/db/readUnits';
import { insertUnits } from '../src/db/writeUnits';
import { buildPlayUnits, openPostgresStore } from './support';

const { database, close } = await openPostgresStore();
afterAll(close);

/** Counts the entries that scans of `plays` and of its indexes have returned on this connection. */
async function countScannedPlays(transaction: Database) {
  const { rows } = await sql<{ count: number }>`
    select sum(pg_stat_get_xact_tuples_returned(oid))::integer as count
    from pg_class where relname like 'plays%'
  `.execute(transaction);
  return Number(rows[0]?.count);
}

test('listing a page does not scan the rest of the account', async () => {
  const userId = randomUUID();
  const units = buildPlayUnits(3000).map((unit, stamp) => ({ unit, stamp, byteCount: 1 }));
  await insertUnits(database, userId, units);

  const scannedCount = await database.transaction().execute(async (transaction) => {
    const initialCount = await countScannedPlays(transaction);
    await listMetadata(transaction, userId, 0, 100);
    return (await countScannedPlays(transaction)) - initialCount;
  });

  expect(scannedCount).toBe(100);
});

import { UNIT_TABLES } from '@tracker/core/model';

import type { AccountState, SyncStore } from '../sync/syncStore';
import { type Database, PLAY_CHILD_TABLES } from './database';
import { listMetadata, readChanges, readVersions } from './readUnits';
import { deleteUnits, insertUnits } from './writeUnits';

export function createPostgresSyncStore(database: Database): SyncStore {
  return {
    readAccount: (userId, read) =>
      database
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (transaction) => {
          const state = await readState(transaction, userId, { lock: false });
          if (!state) return null;
          return read({
            state,
            listMetadata: (after, limit) => listMetadata(transaction, userId, after, limit),
            readChanges: (range) => readChanges(transaction, userId, range),
          });
        }),

    writeAccount: (userId, write) =>
      database.transaction().execute(async (transaction) => {
        const state = await readState(transaction, userId, { lock: true });
        if (!state) return null;
        return write({
          state,
          readVersions: (refs) => readVersions(transaction, userId, refs),
          deleteUnits: (refs) => deleteUnits(transaction, userId, refs),
          insertUnits: (units) => insertUnits(transaction, userId, units),
          writeState: (nextState) => writeState(transaction, userId, nextState),
        });
      }),

    deleteAccount: (userId) =>
      database.transaction().execute((transaction) => deleteAccount(transaction, userId)),
  };
}

async function readState(
  transaction: Database,
  userId: string,
  { lock }: { lock: boolean },
): Promise<AccountState | null> {
  const row = await transaction
    .selectFrom('accounts')
    .select(['lastStamp', 'unitCount', 'checksum'])
    .where('userId', '=', userId)
    .$if(lock, (query) => query.forUpdate())
    .executeTakeFirst();
  if (!row) return null;
  return { lastStamp: row.lastStamp, digest: { count: row.unitCount, checksum: row.checksum } };
}

async function writeState(
  transaction: Database,
  userId: string,
  { lastStamp, digest }: AccountState,
): Promise<void> {
  await transaction
    .updateTable('accounts')
    .set({ lastStamp, unitCount: digest.count, checksum: digest.checksum })
    .where('userId', '=', userId)
    .execute();
}

async function deleteAccount(transaction: Database, userId: string): Promise<void> {
  // The code is locked before the account, as in sign-in, so that the two cannot deadlock.
  const email = transaction.selectFrom('accounts').select('email').where('userId', '=', userId);
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();

  // This waits for a push that holds the account's lock, and cascades to the sessions.
  await transaction.deleteFrom('accounts').where('userId', '=', userId).execute();
  for (const table of [...UNIT_TABLES, ...PLAY_CHILD_TABLES]) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

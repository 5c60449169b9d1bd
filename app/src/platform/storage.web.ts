import { UnsupportedStorageVersionError } from '@tracker/core/library';
import { unwrap, wrap } from 'idb';

import type { CreateStorage } from './storage.types';
import { type StorageEntry, writeInChunks } from './storageChunks';
import { type Database, DATABASE_VERSION, openDatabase, STORE_NAMES } from './storageDatabase';
import { markKeysStale, readSnapshot, writeSnapshot, zipEntries } from './storageSnapshot';

/** Long enough for a start-up, or the pages of a restore, to finish first. */
const SNAPSHOT_DELAY_MS = 3000;

export const createStorage: CreateStorage = () => {
  let database: Database | undefined;
  let snapshotTimeout: ReturnType<typeof setTimeout> | undefined;
  let persistenceRequest: Promise<void> | undefined;

  async function withDatabase<Value>(
    operation: (database: Database) => Promise<Value>,
  ): Promise<Value> {
    const connection = (database ??= await openConnection());
    try {
      return await operation(connection);
    } catch (error) {
      // Safari closes the connection of a suspended page, so the next attempt reconnects.
      connection.close();
      database = undefined;
      throw error;
    }
  }

  function scheduleSnapshot(): void {
    clearTimeout(snapshotTimeout);
    snapshotTimeout = setTimeout(() => {
      // A failure, such as a full disk, only makes the next start slower.
      withDatabase(writeSnapshot).catch(() => undefined);
    }, SNAPSHOT_DELAY_MS);
  }

  return {
    readSnapshot: () => withDatabase(readSnapshot),

    readAll: () =>
      withDatabase(async (connection) => {
        const { store, done } = connection.transaction('values');
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll(), done]);
        scheduleSnapshot();
        return zipEntries(keys, values);
      }),

    write: (batch, onProgress) =>
      withDatabase(async (connection) => {
        const transaction = connection.transaction(STORE_NAMES, 'readwrite', {
          durability: 'strict',
        });
        const store = unwrap(transaction.objectStore('values'));
        try {
          const writing = writeInChunks(batch, (chunk) => writeChunk(store, chunk), onProgress);
          const marking = markKeysStale(transaction, batch.keys());
          const [hasSnapshot] = await Promise.all([marking, writing, transaction.done]);
          if (!hasSnapshot) scheduleSnapshot();
        } catch (error) {
          abortTransaction(store.transaction);
          throw error;
        }
        persistenceRequest ??= requestPersistence();
      }),
  };
};

async function openConnection(): Promise<Database> {
  try {
    return await openDatabase();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'VersionError') {
      throw new UnsupportedStorageVersionError(`IndexedDB above ${DATABASE_VERSION}`);
    }
    throw error;
  }
}

/**
 * Awaiting a request keeps the transaction active. With the first one, the next chunk is queued
 * while the browser still writes this one. A later request that fails aborts the transaction.
 */
async function writeChunk(store: IDBObjectStore, entries: StorageEntry[]): Promise<void> {
  const [firstRequest] = entries.map(([key, value]): IDBRequest =>
    value === null ? store.delete(key) : store.put(value, key),
  );
  if (firstRequest) await wrap(firstRequest);
}

/** A failed request aborts its transaction, but after an exception it would commit in part. */
function abortTransaction(transaction: IDBTransaction): void {
  try {
    transaction.abort();
  } catch {
    // The browser has aborted it already.
  }
}

/** Exempts the data from eviction. Firefox prompts, so it is requested once there is data. */
async function requestPersistence(): Promise<void> {
  if (isSecureContext) await navigator.storage.persist().catch(() => false);
}

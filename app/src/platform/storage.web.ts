import { UnsupportedStorageVersionError } from '@tracker/core/library';
import { type DBSchema, type IDBPDatabase, openDB, unwrap, wrap } from 'idb';

import type { CreateStorage } from './storage.types';
import { type StorageEntry, writeInChunks } from './storageChunks';

const DATABASE_NAME = 'library';
const DATABASE_VERSION = 1;
const STORE_NAME = 'values';

interface LibrarySchema extends DBSchema {
  [STORE_NAME]: { key: string; value: string };
}

type Database = IDBPDatabase<LibrarySchema>;

export const createStorage: CreateStorage = () => {
  let database: Database | undefined;
  let persistenceRequest: Promise<void> | undefined;

  async function withDatabase<Value>(
    operation: (database: Database) => Promise<Value>,
  ): Promise<Value> {
    const connection = (database ??= await openDatabase());
    try {
      return await operation(connection);
    } catch (error) {
      // Safari closes the connection of a suspended page, so the next attempt reconnects.
      connection.close();
      database = undefined;
      throw error;
    }
  }

  return {
    readAll: () =>
      withDatabase(async (connection) => {
        const { store, done } = connection.transaction(STORE_NAME);
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll(), done]);
        return new Map(keys.map((key, index) => [key, values[index] ?? '']));
      }),

    write: (batch, onProgress) =>
      withDatabase(async (connection) => {
        const transaction = connection.transaction(STORE_NAME, 'readwrite', {
          durability: 'strict',
        });
        const store = unwrap(transaction.store);
        try {
          const writing = writeInChunks(batch, (chunk) => writeChunk(store, chunk), onProgress);
          await Promise.all([writing, transaction.done]);
        } catch (error) {
          abortTransaction(store.transaction);
          throw error;
        }
        persistenceRequest ??= requestPersistence();
      }),
  };
};

async function openDatabase(): Promise<Database> {
  try {
    return await openDB<LibrarySchema>(DATABASE_NAME, DATABASE_VERSION, {
      upgrade: (database) => void database.createObjectStore(STORE_NAME),
    });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'VersionError') {
      throw new UnsupportedStorageVersionError(`IndexedDB above ${DATABASE_VERSION}`);
    }
    throw error;
  }
}

/** Requests complete in order, and awaiting the last one keeps the transaction active. */
async function writeChunk(store: IDBObjectStore, entries: StorageEntry[]): Promise<void> {
  const lastRequest: IDBRequest | undefined = entries
    .map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key)))
    .at(-1);
  if (lastRequest) await wrap(lastRequest);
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

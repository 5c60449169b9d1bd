import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

const DATABASE_NAME = 'library';
export const DATABASE_VERSION = 1;
export const STORE_NAMES: ['values', 'snapshot'] = ['values', 'snapshot'];

export interface LibrarySchema extends DBSchema {
  values: { key: string; value: string };
  /** See `storageSnapshot.ts`. */
  snapshot: { key: number | string; value: unknown };
}

export type Database = IDBPDatabase<LibrarySchema>;

export async function openDatabase(): Promise<Database> {
  return openDB<LibrarySchema>(DATABASE_NAME, DATABASE_VERSION, {
    upgrade(database) {
      for (const name of STORE_NAMES) database.createObjectStore(name);
    },
  });
}

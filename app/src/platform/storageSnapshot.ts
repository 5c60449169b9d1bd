import type { DBSchema, IDBPDatabase, IDBPTransaction } from 'idb';

// Chromium reads one large IndexedDB value about five times as fast as thousands of small ones, so
// a large library starts from a snapshot. It is only a cache: `values` always holds everything.

export const MIN_SNAPSHOT_ENTRY_COUNT = 1000;
/** Less than any snapshot's entry count, so deleting all data always discards the snapshot. */
const MAX_STALE_KEY_COUNT = MIN_SNAPSHOT_ENTRY_COUNT / 2;

export interface LibrarySchema extends DBSchema {
  values: { key: string; value: string };
  /** `keys` and `values` are parallel arrays; `staleKeys` have been written since. */
  snapshot: { key: 'keys' | 'values' | 'staleKeys'; value: string[] };
}

export const STORE_NAMES: ['values', 'snapshot'] = ['values', 'snapshot'];

export type Database = IDBPDatabase<LibrarySchema>;
type WriteTransaction = IDBPTransaction<LibrarySchema, typeof STORE_NAMES, 'readwrite'>;

/** Every current value, or null if there is no snapshot. */
export async function readFromSnapshot(database: Database): Promise<Map<string, string> | null> {
  const transaction = database.transaction(STORE_NAMES);
  const snapshot = transaction.objectStore('snapshot');
  const staleKeys = await snapshot.get('staleKeys');
  if (!staleKeys) return null;

  const [keys, values, currentValues] = await Promise.all([
    snapshot.get('keys'),
    snapshot.get('values'),
    Promise.all(staleKeys.map((key) => transaction.objectStore('values').get(key))),
    transaction.done,
  ]);
  if (!keys || !values) return null;

  const entries = zipEntries(keys, values);
  for (const [index, key] of staleKeys.entries()) {
    const value = currentValues[index];
    if (value === undefined) entries.delete(key);
    else entries.set(key, value);
  }
  return entries;
}

/** Records that `keys` are being written. Resolves to whether a snapshot remains. */
export async function markKeysStale(
  transaction: WriteTransaction,
  keys: Iterable<string>,
): Promise<boolean> {
  const snapshot = transaction.objectStore('snapshot');
  const previousKeys = await snapshot.get('staleKeys');
  if (!previousKeys) return false;

  const staleKeys = [...new Set([...previousKeys, ...keys])];
  const isUsable = staleKeys.length <= MAX_STALE_KEY_COUNT;
  await (isUsable ? snapshot.put(staleKeys, 'staleKeys') : snapshot.clear());
  return isUsable;
}

/** Does nothing for a small library. */
export async function writeSnapshot(database: Database): Promise<void> {
  const transaction = database.transaction(STORE_NAMES, 'readwrite');
  await Promise.all([copyValues(transaction), transaction.done]);
}

async function copyValues(transaction: WriteTransaction): Promise<void> {
  const store = transaction.objectStore('values');
  if ((await store.count()) < MIN_SNAPSHOT_ENTRY_COUNT) return;

  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  const snapshot = transaction.objectStore('snapshot');
  await snapshot.put(keys, 'keys');
  await snapshot.put(values, 'values');
  await snapshot.put([], 'staleKeys');
}

export function zipEntries(keys: string[], values: string[]): Map<string, string> {
  return new Map(keys.map((key, index) => [key, values[index] ?? '']));
}

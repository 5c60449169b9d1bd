import {
  createSnapshotPage,
  type Snapshot,
  SNAPSHOT_VERSION,
  type StorageBatch,
} from '@tracker/core/library';
import type { IDBPTransaction } from 'idb';

import { type Database, type LibrarySchema, STORE_NAMES } from './storageDatabase';

// Chromium reads a few large IndexedDB values several times as fast as thousands of small ones, so
// a large library starts from a snapshot. It is only a cache: `values` always holds everything.
// The `snapshot` store has the pages by index, a manifest, and the keys written since page 0.

export const MIN_SNAPSHOT_ENTRY_COUNT = 1000;
/**
 * Each costs a request at start-up. Far fewer than a snapshot has entries, so deleting all data
 * always discards the snapshot.
 */
const MAX_STALE_KEY_COUNT = 100;
/** Few enough that creating a page is not a long task. */
const ENTRIES_PER_PAGE = 500;

// A tab that still runs release 1.0.0 keeps a snapshot of its own under these two keys. So it adds
// its writes to the stale keys, and whenever it resets them it also overwrites the manifest.
const STALE_KEYS_KEY = 'staleKeys';
const MANIFEST_KEY = 'keys';

interface Manifest {
  version: string;
  pageCount: number;
  /** The key after which the next page starts, or null once the snapshot is complete. */
  cursor: string | null;
}

type ReadTransaction = IDBPTransaction<LibrarySchema, typeof STORE_NAMES, IDBTransactionMode>;
type WriteTransaction = IDBPTransaction<LibrarySchema, typeof STORE_NAMES, 'readwrite'>;

/** Resolves to null unless there is a complete snapshot. */
export async function readSnapshot(database: Database): Promise<Snapshot | null> {
  const transaction = database.transaction(STORE_NAMES);
  const [manifest, laterWrites, pages] = await Promise.all([
    readManifest(transaction),
    readLaterWrites(transaction),
    transaction.objectStore('snapshot').getAll(IDBKeyRange.bound(0, Infinity)),
    transaction.done,
  ]);
  const isComplete = manifest?.cursor === null && manifest.pageCount === pages.length;
  return isComplete && laterWrites ? { pages, laterWrites } : null;
}

/** Records that `keys` are being written. Resolves to whether a snapshot remains. */
export async function markKeysStale(
  transaction: WriteTransaction,
  keys: Iterable<string>,
): Promise<boolean> {
  const previousKeys = await readStaleKeys(transaction);
  if (!previousKeys) return false;

  const snapshot = transaction.objectStore('snapshot');
  const staleKeys = [...new Set([...previousKeys, ...keys])];
  const isUsable = staleKeys.length <= MAX_STALE_KEY_COUNT;
  await (isUsable ? snapshot.put(staleKeys, STALE_KEYS_KEY) : snapshot.clear());
  return isUsable;
}

/**
 * Replaces the snapshot; does nothing for a small library. Each page has its own transaction, so a
 * save waits for one page at most.
 */
export async function writeSnapshot(database: Database): Promise<void> {
  try {
    let hasMorePages = await runStep(database, startSnapshot);
    while (hasMorePages) hasMorePages = await runStep(database, writeNextPage);
  } catch (error) {
    // Near the quota, an incomplete snapshot would hold the space that saves need.
    await database.clear('snapshot');
    throw error;
  }
}

/** A step resolves to whether more pages remain to be written. */
async function runStep(
  database: Database,
  step: (transaction: WriteTransaction) => Promise<boolean>,
): Promise<boolean> {
  const transaction = database.transaction(STORE_NAMES, 'readwrite');
  const [hasMorePages] = await Promise.all([step(transaction), transaction.done]);
  return hasMorePages;
}

async function startSnapshot(transaction: WriteTransaction): Promise<boolean> {
  if ((await transaction.objectStore('values').count()) < MIN_SNAPSHOT_ENTRY_COUNT) return false;
  const manifest: Manifest = { version: SNAPSHOT_VERSION, pageCount: 0, cursor: '' };
  const snapshot = transaction.objectStore('snapshot');
  await snapshot.clear();
  await snapshot.put([], STALE_KEYS_KEY);
  await snapshot.put(manifest, MANIFEST_KEY);
  return true;
}

async function writeNextPage(transaction: WriteTransaction): Promise<boolean> {
  // Since the previous page, a large write may have discarded the snapshot.
  const manifest = await readManifest(transaction);
  if (typeof manifest?.cursor !== 'string') return false;

  const store = transaction.objectStore('values');
  const range = IDBKeyRange.lowerBound(manifest.cursor, true);
  const [keys, values] = await Promise.all([
    store.getAllKeys(range, ENTRIES_PER_PAGE),
    store.getAll(range, ENTRIES_PER_PAGE),
  ]);
  const cursor = keys[ENTRIES_PER_PAGE - 1] ?? null;

  const snapshot = transaction.objectStore('snapshot');
  await snapshot.put(createSnapshotPage(zipEntries(keys, values)), manifest.pageCount);
  await snapshot.put({ ...manifest, pageCount: manifest.pageCount + 1, cursor }, MANIFEST_KEY);
  return cursor !== null;
}

async function readManifest(transaction: ReadTransaction): Promise<Manifest | null> {
  const snapshot = transaction.objectStore('snapshot');
  const manifest = (await snapshot.get(MANIFEST_KEY)) as Manifest | undefined;
  return manifest?.version === SNAPSHOT_VERSION ? manifest : null;
}

async function readStaleKeys(transaction: ReadTransaction): Promise<string[] | undefined> {
  return (await transaction.objectStore('snapshot').get(STALE_KEYS_KEY)) as string[] | undefined;
}

async function readLaterWrites(transaction: ReadTransaction): Promise<StorageBatch | null> {
  const staleKeys = await readStaleKeys(transaction);
  if (!staleKeys) return null;
  const store = transaction.objectStore('values');
  const values = await Promise.all(staleKeys.map((key) => store.get(key)));
  return new Map(staleKeys.map((key, index) => [key, values[index] ?? null]));
}

export function zipEntries(keys: string[], values: string[]): Map<string, string> {
  return new Map(keys.map((key, index) => [key, values[index] ?? '']));
}

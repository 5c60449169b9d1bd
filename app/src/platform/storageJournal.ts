import type { MMKV } from 'react-native-mmkv';

import type { StorageEntry } from './storageChunks';

// MMKV writes one key atomically and has no transactions, so a batch uses a rollback journal:
// the previous values of each chunk are stored under `journal/<chunk index>` before it is written.
// The journal applies only while ACTIVE_KEY exists, so removing that one key commits the batch.
export const INTERNAL_KEY_PREFIX = 'journal/';
const ACTIVE_KEY = `${INTERNAL_KEY_PREFIX}active`;

export function writeEntry(mmkv: MMKV, [key, value]: StorageEntry): void {
  if (value !== null) {
    mmkv.set(key, value);
    return;
  }
  // `set` throws on a full disk, but `remove` returns false, as it does for an absent key.
  if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove key "${key}"`);
}

/** Requires that `recoverJournal` has run since the last transaction. */
export function beginTransaction(mmkv: MMKV): void {
  mmkv.set(ACTIVE_KEY, true);
}

export function writeJournaledChunk(mmkv: MMKV, entries: StorageEntry[], chunkIndex: number): void {
  const previousEntries = entries.map(([key]): StorageEntry => [key, mmkv.getString(key) ?? null]);
  mmkv.set(getChunkKey(chunkIndex), JSON.stringify(previousEntries));
  for (const entry of entries) writeEntry(mmkv, entry);
}

export function commitTransaction(mmkv: MMKV): void {
  writeEntry(mmkv, [ACTIVE_KEY, null]);
  try {
    removeChunks(mmkv);
  } catch {
    // The batch is committed; the next `recoverJournal` removes the remaining chunks.
  }
}

/** Rolls back a transaction that failed or was killed, and removes what is left of its journal. */
export function recoverJournal(mmkv: MMKV): void {
  for (const entry of listRollbackEntries(mmkv)) writeEntry(mmkv, entry);
  writeEntry(mmkv, [ACTIVE_KEY, null]);
  removeChunks(mmkv);
}

/** Applies the journal in memory only, so that it succeeds on a full disk. */
export function readCommittedValues(mmkv: MMKV): Map<string, string> {
  const values = new Map<string, string>();
  for (const key of mmkv.getAllKeys()) {
    if (!key.startsWith(INTERNAL_KEY_PREFIX)) values.set(key, mmkv.getString(key) ?? '');
  }
  for (const [key, value] of listRollbackEntries(mmkv)) {
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
  return values;
}

function listRollbackEntries(mmkv: MMKV): StorageEntry[] {
  if (!mmkv.contains(ACTIVE_KEY)) return [];
  return listChunkKeys(mmkv).flatMap(
    (chunkKey) => JSON.parse(mmkv.getString(chunkKey) ?? '[]') as StorageEntry[],
  );
}

/** Removes the last chunk first, so that an interruption leaves no gap for `listChunkKeys`. */
function removeChunks(mmkv: MMKV): void {
  for (const chunkKey of listChunkKeys(mmkv).reverse()) writeEntry(mmkv, [chunkKey, null]);
}

function listChunkKeys(mmkv: MMKV): string[] {
  const chunkKeys: string[] = [];
  while (mmkv.contains(getChunkKey(chunkKeys.length))) {
    chunkKeys.push(getChunkKey(chunkKeys.length));
  }
  return chunkKeys;
}

function getChunkKey(chunkIndex: number): string {
  return `${INTERNAL_KEY_PREFIX}${chunkIndex}`;
}

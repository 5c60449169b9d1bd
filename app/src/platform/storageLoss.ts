import { File, Paths } from 'expo-file-system';
import type { MMKV } from 'react-native-mmkv';

import { StorageLossError } from './storage.types';
import { INTERNAL_KEY_PREFIX } from './storageJournal';

// MMKV reports no read error: a file that it cannot open reads as empty, and a damaged one as
// whatever it can recover. So writes are counted both in MMKV and in a file outside it. Both files
// are under the document directory, so a device backup or an uninstall takes both or neither.
export const WRITE_COUNT_KEY = `${INTERNAL_KEY_PREFIX}writeCount`;

export function getWriteCountFile(): File {
  return new File(Paths.document, 'library-write-count');
}

/** Counts in MMKV first, so that an interruption never leaves the file's count ahead. */
export function countWrite(mmkv: MMKV): void {
  try {
    const writeCount = readWriteCount(mmkv) + 1;
    mmkv.set(WRITE_COUNT_KEY, writeCount);
    getWriteCountFile().write(String(writeCount));
  } catch {
    // The write is committed, and must not be reported as failed because it was not counted.
  }
}

/** Throws a `StorageLossError` if MMKV has lost writes, or another error if its file is not open. */
export function assertNoLostWrites(mmkv: MMKV): void {
  const lostWriteCount = readExpectedWriteCount() - readWriteCount(mmkv);
  if (lostWriteCount <= 0) return;

  // Only a write tells an empty file from one that failed to open, whose data may be intact.
  if (mmkv.getAllKeys().length === 0) mmkv.set(WRITE_COUNT_KEY, 0);
  // Deleting needs no free space, so a full device can still open and export what is left.
  throw new StorageLossError(lostWriteCount, () => getWriteCountFile().delete());
}

function readExpectedWriteCount(): number {
  try {
    return Number(getWriteCountFile().textSync()) || 0;
  } catch {
    // A count file that is absent or unreadable must not block an intact library.
    return 0;
  }
}

function readWriteCount(mmkv: MMKV): number {
  return mmkv.getNumber(WRITE_COUNT_KEY) ?? 0;
}

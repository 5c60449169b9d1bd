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
  const file = getWriteCountFile();
  const expectedCount = (file.exists && Number(file.textSync())) || 0;
  const actualCount = readWriteCount(mmkv);
  if (actualCount >= expectedCount) return;

  // Only a write reveals a file that failed to open, whose data may be intact.
  mmkv.set(WRITE_COUNT_KEY, actualCount);
  throw new StorageLossError(expectedCount - actualCount, () =>
    mmkv.set(WRITE_COUNT_KEY, expectedCount),
  );
}

function readWriteCount(mmkv: MMKV): number {
  return mmkv.getNumber(WRITE_COUNT_KEY) ?? 0;
}

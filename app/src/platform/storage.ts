import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { CreateStorage } from './storage.types';
import { type StorageEntry, writeInChunks } from './storageChunks';
import {
  beginTransaction,
  commitTransaction,
  readCommittedValues,
  recoverJournal,
  writeEntry,
  writeJournaledChunk,
} from './storageJournal';
import { assertNoLostWrites, countWrite, getWriteCountFile } from './storageLoss';

export const createStorage: CreateStorage = () => {
  let instance: MMKV | undefined;

  function getInstance(): MMKV {
    // By default MMKV discards the whole file when its checksum fails.
    return (instance ??= createMMKV({ id: 'library', recoveryStrategy: 'recover-on-error' }));
  }

  async function writeChunk(entries: StorageEntry[], chunkIndex: number): Promise<void> {
    if (chunkIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    writeJournaledChunk(getInstance(), entries, chunkIndex);
  }

  function readValues(): Map<string, string> {
    const mmkv = getInstance();
    assertNoLostWrites(mmkv);
    const values = readCommittedValues(mmkv);
    // Release 1.0.0 has no count file, and accepting a loss deletes it.
    if (values.size > 0 && !getWriteCountFile().exists) countWrite(mmkv);
    return values;
  }

  return {
    readAll: () => new Promise((resolve) => resolve(readValues())),

    async write(batch, onProgress) {
      const mmkv = getInstance();
      recoverJournal(mmkv);
      if (batch.size === 1) {
        for (const entry of batch) writeEntry(mmkv, entry);
        onProgress?.(1);
      } else {
        beginTransaction(mmkv);
        await writeInChunks(batch, writeChunk, onProgress);
        commitTransaction(mmkv);
      }
      countWrite(mmkv);
    },
  };
};

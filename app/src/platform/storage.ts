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

  return {
    readAll: () => new Promise((resolve) => resolve(readCommittedValues(getInstance()))),

    async write(batch, onProgress) {
      const mmkv = getInstance();
      recoverJournal(mmkv);
      if (batch.size === 1) {
        for (const entry of batch) writeEntry(mmkv, entry);
        onProgress?.(1);
        return;
      }
      beginTransaction(mmkv);
      await writeInChunks(batch, writeChunk, onProgress);
      commitTransaction(mmkv);
    },
  };
};

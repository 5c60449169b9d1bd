import type { ProgressListener, StorageBatch } from '@tracker/core/library';

/** A key and its value; null means that the key is absent. */
export type StorageEntry = readonly [key: string, value: string | null];

export const ENTRIES_PER_CHUNK = 250;

/** Awaits `writeChunk` for each part of `batch`, so that a large batch does not block rendering. */
export async function writeInChunks(
  batch: StorageBatch,
  writeChunk: (entries: StorageEntry[], chunkIndex: number) => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  const entries = [...batch];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_CHUNK) {
    const chunk = entries.slice(start, start + ENTRIES_PER_CHUNK);
    await writeChunk(chunk, start / ENTRIES_PER_CHUNK);
    onProgress?.((start + chunk.length) / entries.length);
  }
}

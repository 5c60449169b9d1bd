import type { StorageBatch } from '../../src/library';

/** A `KeyValueStorage` stand-in that exposes its values and the batches written to it. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    batches: [] as StorageBatch[],
    /** While set, every write rejects with this error. */
    writeError: null as Error | null,
    async readAll() {
      return new Map(values);
    },
    async write(batch: StorageBatch, onProgress?: (fraction: number) => void) {
      if (storage.writeError) throw storage.writeError;
      storage.batches.push(batch);
      for (const [key, value] of batch) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
      onProgress?.(1);
    },
  };
  return storage;
}

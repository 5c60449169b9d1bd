/** New values by key; null deletes the key. */
export type StorageBatch = ReadonlyMap<string, string | null>;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface KeyValueStorage {
  readAll(): Promise<Map<string, string>>;
  /** Resolves once `batch` is durable. A failure or a kill leaves all of it or none of it. */
  write(batch: StorageBatch, onProgress?: ProgressListener): Promise<void>;
}

/** The storage rejected a write, typically because it is full. The library is unchanged. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('Storage write failed', { cause });
  }
}

/** The storage was written by a later release. It is left untouched. */
export class UnsupportedStorageVersionError extends Error {
  constructor(storedVersion: string) {
    super(`Unsupported storage version: ${storedVersion}`);
  }
}

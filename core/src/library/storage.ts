/** New values by key; null deletes the key. */
export type StorageBatch = ReadonlyMap<string, string | null>;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** A cache of the stored values that is quicker to load than `readAll`. */
export interface Snapshot {
  /** Results of `createSnapshotPage` that together cover every key. */
  pages: readonly unknown[];
  /** The current value of each key that may have changed since its page was created. */
  laterWrites: StorageBatch;
}

export interface KeyValueStorage {
  readAll(): Promise<Map<string, string>>;
  /** Resolves to null while there is no snapshot. */
  readSnapshot?(): Promise<Snapshot | null>;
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

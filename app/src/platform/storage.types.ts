import type { KeyValueStorage } from '@tracker/core/library';

/** Does not throw: a storage that cannot be opened rejects `readAll`. Writes must not overlap. */
export type CreateStorage = () => KeyValueStorage;

/** Committed writes are missing. `readAll` rejects with this until `acceptLoss` is called. */
export class StorageLossError extends Error {
  constructor(
    lostWriteCount: number,
    readonly acceptLoss: () => void,
  ) {
    super(`The storage has lost ${lostWriteCount} committed writes`);
  }
}

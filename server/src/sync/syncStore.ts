import type { Changes, Digest, Unit, UnitRef, UnitVersion } from '@tracker/core/model';

export interface AccountState {
  /** The highest stamp of the account's units, in epoch milliseconds; 0 if it has none. */
  lastStamp: number;
  digest: Digest;
}

export interface UnitMetadata {
  /** When the server stored this version, in epoch milliseconds. Unique within an account. */
  stamp: number;
  /** The size of the record's JSON, which bounds a page before its records are read. */
  byteCount: number;
}

export interface StoredUnit extends UnitMetadata {
  unit: Unit;
}

/** The stamps that are greater than `after` and at most `through`. */
export interface StampRange {
  after: number;
  through: number;
}

export interface AccountReader {
  state: AccountState;
  /** The first `limit` units whose stamp is greater than `afterStamp`, in stamp order. */
  listMetadata(afterStamp: number, limit: number): Promise<UnitMetadata[]>;
  /** Each array is in stamp order, and a play's children are in the order stored. */
  readChanges(range: StampRange): Promise<Changes>;
}

export interface AccountWriter {
  state: AccountState;
  /** Omits the units that are not stored. */
  readVersions(refs: UnitRef[]): Promise<(UnitRef & UnitVersion)[]>;
  deleteUnits(refs: UnitRef[]): Promise<void>;
  insertUnits(units: StoredUnit[]): Promise<void>;
  writeState(state: AccountState): Promise<void>;
}

/** Storage only; `createSyncService` holds the protocol. Null means that there is no account. */
export interface SyncStore {
  /** Runs `read` against one snapshot. */
  readAccount<Value>(
    userId: string,
    read: (account: AccountReader) => Promise<Value>,
  ): Promise<Value | null>;
  /** Runs `write` in one transaction that holds the account's lock. */
  writeAccount<Value>(
    userId: string,
    write: (account: AccountWriter) => Promise<Value>,
  ): Promise<Value | null>;
  /** Waits for the account's lock, then removes the account and all that belongs to it. */
  deleteAccount(userId: string): Promise<void>;
}

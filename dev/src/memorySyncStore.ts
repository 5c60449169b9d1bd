import { EMPTY_DIGEST, flattenUnits, getUnitKey, getUnitRef } from '@tracker/core/model';
import type {
  AccountReader,
  AccountState,
  AccountWriter,
  StoredUnit,
  SyncStore,
} from '@tracker/server/sync';
import pLimit from 'p-limit';

/** A write changes a copy, so a reader or a snapshot never sees a later or failed write. */
interface Account {
  state: AccountState;
  unitsByKey: Map<string, StoredUnit>;
}

export type MemorySnapshot = ReadonlyMap<string, Account>;

export interface MemorySyncStore extends SyncStore {
  /** Does nothing if the account exists. */
  createAccount(userId: string): void;
  createSnapshot(): MemorySnapshot;
  restoreSnapshot(snapshot: MemorySnapshot): void;
}

const EMPTY_ACCOUNT: Account = {
  state: { lastStamp: 0, digest: EMPTY_DIGEST },
  unitsByKey: new Map(),
};

export function createMemorySyncStore(): MemorySyncStore {
  let accounts = new Map<string, Account>();
  const runExclusively = pLimit(1);

  return {
    async readAccount(userId, read) {
      const account = accounts.get(userId);
      return account ? read(createReader(account)) : null;
    },

    writeAccount: (userId, write) =>
      runExclusively(async () => {
        const account = accounts.get(userId);
        if (!account) return null;
        const uncommitted = { state: account.state, unitsByKey: new Map(account.unitsByKey) };
        const value = await write(createWriter(uncommitted));
        accounts.set(userId, uncommitted);
        return value;
      }),

    deleteAccount: (userId) =>
      runExclusively(() => {
        accounts.delete(userId);
      }),

    createAccount(userId) {
      if (!accounts.has(userId)) accounts.set(userId, EMPTY_ACCOUNT);
    },

    createSnapshot: () => new Map(accounts),

    restoreSnapshot(snapshot) {
      accounts = new Map(snapshot);
    },
  };
}

function createReader({ state, unitsByKey }: Account): AccountReader {
  function listUnits(afterStamp: number): StoredUnit[] {
    return [...unitsByKey.values()]
      .filter(({ stamp }) => stamp > afterStamp)
      .sort((left, right) => left.stamp - right.stamp);
  }

  return {
    state,
    listMetadata: (afterStamp, limit) => Promise.resolve(listUnits(afterStamp).slice(0, limit)),
    readChanges({ after, through }) {
      const storedUnits = listUnits(after).filter(({ stamp }) => stamp <= through);
      return Promise.resolve(flattenUnits(storedUnits.map(({ unit }) => unit)));
    },
  };
}

function createWriter(account: Account): AccountWriter {
  const { state, unitsByKey } = account;
  return {
    state,

    readVersions(refs) {
      const units = refs.flatMap((ref) => unitsByKey.get(getUnitKey(ref))?.unit ?? []);
      return Promise.resolve(
        units.map((unit) => ({ ...getUnitRef(unit), updatedAt: unit.record.updatedAt })),
      );
    },

    deleteUnits(refs) {
      for (const ref of refs) unitsByKey.delete(getUnitKey(ref));
      return Promise.resolve();
    },

    insertUnits(storedUnits) {
      for (const stored of storedUnits) unitsByKey.set(getUnitKey(getUnitRef(stored.unit)), stored);
      return Promise.resolve();
    },

    writeState(nextState) {
      account.state = nextState;
      return Promise.resolve();
    },
  };
}

import { EMPTY_DIGEST, getUnitKey, getUnitRef } from '@tracker/core/model';
import type {
  AccountReader,
  AccountState,
  AccountWriter,
  StoredUnit,
  SyncStore,
} from '@tracker/server/sync';
import pLimit from 'p-limit';

/** Immutable, so that a reader or a snapshot never sees a later write. */
interface Account {
  state: AccountState;
  unitsByKey: ReadonlyMap<string, StoredUnit>;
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
        const uncommitted = { ...account };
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
    readUnits: ({ after, through }) =>
      Promise.resolve(listUnits(after).filter(({ stamp }) => stamp <= through)),
  };
}

function createWriter(uncommitted: Account): AccountWriter {
  return {
    state: uncommitted.state,

    readVersions(refs) {
      const units = refs.flatMap((ref) => uncommitted.unitsByKey.get(getUnitKey(ref)) ?? []);
      return Promise.resolve(
        units.map((unit) => ({ ...getUnitRef(unit), updatedAt: unit.record.updatedAt })),
      );
    },

    writeUnits(units, state) {
      const unitsByKey = new Map(uncommitted.unitsByKey);
      for (const unit of units) unitsByKey.set(getUnitKey(getUnitRef(unit)), unit);
      uncommitted.unitsByKey = unitsByKey;
      uncommitted.state = state;
      return Promise.resolve();
    },
  };
}

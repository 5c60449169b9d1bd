import type { Clock } from '@tracker/core/library';
import { countUnitRows, parseUnits, type RawChanges } from '@tracker/core/model';

import { type PageLimits, type PullReply, readPage } from './pull';
import { createCursorFields, prepareUnit, type PushReply, storeNewerUnits } from './push';
import type { SyncStore } from './syncStore';

const DEFAULT_PAGE_LIMITS: PageLimits = { maxUnitCount: 1000, maxByteCount: 1024 * 1024 };

/** Zod allocates an issue for each invalid value, and one body can hold a million of them. */
const MAX_PUSH_ISSUE_COUNT = 10_000;

/** `pull` and `push` resolve to null if the account does not exist. */
export interface SyncService {
  pull(userId: string, since: string | null, limit?: number): Promise<PullReply | null>;
  push(userId: string, changes: RawChanges, since: string | null): Promise<PushReply | null>;
  deleteAccount(userId: string): Promise<void>;
}

interface SyncServiceOptions {
  store: SyncStore;
  clock: Clock;
  pageLimits?: PageLimits;
}

export function createSyncService({
  store,
  clock,
  pageLimits = DEFAULT_PAGE_LIMITS,
}: SyncServiceOptions): SyncService {
  return {
    pull(userId, since, limit = Infinity) {
      const limits = { ...pageLimits, maxUnitCount: Math.min(limit, pageLimits.maxUnitCount) };
      return store.readAccount(userId, (account) => readPage(account, since, limits));
    },

    push(userId, changes, since) {
      const { units, rejected } = parseUnits(changes, MAX_PUSH_ISSUE_COUNT);
      const accepted = units.reduce((rowCount, unit) => rowCount + countUnitRows(unit), 0);
      const candidates = units.map(prepareUnit);
      return store.writeAccount(userId, async (account) => {
        const stamps = await storeNewerUnits(account, candidates, clock.now());
        return { accepted, rejected, ...(since !== null && createCursorFields(stamps, since)) };
      });
    },

    deleteAccount: (userId) => store.deleteAccount(userId),
  };
}

import type { Clock } from '@tracker/core/library';
import { countUnitRows, parseUnits, type RawChanges } from '@tracker/core/model';
import type { PushReceipt } from '@tracker/core/sync';

import { type PageLimits, type PullReply, readPage } from './pull';
import { storeNewerUnits } from './push';
import type { SyncStore } from './syncStore';

const DEFAULT_PAGE_LIMITS: PageLimits = { maxUnitCount: 1000, maxByteCount: 1024 * 1024 };

/** Zod allocates an issue for each invalid value, and one body can hold a million of them. */
const MAX_PUSH_ISSUE_COUNT = 10_000;

/** `pull` and `push` resolve to null if the account does not exist. */
export interface SyncService {
  pull(userId: string, since: string | null, limit?: number): Promise<PullReply | null>;
  push(userId: string, changes: RawChanges, since: string | null): Promise<PushReceipt | null>;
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
      return store.writeAccount(userId, async (account) => {
        const wasUpToDate = since !== null && Date.parse(since) === account.state.lastStamp;
        const lastStamp = await storeNewerUnits(account, units, clock.now());
        // Every stamp after such a device's cursor is from this push, so it need not pull them.
        return wasUpToDate
          ? { accepted, rejected, serverTime: new Date(lastStamp).toISOString() }
          : { accepted, rejected };
      });
    },

    deleteAccount: (userId) => store.deleteAccount(userId),
  };
}

import { millisecondsInSecond } from 'date-fns/constants';

import type { Database } from '../db/database';

/** Allows `maxEventCount` events for one key in any period of `windowMs`. */
export interface RateLimit {
  keyHash: Buffer;
  maxEventCount: number;
  windowMs: number;
}

interface LockedRateLimit {
  /** Throws `RateLimitError` unless another event is allowed now. */
  assertCapacity(): void;
  addEvent(): Promise<void>;
  removeLastEvent(): Promise<void>;
}

/** Locks the limit's row until `transaction` ends, so its count holds across requests and replicas. */
export async function lockRateLimit(
  transaction: Database,
  { keyHash, maxEventCount, windowMs }: RateLimit,
  nowMs: number,
): Promise<LockedRateLimit> {
  const row = await transaction
    .insertInto('rateLimits')
    .values({ keyHash, eventTimes: [], expiresAt: new Date(nowMs) })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet({ keyHash }))
    .returning('eventTimes')
    .executeTakeFirstOrThrow();

  const eventTimes = row.eventTimes.filter((time) => time > nowMs - windowMs);

  async function saveEventTimes(times: number[]): Promise<void> {
    await transaction
      .updateTable('rateLimits')
      .set({ eventTimes: times, expiresAt: new Date(nowMs + windowMs) })
      .where('keyHash', '=', keyHash)
      .execute();
  }

  return {
    assertCapacity() {
      const oldestTime = eventTimes.at(-maxEventCount);
      if (oldestTime === undefined) return;
      throw new RateLimitError(Math.ceil((oldestTime + windowMs - nowMs) / millisecondsInSecond));
    },
    addEvent: () => saveEventTimes([...eventTimes, nowMs]),
    removeLastEvent: () => saveEventTimes(eventTimes.slice(0, -1)),
  };
}

export class RateLimitError extends Error {
  constructor(readonly retryAfterSeconds: number) {
    super(`Rate limit exceeded; retry after ${retryAfterSeconds} s`);
  }
}

import { type Changes, type Digest, flattenUnits } from '@tracker/core/model';

import type { AccountReader, UnitMetadata } from './syncStore';

export interface PageLimits {
  maxUnitCount: number;
  maxByteCount: number;
}

export interface PullReply {
  changes: Changes;
  serverTime: string;
  hasMore: boolean;
  digest?: Digest;
}

export async function readPage(
  account: AccountReader,
  since: string | null,
  limits: PageLimits,
): Promise<PullReply> {
  const { lastStamp, digest } = account.state;
  const after = since === null ? 0 : Date.parse(since);

  // An idle device costs no query. A cursor from before a database restore moves back to lastStamp.
  const candidates =
    after < lastStamp ? await account.listMetadata(after, limits.maxUnitCount) : [];
  const through = findPageEnd(candidates, limits.maxByteCount) ?? lastStamp;
  const changes =
    candidates.length > 0 ? await account.readChanges({ after, through }) : flattenUnits([]);

  const page = { changes, serverTime: new Date(through).toISOString() };
  return through < lastStamp ? { ...page, hasMore: true } : { ...page, hasMore: false, digest };
}

/** The stamp of the last unit within `maxByteCount`. The first unit is included at any size. */
function findPageEnd(candidates: UnitMetadata[], maxByteCount: number): number | undefined {
  let endStamp = candidates[0]?.stamp;
  let pageByteCount = 0;
  for (const { stamp, byteCount } of candidates) {
    pageByteCount += byteCount;
    if (pageByteCount > maxByteCount) break;
    endStamp = stamp;
  }
  return endStamp;
}

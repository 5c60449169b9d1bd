import * as z from 'zod';

/** Summarizes a set of units regardless of order, so that two copies can be compared cheaply. */
export const digestSchema = z.object({ count: z.int().min(0), checksum: z.uint32() });
export type Digest = z.output<typeof digestSchema>;

export interface UnitVersion {
  id: string;
  updatedAt: string;
}

export const EMPTY_DIGEST: Digest = { count: 0, checksum: 0 };

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, 32 bits, over `<updatedAt in epoch milliseconds>:<id>`. */
function hashVersion({ id, updatedAt }: UnitVersion): number {
  const text = `${Date.parse(updatedAt)}:${id}`;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** The digest after `previous` is replaced by `next`; null stands for an absent unit. */
export function updateDigest(
  digest: Digest,
  previous: UnitVersion | null,
  next: UnitVersion | null,
): Digest {
  const addedHash = next ? hashVersion(next) : 0;
  const removedHash = previous ? hashVersion(previous) : 0;
  return {
    count: digest.count + (next ? 1 : 0) - (previous ? 1 : 0),
    checksum: (digest.checksum + addedHash - removedHash) >>> 0,
  };
}

import { millisecondsInDay } from 'date-fns/constants';
import { dequal } from 'dequal';
import * as z from 'zod';

import { type Play, playSchema } from '../model';

export const KEPT_PLAY_RETENTION_DAYS = 30;

/** A version of a play that was deleted or overwritten, kept on this device for restoring. */
export const keptPlaySchema = z.object({
  id: z.string(),
  play: playSchema,
  reason: z.enum(['deleted', 'overwritten']),
  origin: z.enum(['device', 'sync']),
  keptAtMs: z.number(),
});

export type KeptPlay = z.output<typeof keptPlaySchema>;
export type ChangeOrigin = KeptPlay['origin'];

export function getKeptPlayId(play: Play): string {
  return `${play.id}@${play.updatedAt}`;
}

/** Null when replacing `previous` with `next` loses nothing that the user entered. */
export function createKeptPlay(
  previous: Play,
  next: Play,
  origin: ChangeOrigin,
  nowMs: number,
): KeptPlay | null {
  const { updatedAt, sourceIds } = previous;
  if (previous.deletedAt !== null) return null;
  if (dequal(previous, { ...next, updatedAt, sourceIds })) return null;
  return {
    id: getKeptPlayId(previous),
    play: previous,
    reason: next.deletedAt === null ? 'overwritten' : 'deleted',
    origin,
    keptAtMs: nowMs,
  };
}

export function isKeptPlayExpired({ keptAtMs }: KeptPlay, nowMs: number): boolean {
  return nowMs - keptAtMs > KEPT_PLAY_RETENTION_DAYS * millisecondsInDay;
}

/** The unexpired kept plays, most recently kept first. */
export function listKeptPlays(keptPlays: Iterable<KeptPlay>, nowMs: number): KeptPlay[] {
  return [...keptPlays]
    .filter((keptPlay) => !isKeptPlayExpired(keptPlay, nowMs))
    .sort((left, right) => right.keptAtMs - left.keptAtMs);
}

import type { IndexedPlay, PlayerSeats } from '../library';
import type { PlayCount } from './figures';
import { hasWon } from './seats';

/** A single win is not a streak. */
const MIN_STREAK_LENGTH = 2;

export interface Streaks {
  current: PlayCount | null;
  /** The most recent of equally long streaks. */
  longest: PlayCount | null;
}

/**
 * Consecutive wins among competitive plays; other plays neither extend nor end a streak.
 * `plays` are the player's own, newest first.
 */
export function computeStreaks(plays: readonly IndexedPlay[], seats: PlayerSeats): Streaks {
  const currentWins: IndexedPlay[] = [];
  let longestWins = currentWins;
  let wins: IndexedPlay[] | null = currentWins;
  for (const play of plays) {
    if (isStreakEnd(play, seats)) wins = null;
    else if (play.kind === 'competitive') (wins ??= []).push(play);
    if (wins && wins.length > longestWins.length) longestWins = wins;
  }
  return { current: createStreak(currentWins), longest: createStreak(longestWins) };
}

/** Reads `plays` only as far as the latest loss. */
export function countCurrentStreak(plays: readonly IndexedPlay[], seats: PlayerSeats): number {
  const lossIndex = plays.findIndex((play) => isStreakEnd(play, seats));
  const unbeatenPlays = lossIndex === -1 ? plays : plays.slice(0, lossIndex);
  return computeStreaks(unbeatenPlays, seats).current?.count ?? 0;
}

function isStreakEnd(play: IndexedPlay, seats: PlayerSeats): boolean {
  return play.kind === 'competitive' && !hasWon(play, seats);
}

function createStreak(wins: readonly IndexedPlay[]): PlayCount | null {
  if (wins.length < MIN_STREAK_LENGTH) return null;
  return { count: wins.length, filter: { playIds: wins.map(({ record }) => record.id) } };
}

import type { PlayCount } from './figures';
import { hasWon, type IndexedPlay, type PlayerSeats } from './playIndex';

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
  let wins = currentWins;
  for (const play of plays) {
    if (play.kind !== 'competitive') continue;
    if (hasWon(play, seats)) wins.push(play);
    else wins = [];
    if (wins.length > longestWins.length) longestWins = wins;
  }
  return { current: createStreak(currentWins), longest: createStreak(longestWins) };
}

function createStreak(wins: readonly IndexedPlay[]): PlayCount | null {
  if (wins.length < MIN_STREAK_LENGTH) return null;
  return { count: wins.length, filter: { playIds: wins.map(({ record }) => record.id) } };
}

import type { Play } from '../model';
import type { PlayCount } from './figures';
import { isCompetitive, isWonBy } from './playKinds';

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
export function computeStreaks(plays: readonly Play[], playerId: string): Streaks {
  const currentIds: string[] = [];
  let longestIds = currentIds;
  let streakIds = currentIds;
  for (const play of plays.filter(isCompetitive)) {
    if (isWonBy(play, playerId)) streakIds.push(play.id);
    else streakIds = [];
    if (streakIds.length > longestIds.length) longestIds = streakIds;
  }
  return { current: createStreak(currentIds), longest: createStreak(longestIds) };
}

function createStreak(playIds: string[]): PlayCount | null {
  return playIds.length < MIN_STREAK_LENGTH ? null : { count: playIds.length, filter: { playIds } };
}

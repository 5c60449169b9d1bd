import { startOfDay } from 'date-fns/startOfDay';

import type { LibraryView } from '../library';
import { countSince, getCalendarDate, getYearRange } from '../rules';
import { NarrowedCount, type PlayCount } from './figures';
import { type GameCount, listPlayedGames } from './gameTallies';
import type { PlayFilter } from './playFilter';
import { filterPlays } from './selection';

export const PLAY_COUNT_MILESTONES = [5, 10, 25, 100] as const;

/** The 10×10 challenge asks for this many games, each played this many times in a year. */
export const CHALLENGE_SIZE = 10;

export interface HIndex {
  /** The largest H for which H games have been played at least H times each. */
  value: number;
  /** The `value` most played games. */
  games: GameCount[];
  /** The games whose further plays reach `value + 1` soonest. */
  nextGames: (GameCount & { missingPlayCount: number })[];
  /** Whether `value + 1` also takes a game that has no play yet. */
  needsNewGame: boolean;
}

export interface MilestoneGames {
  minPlayCount: number;
  games: GameCount[];
}

export interface Challenge {
  /** Up to ten games; `filledCount` is the game's plays, capped at ten. */
  rows: (GameCount & { filledCount: number })[];
  filledCount: number;
  cellCount: number;
  isComplete: boolean;
}

export interface PlayDay {
  /** A calendar date in the device's time zone. */
  date: string;
  plays: PlayCount;
}

/** `games` is the result of `listPlayedGames`. */
export function computeHIndex(games: readonly GameCount[]): HIndex {
  const value = games.filter(({ plays }, index) => plays.count > index).length;
  const target = value + 1;
  return {
    value,
    games: games.slice(0, value),
    nextGames: games
      .slice(0, target)
      .filter(({ plays }) => plays.count < target)
      .map((game) => ({ ...game, missingPlayCount: target - game.plays.count })),
    needsNewGame: games.length < target,
  };
}

/** `games` is the result of `listPlayedGames`. */
export function listMilestoneGames(games: readonly GameCount[]): MilestoneGames[] {
  return PLAY_COUNT_MILESTONES.map((minPlayCount) => ({
    minPlayCount,
    games: games.filter(({ plays }) => plays.count >= minPlayCount),
  }));
}

/** The 10×10 grid of `year`, filled by its ten most played games. The year replaces any dates. */
export function computeChallenge(view: LibraryView, filter: PlayFilter, year: number): Challenge {
  const rows = listPlayedGames(view, { ...filter, ...getYearRange(year) })
    .slice(0, CHALLENGE_SIZE)
    .map((game) => ({ ...game, filledCount: Math.min(game.plays.count, CHALLENGE_SIZE) }));
  const filledCount = rows.reduce((sum, row) => sum + row.filledCount, 0);
  const cellCount = CHALLENGE_SIZE * CHALLENGE_SIZE;
  return { rows, filledCount, cellCount, isComplete: filledCount === cellCount };
}

/** The days that have a play within `filter`, the latest first. */
export function listPlayDays(view: LibraryView, filter: PlayFilter): PlayDay[] {
  const plays = filterPlays(view, filter);
  const days: PlayDay[] = [];
  let startIndex = 0;
  for (let play = plays[0]; play; play = plays[startIndex]) {
    const date = getCalendarDate(play.playedAtMs);
    const endIndex = countSince(plays, startOfDay(play.playedAtMs).getTime());
    const count = endIndex - startIndex;
    days.push({ date, plays: new NarrowedCount(count, filter, { from: date, to: date }) });
    startIndex = endIndex;
  }
  return days;
}

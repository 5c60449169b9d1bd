import type { IndexedPlay, LibraryView } from '../library';
import { computeWinPercent } from '../rules';
import type { PlayFilter, PlaySubset } from './playFilter';
import { isTimed, selectPlays } from './selection';

/** A number of plays, and the filter that lists exactly those plays. */
export interface PlayCount {
  readonly count: number;
  readonly filter: PlayFilter;
}

/** Wins among the plays whose result counts. */
export interface WinRecord {
  plays: PlayCount;
  wins: PlayCount;
  /** Null when `plays.count` is 0. */
  winPercent: number | null;
}

/** The numbers of a `WinRecord`, which rankings compare. */
export interface WinTally {
  playCount: number;
  winCount: number;
}

/** Composes its filter on demand: an overview has thousands of counts, and few are ever opened. */
export class NarrowedCount implements PlayCount {
  constructor(
    readonly count: number,
    private readonly baseFilter: PlayFilter,
    private readonly criteria: PlayFilter,
  ) {}

  get filter(): PlayFilter {
    return { ...this.baseFilter, ...this.criteria };
  }
}

export function countPlays(view: LibraryView, filter: PlayFilter): PlayCount {
  return { count: selectPlays(view, filter).plays.length, filter };
}

export function createWinRecord(plays: PlayCount, wins: PlayCount): WinRecord {
  return { plays, wins, winPercent: computeWinPercent(wins.count, plays.count) };
}

/** The plays of `subset` that all of `playerIds` took part in, and those that they all won. */
export function countWinRecord(
  view: LibraryView,
  subset: PlaySubset,
  playerIds: string[],
): WinRecord {
  return createWinRecord(
    countPlays(view, { subset, playerIds }),
    countPlays(view, { subset, winnerIds: playerIds }),
  );
}

/** The higher exact rate first; cross-multiplied, so rounding never makes a tie. */
export function compareWinRates(left: WinTally, right: WinTally): number {
  return right.winCount * (left.playCount || 1) - left.winCount * (right.playCount || 1);
}

/** More wins first, then the higher rate. */
export function compareWins(left: WinTally, right: WinTally): number {
  return right.winCount - left.winCount || compareWinRates(left, right);
}

/** Null when `values` is empty. */
export function computeMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** The median duration in whole minutes; null when no play has a duration. */
export function computeTypicalMinutes(plays: readonly IndexedPlay[]): number | null {
  if (plays.length === 0) return null;
  const median = computeMedian(plays.filter(isTimed).map(({ minutes }) => minutes));
  return median === null ? null : Math.round(median);
}

/** Rounds half to even, so that the expected wins and the gap shown still add up to the wins. */
export function roundToTenth(value: number): number {
  const tenths = Number((value * 10).toFixed(5));
  const isHalfway = Math.abs(tenths % 1) === 0.5;
  // Adding 0 turns a negative zero, which would display as "-0", into 0.
  return (isHalfway ? 2 * Math.round(tenths / 2) : Math.round(tenths)) / 10 + 0;
}

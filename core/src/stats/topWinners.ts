import { MIN_RANKED_PLAY_COUNT } from '../rules';
import { compareWinRates, compareWins, type WinTally } from './figures';
import { computeWinDifference, type PlayerRecord } from './playerRecords';
import type { PlayerTally } from './playerTallies';

export const WINNER_ORDERS = ['wins', 'rate', 'above-expected'] as const;
export type WinnerOrder = (typeof WINNER_ORDERS)[number];

export interface TopWinners {
  ranked: PlayerRecord[];
  notEnoughPlays: PlayerRecord[];
}

const COMPARATORS: Record<WinnerOrder, (left: PlayerTally, right: PlayerTally) => number> = {
  wins: (left, right) => compareWins(left.overall, right.overall),
  rate: (left, right) =>
    compareWinRates(left.overall, right.overall) || compareWins(left.overall, right.overall),
  'above-expected': (left, right) =>
    (computeWinDifference(right) ?? 0) - (computeWinDifference(left) ?? 0) ||
    compareWins(left.competitive, right.competitive),
};

/** `records` is sorted by name, which therefore breaks the remaining ties. */
export function rankWinners(records: readonly PlayerRecord[], order: WinnerOrder): TopWinners {
  const compareTallies = COMPARATORS[order];
  const kind = order === 'above-expected' ? 'competitive' : 'overall';

  function compareRecords(left: PlayerRecord, right: PlayerRecord): number {
    return compareTallies(left.tally, right.tally);
  }

  return {
    ranked: records.filter(({ tally }) => hasEnoughPlays(tally[kind])).sort(compareRecords),
    notEnoughPlays: records
      .filter(({ tally }) => !hasEnoughPlays(tally[kind]))
      .sort(compareRecords),
  };
}

export function hasEnoughPlays({ playCount }: WinTally): boolean {
  return playCount >= MIN_RANKED_PLAY_COUNT;
}

/** The most wins of `kind` from three such plays up, then the better rate; null on a tie or no win. */
export function findOutrightLeader(
  records: readonly PlayerRecord[],
  kind: 'overall' | 'competitive',
): PlayerRecord | null {
  const [leader, runnerUp] = records
    .filter(({ tally }) => hasEnoughPlays(tally[kind]))
    .sort((left, right) => compareWins(left.tally[kind], right.tally[kind]));
  if (!leader || leader.tally[kind].winCount === 0) return null;
  return runnerUp && compareWins(leader.tally[kind], runnerUp.tally[kind]) === 0 ? null : leader;
}

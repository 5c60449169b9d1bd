import { MIN_RANKED_PLAY_COUNT } from '../rules';
import { compareWinRates, compareWins } from './figures';
import type { PlayerRecord } from './playerRecords';

export const WINNER_ORDERS = ['wins', 'rate', 'above-expected'] as const;
export type WinnerOrder = (typeof WINNER_ORDERS)[number];

export interface TopWinners {
  ranked: PlayerRecord[];
  notEnoughPlays: PlayerRecord[];
}

const COMPARATORS: Record<WinnerOrder, (left: PlayerRecord, right: PlayerRecord) => number> = {
  wins: (left, right) => compareWins(left.overall, right.overall),
  rate: (left, right) =>
    compareWinRates(left.overall, right.overall) || compareWins(left.overall, right.overall),
  'above-expected': (left, right) =>
    (right.aboveExpected?.difference ?? 0) - (left.aboveExpected?.difference ?? 0) ||
    compareWins(left.competitive, right.competitive),
};

/** `records` is sorted by name, which therefore breaks the remaining ties. */
export function rankWinners(records: readonly PlayerRecord[], order: WinnerOrder): TopWinners {
  function hasEnoughPlays({ overall, competitive }: PlayerRecord): boolean {
    const { plays } = order === 'above-expected' ? competitive : overall;
    return plays.count >= MIN_RANKED_PLAY_COUNT;
  }

  return {
    ranked: records.filter(hasEnoughPlays).sort(COMPARATORS[order]),
    notEnoughPlays: records.filter((record) => !hasEnoughPlays(record)).sort(COMPARATORS[order]),
  };
}

/** The most wins of `kind` from three such plays up, then the better rate; null on a tie or no win. */
export function findOutrightLeader(
  records: readonly PlayerRecord[],
  kind: 'overall' | 'competitive',
): PlayerRecord | null {
  const [leader, runnerUp] = records
    .filter((record) => record[kind].plays.count >= MIN_RANKED_PLAY_COUNT)
    .sort((left, right) => compareWins(left[kind], right[kind]));
  if (!leader || leader[kind].wins.count === 0) return null;
  return runnerUp && compareWins(leader[kind], runnerUp[kind]) === 0 ? null : leader;
}

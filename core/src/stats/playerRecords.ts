import { MIN_RANKED_PLAY_COUNT } from '../rules';
import { createWinRecord, NarrowedCount, type PlayCount, type WinRecord } from './figures';
import { listSeatsByPlayerName, type PlayerTally, tallyPlayer } from './playerTallies';
import type { PlayFilter } from './playFilter';
import { countSeats } from './seatCounts';
import type { PlaySelection } from './selection';

/** Below this many competitive plays, a gap from the expected wins is too early to tell. */
export const MIN_CONCLUSIVE_PLAY_COUNT = 10;
const LUCK_STANDARD_DEVIATIONS = 2;
const ROUNDING_FACTOR = 1e6;

export type LuckVerdict = 'too-early' | 'within-luck' | 'beyond-luck';

export interface AboveExpected {
  expectedWins: number;
  /** Competitive wins minus `expectedWins`. */
  difference: number;
  /** The largest difference that luck accounts for: two standard deviations. */
  luckMargin: number;
  verdict: LuckVerdict;
}

export interface PlayerRecord {
  readonly playerId: string;
  /** The numbers behind the figures, which rankings compare. */
  readonly tally: PlayerTally;
  /** Every play, including those whose result does not count. */
  readonly plays: PlayCount;
  /** The win rate of the roster and of Top winners. */
  readonly overall: WinRecord;
  readonly competitive: WinRecord;
  /** Over `competitive.plays`; null below three of them. */
  readonly aboveExpected: AboveExpected | null;
}

/** Builds each figure when it is read: a list has hundreds of records, and a screen shows a few. */
export class LazyPlayerRecord implements PlayerRecord {
  /** `filter` selects the plays that `tally` was counted over. */
  constructor(
    readonly tally: PlayerTally,
    private readonly filter: PlayFilter,
  ) {}

  get playerId(): string {
    return this.tally.playerId;
  }

  get plays(): PlayCount {
    return new NarrowedCount(this.tally.playCount, this.filter, { playerIds: this.listGroupIds() });
  }

  get overall(): WinRecord {
    const { playCount, winCount } = this.tally.overall;
    return createWinRecord(
      new NarrowedCount(playCount, this.filter, {
        playerIds: this.listGroupIds(),
        subset: 'counted',
      }),
      new NarrowedCount(winCount, this.filter, { winnerIds: [this.playerId] }),
    );
  }

  get competitive(): WinRecord {
    const { playCount, winCount } = this.tally.competitive;
    const subset = 'competitive';
    return createWinRecord(
      new NarrowedCount(playCount, this.filter, { playerIds: this.listGroupIds(), subset }),
      new NarrowedCount(winCount, this.filter, { winnerIds: [this.playerId], subset }),
    );
  }

  get aboveExpected(): AboveExpected | null {
    return computeAboveExpected(this.tally);
  }

  /** The players of the filter, and this one. */
  private listGroupIds(): string[] {
    const groupIds = this.filter.playerIds ?? [];
    return groupIds.includes(this.playerId) ? groupIds : [...groupIds, this.playerId];
  }
}

/** One record for each player who took part in `selection`, by name. */
export function listPlayerRecords(selection: PlaySelection): PlayerRecord[] {
  const { view, filter } = selection;
  const seatCounts = countSeats(selection);
  return listSeatsByPlayerName(view)
    .map((seats) => tallyPlayer(seatCounts, seats))
    .filter(({ playCount }) => playCount > 0)
    .map((tally) => new LazyPlayerRecord(tally, filter));
}

/** Competitive wins minus expected wins; null below three competitive plays. */
export function computeWinDifference({ competitive, expectedWins }: PlayerTally): number | null {
  if (competitive.playCount < MIN_RANKED_PLAY_COUNT) return null;
  return removeRoundingError(competitive.winCount - expectedWins);
}

function computeAboveExpected(tally: PlayerTally): AboveExpected | null {
  const difference = computeWinDifference(tally);
  if (difference === null) return null;
  const expectedWins = removeRoundingError(tally.expectedWins);
  const luckMargin = removeRoundingError(LUCK_STANDARD_DEVIATIONS * Math.sqrt(tally.variance));

  let verdict: LuckVerdict = Math.abs(difference) > luckMargin ? 'beyond-luck' : 'within-luck';
  if (tally.competitive.playCount < MIN_CONCLUSIVE_PLAY_COUNT) verdict = 'too-early';
  return { expectedWins, difference, luckMargin, verdict };
}

/** Sums of fractions that are mathematically equal must compare as equal. */
function removeRoundingError(value: number): number {
  // Adding 0 turns a negative zero into 0.
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR + 0;
}

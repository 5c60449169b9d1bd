import { MIN_RANKED_PLAY_COUNT } from '../rules';
import { createWinRecord, NarrowedCount, type PlayCount, type WinRecord } from './figures';
import type { PlayFilter } from './playFilter';
import { createPlayerArray, type IndexedPlay, listByPlayerName } from './playIndex';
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
  playerId: string;
  /** Every play, including those whose result does not count. */
  plays: PlayCount;
  /** The win rate of the roster and of Top winners. */
  overall: WinRecord;
  competitive: WinRecord;
  /** Over `competitive.plays`; null below three of them. */
  aboveExpected: AboveExpected | null;
}

/** Each play is in exactly one of the ignored, non-competitive and competitive counts. */
export interface PlayerTally {
  playerId: string;
  ignoredPlayCount: number;
  nonCompetitivePlayCount: number;
  nonCompetitiveWinCount: number;
  competitivePlayCount: number;
  competitiveWinCount: number;
  expectedWins: number;
  variance: number;
}

export function createPlayerTally(playerId: string): PlayerTally {
  return {
    playerId,
    ignoredPlayCount: 0,
    nonCompetitivePlayCount: 0,
    nonCompetitiveWinCount: 0,
    competitivePlayCount: 0,
    competitiveWinCount: 0,
    expectedWins: 0,
    variance: 0,
  };
}

export function addSeat(tally: PlayerTally, play: IndexedPlay, isWinner: boolean): void {
  const { kind, winChance } = play;
  if (kind === 'competitive') {
    tally.competitivePlayCount++;
    if (isWinner) tally.competitiveWinCount++;
    tally.expectedWins += winChance;
    tally.variance += winChance * (1 - winChance);
  } else if (kind === 'ignored') {
    tally.ignoredPlayCount++;
  } else {
    tally.nonCompetitivePlayCount++;
    if (isWinner) tally.nonCompetitiveWinCount++;
  }
}

/** One record for each player who took part in `selection`, by name. */
export function listPlayerRecords({ view, filter, plays }: PlaySelection): PlayerRecord[] {
  const tallies = createPlayerArray<PlayerTally>(view);
  for (const play of plays) {
    for (const seat of play.seats) {
      if (!seat) continue;
      const tally = (tallies[seat.player.index] ??= createPlayerTally(seat.player.id));
      addSeat(tally, play, seat.isWinner);
    }
  }
  return listByPlayerName(view, tallies).map((tally) => createPlayerRecord(tally, filter));
}

/** `filter` selects the plays that `tally` was counted over. */
export function createPlayerRecord(tally: PlayerTally, filter: PlayFilter): PlayerRecord {
  const { playerId } = tally;
  const groupIds = filter.playerIds ?? [];
  const playerIds = groupIds.includes(playerId) ? groupIds : [...groupIds, playerId];
  const winnerIds = [playerId];
  const countedPlayCount = tally.competitivePlayCount + tally.nonCompetitivePlayCount;
  const winCount = tally.competitiveWinCount + tally.nonCompetitiveWinCount;
  return {
    playerId,
    plays: new NarrowedCount(countedPlayCount + tally.ignoredPlayCount, filter, { playerIds }),
    overall: createWinRecord(
      new NarrowedCount(countedPlayCount, filter, { playerIds, subset: 'counted' }),
      new NarrowedCount(winCount, filter, { winnerIds }),
    ),
    competitive: createWinRecord(
      new NarrowedCount(tally.competitivePlayCount, filter, { playerIds, subset: 'competitive' }),
      new NarrowedCount(tally.competitiveWinCount, filter, { winnerIds, subset: 'competitive' }),
    ),
    aboveExpected: computeAboveExpected(tally),
  };
}

function computeAboveExpected(tally: PlayerTally): AboveExpected | null {
  if (tally.competitivePlayCount < MIN_RANKED_PLAY_COUNT) return null;
  const expectedWins = removeRoundingError(tally.expectedWins);
  const difference = removeRoundingError(tally.competitiveWinCount - expectedWins);
  const luckMargin = removeRoundingError(LUCK_STANDARD_DEVIATIONS * Math.sqrt(tally.variance));

  let verdict: LuckVerdict = Math.abs(difference) > luckMargin ? 'beyond-luck' : 'within-luck';
  if (tally.competitivePlayCount < MIN_CONCLUSIVE_PLAY_COUNT) verdict = 'too-early';
  return { expectedWins, difference, luckMargin, verdict };
}

/** Sums of fractions that are mathematically equal must compare as equal. */
function removeRoundingError(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

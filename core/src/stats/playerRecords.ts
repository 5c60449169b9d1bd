import { MIN_RANKED_PLAY_COUNT } from '../rules';
import { createWinRecord, type PlayCount, type WinRecord } from './figures';
import type { PlayFilter } from './playFilter';
import type { IndexedPlay, PlaySelection } from './playIndex';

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

export interface PlayerTally {
  playerId: string;
  playCount: number;
  countedPlayCount: number;
  winCount: number;
  competitivePlayCount: number;
  competitiveWinCount: number;
  expectedWins: number;
  variance: number;
}

export function createPlayerTally(playerId: string): PlayerTally {
  return {
    playerId,
    playCount: 0,
    countedPlayCount: 0,
    winCount: 0,
    competitivePlayCount: 0,
    competitiveWinCount: 0,
    expectedWins: 0,
    variance: 0,
  };
}

export function addSeat(tally: PlayerTally, play: IndexedPlay, isWinner: boolean): void {
  tally.playCount++;
  if (!play.isCounted) return;
  tally.countedPlayCount++;
  if (isWinner) tally.winCount++;

  const { winChance } = play;
  if (winChance === 0) return;
  tally.competitivePlayCount++;
  if (isWinner) tally.competitiveWinCount++;
  tally.expectedWins += winChance;
  tally.variance += winChance * (1 - winChance);
}

/** One record for each player who took part in `selection`, by name. */
export function listPlayerRecords({ plays, filter, playerCount }: PlaySelection): PlayerRecord[] {
  const tallies = new Array<PlayerTally | undefined>(playerCount);
  for (const play of plays) {
    for (const seat of play.seats) {
      const tally = (tallies[seat.playerIndex] ??= createPlayerTally(seat.playerId));
      addSeat(tally, play, seat.isWinner);
    }
  }
  return tallies
    .filter((tally) => tally !== undefined)
    .map((tally) => createPlayerRecord(tally, filter));
}

/** `filter` selects the plays that `tally` was counted over. */
export function createPlayerRecord(tally: PlayerTally, filter: PlayFilter): PlayerRecord {
  const { playerId } = tally;
  const groupIds = filter.playerIds ?? [];
  const playerIds = groupIds.includes(playerId) ? groupIds : [...groupIds, playerId];
  const played: PlayFilter = { ...filter, playerIds };
  const won: PlayFilter = { ...filter, winnerIds: [playerId] };
  return {
    playerId,
    plays: { count: tally.playCount, filter: played },
    overall: createWinRecord(
      { count: tally.countedPlayCount, filter: { ...played, subset: 'counted' } },
      { count: tally.winCount, filter: won },
    ),
    competitive: createWinRecord(
      { count: tally.competitivePlayCount, filter: { ...played, subset: 'competitive' } },
      { count: tally.competitiveWinCount, filter: { ...won, subset: 'competitive' } },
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

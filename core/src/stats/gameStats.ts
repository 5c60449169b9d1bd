import type { LibraryView, ResolvedPlay } from '../library';
import type { Expansion } from '../model';
import { convertFromHundredths, convertToHundredths, MIN_RANKED_PLAY_COUNT } from '../rules';
import {
  compareWins,
  computeTypicalMinutes,
  countPlays,
  createWinRecord,
  type PlayCount,
  type WinRecord,
} from './figures';
import { listTableSizes } from './filterOptions';
import { type PlayTime, tallyGames } from './gameTallies';
import { listPlayerRecords, type PlayerRecord } from './playerRecords';
import type { PlayFilter } from './playFilter';
import type { PlayScores } from './playScores';
import { listRoleRecords, type RoleRecord } from './roleRecords';
import {
  computeAverageScore,
  computeTypicalWinningScore,
  findRecordScore,
  listGameScores,
  type RecordScore,
  type ScoreFigure,
} from './scoreStats';
import { selectPlays } from './selection';
import { findOutrightLeader, rankWinners } from './topWinners';

const RECENT_PLAY_COUNT = 5;

export interface ExpansionCount {
  expansion: Expansion;
  plays: PlayCount;
}

export interface TableSizeStats {
  tableSize: number;
  plays: PlayCount;
  averageScore: ScoreFigure | null;
  typicalWinningScore: ScoreFigure | null;
  /** `minutes` is the median duration. */
  typicalTime: PlayTime | null;
}

/** The figures at the top of Game Detail. One with too little data is null, or an empty list. */
export interface GameHighlights {
  plays: PlayCount;
  time: PlayTime;
  /** Everyone who has played the game: by wins, then rate, then name. */
  players: PlayerRecord[];
  /** The players with three or more competitive plays, by wins above expected. */
  aboveExpected: PlayerRecord[];
  champion: PlayerRecord | null;
  recentPlays: ResolvedPlay[];
}

/** The figures further down. */
export interface GameBreakdown {
  averageScore: ScoreFigure | null;
  bestScore: RecordScore | null;
  typicalWinningScore: ScoreFigure | null;
  tableSizes: TableSizeStats[];
  /** By wins, then rate. */
  roles: RoleRecord[];
  startPlayer: WinRecord | null;
  /** A decimal string. */
  costPerPlay: string | null;
  expansions: ExpansionCount[];
}

/** `gameId` is the id of a game in `view.games`. */
export function computeGameHighlights(view: LibraryView, gameId: string): GameHighlights {
  const filter: PlayFilter = { gameId };
  const plays = view.getGamePlays(gameId);
  const selection = selectPlays(view, filter);
  const records = listPlayerRecords(selection);
  return {
    plays: { count: plays.length, filter },
    time: tallyGames(selection).time,
    players: [...records].sort((left, right) =>
      compareWins(left.tally.overall, right.tally.overall),
    ),
    aboveExpected: rankWinners(records, 'above-expected').ranked,
    champion: findOutrightLeader(records, 'competitive'),
    recentPlays: plays.slice(0, RECENT_PLAY_COUNT),
  };
}

export function computeGameBreakdown(view: LibraryView, gameId: string): GameBreakdown {
  const filter: PlayFilter = { gameId };
  const plays = view.getGamePlays(gameId);
  const scores = listGameScores(view, gameId);
  return {
    averageScore: computeAverageScore(scores, filter),
    bestScore: findRecordScore(scores),
    typicalWinningScore: computeTypicalWinningScore(scores, filter),
    tableSizes: listTableSizes(plays).map((size) =>
      computeTableSizeStats(view, gameId, size, scores),
    ),
    roles: listRoleRecords(view, gameId),
    startPlayer: computeStartPlayerRecord(view, gameId),
    costPerPlay: computeCostPerPlay(view.getGame(gameId).pricePaid, plays.length),
    expansions: view.getGameExpansions(gameId).map((expansion) => ({
      expansion,
      plays: countPlays(view, { gameId, expansionId: expansion.id }),
    })),
  };
}

function computeTableSizeStats(
  view: LibraryView,
  gameId: string,
  tableSize: number,
  gameScores: readonly PlayScores[],
): TableSizeStats {
  const filter: PlayFilter = { gameId, tableSize };
  const { plays } = selectPlays(view, filter);
  const scores = gameScores.filter(({ play }) => play.participants.length === tableSize);
  const minutes = computeTypicalMinutes(plays);
  const timedPlays = countPlays(view, { ...filter, subset: 'timed' });
  return {
    tableSize,
    plays: { count: plays.length, filter },
    averageScore: computeAverageScore(scores, filter),
    typicalWinningScore: computeTypicalWinningScore(scores, filter),
    typicalTime: minutes === null ? null : { minutes, plays: timedPlays },
  };
}

function computeStartPlayerRecord(view: LibraryView, gameId: string): WinRecord | null {
  const plays = countPlays(view, { gameId, subset: 'start-player' });
  if (plays.count < MIN_RANKED_PLAY_COUNT) return null;
  return createWinRecord(plays, countPlays(view, { gameId, subset: 'start-player-won' }));
}

function computeCostPerPlay(pricePaid: string | null, playCount: number): string | null {
  if (pricePaid === null || playCount === 0) return null;
  return convertFromHundredths(Math.round(convertToHundredths(pricePaid) / playCount));
}

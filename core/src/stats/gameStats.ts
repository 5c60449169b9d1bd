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
import { listDistinctTexts, listTableSizes } from './filterOptions';
import { type PlayTime, tallyGames } from './gameTallies';
import { listPlayerRecords, type PlayerRecord } from './playerRecords';
import type { PlayFilter } from './playFilter';
import {
  computeAverageScore,
  computeTypicalWinningScore,
  findRecordScore,
  type RecordScore,
  type ScoreFigure,
} from './scoreStats';
import { filterPlays, selectPlays } from './selection';
import { rankWinners } from './topWinners';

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

export interface RoleRecord extends WinRecord {
  role: string;
}

/** A figure with too little data is null, or an empty list. */
export interface GameStats {
  plays: PlayCount;
  time: PlayTime;
  /** Everyone who has played the game: by wins, then rate, then name. */
  players: PlayerRecord[];
  /** The players with three or more competitive plays, by wins above expected. */
  aboveExpected: PlayerRecord[];
  champion: PlayerRecord | null;
  averageScore: ScoreFigure | null;
  bestScore: RecordScore | null;
  typicalWinningScore: ScoreFigure | null;
  tableSizes: TableSizeStats[];
  /** By wins, then rate. */
  roles: RoleRecord[];
  startPlayer: WinRecord | null;
  /** A decimal string. */
  costPerPlay: string | null;
  recentPlays: ResolvedPlay[];
  expansions: ExpansionCount[];
}

/** `gameId` is the id of a game in `view.games`. */
export function computeGameStats(view: LibraryView, gameId: string): GameStats {
  const filter: PlayFilter = { gameId };
  const plays = view.getGamePlays(gameId);
  const selection = selectPlays(view, filter);
  const records = listPlayerRecords(selection);
  return {
    plays: { count: plays.length, filter },
    time: tallyGames(selection).time,
    players: [...records].sort((left, right) => compareWins(left.overall, right.overall)),
    aboveExpected: rankWinners(records, 'above-expected').ranked,
    champion: findChampion(records),
    averageScore: computeAverageScore(view, filter),
    bestScore: findRecordScore(view, gameId),
    typicalWinningScore: computeTypicalWinningScore(view, filter),
    tableSizes: listTableSizes(plays).map((size) => computeTableSizeStats(view, gameId, size)),
    roles: listRoleRecords(view, gameId),
    startPlayer: computeStartPlayerRecord(view, gameId),
    costPerPlay: computeCostPerPlay(view.getGame(gameId).pricePaid, plays.length),
    recentPlays: plays.slice(0, RECENT_PLAY_COUNT),
    expansions: view.getGameExpansions(gameId).map((expansion) => ({
      expansion,
      plays: countPlays(view, { gameId, expansionId: expansion.id }),
    })),
  };
}

/** The most competitive wins from three such plays up, then the better rate. A tie has no champion. */
function findChampion(records: readonly PlayerRecord[]): PlayerRecord | null {
  const [leader, runnerUp] = records
    .filter(({ competitive }) => competitive.plays.count >= MIN_RANKED_PLAY_COUNT)
    .sort((left, right) => compareWins(left.competitive, right.competitive));
  if (!leader || leader.competitive.wins.count === 0) return null;
  return runnerUp && compareWins(leader.competitive, runnerUp.competitive) === 0 ? null : leader;
}

function computeTableSizeStats(
  view: LibraryView,
  gameId: string,
  tableSize: number,
): TableSizeStats {
  const filter: PlayFilter = { gameId, tableSize };
  const plays = filterPlays(view, filter);
  const minutes = computeTypicalMinutes(plays);
  const timedPlays = countPlays(view, { ...filter, subset: 'timed' });
  return {
    tableSize,
    plays: { count: plays.length, filter },
    averageScore: computeAverageScore(view, filter),
    typicalWinningScore: computeTypicalWinningScore(view, filter),
    typicalTime: minutes === null ? null : { minutes, plays: timedPlays },
  };
}

function listRoleRecords(view: LibraryView, gameId: string): RoleRecord[] {
  const filter: PlayFilter = { gameId, subset: 'counted' };
  const seats = filterPlays(view, filter).flatMap(({ participants }) => participants);
  const roles = seats.map(({ role }) => role);
  return listDistinctTexts(view, roles)
    .map((role) => ({
      role,
      ...createWinRecord(
        countPlays(view, { ...filter, role }),
        countPlays(view, { ...filter, winningRole: role }),
      ),
    }))
    .sort(compareWins);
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

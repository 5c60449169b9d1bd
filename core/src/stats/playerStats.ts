import type { LibraryView } from '../library';
import type { Player } from '../model';
import { MIN_RANKED_PLAY_COUNT, sortByName } from '../rules';
import { compareWinRates, type WinRecord } from './figures';
import { countByMonth, type MonthlySeries } from './monthlySeries';
import { countWinRecord, findNemesis, listOpponents, type Opponent } from './opponents';
import {
  addSeat,
  createPlayerRecord,
  createPlayerTally,
  listPlayerRecords,
  type PlayerRecord,
  type PlayerTally,
} from './playerRecords';
import type { PlayFilter } from './playFilter';
import { getPlayerSeats, hasWon, type IndexedRecord } from './playIndex';
import { type PlaySelection, selectPlays } from './selection';
import { computeStreaks, type Streaks } from './streaks';

export interface RosterEntry {
  name: string;
  player: Player;
  record: PlayerRecord;
}

export interface GameRecord {
  gameId: string;
  record: PlayerRecord;
}

export interface PlayerStats extends PlayerRecord {
  coop: WinRecord;
  solo: WinRecord;
  favoriteGame: GameRecord | null;
  bestGame: GameRecord | null;
  /** By plays, then by the most recent play. */
  games: GameRecord[];
  /** From the month of the player's first play to that of their last. */
  winsPerMonth: MonthlySeries;
  streaks: Streaks;
  nemesis: Opponent | null;
  /** Everyone who shared a play, the most frequent company first. */
  opponents: Opponent[];
}

/** Me, then active players, then archived ones; each group by plays, then by name. */
export function listRoster(view: LibraryView): readonly RosterEntry[] {
  return view.derive(buildRoster);
}

/** The players who have a play: by plays, then name. */
export function listPlayersByPlayCount(view: LibraryView): Player[] {
  return listRoster(view)
    .filter(({ record }) => record.plays.count > 0)
    .sort((left, right) => right.record.plays.count - left.record.plays.count)
    .map(({ player }) => player);
}

function buildRoster(view: LibraryView): RosterEntry[] {
  const records = listPlayerRecords(selectPlays(view, {}));
  const recordsById = new Map(records.map((record) => [record.playerId, record]));
  const entries = sortByName(view.players.values()).map((player) => ({
    name: player.name,
    player,
    record: recordsById.get(player.id) ?? createPlayerRecord(createPlayerTally(player.id), {}),
  }));
  return entries.sort(
    (left, right) =>
      Number(left.player.archived) - Number(right.player.archived) ||
      Number(right.player.isMe) - Number(left.player.isMe) ||
      right.record.plays.count - left.record.plays.count,
  );
}

/** `playerId` is the id of a player in `view.players`. */
export function computePlayerStats(view: LibraryView, playerId: string): PlayerStats {
  const selection = selectPlays(view, { playerIds: [playerId] });
  const { record, games } = tallyPlayerGames(selection, playerId);
  const opponents = listOpponents(selection, playerId);
  return {
    ...record,
    coop: countWinRecord(view, [playerId], 'coop'),
    solo: countWinRecord(view, [playerId], 'solo'),
    favoriteGame: games[0] ?? null,
    bestGame: findBestGame(games),
    games,
    winsPerMonth: computeWinsPerMonth(selection, playerId),
    streaks: computeStreaks(selection.plays, getPlayerSeats(view, playerId)),
    nemesis: findNemesis(opponents),
    opponents,
  };
}

function tallyPlayerGames(
  { view, plays }: PlaySelection,
  playerId: string,
): { record: PlayerRecord; games: GameRecord[] } {
  const seats = getPlayerSeats(view, playerId);
  const totalTally = createPlayerTally(playerId);
  const gameTallies = new Map<IndexedRecord, PlayerTally>();
  for (const play of plays) {
    const isWinner = hasWon(play, seats);
    const gameTally = gameTallies.get(play.game) ?? createPlayerTally(playerId);
    gameTallies.set(play.game, gameTally);
    addSeat(gameTally, play, isWinner);
    addSeat(totalTally, play, isWinner);
  }
  const games = Array.from(gameTallies, ([{ id: gameId }, tally]) => ({
    gameId,
    record: createPlayerRecord(tally, { gameId }),
  })).sort((left, right) => right.record.plays.count - left.record.plays.count);
  return { record: createPlayerRecord(totalTally, {}), games };
}

/** `games` is sorted by plays, then recency, which therefore breaks ties. */
function findBestGame(games: readonly GameRecord[]): GameRecord | null {
  const [bestGame] = games
    .filter(({ record }) => record.overall.plays.count >= MIN_RANKED_PLAY_COUNT)
    .sort((left, right) => compareWinRates(left.record.overall, right.record.overall));
  return bestGame ?? null;
}

function computeWinsPerMonth({ view, plays }: PlaySelection, playerId: string): MonthlySeries {
  const filter: PlayFilter = { winnerIds: [playerId] };
  const newestMs = plays[0]?.playedAtMs;
  const oldestMs = plays.at(-1)?.playedAtMs;
  if (newestMs === undefined || oldestMs === undefined) return { months: [], filter };
  return { months: countByMonth(selectPlays(view, filter).plays, oldestMs, newestMs), filter };
}

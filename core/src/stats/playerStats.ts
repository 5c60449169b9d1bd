import type { IndexedPlay, LibraryView, PlayerSeats } from '../library';
import { sortByCount } from '../rules';
import { compareWinRates, type WinRecord } from './figures';
import { countByMonth, type MonthlySeries } from './monthlySeries';
import { countWinRecord, findNemesis, listOpponents, type Opponent } from './opponents';
import { LazyPlayerRecord, type PlayerRecord } from './playerRecords';
import { addPlays, createPlayerTally, type PlayerTally } from './playerTallies';
import { getPlayerSeats, hasWon } from './seats';
import { type PlaySelection, selectPlays } from './selection';
import { computeStreaks, type Streaks } from './streaks';
import { hasEnoughPlays } from './topWinners';

export interface GameRecord {
  gameId: string;
  record: PlayerRecord;
}

/** The figures at the top of Player Detail. */
export interface PlayerSummary extends PlayerRecord {
  favoriteGame: GameRecord | null;
  bestGame: GameRecord | null;
  /** By plays, then by the most recent play. */
  games: GameRecord[];
}

/** The figures further down. */
export interface PlayerHistory {
  coop: WinRecord;
  solo: WinRecord;
  /** From the month of the player's first play to that of their last. */
  winsPerMonth: MonthlySeries;
  streaks: Streaks;
  nemesis: Opponent | null;
  /** Everyone who shared a play, the most frequent company first. */
  opponents: Opponent[];
}

export type PlayerStats = PlayerSummary & PlayerHistory;

/** `playerId` is the id of a player in `view.players`. */
export function computePlayerStats(view: LibraryView, playerId: string): PlayerStats {
  return { ...computePlayerSummary(view, playerId), ...computePlayerHistory(view, playerId) };
}

export function computePlayerSummary(view: LibraryView, playerId: string): PlayerSummary {
  const { totalTally, gameRecords } = tallyPlayerGames(view, getPlayerSeats(view, playerId));
  const { plays, overall, competitive, aboveExpected } = new LazyPlayerRecord(totalTally, {});
  const games = sortByCount(gameRecords, ({ record }) => record.tally.playCount);
  return {
    playerId,
    tally: totalTally,
    plays,
    overall,
    competitive,
    aboveExpected,
    favoriteGame: games[0] ?? null,
    bestGame: findBestGame(games),
    games,
  };
}

export function computePlayerHistory(view: LibraryView, playerId: string): PlayerHistory {
  const { plays } = selectPlays(view, { playerIds: [playerId] });
  const wins = selectPlays(view, { winnerIds: [playerId] });
  const opponents = listOpponents(view, playerId, plays, wins.plays);
  return {
    coop: countWinRecord(view, [playerId], 'coop'),
    solo: countWinRecord(view, [playerId], 'solo'),
    winsPerMonth: computeWinsPerMonth(plays, wins),
    streaks: computeStreaks(plays, getPlayerSeats(view, playerId)),
    nemesis: findNemesis(opponents),
    opponents,
  };
}

/** `gameRecords` has the most recently played game first. */
function tallyPlayerGames(
  { playIndex }: LibraryView,
  seats: PlayerSeats,
): { totalTally: PlayerTally; gameRecords: GameRecord[] } {
  const playerId = seats.player.id;
  const totalTally = createPlayerTally(playerId);
  const gameTallies = playIndex.createGameArray<PlayerTally>();
  const gameRecords: GameRecord[] = [];
  for (const play of playIndex.getPlayerPlays(playerId)) {
    const { id: gameId, index } = play.game;
    let gameTally = gameTallies[index];
    if (!gameTally) {
      gameTally = gameTallies[index] = createPlayerTally(playerId);
      gameRecords.push({ gameId, record: new LazyPlayerRecord(gameTally, { gameId }) });
    }
    const winCount = hasWon(play, seats) ? 1 : 0;
    addPlays(gameTally, play.category, 1, winCount);
    addPlays(totalTally, play.category, 1, winCount);
  }
  return { totalTally, gameRecords };
}

/** `games` is sorted by plays, then recency, which therefore breaks ties. */
function findBestGame(games: readonly GameRecord[]): GameRecord | null {
  const [bestGame] = games
    .filter(({ record }) => hasEnoughPlays(record.tally.overall))
    .sort((left, right) => compareWinRates(left.record.tally.overall, right.record.tally.overall));
  return bestGame ?? null;
}

function computeWinsPerMonth(plays: readonly IndexedPlay[], wins: PlaySelection): MonthlySeries {
  const { filter } = wins;
  const newestMs = plays[0]?.playedAtMs;
  const oldestMs = plays.at(-1)?.playedAtMs;
  if (newestMs === undefined || oldestMs === undefined) return { months: [], filter };
  return { months: countByMonth(wins.plays, oldestMs, newestMs), filter };
}

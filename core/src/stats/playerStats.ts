import type { IndexedPlay, LibraryView, PlayerSeats } from '../library';
import { sortByCount } from '../rules';
import { compareWinRates, countWinRecord, type WinRecord } from './figures';
import { countByMonth, type MonthlySeries } from './monthlySeries';
import { findNemesis, listOpponents, type Opponent } from './opponents';
import { LazyPlayerRecord, type PlayerRecord } from './playerRecords';
import { addPlays, createPlayerTally, type PlayerTally, tallyPlayer } from './playerTallies';
import { countSeats } from './seatCounts';
import { getPlayerSeats, hasWon } from './seats';
import { type PlaySelection, selectPlays } from './selection';
import { computeStreaks, type Streaks } from './streaks';
import { hasEnoughPlays } from './topWinners';

export interface GameRecord {
  gameId: string;
  record: PlayerRecord;
}

/** The figures at the top of Player Detail. */
export interface PlayerHighlights extends PlayerRecord {
  favoriteGame: GameRecord | null;
  bestGame: GameRecord | null;
  /** By plays, then by the most recent play. */
  games: GameRecord[];
}

/** The figures further down. */
export interface PlayerBreakdown {
  coop: WinRecord;
  solo: WinRecord;
  /** From the month of the player's first play to that of their last. */
  winsPerMonth: MonthlySeries;
  streaks: Streaks;
  nemesis: Opponent | null;
  /** Everyone who shared a play, the most frequent company first. */
  opponents: Opponent[];
}

/** `playerId` is the id of a player in `view.players`. */
export function computePlayerHighlights(view: LibraryView, playerId: string): PlayerHighlights {
  const seats = getPlayerSeats(view, playerId);
  const tally = tallyPlayer(countSeats(selectPlays(view, {})), seats);
  const { plays, overall, competitive, aboveExpected } = new LazyPlayerRecord(tally, {});
  const games = sortByCount(listGameRecords(view, seats), ({ record }) => record.tally.playCount);
  return {
    playerId,
    tally,
    plays,
    overall,
    competitive,
    aboveExpected,
    favoriteGame: games[0] ?? null,
    bestGame: findBestGame(games),
    games,
  };
}

export function computePlayerBreakdown(view: LibraryView, playerId: string): PlayerBreakdown {
  const seats = getPlayerSeats(view, playerId);
  const played = selectPlays(view, { playerIds: [playerId] });
  const won = selectPlays(view, { winnerIds: [playerId] });
  const opponents = listOpponents(view, playerId, countSeats(played), countSeats(won));
  return {
    coop: countWinRecord(view, 'coop', [playerId]),
    solo: countWinRecord(view, 'solo', [playerId]),
    winsPerMonth: computeWinsPerMonth(played.plays, won),
    streaks: computeStreaks(played.plays, seats),
    nemesis: findNemesis(opponents),
    opponents,
  };
}

/** The most recently played game first. */
function listGameRecords({ playIndex }: LibraryView, seats: PlayerSeats): GameRecord[] {
  const playerId = seats.player.id;
  const gameTallies = playIndex.createGameArray<PlayerTally>();
  const gameRecords: GameRecord[] = [];
  for (const play of playIndex.getPlayerPlays(playerId)) {
    const { id: gameId, index } = play.game;
    let gameTally = gameTallies[index];
    if (!gameTally) {
      gameTally = gameTallies[index] = createPlayerTally(playerId);
      gameRecords.push({ gameId, record: new LazyPlayerRecord(gameTally, { gameId }) });
    }
    addPlays(gameTally, play.category, 1, hasWon(play, seats) ? 1 : 0);
  }
  return gameRecords;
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

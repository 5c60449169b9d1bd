import type { LibraryView } from '../library';
import { sortByCount } from '../rules';
import { NarrowedCount, type PlayCount } from './figures';
import { findNewToMePlays } from './newToMe';
import type { PlayFilter } from './playFilter';
import { type PlaySelection, selectPlays } from './selection';

export interface GameCount {
  gameId: string;
  plays: PlayCount;
}

export interface PlayTime {
  minutes: number;
  /** The plays that have a duration. */
  plays: PlayCount;
}

export interface GameTally {
  gameId: string;
  playCount: number;
}

export interface GameTallies {
  /** The most recently played game first. */
  games: GameTally[];
  /** The most recently learned game first. */
  newToMeGames: GameTally[];
  time: PlayTime;
}

export function tallyGames({ view, filter, plays }: PlaySelection): GameTallies {
  const newToMePlays = view.derive(findNewToMePlays);
  const talliesByIndex = view.playIndex.createGameArray<GameTally>();
  const games: GameTally[] = [];
  const newToMeGames: GameTally[] = [];
  let minutes = 0;
  let timedPlayCount = 0;

  for (const play of plays) {
    const { id, index } = play.game;
    const tally = (talliesByIndex[index] ??= { gameId: id, playCount: 0 });
    if (tally.playCount === 0) games.push(tally);
    if (play === newToMePlays[index]) newToMeGames.push(tally);
    tally.playCount++;
    minutes += play.minutes;
    if (play.minutes > 0) timedPlayCount++;
  }

  const timedPlays: PlayCount = { count: timedPlayCount, filter: { ...filter, subset: 'timed' } };
  return { games, newToMeGames, time: { minutes, plays: timedPlays } };
}

/** The first `limit` games by plays, ties in input order. */
export function rankGames(tallies: readonly GameTally[], limit?: number): GameTally[] {
  return sortByCount(tallies, ({ playCount }) => playCount, limit);
}

export function createGameCounts(tallies: readonly GameTally[], filter: PlayFilter): GameCount[] {
  return tallies.map(({ gameId, playCount }) => ({
    gameId,
    plays: new NarrowedCount(playCount, filter, { gameId }),
  }));
}

/** Every game played within `filter`: by plays, then by the most recent play. */
export function listPlayedGames(view: LibraryView, filter: PlayFilter): GameCount[] {
  return createGameCounts(rankGames(tallyGames(selectPlays(view, filter)).games), filter);
}

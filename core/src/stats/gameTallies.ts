import type { LibraryView } from '../library';
import { sortByCount } from '../rules';
import type { PlayCount } from './figures';
import { findNewToMePlays } from './newToMe';
import type { PlayFilter } from './playFilter';
import { isTimed, type PlaySelection, selectPlays } from './selection';

export interface GameCount {
  gameId: string;
  plays: PlayCount;
}

export interface PlayTime {
  minutes: number;
  /** The plays that have a duration. */
  plays: PlayCount;
}

/** Like `NarrowedCount`, but `tallyGames` counts in it, which saves objects for every game. */
class GamePlayCount implements PlayCount {
  count = 0;

  constructor(
    private readonly baseFilter: PlayFilter,
    private readonly gameId: string,
  ) {}

  get filter(): PlayFilter {
    return { ...this.baseFilter, gameId: this.gameId };
  }
}

interface GameTally extends GameCount {
  plays: GamePlayCount;
}

export interface GameTallies {
  /** The most recently played game first. */
  games: GameCount[];
  /** The most recently learned game first. */
  newToMeGames: GameCount[];
  time: PlayTime;
}

export function tallyGames({ view, filter, plays }: PlaySelection): GameTallies {
  const newToMePlays = view.derive(findNewToMePlays);
  const talliesByIndex = view.playIndex.createGameArray<GameTally>();
  const games: GameCount[] = [];
  const newToMeGames: GameCount[] = [];
  let minutes = 0;
  let timedPlayCount = 0;

  for (const play of plays) {
    const { id, index } = play.game;
    let tally = talliesByIndex[index];
    if (!tally) {
      tally = talliesByIndex[index] = { gameId: id, plays: new GamePlayCount(filter, id) };
      games.push(tally);
    }
    if (play === newToMePlays[index]) newToMeGames.push(tally);
    tally.plays.count++;
    minutes += play.minutes;
    if (isTimed(play)) timedPlayCount++;
  }

  const timedPlays: PlayCount = { count: timedPlayCount, filter: { ...filter, subset: 'timed' } };
  return { games, newToMeGames, time: { minutes, plays: timedPlays } };
}

/** The first `limit` games by plays, ties in input order. */
export function rankGames(games: readonly GameCount[], limit?: number): GameCount[] {
  return sortByCount(games, ({ plays }) => plays.count, limit);
}

/** Every game played within `filter`: by plays, then by the most recent play. */
export function listPlayedGames(view: LibraryView, filter: PlayFilter): GameCount[] {
  return rankGames(tallyGames(selectPlays(view, filter)).games);
}

import type { LibraryView } from '../library';
import { groupBy } from '../model';
import type { PlayCount } from './figures';
import type { PlayFilter } from './playFilter';
import { type PlaySelection, selectPlays } from './playIndex';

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

export function tallyGames({ plays, filter, gameCount }: PlaySelection): GameTallies {
  const talliesByIndex = new Array<GameTally | undefined>(gameCount);
  const games: GameTally[] = [];
  const newToMeGames: GameTally[] = [];
  let minutes = 0;
  let timedPlayCount = 0;

  for (const play of plays) {
    const tally = (talliesByIndex[play.gameIndex] ??= { gameId: play.gameId, playCount: 0 });
    if (tally.playCount === 0) games.push(tally);
    if (play.isNewToMe) newToMeGames.push(tally);
    tally.playCount++;
    minutes += play.minutes;
    if (play.minutes > 0) timedPlayCount++;
  }

  const timedPlays: PlayCount = { count: timedPlayCount, filter: { ...filter, subset: 'timed' } };
  return { games, newToMeGames, time: { minutes, plays: timedPlays } };
}

/** The first `limit` games by plays, ties in input order. It sorts counts, of which there are few. */
export function rankGames(tallies: readonly GameTally[], limit = Infinity): GameTally[] {
  const groups = [...groupBy(tallies, ({ playCount }) => playCount)];
  const ranked: GameTally[] = [];
  for (const [, group] of groups.sort(([left], [right]) => right - left)) {
    for (const tally of group.slice(0, limit - ranked.length)) ranked.push(tally);
  }
  return ranked;
}

export function createGameCounts(tallies: readonly GameTally[], filter: PlayFilter): GameCount[] {
  return tallies.map(({ gameId, playCount }) => ({
    gameId,
    plays: { count: playCount, filter: { ...filter, gameId } },
  }));
}

/** Every game played within `filter`: by plays, then by the most recent play. */
export function listPlayedGames(view: LibraryView, filter: PlayFilter): GameCount[] {
  return createGameCounts(rankGames(tallyGames(selectPlays(view, filter)).games), filter);
}

import type { LibraryView } from '../library';
import { type CollectionCounts, getCollectionCounts } from './collection';
import type { PlayCount } from './figures';
import { type GameCount, type PlayTime, rankGames, tallyGames } from './gameTallies';
import { computePeriodSeries, type MonthlySeries } from './monthlySeries';
import { listPlayerRecords, type PlayerRecord } from './playerRecords';
import type { PlayFilter } from './playFilter';
import { selectPlays } from './selection';
import { rankWinners, type TopWinners } from './topWinners';

const MOST_PLAYED_GAME_COUNT = 10;

/** A period, narrowed to a group of players, a location or a table size. */
export type StatsFilter = Pick<PlayFilter, 'from' | 'to' | 'playerIds' | 'location' | 'tableSize'>;

export interface Overview {
  plays: PlayCount;
  time: PlayTime;
  distinctGameCount: number;
  mostPlayed: GameCount[];
  /** By name; `rankWinners` gives the other views of Top winners from these. */
  players: PlayerRecord[];
  /** By wins. */
  topWinners: TopWinners;
  playsPerMonth: MonthlySeries;
  /** `firstPlays` has one play for each of `games`, which lists the latest discovery first. */
  newToMe: { games: GameCount[]; firstPlays: PlayCount };
  collection: CollectionCounts;
}

/** The figures of the Stats tab. `today` is a calendar date. */
export function computeOverview(view: LibraryView, filter: StatsFilter, today: string): Overview {
  const selection = selectPlays(view, filter);
  const { games, newToMeGames, time } = tallyGames(selection);
  const players = listPlayerRecords(selection);
  return {
    plays: { count: selection.plays.length, filter },
    time,
    distinctGameCount: games.length,
    mostPlayed: rankGames(games, MOST_PLAYED_GAME_COUNT),
    players,
    topWinners: rankWinners(players, 'wins'),
    playsPerMonth: computePeriodSeries(selection.plays, filter, today),
    newToMe: {
      games: newToMeGames,
      firstPlays: { count: newToMeGames.length, filter: { ...filter, subset: 'new-to-me' } },
    },
    collection: getCollectionCounts(view),
  };
}

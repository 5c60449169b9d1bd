import type { LibraryView } from '../library';
import { getYearRange } from '../rules';
import { countPlays, type PlayCount } from './figures';
import { listDistinctTexts } from './filterOptions';
import { listPlayedGames } from './gameTallies';
import { computeHIndex, listPlayDays, type PlayDay } from './hobby';
import type { MonthCount } from './monthlySeries';
import { computeOverview, type Overview } from './overview';
import type { PlayerRecord } from './playerRecords';
import { filterPlays } from './selection';
import { findOutrightLeader } from './topWinners';

export interface YearInReview extends Overview {
  year: number;
  /** `plays` are those of the games that make up the index. */
  hIndex: { value: number; plays: PlayCount };
  playDayCount: number;
  /** The latest of equally busy days. */
  busiestDay: PlayDay;
  /** One of `playsPerMonth.months`: the earliest of equally busy months. */
  busiestMonth: MonthCount;
  topLocation: { location: string; plays: PlayCount } | null;
  /** The first of Top winners; null when that place is tied or nobody has won. */
  topWinner: PlayerRecord | null;
  /** Null with no Me, or when Me did not play that year. */
  myRecord: PlayerRecord | null;
}

/** Null when `year` has no play. `today` is a calendar date. */
export function computeYearInReview(
  view: LibraryView,
  year: number,
  today: string,
): YearInReview | null {
  const range = getYearRange(year);
  const overview = computeOverview(view, range, today);
  const days = listPlayDays(view, range);
  const [busiestDay] = [...days].sort((left, right) => right.plays.count - left.plays.count);
  const [busiestMonth] = [...overview.playsPerMonth.months].sort(
    (left, right) => right.count - left.count,
  );
  if (!busiestDay || !busiestMonth) return null;

  const locations = filterPlays(view, range).map((play) => play.location);
  const [location] = listDistinctTexts(view, locations);
  const hIndex = computeHIndex(listPlayedGames(view, range));
  const gameIds = hIndex.games.map(({ gameId }) => gameId);
  return {
    ...overview,
    year,
    hIndex: { value: hIndex.value, plays: countPlays(view, { ...range, gameIds }) },
    playDayCount: days.length,
    busiestDay,
    busiestMonth,
    topLocation:
      location === undefined ? null : { location, plays: countPlays(view, { ...range, location }) },
    topWinner: findOutrightLeader(overview.players, 'overall'),
    myRecord: overview.players.find(({ playerId }) => playerId === view.me?.id) ?? null,
  };
}

import type { LibraryView } from '../library';
import { groupBy } from '../model';
import { countSince } from '../rules';
import { getCachedFoldText } from './cachedFoldText';
import type { PlayFilter } from './playFilter';
import { selectPlays } from './selection';

/** The distinct `texts`, ignoring case and accents: the most frequent first, as first spelled. */
export function listDistinctTexts(view: LibraryView, texts: readonly (string | null)[]): string[] {
  const groups = groupBy(texts, getCachedFoldText(view));
  groups.delete('');
  return [...groups.values()]
    .sort((left, right) => right.length - left.length)
    .flatMap(([text]) => text ?? []);
}

/** The locations of all plays, the most frequent first. */
export function listLocations(view: LibraryView): string[] {
  const locations = view.plays.map(({ location }) => location);
  return listDistinctTexts(view, locations);
}

/** The distinct numbers of seats among `plays`, ascending. */
export function listTableSizes(plays: LibraryView['plays']): number[] {
  const tableSizes = new Set(plays.map(({ participants }) => participants.length));
  return [...tableSizes].sort((left, right) => left - right);
}

/** The years that have a play, in the device's time zone, the latest first. */
export function listPlayYears({ plays }: LibraryView): number[] {
  const years: number[] = [];
  let newestPlay = plays[0];
  while (newestPlay) {
    const year = new Date(newestPlay.playedAtMs).getFullYear();
    years.push(year);
    newestPlay = plays[countSince(plays, new Date(year, 0).getTime())];
  }
  return years;
}

/** The year of the newest play within `filter`; null when there is none. */
export function findLatestPlayYear(view: LibraryView, filter: PlayFilter): number | null {
  const [newestPlay] = selectPlays(view, filter).plays;
  return newestPlay ? new Date(newestPlay.playedAtMs).getFullYear() : null;
}

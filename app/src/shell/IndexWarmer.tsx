import type { LibraryView } from '@tracker/core/library';
import { filterPlays, listCollection, listPlayedGames, listRoster } from '@tracker/core/stats';
import { useEffect } from 'react';

import { useLibrary } from '../state/library';

const STEP_INTERVAL_MS = 150;

const WARMUP_QUERIES: readonly ((view: LibraryView) => unknown)[] = [
  (view): unknown => listPlayedGames(view, {}),
  (view): unknown => listCollection(view, 'name'),
  (view): unknown => listRoster(view),
  // No stored text contains NUL, so this search reads, and caches, all of it.
  (view): unknown => filterPlays(view, { search: '\u0000' }),
];

/** Builds the library's lazy indexes after start-up, a task each, so that no tap waits for one. */
export function IndexWarmer(): null {
  const library = useLibrary();
  useEffect(() => {
    const timeouts = WARMUP_QUERIES.map((query, index) =>
      setTimeout(() => query(library.getView()), (index + 1) * STEP_INTERVAL_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [library]);
  return null;
}

import type { ResolvedPlay } from '@tracker/core/library';
import { filterPlays, type PlayFilter } from '@tracker/core/stats';
import { useMemo } from 'react';

import { useLibraryView } from '../../../state/library';
import { useLocalDay } from '../../../state/useLocalDay';

export function useFilteredPlays(filter: PlayFilter): readonly ResolvedPlay[] {
  const view = useLibraryView();
  const localDay = useLocalDay();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the filter's dates depend on the time zone
  return useMemo(() => filterPlays(view, filter), [view, filter, localDay]);
}

import { useMemo } from 'react';

import type { StatsParams } from '../../../navigation/params';
import { useLocalDay } from '../../../state/useLocalDay';
import { parseStatsScope, type StatsScope } from './statsScope';

/** Returns a new object after midnight or a change of time zone; memoize figures on it. */
export function useStatsScope(params: StatsParams | undefined): StatsScope {
  const localDay = useLocalDay();
  return useMemo(() => parseStatsScope(params, localDay.today), [params, localDay]);
}

import type { StatsParams } from '../../../navigation/params';
import { useViewQuery } from '../../../state/useViewQuery';
import { parseStatsScope, type StatsScope } from './statsScope';

function queryScope(_view: unknown, params: StatsParams | undefined, today: string): StatsScope {
  return parseStatsScope(params, today);
}

/** Returns a new object after midnight or a change of time zone, so figures are computed again. */
export function useStatsScope(params: StatsParams | undefined): StatsScope {
  return useViewQuery(queryScope, params);
}

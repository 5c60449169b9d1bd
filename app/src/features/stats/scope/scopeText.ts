import type { LibraryView } from '@tracker/core/library';
import { formatTableSize, type StatsFilter } from '@tracker/core/stats';

import { formatDateRange, joinDetails } from '../../../ui/format';
import type { Period, StatsScope } from './statsScope';

export const PERIOD_LABELS: Record<Period, string> = {
  'all-time': 'All time',
  'this-year': 'This year',
  'last-12-months': 'Last 12 months',
  'this-month': 'This month',
  custom: 'Custom range',
};

export function describePeriod({ period, filter }: StatsScope): string {
  return period === 'custom' ? formatDateRange(filter) : PERIOD_LABELS[period];
}

export function joinPlayerNames(view: LibraryView, playerIds: readonly string[]): string {
  return playerIds.map((id) => view.getPlayer(id).name).join(', ');
}

/** Empty when `filter` has no group criteria. */
export function describeGroup(view: LibraryView, filter: StatsFilter): string {
  const { playerIds = [], location, tableSize } = filter;
  return joinDetails(
    joinPlayerNames(view, playerIds),
    location,
    tableSize !== undefined && formatTableSize(tableSize),
  );
}

export function describeScope(view: LibraryView, scope: StatsScope): string {
  return joinDetails(describePeriod(scope), describeGroup(view, scope.filter));
}

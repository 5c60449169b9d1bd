import { countSince, getMonthRange, parseCalendarDate } from '../rules';
import type { PlayFilter } from './playFilter';

export interface MonthCount {
  /** The month's first instant in the device's time zone. */
  startMs: number;
  count: number;
}

export interface MonthlySeries {
  /** Consecutive months, oldest first, with 0 for a month without plays. Empty with no plays. */
  months: MonthCount[];
  filter: PlayFilter;
}

/** Counts `plays` (newest first) in each month from that of `firstMs` to that of `lastMs`. */
export function countByMonth(
  plays: readonly { playedAtMs: number }[],
  firstMs: number,
  lastMs: number,
): MonthCount[] {
  const firstDate = new Date(firstMs);
  const year = firstDate.getFullYear();
  const firstMonthIndex = firstDate.getMonth();

  const months: MonthCount[] = [];
  let startMs = new Date(year, firstMonthIndex).getTime();
  let remainingCount = countSince(plays, startMs);
  while (startMs <= lastMs) {
    const endMs = new Date(year, firstMonthIndex + months.length + 1).getTime();
    const laterCount = countSince(plays, endMs);
    months.push({ startMs, count: remainingCount - laterCount });
    startMs = endMs;
    remainingCount = laterCount;
  }
  return months;
}

/**
 * Spans the dates of `filter`, or the plays themselves where it has none. Months after both `today`
 * and the newest play are omitted, since they have not happened yet.
 */
export function computePeriodSeries(
  plays: readonly { playedAtMs: number }[],
  filter: PlayFilter,
  today: string,
): MonthlySeries {
  const newestMs = plays[0]?.playedAtMs;
  const oldestMs = plays.at(-1)?.playedAtMs;
  if (newestMs === undefined || oldestMs === undefined) return { months: [], filter };

  const { from, to } = filter;
  const firstMs = from === undefined ? oldestMs : parseCalendarDate(from).getTime();
  const lastMs = to === undefined ? newestMs : parseCalendarDate(to < today ? to : today).getTime();
  return { months: countByMonth(plays, firstMs, Math.max(lastMs, newestMs)), filter };
}

/** Lists the plays that `month` counts; the series' dates may cover only part of the month. */
export function getMonthFilter({ filter }: MonthlySeries, month: MonthCount): PlayFilter {
  const { from, to } = getMonthRange(month.startMs);
  return {
    ...filter,
    from: filter.from !== undefined && filter.from > from ? filter.from : from,
    to: filter.to !== undefined && filter.to < to ? filter.to : to,
  };
}

import { getCalendarDate } from '@tracker/core/rules';
import type { PlayCount, PlayDay } from '@tracker/core/stats';
import { monthsInYear } from 'date-fns/constants';

import { listMonthWeeks, type MonthDay } from '../../../ui/calendar/monthWeeks';
import type { ColorName } from '../../../ui/theme';

export interface CalendarDay extends MonthDay {
  plays: PlayCount | undefined;
}

export interface CalendarMonth {
  firstDate: Date;
  playDayCount: number;
  weeks: CalendarDay[][];
}

/** The months of `year`, with the plays of each day. */
export function buildCalendar(year: number, playDays: readonly PlayDay[]): CalendarMonth[] {
  const playsByDate = new Map(playDays.map(({ date, plays }) => [date, plays]));

  return Array.from({ length: monthsInYear }, (_, monthIndex) => {
    const firstDate = new Date(year, monthIndex);
    const weeks = listMonthWeeks(firstDate).map((days) =>
      days.map((day) => ({
        ...day,
        plays: day.isInMonth ? playsByDate.get(getCalendarDate(day.date)) : undefined,
      })),
    );
    return { firstDate, weeks, playDayCount: weeks.flat().filter(({ plays }) => plays).length };
  });
}

export function getDayColor({ isInMonth, plays }: CalendarDay): ColorName | undefined {
  if (!isInMonth) return undefined;
  return plays ? 'primary' : 'surfaceVariant';
}

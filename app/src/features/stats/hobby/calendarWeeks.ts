import { getCalendarDate } from '@tracker/core/rules';
import type { PlayCount, PlayDay } from '@tracker/core/stats';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getCalendars, Weekday } from 'expo-localization';

import type { ColorName } from '../../../ui/theme';

export interface CalendarDay {
  date: Date;
  /** False for the days of the neighboring months that complete the first and last week. */
  isInMonth: boolean;
  plays: PlayCount | undefined;
}

export interface CalendarMonth {
  firstDate: Date;
  playDayCount: number;
  weeks: CalendarDay[][];
}

/** The months of `year`, in weeks that start on the weekday of the device's locale. */
export function buildCalendar(year: number, playDays: readonly PlayDay[]): CalendarMonth[] {
  const playsByDate = new Map(playDays.map(({ date, plays }) => [date, plays]));
  // Expo numbers weekdays from 1 for Sunday; Date numbers them from 0.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1;

  return Array.from({ length: monthsInYear }, (_, monthIndex) => {
    const firstDate = new Date(year, monthIndex);
    const leadingDayCount = (firstDate.getDay() - firstWeekday + daysInWeek) % daysInWeek;
    const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDate)) / daysInWeek);
    const weeks = Array.from({ length: weekCount }, (_week, weekIndex) =>
      Array.from({ length: daysInWeek }, (_day, dayIndex) => {
        const date = new Date(
          year,
          monthIndex,
          1 - leadingDayCount + weekIndex * daysInWeek + dayIndex,
        );
        const isInMonth = date.getMonth() === monthIndex;
        return {
          date,
          isInMonth,
          plays: isInMonth ? playsByDate.get(getCalendarDate(date)) : undefined,
        };
      }),
    );
    return { firstDate, weeks, playDayCount: weeks.flat().filter(({ plays }) => plays).length };
  });
}

export function getDayColor({ isInMonth, plays }: CalendarDay): ColorName | undefined {
  if (!isInMonth) return undefined;
  return plays ? 'primary' : 'surfaceVariant';
}

import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

export const PRESET_PERIODS = ['all-time', 'this-year', 'last-12-months', 'this-month'] as const;
export type PresetPeriod = (typeof PRESET_PERIODS)[number];

/** Inclusive calendar dates (`YYYY-MM-DD`) in the device's time zone; a missing end is open. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** Epoch milliseconds, from `startMs` inclusive to `endMs` exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** The calendar date that `instant` falls on in the device's time zone. */
export function getCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** The first instant of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getYearRange(year: number): Required<DateRange> {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getMonthRange(instant: Date | number): Required<DateRange> {
  return {
    from: getCalendarDate(startOfMonth(instant)),
    to: getCalendarDate(endOfMonth(instant)),
  };
}

export function getPresetRange(period: PresetPeriod, today: string): DateRange {
  const date = parseCalendarDate(today);
  switch (period) {
    case 'all-time':
      return {};
    case 'this-year':
      return getYearRange(date.getFullYear());
    case 'last-12-months':
      return { from: getMonthRange(subMonths(date, 11)).from, to: getMonthRange(date).to };
    case 'this-month':
      return getMonthRange(date);
  }
}

export function isRangeOrdered({ from, to }: DateRange): boolean {
  return from === undefined || to === undefined || from <= to;
}

export function getRangeInterval({ from, to }: DateRange): Interval {
  return {
    startMs: from === undefined ? -Infinity : parseCalendarDate(from).getTime(),
    // Where DST skips midnight, `to` starts at 01:00 and addDays would carry that hour over.
    endMs: to === undefined ? Infinity : startOfDay(addDays(parseCalendarDate(to), 1)).getTime(),
  };
}

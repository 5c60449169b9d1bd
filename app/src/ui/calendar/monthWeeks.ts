import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getCalendars, Weekday } from 'expo-localization';

export interface MonthDay {
  date: Date;
  /** False for the days of the neighboring months that complete the first and last week. */
  isInMonth: boolean;
}

/** The month that begins on `firstDate`, in weeks that start on the weekday of the device's locale. */
export function listMonthWeeks(firstDate: Date): MonthDay[][] {
  // Expo numbers weekdays from 1 for Sunday; Date numbers them from 0.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1;
  const leadingDayCount = (firstDate.getDay() - firstWeekday + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDate)) / daysInWeek);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) => {
      const date = addDays(firstDate, weekIndex * daysInWeek + dayIndex - leadingDayCount);
      return { date, isInMonth: date.getMonth() === firstDate.getMonth() };
    }),
  );
}

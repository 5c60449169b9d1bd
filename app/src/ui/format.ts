import { computeWinPercent, type DateRange, parseCalendarDate } from '@tracker/core/rules';
import type { WinRecord } from '@tracker/core/stats';
import { minutesInHour } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

export const NO_VALUE = '—';

/** On Android, Intl follows the locale and ignores this setting of the device. */
export const IS_24_HOUR_SETTING_ON = getCalendars()[0].uses24hourClock === true;

/** Epoch milliseconds, a `Date`, or a calendar date (`YYYY-MM-DD`). */
type DateInput = number | Date | string;

/**
 * Intl formatters are slow to construct but keep the time zone that they were constructed in.
 * Formatting the local wall-clock time as UTC lets one instance survive a change of zone.
 */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (input: DateInput) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (input) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    const date = typeof input === 'string' ? parseCalendarDate(input) : new Date(input);
    const [year, month, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
    return formatter.format(Date.UTC(year, month, day, date.getHours(), date.getMinutes()));
  };
}

export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: IS_24_HOUR_SETTING_ON ? 'h23' : undefined,
});
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatDateRange({ from, to }: DateRange): string {
  if (from && to) return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return `From ${formatDate(from)}`;
  return to ? `Until ${formatDate(to)}` : 'All time';
}

const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** Formats a number or a decimal string, such as a score, with a true minus sign. */
export function formatNumber(value: number | string): string {
  return numberFormatter.format(Number(value)).replace('-', '−');
}

/** `formatCount(2, 'play')` is "2 plays". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Minutes as hours to one decimal, without a unit. */
export function formatHours(totalMinutes: number): string {
  return formatNumber(Math.round((totalMinutes * 10) / minutesInHour) / 10);
}

export function formatWinRate(winCount: number, playCount: number): string {
  const percent = computeWinPercent(winCount, playCount);
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** "19 wins in 23 plays". */
export function formatWinRecord({ wins, plays }: WinRecord): string {
  return `${formatCount(wins.count, 'win')} in ${formatCount(plays.count, 'play')}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first character of each of the first two words. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name.trim()];
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

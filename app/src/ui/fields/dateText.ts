import { calendarDateSchema } from '@tracker/core/model';

import { createDateFormatter, IS_24_HOUR_SETTING_ON } from '../format';

// Typed dates are always Gregorian with Latin digits; only the order and separators are local.
const formatNumericDate = createDateFormatter({
  calendar: 'gregory',
  numberingSystem: 'latn',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

const ISO_DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?(\d{2}))?\s*(?:([ap])\.?m?\.?)?$/i;
const HOURS_PER_HALF_DAY = 12;

/** The device's numeric date layout, such as `DD.MM.YYYY`. */
export function getDatePattern(): string {
  const pattern = formatNumericDate('2033-11-22')
    .replace('2033', 'YYYY')
    .replace('11', 'MM')
    .replace('22', 'DD');
  // Hermes on iOS ignores `calendar` and `numberingSystem`, so a Thai or Arabic date has no 2033.
  return pattern.includes('YYYY') ? pattern : ISO_DATE_PATTERN;
}

export function isCalendarDate(value: string): boolean {
  return calendarDateSchema.safeParse(value).success;
}

export function formatDateText(calendarDate: string, pattern: string): string {
  const [year = '', month = '', day = ''] = calendarDate.split('-');
  return pattern.replace('YYYY', year).replace('MM', month).replace('DD', day);
}

/** Reads a date typed year first, or in the order of `pattern`. Null if it is not a real date. */
export function parseDateText(text: string, pattern: string): string | null {
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 3) return null;
  const [first = '', second = '', third = ''] = numbers.map((digits) => digits.padStart(2, '0'));

  const isDayFirst = pattern.indexOf('DD') < pattern.indexOf('MM');
  const yearLastDate = isDayFirst ? `${third}-${second}-${first}` : `${third}-${first}-${second}`;
  const calendarDate = first.length === 4 ? `${first}-${second}-${third}` : yearLastDate;
  return isCalendarDate(calendarDate) ? calendarDate : null;
}

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

/** Reads `19:30`, `19.30`, `1930` or `7:30 pm`. Null if it is not a time of day. */
export function parseTimeText(text: string): TimeOfDay | null {
  const [, hourText, minuteText = '0', halfDay] = TIME_PATTERN.exec(text.trim()) ?? [];
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (hourText === undefined || hours > 23 || minutes > 59) return null;
  if (halfDay === undefined) return { hours, minutes };
  if (hours > HOURS_PER_HALF_DAY) return null;

  const offsetHours = halfDay.toLowerCase() === 'p' ? HOURS_PER_HALF_DAY : 0;
  return { hours: (hours % HOURS_PER_HALF_DAY) + offsetHours, minutes };
}

export function formatTimeText({ hours, minutes }: TimeOfDay, clock: '12h' | '24h'): string {
  const minuteText = String(minutes).padStart(2, '0');
  if (clock === '24h') return `${String(hours).padStart(2, '0')}:${minuteText}`;
  const halfDay = hours < HOURS_PER_HALF_DAY ? 'AM' : 'PM';
  return `${hours % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY}:${minuteText} ${halfDay}`;
}

const formatHour = createDateFormatter({ numberingSystem: 'latn', hour: 'numeric' });

export function getDeviceClock(): '12h' | '24h' {
  const is24Hour = IS_24_HOUR_SETTING_ON || formatHour(new Date(2000, 0, 1, 23)).includes('23');
  return is24Hour ? '24h' : '12h';
}

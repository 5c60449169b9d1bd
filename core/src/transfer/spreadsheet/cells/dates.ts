import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import { MIN_PLAY_YEAR } from '../../../model';
import { foldText } from '../../../rules';
import type { DateOrder } from '../mapping';
import { findMonth } from './months';
import { parseTime, TIME_PATTERN } from './times';

const DATE_ORDERS: DateOrder[] = ['day-first', 'month-first', 'year-first'];
/** Days since the spreadsheet epoch, for the years 1954 to 2064. */
const SERIAL_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** A two-digit year is written first only with dashes; `15/11/24` is never in 2015. */
const SHORT_YEAR_FIRST_PATTERN = /\d\d-\d\d-\d\d(?!\d)/;
const LAST_SHORT_YEAR_OF_2000S = 68;
const MAX_DATE_LENGTH = 80;
/** An order is certain if each other order fails on this many times more cells. */
const CERTAINTY_FACTOR = 10;

/** The cell in ISO 8601, with a time and offset if it has them, or undefined if it is no date. */
export function parseDate(cell: string, order: DateOrder): string | undefined {
  if (cell.length > MAX_DATE_LENGTH) return undefined;
  if (SERIAL_PATTERN.test(cell)) {
    const dayCount = Number(cell.replace(',', '.'));
    return formatSpreadsheetDate(SERIAL_EPOCH_MS + dayCount * millisecondsInDay);
  }
  const day = parseDay(cell.replace(TIME_PATTERN, ' ').trim(), order);
  const time = parseTime(cell);
  // A spreadsheet writes a date that has no time as local midnight.
  return day && time && time !== '00:00:00' ? `${day}T${time}` : day;
}

export function isDate(cell: string): boolean {
  return DATE_ORDERS.some((order) => parseDate(cell, order) !== undefined);
}

/** Excludes serials, which look like any five-digit score or id. */
export function isWrittenDate(cell: string): boolean {
  return !SERIAL_PATTERN.test(cell) && isDate(cell);
}

/** The orders that dates written like `cell` can be in. */
export function listDateOrders(cell: string): DateOrder[] {
  return SHORT_YEAR_FIRST_PATTERN.test(cell) ? DATE_ORDERS : ['day-first', 'month-first'];
}

/** True if the order of day and month changes the date, or whether there is one. */
export function dependsOnOrder(cell: string): boolean {
  if (/^\d{4}/.test(cell)) return false;
  const isYearFirstPossible = SHORT_YEAR_FIRST_PATTERN.test(cell) && isDate(cell);
  return isYearFirstPossible || parseDate(cell, 'day-first') !== parseDate(cell, 'month-first');
}

/** The one order that fits the column, typos aside, or null if the cells cannot tell. */
export function guessDateOrder(cells: readonly string[]): DateOrder | null {
  const dependentCells = cells.filter(dependsOnOrder);
  const [best, runnerUp] = DATE_ORDERS.map((order) => ({
    order,
    failureCount: dependentCells.filter((cell) => !parseDate(cell, order)).length,
  })).sort((left, right) => left.failureCount - right.failureCount);
  if (!best || !runnerUp) return null;
  return runnerUp.failureCount > best.failureCount * CERTAINTY_FACTOR ? best.order : null;
}

/** Spreadsheet dates have no zone; `wallClockMs` holds their fields as UTC. */
export function formatSpreadsheetDate(wallClockMs: number): string {
  const date = new Date(Math.round(wallClockMs / millisecondsInSecond) * millisecondsInSecond);
  if (Number.isNaN(date.getTime())) return '';
  const [day = '', time = ''] = date.toISOString().split(/[T.]/);
  // A cell that holds only a time is stored as that time on the epoch's day.
  if (date.getUTCFullYear() < MIN_PLAY_YEAR) return time;
  return time === '00:00:00' ? day : `${day}T${time}`;
}

function parseDay(text: string, order: DateOrder): string | undefined {
  const numbers = COMPACT_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const startsWithYear = first.length === 4;

  if (numbers.length === 2) {
    const month = findLastMonth(text);
    return startsWithYear ? formatDay(first, month, second) : formatDay(second, month, first);
  }
  if (numbers.length !== 3) return undefined;
  if (startsWithYear) return formatDay(first, second, third);
  if (order === 'day-first') return formatDay(third, second, first);
  if (order === 'month-first') return formatDay(third, first, second);
  return SHORT_YEAR_FIRST_PATTERN.test(text) ? formatDay(first, second, third) : undefined;
}

/** The last, because a weekday comes first and "mar." is Tuesday in French and Spanish. */
function findLastMonth(text: string): string {
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  return String(words.flatMap((word) => findMonth(word) ?? []).at(-1) ?? '');
}

function formatDay(yearText: string, month: string, day: string): string | undefined {
  const year = expandYear(yearText);
  const text = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    Number(year) >= MIN_PLAY_YEAR &&
    isExists(Number(year), Number(month) - 1, Number(day));
  return isValid ? text : undefined;
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) <= LAST_SHORT_YEAR_OF_2000S ? `20${year}` : `19${year}`;
}

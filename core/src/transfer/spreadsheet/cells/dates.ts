import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import { MIN_PLAY_YEAR } from '../../../model';
import { foldText } from '../../../rules';
import type { DateOrder } from '../mapping';
import { findMonth } from './months';
import { parseTime, removeTime } from './times';

const DATE_ORDERS: DateOrder[] = ['day-first', 'month-first', 'year-first'];
/** Days since the spreadsheet epoch, for the years 1954 to 2064. */
const SERIAL_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAC_EPOCH_DAY = '1904-01-01';
/** One separator twice, as in `5/3/2024`. */
const UNIFORM_DATE_PATTERN = /\d(\D+)\d+\1\d/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** Three pairs of digits, of which the first can be the year. */
const SHORT_YEAR_FIRST_PATTERN = /\d\d[-/.]\d\d[-/.]\d\d(?!\d)/;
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
  const day = parseDay(removeTime(cell), order);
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

/**
 * The orders that a column of dates can be in. A two-digit year comes first only with dashes, or
 * where the first number varies less than the last: `15/11/24` alone is not in 2015.
 */
export function listDateOrders(cells: readonly string[]): DateOrder[] {
  const shortDates = cells
    .filter((cell) => !/\d{4}/.test(cell))
    .flatMap((cell) => SHORT_YEAR_FIRST_PATTERN.exec(cell)?.[0] ?? []);
  const firstNumbers = new Set(shortDates.map((date) => date.slice(0, 2)));
  const lastNumbers = new Set(shortDates.map((date) => date.slice(-2)));
  const isYearFirstPossible =
    firstNumbers.size < lastNumbers.size || shortDates.some((date) => date.includes('-'));
  return isYearFirstPossible ? DATE_ORDERS : ['day-first', 'month-first'];
}

/** The cells whose date, or whether they have one, depends on the column's order. */
export function listOrderDependentCells(cells: readonly string[]): string[] {
  const orders = listDateOrders(cells);
  return cells.filter(
    (cell) =>
      !/^\d{4}/.test(cell) && new Set(orders.map((order) => parseDate(cell, order))).size > 1,
  );
}

/** The one order that fits the column, typos aside, or null if the cells cannot tell. */
export function guessDateOrder(cells: readonly string[]): DateOrder | null {
  const dependentCells = listOrderDependentCells(cells);
  const [best, runnerUp] = listDateOrders(cells)
    .map((order) => ({
      order,
      failureCount: dependentCells.filter((cell) => !parseDate(cell, order)).length,
    }))
    .sort((left, right) => left.failureCount - right.failureCount);
  if (!best || !runnerUp) return null;
  return runnerUp.failureCount > best.failureCount * CERTAINTY_FACTOR ? best.order : null;
}

/** Spreadsheet dates have no zone; `wallClockMs` holds their fields as UTC. */
export function formatSpreadsheetDate(wallClockMs: number): string {
  const date = new Date(Math.round(wallClockMs / millisecondsInSecond) * millisecondsInSecond);
  if (Number.isNaN(date.getTime())) return '';
  const [day = '', time = ''] = date.toISOString().split(/[T.]/);
  // A cell that holds only a time is stored as that time on the epoch's day.
  if (date.getUTCFullYear() < MIN_PLAY_YEAR || day === MAC_EPOCH_DAY) return time;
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
  // With words, three numbers can be something else: `5-6 Jan 2024`, `2024-W02-5`.
  const isWorded = /[a-z]/i.test(text) && !UNIFORM_DATE_PATTERN.test(text);
  if (numbers.length !== 3 || isWorded) return undefined;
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

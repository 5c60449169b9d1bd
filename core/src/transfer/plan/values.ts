import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { groupBy, MIN_PLAY_YEAR, removeUnstorableCharacters } from '../../model';
import type { Staging } from './Staging';

const MAX_INT32 = 2 ** 31 - 1;
/** Later years can exceed four digits once converted to UTC. */
const MAX_PLAY_YEAR = 9998;
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const EXCERPT_LENGTH = 60;

export function cleanText(text = ''): string {
  return removeUnstorableCharacters(text).trim();
}

/** Cutting can split a surrogate pair, so the result is cleaned again. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${cleanText(text.slice(0, maxLength - 1))}…`;
}

export function createExcerpt(text: string): string {
  return truncateText(text, EXCERPT_LENGTH);
}

/** Storable text of at most `maxLength`, or null if blank. Shortening is listed in the preview. */
export function fitText(
  staging: Staging,
  text: string | undefined,
  maxLength: number,
): string | null {
  if (!text) return null;
  const cleaned = cleanText(text);
  if (cleaned.length > maxLength) staging.addNotice('shortened', createExcerpt(cleaned));
  return truncateText(cleaned, maxLength) || null;
}

/** Sources write 0 for an unknown number. */
export function readPositiveInteger(value = 0): number | null {
  const integer = Math.round(value);
  return integer >= 1 && integer <= MAX_INT32 ? integer : null;
}

/** The `YYYY-MM-DD` that `playedAt` starts with, or an empty string. */
export function getDay(playedAt: string): string {
  return DAY_PATTERN.exec(playedAt.trim())?.[0] ?? '';
}

/** Without an offset the device's time zone applies, and without a readable time, noon. */
export function parsePlayedAt(playedAt: string): string | null {
  const text = playedAt.trim();
  const day = getDay(text);
  if (day === '') return null;
  const date = parseISO(text === day ? `${day}T12:00` : text);
  if (!isValid(date) && text !== day) return parsePlayedAt(day);
  const year = date.getFullYear();
  return year >= MIN_PLAY_YEAR && year <= MAX_PLAY_YEAR ? date.toISOString() : null;
}

/** The first of the values that occur most often. */
export function findMostFrequent<Value>(values: Iterable<Value>): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

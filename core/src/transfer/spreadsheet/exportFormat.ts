import Papa from 'papaparse';

import type { ColumnMeaning } from './meanings';

// What the CSV export and its import agree on.

/** The export's headers, in order. `Played at (UTC)` is exact; `Date` and `Time` are local. */
export const EXPORT_COLUMNS = [
  ['Date', 'ignored'],
  ['Time', 'ignored'],
  ['Game', 'game'],
  ['Player', 'player'],
  ['Score', 'score'],
  ['Rank', 'ignored'],
  ['Winner', 'won'],
  ['Place', 'place'],
  ['Team', 'team'],
  ['Role', 'role'],
  ['First time', 'firstPlay'],
  ['Start player', 'startPlayer'],
  ['Score sheet', 'scoreSheet'],
  ['Scoring mode', 'scoringMode'],
  ["Don't count the result", 'resultIgnored'],
  ['Expansions', 'expansions'],
  ['Variant', 'variant'],
  ['Duration (min)', 'duration'],
  ['Location', 'location'],
  ['Notes', 'notes'],
  ['Played at (UTC)', 'date'],
  ['Play ID', 'playId'],
  ['Game ID', 'gameId'],
  ['Player ID', 'playerId'],
] as const satisfies [string, ColumnMeaning][];

export type ExportHeader = (typeof EXPORT_COLUMNS)[number][0];

/**
 * Text that the export prefixes with an apostrophe: what a spreadsheet would run as a formula, a
 * dash that would read back as blank, and text that already looks escaped.
 */
export const FORMULA_PATTERN = /^['\s]*[=+@\-–—]/;

const LIST_FORMAT = { delimiter: '; ', newline: '\n' } as const;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Several values in one cell. A value that contains the delimiter is quoted. */
export function formatExportedList(values: string[]): string {
  return values.length === 0 ? '' : Papa.unparse([values], LIST_FORMAT);
}

export function parseExportedList(cell: string): string[] {
  return cell === '' ? [] : Papa.parse<string[]>(cell, LIST_FORMAT).data.flat();
}

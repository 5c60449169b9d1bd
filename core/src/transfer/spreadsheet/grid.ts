import { containsFormulaError, isFormulaError } from './cells/formulaErrors';
import { unescapeFormula } from './exportFormat';

export type Row = readonly string[];

/** Cells as text. Empty rows are kept, so an index is the user's row number minus one. */
export type Grid = readonly Row[];

/** How many rows, or cells of one column, a guess is based on. */
export const SAMPLE_SIZE = 200;

const BLANK_PATTERN = /^[-–—]*$/;
const MAJORITY_SHARE = 0.7;

/** The trimmed cell. A dash, which people type for "nothing", reads as blank. */
export function readCell(row: Row, columnIndex: number): string {
  const cell = row[columnIndex]?.trim();
  return !cell || BLANK_PATTERN.test(cell) ? '' : unescapeFormula(cell);
}

export function listFilledCells(row: Row): string[] {
  return row.map((_cell, columnIndex) => readCell(row, columnIndex)).filter(Boolean);
}

/** False for a blank cell and for a formula error. */
export function hasValue(row: Row, columnIndex: number): boolean {
  const cell = readCell(row, columnIndex);
  return cell !== '' && !isFormulaError(cell);
}

export function hasErrors(grid: Grid): boolean {
  return grid.some(containsFormulaError);
}

export function clearErrors(row: Row): Row {
  return row.map((cell) => (isFormulaError(cell) ? '' : cell));
}

/** The first `cellCount` filled cells of each column, however far down they are. */
export function sampleColumns(rows: Grid, columnCount: number, cellCount: number): string[][] {
  const samples = Array.from({ length: columnCount }, (): string[] => []);
  for (const row of rows) {
    row.forEach((_cell, columnIndex) => {
      const sample = samples[columnIndex];
      if (!sample || sample.length === cellCount) return;
      const cell = readCell(row, columnIndex);
      if (cell) sample.push(cell);
    });
  }
  return samples;
}

/** Like `items.every(predicate)`, but tolerant of typos, and false for no items. */
export function isMostly<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.length > 0 && items.filter(predicate).length >= items.length * MAJORITY_SHARE;
}

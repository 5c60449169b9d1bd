import type { ImportNotice } from '../../notices';
import { containsFormulaError, isFormulaError } from '../cells/formulaErrors';
import { clearErrors, type Grid, hasValue, readCell, type Row } from '../grid';
import { type ColumnHeading, listContentColumns, type SheetLayout } from '../mapping';
import { isPlayerColumnMeaning } from '../meanings';
import { KEY_MEANINGS } from './playRows';
import type { Seating } from './seats';
import { describeCell } from './SheetRow';

/** Skips an ignored column, unless the errors are the reason that it has no header or no values. */
export function listErrorNotices(
  grid: Grid,
  { columns, firstRowIndex }: SheetLayout,
): ImportNotice[] {
  const rows = grid.slice(firstRowIndex);
  const reportedColumns = columns.filter(
    (column) => column.meaning !== 'ignored' || !rows.some((row) => hasValue(row, column.index)),
  );
  return [
    ...listRowErrors(grid[firstRowIndex - 1] ?? [], firstRowIndex, columns),
    ...rows.flatMap((row, index) => listRowErrors(row, firstRowIndex + index + 1, reportedColumns)),
  ];
}

export function listRowErrors(
  row: Row,
  rowNumber: number,
  columns: readonly ColumnHeading[],
): ImportNotice[] {
  return columns.flatMap((column) => {
    const cell = readCell(row, column.index);
    if (!isFormulaError(cell)) return [];
    return { kind: 'formula-error', subject: describeCell(rowNumber, column, cell) };
  });
}

/**
 * Clears each formula error, except where a blank has a meaning of its own: the game or date of the
 * row above, an absent player, or a score that cannot be the best. There it stays, as unreadable.
 */
export function clearErrorCells(grid: Grid, { columns }: SheetLayout, { seats }: Seating): Grid {
  const contentColumns = listContentColumns(columns);
  const keptColumns = columns.filter(
    ({ meaning }) => KEY_MEANINGS.includes(meaning) || isPlayerColumnMeaning(meaning),
  );
  return grid.map((row) => {
    if (!containsFormulaError(row)) return row;
    if (!contentColumns.some((column) => hasValue(row, column.index))) return clearErrors(row);

    const scoreColumns = seats
      .filter(({ column }) => hasValue(row, column.index))
      .flatMap(({ details }) => details.filter(({ meaning }) => meaning === 'score'));
    const keptIndexes = new Set([...keptColumns, ...scoreColumns].map(({ index }) => index));
    return row.map((cell, index) => (isFormulaError(cell) && !keptIndexes.has(index) ? '' : cell));
  });
}

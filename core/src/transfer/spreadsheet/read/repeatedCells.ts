import type { ImportNotice } from '../../notices';
import { isSummaryRow } from '../cells/summaryRows';
import { type Grid, readCell, type Row } from '../grid';
import { findColumn, type SheetLayout } from '../mapping';

// Fewer blank dates than these are omissions, and not the sheet's convention.
const MIN_BLANK_DATE_COUNT = 3;
const MIN_BLANK_DATE_SHARE = 0.2;

const DITTO_PATTERN = /^\s*(["“”〃]|''|ditto)\s*$/i;

/** Replaces each ditto mark with the cell above it. */
export function fillDittoMarks(grid: Grid): Grid {
  let rowAbove: Row = [];
  return grid.map((row) => {
    if (!row.some(Boolean)) return row;
    rowAbove = row.map((cell, index) =>
      DITTO_PATTERN.test(cell) ? (rowAbove[index] ?? '') : cell,
    );
    return rowAbove;
  });
}

/** Where a sheet dates only the first game of each evening, gives that date to the games below. */
export function fillSharedDates(grid: Grid, layout: SheetLayout, notices: ImportNotice[]): Grid {
  const dateIndex = findColumn(layout.columns, 'date')?.index;
  const gameIndex = findColumn(layout.columns, 'game')?.index;
  if (dateIndex === undefined || gameIndex === undefined) return grid;

  const gameRows = grid.slice(layout.firstRowIndex).filter((row) => readCell(row, gameIndex));
  const blankCount = gameRows.filter((row) => !readCell(row, dateIndex)).length;
  if (blankCount < Math.max(MIN_BLANK_DATE_COUNT, gameRows.length * MIN_BLANK_DATE_SHARE))
    return grid;

  let lastDate = '';
  return grid.map((row, rowIndex) => {
    if (rowIndex < layout.firstRowIndex) return row;
    const date = readCell(row, dateIndex);
    lastDate = date || lastDate;
    if (date || !lastDate || !readCell(row, gameIndex) || isSummaryRow(row)) return row;
    notices.push({ kind: 'shared-date', subject: `Row ${rowIndex + 1}: ${lastDate}` });
    const datedRow = [...row];
    datedRow[dateIndex] = lastDate;
    return datedRow;
  });
}

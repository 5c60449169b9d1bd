import { groupBy } from '../../../model';
import { isWrittenDate } from '../cells/dates';
import { countKnownHeaders } from '../cells/headers';
import { isNumeric } from '../cells/values';
import { type Grid, listFilledCells, readCell, type Row } from '../grid';

export interface HeaderRow {
  headers: string[];
  firstRowIndex: number;
}

const SEARCHED_ROW_COUNT = 50;
const MIN_HEADER_COUNT = 2;
const KNOWN_HEADER_WEIGHT = 2;

/** Finds the header below any title rows. A header of two rows is combined into one. */
export function findHeaderRow(grid: Grid): HeaderRow | undefined {
  const scores = grid.slice(0, SEARCHED_ROW_COUNT).map(scoreHeaderRow);
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) return undefined;

  const index = scores.indexOf(bestScore);
  const [above = [], row = [], below = []] = [grid[index - 1], grid[index], grid[index + 1]];
  if (scores[index + 1] && fillsGaps(below, row) && fillsGaps(row, below)) {
    return { headers: combineHeaderRows(row, below), firstRowIndex: index + 2 };
  }
  const upperRow = scores[index - 1] ? above : [];
  return { headers: combineHeaderRows(upperRow, row), firstRowIndex: index + 1 };
}

/** Zero for a row that cannot be a header. */
function scoreHeaderRow(row: Row): number {
  const cells = listFilledCells(row);
  if (cells.length < MIN_HEADER_COUNT || cells.some(isWrittenDate)) return 0;
  const knownCount = countKnownHeaders([...new Set(cells)]);
  if (knownCount < MIN_HEADER_COUNT && cells.some(isNumeric)) return 0;
  return cells.length + knownCount * KNOWN_HEADER_WEIGHT;
}

function fillsGaps(row: Row, otherRow: Row): boolean {
  return row.some((_cell, index) => readCell(row, index) && !readCell(otherRow, index));
}

/** "Ada" merged across "Score" and "Place" gives "Ada Score" and "Ada Place". */
function combineHeaderRows(upperRow: Row, lowerRow: Row): string[] {
  const lowerCells = groupBy(listFilledCells(lowerRow), (cell) => cell);
  let groupHeader = '';
  return lowerRow.map((_cell, index) => {
    const upper = readCell(upperRow, index);
    const lower = readCell(lowerRow, index);
    groupHeader = upper || groupHeader;
    if (!lower) return upper;
    return lowerCells.get(lower)?.length === 1 ? lower : `${groupHeader} ${lower}`.trim();
  });
}

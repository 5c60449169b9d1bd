import { getNameKey } from '../../../rules';
import { isMostly } from '../grid';
import { type ColumnGuess, listNameKeys } from './columnGuess';

/**
 * Leaves out a table of totals beside the log. After an empty column, it lists the log's players
 * or games once each, with numbers next to them.
 */
export function omitSideTable(columns: ColumnGuess[]): ColumnGuess[] {
  const separator = columns
    .filter(({ header, cells }) => header === '' && cells.length === 0)
    .find(({ index }) => isSummaryOf(columns.slice(index + 1), columns.slice(0, index)));
  return columns.slice(0, separator?.index);
}

function isSummaryOf([labels, totals]: ColumnGuess[], logColumns: ColumnGuess[]): boolean {
  if (!labels || !totals || labels.qualifier) return false;
  if (labels.term && !['name', 'player', 'game'].includes(labels.term)) return false;
  if (new Set(labels.cells).size < labels.cells.length) return false;
  if (!isMostly(totals.cells, startsWithDigit) || isMostly(labels.cells, startsWithDigit))
    return false;

  const logCells = logColumns.flatMap(({ header, cells }) => [header, ...cells]);
  const nameKeys = new Set(logCells.flatMap((cell) => [getNameKey(cell), ...listNameKeys(cell)]));
  return isMostly(labels.cells, (cell) => nameKeys.has(getNameKey(cell)));
}

function startsWithDigit(cell: string): boolean {
  return /^-?\d/.test(cell);
}

import { groupBy } from '../../../model';
import { isDate, isWrittenDate } from '../cells/dates';
import { type Grid, isMostly, readCell } from '../grid';
import { findColumn, hasRowPerPlayer } from '../mapping';
import { isDetailMeaning, isRepeatableMeaning, isSeatMeaning } from '../meanings';
import { type ColumnGuess, holdsText, listSeatColumns } from './columnGuess';

const DATE_PARTS = ['year', 'month', 'day'] as const;
/** Fewer quantities than this can count up by chance. */
const MIN_TALLY_LENGTH = 3;

/** Without a known header, the date is three columns of its parts, or the column of dates. */
export function guessDateColumn(columns: ColumnGuess[]): void {
  // A form's "Timestamp" is when the row was entered, so any other date column is preferred.
  const [first, second] = columns.filter(({ meaning }) => meaning === 'date');
  if (first && second && /timestamp/i.test(first.header)) first.meaning = 'ignored';
  if (first) return;

  if (DATE_PARTS.every((part) => columns.some(({ term }) => term === part))) {
    for (const column of columns)
      column.meaning ??= DATE_PARTS.find((part) => part === column.term);
    return;
  }
  const candidates = columns.filter(({ meaning }) => !meaning || meaning === 'playId');
  const serialColumns = candidates.filter(({ term, cells }) => !term && cells.every(isDate));
  // Several columns of five-digit numbers are scores.
  const dateColumn =
    candidates.find(({ cells }) => isMostly(cells, isWrittenDate)) ??
    (serialColumns.length === 1 ? serialColumns[0] : undefined);
  if (dateColumn) dateColumn.meaning = 'date';
}

/** "Name" is the player where results need one or the game has a column, and else the game. */
export function guessNameColumn(columns: ColumnGuess[]): void {
  const nameColumn = columns.find(({ term, meaning }) => term === 'name' && !meaning);
  if (!nameColumn) return;
  const hasSeats = listSeatColumns(columns).length > 0;
  const hasDetails = columns.some(
    ({ meaning, term, qualifier }) => (isDetailMeaning(meaning) || term === 'total') && !qualifier,
  );
  const hasGame = findColumn(columns, 'game') !== undefined;
  if (holdsText(nameColumn) && !hasSeats && (hasGame || hasDetails)) nameColumn.meaning = 'player';
  else if (!hasGame) nameColumn.meaning = 'game';
}

/** Without a known header, the game is the first column of text before the players. */
export function guessGameColumn(columns: ColumnGuess[]): void {
  if (findColumn(columns, 'game')) return;
  const column = columns.find(
    (candidate) =>
      isSeatMeaning(candidate.meaning) ||
      (!candidate.meaning && !candidate.term && holdsText(candidate)),
  );
  if (column) column.meaning ??= 'game';
}

/** Where a play spans rows, its id is what those rows share, and not a number for each row. */
export function guessPlayIdColumns(columns: ColumnGuess[], rows: Grid): void {
  if (!hasRowPerPlayer(columns)) return;
  const keyColumns = columns.filter(({ meaning }) => meaning === 'date' || meaning === 'game');
  const groups = groupBy(rows, (row) => keyColumns.map(({ index }) => readCell(row, index)).join());
  const isPlaySpanningRows =
    keyColumns.length > 0 && isMostly([...groups.values()], ({ length }) => length > 1);

  for (const column of columns) {
    if (column.term === 'rowGroup') column.meaning ??= 'playId';
    const isRowId =
      column.meaning === 'playId' &&
      new Set(rows.map((row) => readCell(row, column.index))).size === rows.length &&
      column.cells.length === rows.length;
    if (isRowId && isPlaySpanningRows) column.meaning = 'ignored';
  }
}

/** "Times played" often tallies the rows, of the sheet or of each game, and is then no quantity. */
export function guessQuantityColumn(columns: ColumnGuess[], rows: Grid): void {
  const column = findColumn(columns, 'quantity');
  if (!column) return;
  const gameColumn = findColumn(columns, 'game');
  const rowsByGame = groupBy(rows, (row) => gameColumn && readCell(row, gameColumn.index));
  const isTallied = (groups: Grid[]): boolean =>
    isMostly(
      groups.filter(({ length }) => length >= MIN_TALLY_LENGTH),
      (group) => isTally(group.map((row) => Number(readCell(row, column.index)))),
    );
  if (isTallied([rows]) || isTallied([...rowsByGame.values()])) column.meaning = 'ignored';
}

/** True if `counts` go up or down in steps of one, or all equal their own number. */
function isTally(counts: number[]): boolean {
  const [first = 0] = counts;
  return (
    counts.every((count) => count === counts.length) ||
    counts.every((count, index) => Math.abs(count - first) === index)
  );
}

/** An unknown column, or a second one for a single value, is kept in the notes. */
export function guessRemainingColumns(columns: ColumnGuess[]): void {
  for (const column of columns) {
    const { meaning, term } = column;
    if (!meaning) {
      const isRedundant = term !== undefined && term !== 'result' && term !== 'name';
      const isUnlabeledNumber = column.header === '' && !holdsText(column);
      column.meaning = isRedundant || isUnlabeledNumber ? 'ignored' : 'labeledNote';
    } else if (!isRepeatableMeaning(meaning) && findColumn(columns, meaning) !== column) {
      column.meaning = 'labeledNote';
    }
  }
}

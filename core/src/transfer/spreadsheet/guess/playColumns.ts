import { isDate, isWrittenDate } from '../cells/dates';
import { isMostly } from '../grid';
import { findColumn, hasRowPerPlayer } from '../mapping';
import { isDetailMeaning, isRepeatableMeaning, isSeatMeaning } from '../meanings';
import { type ColumnGuess, holdsText, listSeatColumns } from './columnGuess';

const DATE_PARTS = ['year', 'month', 'day'] as const;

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

/** Where a play spans rows, a "Game ID" that is not BoardGameGeek's often numbers the plays. */
export function guessPlayIdColumn(columns: ColumnGuess[]): void {
  if (!hasRowPerPlayer(columns) || findColumn(columns, 'playId')) return;
  const column = columns.find(({ term, meaning }) => term === 'gameId' && !meaning);
  if (column) column.meaning = 'playId';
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

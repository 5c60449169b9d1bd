import { getNameKey } from '../../../rules';
import { type Grid, isMostly } from '../grid';
import { findColumn } from '../mapping';
import {
  type ColumnGuess,
  holdsLists,
  holdsText,
  isLanguageKnown,
  listNameKeys,
  listSeatColumns,
  repeatsPlayers,
} from './columnGuess';
import { guessResult } from './fromHeader';

/** Bounds the comparison of every unknown column with every other. */
const MAX_COMPARED_COLUMNS = 20;

/** "Team 1" and "Team 2" list the players if no other column does. */
export function guessTeamColumns(columns: ColumnGuess[]): void {
  if (listSeatColumns(columns).length > 0) return;
  for (const column of columns) {
    if (column.meaning === 'team' && holdsLists(column)) column.meaning = 'teamPlayers';
  }
}

/** Beside a list of the players, "Opponent" is what they played against, such as a villain. */
export function guessOpponentColumn(columns: ColumnGuess[]): void {
  const column = findColumn(columns, 'opponents');
  if (column && findColumn(columns, 'playerList')) column.meaning = 'labeledNote';
}

/** Under unknown headers, the players are a column of lists, or columns that share their names. */
export function guessUnknownNameColumns(columns: ColumnGuess[], rows: Grid): void {
  if (listSeatColumns(columns).length > 0) return;
  const textColumns = listUnknownColumns(columns).filter(holdsText).slice(0, MAX_COMPARED_COLUMNS);

  const listColumn = textColumns.find(({ cells }) =>
    isMostly(cells, (cell) => listNameKeys(cell).length > 1),
  );
  if (listColumn) {
    listColumn.meaning = 'playerList';
    return;
  }
  for (const column of textColumns) {
    const otherCells = textColumns.flatMap((other) => (other === column ? [] : other.cells));
    const otherKeys = new Set(otherCells.map(getNameKey));
    const sharesNames = isMostly(column.cells, (cell) => otherKeys.has(getNameKey(cell)));
    if (sharesNames && !repeatsPlayers(column, listSeatColumns(columns), rows)) {
      column.meaning = 'player';
    }
  }
}

/** In an unknown language, recurring dates with a name and a result are a row for each player. */
export function guessUnknownPlayerColumn(columns: ColumnGuess[]): void {
  const dates = findColumn(columns, 'date')?.cells;
  if (!dates || isLanguageKnown(columns) || listSeatColumns(columns).length > 0) return;
  if (new Set(dates).size > dates.length / 2) return;

  const nameColumn = listUnknownColumns(columns).find(holdsText);
  const resultColumn = listUnknownColumns(columns).find(guessResult);
  if (!nameColumn || !resultColumn) return;
  nameColumn.meaning = 'player';
  resultColumn.meaning = guessResult(resultColumn);
}

function listUnknownColumns(columns: ColumnGuess[]): ColumnGuess[] {
  return columns.filter(({ meaning, term }) => !meaning && !term);
}

import { getNameKey } from '../../../rules';
import { parsePlayerList } from '../cells/names';
import { type Grid, isMostly, readCell, type Row } from '../grid';
import { findColumn, hasRowPerPlayer } from '../mapping';
import { isNameMeaning, isSeatMeaning } from '../meanings';
import { type ColumnGuess, holdsLists, holdsText } from './columnGuess';

/** Finds lists of players under "Team 1" and "Team 2", or under a header that is not known. */
export function guessPlayerLists(columns: ColumnGuess[]): void {
  if (columns.some(({ meaning }) => isSeatMeaning(meaning))) return;

  const teamColumns = columns.filter((column) => column.meaning === 'team' && holdsLists(column));
  for (const column of teamColumns) column.meaning = 'teamPlayers';
  if (teamColumns.length > 0) return;

  const listColumn = columns.find(
    (column) =>
      !column.meaning &&
      holdsText(column) &&
      isMostly(column.cells, (cell) => parsePlayerList(cell).length > 1),
  );
  if (listColumn) listColumn.meaning = 'playerList';
}

/**
 * A "Winner" or "Loser" column either repeats names that the row already has, or is the only place
 * where those players are named.
 */
export function guessWinnerColumns(columns: ColumnGuess[], rows: Grid): void {
  for (const column of columns) {
    if (column.meaning === 'placedPlayers' && repeatsPlayers(column, columns, rows)) {
      column.meaning = column.qualifier === '1' ? 'winners' : 'labeledNote';
    }
  }

  const winnerColumn = findColumn(columns, 'winners');
  if (!winnerColumn) {
    const column = columns.find((other) => !other.meaning && repeatsPlayers(other, columns, rows));
    // Under English headers, an unknown column of names is something else, such as "Picked by".
    const isLanguageKnown = findColumn(columns, 'date')?.term !== undefined;
    if (column && (column.term === 'result' || !isLanguageKnown)) column.meaning = 'winners';
  } else if (namesOwnPlayers(winnerColumn, columns, rows)) {
    winnerColumn.meaning = 'placedPlayers';
  }
}

function namesOwnPlayers(column: ColumnGuess, columns: ColumnGuess[], rows: Grid): boolean {
  const seatColumns = columns.filter(({ meaning }) => isSeatMeaning(meaning));
  if (seatColumns.every(({ meaning }) => meaning === 'placedPlayers')) return true;
  const hasOthersList = seatColumns.some(({ header }) => /^others?\b/i.test(header));
  return hasOthersList && !hasRowPerPlayer(columns) && !repeatsPlayers(column, columns, rows);
}

/** True if the column mostly names someone who is in the same row's list or player columns. */
function repeatsPlayers(column: ColumnGuess, columns: ColumnGuess[], rows: Grid): boolean {
  const seatColumns = columns.filter(
    ({ meaning }) => isSeatMeaning(meaning) && meaning !== 'placedPlayers',
  );
  const filledRows = rows.filter((row) => readCell(row, column.index));
  return isMostly(filledRows, (row) => {
    const [nameKey = ''] = listCellNameKeys(row, column);
    return seatColumns.some((seatColumn) =>
      isNameMeaning(seatColumn.meaning)
        ? listCellNameKeys(row, seatColumn).includes(nameKey)
        : getNameKey(seatColumn.qualifier || seatColumn.header) === nameKey,
    );
  });
}

function listCellNameKeys(row: Row, { index }: ColumnGuess): string[] {
  return parsePlayerList(readCell(row, index)).map(({ name }) => getNameKey(name));
}

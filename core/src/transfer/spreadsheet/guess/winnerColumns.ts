import { type Grid, isMostly } from '../grid';
import { findColumn, hasRowPerPlayer } from '../mapping';
import {
  type ColumnGuess,
  isLanguageKnown,
  listNameKeys,
  listRepetitions,
  listSeatColumns,
  repeatsPlayers,
} from './columnGuess';

/**
 * A "Winner" or "Loser" column either repeats names that the row already has, or is the only place
 * where those players are named.
 */
export function guessWinnerColumns(columns: ColumnGuess[], rows: Grid): void {
  const unplacedColumns = listSeatColumns(columns).filter(
    ({ meaning }) => meaning !== 'placedPlayers',
  );
  const isRepeating = (column: ColumnGuess): boolean =>
    repeatsPlayers(
      column,
      unplacedColumns.filter((other) => other !== column),
      rows,
    );

  for (const column of listSeatColumns(columns)) {
    const isPlaced = column.meaning === 'placedPlayers';
    // Such as "Who chose" and "Best player"; "Player 2" is a seat of its own.
    const isDescribed = column.meaning === 'player' && /\D/.test(column.qualifier);
    if (!(isPlaced || isDescribed) || !isRepeating(column)) continue;
    const firstMeaning = findColumn(columns, 'winners') ? 'startPlayerName' : 'winners';
    column.meaning = isPlaced && column.qualifier === '1' ? firstMeaning : 'labeledNote';
  }

  const winnerColumn = findColumn(columns, 'winners');
  if (winnerColumn) {
    const repetitions = listRepetitions(winnerColumn, unplacedColumns, rows);
    const isUnseated = isMostly(repetitions, (isRepetition) => !isRepetition);
    if (isUnseated && complementsSeats(winnerColumn, columns))
      winnerColumn.meaning = 'placedPlayers';
    return;
  }
  // In a known language, an unknown column of names is something else, such as "Picked by".
  const column = columns
    .filter(({ meaning, term }) => !meaning && (term === 'result' || !isLanguageKnown(columns)))
    .find(isRepeating);
  if (column) column.meaning = 'winners';
}

/** True if the winners are players, and the other name columns hold the remaining players. */
function complementsSeats(winnerColumn: ColumnGuess, columns: ColumnGuess[]): boolean {
  const seatColumns = listSeatColumns(columns);
  if (seatColumns.length === 0 || hasRowPerPlayer(columns)) return false;
  if (findColumn(columns, 'opponents')) return false;
  if (
    seatColumns.every(
      ({ meaning, header }) => meaning === 'placedPlayers' || /^other/i.test(header),
    )
  ) {
    return true;
  }
  const nameKeys = new Set(seatColumns.flatMap(({ cells }) => cells.flatMap(listNameKeys)));
  return isMostly(winnerColumn.cells.flatMap(listNameKeys), (nameKey) => nameKeys.has(nameKey));
}

import { groupBy } from '../../../model';
import { getNameKey } from '../../../rules';
import { findHeaderTerm, getHeaderKey } from '../cells/headers';
import { isAbsenceMark, isFlag, isResult, parseFlag, parsePlace } from '../cells/values';
import { type Grid, isMostly, readCell } from '../grid';
import { findColumn } from '../mapping';
import { type ColumnMeaning, isSeatMeaning, type PlayerColumnMeaning } from '../meanings';
import { type ColumnGuess, holdsSequence, listNameKeys } from './columnGuess';

const MIN_PLAYER_COLUMNS = 2;
/** Guests have no column, so a place can exceed the number of filled cells by this many. */
const MAX_UNLISTED_PLAYERS = 2;
/** Fewer cells than this can count up by chance. */
const MIN_NUMBERING_LENGTH = 6;

const PLAYER_MEANINGS_BY_DETAIL: Partial<Record<ColumnMeaning, PlayerColumnMeaning>> = {
  score: 'playerScore',
  place: 'playerPlace',
  won: 'playerWon',
};

/** Finds a column for each player, in a sheet whose cells name no players. */
export function guessPlayerColumns(columns: ColumnGuess[], rows: Grid): void {
  if (columns.some(({ meaning, term }) => isSeatMeaning(meaning) && term !== 'loser')) return;
  if (guessQualifiedColumns(columns)) return;

  // A header that the winner column names is a player, even with words such as factions under it.
  const winnerKeys = new Set(findColumn(columns, 'winners')?.cells.flatMap(listNameKeys));
  const candidates = columns.filter(
    (column) =>
      !column.meaning && (winnerKeys.has(getNameKey(column.header)) || isPlayerCandidate(column)),
  );
  if (candidates.length < MIN_PLAYER_COLUMNS) return;

  // Among places or wins, a column of larger numbers is something else, such as a duration.
  const smallColumns = candidates.filter(({ cells }) =>
    isMostly(cells, (cell) => isFlag(cell) || isPlaceAmong(cell, candidates.length)),
  );
  const hasOutliers =
    smallColumns.length > candidates.length / 2 &&
    guessCellMeaning(columns, smallColumns, rows) !== 'playerScore';
  const playerColumns = hasOutliers ? smallColumns : candidates;

  const meaning = guessCellMeaning(columns, playerColumns, rows);
  const firstIndex = playerColumns[0]?.index ?? 0;
  const lastIndex = playerColumns.at(-1)?.index ?? 0;
  // The range includes a rare player whose only cell is a typo.
  for (const column of columns.slice(firstIndex, lastIndex + 1)) {
    if (column.header && !column.term) column.meaning ??= meaning;
  }
}

/** "Ada score, Ada place, Bo score, Bo place": the first column of each name is that player's. */
function guessQualifiedColumns(columns: ColumnGuess[]): boolean {
  const resultColumns = columns.filter(
    ({ meaning, qualifier }) =>
      meaning && meaning in PLAYER_MEANINGS_BY_DETAIL && /\D/.test(qualifier),
  );
  const namedColumns = resultColumns.filter(({ qualifier }) => !findHeaderTerm(qualifier));
  const columnsByName = groupBy(namedColumns, ({ qualifier }) => getHeaderKey(qualifier));
  const hasBareName = columns.some(({ header }) => columnsByName.has(getHeaderKey(header)));
  if (hasBareName || columnsByName.size < MIN_PLAYER_COLUMNS) return false;

  for (const [first] of columnsByName.values()) {
    if (first?.meaning) first.meaning = PLAYER_MEANINGS_BY_DETAIL[first.meaning];
  }
  return true;
}

function isPlayerCandidate(column: ColumnGuess): boolean {
  if (column.term || column.header === '') return false;
  const isNumbering =
    holdsSequence(column) &&
    column.cells.length >= MIN_NUMBERING_LENGTH &&
    new Set(column.cells).size === column.cells.length;
  const cells = column.cells.filter((cell) => !isAbsenceMark(cell));
  return !isNumbering && cells.filter(isResult).length >= cells.length / 2;
}

function isPlaceAmong(cell: string, playerCount: number): boolean {
  if (isAbsenceMark(cell)) return true;
  return (parsePlace(cell)?.place ?? Infinity) <= playerCount + MAX_UNLISTED_PLAYERS;
}

function guessCellMeaning(
  columns: ColumnGuess[],
  playerColumns: ColumnGuess[],
  rows: Grid,
): PlayerColumnMeaning {
  const results = rows
    .map((row) => playerColumns.map(({ index }) => readCell(row, index)).filter(isResult))
    .filter((cells) => cells.length > 0);

  if (results.length === 0) return 'playerPresent';
  if (isMostly(results, (cells) => cells.every(isFlag))) {
    const hasSeveralMarks = isMostly(results, (cells) => cells.filter(parseFlag).length > 1);
    const hasOnlyMarks = results.every((cells) => cells.every(parseFlag));
    const hasWinnerColumn = findColumn(columns, 'winners') !== undefined;
    return hasSeveralMarks && (hasOnlyMarks || hasWinnerColumn) ? 'playerPresent' : 'playerWon';
  }
  return isMostly(results, isRanking) ? 'playerPlace' : 'playerScore';
}

function isRanking(cells: string[]): boolean {
  return (
    cells.some((cell) => parsePlace(cell)?.place === 1) &&
    cells.every((cell) => isPlaceAmong(cell, cells.length))
  );
}

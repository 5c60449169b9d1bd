import { groupBy } from '../../../model';
import { getNameKey, splitWords } from '../../../rules';
import { findHeaderTerm, getHeaderKey } from '../cells/headers';
import { isAbsenceMark, isFlag, isResult, parseFlag, parsePlace } from '../cells/values';
import { type Grid, isMostly, readCell, type Row } from '../grid';
import { findColumn } from '../mapping';
import type { ColumnMeaning, PlayerColumnMeaning } from '../meanings';
import { type ColumnGuess, holdsSequence, listNameKeys, listSeatColumns } from './columnGuess';

const MIN_PLAYER_COLUMNS = 2;
/** Guests have no column, so a place can exceed the number of filled cells by this many. */
const MAX_UNLISTED_PLAYERS = 2;
/** Fewer cells than this can count up by chance. */
const MIN_NUMBERING_LENGTH = 6;
const MIN_TERM_LENGTH = 4;

const PLAYER_MEANINGS_BY_DETAIL: Partial<Record<ColumnMeaning, PlayerColumnMeaning>> = {
  score: 'playerScore',
  place: 'playerPlace',
  won: 'playerWon',
};

/** Finds a column for each player. Where cells name players too, a header must be one of them. */
export function guessPlayerColumns(columns: ColumnGuess[], rows: Grid): void {
  const seatColumns = listSeatColumns(columns).filter(({ term }) => term !== 'loser');
  if (seatColumns.length === 0 && guessQualifiedColumns(columns)) return;

  // A header that the winner column names is a player, even with words such as factions under it.
  const winnerKeys = new Set(findColumn(columns, 'winners')?.cells.flatMap(listNameKeys));
  const candidates = omitRepeatedNames(
    columns.filter(
      (column) =>
        !column.meaning && (winnerKeys.has(getNameKey(column.header)) || isPlayerCandidate(column)),
    ),
  );
  const seatedKeys = new Set(seatColumns.flatMap(({ cells }) => cells.flatMap(listNameKeys)));
  const isSeated = candidates.some(({ header }) => seatedKeys.has(getNameKey(header)));
  if (candidates.length < MIN_PLAYER_COLUMNS || (seatColumns.length > 0 && !isSeated)) return;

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
  // The range includes a rare player whose only cell is a typo, or whose name is also a term.
  for (const column of columns.slice(firstIndex, lastIndex + 1)) {
    if (column.header && column.term !== 'total') column.meaning ??= meaning;
  }
}

/** A second run of the same names holds something else about them, such as running totals. */
function omitRepeatedNames(columns: ColumnGuess[]): ColumnGuess[] {
  const groups = [...groupBy(columns, ({ header }) => getNameKey(header)).values()];
  const isRepeated = groups.length > 1 && isMostly(groups, ({ length }) => length > 1);
  return isRepeated ? groups.flatMap((group) => group.slice(0, 1)) : columns;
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
  if (column.term || column.header === '' || containsTerm(column.header)) return false;
  const isNumbering =
    holdsSequence(column) &&
    column.cells.length >= MIN_NUMBERING_LENGTH &&
    new Set(column.cells).size === column.cells.length;
  const cells = column.cells.filter((cell) => !isAbsenceMark(cell));
  return !isNumbering && cells.filter(isResult).length >= cells.length / 2;
}

/** True of "Year published", which is no one's name. A short term can be a name's initials. */
function containsTerm(header: string): boolean {
  return splitWords(header)
    .filter((word) => word.length >= MIN_TERM_LENGTH)
    .map(findHeaderTerm)
    .some((term) => term !== undefined && term !== 'player');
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
  // Low scores look like places, but then the winner does not have the 1.
  const winnerCells = rows.flatMap((row) => listWinnerCells(columns, playerColumns, row));
  const isContradicted = isMostly(winnerCells, (cell) => parsePlace(cell)?.place !== 1);
  return isMostly(results, isRanking) && !isContradicted ? 'playerPlace' : 'playerScore';
}

function listWinnerCells(columns: ColumnGuess[], playerColumns: ColumnGuess[], row: Row): string[] {
  const winnerColumn = findColumn(columns, 'winners');
  const winnerKeys = winnerColumn ? listNameKeys(readCell(row, winnerColumn.index)) : [];
  return playerColumns
    .filter(({ header }) => winnerKeys.includes(getNameKey(header)))
    .map(({ index }) => readCell(row, index));
}

function isRanking(cells: string[]): boolean {
  return (
    cells.some((cell) => parsePlace(cell)?.place === 1) &&
    cells.every((cell) => isPlaceAmong(cell, cells.length))
  );
}

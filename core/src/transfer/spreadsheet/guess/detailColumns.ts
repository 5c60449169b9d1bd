import { parseDecimal } from '../../../rules';
import { findHeaderTerm } from '../cells/headers';
import { isFlag, isNumeric } from '../cells/values';
import { type Grid, isMostly, readCell, type Row } from '../grid';
import { type Column, hasRowPerPlayer, isAboutAuthor } from '../mapping';
import { type ColumnMeaning, isDetailMeaning } from '../meanings';
import { type ColumnGuess, createColumnGuess, holdsLists } from './columnGuess';
import { guessFromHeader } from './fromHeader';

/** One "Score" or "Result" in a row of several players is about the play, not about one of them. */
export function guessPlayResults(columns: ColumnGuess[]): void {
  const isRowAboutOnePlayer = hasRowPerPlayer(columns) || isAboutAuthor(columns);

  const detailColumns = columns.filter(({ meaning }) => isDetailMeaning(meaning));
  const playColumns = detailColumns.filter((column) => {
    if (findHeaderTerm(column.qualifier) === 'winner') return true;
    const isOnlyOne = detailColumns.filter(({ term }) => term === column.term).length === 1;
    return isOnlyOne && !isRowAboutOnePlayer && !column.qualifier && holdsSingleValues(column);
  });
  for (const column of playColumns) column.meaning = getPlayMeaning(column);
}

/** Reverses `guessPlayResults` for one column, once the user says that a row is one player's. */
export function restorePlayerDetail(column: Column, rows: Grid): Column {
  const { index, header, meaning } = column;
  if (!['winnerScore', 'outcome', 'labeledNote'].includes(meaning)) return column;
  const cells = rows.map((row) => readCell(row, index)).filter(Boolean);
  const guess = createColumnGuess(index, header, cells);
  const ownMeaning = guessFromHeader(guess);
  return isDetailMeaning(ownMeaning) && !guess.qualifier
    ? { ...column, meaning: ownMeaning }
    : column;
}

function holdsSingleValues(column: ColumnGuess): boolean {
  return !holdsLists(column) && !isMostly(column.cells, (cell) => /\d ?[-–:, ] ?\d/.test(cell));
}

function getPlayMeaning({ meaning, cells }: ColumnGuess): ColumnMeaning {
  if (meaning === 'score') return 'winnerScore';
  return meaning === 'won' && isMostly(cells, isFlag) ? 'outcome' : 'labeledNote';
}

/** Where a row is one player's, "Total" is the score, and columns that add up to it its parts. */
export function guessScoreParts(columns: ColumnGuess[], rows: Grid): void {
  if (!hasRowPerPlayer(columns)) return;
  const scoreColumns = columns.filter(({ meaning }) => meaning === 'score');
  const totalColumn =
    columns.find(({ term, meaning }) => term === 'total' && !meaning) ??
    scoreColumns.find(({ qualifier }) => !qualifier) ??
    scoreColumns.at(-1);
  if (!totalColumn) return;

  const partColumns = columns.filter(
    (column) =>
      column !== totalColumn &&
      (column.meaning === 'score' || (!column.meaning && !column.term)) &&
      isMostly(column.cells, isNumeric),
  );
  if (isMostly(rows, (row) => sumCells(row, partColumns) === sumCells(row, [totalColumn]))) {
    totalColumn.meaning = 'score';
    for (const column of partColumns) column.meaning = 'scorePart';
    return;
  }
  for (const column of scoreColumns) column.meaning = 'labeledNote';
  const scoreColumn = scoreColumns.find(({ qualifier }) => !qualifier) ?? totalColumn;
  scoreColumn.meaning = 'score';
}

function sumCells(row: Row, columns: ColumnGuess[]): number {
  const cells = columns.map(({ index }) => readCell(row, index)).filter(Boolean);
  const sum = parseDecimal(cells.join('+'));
  return sum.ok ? Number(sum.value) : NaN;
}

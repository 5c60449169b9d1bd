import type { Grid } from '../grid';
import type { SheetLayout } from '../mapping';
import type { ColumnMeaning } from '../meanings';

const SCORE_MEANINGS: ColumnMeaning[] = ['score', 'playerScore', 'scorePart', 'winnerScore'];
const TRAILING_MINUS_PATTERN = /^\s*(\d[\d.,]*)-\s*$/;

/**
 * Some number formats write -50 as `50-`, which the score parser takes for an unfinished sum.
 * Returns `grid` itself if it has no such score.
 */
export function moveTrailingMinus(grid: Grid, { columns }: SheetLayout): Grid {
  const indexes = columns
    .filter(({ meaning }) => SCORE_MEANINGS.includes(meaning))
    .map(({ index }) => index)
    .filter((index) => grid.some((row) => TRAILING_MINUS_PATTERN.test(row[index] ?? '')));
  if (indexes.length === 0) return grid;

  return grid.map((row) =>
    row.map((cell, index) =>
      indexes.includes(index) ? cell.replace(TRAILING_MINUS_PATTERN, '-$1') : cell,
    ),
  );
}

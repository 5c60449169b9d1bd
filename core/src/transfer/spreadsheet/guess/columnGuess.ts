import type { ParsedHeader } from '../cells/headers';
import { splitNames } from '../cells/names';
import { isResult } from '../cells/values';
import { isMostly } from '../grid';
import type { ColumnMeaning } from '../meanings';

/** A column while its meaning is being guessed. Each rule may set or revise `meaning`. */
export interface ColumnGuess extends ParsedHeader {
  readonly index: number;
  readonly header: string;
  /** A sample of its filled cells, in order. */
  readonly cells: readonly string[];
  meaning?: ColumnMeaning;
}

/** A log can be mostly solo plays, so a column of lists has as few as this with several names. */
const MIN_LIST_SHARE = 0.2;

export function holdsText({ cells }: ColumnGuess): boolean {
  return isMostly(cells, (cell) => !isResult(cell));
}

export function holdsLists({ cells }: ColumnGuess): boolean {
  const listCount = cells.filter((cell) => splitNames(cell).length > 1).length;
  return listCount >= cells.length * MIN_LIST_SHARE;
}

/** True for numbering: each cell repeats the one above, steps by one, or restarts at 1. */
export function holdsSequence({ cells }: ColumnGuess): boolean {
  const numbers = cells.map(Number);
  return numbers.every(
    (number, index) => number === 1 || Math.abs(number - (numbers[index - 1] ?? number)) <= 1,
  );
}

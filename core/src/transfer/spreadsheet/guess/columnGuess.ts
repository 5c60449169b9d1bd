import { getNameKey } from '../../../rules';
import { type ParsedHeader, parseHeader } from '../cells/headers';
import { parsePlayerList, splitNames } from '../cells/names';
import { isResult } from '../cells/values';
import { type Grid, isMostly, readCell } from '../grid';
import { findColumn } from '../mapping';
import { type ColumnMeaning, isNameMeaning, isSeatMeaning } from '../meanings';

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

export function createColumnGuess(index: number, header: string, cells: string[]): ColumnGuess {
  const { term, qualifier } = parseHeader(header);
  // With results under it, "Player 1" or the initial "P" is that player's name.
  const isNameLike = /^\d+$/.test(qualifier) || header.length === 1;
  const isName = term === 'player' && isNameLike && isMostly(cells, isResult);
  return isName
    ? { index, header, cells, qualifier: '' }
    : { index, header, cells, term, qualifier };
}

export function listSeatColumns(columns: ColumnGuess[]): ColumnGuess[] {
  return columns.filter(({ meaning }) => isSeatMeaning(meaning));
}

/** False if the dates were found only by their cells, so that no header is likely to be known. */
export function isLanguageKnown(columns: ColumnGuess[]): boolean {
  return findColumn(columns, 'date')?.term !== undefined;
}

export function listNameKeys(cell: string): string[] {
  return parsePlayerList(cell).map(({ name }) => getNameKey(name));
}

/** For each filled cell of `column`, whether `seatColumns` already seat that name in its row. */
export function listRepetitions(
  column: ColumnGuess,
  seatColumns: ColumnGuess[],
  rows: Grid,
): boolean[] {
  return rows.flatMap((row) => {
    const [nameKey] = listNameKeys(readCell(row, column.index));
    if (nameKey === undefined) return [];
    return seatColumns.some(({ meaning, index, qualifier, header }) =>
      isNameMeaning(meaning)
        ? listNameKeys(readCell(row, index)).includes(nameKey)
        : getNameKey(qualifier || header) === nameKey,
    );
  });
}

export function repeatsPlayers(
  column: ColumnGuess,
  seatColumns: ColumnGuess[],
  rows: Grid,
): boolean {
  return isMostly(listRepetitions(column, seatColumns, rows), Boolean);
}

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

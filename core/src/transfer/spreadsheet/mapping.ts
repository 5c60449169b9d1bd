import type { ScoringMode } from '../../model';
import { type Grid, SAMPLE_SIZE } from './grid';
import { type ColumnMeaning, isSeatMeaning } from './meanings';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';
export type WinnerRule = Exclude<ScoringMode, 'coop'>;

export interface ColumnHeading {
  index: number;
  header: string;
}

export interface Column extends ColumnHeading {
  meaning: ColumnMeaning;
}

export interface SheetLayout {
  /** The index of the first row below the header. */
  firstRowIndex: number;
  columns: Column[];
}

/** How to read a grid: guessed first, then changed by the user. */
export interface SheetMapping extends SheetLayout {
  /** Null if the dates do not determine it and the user has not chosen. */
  dateOrder: DateOrder | null;
  /** For a sheet with scores and no winners. Null until the user has chosen. */
  winnerRule: WinnerRule | null;
  /** For a sheet with no game column. */
  gameName: string;
  isOwnExport: boolean;
  /** False for a CSV or TSV file. */
  isWorksheet: boolean;
  /** The guess with a CSV's formula errors taken as text. Only play ids derive from it. */
  literalColumns?: Column[];
}

/** A spreadsheet stays a grid until planning, because the user can change its mapping. */
export interface ImportSheet {
  name: string;
  grid: Grid;
  mapping: SheetMapping;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The header, or the spreadsheet's own name for a column without one: `Column AB`. */
export function getColumnTitle({ index, header }: ColumnHeading): string {
  return header || `Column ${formatColumnLetters(index)}`;
}

function formatColumnLetters(index: number): string {
  if (index < 0) return '';
  const prefix = formatColumnLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function findColumn<Item extends { meaning?: ColumnMeaning }>(
  columns: readonly Item[],
  meaning: ColumnMeaning,
): Item | undefined {
  return columns.find((column) => column.meaning === meaning);
}

/** True if a row names one player, so that a play spans several rows. */
export function hasRowPerPlayer(columns: readonly { meaning?: ColumnMeaning }[]): boolean {
  const seatColumns = columns.filter(({ meaning }) => isSeatMeaning(meaning));
  return seatColumns.length === 1 && seatColumns[0]?.meaning === 'player';
}

/** True for a solo log or a log of opponents, whose results are those of an unnamed author. */
export function isAboutAuthor(columns: readonly { meaning?: ColumnMeaning }[]): boolean {
  if (findColumn(columns, 'opponents')) return true;
  return !columns.some(({ meaning }) => isSeatMeaning(meaning) || meaning === 'winners');
}

/** Templates number their rows in advance, so an id alone does not make a play. */
export function listContentColumns(columns: readonly Column[]): Column[] {
  return columns.filter(({ meaning }) => meaning !== 'ignored' && meaning !== 'playId');
}

export function listSampleRows(grid: Grid, { firstRowIndex }: SheetLayout): Grid {
  return grid.slice(firstRowIndex, firstRowIndex + SAMPLE_SIZE);
}

export function hasDates(columns: readonly Column[]): boolean {
  return columns.some(({ meaning }) => meaning === 'date' || meaning === 'year');
}

export function hasPlayers(columns: readonly Column[]): boolean {
  return columns.some(
    ({ meaning }) => isSeatMeaning(meaning) || ['score', 'won', 'winners'].includes(meaning),
  );
}

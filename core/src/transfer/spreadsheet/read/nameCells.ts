import { isSingularHeader, parseHeader } from '../cells/headers';
import { listNamePairs } from '../cells/namePairs';
import { type NamePair, splitCommaRuns } from '../cells/names';
import { readCell, type Row } from '../grid';
import { type Column, findColumn } from '../mapping';
import { isPlayerColumnMeaning } from '../meanings';
import type { Seating } from './seats';

/**
 * Why the pairs of a cell may be one name each. A team fits each of these too.
 * - `delimited`: the pair stands apart, as in `Smith, Ada; Jones, Ben` or in a numbered column.
 * - `result`: the pair won or placed as one.
 * - `weak`: the pair is under "Opponent", or on one side of "vs".
 */
type PairEvidence = 'delimited' | 'result' | 'weak' | 'none';

export interface NameColumn extends Column {
  /** For a column that is one player's, whose cells hold results. */
  playerName?: string;
  /** What follows from a cell that holds exactly one pair. */
  evidence: PairEvidence;
  /** True if each name in a cell becomes a participant. */
  isList: boolean;
}

export interface NameCell {
  column: NameColumn;
  rowNumber: number;
  /** The items, grouped where only commas separate them. */
  runs: string[][];
  pairs: NamePair[];
  evidence: PairEvidence;
}

/** Unlike "and" or "&", these do not end an ordinary list, as in `Ana, Ben and Cy`. */
const STRONG_SEPARATOR_PATTERN = /[;|\n]| \/ /;
const VERSUS_PATTERN = /\svs\.?\s/i;

export function listNameColumns(columns: readonly Column[], { seats }: Seating): NameColumn[] {
  const seatColumns = seats.map(({ column, headerName }): NameColumn => {
    const playerName = isPlayerColumnMeaning(column.meaning) ? headerName : undefined;
    const isList = playerName === undefined && column.meaning !== 'player';
    return {
      ...column,
      playerName,
      isList,
      evidence: isList ? getHeaderEvidence(column) : 'delimited',
    };
  });
  // The winners of a team game are several players as a matter of course.
  const evidence = findColumn(columns, 'teamPlayers') ? 'none' : 'result';
  const winnerColumns = columns
    .filter(({ meaning }) => meaning === 'winners')
    .map((column): NameColumn => ({ ...column, isList: seats.length === 0, evidence }));
  return [...seatColumns, ...winnerColumns];
}

function getHeaderEvidence({ header, meaning }: Column): PairEvidence {
  if (meaning === 'placedPlayers') return 'result';
  if (meaning === 'teamPlayers') return 'none';
  if (/^(\d+|[A-F])$/.test(parseHeader(header).qualifier)) return 'delimited';
  return isSingularHeader(header) ? 'weak' : 'none';
}

export function readNameCells(row: Row, rowNumber: number, columns: NameColumn[]): NameCell[] {
  const cells = columns
    .filter(({ index }) => readCell(row, index) !== '')
    .map((column) => {
      const text = column.playerName ?? readCell(row, column.index);
      return { column, text, runs: splitCommaRuns(text) };
    });
  const seatedCount = cells
    .filter(({ column }) => column.meaning !== 'winners')
    .flatMap(({ runs }) => runs.flat()).length;

  return cells.map(({ column, text, runs }) => {
    const evidence = getCellEvidence(column, text, runs);
    // Two players who both won are an ordinary cooperative play.
    const isSharedWin = evidence === 'result' && seatedCount === 2;
    const pairs = listNamePairs(runs);
    return { column, rowNumber, runs, pairs, evidence: isSharedWin ? 'none' : evidence };
  });
}

function getCellEvidence(column: NameColumn, text: string, runs: string[][]): PairEvidence {
  if (runs.some(({ length }) => length > 2)) return 'none';
  if (runs.length === 1) return column.evidence;
  if (VERSUS_PATTERN.test(text)) return 'weak';
  const isDelimited = STRONG_SEPARATOR_PATTERN.test(text) || runs.every(({ length }) => length > 1);
  return isDelimited ? 'delimited' : 'none';
}

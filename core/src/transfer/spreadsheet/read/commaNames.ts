import { groupBy } from '../../../model';
import type { ImportNotice, NoticeKind } from '../../notices';
import { forEachInBatches, type ProgressReporter } from '../../progress';
import { getListedNameKey, joinCommaNames, type NamePair } from '../cells/names';
import { type Grid, isMostly } from '../grid';
import type { SheetLayout } from '../mapping';
import { listNameColumns, type NameCell, type PairEvidence, readNameCells } from './nameCells';
import type { Seating } from './seats';
import { describeCell } from './SheetRow';

// One cell cannot tell `Smith, Ada` from `Ana, Ben`, so each pair is decided from the whole sheet.

export interface CommaNames {
  /** The name keys of the pairs that are one player each. */
  keys: ReadonlySet<string>;
  notices: ImportNotice[];
}

interface PairTests {
  /** Its items also occur as players of their own. */
  isTwoPlayers: (pair: NamePair) => boolean;
  /** Neither item occurs in the other position of any pair. */
  isOrdered: (pair: NamePair) => boolean;
  /** It is ordered, and neither item ever occurs outside a pair. */
  isInseparable: (pair: NamePair) => boolean;
}

/** Below this share of the cells with a pair, `Ana, Ben; Cy, Di` may be an occasional team game. */
const MIN_EXPLICIT_SHARE = 0.2;
const USUAL_TEAM_COUNT = 2;

export async function findCommaNames(
  grid: Grid,
  { columns, firstRowIndex }: SheetLayout,
  seating: Seating,
  reportProgress: ProgressReporter,
): Promise<CommaNames> {
  const rows = grid.slice(firstRowIndex);
  const nameColumns = listNameColumns(columns, seating);
  const hasCommas = nameColumns.some(({ index, playerName }) =>
    rows.some((row) => (playerName ?? row[index])?.includes(',')),
  );
  if (!hasCommas) return { keys: new Set(), notices: [] };

  const cells: NameCell[] = [];
  await forEachInBatches(rows, reportProgress, (row, index) => {
    cells.push(...readNameCells(row, firstRowIndex + index + 1, nameColumns));
  });
  const { joined, ambiguous } = classifyPairs(cells);
  const keys = collectKeys(joined);
  // Without a list, no comma could have added a player.
  if (!nameColumns.some(({ isList }) => isList)) return { keys, notices: [] };

  const splitPairs = ambiguous.filter(({ key }) => !keys.has(key));
  return {
    keys,
    notices: [
      ...listNotices('comma-name', joined, cells),
      ...listNotices('ambiguous-comma', splitPairs, cells),
    ],
  };
}

function classifyPairs(cells: NameCell[]): { joined: NamePair[]; ambiguous: NamePair[] } {
  const { isTwoPlayers, isOrdered, isInseparable } = createPairTests(cells);
  const pairCells = cells.filter(({ pairs }) => pairs.length > 0);
  const listCells = (evidence: PairEvidence): NameCell[] =>
    pairCells.filter((cell) => cell.evidence === evidence);
  const allPairs = listDistinctPairs(pairCells);
  const inseparable = allPairs.filter(isInseparable);

  const explicit = listDistinctPairs(listCells('explicit')).filter((pair) => !isTwoPlayers(pair));
  const isUsual = listCells('explicit').length >= pairCells.length * MIN_EXPLICIT_SHARE;
  if (isUsual && isMostly(explicit, isOrdered)) return { joined: explicit, ambiguous: inseparable };
  if (!isMostly(allPairs, isInseparable)) return { joined: [], ambiguous: explicit };

  const placed = listDistinctPairs(listCells('result')).filter(isInseparable);
  if (placed.length > 1 && exceedsTwoTeams(pairCells))
    return { joined: inseparable, ambiguous: [] };
  const hasEvidence = placed.length > 0 || listCells('weak').length > 0;
  return { joined: [], ambiguous: hasEvidence ? inseparable : explicit };
}

function createPairTests(cells: NameCell[]): PairTests {
  const pairs = listDistinctPairs(cells);
  const pairKeys = collectKeys(pairs);
  const firstKeys = new Set(pairs.map(({ firstKey }) => firstKey));
  const secondKeys = new Set(pairs.map(({ secondKey }) => secondKey));

  // The names that would remain if every pair were one player.
  const seatedKeys = new Set<string>();
  const winnerKeys = new Set<string>();
  for (const { column, runs } of cells) {
    const keys = column.meaning === 'winners' ? winnerKeys : seatedKeys;
    for (const item of joinCommaNames(runs, pairKeys)) keys.add(getListedNameKey(item));
  }
  const occursAlone = (key: string): boolean => seatedKeys.has(key) || winnerKeys.has(key);
  const isOrdered = ({ firstKey, secondKey }: NamePair): boolean =>
    !secondKeys.has(firstKey) && !firstKeys.has(secondKey);

  return {
    // A winner column may abbreviate to surnames or to first names, but does not use both.
    isTwoPlayers: ({ firstKey, secondKey }) =>
      seatedKeys.has(firstKey) || (occursAlone(firstKey) && occursAlone(secondKey)),
    isOrdered,
    isInseparable: (pair) =>
      isOrdered(pair) && !occursAlone(pair.firstKey) && !occursAlone(pair.secondKey),
  };
}

/** True if a play has more pairs than a game of fixed partners would. */
function exceedsTwoTeams(cells: NameCell[]): boolean {
  const seatCells = cells.filter(
    ({ column }) => !['winners', 'teamPlayers'].includes(column.meaning),
  );
  return [...groupBy(seatCells, ({ rowNumber }) => rowNumber).values()].some(
    (rowCells) => listDistinctPairs(rowCells).length > USUAL_TEAM_COUNT,
  );
}

function listDistinctPairs(cells: NameCell[]): NamePair[] {
  const pairs = cells.flatMap((cell) => cell.pairs);
  return [...new Map(pairs.map((pair) => [pair.key, pair])).values()];
}

function collectKeys(pairs: NamePair[]): Set<string> {
  return new Set(pairs.map(({ key }) => key));
}

/** One notice for each of `pairs`, at the first cell that has it. */
function listNotices(kind: NoticeKind, pairs: NamePair[], cells: NameCell[]): ImportNotice[] {
  const unreportedKeys = collectKeys(pairs);
  const notices: ImportNotice[] = [];
  for (const cell of cells) {
    for (const { key, text } of cell.pairs) {
      if (!unreportedKeys.delete(key)) continue;
      notices.push({ kind, subject: describeCell(cell.rowNumber, cell.column, text) });
    }
  }
  return notices;
}

import type { ImportNotice, NoticeKind } from '../../notices';
import { forEachInBatches, type ProgressReporter } from '../../progress';
import { createPairTests } from '../cells/namePairs';
import type { NamePair } from '../cells/names';
import { type Grid, isMostly } from '../grid';
import type { SheetLayout } from '../mapping';
import { isNameMeaning } from '../meanings';
import { listNameColumns, type NameCell, readNameCells } from './nameCells';
import type { Seating } from './seats';
import { describeCell } from './SheetRow';

// `Smith, Ada` is one name only where a column's meaning says so: it has the shape of `Ana, Ben`.

export interface CommaNames {
  /** The name keys of the pairs that are one player each. */
  keys: ReadonlySet<string>;
  notices: ImportNotice[];
}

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
  const seatCells = cells.filter(({ column }) => isNameMeaning(column.meaning));
  const hasList = nameColumns.some(({ isList }) => isList);
  // Without a list, no comma could have added a player.
  const splitPairs = hasList ? ambiguous.filter(({ key }) => !keys.has(key)) : [];
  return {
    keys,
    notices: [
      ...listNotices('comma-name', joined, seatCells),
      ...listNotices('ambiguous-comma', splitPairs, cells),
    ],
  };
}

function classifyPairs(cells: NameCell[]): { joined: NamePair[]; ambiguous: NamePair[] } {
  const listPairs = (isMatch: (cell: NameCell) => boolean): NamePair[] =>
    listDistinctPairs(cells.filter(isMatch));
  const allPairs = listDistinctPairs(cells);
  const { isTwoPlayers, isInseparable } = createPairTests(
    allPairs,
    cells.flatMap(({ column, runs }) => (column.meaning === 'winners' ? [] : runs)),
    cells.flatMap(({ column, runs }) => (column.meaning === 'winners' ? runs : [])),
  );

  const surnameFirst = listPairs(({ column }) => column.meaning === 'surnameFirstList');
  const single = listPairs(({ column }) => !column.isList && column.meaning !== 'winners');
  const delimited = listPairs(({ evidence }) => evidence === 'delimited');
  const mayAllBeNames =
    isMostly(allPairs, isInseparable) &&
    listPairs(({ evidence }) => evidence !== 'none').some(isInseparable);
  return {
    joined: surnameFirst.concat(single.filter((pair) => !isTwoPlayers(pair))),
    ambiguous: delimited
      .filter((pair) => !isTwoPlayers(pair))
      .concat(mayAllBeNames ? allPairs.filter(isInseparable) : []),
  };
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

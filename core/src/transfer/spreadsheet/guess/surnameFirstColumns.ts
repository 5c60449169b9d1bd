import { isSingularHeader } from '../cells/headers';
import { createPairTests, listNamePairs } from '../cells/namePairs';
import { splitCommaRuns } from '../cells/names';
import { isMostly } from '../grid';
import { findColumn } from '../mapping';
import type { ColumnGuess } from './columnGuess';

/** `Smith, Ada; Jones, Ben` has the shape of two teams, so this takes evidence against teams. */
export function guessSurnameFirstColumns(columns: ColumnGuess[]): void {
  const listColumns = columns.filter(({ meaning }) => meaning === 'playerList');
  const candidates = listColumns.filter(
    (column) => isNumberedSeat(column) || column.cells.some(hasSharedSurname),
  );
  if (candidates.length === 0) return;

  const seatedRuns = columns
    .filter(({ meaning }) => meaning === 'playerList' || meaning === 'player')
    .flatMap(({ cells }) => cells.flatMap(splitCommaRuns));
  const winnerRuns = findColumn(columns, 'winners')?.cells.flatMap(splitCommaRuns) ?? [];
  const pairs = listNamePairs([...seatedRuns, ...winnerRuns]);
  if (!isMostly(pairs, createPairTests(pairs, seatedRuns, winnerRuns).isInseparable)) return;
  for (const column of candidates) column.meaning = 'surnameFirstList';
}

/** "Player 2" or "Player B", unlike "Players B". */
function isNumberedSeat({ header }: ColumnGuess): boolean {
  const noun = header.replace(/\d+$|[ _][A-F]$/, '');
  return noun !== header && isSingularHeader(noun);
}

/** As teams, `Smith, Ada; Smith, Bo` would seat Smith twice. */
function hasSharedSurname(cell: string): boolean {
  const pairs = listNamePairs(splitCommaRuns(cell).filter(({ length }) => length === 2));
  return new Set(pairs.map(({ firstKey }) => firstKey)).size < pairs.length;
}

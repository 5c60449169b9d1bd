import { getNameKey } from '../../../rules';
import { isGuestName } from '../cells/names';
import type { ColumnMeaning } from '../meanings';
import type { SheetRow } from './SheetRow';

/** The rows of one play: one row, or one for each player. */
export type PlayRows = [SheetRow, ...SheetRow[]];

interface RowGroup {
  rows: PlayRows;
  nameKeys: Set<string>;
}

export interface RowGrouper {
  /** The plays so far, in the order of their first rows. */
  plays: PlayRows[];
  addRow: (row: SheetRow) => void;
}

export const KEY_MEANINGS: ColumnMeaning[] = ['game', 'date', 'time', 'year', 'month', 'day'];

/** The first row that has a value for `meaning`, else the first row. */
export function findRowWith(rows: PlayRows, meaning: ColumnMeaning): SheetRow {
  return rows.length === 1 ? rows[0] : (rows.find((row) => row.getText(meaning)) ?? rows[0]);
}

/**
 * Groups rows that each hold one player. Rows of a play share an id, date and game, or leave them
 * blank below the first row. A player's second row in a group starts a rematch.
 */
export function createRowGrouper(): RowGrouper {
  const plays: PlayRows[] = [];
  const groupsByKey = new Map<string, RowGroup>();
  let previousKeyCells: string[] = [];

  function addRow(row: SheetRow): void {
    const ownCells = [row.getPlayId(), ...KEY_MEANINGS.map((meaning) => row.getText(meaning))].map(
      (cell) => cell.toLowerCase(),
    );
    const isContinuation = ownCells.every(
      (cell, index) => !cell || cell === previousKeyCells[index],
    );
    const keyCells = isContinuation ? previousKeyCells : ownCells;
    previousKeyCells = keyCells;

    const key = keyCells.join('\n');
    const name = row.getText('player');
    const nameKey = row.getText('playerId') || getNameKey(name);
    const group = groupsByKey.get(key);
    if (group && (isGuestName(name) || !group.nameKeys.has(nameKey))) {
      group.rows.push(row);
      group.nameKeys.add(nameKey);
      return;
    }
    const rows: PlayRows = [row];
    groupsByKey.set(key, { rows, nameKeys: new Set([nameKey]) });
    plays.push(rows);
  }

  return { plays, addRow };
}

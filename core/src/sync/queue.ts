import { getUnit, type LibraryState, type Transaction } from '../library';
import { getUnitKey, type RejectedUnit, type Unit, UNIT_TABLES, type UnitRef } from '../model';

/** Pending units that the server has not rejected, with plays after the records they refer to. */
export function listSendableUnits(state: LibraryState): Unit[] {
  const marks = [...state.pending.values()].filter(({ rejection }) => rejection === null);
  return UNIT_TABLES.flatMap((table) =>
    marks.filter((mark) => mark.table === table).flatMap((mark) => getUnit(state, mark) ?? []),
  );
}

export function listRejectedUnits({ pending }: LibraryState): RejectedUnit[] {
  const rejectedUnits: RejectedUnit[] = [];
  for (const { table, id, rejection } of pending.values()) {
    if (rejection !== null) rejectedUnits.push({ table, id, reason: rejection });
  }
  return rejectedUnits;
}

/** Marks a unit pending without changing its timestamps. */
export function enqueueUnit({ draft }: Transaction, { table, id }: UnitRef): void {
  draft.pending.set(getUnitKey({ table, id }), { table, id, rejection: null });
}

export function enqueueAllUnits(transaction: Transaction): void {
  const { state } = transaction;
  for (const table of UNIT_TABLES) {
    for (const id of state[table].keys()) {
      const isQueued = state.pending.get(getUnitKey({ table, id }))?.rejection === null;
      if (!isQueued) enqueueUnit(transaction, { table, id });
    }
  }
}

export function enqueueRejectedUnits(transaction: Transaction): void {
  for (const unit of listRejectedUnits(transaction.state)) enqueueUnit(transaction, unit);
}

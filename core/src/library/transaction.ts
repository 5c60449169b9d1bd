import { dequal } from 'dequal';
import type { Draft } from 'immer';

import {
  createUnit,
  getUnitKey,
  getUnitRef,
  type Unit,
  UNIT_SCHEMAS,
  type UnitRecords,
  type UnitRef,
  type UnitTable,
} from '../model';
import { type ChangeOrigin, createKeptPlay } from './keptPlay';
import type { LibraryView } from './LibraryView';
import type { DeviceSingletons, LibraryState, UnitMaps } from './state';

/** Maps are mutated, never reassigned, so that each immer patch names one storage key. */
type LibraryDraft = Readonly<Omit<Draft<LibraryState>, keyof DeviceSingletons>> &
  Draft<DeviceSingletons>;

/** Commands read `state` and `view`, which predate the transaction, and write to `draft`. */
export interface Transaction {
  readonly state: LibraryState;
  readonly view: LibraryView;
  readonly draft: LibraryDraft;
  readonly nowMs: number;
}

/** Stores `unit` with its own timestamps. It becomes pending if `origin` is this device. */
export function putUnit(transaction: Transaction, unit: Unit, origin: ChangeOrigin): void {
  const { state, draft, nowMs } = transaction;
  const { table, id } = getUnitRef(unit);
  const key = getUnitKey({ table, id });

  if (origin === 'device') draft.pending.set(key, { table, id, rejection: null });
  else draft.pending.delete(key);

  if (dequal(state[table].get(id), unit.record)) return;
  const records: Map<string, Unit['record']> = draft[table];
  // immer searches each new value for nested drafts, unless the value is frozen.
  records.set(id, Object.freeze(unit.record));

  if (unit.table !== 'plays') return;
  const previousPlay = state.plays.get(id);
  const keptPlay = previousPlay && createKeptPlay(previousPlay, unit.record, origin, nowMs);
  if (keptPlay) draft.keptPlays.set(keptPlay.id, keptPlay);
}

/** Removes a unit from this device without a tombstone, so the removal does not sync. */
export function removeUnit({ draft }: Transaction, ref: UnitRef): void {
  draft[ref.table].delete(ref.id);
  draft.pending.delete(getUnitKey(ref));
}

/**
 * A local edit: creates the unit or overlays `fields` on it, then validates, timestamps and queues
 * it. An edit that changes no field writes nothing.
 */
export function editUnit<Table extends UnitTable>(
  transaction: Transaction,
  table: Table,
  fields: Partial<UnitRecords[Table]> & { id: string },
): void {
  const stored: UnitMaps = transaction.state;
  const previous = stored[table].get(fields.id);
  // An edit must beat the version that it replaces, even if that came from a faster clock.
  const minUpdatedAtMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(transaction.nowMs, minUpdatedAtMs)).toISOString();
  const record = UNIT_SCHEMAS[table].parse({ ...previous, ...fields, updatedAt });

  if (previous && dequal(previous, { ...record, updatedAt: previous.updatedAt })) return;
  putUnit(transaction, createUnit(table, record), 'device');
}

export function getTimestamp({ nowMs }: Transaction): string {
  return new Date(nowMs).toISOString();
}

import { castDraft, type Draft } from 'immer';

import { createUnit, type Unit } from '../model';
import { createEmptyState, type LibraryState } from './state';
import { UnsupportedStorageVersionError } from './storage';
import {
  DEVICE_MAP_SCHEMAS,
  DEVICE_SINGLETON_SCHEMAS,
  parseStorageKey,
  serializeValue,
  STORAGE_VERSION,
  STORAGE_VERSION_KEY,
  type StoredUnit,
} from './storageFormat';

export interface LoadedState {
  state: LibraryState;
  /** Writes that make the storage match `state`: the version, and moves into quarantine. */
  deferredWrites: Map<string, string | null>;
}

/** Parses and checks `storedValues`, and adds them to `state`. */
export function loadState(
  storedValues: ReadonlyMap<string, string>,
  state = castDraft(createEmptyState()),
): LoadedState {
  const storedVersion = storedValues.get(STORAGE_VERSION_KEY);
  if (storedVersion !== undefined && storedVersion !== STORAGE_VERSION) {
    throw new UnsupportedStorageVersionError(storedVersion);
  }

  const deferredWrites = new Map<string, string | null>();
  if (storedVersion === undefined) deferredWrites.set(STORAGE_VERSION_KEY, STORAGE_VERSION);

  for (const [key, text] of storedValues) {
    if (key === STORAGE_VERSION_KEY) continue;
    try {
      loadValue(state, key, JSON.parse(text));
    } catch {
      const quarantineKey = `quarantined/${key}`;
      state.quarantined.set(key, text);
      deferredWrites.set(key, null).set(quarantineKey, serializeValue(state, quarantineKey));
    }
  }
  return { state, deferredWrites };
}

function loadValue(state: Draft<LibraryState>, key: string, value: unknown): void {
  const address = parseStorageKey(key);
  switch (address.kind) {
    case 'singleton':
      Object.assign(state, { [address.name]: DEVICE_SINGLETON_SCHEMAS[address.name].parse(value) });
      return;
    case 'map-entry': {
      const entries: Map<string, unknown> = state[address.name];
      entries.set(address.id, DEVICE_MAP_SCHEMAS[address.name].parse(value));
      return;
    }
    case 'unit': {
      const { table, id } = address.ref;
      const { record, pending } = value as StoredUnit;
      if (record.id !== id || !isUnitIntact(createUnit(table, record))) {
        throw new Error(`Corrupt unit at storage key ${key}`);
      }
      const records: Map<string, Unit['record']> = state[table];
      records.set(record.id, record);
      if (pending) state.pending.set(key, { table, id: record.id, rejection: pending.rejection });
    }
  }
}

/** Units passed their schema when written, so start-up checks only for structural corruption. */
function isUnitIntact({ table, record }: Unit): boolean {
  const hasUnitFields =
    typeof record.updatedAt === 'string' &&
    'deletedAt' in record &&
    Array.isArray(record.sourceIds);
  if (table !== 'plays') return hasUnitFields && typeof record.name === 'string';
  return (
    hasUnitFields &&
    typeof record.gameId === 'string' &&
    !Number.isNaN(Date.parse(record.playedAt)) &&
    Array.isArray(record.expansionIds) &&
    record.participants.every(({ id }) => typeof id === 'string')
  );
}

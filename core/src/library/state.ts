import {
  createUnit,
  type Unit,
  UNIT_TABLES,
  type UnitRecords,
  type UnitRef,
  type UnitTable,
} from '../model';
import type { KeptPlay } from './keptPlay';
import type { PlayDraft } from './playDraft';
import { type Preferences, preferencesSchema } from './preferences';
import { type SyncState, syncStateSchema } from './syncState';

/** Marks a unit whose current version the server has not acknowledged. */
export interface PendingMark extends UnitRef {
  /** Why the server rejected this version, or null if it has not. */
  rejection: string | null;
}

/** Every unit as stored, by id, including deleted and merged ones. */
export type UnitMaps = { [Table in UnitTable]: ReadonlyMap<string, UnitRecords[Table]> };

/** Data that stays on the device, stored one value for each entry. */
export interface DeviceMaps {
  drafts: ReadonlyMap<string, PlayDraft>;
  keptPlays: ReadonlyMap<string, KeptPlay>;
  /** Cover photo keys by game id. */
  covers: ReadonlyMap<string, string>;
  /** Stored values that could not be read, by their original storage key. */
  quarantined: ReadonlyMap<string, string>;
}

export interface DeviceSingletons {
  syncState: SyncState;
  preferences: Preferences;
}

export interface LibraryState extends UnitMaps, DeviceMaps, DeviceSingletons {
  /** The sync queue, by unit key. */
  pending: ReadonlyMap<string, PendingMark>;
}

export function createEmptyState(): LibraryState {
  return {
    games: new Map(),
    expansions: new Map(),
    players: new Map(),
    plays: new Map(),
    pending: new Map(),
    drafts: new Map(),
    keptPlays: new Map(),
    covers: new Map(),
    quarantined: new Map(),
    syncState: syncStateSchema.parse({}),
    preferences: preferencesSchema.parse({}),
  };
}

export function getUnit(state: UnitMaps, { table, id }: UnitRef): Unit | undefined {
  const record = state[table].get(id);
  return record && createUnit(table, record);
}

export function listUnits(state: UnitMaps): Unit[] {
  return UNIT_TABLES.flatMap((table) =>
    [...state[table].values()].map((record) => createUnit(table, record)),
  );
}

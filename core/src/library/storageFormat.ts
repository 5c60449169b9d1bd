import * as z from 'zod';

import { type Unit, UNIT_TABLES, type UnitRef, type UnitTable } from '../model';
import { keptPlaySchema } from './keptPlay';
import { playDraftSchema } from './playDraft';
import { preferencesSchema } from './preferences';
import type { DeviceMaps, DeviceSingletons, LibraryState } from './state';
import { syncStateSchema } from './syncState';

export const STORAGE_VERSION_KEY = 'version';
export const STORAGE_VERSION = '1';

/** A unit shares one stored value with its pending mark, so the two cannot disagree. */
export interface StoredUnit {
  record: Unit['record'];
  pending: { rejection: string | null } | null;
}

export const DEVICE_MAP_SCHEMAS = {
  drafts: playDraftSchema,
  keptPlays: keptPlaySchema,
  covers: z.string(),
  quarantined: z.string(),
} satisfies Record<keyof DeviceMaps, z.ZodType>;

export const DEVICE_SINGLETON_SCHEMAS = {
  syncState: syncStateSchema,
  preferences: preferencesSchema,
} satisfies Record<keyof DeviceSingletons, z.ZodType>;

const TABLES_BY_KEY_PREFIX: ReadonlyMap<string, UnitTable> = new Map(
  UNIT_TABLES.map((table) => [`${table}/`, table]),
);

export type StorageAddress =
  | { kind: 'unit'; ref: UnitRef }
  | { kind: 'map-entry'; name: keyof DeviceMaps; id: string }
  | { kind: 'singleton'; name: keyof DeviceSingletons };

/** A key is a `LibraryState` property name, followed by `/<id>` for a map entry. */
export function parseStorageKey(key: string): StorageAddress {
  const ref = parseUnitKey(key);
  if (ref) return { kind: 'unit', ref };
  if (isKeyOf(DEVICE_SINGLETON_SCHEMAS, key)) return { kind: 'singleton', name: key };

  const separatorIndex = key.indexOf('/');
  const name = key.slice(0, separatorIndex);
  if (separatorIndex === -1 || !isKeyOf(DEVICE_MAP_SCHEMAS, name)) {
    throw new Error(`Unknown storage key: ${key}`);
  }
  return { kind: 'map-entry', name, id: key.slice(separatorIndex + 1) };
}

/** The inverse of `getUnitKey`, or null if `key` is not a unit's. */
export function parseUnitKey(key: string): UnitRef | null {
  const idIndex = key.indexOf('/') + 1;
  const table = TABLES_BY_KEY_PREFIX.get(key.slice(0, idIndex));
  return table ? { table, id: key.slice(idIndex) } : null;
}

/** The value that `key` has in `state`, or null if `state` has no such entry. */
export function serializeValue(state: LibraryState, key: string): string | null {
  const value = selectValue(state, key);
  return value === undefined ? null : JSON.stringify(value);
}

function selectValue(state: LibraryState, key: string): unknown {
  const address = parseStorageKey(key);
  if (address.kind === 'singleton') return state[address.name];
  if (address.kind === 'map-entry') return state[address.name].get(address.id);

  const record = state[address.ref.table].get(address.ref.id);
  if (!record) return undefined;
  const mark = state.pending.get(key);
  return { record, pending: mark ? { rejection: mark.rejection } : null } satisfies StoredUnit;
}

function isKeyOf<Key extends string>(object: Record<Key, unknown>, key: string): key is Key {
  return Object.hasOwn(object, key);
}

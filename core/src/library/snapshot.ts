import { castDraft, type Draft } from 'immer';

import {
  getUnitKey,
  type Participant,
  type Play,
  type Unit,
  UNIT_TABLES,
  type UnitTable,
} from '../model';
import { type ColumnTable, decodeColumns, encodeColumns } from './columns';
import { type LoadedState, loadState } from './loadState';
import { createEmptyState, type LibraryState } from './state';
import type { Snapshot } from './storage';
import { parseUnitKey, STORAGE_VERSION } from './storageFormat';

const PAGE_LAYOUT_VERSION = 1;

/** Pages that were created under another version must be discarded. */
export const SNAPSHOT_VERSION = `${STORAGE_VERSION}.${PAGE_LAYOUT_VERSION}`;

interface SnapshotPage {
  /** Units that have been parsed and checked. */
  unitGroups: UnitGroup[];
  /** Everything else as it is stored, corrupt units included. */
  otherValues: Map<string, string>;
}

type UnitGroup = EncodedRecords & {
  /** For each record, the `rejection` of its pending mark, or undefined if it has no mark. */
  rejections: (string | null | undefined)[];
};

type EncodedRecords =
  { table: Exclude<UnitTable, 'plays'>; records: ColumnTable<Unit['record']> } | EncodedPlays;

interface EncodedPlays {
  table: 'plays';
  records: ColumnTable<Play>;
  participants: ColumnTable<Participant>;
  participantCounts: number[];
}

/** Converts some of the stored values to a form that is quick to load after a structured clone. */
export function createSnapshotPage(storedValues: ReadonlyMap<string, string>): unknown {
  const { state } = loadState(storedValues);
  const page: SnapshotPage = { unitGroups: [], otherValues: new Map(storedValues) };
  for (const table of UNIT_TABLES) {
    const keys = [...state[table].keys()].map((id) => getUnitKey({ table, id }));
    if (keys.length === 0) continue;
    const rejections = keys.map((key) => state.pending.get(key)?.rejection);
    page.unitGroups.push({ ...encodeRecords(state, table), rejections });
    for (const key of keys) page.otherValues.delete(key);
  }
  return page;
}

/** Equals `loadState` of the current stored values. */
export function loadSnapshot({ pages, laterWrites }: Snapshot): LoadedState {
  const state = castDraft(createEmptyState());
  const otherValues = new Map<string, string>();
  for (const page of pages as readonly SnapshotPage[]) {
    for (const group of page.unitGroups) loadUnitGroup(state, group);
    for (const [key, text] of page.otherValues) otherValues.set(key, text);
  }

  for (const [key, text] of laterWrites) {
    const ref = parseUnitKey(key);
    if (ref) state[ref.table].delete(ref.id);
    state.pending.delete(key);
    if (text === null) otherValues.delete(key);
    else otherValues.set(key, text);
  }
  return loadState(otherValues, state);
}

function loadUnitGroup(state: Draft<LibraryState>, group: UnitGroup): void {
  const { table, rejections } = group;
  const recordsById: Map<string, Unit['record']> = state[table];
  decodeRecords(group).forEach((record, index) => {
    recordsById.set(record.id, record);
    const rejection = rejections[index];
    if (rejection === undefined) return;
    const mark = { table, id: record.id, rejection };
    state.pending.set(getUnitKey(mark), mark);
  });
}

function encodeRecords(state: LibraryState, table: UnitTable): EncodedRecords {
  if (table !== 'plays') {
    return { table, records: encodeColumns<Unit['record']>([...state[table].values()]) };
  }
  const plays = [...state.plays.values()];
  return {
    table,
    records: encodeColumns<Play>(plays.map((play) => ({ ...play, participants: [] }))),
    participants: encodeColumns(plays.flatMap((play) => play.participants)),
    participantCounts: plays.map((play) => play.participants.length),
  };
}

function decodeRecords(encoded: EncodedRecords): Unit['record'][] {
  if (encoded.table !== 'plays') return decodeColumns(encoded.records);
  const plays = decodeColumns(encoded.records);
  const participants = decodeColumns(encoded.participants);
  let startIndex = 0;
  plays.forEach((play, playIndex) => {
    const endIndex = startIndex + (encoded.participantCounts[playIndex] ?? 0);
    play.participants = participants.slice(startIndex, endIndex);
    startIndex = endIndex;
  });
  return plays;
}

import { enableMapSet, enablePatches, Immer, type Patch } from 'immer';
import pLimit from 'p-limit';

import type { UnitRef } from '../model';
import { LibraryView } from './LibraryView';
import { type LoadedState, loadState } from './loadState';
import { loadSnapshot } from './snapshot';
import type { LibraryState } from './state';
import { type KeyValueStorage, type ProgressListener, StorageWriteError } from './storage';
import { DEVICE_SINGLETON_SCHEMAS, parseStorageKey, serializeValue } from './storageFormat';
import type { Transaction } from './transaction';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

export interface LibraryServices {
  storage: KeyValueStorage;
  clock: Clock;
}

export interface LibraryChange {
  previousState: LibraryState;
  state: LibraryState;
  /** Units whose record was added, replaced or removed. */
  changedUnits: readonly UnitRef[];
}

export interface Library {
  getState: () => LibraryState;
  getView: () => LibraryView;
  subscribe: (listener: (change: LibraryChange) => void) => () => void;
  /**
   * Runs `command` after every earlier transaction, writes what it changed as one batch, and only
   * then publishes the new state. On a `StorageWriteError` nothing has changed.
   */
  transact: <Value>(
    command: (transaction: Transaction) => Value,
    onProgress?: ProgressListener,
  ) => Promise<Value>;
}

/** Reads the storage without writing to it, so a full device can still open and export. */
export async function openLibrary({ storage, clock }: LibraryServices): Promise<Library> {
  enableMapSet();
  enablePatches();
  // Auto-freezing would walk the whole library on each save.
  const immer = new Immer({ autoFreeze: false });
  const runExclusively = pLimit(1);
  const listeners = new Set<(change: LibraryChange) => void>();

  const { state: initialState, deferredWrites } = await readState(storage);
  let state = initialState;
  let view = LibraryView.create(state);

  async function runTransaction<Value>(
    command: (transaction: Transaction) => Value,
    onProgress?: ProgressListener,
  ): Promise<Value> {
    let value!: Value;
    const [nextState, patches] = immer.produceWithPatches(state, (draft) => {
      value = command({ state, view, draft, nowMs: clock.now() });
    });
    const changedKeys = [...new Set(patches.map(getStorageKey))];
    if (changedKeys.length === 0) return value;

    const batch = new Map(deferredWrites);
    for (const key of changedKeys) batch.set(key, serializeValue(nextState, key));
    try {
      await storage.write(batch, onProgress);
    } catch (error) {
      throw new StorageWriteError(error);
    }
    deferredWrites.clear();
    publishState(nextState, changedKeys);
    return value;
  }

  function publishState(nextState: LibraryState, changedKeys: readonly string[]): void {
    const previousState = state;
    const changedUnits = changedKeys
      .map(parseStorageKey)
      .flatMap((address) => (address.kind === 'unit' ? address.ref : []))
      .filter(({ table, id }) => previousState[table].get(id) !== nextState[table].get(id));

    state = nextState;
    if (changedUnits.length > 0) {
      const changedPlays = changedUnits.filter(({ table }) => table === 'plays');
      view = view.update(state, new Set(changedPlays.map(({ id }) => id)));
    }
    for (const listener of listeners) listener({ previousState, state, changedUnits });
  }

  return {
    getState: () => state,
    getView: () => view,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    transact: (command, onProgress) => runExclusively(() => runTransaction(command, onProgress)),
  };
}

async function readState(storage: KeyValueStorage): Promise<LoadedState> {
  try {
    const snapshot = await storage.readSnapshot?.();
    if (snapshot) return loadSnapshot(snapshot);
  } catch {
    // A snapshot is only a cache. An error that is not the snapshot's own recurs below.
  }
  return loadState(await storage.readAll());
}

function getStorageKey({ path }: Patch): string {
  const [name = '', id = ''] = path.map(String);
  if (name in DEVICE_SINGLETON_SCHEMAS) return name;
  // A pending mark is keyed by its unit's storage key and stored inside that value.
  return name === 'pending' ? id : `${name}/${id}`;
}

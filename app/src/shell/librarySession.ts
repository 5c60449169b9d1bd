import {
  type KeyValueStorage,
  type Library,
  type LibraryServices,
  openLibrary,
  removeExpiredKeptPlays,
  UnsupportedStorageVersionError,
} from '@tracker/core/library';

import { acquireLibraryLock } from '../platform/libraryLock';
import { StorageLossError } from '../platform/storage.types';

export type LibrarySessionState =
  | { status: 'loading' }
  | { status: 'ready'; library: Library }
  | { status: 'locked' }
  | { status: 'newer-version' }
  | { status: 'data-lost'; error: StorageLossError }
  | { status: 'unavailable'; error: unknown };

export interface LibrarySession {
  getState: () => LibrarySessionState;
  subscribe: (listener: () => void) => () => void;
  /** Loads the library again, taking it from another browser tab or accepting a reported loss. */
  reopen: () => void;
}

/** Starts to open the library. It outlives the React tree, which Android may mount again. */
export function startLibrarySession({ storage, clock }: LibraryServices): LibrarySession {
  const listeners = new Set<() => void>();
  let state: LibrarySessionState = { status: 'loading' };
  /** The storage as seen under the current lock; null while this instance holds none. */
  let lockedStorage: KeyValueStorage | null = null;

  function setState(nextState: LibrarySessionState): void {
    state = nextState;
    for (const listener of listeners) listener();
  }

  function handleLockStolen(): void {
    lockedStorage = null;
    setState({ status: 'locked' });
  }

  async function acquireStorage(shouldSteal: boolean): Promise<KeyValueStorage | null> {
    if (!(await acquireLibraryLock({ shouldSteal, onStolen: handleLockStolen }))) return null;
    // A library that has lost the lock is stale, and must not overwrite the new holder's data.
    const fencedStorage: KeyValueStorage = {
      ...storage,
      async write(batch, onProgress) {
        if (lockedStorage !== fencedStorage) throw new Error('The library lock is no longer held');
        await storage.write(batch, onProgress);
      },
    };
    return fencedStorage;
  }

  async function loadLibrary({
    shouldSteal,
  }: {
    shouldSteal: boolean;
  }): Promise<LibrarySessionState> {
    const heldStorage = (lockedStorage ??= await acquireStorage(shouldSteal));
    if (!heldStorage) return { status: 'locked' };
    const library = await openLibrary({ storage: heldStorage, clock });
    if (lockedStorage !== heldStorage) return { status: 'locked' };
    // Expired plays are already hidden, so a failed write only postpones their removal.
    library.transact(removeExpiredKeptPlays).catch(() => undefined);
    return { status: 'ready', library };
  }

  async function reloadLibrary(): Promise<LibrarySessionState> {
    if (state.status === 'data-lost') state.error.acceptLoss();
    setState({ status: 'loading' });
    return loadLibrary({ shouldSteal: true });
  }

  function publishOutcome(loading: Promise<LibrarySessionState>): void {
    void loading.catch(getFailureState).then(setState);
  }

  publishOutcome(loadLibrary({ shouldSteal: false }));
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reopen: () => publishOutcome(reloadLibrary()),
  };
}

function getFailureState(error: unknown): LibrarySessionState {
  if (error instanceof UnsupportedStorageVersionError) return { status: 'newer-version' };
  if (error instanceof StorageLossError) return { status: 'data-lost', error };
  return { status: 'unavailable', error };
}

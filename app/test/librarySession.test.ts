import { clearLibrary, StorageWriteError } from '@tracker/core/library';
import { openTestLibrary } from '@tracker/core/testing';

import { acquireLibraryLock } from '../src/platform/libraryLock';
import { type LibrarySession, startLibrarySession } from '../src/shell/librarySession';
import { records } from './support/records';

jest.mock('../src/platform/libraryLock', () => ({ acquireLibraryLock: jest.fn(async () => true) }));

async function waitForLibrary(session: LibrarySession) {
  await new Promise<void>((resolve) => session.subscribe(resolve));
  const state = session.getState();
  if (state.status !== 'ready') throw new Error(`Expected status "ready", got "${state.status}"`);
  return state.library;
}

async function startSessionAndLoseLock() {
  const session = startLibrarySession(await openTestLibrary(records));
  const staleLibrary = await waitForLibrary(session);
  jest.mocked(acquireLibraryLock).mock.lastCall?.[0].onStolen();
  return { session, staleLibrary };
}

test('a library cannot write after its lock is stolen', async () => {
  const { staleLibrary } = await startSessionAndLoseLock();
  await expect(staleLibrary.transact(clearLibrary)).rejects.toThrow(StorageWriteError);
});

test('a stale library cannot write after the lock is regained', async () => {
  const { session, staleLibrary } = await startSessionAndLoseLock();
  session.reopen();
  await waitForLibrary(session);
  await expect(staleLibrary.transact(clearLibrary)).rejects.toThrow(StorageWriteError);
});

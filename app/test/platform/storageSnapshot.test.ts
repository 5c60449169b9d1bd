import 'fake-indexeddb/auto';

import { openLibrary } from '@tracker/core/library';
import { createTestClock } from '@tracker/core/testing';
import { IDBFactory } from 'fake-indexeddb';

import { createStorage } from '../../src/platform/storage.web';
import { openDatabase } from '../../src/platform/storageDatabase';
import { MIN_SNAPSHOT_ENTRY_COUNT, writeSnapshot } from '../../src/platform/storageSnapshot';

const gameIds = Array.from({ length: MIN_SNAPSHOT_ENTRY_COUNT }, (_, index) => String(index));
const createCovers = (photoKey) => Object.fromEntries(gameIds.map((id) => [id, photoKey]));

/** Covers are the simplest stored values: a photo key for each game id. Null deletes one. */
function createBatch(covers: Record<string, string | null>) {
  return new Map(
    Object.entries(covers).map(([id, key]) => [`covers/${id}`, key && JSON.stringify(key)]),
  );
}

async function createLargeStorage() {
  Object.assign(globalThis, { indexedDB: new IDBFactory(), isSecureContext: false });
  const storage = createStorage();
  await storage.write(createBatch(createCovers('old')));
  return { storage, database: await openDatabase() };
}

async function createStorageWithSnapshot() {
  const { storage, database } = await createLargeStorage();
  await writeSnapshot(database);
  return { storage, database };
}

async function readCoversFromSnapshot() {
  const readAll = () => Promise.reject(new Error('The snapshot was not used'));
  const storage = { ...createStorage(), readAll };
  const library = await openLibrary({ storage, clock: createTestClock() });
  return Object.fromEntries(library.getState().covers);
}

// The storage's own timeout must not start a snapshot in the middle of a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test('a snapshot reads with the edits, additions and deletions made after it', async () => {
  const { storage } = await createStorageWithSnapshot();

  await storage.write(createBatch({ 0: 'new', 1: null, added: 'new' }));

  const expected = { ...createCovers('old'), 0: 'new', 1: undefined, added: 'new' };
  expect(await readCoversFromSnapshot()).toEqual(expected);
});

test('a snapshot includes the writes made between its pages', async () => {
  const { storage, database } = await createLargeStorage();
  const writing = writeSnapshot(database);

  // '0' is on the first page and '999' on the last.
  for (const key of ['first', 'second', 'third']) {
    await storage.write(createBatch({ 0: key, 999: key }));
  }
  await writing;

  const expected = { ...createCovers('old'), 0: 'third', 999: 'third' };
  expect(await readCoversFromSnapshot()).toEqual(expected);
});

test('an interrupted snapshot is not read', async () => {
  const { storage, database } = await createLargeStorage();
  const writing = writeSnapshot(database);

  database.close();

  await expect(writing).rejects.toBeDefined();
  expect(await storage.readSnapshot()).toBeNull();
});

test('a snapshot that exceeds the quota releases the space of its pages', async () => {
  const { database } = await createLargeStorage();
  const { put } = IDBObjectStore.prototype;
  const putSpy = jest.spyOn(IDBObjectStore.prototype, 'put');
  putSpy.mockImplementation(function (this: IDBObjectStore, value, key) {
    if (key === 1) throw new Error('QuotaExceededError');
    return put.call(this, value, key);
  });

  await expect(writeSnapshot(database)).rejects.toThrow('QuotaExceededError');
  putSpy.mockRestore();

  expect(await database.count('snapshot')).toBe(0);
});

test('deleting every value leaves no copy in the snapshot', async () => {
  const { storage, database } = await createStorageWithSnapshot();
  await storage.write(createBatch(createCovers(null)));
  expect(await database.count('snapshot')).toBe(0);
});

test('a snapshot with a missing page is not read', async () => {
  const { storage, database } = await createStorageWithSnapshot();
  await database.delete('snapshot', 1);
  expect(await storage.readSnapshot()).toBeNull();
});

test('a damaged snapshot is replaced by the next one', async () => {
  const { database } = await createStorageWithSnapshot();
  await database.put('snapshot', 'corrupt', 1);
  await writeSnapshot(database);
  expect(await readCoversFromSnapshot()).toEqual(createCovers('old'));
});

describe('after release 1.0.0 has used the database', () => {
  async function writeRelease1Snapshot(database) {
    await database.put('snapshot', await database.getAllKeys('values'), 'keys');
    await database.put('snapshot', await database.getAll('values'), 'values');
    await database.put('snapshot', [], 'staleKeys');
  }

  test('its writes are read with the snapshot', async () => {
    const { database } = await createStorageWithSnapshot();
    await database.put('values', '"new"', 'covers/0');
    await database.put('snapshot', ['covers/0'], 'staleKeys');
    expect(await readCoversFromSnapshot()).toEqual({ ...createCovers('old'), 0: 'new' });
  });

  test('its snapshot invalidates the pages', async () => {
    const { storage, database } = await createStorageWithSnapshot();
    await writeRelease1Snapshot(database);
    expect(await storage.readSnapshot()).toBeNull();
  });

  test('its snapshot is removed by the next one', async () => {
    const { database } = await createLargeStorage();
    await writeRelease1Snapshot(database);
    await writeSnapshot(database);
    expect(await database.get('snapshot', 'values')).toBeUndefined();
  });
});

import 'fake-indexeddb/auto';

import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';

import { createStorage } from '../../src/platform/storage.web';
import {
  MIN_SNAPSHOT_ENTRY_COUNT,
  readFromSnapshot,
  writeSnapshot,
} from '../../src/platform/storageSnapshot';

const keys = Array.from({ length: MIN_SNAPSHOT_ENTRY_COUNT }, (_, index) => `key ${index}`);
const createBatch = (value) => new Map(keys.map((key) => [key, value]));

async function createStorageWithSnapshot() {
  Object.assign(globalThis, { indexedDB: new IDBFactory(), isSecureContext: false });
  const storage = createStorage();
  await storage.write(createBatch('old'));
  const database = await openDB('library');
  await writeSnapshot(database);
  return { storage, database };
}

test('a snapshot reads with the edits, additions and deletions made after it', async () => {
  const { storage, database } = await createStorageWithSnapshot();

  await storage.write(new Map(Object.entries({ 'key 0': 'new', 'key 1': null, added: 'new' })));

  const expected = createBatch('old').set('key 0', 'new').set('added', 'new');
  expected.delete('key 1');
  expect(await readFromSnapshot(database)).toEqual(expected);
});

test('deleting every value leaves no copy in the snapshot', async () => {
  const { storage, database } = await createStorageWithSnapshot();

  await storage.write(createBatch(null));

  expect(await database.count('snapshot')).toBe(0);
});

test('the values are read without a damaged snapshot', async () => {
  const { storage, database } = await createStorageWithSnapshot();

  await database.delete('snapshot', 'values');

  expect(await storage.readAll()).toEqual(createBatch('old'));
});

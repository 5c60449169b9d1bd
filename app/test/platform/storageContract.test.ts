import 'fake-indexeddb/auto';

import { IDBFactory } from 'fake-indexeddb';

import { createStorage as createMmkvStorage } from '../../src/platform/storage';
import { createStorage as createIndexedDbStorage } from '../../src/platform/storage.web';
import { ENTRIES_PER_CHUNK } from '../../src/platform/storageChunks';
import { installMmkvDisk } from '../support/mmkvDisk';

const persist = jest.fn(async () => true);

function installIndexedDbDisk() {
  Object.assign(globalThis, {
    indexedDB: new IDBFactory(),
    isSecureContext: true,
    navigator: { storage: { persist } },
  });
  const disk = { remainingWriteCount: Infinity };
  IDBObjectStore.prototype.put = function (value, key) {
    if (disk.remainingWriteCount === 0) throw new DOMException('Full', 'QuotaExceededError');
    disk.remainingWriteCount -= 1;
    return originalPut.call(this, value, key);
  };
  return disk;
}

const originalPut = IDBObjectStore.prototype.put;

function createBatch(values: Record<string, string | null>) {
  return new Map(Object.entries(values));
}

const LARGE_BATCH = new Map(
  Array.from({ length: 4 * ENTRIES_PER_CHUNK }, (_, index) => [`plays/${index}`, `${index}`]),
);

describe.each([
  { name: 'MMKV', createStorage: createMmkvStorage, installDisk: installMmkvDisk },
  { name: 'IndexedDB', createStorage: createIndexedDbStorage, installDisk: installIndexedDbDisk },
])('$name storage', ({ createStorage, installDisk }) => {
  let disk: { remainingWriteCount: number };

  beforeEach(() => {
    disk = installDisk();
  });

  test('starts empty', async () => {
    expect(await createStorage().readAll()).toEqual(new Map());
  });

  test('keeps values across a restart', async () => {
    const batch = createBatch({ empty: '', unicode: 'Orléans 🎲', json: '{"a":"\\n"}' });
    await createStorage().write(batch);
    expect(await createStorage().readAll()).toEqual(batch);
  });

  test('overwrites and deletes only the keys in the batch', async () => {
    const storage = createStorage();
    await storage.write(createBatch({ a: '1', b: '2', c: '3' }));
    await storage.write(createBatch({ a: '4', b: null, absent: null }));
    expect(await storage.readAll()).toEqual(createBatch({ a: '4', c: '3' }));
  });

  test('rejects a single write on a full disk', async () => {
    disk.remainingWriteCount = 0;
    await expect(createStorage().write(createBatch({ a: '1' }))).rejects.toBeDefined();
  });

  test('keeps nothing of a batch that fails after several chunks', async () => {
    const storage = createStorage();
    await storage.write(createBatch({ 'plays/0': 'original' }));
    disk.remainingWriteCount = 3 * ENTRIES_PER_CHUNK;
    await expect(storage.write(LARGE_BATCH)).rejects.toBeDefined();
    expect(await storage.readAll()).toEqual(createBatch({ 'plays/0': 'original' }));
  });

  test('accepts writes again once there is space', async () => {
    const storage = createStorage();
    disk.remainingWriteCount = ENTRIES_PER_CHUNK;
    await expect(storage.write(LARGE_BATCH)).rejects.toBeDefined();
    disk.remainingWriteCount = Infinity;
    await storage.write(createBatch({ 'plays/1': 'later' }));
    expect(await createStorage().readAll()).toEqual(createBatch({ 'plays/1': 'later' }));
  });

  test('reports progress after each chunk', async () => {
    const fractions: number[] = [];
    await createStorage().write(LARGE_BATCH, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('yields to the event loop during a large batch', async () => {
    const events: (number | 'task')[] = [];
    await createStorage().write(LARGE_BATCH, (fraction) => {
      if (events.length === 0) setImmediate(() => events.push('task'));
      events.push(fraction);
    });
    expect(events.slice(0, -1)).toContain('task');
  });
});

test('IndexedDB storage requests persistence once, after the first write', async () => {
  installIndexedDbDisk();
  persist.mockClear();
  const storage = createIndexedDbStorage();
  await storage.readAll();
  expect(persist).not.toHaveBeenCalled();
  await storage.write(createBatch({ a: '1' }));
  await storage.write(createBatch({ a: '2' }));
  expect(persist).toHaveBeenCalledTimes(1);
});

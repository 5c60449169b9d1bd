import { createMMKV } from 'react-native-mmkv';

import { createStorage } from '../../src/platform/storage';
import { ENTRIES_PER_CHUNK } from '../../src/platform/storageChunks';
import { WRITE_COUNT_KEY } from '../../src/platform/storageLoss';
import { installMmkvDisk } from '../support/mmkvDisk';

const ADDED_ENTRIES = Array.from(
  { length: ENTRIES_PER_CHUNK },
  (_, index) => [`added/${index}`, 'new'] as const,
);
const INITIAL_VALUES = { kept: 'old', edited: 'old', deleted: 'old' };
const BATCH = new Map<string, string | null>([
  ['edited', 'new'],
  ...ADDED_ENTRIES,
  ['deleted', null],
]);
const FINAL_VALUES = { kept: 'old', edited: 'new', ...Object.fromEntries(ADDED_ENTRIES) };

/** Every write from the start to within the first chunk, and from there to past the clean-up. */
const INTERRUPTION_POINTS = [0, ENTRIES_PER_CHUNK].flatMap((start) =>
  Array.from({ length: 11 }, (_, offset) => start + offset),
);

async function readValues() {
  return Object.fromEntries(await createStorage().readAll());
}

async function interruptBatch(writeCount: number) {
  const disk = installMmkvDisk();
  await createStorage().write(new Map(Object.entries(INITIAL_VALUES)));
  disk.remainingWriteCount = writeCount;
  const expectedValues = await createStorage()
    .write(BATCH)
    .then(
      () => FINAL_VALUES,
      () => INITIAL_VALUES,
    );
  return { disk, expectedValues };
}

describe.each(INTERRUPTION_POINTS)('a batch interrupted after %i writes', (writeCount) => {
  test('reads as complete if it resolved and as absent if it rejected', async () => {
    const { expectedValues } = await interruptBatch(writeCount);
    expect(await readValues()).toEqual(expectedValues);
  });

  test('is cleaned up by the next write', async () => {
    const { disk, expectedValues } = await interruptBatch(writeCount);
    disk.remainingWriteCount = Infinity;
    await createStorage().write(new Map([['edited', 'newest']]));
    const rawKeys = disk.mmkv.getAllKeys().filter((key) => key !== WRITE_COUNT_KEY);
    const rawEntries = rawKeys.map((key) => [key, disk.mmkv.getString(key)]);
    expect(Object.fromEntries(rawEntries)).toEqual({ ...expectedValues, edited: 'newest' });
  });
});

test('the interruption points reach past the end of the batch', async () => {
  const { disk } = await interruptBatch(Math.max(...INTERRUPTION_POINTS));
  expect(disk.remainingWriteCount).toBeGreaterThan(0);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a rollback interrupted after %i writes loses nothing',
  async (writeCount) => {
    const { disk } = await interruptBatch(5);
    disk.remainingWriteCount = writeCount;
    await expect(createStorage().write(BATCH)).rejects.toThrow();
    expect(await readValues()).toEqual(INITIAL_VALUES);
  },
);

test('a removal that MMKV reports only by returning false is rejected', async () => {
  const disk = installMmkvDisk();
  await createStorage().write(new Map([['key', 'value']]));
  disk.remainingWriteCount = 0;
  await expect(createStorage().write(new Map([['key', null]]))).rejects.toThrow('Failed to remove');
});

test('MMKV is told to recover a damaged file instead of discarding it', async () => {
  installMmkvDisk();
  await createStorage().readAll();
  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'library',
    recoveryStrategy: 'recover-on-error',
  });
});

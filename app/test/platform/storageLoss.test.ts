import { clearLibrary, openLibrary } from '@tracker/core/library';
import { File } from 'expo-file-system';

import { createDeviceServices } from '../../src/platform/deviceServices';
import { createStorage } from '../../src/platform/storage';
import { StorageLossError } from '../../src/platform/storage.types';
import { getWriteCountFile, WRITE_COUNT_KEY } from '../../src/platform/storageLoss';
import { installMmkvDisk } from '../support/mmkvDisk';

const VALUES = new Map([['covers/a', '"a.jpg"']]);

let disk: ReturnType<typeof installMmkvDisk>;

beforeEach(async () => {
  disk = installMmkvDisk();
  await createStorage().write(VALUES);
});

test('a file that reads as empty is reported as a loss', async () => {
  disk.mmkv.clearAll();
  await expect(createStorage().readAll()).rejects.toThrow(StorageLossError);
});

test('a file that cannot be opened is reported as unavailable, not as a loss', async () => {
  disk.mmkv.clearAll();
  disk.remainingWriteCount = 0;
  await expect(createStorage().readAll()).rejects.toThrow('Failed to set value');
});

describe('a file recovered without its last write', () => {
  beforeEach(async () => {
    await createStorage().write(new Map([['covers/b', '"b.jpg"']]));
    disk.mmkv.remove('covers/b');
    disk.mmkv.set(WRITE_COUNT_KEY, 1);
  });

  function acceptLoss() {
    return createStorage()
      .readAll()
      .catch((error: StorageLossError) => error.acceptLoss());
  }

  test('is reported at every launch', async () => {
    await expect(createStorage().readAll()).rejects.toThrow(StorageLossError);
    await expect(createStorage().readAll()).rejects.toThrow(StorageLossError);
  });

  test('reads once the loss is accepted', async () => {
    await acceptLoss();
    expect(await createStorage().readAll()).toEqual(VALUES);
  });

  test('reads on a full device once the loss is accepted', async () => {
    disk.remainingWriteCount = 0;
    await acceptLoss();
    expect(await createStorage().readAll()).toEqual(VALUES);
  });

  test('is reported again after a further loss', async () => {
    await acceptLoss();
    await createStorage().readAll();
    disk.mmkv.clearAll();
    await expect(createStorage().readAll()).rejects.toThrow(StorageLossError);
  });
});

test('a library of release 1.0.0 is protected from its first read', async () => {
  const { mmkv } = installMmkvDisk();
  mmkv.set('version', '1');
  await createStorage().readAll();
  mmkv.clearAll();
  await expect(createStorage().readAll()).rejects.toThrow(StorageLossError);
});

test('deleting all data is not a loss', async () => {
  await (await openLibrary(createDeviceServices())).transact(clearLibrary);
  expect((await openLibrary(createDeviceServices())).getState().covers.size).toBe(0);
});

test.each(['', 'corrupt'])('a count file that holds "%s" is not a loss', async (text) => {
  getWriteCountFile().write(text);
  expect(await createStorage().readAll()).toEqual(VALUES);
});

test('a count file that cannot be read does not block the library', async () => {
  jest.spyOn(File.prototype, 'textSync').mockImplementationOnce(() => {
    throw new Error('The text encoding of the file cannot be determined');
  });
  expect(await createStorage().readAll()).toEqual(VALUES);
});

test('a write succeeds although the count file cannot be written', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await createStorage().write(new Map([['covers/a', null]]));
  expect(await createStorage().readAll()).toEqual(new Map());
});

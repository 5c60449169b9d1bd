import { createMMKV } from 'react-native-mmkv';

import { getWriteCountFile } from '../../src/platform/storageLoss';

/**
 * Makes every `createMMKV` call return one instance, as if it were the file on a phone, so that a
 * new storage reads what an earlier one wrote. Once `remainingWriteCount` reaches 0 it fails as
 * HybridMMKV.cpp does on a full disk: `set` throws and `remove` returns false. Since nothing more
 * is written, that is also the state that a kill leaves behind.
 */
export function installMmkvDisk() {
  const mmkv = jest
    .requireActual<typeof import('react-native-mmkv')>('react-native-mmkv')
    .createMMKV();
  const disk = { mmkv, remainingWriteCount: Infinity };
  // The mocked file system outlives a test, and its count belongs to the previous MMKV file.
  if (getWriteCountFile().exists) getWriteCountFile().delete();

  function consumeWrite() {
    if (disk.remainingWriteCount === 0) return false;
    disk.remainingWriteCount -= 1;
    return true;
  }

  jest.mocked(createMMKV).mockReturnValue({
    ...mmkv,
    set(key, value) {
      if (!consumeWrite()) throw new Error(`Failed to set value for key "${key}"!`);
      mmkv.set(key, value);
    },
    remove: (key) => mmkv.contains(key) && consumeWrite() && mmkv.remove(key),
  });
  return disk;
}

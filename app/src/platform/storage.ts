import type { KeyValueStorage } from '@tracker/core/library';
import { createMMKV } from 'react-native-mmkv';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'library' });
  return {
    readAll: () =>
      Promise.resolve(new Map(mmkv.getAllKeys().map((key) => [key, mmkv.getString(key) ?? '']))),
    write(batch) {
      for (const [key, value] of batch) {
        if (value === null) mmkv.remove(key);
        else mmkv.set(key, value);
      }
      return Promise.resolve();
    },
  };
}

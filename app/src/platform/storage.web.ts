import type { KeyValueStorage } from '@tracker/core/library';
import { type DBSchema, openDB } from 'idb';

interface LibrarySchema extends DBSchema {
  values: { key: string; value: string };
}

export function createStorage(): KeyValueStorage {
  const connection = openDB<LibrarySchema>('library', 1, {
    upgrade(database) {
      database.createObjectStore('values');
    },
  });

  return {
    async readAll() {
      const { store } = (await connection).transaction('values');
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, index) => [key, values[index] ?? '']));
    },
    async write(batch) {
      const { store, done } = (await connection).transaction('values', 'readwrite', {
        durability: 'strict',
      });
      const requests = [...batch].map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
  };
}

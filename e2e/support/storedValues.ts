import type { Page } from '@playwright/test';

/** Opens the app's existing IndexedDB database inside the page. */
function openDatabase(page: Page) {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open('library');
        request.addEventListener('success', () => resolve(request.result));
        request.addEventListener('error', () => reject(request.error));
      }),
  );
}

export async function writeStoredValue(page: Page, key: string, value: string) {
  const handle = await openDatabase(page);
  await handle.evaluate(
    async (database, entry) => {
      const transaction = database.transaction('values', 'readwrite');
      transaction.objectStore('values').put(entry.value, entry.key);
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    { key, value },
  );
}

export async function readStoredValues(page: Page): Promise<Record<string, string>> {
  const handle = await openDatabase(page);
  return handle.evaluate(async (database) => {
    const store = database.transaction('values').objectStore('values');
    const [keys, values] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    return Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]]));
  });
}

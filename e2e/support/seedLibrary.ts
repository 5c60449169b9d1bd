import type { Page } from '@playwright/test';
import { openTestLibrary, type TestRecords } from '@tracker/core/testing';

const SEED_PATH = '/seed';

/** Writes `records` to the browser's storage. Call it before the app is opened. */
export async function seedLibrary(page: Page, records: TestRecords) {
  const { storage } = await openTestLibrary(records);

  await page.route(SEED_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(SEED_PATH);
  await page.unroute(SEED_PATH);
  await page.evaluate(
    (entriesJson) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('library', 1);
        request.addEventListener('upgradeneeded', () => {
          request.result.createObjectStore('snapshot');
          const store = request.result.createObjectStore('values');
          for (const [key, value] of JSON.parse(entriesJson)) store.put(value, key);
        });
        request.addEventListener('success', () => resolve(request.result.close()));
        request.addEventListener('error', () => reject(request.error));
      }),
    JSON.stringify([...storage.values]),
  );
}

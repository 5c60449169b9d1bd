import type { Page } from '@playwright/test';
import { openTestLibrary, type TestRecords } from '@tracker/core/testing';

const SEED_PATH = '/seed';
/** Keeps each message within the size that Chromium's debugging protocol accepts. */
const ENTRIES_PER_MESSAGE = 20_000;

/** Writes `records` to the browser's storage. Call it before the app is opened. */
export async function seedLibrary(page: Page, records: TestRecords) {
  const { storage } = await openTestLibrary(records);

  await page.route(SEED_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(SEED_PATH);
  await page.unroute(SEED_PATH);

  const entries = [...storage.values];
  for (let startIndex = 0; startIndex < entries.length; startIndex += ENTRIES_PER_MESSAGE) {
    const chunk = entries.slice(startIndex, startIndex + ENTRIES_PER_MESSAGE);
    await page.evaluate(writeEntries, JSON.stringify(chunk));
  }
}

/** Runs in the page. */
function writeEntries(entriesJson: string) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('library', 1);
    request.addEventListener('upgradeneeded', () => {
      for (const name of ['values', 'snapshot']) request.result.createObjectStore(name);
    });
    request.addEventListener('error', () => reject(request.error));
    request.addEventListener('success', () => {
      const store = request.result.transaction('values', 'readwrite').objectStore('values');
      for (const [key, value] of JSON.parse(entriesJson)) store.put(value, key);
      store.transaction.addEventListener('complete', () => resolve(request.result.close()));
    });
  });
}

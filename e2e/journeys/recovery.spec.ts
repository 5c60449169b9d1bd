import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { AppPage } from '../pages/AppPage';
import { expect, test } from '../support/fixtures';
import { readStoredValues, writeStoredValue } from '../support/storedValues';

const azul = buildGame('Azul');
const dunes = buildGame('Dunes');
const ana = buildPlayer('Ana');
const azulPlay = buildPlay('Azul play', azul, [{ playerId: ana.id }]);
const dunesPlay = buildPlay('Dunes play', dunes, [{ playerId: ana.id }]);
const records = { games: [azul, dunes], players: [ana], plays: [azulPlay, dunesPlay] };

const AZUL_PLAY_KEY = `plays/${azulPlay.id}`;

async function downloadJson(app: AppPage, buttonName: string) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.getButton(buttonName).click();
  return JSON.parse(await readFile(await (await downloadPromise).path(), 'utf8'));
}

async function openSecondTab(page: Page, url: string) {
  const app = new AppPage(await page.context().newPage());
  await app.open(url);
  return app;
}

test.describe('two tabs', () => {
  test('"Use here" moves the library between tabs, with what the other saved', async ({
    app,
    page,
  }) => {
    await app.open('/players', records);
    await expect(app.getButton(/^Ana/)).toBeVisible();
    const secondTab = await openSecondTab(page, '/players');

    await secondTab.getButton('Use here').click();
    await expect(app.getHeading('Open in another tab')).toBeVisible();
    await secondTab.getButton('Add player').click();
    await secondTab.getTextbox('Name').fill('Ben');
    await secondTab.getButton('Save').click();
    await expect(secondTab.getButton(/^Ben/)).toBeVisible();

    await app.getButton('Use here').click();
    await expect(app.getButton(/^Ben/)).toBeVisible();
    await expect(secondTab.getHeading('Open in another tab')).toBeVisible();
  });

  test('over plain HTTP, which has no Web Locks, the newest tab takes over and saves', async ({
    app,
    backend,
    context,
    page,
  }) => {
    const insecureOrigin = 'http://tracker.test';
    await context.route(`${insecureOrigin}/**`, async (route) => {
      const url = route.request().url().replace(insecureOrigin, backend.url);
      await route.fulfill({ response: await context.request.get(url) });
    });
    await app.open(`${insecureOrigin}/players`);
    await expect(app.getHeading('Players')).toBeVisible();

    const secondTab = await openSecondTab(page, `${insecureOrigin}/players`);

    await expect(app.getHeading('Open in another tab')).toBeVisible();
    await secondTab.getButton(/^Add/).click();
    await secondTab.getTextbox('Name').fill('Ben');
    await secondTab.getButton('Save').click();
    await expect(secondTab.getButton(/^Ben/)).toBeVisible();
  });
});

test.describe('stored data', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/plays', records);
  });

  test('a corrupt record is set aside, and can be saved before it is discarded', async ({
    app,
    page,
  }) => {
    const corruptValue = '{"record":{"id":';
    await writeStoredValue(page, AZUL_PLAY_KEY, corruptValue);
    await page.reload();

    await expect(app.getText("1 damaged record couldn't be read")).toBeVisible();
    await expect(app.getButton(/^Dunes /)).toBeVisible();
    expect(await downloadJson(app, 'Save a copy')).toEqual({ [AZUL_PLAY_KEY]: corruptValue });

    await app.getButton('Discard').click();
    await app.getDialogButton('Discard').click();
    await expect(app.getText('damaged record')).toHaveCount(0);
    expect(Object.keys(await readStoredValues(page)).join()).not.toContain(azulPlay.id);
  });

  test('data from a newer version is left untouched', async ({ app, page }) => {
    await writeStoredValue(page, 'version', '2');
    const expectedValues = await readStoredValues(page);
    await page.reload();

    await expect(app.getHeading('Update the app')).toBeVisible();
    expect(await readStoredValues(page)).toEqual(expectedValues);
  });

  test('storage that fails to open is reported, and can be retried', async ({ app, page }) => {
    await page.addInitScript(() => {
      indexedDB.open = () => {
        throw new DOMException('Access denied', 'SecurityError');
      };
    });
    await page.reload();
    await expect(app.getHeading("Couldn't open your plays")).toBeVisible();

    await page.evaluate(() => Reflect.deleteProperty(indexedDB, 'open'));
    await app.getButton('Try again').click();

    await expect(app.getButton(/^Azul /)).toBeVisible();
  });

  test('a crashed screen offers an export, and Back still works', async ({ app, page }) => {
    // React throws on an object where it expects text.
    const record = { ...azulPlay, notes: { unexpected: true } };
    await writeStoredValue(page, AZUL_PLAY_KEY, JSON.stringify({ record, pending: null }));
    await page.reload();

    await app.getButton(/^Azul /).click();

    await expect(app.getHeading('Something went wrong')).toBeVisible();
    expect((await downloadJson(app, 'Export JSON')).plays).toHaveLength(2);
    await app.getButton('Back').click();
    await expect(app.getButton(/^Dunes /)).toBeVisible();
  });
});

test('a screen whose code fails to download can be retried', async ({ app, page }) => {
  const chunkPattern = '**/transferChunk-*.js';
  await page.route(chunkPattern, (route) => route.abort());
  await app.open('/settings/import');
  await expect(app.getHeading('Something went wrong')).toBeVisible();

  await page.unroute(chunkPattern);
  await app.getButton('Try again').click();

  await expect(app.getHeading('Import')).toBeVisible();
});

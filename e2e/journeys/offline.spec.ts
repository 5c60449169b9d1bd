import type { Page } from '@playwright/test';
import { COVER_ORIGIN } from '@tracker/core/model';
import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { NEXT_RELEASE_ATTRIBUTE, startDeployment } from '../support/deployment';
import { test as base, expect } from '../support/fixtures';

const COVER_URL = `${COVER_ORIGIN}/azul.png`;

const azul = buildGame('Azul', { coverUrl: COVER_URL });
const ana = buildPlayer('Ana');
const plays = ['2024-01-10T20:00:00Z', '2024-03-10T20:00:00Z'].map((playedAt) =>
  buildPlay(playedAt, azul, [{ playerId: ana.id }], { playedAt }),
);

const test = base.extend<{ deployment: Awaited<ReturnType<typeof startDeployment>> }>({
  deployment: async ({ backend }, use) => {
    const deployment = await startDeployment(backend.url);
    await use(deployment);
    deployment.stop();
  },
  baseURL: ({ deployment }, use) => use(deployment.url),
  serviceWorkers: 'allow',
});

test.beforeEach(async ({ app, page }) => {
  await app.open('/plays', { games: [azul], players: [ana], plays });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

function getGraphCanvas(page: Page) {
  return page.getByRole('img', { name: /^Graph of/ }).locator('canvas');
}

function isCached(page: Page, url: string) {
  return page.evaluate(async (cachedUrl) => (await caches.match(cachedUrl)) !== undefined, url);
}

test('the app can be installed', async ({ context, page }) => {
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect({ errors, display: manifest.display }).toEqual({ errors: [], display: 'kStandalone' });
});

test('after one visit, an unvisited screen opens offline with its graph and font', async ({
  app,
  context,
  deployment,
  page,
}) => {
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  deployment.stop();
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));

  await app.open('/stats');

  await expect(getGraphCanvas(page)).toBeAttached();
  expect(failedUrls).toEqual([]);
});

test('an update keeps the play that is being logged', async ({ app, deployment, page }) => {
  await app.getButton('Play again').click();
  await app.getTextbox('Score for Ana').fill('42');

  deployment.publishNextRelease();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.getButton('Update').click();

  await expect(page.locator('body')).toHaveAttribute(NEXT_RELEASE_ATTRIBUTE);
  await expect(app.getTextbox('Score for Ana')).toHaveValue('42');
});

test('API requests bypass the service worker', async ({ page }) => {
  const responsePromise = page.waitForResponse('/sync');
  await page.evaluate(() => fetch('/sync'));
  expect((await responsePromise).fromServiceWorker()).toBe(false);
});

test.describe('remote covers', () => {
  const externalUrls = new Set<string>();

  test.beforeEach(async ({ context, deployment }) => {
    externalUrls.clear();
    await context.route(
      ({ origin }) => origin !== deployment.url,
      (route) => {
        externalUrls.add(route.request().url());
        return route.fulfill({ path: '../app/public/icons/favicon.png' });
      },
    );
  });

  test('while they are off, no other host is asked for anything', async ({ app, page }) => {
    await page.reload();
    for (const tab of ['Collection', 'Players', 'Settings', 'Stats'] as const) {
      await app.selectTab(tab);
    }
    await expect(getGraphCanvas(page)).toBeAttached();
    expect([...externalUrls]).toEqual([]);
  });

  test('they are cached only while they are on', async ({ app, page }) => {
    const coversSwitch = page.getByRole('switch', { name: /covers/i });
    await app.selectTab('Settings');
    await coversSwitch.click();
    await app.selectTab('Collection');
    await expect.poll(() => isCached(page, COVER_URL)).toBe(true);

    await app.selectTab('Settings');
    await coversSwitch.click();
    await expect.poll(() => isCached(page, COVER_URL)).toBe(false);
  });
});

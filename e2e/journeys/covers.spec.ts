import type { Page } from '@playwright/test';
import { COVER_ORIGIN } from '@tracker/core/model';
import { buildGame } from '@tracker/core/testing';

import type { AppPage } from '../pages/AppPage';
import { expect, test } from '../support/fixtures';

const coverUrl = `${COVER_ORIGIN}/river-trade.png`;
const game = buildGame('River Trade', { coverUrl });
const GAME_PATH = `/collection/game/${game.id}`;

async function createPng(page: Page, width: number, height: number) {
  const dataUri = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
}

async function choosePhoto(app: AppPage, buffer: Buffer) {
  await app.getButton('Edit').click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose photo').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Covers are decorative and have no role, so this reads the decoded size of each `img`. */
async function expectCoverSizes(page: Page, expectedSizes: string[]) {
  const images = page.locator('img').filter({ visible: true });
  const readSizes = () =>
    images.evaluateAll((elements: HTMLImageElement[]) =>
      elements.map(({ naturalWidth, naturalHeight }) => `${naturalWidth}x${naturalHeight}`),
    );
  await expect.poll(readSizes).toEqual(expectedSizes);
}

async function saveGame(app: AppPage) {
  await app.getButton('Save').click();
  await expect(app.getHeading('River Trade')).toBeVisible();
  await expect(app.page).toHaveURL(GAME_PATH);
}

test('a cover photo is downscaled and survives a reload until it is removed', async ({
  app,
  page,
}) => {
  await app.open(GAME_PATH, { games: [game] });
  await choosePhoto(app, await createPng(page, 1600, 1200));
  await expect(app.getButton('Change photo')).toBeVisible();
  await saveGame(app);

  await page.reload();
  await expectCoverSizes(page, ['512x512']);

  await app.getButton('Edit').click();
  await app.getButton('Remove photo').click();
  await saveGame(app);
  await expectCoverSizes(page, []);
});

test('an unreadable photo gets a message, and the game still saves', async ({ app, page }) => {
  await app.open(GAME_PATH, { games: [game] });
  await choosePhoto(app, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText("That photo couldn't be read");
  await saveGame(app);
});

test('a remote cover is requested only after the user turns remote covers on', async ({
  app,
  context,
  page,
}) => {
  const body = await createPng(page, 30, 40);
  const requestedUrls = new Set<string>();
  await context.route(`${COVER_ORIGIN}/**`, (route) => {
    requestedUrls.add(route.request().url());
    return route.fulfill({ contentType: 'image/png', body });
  });

  await app.open('/collection', { games: [game] });
  await expect(app.getButton(/^River Trade/)).toBeVisible();
  await app.selectTab('Settings');
  expect([...requestedUrls]).toEqual([]);

  await page.getByRole('switch', { name: 'Show covers from BoardGameGeek' }).click();
  await app.selectTab('Collection');
  await expectCoverSizes(page, ['30x40']);
  expect([...requestedUrls]).toEqual([coverUrl]);
});

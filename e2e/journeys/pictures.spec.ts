import { readFile } from 'node:fs/promises';

import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import type { AppPage } from '../pages/AppPage';
import { expect, test } from '../support/fixtures';

const FELT_RGBA = [0x17, 0x45, 0x2f, 0xff];
/** 412 points, the fewest that give 1080 pixels at the scale factor below. */
const EXPECTED_WIDTH = 1081;

// A fractional scale factor, as many Android phones have.
test.use({ deviceScaleFactor: 2.625 });

const game = buildGame('River Trade');
const ana = buildPlayer('Ana');
const participants = [{ playerId: ana.id, score: '42', isWinner: true }, { score: '37' }];
const play = buildPlay('Latest', game, participants, { playedAt: '2024-06-01T12:00:00Z' });
const earlierPlays = ['First', 'Second'].map((label) =>
  buildPlay(label, game, participants, { playedAt: '2021-06-01T12:00:00Z' }),
);
const records = { games: [game], players: [ana], plays: [play, ...earlierPlays] };

/** Downloads the picture and decodes it. Its last pixel is felt only if it fills the whole PNG. */
async function downloadPicture(app: AppPage) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.getButton('Share picture').click();
  const download = await downloadEvent;
  const image = await app.page.evaluate(
    async (base64) => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(bitmap, 1 - bitmap.width, 1 - bitmap.height);
      return {
        width: bitmap.width,
        lastPixel: [...(context?.getImageData(0, 0, 1, 1).data ?? [])],
      };
    },
    await readFile(await download.path(), 'base64'),
  );
  return { name: download.suggestedFilename(), ...image };
}

test('a play’s result is previewed and shared as a PNG', async ({ app, page }) => {
  await app.open(`/plays/play/${play.id}`, records);
  await app.getButton('Share').click();
  await expect(page.getByRole('img', { name: 'River Trade: Ana wins' })).toBeVisible();

  expect(await downloadPicture(app)).toEqual({
    name: 'play-2024-06-01.png',
    width: EXPECTED_WIDTH,
    lastPixel: FELT_RGBA,
  });
});

test('an earlier year’s review is previewed and shared as a PNG', async ({ app, page }) => {
  await app.open('/stats/year-in-review/2024', records);
  await app.getButton('Previous year').click();
  await expect(
    page.getByRole('img', { name: '2021 in board games: 2 plays of 1 game' }),
  ).toBeVisible();

  expect(await downloadPicture(app)).toEqual({
    name: 'year-in-review-2021.png',
    width: EXPECTED_WIDTH,
    lastPixel: FELT_RGBA,
  });
});

import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { PlayFormPage } from '../pages/PlayFormPage';
import { expect, test } from '../support/fixtures';

const PLAY_COUNT = 10_000;
const MAX_MOUNTED_ROW_COUNT = 100;

test('a covered history of 10,000 plays mounts only a screenful of rows', async ({ app, page }) => {
  const game = buildGame('River Trade');
  const ana = buildPlayer('Ana');
  const plays = Array.from({ length: PLAY_COUNT }, (_, index) =>
    buildPlay(`play ${index}`, game, [{ playerId: ana.id }]),
  );
  await app.open('/plays', { games: [game], players: [ana], plays });

  await app.getButton('Play again').click();
  await new PlayFormPage(page).save();
  await app.selectTab('Stats');

  await expect(app.getButton('Total plays: 10,001')).toBeVisible();
  expect(await page.getByText('River Trade').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

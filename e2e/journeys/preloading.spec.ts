import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { PlayFormPage } from '../pages/PlayFormPage';
import { expect, test } from '../support/fixtures';

const game = buildGame('River Trade');
const ana = buildPlayer('Ana');
const RECORDS = {
  games: [game],
  players: [ana],
  plays: [buildPlay('first', game, [{ playerId: ana.id }])],
};

test.beforeEach(async ({ app }) => {
  await app.open('/plays', RECORDS);
  await app.waitForPreloadedTabs();
});

test('a preloaded tab does not mount its graph', async ({ page }) => {
  await expect(page.getByText('Most played')).toBeAttached();
  await expect(page.getByText('Plays per month')).not.toBeAttached();
});

test('a preloaded tab shows a play that was saved since', async ({ app, page }) => {
  await app.getButton('Play again').click();
  await new PlayFormPage(page).save();

  await app.selectTab('Stats');

  await expect(app.getButton('Total plays: 2')).toBeVisible();
});

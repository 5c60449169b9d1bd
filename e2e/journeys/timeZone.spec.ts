import { buildGame, buildPlay } from '@tracker/core/testing';

import { test as base, expect } from '../support/fixtures';

const game = buildGame('River Trade');
const RECORDS = {
  games: [game],
  plays: [buildPlay('New Year', game, [{ playerId: null }], { playedAt: '2023-12-31T19:00:00Z' })],
};

const test = base.extend<{ changeTimeZone: (timezoneId: string) => Promise<void> }>({
  changeTimeZone: async ({ context, page }, use) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
    // The date is the same in UTC and in Tokyo, so only the zone can cause an update.
    await page.clock.install({ time: '2024-06-15T06:00:00Z' });
    await use(async (timezoneId) => {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.fastForward('01:00');
    });
  },
});

// Chromium accepts an override from one session only, so Playwright's own is turned off.
test.use({ timezoneId: '' });

test('a period follows a change of time zone', async ({ app, changeTimeZone }) => {
  await app.open('/stats?period=this-year', RECORDS);
  await expect(app.getHeading('No plays in this period')).toBeVisible();

  await changeTimeZone('Asia/Tokyo');

  await expect(app.getButton('Total plays: 1')).toBeVisible();
});

test("the history's days follow a change of time zone", async ({ app, changeTimeZone }) => {
  await app.open('/plays', RECORDS);
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Sun, Dec 31, 2023']);

  await changeTimeZone('Asia/Tokyo');

  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Mon, Jan 1, 2024']);
});

test('the years that have plays follow a change of time zone', async ({ app, changeTimeZone }) => {
  await app.open('/stats/year-in-review/2024', RECORDS);
  await expect(app.getButton('Previous year')).toBeEnabled();

  await changeTimeZone('Asia/Tokyo');

  await expect(app.getButton('Previous year')).toBeDisabled();
});

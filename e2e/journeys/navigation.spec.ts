import { buildPlayer } from '@tracker/core/testing';

import { expect, test } from '../support/fixtures';
import { newestPlay, records } from '../support/gameNight';

const HAND_EDITED_URLS: [path: string, expectedTitle: string][] = [
  ['/stats?period=never&from=x&players=nobody&tableSize=99', 'Stats'],
  ['/plays/play/x/edit', 'Not found'],
  ['/plays/log-play?gameId=x&repeatPlayId=x&draftId=x&playerIds=["x"]', 'Log play'],
  ['/plays/play/x/share', 'Not found'],
  ['/stats/history?title=Wins&filter={', 'Wins'],
  ['/collection/game/x/add-expansion', 'Not found'],
  ['/stats/history?title=&filter', 'Plays'],
  ['/collection/expansion/x/edit', 'Not found'],
  ['/stats/history?title=Wins&filter={"gameId":"x","playerIds":["x"]}', 'Wins'],
  ['/players/player/x/merge', 'Not found'],
  ['/plays/log-play?playerIds&gameId', 'Log play'],
  ['/stats/played-games/x?period=custom&from=2024-02-01&to=2020-01-01', 'Most played'],
  ['/stats/year-in-review/x', 'Not found'],
  ['/stats/history?title=Losses&title=Wins&filter=1&filter=2', 'Wins'],
];

test('Back and Forward retrace screens and tabs', async ({ app, page }) => {
  await app.open('/plays', records);
  await app.getButton(/^Golf/).click();
  await app.selectTab('Players');
  await app.getButton(/^Ben/).click();
  await app.expectScreen('Player');

  for (const title of ['Players', 'Play', 'Plays']) {
    await page.goBack();
    await app.expectScreen(title);
  }
  for (const title of ['Play', 'Players', 'Player']) {
    await page.goForward();
    await app.expectScreen(title);
  }
});

test('Back and Forward work after a reload', async ({ app, page }) => {
  await app.open('/plays', records);
  await app.selectTab('Players');
  await app.getButton(/^Ana/).click();
  await app.getButton('Wins: 2').click();
  await expect(page).toHaveURL(/history/);

  await page.reload();
  await app.expectScreen('Wins');
  await expect(app.getText('2 plays')).toBeVisible();

  for (const title of ['Player', 'Players', 'Plays']) {
    await page.goBack();
    await app.expectScreen(title);
  }
  for (const title of ['Players', 'Player', 'Wins']) {
    await page.goForward();
    await app.expectScreen(title);
  }
});

test('Back and Forward skip the form of a saved play', async ({ app, page }) => {
  await app.open('/plays', records);
  await app.getButton('Play again').click();
  await app.getButton('Save').click();
  await app.expectScreen('Play');

  await page.goBack();
  await app.expectScreen('Plays');
  await page.goForward();
  await app.expectScreen('Play');
});

test("the header's Back leads from a linked screen to its tab", async ({ app, page }) => {
  await app.open(`/plays/play/${newestPlay.id}`, records);
  await app.getButton('Back').click();
  await app.expectScreen('Plays');
  await expect(page).toHaveURL('/plays');
});

test('Back to another tab closes an open dialog', async ({ app, page }) => {
  await app.open('/plays', records);
  await app.selectTab('Settings');
  await app.getButton('Delete all data').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await app.expectScreen('Plays');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an unknown URL opens Plays', async ({ app, page }) => {
  await app.open('/plays/nowhere');
  await app.expectScreen('Plays');
  await expect(page).toHaveURL('/plays');
});

test('a hand-edited URL opens a screen', async ({ app }) => {
  await app.open('/plays', records);
  await app.expectScreen('Plays');
  for (const [path, expectedTitle] of HAND_EDITED_URLS) {
    await test.step(path, async () => {
      await app.changeUrl(path);
      await app.expectScreen(expectedTitle);
    });
  }
});

test('a phone in landscape shows one screen at a time', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open(`/plays/play/${newestPlay.id}`, records);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Play']);
});

test('a list keeps its scroll offset when the phone is rotated', async ({ app, page }) => {
  const players = Array.from({ length: 50 }, (_, index) => buildPlayer(`Player ${index + 10}`));
  await app.open('/players', { players });
  await app.getText('Player 10').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(app.getText('Player 55')).toBeInViewport();
  await app.selectTab('Settings');

  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.getByRole('tablist')).toHaveCSS('flex-direction', 'column');
  await page.setViewportSize({ width: 360, height: 640 });
  await app.selectTab('Players');

  await expect(app.getText('Player 55')).toBeInViewport();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test("a list starts with its first row's detail beside it", async ({ app }) => {
    await app.open('/collection', records);
    await app.expectScreen('Collection');
    await expect(app.getHeading('Golf')).toBeVisible();
  });

  test('selecting a row replaces the detail', async ({ app }) => {
    await app.open('/collection', records);
    await app.getButton(/^Outbreak/).click();
    await expect(app.getHeading('Outbreak')).toBeVisible();
    await expect(app.getHeading('Golf')).toBeHidden();
  });

  test('deleting the first play shows the next one', async ({ app, page }) => {
    await app.open('/plays', records);
    await app.getButton('Delete').click();
    await app.getDialogButton('Delete').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getSection('Result').getByRole('button')).toHaveCount(3);
  });

  test('an empty list has no detail pane', async ({ app, page }) => {
    await app.open('/players');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Players']);
  });
});

import { buildExpansion, buildPlayer } from '@tracker/core/testing';

import { SpreadsheetPage } from '../pages/SpreadsheetPage';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  ben,
  records as gameNight,
  newestPlay,
  PLAY_AGAIN_PATH,
  riverTrade,
} from '../support/gameNight';
import { listRoutes } from '../support/routes';
import { seedLibrary } from '../support/seedLibrary';

const TAB_NAMES = ['Plays', 'Collection', 'Players', 'Stats', 'Settings'] as const;

const expansion = buildExpansion('Harbours', riverTrade);
const duplicatePlayer = buildPlayer('Ben A.');
const records = {
  ...gameNight,
  expansions: [expansion],
  players: [...gameNight.players, duplicatePlayer],
};
const routes = listRoutes({
  playId: newestPlay.id,
  gameId: riverTrade.id,
  expansionId: expansion.id,
  playerId: ben.id,
});

const DIALOGS: [path: string, buttonName: string | RegExp][] = [
  ['/plays', 'Date range'],
  [`/plays/play/${newestPlay.id}`, 'Delete'],
  ['/plays/log-play', /^Game:/],
  ['/plays/log-play', 'Add players'],
  ['/plays/log-play', 'Calendar for Date'],
  ['/plays/log-play', 'Clock for Time'],
  ['/collection', /^Sort/],
  [PLAY_AGAIN_PATH, 'Teams'],
  [`/collection/game/${riverTrade.id}`, 'Delete'],
  ['/stats/top-winners', 'About Top winners'],
  ['/settings/duplicates', /^Merge/],
  ['/settings', 'Delete all data'],
];

for (const tabName of TAB_NAMES) {
  test(`every screen under ${tabName} loads from its URL and is accessible`, async ({
    app,
    page,
  }) => {
    const tabRoutes = routes.filter(([, path]) => path.startsWith(tabName.toLowerCase()));
    expect(tabRoutes).not.toHaveLength(0);
    await seedLibrary(page, records);

    for (const [screenName, path, title] of tabRoutes) {
      await app.open(`/${path}`);
      await app.expectScreen(title);
      await expectAccessible(page, screenName);
      // With the URL unchanged, a reload repeats this load.
      await expect(page).toHaveURL(`/${path}`);
    }
  });
}

test('the empty states are accessible', async ({ app, page }) => {
  await app.open('/plays/play/unknown');
  await app.expectScreen('Not found');
  await expectAccessible(page, 'Not found');

  for (const tabName of TAB_NAMES) {
    await app.selectTab(tabName);
    await app.expectScreen(tabName);
    await expectAccessible(page, tabName);
  }
});

test('the dialogs are accessible', async ({ app, page }) => {
  await app.open('/settings', records);
  await app.expectScreen('Settings');

  for (const [path, buttonName] of DIALOGS) {
    await app.changeUrl(path);
    await app.getButton(buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page, `${buttonName} at ${path}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('the keypad and the score sheet are accessible', async ({ app, page }) => {
  await app.open(PLAY_AGAIN_PATH, records);
  await expect(app.getSection('Score keypad')).toBeVisible();
  await expectAccessible(page, 'Keypad');

  await app.getButton('Details for Ana').click();
  await app.getButton('More details').click();
  await app.getButton('Add score sheet').click();
  await expect(app.getSection('Score sheet')).toBeVisible();
  await expectAccessible(page, 'Score sheet');
});

test('a form with errors is accessible', async ({ app, page }) => {
  await app.open('/collection/add-game');
  await app.getButton('Save').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expectAccessible(page, 'Add game');
});

test("an import's preview and result are accessible", async ({ app, page }) => {
  const sheet = new SpreadsheetPage(app.page);
  await sheet.chooseSheet(['Date,Game,Players,Winner', '2024-01-05,Azul,"Ada, Bo",Bo']);
  await expect(sheet.firstPlays).toContainText('Azul');
  await expectAccessible(page, 'Preview');

  await sheet.confirmImport();
  await expectAccessible(page, 'Result');
});

test("a tablet's two panes are accessible", async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open('/plays', records);
  await expect(app.getSection('Result')).toBeVisible();
  await expectAccessible(page, 'Plays');
});

test("at 200% zoom on a phone, a header's last action stays on the screen", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 195, height: 422 });
  await app.open(`/plays/play/${newestPlay.id}`, records);
  await expect(app.getButton('Delete')).toBeInViewport({ ratio: 1 });
});

test('in landscape, the keypad leaves the score in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 320 });
  await app.open(PLAY_AGAIN_PATH, records);
  await app.getButton('9').tap();
  await expect(app.getTextbox('Score for Ana')).toHaveValue('9');
  await expect(app.getTextbox('Score for Ana')).toBeInViewport({ ratio: 1 });
});

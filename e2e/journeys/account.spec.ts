import { randomUUID } from 'node:crypto';

import { buildGame, buildPlay, buildPlayer, createTestId } from '@tracker/core/testing';

import { AccountPage } from '../pages/AccountPage';
import { expectAccessible } from '../support/accessibility';
import { countStoredPlays, seedAccount } from '../support/accounts';
import { test as base, expect } from '../support/fixtures';

const RETRY_BANNER = 'Not synced — will retry';

/** One play of `gameName`, by a player named Ana whom only this library knows. */
function buildLibrary(gameName: string) {
  const game = buildGame(gameName);
  const player = buildPlayer('Ana', { id: createTestId(`Ana of ${gameName}`) });
  const play = buildPlay(`play of ${gameName}`, game, [{ playerId: player.id }]);
  return { games: [game], players: [player], plays: [play] };
}

const DEVICE_LIBRARY = buildLibrary('River Trade');
const ACCOUNT_LIBRARY = buildLibrary('Sky Harbour');

const test = base.extend<{ email: string; phone: AccountPage; tablet: AccountPage }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  email: ({}, use) => use(`${randomUUID()}@example.com`),
  phone: ({ app, backend }, use) => use(new AccountPage(app.page, backend.smtp)),
  tablet: async ({ browser, backend }, use) => {
    const context = await browser.newContext();
    await use(new AccountPage(await context.newPage(), backend.smtp));
    await context.close();
  },
});

test('acceptance check 10: a play logged offline reaches a second device', async ({
  phone,
  tablet,
  email,
}) => {
  await phone.openBackedUp(DEVICE_LIBRARY, email);
  await tablet.open('/plays');
  await tablet.getButton('Sign in to restore').click();
  await tablet.completeSignIn(email);
  await expect(tablet.getPlayRows('River Trade')).toHaveCount(1);

  await phone.page.context().setOffline(true);
  await phone.repeatNewestPlay();
  await expect(phone.getText(RETRY_BANNER)).toBeVisible();
  await expectAccessible(phone.page, 'Retry banner');
  await phone.page.context().setOffline(false);

  await expect(phone.getText(RETRY_BANNER)).toBeHidden();
  await tablet.getButton('Refresh').click();
  await expect(tablet.getPlayRows('River Trade')).toHaveCount(2);
});

test.describe('signing in when the device and the account both have plays', () => {
  test.beforeEach(async ({ phone, backend, email }) => {
    await seedAccount(backend, email, ACCOUNT_LIBRARY);
    await phone.open('/settings', DEVICE_LIBRARY);
    await phone.signIn(email);
  });

  test('Merge keeps both libraries and offers their duplicates', async ({
    phone,
    backend,
    email,
  }) => {
    await phone.getButton('Merge').click();

    await phone.getButton('Review duplicates').click();
    await expect(phone.getHeading('Duplicates')).toBeVisible();
    await phone.selectTab('Plays');
    await expect(phone.getPlayRows('River Trade|Sky Harbour')).toHaveCount(2);
    expect(await countStoredPlays(backend, email)).toBe(2);
  });

  test("Replace offers an export, and then leaves only the account's plays", async ({
    phone,
    backend,
    email,
  }) => {
    await phone.getButton('Replace this device').click();
    await expect(phone.getText(/Not backed up.*1 game, 1 player, 1 play\./)).toBeVisible();
    const download = phone.page.waitForEvent('download');
    await phone.getDialogButton('Export JSON').click();
    expect((await download).suggestedFilename()).toMatch(/\.json$/);
    await phone.getDialogButton('Replace').click();

    await phone.expectSynced();
    await phone.selectTab('Plays');
    await expect(phone.getPlayRows('Sky Harbour')).toHaveCount(1);
    await expect(phone.getPlayRows('River Trade')).toHaveCount(0);
    expect(await countStoredPlays(backend, email)).toBe(1);
  });
});

test('another account gets nothing before Merge, even after a reload', async ({
  phone,
  backend,
  email,
}) => {
  await phone.openBackedUp(DEVICE_LIBRARY, `previous-${email}`);
  await phone.getButton('Sign out').click();

  await phone.signIn(email);
  await expect(phone.getText(/last synced with a different account/)).toBeVisible();
  await expectAccessible(phone.page, 'Merge or Replace');
  await phone.open('/settings');
  await phone.getButton('Choose').click();
  expect(await countStoredPlays(backend, email)).toBe(0);

  await phone.getButton('Merge').click();
  await phone.expectSynced();
  await expectAccessible(phone.page, 'Settings, signed in');
  expect(await countStoredPlays(backend, email)).toBe(1);
});

test('five queued plays survive a 401 and sync after the next sign-in', async ({
  phone,
  backend,
  email,
}) => {
  await phone.openBackedUp(DEVICE_LIBRARY, email);
  await phone.page.context().setOffline(true);
  for (let playCount = 0; playCount < 5; playCount++) await phone.repeatNewestPlay();

  await backend.database.runQuery('delete from sessions');
  await phone.page.context().setOffline(false);
  await expect(phone.getText(/backup has stopped/)).toBeVisible();
  await phone.selectTab('Settings');
  await expect(phone.getText('5 changes waiting to sync')).toBeVisible();

  await phone.signIn(email);
  await phone.expectSynced();
  expect(await countStoredPlays(backend, email)).toBe(6);
});

test("Delete account empties the server and keeps the device's plays", async ({
  phone,
  backend,
  email,
}) => {
  await phone.openBackedUp(DEVICE_LIBRARY, email);

  await phone.getButton('Delete account').click();
  await phone.getDialogButton('Delete account').click();

  await expect(phone.getText(/Account deleted/)).toBeVisible();
  await phone.selectTab('Plays');
  await expect(phone.getPlayRows('River Trade')).toHaveCount(1);
  expect(await countStoredPlays(backend, email)).toBe(0);
});

test('sign-in says when the server is unreachable', async ({ phone, email }) => {
  await phone.open('/settings/sign-in');
  await phone.page.route('/auth/code', (route) => route.abort());

  await phone.requestCode(email);

  await expect(phone.page.getByRole('alert')).toHaveText("Can't reach sign-in, try later");
});

test('a resent code signs in after a wrong one', async ({ phone, backend, email }) => {
  await phone.open('/settings/sign-in');
  await phone.requestCode(email);
  await expect(phone.getTextbox('Code')).toBeVisible();
  await phone.submitCode(backend.smtp.readCode(email) === '000000' ? '111111' : '000000');
  await expect(phone.page.getByRole('alert')).toHaveText(/wrong or has expired/);

  await phone.getButton('Resend code').click();
  await expect(phone.getText(/New code sent/)).toBeVisible();
  await phone.submitCode(backend.smtp.readCode(email));

  await phone.expectSynced();
});

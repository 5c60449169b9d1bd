import { randomUUID } from 'node:crypto';

import {
  buildBggPlaysFile,
  buildBgStatsFile,
  buildGame,
  buildPlay,
  buildPlayer,
} from '@tracker/core/testing';

import { AccountPage } from '../pages/AccountPage';
import { TransferPage } from '../pages/TransferPage';
import { countStoredPlays } from '../support/accounts';
import { test as base, expect } from '../support/fixtures';

const test = base.extend<{ transfer: TransferPage }>({
  transfer: ({ app }, use) => use(new TransferPage(app.page)),
});

const hive = buildGame('Hive');
const zoe = buildPlayer('Zoe', { isMe: true });
const RECORDS = {
  games: [hive],
  players: [zoe],
  plays: [buildPlay('play', hive, [{ playerId: zoe.id, score: '-3', isWinner: true }])],
};
const BG_STATS_FILES = { 'BGStatsExport.json': buildBgStatsFile() };

test('a file imported from the first screen is in the history after a reload', async ({
  transfer,
}) => {
  await transfer.open('/plays');
  await transfer.importFiles(BG_STATS_FILES);
  await expect(transfer.resultMessage).toHaveText('Imported 1 play, 1 game and 2 players.');

  await transfer.open('/plays');
  await expect(transfer.getButton(/Azul.*Won by Ada/)).toBeVisible();
});

test('export, delete all and import give the same library', async ({ transfer }) => {
  await transfer.open('/settings', RECORDS);
  const backup = await transfer.exportFile('Export JSON');
  await transfer.getButton('Delete all data').click();
  await transfer.getDialogButton('Delete all data').click();

  await transfer.importFiles({ 'backup.json': backup });
  await expect(transfer.resultMessage).toHaveText('Imported 1 play, 1 game and 1 player.');
  await transfer.getButton('Done').click();

  const secondBackup = JSON.parse(await transfer.exportFile('Export JSON'));
  expect(secondBackup).toEqual({ ...JSON.parse(backup), exportedAt: expect.any(String) });
});

test('importing the CSV export into the same library adds nothing', async ({ transfer }) => {
  await transfer.open('/settings', RECORDS);
  await transfer.importFiles({ 'plays.csv': await transfer.exportFile('Export CSV') });
  await expect(transfer.resultMessage).toHaveText('Imported nothing new.');
});

test('the preview lists what was adjusted', async ({ transfer, page }) => {
  const plays = [{ date: '0000-00-00' }, { date: '1111-01-01' }];
  await transfer.open('/settings');
  await transfer.chooseFiles({ 'plays.xml': buildBggPlaysFile(plays) });
  await transfer.getButton(/^Left out: no usable date/).click();
  await expect(page.getByRole('dialog')).toContainText('Azul, 1111-01-01');
});

test('several pages import together with the date and the Me chosen in the preview', async ({
  transfer,
}) => {
  await transfer.open('/settings');
  await transfer.chooseFiles({
    'page1.xml': buildBggPlaysFile([{ id: 1 }]),
    'page2.xml': buildBggPlaysFile([{ id: 2, date: '0000-00-00' }]),
  });
  await transfer.getTextbox('Date for undated plays').fill('2010-01-02');
  await transfer.getButton('Change Me').click();
  await transfer.getDialogButton('Bo').click();
  await transfer.confirmImport();
  await expect(transfer.resultMessage).toContainText('Imported 2 plays');
  await transfer.getButton('Done').click();

  const { players } = JSON.parse(await transfer.exportFile('Export JSON'));
  expect(players).toMatchObject([
    { name: 'Ada', isMe: false },
    { name: 'Bo', isMe: true },
  ]);
});

test('Undo leaves nothing behind, so the same file imports again', async ({ transfer }) => {
  await transfer.open('/plays');
  await transfer.importFiles(BG_STATS_FILES);
  await transfer.getButton('Undo').click();
  await expect(transfer.getHeading('No plays yet')).toBeVisible();

  await transfer.open('/plays');
  await transfer.importFiles(BG_STATS_FILES);
  await expect(transfer.resultMessage).toHaveText('Imported 1 play, 1 game and 2 players.');
});

test('Undo is withdrawn once the user has left the result', async ({ transfer }) => {
  await transfer.open('/settings');
  await transfer.importFiles(BG_STATS_FILES);
  await transfer.selectTab('Plays');
  await transfer.selectTab('Settings');
  await expect(transfer.resultMessage).toBeVisible();
  await expect(transfer.getButton('Undo')).toBeHidden();
});

test('a cut-off file is refused with the cause, and another can be chosen', async ({
  transfer,
  page,
}) => {
  await transfer.open('/settings');
  await transfer.chooseFiles({ 'export.json': buildBgStatsFile().slice(0, -30) });
  await expect(page.getByRole('alert')).toContainText(
    "Can't import export.json. This file is cut off",
  );

  await transfer.importFiles(BG_STATS_FILES);
  await expect(transfer.resultMessage).toContainText('Imported 1 play');
});

test('an undone import never reaches the account, and a kept one does', async ({
  transfer,
  page,
  backend,
}) => {
  const email = `${randomUUID()}@example.com`;
  const account = new AccountPage(page, backend.smtp);
  await account.open('/settings');
  await account.signIn(email);
  await account.expectSynced();

  await transfer.importFiles({ 'plays.xml': buildBggPlaysFile([{ quantity: 5 }]) });
  await transfer.getButton('Undo').click();
  await transfer.importFiles(BG_STATS_FILES);
  await transfer.getButton('Done').click();

  await account.expectSynced();
  expect(await countStoredPlays(backend, email)).toBe(1);
});

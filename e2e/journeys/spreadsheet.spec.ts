import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { SpreadsheetPage } from '../pages/SpreadsheetPage';
import { test as base, expect } from '../support/fixtures';

const test = base.extend<{ sheet: SpreadsheetPage }>({
  sheet: ({ app }, use) => use(new SpreadsheetPage(app.page)),
});

test('a changed column shows in the preview and in the imported plays', async ({ sheet }) => {
  await sheet.chooseSheet(['Date,Game,Players,Champ', '2024-01-05,Azul,"Ada, Bo",Bo']);
  await expect(sheet.firstPlays).toContainText('Result not counted');

  await sheet.changeColumn('Champ', 'Names of the winners');
  await expect(sheet.firstPlays).toContainText('Bo (won)');

  await sheet.confirmImport();
  await sheet.selectTab('Plays');
  await expect(sheet.getButton(/Azul.*Won by Bo/)).toBeVisible();
});

test('a sheet cannot be imported until its questions are answered', async ({ sheet }) => {
  await sheet.chooseSheet(['Date;Ada;Bo', '2/9/2020;64,5;71']);
  await sheet.getTextbox('Which game are these plays of?').fill('Golf');
  await sheet.chooseOption('Month first');
  await expect(sheet.getText('Say whether the highest or the lowest score wins.')).toBeVisible();
  await expect(sheet.getButton('Confirm import')).toBeDisabled();

  await sheet.chooseOption('Lowest wins');
  await expect(sheet.firstPlays).toContainText(/Golf.*Feb.*Ada 64\.5 \(won\)/);
  await expect(sheet.getButton('Confirm import')).toBeEnabled();
});

test('the CSV export gives the same plays on another device', async ({
  sheet,
  browser,
  baseURL,
}) => {
  const game = buildGame('Azul');
  const player = buildPlayer('=1+1');
  const participants = [{ playerId: player.id, score: '-3', isWinner: true }, { team: 'Red' }];
  const plays = [buildPlay('play', game, participants, { notes: 'Two\nlines' })];
  await sheet.open('/settings', { games: [game], players: [player], plays });
  const exported = await sheet.exportFile('Export CSV');

  const otherContext = await browser.newContext({ baseURL });
  const otherDevice = new SpreadsheetPage(await otherContext.newPage());
  await otherDevice.chooseSheet([exported]);
  await otherDevice.confirmImport();
  await otherDevice.getButton('Done').click();

  expect(await otherDevice.exportFile('Export CSV')).toBe(exported);
  await otherContext.close();
});

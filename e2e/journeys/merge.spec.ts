import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { expect, test } from '../support/fixtures';

const catan = buildGame('Catan');
const settlers = buildGame('Settlers', { notes: 'A gift from Di' });
const robert = buildPlayer('Robert');
const bob = buildPlayer('Bob');
const records = {
  games: [catan, settlers],
  players: [robert, bob],
  plays: [
    buildPlay('first', catan, [{ playerId: robert.id, isWinner: true }]),
    buildPlay('second', settlers, [{ playerId: bob.id, isWinner: true }]),
  ],
};

test("merged players have both players' wins, under the chosen name", async ({ app, page }) => {
  await app.open(`/players/player/${bob.id}`, records);
  await app.getButton('Merge with another player').click();
  await app.getButton(/^Robert/).click();
  await page.getByRole('checkbox', { name: 'Keep Robert' }).click();
  await app.getDialogButton('Merge').click();
  await expect(app.getHeading('Robert').first()).toBeVisible();

  await app.open('/plays');
  await expect(app.getButton(/Won by Robert/)).toHaveCount(2);
});

test("a merged game keeps the other's notes", async ({ app }) => {
  await app.open(`/collection/game/${catan.id}`, records);
  await app.getButton('Merge with another game').click();
  await app.getButton(/^Settlers/).click();
  await app.getDialogButton('Merge').click();
  await expect(app.getText('A gift from Di')).toBeVisible();
});

test('likely duplicates are listed until they are merged', async ({ app }) => {
  await app.open('/settings', { games: [buildGame('Orléans'), buildGame('orleans'), catan] });
  await app.getButton(/^Find duplicates/).click();
  await app.getButton(/^Merge orl.ans and orl.ans$/i).click();
  await app.getDialogButton('Merge').click();
  await expect(app.getHeading('No duplicates found')).toBeVisible();
});

import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { expect, test } from '../support/fixtures';

const game = buildGame('River Trade');
const [ana, ben, cy] = ['Ana', 'Ben', 'Cy'].map((name) => buildPlayer(name));
const plays = [
  [ana, ben],
  [ana, ben],
  [cy, ana],
].map(([winner, loser], index) =>
  buildPlay(`play ${index}`, game, [
    { playerId: winner.id, isWinner: true },
    { playerId: loser.id },
  ]),
);
const records = { games: [game], players: [ana, ben, cy], plays };

test('the first player added is Me, with no win rate yet', async ({ app }) => {
  await app.open('/players');

  await app.getButton('Add player').click();
  await app.getTextbox('Name').fill('Ana');
  await app.getButton('Save').click();

  await expect(app.getButton('Ana Me · 0 plays — win rate')).toBeVisible();
});

test('a name that is taken is rejected at its field', async ({ app }) => {
  await app.open('/players/add-player', records);

  await app.getTextbox('Name').fill('ANA');
  await app.getButton('Save').click();

  await expect(app.getText('Another player already has this name')).toBeVisible();
  await expect(app.getTextbox('Name')).toHaveValue('ANA');
});

test('leaving a changed form asks before discarding it', async ({ app }) => {
  await app.open('/players/add-player', records);
  await app.getTextbox('Name').fill('Dee');

  await app.getButton('Back').click();
  await app.getDialogButton('Keep editing').click();
  await expect(app.getTextbox('Name')).toHaveValue('Dee');

  await app.getButton('Back').click();
  await app.getDialogButton('Discard').click();
  await expect(app.getHeading('Players')).toBeVisible();
});

test('head-to-head follows the chosen opponent', async ({ app }) => {
  await app.open('/players', records);
  await app.getButton('Ana 3 plays 67% win rate').click();
  await expect(app.getButton('Ana: 2 wins')).toBeVisible();

  await app.getButton('Choose opponent').click();
  await app.getDialogButton('Cy').click();

  await expect(app.getButton('Ana: 0 wins')).toBeVisible();
  await expect(app.getButton('Cy: 1 win')).toBeVisible();
});

test('un-archiving asks for a new name if the old one is in use', async ({ app, page }) => {
  const formerAna = buildPlayer('Former Ana', { name: 'Ana', archived: true });
  await app.open(`/players/player/${formerAna.id}`, { players: [ana, formerAna] });

  await app.getButton(/^Un-archive/).click();
  await app.getDialogButton('Rename').click();
  await app.getTextbox('Name').fill('Ana B.');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await app.getButton('Save').click();

  await expect(app.getHeading('Ana B.')).toBeVisible();
  await expect(app.getButton(/^Archive/)).toBeVisible();
});

test('a player without plays can be deleted', async ({ app }) => {
  await app.open(`/players/player/${ana.id}`, { players: [ana] });

  await app.getButton('Delete').click();
  await app.getDialogButton('Delete').click();

  await expect(app.getHeading('No players yet')).toBeVisible();
});

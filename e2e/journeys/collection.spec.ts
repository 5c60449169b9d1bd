import { buildExpansion, buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { CollectionPage } from '../pages/CollectionPage';
import { test as base, expect } from '../support/fixtures';

const test = base.extend<{ collection: CollectionPage }>({
  collection: ({ app }, use) => use(new CollectionPage(app.page)),
});

const ana = buildPlayer('Ana');
const ben = buildPlayer('Ben');
const riverTrade = buildGame('River Trade', { minPlayers: 2, maxPlayers: 4, pricePaid: '40' });
const evolution = buildGame('Évolution', { playTimeMin: 120 });
const werewolf = buildGame('Werewolf', { minPlayers: 5, playTimeMin: 20 });
const azul = buildGame('Azul', { status: 'wishlist' });
const harbours = buildExpansion('Harbours', riverTrade);

function buildDuel(day: number, anaScore: number, benScore: number, fields = {}) {
  const participants = [
    { playerId: ana.id, score: String(anaScore), isWinner: anaScore > benScore, startPlayer: true },
    { playerId: ben.id, score: String(benScore), isWinner: benScore > anaScore, role: 'Pirate' },
  ];
  return buildPlay(`Duel ${day}`, riverTrade, participants, {
    playedAt: `2024-03-0${day}T12:00:00Z`,
    durationMin: 50,
    ...fields,
  });
}

const records = {
  games: [riverTrade, evolution, werewolf, azul],
  expansions: [harbours],
  players: [ana, ben],
  plays: [
    buildDuel(1, 42, 37, { expansionIds: [harbours.id] }),
    buildDuel(2, 50, 30),
    buildDuel(3, 20, 61),
    buildPlay('Solo', evolution, [{ playerId: ana.id }], { playedAt: '2024-04-01T12:00:00Z' }),
  ],
};
const RIVER_TRADE_PATH = `/collection/game/${riverTrade.id}`;

test('the collection sorts by name, play count and last played', async ({ collection }) => {
  await collection.open('/collection', records);
  await collection.expectGames(['Azul', 'Évolution', 'River Trade', 'Werewolf']);

  await collection.sortBy('Play count');
  await collection.expectGames(['River Trade', 'Évolution', 'Azul', 'Werewolf']);

  await collection.sortBy('Last played');
  await collection.expectGames(['Évolution', 'River Trade', 'Azul', 'Werewolf']);
});

test('the status filter and the search narrow the collection together', async ({
  collection,
  page,
}) => {
  await collection.open('/collection', records);
  await collection.selectOption('Wishlist');
  await collection.expectGames(['Azul']);

  await page.getByRole('searchbox', { name: 'Search games' }).fill('evol');
  await expect(collection.getHeading('No games match')).toBeVisible();

  await collection.selectOption('All');
  await collection.expectGames(['Évolution']);
});

test('the grid layout is kept after a reload', async ({ collection, page }) => {
  await collection.open('/collection', records);
  await collection.getButton('Show as grid').click();
  await expect(collection.getButton('Show as list')).toBeVisible();
  await page.reload();

  const readTop = async (name: string) => (await collection.getGame(name).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await readTop('Évolution')) - (await readTop('Azul'))).toBe(0);
});

test('the game form shows each error, folded ones too, and saves once they are corrected', async ({
  app,
  page,
}) => {
  await app.open('/collection');
  await app.getButton('Add first game').click();
  await app.getButton('More details').click();
  await app.getTextbox('Min players').fill('4');
  await app.getTextbox('Max players').fill('2');
  await app.getButton('More details').click();
  await app.getButton('Save').click();

  await expect(page.getByRole('alert')).toContainText([
    'Enter a name',
    "Max players can't be less than min players",
  ]);

  await app.getTextbox('Name').fill('River Trade');
  await app.getTextbox('Max players').fill('6');
  await app.getButton('Save').click();
  await expect(app.getHeading('River Trade')).toBeVisible();
  await expect(app.getText('4–6 players')).toBeVisible();
});

test('Game Detail shows the game’s figures', async ({ collection }) => {
  await collection.open(RIVER_TRADE_PATH, records);
  await collection.getButton('More statistics').click();
  const expectedFigures = [
    'Plays: 3',
    'Total hours: 2.5',
    'Champion: Ana · 2 wins in 3 plays',
    /^Ben: 1 win/,
    /^Best score: 61, Ben/,
    'Average score: 40',
    'Typical winning score: 50',
    /^2 players 3 plays · takes 50 min/,
    'Pirate: 33%, 1 win in 3 plays',
    'Start player: 67%, 2 wins in 3 plays',
    'Cost per play: 13.33',
  ];
  for (const name of expectedFigures) await expect(collection.getButton(name)).toBeVisible();

  await collection.selectOption('Above expected');
  await expect(collection.getButton(/^Ana: \+0.5, 2 wins, 1.5 expected/)).toBeVisible();
});

test('acceptance check 9: deleting a game with plays offers a status change', async ({ app }) => {
  await app.open(RIVER_TRADE_PATH, records);
  await app.getButton('Delete').click();
  await app.getDialogButton('Previously owned').click();

  await expect(app.getText(/^Previously owned$/)).toBeVisible();
  await expect(app.getButton('Plays: 3')).toBeVisible();
});

test('acceptance check 9: a game is deleted with its plays only after a typed confirmation', async ({
  collection,
}) => {
  await collection.open(RIVER_TRADE_PATH, records);
  await collection.getButton('Delete').click();
  await expect(collection.getText('Its 3 plays and 1 expansion will be deleted')).toBeVisible();
  await collection.getTextbox(/type DELETE/).fill('yes');
  await expect(collection.getDialogButton('Delete game and plays')).toBeDisabled();

  await collection.getTextbox(/type DELETE/).fill('delete');
  await collection.getDialogButton('Delete game and plays').click();

  await collection.expectGames(['Azul', 'Évolution', 'Werewolf']);
  await collection.selectTab('Plays');
  await expect(collection.getButton(/^Évolution.*Ana/)).toBeVisible();
  await expect(collection.getGame('River Trade')).toHaveCount(0);
});

test('an expansion can be added and then edited', async ({ collection }) => {
  await collection.open(RIVER_TRADE_PATH, records);
  await collection.getButton('Add expansion').click();
  await collection.getTextbox('Name').fill('Canals');
  await collection.selectOption('Wishlist');
  await collection.getButton('Save').click();

  await collection.getButton('Edit Canals').click();
  await collection.getTextbox('Name').fill('Canals and Locks');
  await collection.getButton('Save').click();

  await expect(collection.getSection('Expansions')).toContainText(
    /Canals and Locks\s*Wishlist · 0 plays/,
  );
});

test('a deleted expansion keeps its name in the plays that used it', async ({ app }) => {
  await app.open(RIVER_TRADE_PATH, records);
  await expect(app.getButton('Harbours Owned · 1 play')).toBeVisible();
  await app.getButton('Delete Harbours').click();
  await app.getDialogButton('Delete').click();

  await expect(app.getSection('Expansions')).not.toContainText('Harbours');
  await expect(app.getSection('Last plays')).toContainText('+ Harbours');
});

test('What shall we play? finds a game for the table and the time, and logs it', async ({
  collection,
  page,
}) => {
  await collection.open('/collection', records);
  await collection.getButton('What shall we play?').click();
  await page.getByRole('checkbox', { name: 'Ana' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await expect(collection.getHeading('2 games fit')).toBeVisible();

  await collection.selectOption('1 h');
  await expect(collection.getHeading('1 game fits')).toBeVisible();
  await expect(collection.getGame('River Trade')).toHaveAccessibleName(
    'River Trade Everyone knows it This group takes 50 min Unplayed since March 2024',
  );

  await collection.getButton('Log River Trade').click();
  await expect(collection.getTextbox('Score for Ben')).toBeVisible();
});

import { buildExpansion, buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { HistoryPage } from '../pages/HistoryPage';
import { PlayDetailPage } from '../pages/PlayDetailPage';
import { expect, test } from '../support/fixtures';

const orleans = buildGame('Orléans');
const dunes = buildGame('Dunes');
const oasis = buildExpansion('Oasis', dunes);
const ana = buildPlayer('Ana');
const ben = buildPlayer('Ben');
const orleansPlay = buildPlay('Orléans play', orleans, [{ playerId: ana.id }], {
  playedAt: '2024-01-10T20:00:00Z',
});
const dunesPlay = buildPlay(
  'Dunes play',
  dunes,
  [
    { playerId: ana.id, score: '37' },
    { playerId: ben.id, score: '42', isWinner: true },
  ],
  {
    playedAt: '2024-03-31T23:30:00Z',
    durationMin: 90,
    location: 'Library café',
    notes: 'A sandstorm decided it',
    expansionIds: [oasis.id],
  },
);
const records = {
  games: [orleans, dunes],
  expansions: [oasis],
  players: [ana, ben],
  plays: [orleansPlay, dunesPlay],
};

test('search covers game names, notes and locations', async ({ app, page }) => {
  const history = new HistoryPage(page);
  await app.open('/plays', records);

  await history.search('orleans');
  await history.expectSinglePlay('Orléans');
  await history.search('sandstorm');
  await history.expectSinglePlay('Dunes');
  await history.search('chess');
  await expect(app.getHeading('No plays match')).toBeVisible();
  await history.search('cafe');
  await history.expectSinglePlay('Dunes');
});

test('the history filters by game, player and date range', async ({ app, page }) => {
  const history = new HistoryPage(page);
  await app.open('/plays', records);

  await history.filterBy('Game', 'Orléans');
  await history.expectSinglePlay('Orléans');
  await history.removeFilter();
  await history.filterBy('Player', 'Ben');
  await history.expectSinglePlay('Dunes');
  await history.removeFilter();
  await history.filterByDates('1/1/2024', '3/30/2024');
  await history.expectSinglePlay('Orléans');
});

test('a row summarizes its play and opens the ranked result', async ({ app, page }) => {
  await app.open('/plays', records);

  await app.getButton('Dunes + Oasis Won by Ben · Ana 1 h 30 min').click();

  await new PlayDetailPage(page).expectStandings([
    'Ben, rank 1, score 42, winner',
    'Ana, rank 2, score 37',
  ]);
});

test('Undo brings a deleted play back', async ({ app, page }) => {
  await app.open(`/plays/play/${dunesPlay.id}`, records);
  await new PlayDetailPage(page).deletePlay();
  await expect(app.getButton(/^Orléans/)).toBeVisible();
  await expect(app.getButton(/^Dunes/)).toBeHidden();

  await app.getButton('Undo').click();

  await expect(app.getButton(/^Dunes/)).toBeVisible();
});

test('a deleted play can be restored from Settings after a restart', async ({ app, page }) => {
  await app.open(`/plays/play/${dunesPlay.id}`, records);
  await new PlayDetailPage(page).deletePlay();
  await expect(app.getText('Play deleted')).toBeVisible();

  await app.open('/settings');
  await app.getButton(/^Recently deleted/).click();
  await app.getButton('Restore Dunes').click();
  await app.getButton('View').click();

  await expect(app.getText('A sandstorm decided it')).toBeVisible();
});

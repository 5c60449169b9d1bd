import type { Game, Player } from '@tracker/core/model';
import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { StatsPage } from '../pages/StatsPage';
import { test as base, expect } from '../support/fixtures';

const ana = buildPlayer('Ana');
const ben = buildPlayer('Ben');
const cleo = buildPlayer('Cleo');
const gameA = buildGame('Game A');
const gameB = buildGame('Game B');

function buildDuel(date: string, game: Game, winner: Player, loser: Player, fields = {}) {
  const participants = [{ playerId: winner.id, isWinner: true }, { playerId: loser.id }];
  return buildPlay(date, game, participants, { playedAt: `${date}T19:00:00Z`, ...fields });
}

const RECORDS = {
  games: [gameA, gameB, buildGame('Still Sealed')],
  players: [ana, ben, cleo],
  plays: [
    buildDuel('2023-11-04', gameB, ana, ben),
    buildDuel('2023-11-11', gameB, ana, ben),
    buildDuel('2023-11-18', gameB, ana, ben, { location: 'Club' }),
    buildDuel('2023-12-02', gameB, ben, ana),
    buildDuel('2023-12-09', gameB, ben, ana),
    buildDuel('2023-12-16', gameA, ana, ben),
    buildDuel('2024-01-20', gameA, cleo, ana),
    buildDuel('2024-03-31', gameA, cleo, ana, { location: 'Club' }),
  ],
};

const test = base.extend<{ stats: StatsPage }>({
  stats: async ({ app: { page } }, use) => {
    await page.clock.install({ time: '2024-06-15T12:00:00Z' });
    // The CanvasKit request is left pending, since no figure may wait for the graph's line.
    await page.route('**/canvaskit.wasm', () => undefined);
    const stats = new StatsPage(page);
    await stats.open('/stats', RECORDS);
    await use(stats);
  },
});

test('acceptance check 5: a custom range counts and lists only its plays', async ({ stats }) => {
  await stats.applyCustomRange('03/01/2024', '03/31/2024');
  await stats.getButton('Total plays: 1').click();

  await expect(stats.getDayHeadings()).toHaveText(['Sun, Mar 31, 2024']);
});

test('acceptance check 6: the most played game is listed first', async ({ stats }) => {
  await expect(stats.getFigures('Most played')).toHaveText([/Game B5 plays/, /Game A3 plays/]);
});

test('acceptance check 7: two wins in two plays are not enough to be ranked', async ({ stats }) => {
  await expect(stats.getSection('Top winners')).toMatchAriaSnapshot(`
    - 'button "Ana: 4 wins, 50% of 8 plays"'
    - 'button "Ben: 2 wins, 33% of 6 plays"'
    - heading "Not enough plays"
    - 'button "Cleo: 2 wins in 2 plays, not enough plays"'
  `);
  await expect(stats.getFigures('Top winners')).toHaveCount(3);
});

test('a custom range that ends before it starts is rejected', async ({ stats }) => {
  await stats.applyCustomRange('03/31/2024', '03/01/2024');

  await expect(stats.page.getByRole('dialog').getByRole('alert')).toContainText('before the start');
});

test('an empty period offers the way back to all plays', async ({ stats }) => {
  await stats.selectOption('This month');
  await expect(stats.getHeading('No plays in this period')).toBeVisible();

  await stats.getButton('Show all plays').click();

  await expect(stats.getButton('Total plays: 8')).toBeVisible();
});

test('a period follows midnight while the screen is open', async ({ stats }) => {
  await stats.selectOption('This year');
  await expect(stats.getButton('Total plays: 2')).toBeVisible();

  await stats.page.clock.setSystemTime('2024-12-31T23:59:50Z');
  await stats.page.clock.fastForward('01:00');

  await expect(stats.getHeading('No plays in this period')).toBeVisible();
});

test('a past year and the order of Top winners survive a reload', async ({ stats }) => {
  await stats.selectOption('Custom range');
  await stats.getDialogButton('2023').click();
  await stats.selectOption('Above expected');
  await expect(stats.page).toHaveURL(/above-expected/);

  await stats.page.reload();

  await expect(stats.getFigures('Top winners').first()).toHaveAccessibleName(
    'Ana: +1, 4 wins, 3 expected · too early to tell',
  );
});

test('a drill-down carries the group filter', async ({ stats }) => {
  await stats.getButton('This group').click();
  await stats.getButton('Who played').click();
  await stats.page.getByRole('checkbox', { name: 'Ben' }).click();
  await stats.getDialogButton('Done').click();
  await stats.getButton('Location').click();
  await stats.getDialogButton('Club').click();

  await stats.getButton('Total plays: 1').click();

  await expect(stats.getDayHeadings()).toHaveText(['Sat, Nov 18, 2023']);
});

test('invalid parameters in the URL read as all time', async ({ stats }) => {
  await stats.open('/stats?period=custom&from=2024-05-01&to=2024-01-01&tableSize=x&winners=x');

  await expect(stats.getButton('Total plays: 8')).toBeVisible();
});

test('a tap on the drawn graph opens that month', async ({ stats }) => {
  await stats.page.unrouteAll();
  await stats.page.reload();
  await expect(stats.getGraph().locator('canvas')).toBeVisible();

  await stats.tapGraphMonth(2, 5);

  await expect(stats.getDayHeadings()).toHaveText(['Sat, Jan 20, 2024']);
});

test('the months stay readable when the graph fails to load', async ({ stats }) => {
  await stats.page.route('**/canvaskit.wasm', (route) => route.abort());
  const loadFailure = stats.page.waitForEvent('console', (message) =>
    message.text().includes('Failed to fetch'),
  );
  await stats.page.reload();
  await loadFailure;

  await stats.getButton('Month by month').click();
  await stats.getButton('Previous year').click();

  await expect(stats.getButton('November 2023: 3 plays')).toBeVisible();
});

test('never played opens the games that it counts', async ({ stats }) => {
  await stats.getButton('Never played: 1').click();

  await expect(stats.getButton(/Never played$/).filter({ hasText: 'Still Sealed' })).toBeVisible();
});

test('the H-index opens only the games that make it up', async ({ stats }) => {
  await stats.getButton(/^Hobby numbers/).click();
  await stats.getButton(/^H-index: 2/).click();

  await expect(stats.getButton(/^Game /)).toHaveText([/Game B5 plays/, /Game A3 plays/]);
});

test('a milestone in the hobby numbers opens the games that reached it', async ({ stats }) => {
  await stats.getButton(/^Hobby numbers/).click();
  await stats.getButton('Games played 5+ times: 1').click();

  await expect(stats.getButton(/^Game /)).toHaveText([/Game B5 plays/]);
});

test('a day in the calendar opens its plays', async ({ stats }) => {
  await stats.getButton(/^Hobby numbers/).click();
  await stats.getButton('March 2024: 1 play day').click();
  await stats.getButton('Mar 31, 2024: 1 play').click();

  await expect(stats.getDayHeadings()).toHaveText(['Sun, Mar 31, 2024']);
});

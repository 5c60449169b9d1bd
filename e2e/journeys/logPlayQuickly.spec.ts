import type { Locator } from '@playwright/test';
import { buildGame } from '@tracker/core/testing';

import { getLogPlayPath, PLAY_AGAIN_PATH, records } from '../support/gameNight';
import { expect, test } from '../support/playFormTest';

/** Counts taps. A control must be in view already, so that no uncounted scroll is needed. */
function createTapCounter() {
  const counter = {
    tapCount: 0,
    async tap(control: Locator) {
      await expect(control).toBeInViewport({ ratio: 1 });
      await control.tap();
      counter.tapCount++;
    },
  };
  return counter;
}

test('a repeat four-player play takes five taps besides the digits', async ({ form }) => {
  const counter = createTapCounter();
  await form.open('/plays', records);

  await counter.tap(form.getButton('Play again'));
  for (const score of ['31', '-3', '0']) {
    await form.tapKeys(score);
    await counter.tap(form.getButton('Next'));
  }
  await form.tapKeys('64.5');
  for (const { name } of records.players)
    await expect(form.getScore(name)).toBeInViewport({ ratio: 1 });
  await expect(form.getButton('Mark winners from scores')).toBeInViewport({ ratio: 1 });
  await counter.tap(form.getButton('Save'));

  await form.expectStandings([
    'Dee, rank 1, score 64.5, winner',
    'Ana, rank 2, score 31',
    'Cy, rank 3, score 0',
    'Ben, rank 4, score −3',
  ]);
  expect(counter.tapCount).toBe(5);
});

test('another recent game with a recent group of four takes eight taps', async ({ form }) => {
  const counter = createTapCounter();
  await form.open('/plays', records);

  await counter.tap(form.getButton('Log play'));
  await counter.tap(form.getButton('Golf'));
  await counter.tap(form.getButton('Ana, Ben, Cy, Dee'));
  await counter.tap(form.getScore('Ana'));
  for (const score of ['4', '3', '5']) {
    await form.tapKeys(score);
    await counter.tap(form.getButton('Next'));
  }
  await form.tapKeys('6');
  await counter.tap(form.getButton('Save'));

  await form.expectStandings([
    'Ben, rank 1, score 3, winner',
    'Ana, rank 2, score 4',
    'Cy, rank 3, score 5',
    'Dee, rank 4, score 6, First time',
  ]);
  expect(counter.tapCount).toBe(8);
});

test('64,5 beats 62, typed on a hardware keyboard with Enter as Next', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await expect(form.getScore('Ana')).toBeFocused();

  await page.keyboard.type('62\n64,5');
  await form.save();

  await form.expectStandings([
    'Ben, rank 1, score 64.5, winner',
    'Ana, rank 2, score 62',
    'Cy, no score',
    'Dee, no score',
  ]);
});

test('31, −3, 0 and blank all read differently', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);

  await form.fillScores({ Ana: '31', Ben: '−3', Cy: '0' });
  await form.save();

  await form.expectStandings([
    'Ana, rank 1, score 31, winner',
    'Cy, rank 2, score 0',
    'Ben, rank 3, score −3',
    'Dee, no score',
  ]);
});

test('the keypad shows the running sum, and Next keeps its result', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);

  await form.tapKeys('12+7-39');
  await form.getButton('Delete last character').tap();
  await expect(form.getSection('Score keypad').getByRole('status')).toHaveText('12+7−3= 16');

  await form.getButton('Next').tap();
  await expect(form.getScore('Ana')).toHaveValue('16');
});

test('the keypad never hides the row being typed', async ({ form }) => {
  const guestCount = 8;
  await form.open(`/plays/log-play?playerIds=${JSON.stringify(Array(guestCount).fill(null))}`);
  await form.getScore('Guest').tap();

  for (let guestNumber = 2; guestNumber <= guestCount; guestNumber++) {
    await form.getButton('Next').tap();
    await expect(form.getScore(`Guest ${guestNumber}`)).toBeFocused();
    await expect(form.getScore(`Guest ${guestNumber}`)).toBeInViewport({ ratio: 1 });
  }
});

test('a game typed in the picker is not owned until "I own it"', async ({ form }) => {
  await form.open('/plays/log-play');

  await form.getButton(/^Game:/).click();
  await form.createInPicker('Azul');
  await expect(form.getButton(/^Game: Azul/)).toBeVisible();
  await expect(form.getText('Played, not owned')).toBeVisible();

  await form.getButton('I own it').click();
  await expect(form.getText('Played, not owned')).toHaveCount(0);
});

test('a team shares its score and its win', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.getButton('Teams').click();
  await form.getCheckbox('Team A: Ben').click();
  await form.getCheckbox('Team B: Cy').click();
  await form.getDialogButton('Done').click();

  await form.fillScores({ Ana: '12', Cy: '7' });
  await form.save();

  await form.expectStandings([
    'Ana, rank 1, score 12, winner, Team A',
    'Ben, rank 1, score 12, winner, Team A',
    'Cy, rank 3, score 7, Team B',
    'Dee, rank 3, score 7, Team B',
  ]);
});

test('players without scores can be put in finishing order', async ({ form }) => {
  const race = buildGame('Race', { scoringMode: 'none' });
  await form.open(getLogPlayPath(race), { games: [race], players: records.players });
  await form.addPlayers('Ana', 'Ben');

  await form.getButton('Set finishing order').click();
  await form.getCheckbox('Ben').click();
  await form.getCheckbox('Ana').click();
  await form.getDialogButton('Done').click();
  await form.save();

  await form.expectStandings(['Ben, rank 1, winner, First time', 'Ana, rank 2, First time']);
});

test('one tap picks one start player', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);

  await form.getButton('Random start player').tap();

  await expect(form.getButton(/, Starts,/)).toHaveCount(1);
});

test("a game's score sheet totals into the scores, and stays with the play", async ({
  form,
  page,
}) => {
  const aviary = buildGame('Aviary', { scoreSheetRows: ['Birds', 'Eggs'] });
  await form.open(getLogPlayPath(aviary), { games: [aviary], players: records.players });
  await form.addPlayers('Ana', 'Ben');

  await form.getButton('Add round').click();
  await form.getTextbox('Birds for Ana').click();
  await page.keyboard.type('30\n28\n5\n9\n-1');
  await form.save();

  await form.expectStandings([
    'Ben, rank 1, score 37, winner, First time',
    'Ana, rank 2, score 34, First time',
  ]);
  await expect(page.getByRole('cell')).toHaveText(['30', '28', '5', '9', '−1', '—']);
});

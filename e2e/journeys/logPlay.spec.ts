import { buildExpansion, buildGame } from '@tracker/core/testing';

import {
  ben,
  getLogPlayPath,
  golf,
  newestPlay,
  outbreak,
  PLAY_AGAIN_PATH,
  records,
  riverTrade,
} from '../support/gameNight';
import { expect, test } from '../support/playFormTest';

test('acceptance check 1: first launch and first play', async ({ form }) => {
  await form.open('/plays');

  await form.getButton('Log first play').click();
  await expect(form.getHeading('Add game')).toBeVisible();
  await form.getTextbox('Name').fill('River Trade');
  await form.getButton('Save').click();
  await expect(form.getHeading('Log play')).toBeVisible();
  await expect(form.getButton(/^Game: River Trade/)).toBeVisible();

  await form.getButton('Add players').click();
  await form.createInPicker('Ana');
  await form.getDialogButton('Done').click();
  await form.fillScores({ Ana: '42' });
  await form.save();
  await form.expectStandings(['Ana, rank 1, score 42, winner, First time']);
});

test('acceptance check 2: winners from scores', async ({ form }) => {
  await form.open(getLogPlayPath(riverTrade), records);

  await form.addPlayers('Ana', 'Ben');
  await form.fillScores({ Ana: '42', Ben: '37' });
  await form.getButton('Mark winners from scores').click();
  await form.save();

  await form.expectStandings(['Ana, rank 1, score 42, winner', 'Ben, rank 2, score 37']);
});

test('acceptance check 3: tie', async ({ form }) => {
  await form.open(getLogPlayPath(golf), records);

  await form.addPlayers('Ana', 'Ben', 'Cy');
  await form.fillScores({ Ana: '10', Ben: '10', Cy: '15' });
  await form.getButton('Mark winners from scores').click();
  await form.save();

  await form.expectStandings([
    'Ana, rank 1, score 10, winner',
    'Ben, rank 1, score 10, winner',
    'Cy, rank 3, score 15',
  ]);
});

test('acceptance check 4: coop result', async ({ form, page }) => {
  await form.open(getLogPlayPath(outbreak), records);

  await form.addPlayers('Ana', 'Ben', 'Cy');
  await page.getByRole('radio', { name: 'Loss' }).click();
  await form.save();

  await form.expectStandings(['Ana, First time', 'Ben, First time', 'Cy, First time']);
  await form.selectTab('Players');
  await expect(form.getButton('Ana 3 plays 67% win rate')).toBeVisible();
  await expect(form.getButton('Ben 3 plays 0% win rate')).toBeVisible();
  await expect(form.getButton('Cy 3 plays 0% win rate')).toBeVisible();
});

test('acceptance check 8: archiving a player', async ({ form }) => {
  await form.open(`/players/player/${ben.id}`, records);

  await form.getButton(/^Archive/).click();
  await expect(form.getButton(/^Un-archive/)).toBeVisible();

  await form.selectTab('Plays');
  await form.getButton('Log play').click();
  await form.getButton('Add players').click();
  await expect(form.getCheckbox('Dee')).toBeVisible();
  await expect(form.getText('Ben')).toHaveCount(0);

  await form.open(`/plays/play/${newestPlay.id}`);
  await expect(form.getButton('Ben, rank 2, score 39')).toBeVisible();
});

test('acceptance check 11: validation', async ({ form, page }) => {
  await form.open(getLogPlayPath(riverTrade), records);

  await form.addPlayers('Ana', 'Ben');
  await form.getButton('Ben, change player').click();
  await form.getDialogButton('Ana').click();
  await form.getButton('More details').click();
  await form.getTextbox('Duration (minutes)').fill('0');
  await form.getButton('Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Ana is already in this play',
    'Enter a whole number from 1 to 1440',
  ]);
  await expect(form.getHeading('Log play')).toBeVisible();
});

test('an error in the collapsed details expands them and scrolls into view', async ({
  form,
  page,
}) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.getButton('More details').click();
  await form.getTextbox('Variant').fill('x'.repeat(201));
  await form.getButton('More details').click();
  await form.fillScores({ Ana: '1' });

  await form.getButton('Save').click();

  await expect(page.getByRole('alert')).toHaveText('Use at most 200 characters');
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('Mark winners corrects a wrongly toggled winner', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.getWinnerToggle('Ben').click();
  await form.fillScores({ Ana: '42', Ben: '37' });
  await expect(form.getWinnerToggle('Ben')).toBeChecked();
  await expect(form.getWinnerToggle('Ana')).not.toBeChecked();

  await form.getButton('Mark winners from scores').click();

  await expect(form.getWinnerToggle('Ana')).toBeChecked();
  await expect(form.getWinnerToggle('Ben')).not.toBeChecked();
});

test("a player count outside the game's range warns, and still saves", async ({ form }) => {
  const duel = buildGame('Duel', { minPlayers: 2, maxPlayers: 2 });
  await form.open(getLogPlayPath(duel), { games: [duel] });

  await form.getButton('Add guest').click();
  await expect(form.getText('Duel is for at least 2 players.')).toBeVisible();
  await form.save();

  await form.expectStandings(['Guest']);
});

test('the collapsed details are saved with the play', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, {
    ...records,
    expansions: [buildExpansion('Docks', riverTrade)],
  });

  await form.getButton('Details for Ana').click();
  await form.getTextbox('Role').fill('Baron');
  await page.getByRole('switch', { name: 'First time playing' }).click();
  await page.getByRole('switch', { name: 'Start player' }).click();
  await form.getTextbox('Date').fill('3/5/2024');
  await form.getButton('More details').click();
  await form.getCheckbox('Docks').click();
  await form.getTextbox('Duration (minutes)').fill('45');
  await form.getTextbox('Variant').fill('Delta map');
  await form.getTextbox('Notes').fill('Taught Dee');
  await page.getByRole('switch', { name: "Don't count the result" }).click();
  await form.save();

  await form.expectStandings(['Ana, Baron · Started · First time', 'Ben', 'Cy', 'Dee']);
  for (const text of ['Mar 5, 2024', 'Docks', '45 min', 'Delta map', 'Taught Dee', 'Not counted']) {
    await expect(form.getText(text)).toBeVisible();
  }
});

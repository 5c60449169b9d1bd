import type { Page } from '@playwright/test';

import { PlayFormPage } from '../pages/PlayFormPage';
import { newestPlay, PLAY_AGAIN_PATH, records } from '../support/gameNight';
import { expect, test } from '../support/playFormTest';

const EDIT_PATH = `/plays/play/${newestPlay.id}/edit`;

/** The stored JSON of each value in `table`. */
function readStoredValues(page: Page, table: 'plays' | 'drafts') {
  return page.evaluate(
    (keyPrefix) =>
      new Promise<string[]>((resolve) => {
        const connection = indexedDB.open('library');
        connection.addEventListener('success', () => {
          const store = connection.result.transaction('values').objectStore('values');
          const request = store.getAll(IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`));
          request.addEventListener('success', () => resolve(request.result));
          connection.result.close();
        });
      }),
    `${table}/`,
  );
}

/** Makes every write fail as on a full device. Returns the function that undoes it. */
async function fillStorage(page: Page) {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  return () =>
    originalPut.evaluate((put) => {
      IDBObjectStore.prototype.put = put;
    });
}

test('a half-typed play and a running timer return after the page is closed', async ({
  form,
  page,
  context,
}) => {
  await context.clock.setFixedTime('2024-06-15T19:00:00Z');
  await form.open(PLAY_AGAIN_PATH, records);
  await form.getButton('Start timer').click();
  await form.fillScores({ Ana: '42', Ben: '12+' });
  await expect
    .poll(() => readStoredValues(page, 'drafts'))
    .toEqual([expect.stringContaining('12+')]);
  await page.close();

  await context.clock.setFixedTime('2024-06-15T19:45:00Z');
  const reopened = new PlayFormPage(await context.newPage());
  await reopened.open('/plays');
  await reopened.getButton('River Trade In progress 0:45:00').click();
  await expect(reopened.getScore('Ana')).toHaveValue('42');
  await expect(reopened.getScore('Ben')).toHaveValue('12+');

  await reopened.save();
  await expect(reopened.getText('45 min')).toBeVisible();
});

test('a reload returns to the draft', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.fillScores({ Ben: '37' });
  await expect(page).toHaveURL(/draftId=/);

  await page.reload();

  await expect(form.getScore('Ben')).toHaveValue('37');
});

test('logging a filler leaves the draft of a paused game', async ({ form }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.fillScores({ Ana: '42' });
  await form.getButton('Start timer').click();
  await form.getButton('Pause timer').click();
  await form.getButton('Back').click();

  await form.getButton('Log play').click();
  await form.getButton('Golf').click();
  await form.getButton('Add guest').click();
  await form.save();
  await form.getButton('Back').click();

  await expect(form.getSection('Drafts')).not.toContainText('Golf');
  await form.getButton(/^River Trade Paused/).click();
  await expect(form.getScore('Ana')).toHaveValue('42');
});

test('an untouched form leaves no draft', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, records);

  await form.getButton('Next').click();
  await form.getButton('Back').click();

  await expect(form.getHeading('Plays')).toBeVisible();
  expect(await readStoredValues(page, 'drafts')).toEqual([]);
});

test('an unsaved edit is offered again until it is discarded', async ({ form }) => {
  await form.open(EDIT_PATH, records);
  await form.fillScores({ Ana: '99' });
  await form.getButton('Back').click();

  await form.getButton('River Trade Continue editing').click();
  await expect(form.getScore('Ana')).toHaveValue('99');
  await form.getButton('Discard changes').click();
  await form.getDialogButton('Discard').click();

  await expect(form.getHeading('Plays')).toBeVisible();
  await expect(form.getSection('Drafts')).toBeHidden();
});

test('saving a play untouched changes nothing', async ({ form, page }) => {
  const fullPlay = {
    ...newestPlay,
    durationMin: 75,
    variant: ' Delta map ',
    notes: 'Imported\n',
    scoreSheet: [{ label: 'Birds', scores: ['1.50', null, '3', '4'] }],
  };
  await form.open(`/plays/play/${fullPlay.id}`, { ...records, plays: [fullPlay] });
  const storedPlays = await readStoredValues(page, 'plays');

  await form.getButton('Edit').click();
  await form.getTextbox('Time').click();
  await form.getButton('More details').click();
  await form.save();

  expect(storedPlays).toHaveLength(1);
  expect(await readStoredValues(page, 'plays')).toEqual(storedPlays);
});

test('deleting a play from its form also removes the unsaved edit', async ({ form }) => {
  await form.open(EDIT_PATH, records);
  await form.fillScores({ Ana: '99' });

  await form.deletePlay();

  await expect(form.getHeading('Plays')).toBeVisible();
  await expect(form.getText('River Trade')).toHaveCount(0);
});

test('three quick taps on Save make one play', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await form.tapKeys('7');

  await form.getButton('Save').click({ clickCount: 3 });

  await expect(form.getSection('Result')).toBeVisible();
  expect(await readStoredValues(page, 'plays')).toHaveLength(records.plays.length + 1);
});

test('a tap that closely follows Save does not act on Play Detail', async ({ form, page }) => {
  await page.clock.install({ time: '2024-06-15T19:00:00Z' });
  await form.open(PLAY_AGAIN_PATH, records);
  await form.tapKeys('7');
  await page.clock.pauseAt('2024-06-15T20:00:00Z');
  await form.save();

  await form.getButton('Play again').tap({ force: true });
  await page.clock.resume();

  await form.getButton('Edit').click();
  await expect(form.getScore('Ana')).toHaveValue('7');
});

test('with storage full, Save says so and keeps the form until there is space', async ({
  form,
  page,
}) => {
  await form.open(PLAY_AGAIN_PATH, records);
  const freeStorage = await fillStorage(page);
  await form.fillScores({ Ana: '42' });

  await form.getButton('Save').click();
  await expect(form.getText(/^Couldn't save/)).toBeVisible();
  await expect(form.getScore('Ana')).toHaveValue('42');

  await freeStorage();
  await form.save();
  await expect(form.getButton('Ana, rank 1, score 42, winner')).toBeVisible();
});

test('with storage full, Back asks before the unstored draft is lost', async ({ form, page }) => {
  await form.open(PLAY_AGAIN_PATH, records);
  await fillStorage(page);
  await form.fillScores({ Ana: '42' });
  await expect(form.getText(/storage may be full/)).toBeVisible();

  await form.getButton('Back').click();
  await form.getDialogButton('Keep editing').click();
  await expect(form.getScore('Ana')).toHaveValue('42');

  await form.getButton('Back').click();
  await form.getDialogButton('Leave').click();
  await expect(form.getHeading('Plays')).toBeVisible();
});

test('Delete all data closes a form that is open in another tab', async ({ form, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await form.open(PLAY_AGAIN_PATH, records);
  await form.fillScores({ Ana: '42' });

  await form.selectTab('Settings');
  await form.getButton('Delete all data').click();
  await form.getDialogButton('Delete all data').click();
  await form.selectTab('Plays');

  await expect(form.getText('This form has closed')).toBeVisible();
});

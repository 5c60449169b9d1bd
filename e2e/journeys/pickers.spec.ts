import { expect, test } from '../support/fixtures';
import { newestPlay, records } from '../support/gameNight';

// The play is dated 1 February 2024, 19:10.
test.beforeEach(({ app }) => app.open(`/plays/play/${newestPlay.id}/edit`, records));

test('the calendar picks a day of another month and year', async ({ app, page }) => {
  await app.getButton('Calendar for Date').click();
  await expect(page.getByRole('radio', { name: 'Feb 1, 2024' })).toBeChecked();

  await app.getDialogButton('Previous year').click();
  await app.getDialogButton('Next month').click();
  await page.getByRole('radio', { name: 'Mar 31, 2023' }).click();

  await expect(app.getTextbox('Date')).toHaveValue('03/31/2023');
});

test('the clock picks an hour and a minute', async ({ app, page }) => {
  await app.getButton('Clock for Time').click();
  await page.getByRole('radio', { name: '9 PM' }).click();
  await page.getByRole('radio', { name: ':45' }).click();
  await app.getDialogButton('Done').click();

  await expect(app.getTextbox('Time')).toHaveValue('9:45 PM');
});

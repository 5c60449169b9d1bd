import { KeyboardPage } from '../pages/KeyboardPage';
import { test as base, expect } from '../support/fixtures';
import { newestPlay, records } from '../support/gameNight';

const test = base.extend<{ keyboard: KeyboardPage }>({
  keyboard: ({ app }, use) => use(new KeyboardPage(app.page)),
});

test('a play can be logged with the keyboard alone', async ({ keyboard, page }) => {
  await keyboard.open('/plays', records);

  await keyboard.activateControl(keyboard.getButton('Log play'));
  await keyboard.activateControl(keyboard.getButton(/^Game:/));
  await keyboard.activateControl(keyboard.getDialogButton('River Trade'));
  await keyboard.activateControl(keyboard.getButton('Add players'));
  await keyboard.activateControl(keyboard.getCheckbox('Ana'), 'Space');
  await keyboard.activateControl(keyboard.getCheckbox('Ben'), 'Space');
  await keyboard.activateControl(keyboard.getDialogButton('Done'));
  await keyboard.tabTo(keyboard.getScore('Ana'));
  await page.keyboard.type('37\n42');
  await keyboard.activateControl(keyboard.getButton('Save'));

  await keyboard.expectStandings(['Ben, rank 1, score 42, winner', 'Ana, rank 2, score 37']);
});

test('the focus moves to a new screen, and returns to the control that opened it', async ({
  keyboard,
}) => {
  await keyboard.open('/plays', records);

  await keyboard.activateControl(keyboard.getButton(/^Golf/));
  await expect(keyboard.getHeading('Play')).toBeFocused();

  await keyboard.activateControl(keyboard.getButton('Back'));
  await expect(keyboard.getButton(/^Golf.*Won by/)).toBeFocused();
});

test('no control of a covered screen or tab can take the focus', async ({ keyboard, page }) => {
  await keyboard.open('/players', records);
  await keyboard.activateControl(page.getByRole('tab', { name: 'Settings' }));
  await keyboard.activateControl(keyboard.getButton(/^Recently deleted/));
  await expect(keyboard.getHeading('Recently deleted')).toBeFocused();

  const focusableNames = await page
    .locator('button, input, [tabindex="0"]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          control.focus();
          return control.matches(':focus');
        })
        .map(({ ariaLabel }) => ariaLabel),
    );
  expect(focusableNames).toEqual(['Back', 'Plays', 'Collection', 'Players', 'Stats', 'Settings']);
});

test.describe('a dialog', () => {
  test.beforeEach(async ({ keyboard }) => {
    await keyboard.open(`/plays/play/${newestPlay.id}`, records);
    await keyboard.activateControl(keyboard.getButton('Delete'));
    await expect(keyboard.page.getByRole('dialog').getByRole('heading')).toBeFocused();
  });

  test('traps the focus', async ({ keyboard }) => {
    expect(await keyboard.listTabStops(4)).toEqual(['Cancel', 'Delete', 'Close modal', 'Cancel']);
  });

  test('closes on Escape and returns the focus', async ({ keyboard, page }) => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(keyboard.getButton('Delete')).toBeFocused();
  });
});

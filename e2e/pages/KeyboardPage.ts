import { expect, type Locator } from '@playwright/test';

import { PlayFormPage } from './PlayFormPage';

const MAX_TAB_PRESS_COUNT = 40;

/** Operates the app with the keyboard alone. */
export class KeyboardPage extends PlayFormPage {
  readonly focusedElement = this.page.locator(':focus');

  /** Presses Tab until `control` has the focus. */
  async tabTo(control: Locator) {
    for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
      if (await control.evaluate((element) => element.matches(':focus'))) return;
      await this.page.keyboard.press('Tab');
    }
    throw new Error(`${control} was not focused after ${MAX_TAB_PRESS_COUNT} presses of Tab.`);
  }

  /** Tabs to `control`, asserts that it shows a focus ring, and presses `key`. */
  async activateControl(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
    await this.tabTo(control);
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await this.page.keyboard.press(key);
  }

  /** Presses Tab `pressCount` times, and returns the name of each element that gets the focus. */
  async listTabStops(pressCount: number) {
    const names = [];
    for (let index = 0; index < pressCount; index++) {
      await this.page.keyboard.press('Tab');
      names.push(
        await this.focusedElement.evaluate((element) => element.ariaLabel ?? element.textContent),
      );
    }
    return names;
  }
}

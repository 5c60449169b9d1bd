import { expect, type Page } from '@playwright/test';
import type { TestRecords } from '@tracker/core/testing';

import { seedLibrary } from '../support/seedLibrary';

/** What every screen has in common. The page object of a screen extends it. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens the app at `path`, on a device that already holds `records` if they are given. */
  async open(path: string, records?: TestRecords) {
    if (records) await seedLibrary(this.page, records);
    await this.page.goto(path);
  }

  /** Goes to `path` as Back or Forward would, which is much faster than loading the page. */
  async changeUrl(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  /** Asserts that the header and the document title both name the screen `title`. */
  async expectScreen(title: string) {
    await expect(this.page).toHaveTitle(`${title} · Board Game Session Tracker`);
    await expect(
      this.page.getByRole('heading', { level: 1, name: title, exact: true }),
    ).toBeVisible();
  }

  async selectTab(name: 'Plays' | 'Collection' | 'Players' | 'Stats' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  async waitForPreloadedTabs() {
    // Settings is the last tab to be preloaded.
    await this.page.getByText('Export JSON').waitFor({ state: 'attached' });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTextbox(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getSection(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Text on the screen in view; covered screens stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getDialogButton(name: string | RegExp) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }
}

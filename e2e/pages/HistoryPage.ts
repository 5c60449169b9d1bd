import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

export class HistoryPage extends AppPage {
  async search(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async filterBy(filterName: 'Game' | 'Player', recordName: string) {
    await this.getButton(filterName).click();
    await this.getDialogButton(recordName).click();
  }

  async filterByDates(startDate: string, endDate: string) {
    await this.getButton('Date range').click();
    await this.getTextbox('Start date').fill(startDate);
    await this.getTextbox('End date').fill(endDate);
    await this.getDialogButton('Apply').click();
  }

  async removeFilter() {
    await this.getButton(/remove filter$/).click();
  }

  /** Asserts that the filtered history is a single play of `gameName`. */
  async expectSinglePlay(gameName: string) {
    await expect(this.getButton(new RegExp(`^${gameName} `))).toBeVisible();
    await expect(this.getText('1 play found')).toBeVisible();
  }
}

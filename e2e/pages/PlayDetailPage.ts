import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

export class PlayDetailPage extends AppPage {
  /** Each label is a row's accessible name, such as "Ana, rank 1, score 42, winner". */
  async expectStandings(expectedLabels: string[]) {
    const rows = this.getSection('Result').locator('[aria-label]');
    await expect
      .poll(() => rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
      .toEqual(expectedLabels);
  }

  async deletePlay() {
    await this.getButton('Delete').click();
    await this.getDialogButton('Delete').click();
  }
}

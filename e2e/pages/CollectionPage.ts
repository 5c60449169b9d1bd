import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

export class CollectionPage extends AppPage {
  getGame(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${name}`) });
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async sortBy(name: 'Name' | 'Play count' | 'Last played') {
    await this.getButton(/^Sort: /).click();
    await this.selectOption(name);
  }

  /** Compares positions on screen, since the list recycles its elements in any DOM order. */
  async expectGames(expectedNames: string[]) {
    const rows = this.page.getByRole('button', { name: /\d plays?,? (Last|Never) played/ });
    const readNames = () =>
      rows.evaluateAll((elements) =>
        elements
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          // The first line holds the initials on the cover tile.
          .map((element) => (element as HTMLElement).innerText.split('\n')[1]),
      );
    await expect.poll(readNames).toEqual(expectedNames);
  }
}

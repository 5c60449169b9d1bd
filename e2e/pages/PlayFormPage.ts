import { expect } from '@playwright/test';

import { PlayDetailPage } from './PlayDetailPage';

const KEY_NAMES: Record<string, string> = { '.': 'Decimal point', '+': 'Plus', '-': 'Minus' };

/** Log Play and Edit Play, and the Play Detail that Save leads to. */
export class PlayFormPage extends PlayDetailPage {
  getScore(playerName: string) {
    return this.getTextbox(`Score for ${playerName}`);
  }

  getWinnerToggle(playerName: string) {
    return this.getCheckbox(`Winner: ${playerName}`);
  }

  getCheckbox(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async addPlayers(...playerNames: string[]) {
    await this.getButton('Add players').click();
    for (const name of playerNames) await this.getCheckbox(name).click();
    await this.getDialogButton('Done').click();
  }

  /** Creates a game or a player in the picker that is open. */
  async createInPicker(name: string) {
    await this.page.getByRole('dialog').getByRole('searchbox').fill(name);
    await this.getDialogButton(new RegExp(`^Add “${name}”`)).click();
  }

  async fillScores(scoresByPlayerName: Record<string, string>) {
    for (const [name, score] of Object.entries(scoresByPlayerName)) {
      await this.getScore(name).fill(score);
    }
  }

  /** Types `text` with the on-screen keypad. */
  async tapKeys(text: string) {
    for (const character of text) await this.getButton(KEY_NAMES[character] ?? character).tap();
  }

  async save() {
    await this.getButton('Save').click();
    await expect(this.getSection('Result')).toBeVisible();
  }
}

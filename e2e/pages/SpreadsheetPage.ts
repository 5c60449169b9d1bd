import { TransferPage } from './TransferPage';

/** The import preview of a spreadsheet: its columns and its questions. */
export class SpreadsheetPage extends TransferPage {
  readonly firstPlays = this.getSection('First plays');

  async chooseSheet(lines: string[]) {
    await this.open('/settings');
    await this.chooseFiles({ 'plays.csv': lines.join('\n') });
  }

  async chooseOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async changeColumn(header: string, meaning: string) {
    await this.getButton(new RegExp(`^${header}: `)).click();
    await this.chooseOption(meaning);
  }
}

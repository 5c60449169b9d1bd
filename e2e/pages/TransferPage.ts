import { readFile } from 'node:fs/promises';

import { AppPage } from './AppPage';

/** Import and export: the buttons in Settings, the preview and the result. */
export class TransferPage extends AppPage {
  readonly resultMessage = this.getHeading(/^Imported/);

  /** Taps Import and chooses one file for each entry of `contentsByName`. */
  async chooseFiles(contentsByName: Record<string, string | Buffer>) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Import').click();
    const files = Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }));
    await (await fileChooser).setFiles(files);
  }

  async confirmImport() {
    await this.getButton('Confirm import').click();
    await this.resultMessage.waitFor();
  }

  async importFiles(contentsByName: Record<string, string | Buffer>) {
    await this.chooseFiles(contentsByName);
    await this.confirmImport();
  }

  /** Returns the text of the downloaded file. */
  async exportFile(buttonName: 'Export JSON' | 'Export CSV') {
    const download = this.page.waitForEvent('download');
    await this.getButton(buttonName).click();
    return readFile(await (await download).path(), 'utf8');
  }
}

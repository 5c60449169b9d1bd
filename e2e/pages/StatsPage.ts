import { AppPage } from './AppPage';

export class StatsPage extends AppPage {
  /** Selects a period, or an order of Top winners. */
  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async applyCustomRange(startDate: string, endDate: string) {
    await this.selectOption('Custom range');
    await this.getTextbox('Start date').fill(startDate);
    await this.getTextbox('End date').fill(endDate);
    await this.getDialogButton('Apply').click();
  }

  /** The rows of a section, each of which is named "name: value". */
  getFigures(sectionName: string) {
    return this.getSection(sectionName).getByRole('button', { name: /: / });
  }

  getGraph() {
    return this.page.getByRole('img', { name: /^Graph of/ });
  }

  async tapGraphMonth(monthIndex: number, monthCount: number) {
    const width = await this.getGraph().evaluate((element) => element.clientWidth);
    await this.getGraph().tap({
      position: { x: (width * (monthIndex + 0.5)) / monthCount, y: 20 },
    });
  }

  /** The date headings of a drill-down. */
  getDayHeadings() {
    return this.page.getByRole('heading', { level: 2 });
  }
}

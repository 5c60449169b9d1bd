import type { ImportNotice, NoticeKind } from '../../notices';
import { createExcerpt } from '../../plan/values';
import { listFilledCells, readCell, type Row } from '../grid';
import { type Column, type ColumnHeading, getColumnTitle } from '../mapping';
import type { ColumnMeaning } from '../meanings';

/** What all rows of one sheet share. */
export interface SheetContext {
  columnsByMeaning: ReadonlyMap<ColumnMeaning, Column[]>;
  /** The name keys of the names that contain a comma, such as `smith, ada`. */
  commaNameKeys: ReadonlySet<string>;
  notices: ImportNotice[];
}

export function describeCell(rowNumber: number, column: ColumnHeading, text: string): string {
  return `Row ${rowNumber}, ${getColumnTitle(column)}: "${createExcerpt(text)}"`;
}

/** A row of the sheet, read by column meaning. It reports what it cannot read to the context. */
export class SheetRow {
  constructor(
    readonly cells: Row,
    readonly rowNumber: number,
    private readonly context: SheetContext,
  ) {}

  get commaNameKeys(): ReadonlySet<string> {
    return this.context.commaNameKeys;
  }

  getCell({ index }: Column): string {
    return readCell(this.cells, index);
  }

  listFilledColumns(meaning: ColumnMeaning): Column[] {
    const columns = this.context.columnsByMeaning.get(meaning) ?? [];
    return columns.filter((column) => this.getCell(column) !== '');
  }

  /** Blank if no column has `meaning`. */
  getText(meaning: ColumnMeaning): string {
    const column = this.context.columnsByMeaning.get(meaning)?.[0];
    return column ? this.getCell(column) : '';
  }

  /** Several columns, such as a session and a table, can make up the id. */
  getPlayId(): string {
    return this.listFilledColumns('playId')
      .map((column) => this.getCell(column))
      .join('/');
  }

  /** Undefined for a blank cell, and for one that `parse` cannot read, which is reported. */
  parseCell<Value>(
    meaning: ColumnMeaning,
    parse: (cell: string) => Value | undefined,
  ): Value | undefined {
    const [column] = this.listFilledColumns(meaning);
    if (!column) return undefined;
    const value = parse(this.getCell(column));
    if (value === undefined) this.reportCell(column);
    return value;
  }

  reportCell(column: Column, kind: NoticeKind = 'unreadable-cell'): void {
    const subject = describeCell(this.rowNumber, column, this.getCell(column));
    this.context.notices.push({ kind, subject });
  }

  reportRow(kind: NoticeKind): void {
    const text = listFilledCells(this.cells).join(', ');
    this.context.notices.push({ kind, subject: `Row ${this.rowNumber}: "${createExcerpt(text)}"` });
  }
}

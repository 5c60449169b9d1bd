import { strToU8, zipSync } from 'fflate';

import type { Library, LibraryView } from '../../../src/library';
import type { Participant } from '../../../src/model';
import { commitImport, planImport, readFiles } from '../../../src/transfer';
import {
  guessSheetMapping,
  parseDelimitedText,
  type SheetMapping,
} from '../../../src/transfer/spreadsheet';
import { openTestLibrary } from '../../support';
import { createFile, ignoreProgress, NOW_MS } from '../support';

export function guessSheet(lines: string[]) {
  const grid = parseDelimitedText(lines.join('\n'));
  return { grid, mapping: guessSheetMapping(grid) };
}

/** Imports lines of text, or a workbook, with the guessed mapping and the user's `answers`. */
export async function importSheet(
  content: string[] | Uint8Array,
  answers: Partial<SheetMapping> = {},
  existingLibrary?: Library,
) {
  const library = existingLibrary ?? (await openTestLibrary()).library;
  const file = createFile(Array.isArray(content) ? content.join('\n') : content);
  const input = await readFiles([file], ignoreProgress);
  const sheets = input.sheets.map((sheet) => ({
    ...sheet,
    mapping: { ...sheet.mapping, ...answers },
  }));
  const request = { ...input, sheets, options: {}, nowMs: NOW_MS };
  const plan = await planImport(library.getView(), request, ignoreProgress);
  await commitImport(library, plan, {});

  const view = library.getView();
  const plays = [...view.plays].reverse();
  const summaries = plays.map((play) => {
    const participants = play.participants.map((one) => describeParticipant(view, one));
    return `${play.playedAt.slice(0, 10)} ${view.getGame(play.gameId).name}: ${participants.join(', ')}`;
  });
  return { library, view, plays, summaries, plan };
}

/** As in `Ada 80 #1 won`. */
function describeParticipant(view: LibraryView, { playerId, score, place, isWinner }: Participant) {
  const name = playerId ? view.getPlayer(playerId).name : 'guest';
  return [name, score, place && `#${place}`, isWinner && 'won'].filter(Boolean).join(' ');
}

/** A serial is a number that is formatted as a date. */
type WorkbookCell = string | number | boolean | { serial: number } | { error: string };

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A minimal, compressed .xlsx file of at most 26 columns. */
export function buildWorkbook(worksheets: Record<string, WorkbookCell[][]>) {
  const names = Object.keys(worksheets);
  const sheets = names.map((name, index) => `<sheet name="${name}" r:id="sheet${index}"/>`);
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const files = [
    ['xl/workbook.xml', `<workbook><sheets>${sheets.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...Object.values(worksheets).map(
      (rows, index) => [`xl/worksheets/${index}.xml`, buildWorksheetXml(rows)] as const,
    ),
  ] as const;
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}

function buildWorksheetXml(rows: WorkbookCell[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      buildCellXml(cell, `${'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[columnIndex]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function buildCellXml(cell: WorkbookCell, address: string) {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'boolean') return `<c r="${address}" t="b"><v>${Number(cell)}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if ('error' in cell) return `<c r="${address}" t="e"><f>Z1</f><v>${cell.error}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

/** Comma-separated `lines` as a workbook, in which a cell that starts with `#` is an error. */
export function convertToWorkbook(lines: string[]) {
  const rows = lines.map((line) =>
    line.split(',').map((cell) => (cell.startsWith('#') ? { error: cell } : cell)),
  );
  return buildWorkbook({ Log: rows });
}

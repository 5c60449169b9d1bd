import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '../../ImportError';
import { formatSpreadsheetDate } from '../cells/dates';
import { readCell } from '../grid';
import { guessSheetMapping } from '../guess/guessSheetMapping';
import { findColumn, hasDates, hasPlayers, type ImportSheet } from '../mapping';

type Worksheet = Omit<ImportSheet, 'mapping'>;

export interface Workbook {
  /** The worksheets that hold plays. */
  sheets: ImportSheet[];
  /** The names of the others that are not empty, such as totals and lists of games. */
  skippedNames: string[];
}

const MAX_UNZIPPED_MEGABYTES = 300;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Spreadsheets show 15 digits, which hides binary rounding such as 64.49999999999999. */
const SIGNIFICANT_DIGITS = 15;
/** `<c r="B2" t="e">`, up to the end of its type. */
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;

export async function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  const worksheets = (await readWorksheets(bytes)).filter(({ grid }) => grid.length > 0);
  const sheets = selectPlayLogs(worksheets);
  const skipped = worksheets.filter(({ grid }) => !sheets.some((sheet) => sheet.grid === grid));
  return { sheets, skippedNames: skipped.map(({ name }) => name) };
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(repackArchive(bytes));
    // A chart on a sheet of its own has no `data`, whatever the library's types say.
    return sheets
      .filter(({ data }) => Array.isArray(data))
      .map(({ sheet, data }) => ({
        name: sheet,
        grid: data.map((row) => row.map(formatCell)),
      }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('The workbook is cut off or damaged. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}

/**
 * The same archive, stored without compression. read-excel-file inflates any entry over 512 KB in
 * a Web Worker, which React Native does not have.
 */
function repackArchive(bytes: Uint8Array): Uint8Array {
  let unzippedBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unzippedBytes += originalSize;
      if (unzippedBytes <= MAX_UNZIPPED_MEGABYTES * BYTES_PER_MEGABYTE) return true;
      throw new ImportError(
        `The workbook unpacks to more than ${MAX_UNZIPPED_MEGABYTES} MB. Save the plays as CSV.`,
      );
    },
  });
  if (!('xl/workbook.xml' in entries)) {
    throw new ImportError(
      "This isn't an .xlsx workbook. Unpack a zip file first, and save other spreadsheets as .xlsx or CSV.",
    );
  }
  const convertedEntries = Object.entries(entries).map(
    ([name, xmlBytes]) => [name, convertErrorsToText(xmlBytes)] as const,
  );
  return zipSync(Object.fromEntries(convertedEntries), { level: 0 });
}

/** read-excel-file reads an error cell as blank, so it is given the type of a formula's text. */
function convertErrorsToText(xmlBytes: Uint8Array): Uint8Array {
  // Latin-1 maps each byte to one character and back, so all other content stays as it is.
  const xml = strFromU8(xmlBytes, true);
  const convertedXml = xml.replace(ERROR_CELL_PATTERN, '$1"str"');
  return convertedXml === xml ? xmlBytes : strToU8(convertedXml, true);
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatSpreadsheetDate(value.getTime());
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Beside a dated log, a worksheet of games and players without dates is a summary of that log. */
function selectPlayLogs(worksheets: Worksheet[]): ImportSheet[] {
  const refusals: ImportError[] = [];
  const logs = worksheets.flatMap(({ name, grid }) => {
    try {
      return [{ name, grid, mapping: guessSheetMapping(grid, name) }];
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      refusals.push(error);
      return [];
    }
  });
  if (logs.length === 0) throw refusals[0] ?? new ImportError('The workbook is empty.');
  const datedLogs = logs.filter(({ mapping }) => hasDates(mapping.columns));
  if (datedLogs.length === 0) return logs;
  const hasFullLog = datedLogs.some(({ mapping }) => hasPlayers(mapping.columns));
  return hasFullLog ? datedLogs.filter((log) => !isGameList(log)) : datedLogs;
}

/** Each game once and no players: its dates are those of a purchase or of the latest play. */
function isGameList({ grid, mapping: { columns, firstRowIndex } }: ImportSheet): boolean {
  const gameColumn = findColumn(columns, 'game');
  if (!gameColumn || hasPlayers(columns)) return false;
  const names = grid.slice(firstRowIndex).flatMap((row) => readCell(row, gameColumn.index) || []);
  return new Set(names).size === names.length;
}

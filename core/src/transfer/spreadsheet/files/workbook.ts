import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '../../ImportError';
import { formatSpreadsheetDate } from '../cells/dates';
import type { Grid } from '../grid';
import { tryGuessSheetMapping } from '../guess/guessSheetMapping';
import { hasDates } from '../mapping';

export interface Worksheet {
  name: string;
  grid: Grid;
}

export interface Workbook {
  /** The worksheets that hold plays. */
  worksheets: Worksheet[];
  /** The names of the others that are not empty, such as totals and lists of games. */
  skippedNames: string[];
}

const MAX_UNZIPPED_MEGABYTES = 300;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Spreadsheets show 15 digits, which hides binary rounding such as 64.49999999999999. */
const SIGNIFICANT_DIGITS = 15;

export async function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  const filledWorksheets = (await readWorksheets(bytes)).filter(({ grid }) => grid.length > 0);
  const worksheets = selectPlayLogs(filledWorksheets);
  const skipped = filledWorksheets.filter((worksheet) => !worksheets.includes(worksheet));
  return { worksheets, skippedNames: skipped.map(({ name }) => name) };
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const sheets = await readXlsxFile(decompressArchive(bytes));
    return sheets.map(({ sheet, data }) => ({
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
function decompressArchive(bytes: Uint8Array): Uint8Array {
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
  return zipSync(entries, { level: 0 });
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatSpreadsheetDate(value.getTime());
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Beside a dated log, a worksheet of games and players without dates is a summary of that log. */
function selectPlayLogs(worksheets: Worksheet[]): Worksheet[] {
  const datedLogs: Worksheet[] = [];
  const undatedLogs: Worksheet[] = [];
  const errors: string[] = [];
  for (const worksheet of worksheets) {
    const result = tryGuessSheetMapping(worksheet.grid);
    if (!result.ok) errors.push(result.error);
    else if (hasDates(result.value.columns)) datedLogs.push(worksheet);
    else undatedLogs.push(worksheet);
  }
  if (datedLogs.length > 0) return datedLogs;
  if (undatedLogs.length > 0) return undatedLogs;
  throw new ImportError(errors[0] ?? 'The workbook is empty.');
}

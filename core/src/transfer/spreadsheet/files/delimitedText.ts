import Papa from 'papaparse';

import { ImportError } from '../../ImportError';
import { countKnownHeaders } from '../cells/headers';
import { isSummaryRow } from '../cells/summaryRows';
import type { Grid, Row } from '../grid';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 20_000;
const PREVIEW_ROW_COUNT = 30;
/** Each one costs another pass over the rest of the text. */
const MAX_QUOTE_ERRORS = 50;
/** A short last row indicates truncation only after this many rows of equal length. */
const FULL_ROW_COUNT = 10;

/** Parses CSV or TSV text, whichever of the usual delimiters it has. */
export function parseDelimitedText(text: string): Grid {
  // Rows are split at LF, so that line endings can be mixed and a CRLF inside a cell is kept.
  const normalizedText = text.replace(/\r(?!\n)/g, '\n');
  const grid = parseRows(normalizedText, chooseDelimiter(normalizedText)).map(trimRowEnd);
  if (isLastRowTruncated(grid)) throw createTruncationError(grid.length);
  return grid;
}

/** Papa Parse's own guess counts fields, which title rows and decimal commas mislead. */
function chooseDelimiter(text: string): string {
  const preview = text.slice(0, PREVIEW_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(preview, {
      delimiter,
      newline: '\n',
      preview: PREVIEW_ROW_COUNT,
    });
    const splitRows = data.filter((row) => row.length > 1);
    const headerCount = Math.max(0, ...splitRows.map(countKnownHeaders));
    return { delimiter, score: splitRows.length + headerCount };
  }).sort((left, right) => right.score - left.score);
  return best?.delimiter ?? ',';
}

/** A stray quotation mark would make the following rows one field, so its line is split as is. */
function parseRows(text: string, delimiter: string): Grid {
  let rows: string[][] = [];
  let remainingText = text;
  for (let errorCount = 0; errorCount <= MAX_QUOTE_ERRORS; errorCount++) {
    const { data, errors } = Papa.parse<string[]>(remainingText, { delimiter, newline: '\n' });
    const [error] = errors;
    if (!error) return rows.concat(data);

    rows = rows.concat(data.slice(0, error.row));
    const lineStart = remainingText.lastIndexOf('\n', (error.index ?? 0) - 1) + 1;
    const lineEnd = remainingText.indexOf('\n', lineStart);
    const isLastLine = lineEnd === -1;
    if (isLastLine && error.code === 'MissingQuotes') throw createTruncationError(rows.length + 1);

    rows.push(remainingText.slice(lineStart, isLastLine ? undefined : lineEnd).split(delimiter));
    remainingText = isLastLine ? '' : remainingText.slice(lineEnd + 1);
  }
  throw new ImportError(
    `More than ${MAX_QUOTE_ERRORS} rows, such as row ${rows.length}, have a misplaced quotation mark. Save the sheet as .xlsx and try again.`,
  );
}

function trimRowEnd(row: Row): Row {
  return row.map((cell, index) => (index === row.length - 1 ? cell.trimEnd() : cell));
}

function isLastRowTruncated(grid: Grid): boolean {
  const lastRow = grid.at(-1) ?? [];
  const lengths = grid.slice(-FULL_ROW_COUNT - 1, -1).map((row) => row.length);
  return (
    lastRow.length > 1 &&
    !isSummaryRow(lastRow) &&
    lengths.length === FULL_ROW_COUNT &&
    lengths.every((length) => length === lengths[0] && length > lastRow.length)
  );
}

function createTruncationError(rowNumber: number): ImportError {
  return new ImportError(`The file is cut off in the middle of row ${rowNumber}. Save it again.`);
}

import { ImportError } from '../../ImportError';
import { isWrittenDate } from '../cells/dates';
import { findHeaderTerm, getHeaderKey } from '../cells/headers';
import { isSummaryRow } from '../cells/summaryRows';
import { EXPORT_COLUMNS, type ExportHeader } from '../exportFormat';
import {
  clearErrors,
  type Grid,
  hasErrors,
  isMostly,
  listFilledCells,
  readCell,
  SAMPLE_SIZE,
  sampleColumns,
} from '../grid';
import { type Column, findColumn, hasDates, hasPlayers, type SheetMapping } from '../mapping';
import type { ColumnMeaning } from '../meanings';
import { resetDateOrder } from '../questions';
import { createColumnGuess } from './columnGuess';
import { guessPlayResults, guessScoreParts } from './detailColumns';
import { guessFromHeader } from './fromHeader';
import { findHeaderRow } from './headerRow';
import {
  guessOpponentColumn,
  guessTeamColumns,
  guessUnknownNameColumns,
  guessUnknownPlayerColumn,
} from './nameColumns';
import {
  guessDateColumn,
  guessGameColumn,
  guessNameColumn,
  guessPlayIdColumns,
  guessQuantityColumn,
  guessRemainingColumns,
} from './playColumns';
import { guessPlayerColumns } from './playerColumns';
import { omitSideTable } from './sideTable';
import { guessSurnameFirstColumns } from './surnameFirstColumns';
import { guessWinnerColumns } from './winnerColumns';

const MAX_COLUMNS = 1000;
const MIN_DATES_ACROSS = 3;
const OWN_EXPORT_SIGNATURE: ExportHeader[] = ['Played at (UTC)', 'Play ID', 'Scoring mode'];
const LOCAL_TIME_COLUMNS: [ExportHeader, ColumnMeaning][] = [
  ['Date', 'date'],
  ['Time', 'time'],
  ['Played at (UTC)', 'ignored'],
];
/** Default and generic worksheet names, and years, none of which names a game. */
const GENERIC_WORKSHEET_PATTERN =
  /^(sheet|tabelle|feuil|feuille|hoja|foglio|blad|planilha|arkusz|лист) ?\d*$|\b(log|plays|history|responses|20\d\d)\b/i;

const ERRORS = {
  noHeader:
    'No header row was found. Add a row that names the columns, such as Date, Game, Players and Winner.',
  noRows: 'There are no plays below the header row.',
  notPlayLog:
    "This doesn't look like a list of plays. It needs columns for at least two of the date, the game and the players.",
  tooWide: `The sheet has more than ${MAX_COLUMNS} columns.`,
  transposed: 'The dates run across a row. Transpose the sheet, so that plays go down the page.',
};

/** Throws an `ImportError` if `grid` is not a log of plays. */
export function guessSheetMapping(grid: Grid, worksheetName = ''): SheetMapping {
  if (!hasErrors(grid)) return guessMapping(grid, worksheetName);
  const mapping = guessMapping(grid.map(clearErrors), worksheetName);
  const headerRow = findHeaderRow(grid);
  if (mapping.isWorksheet || mapping.isOwnExport || !headerRow) return mapping;
  const literalColumns = guessColumns(headerRow.headers, listDataRows(grid, mapping.firstRowIndex));
  return { ...mapping, literalColumns };
}

function guessMapping(grid: Grid, worksheetName: string): SheetMapping {
  const headerRow = findHeaderRow(grid);
  if (!headerRow) throw new ImportError(isTransposed(grid) ? ERRORS.transposed : ERRORS.noHeader);
  const { headers, firstRowIndex } = headerRow;
  if (headers.length > MAX_COLUMNS) throw new ImportError(ERRORS.tooWide);

  const rows = listDataRows(grid, firstRowIndex);
  if (rows.length === 0) throw new ImportError(ERRORS.noRows);

  const headerKeys = headers.map(getHeaderKey);
  const isOwnExport = OWN_EXPORT_SIGNATURE.every((name) => headerKeys.includes(getHeaderKey(name)));
  const columns = isOwnExport ? mapExportColumns(headers, rows) : guessColumns(headers, rows);
  if (!hasDates(columns) && isTransposed(grid)) throw new ImportError(ERRORS.transposed);
  if (!isPlayLog(columns)) throw new ImportError(ERRORS.notPlayLog);

  const isGeneric = GENERIC_WORKSHEET_PATTERN.test(worksheetName) || findHeaderTerm(worksheetName);
  const gameName = isGeneric ? '' : worksheetName;
  return resetDateOrder(grid, {
    firstRowIndex,
    columns,
    isOwnExport,
    isWorksheet: worksheetName !== '',
    gameName,
    dateOrder: null,
    winnerRule: null,
  });
}

function listDataRows(grid: Grid, firstRowIndex: number): Grid {
  return grid.slice(firstRowIndex).filter((row) => row.some(Boolean) && !isSummaryRow(row));
}

/** A row added by hand has no UTC time, so then every row is read by its local date and time. */
function mapExportColumns(headers: string[], rows: Grid): Column[] {
  const columns = mapColumns(headers, EXPORT_COLUMNS);
  const utcColumn = findColumn(columns, 'date');
  const hasUtcTimes = utcColumn && rows.every((row) => readCell(row, utcColumn.index));
  return hasUtcTimes ? columns : mapColumns(headers, [...EXPORT_COLUMNS, ...LOCAL_TIME_COLUMNS]);
}

function mapColumns(headers: string[], entries: readonly [string, ColumnMeaning][]): Column[] {
  const meanings = new Map(entries.map(([name, meaning]) => [getHeaderKey(name), meaning]));
  return headers.map((header, index) => ({
    index,
    header,
    meaning: meanings.get(getHeaderKey(header)) ?? 'ignored',
  }));
}

function guessColumns(headers: string[], rows: Grid): Column[] {
  const samples = sampleColumns(rows, headers.length, SAMPLE_SIZE);
  const sampleRows = rows.slice(0, SAMPLE_SIZE);
  const allColumns = headers.map((header, index) =>
    createColumnGuess(index, header, samples[index] ?? []),
  );
  const columns = omitSideTable(allColumns);

  // Each step relies on the meanings that the earlier ones have set.
  for (const column of columns) column.meaning = guessFromHeader(column);
  guessDateColumn(columns);
  guessNameColumn(columns);
  guessOpponentColumn(columns);
  guessPlayerColumns(columns, sampleRows);
  guessTeamColumns(columns);
  guessUnknownNameColumns(columns, sampleRows);
  guessWinnerColumns(columns, sampleRows);
  guessGameColumn(columns);
  guessUnknownPlayerColumn(columns);
  guessPlayIdColumns(columns, sampleRows);
  guessQuantityColumn(columns, rows);
  guessPlayResults(columns);
  guessScoreParts(columns, sampleRows);
  guessRemainingColumns(columns);
  guessSurnameFirstColumns(columns);

  return allColumns.map(({ index, header, meaning = 'ignored' }) => ({ index, header, meaning }));
}

/** Numbered plays stand in for the game, since a sheet about one game has no column for it. */
function isPlayLog(columns: Column[]): boolean {
  const hasGames = (findColumn(columns, 'game') ?? findColumn(columns, 'playId')) !== undefined;
  return [hasDates(columns), hasGames, hasPlayers(columns)].filter(Boolean).length >= 2;
}

function isTransposed(grid: Grid): boolean {
  return grid.slice(0, SAMPLE_SIZE).some((row) => {
    const cells = listFilledCells(row).slice(1, SAMPLE_SIZE);
    return cells.length >= MIN_DATES_ACROSS && isMostly(cells, isWrittenDate);
  });
}

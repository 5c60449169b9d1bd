import type { Result } from '../../../model';
import { ImportError } from '../../ImportError';
import { isWrittenDate } from '../cells/dates';
import { findHeaderTerm, getHeaderKey } from '../cells/headers';
import { isSummaryRow } from '../cells/summaryRows';
import { EXPORT_COLUMNS, type ExportHeader } from '../exportFormat';
import { type Grid, isMostly, listFilledCells, SAMPLE_SIZE, sampleColumns } from '../grid';
import { type Column, findColumn, hasDates, type SheetMapping } from '../mapping';
import { isSeatMeaning } from '../meanings';
import { resetDateOrder } from '../questions';
import { createColumnGuess } from './columnGuess';
import { guessPlayResults, guessScoreParts } from './detailColumns';
import { guessFromHeader } from './fromHeader';
import { findHeaderRow } from './headerRow';
import { guessTeamColumns, guessUnknownNameColumns, guessUnknownPlayerColumn } from './nameColumns';
import {
  guessDateColumn,
  guessGameColumn,
  guessNameColumn,
  guessPlayIdColumn,
  guessRemainingColumns,
} from './playColumns';
import { guessPlayerColumns } from './playerColumns';
import { guessWinnerColumns } from './winnerColumns';

const MAX_COLUMNS = 1000;
const MIN_DATES_ACROSS = 3;
const OWN_EXPORT_SIGNATURE: ExportHeader[] = ['Played at (UTC)', 'Play ID', 'Scoring mode'];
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
  const result = tryGuessSheetMapping(grid);
  if (!result.ok) throw new ImportError(result.error);
  const isGeneric = GENERIC_WORKSHEET_PATTERN.test(worksheetName) || findHeaderTerm(worksheetName);
  return resetDateOrder(grid, { ...result.value, gameName: isGeneric ? '' : worksheetName });
}

/** The columns' meanings with every question unanswered, or a message for the user. */
export function tryGuessSheetMapping(grid: Grid): Result<SheetMapping, string> {
  const headerRow = findHeaderRow(grid);
  if (!headerRow) {
    return { ok: false, error: isTransposed(grid) ? ERRORS.transposed : ERRORS.noHeader };
  }
  const { headers, firstRowIndex } = headerRow;
  if (headers.length > MAX_COLUMNS) return { ok: false, error: ERRORS.tooWide };

  const rows = grid.slice(firstRowIndex).filter((row) => row.some(Boolean) && !isSummaryRow(row));
  if (rows.length === 0) return { ok: false, error: ERRORS.noRows };

  const headerKeys = headers.map(getHeaderKey);
  const isOwnExport = OWN_EXPORT_SIGNATURE.every((name) => headerKeys.includes(getHeaderKey(name)));
  const columns = isOwnExport ? mapExportColumns(headers) : guessColumns(headers, rows);
  if (!hasDates(columns) && isTransposed(grid)) return { ok: false, error: ERRORS.transposed };
  if (!isPlayLog(columns)) return { ok: false, error: ERRORS.notPlayLog };

  return {
    ok: true,
    value: { firstRowIndex, columns, isOwnExport, dateOrder: null, winnerRule: null, gameName: '' },
  };
}

function mapExportColumns(headers: string[]): Column[] {
  const meanings = new Map(EXPORT_COLUMNS.map(([name, meaning]) => [getHeaderKey(name), meaning]));
  return headers.map((header, index) => ({
    index,
    header,
    meaning: meanings.get(getHeaderKey(header)) ?? 'ignored',
  }));
}

function guessColumns(headers: string[], rows: Grid): Column[] {
  const samples = sampleColumns(rows, headers.length, SAMPLE_SIZE);
  const sampleRows = rows.slice(0, SAMPLE_SIZE);
  const columns = headers.map((header, index) =>
    createColumnGuess(index, header, samples[index] ?? []),
  );

  // Each step relies on the meanings that the earlier ones have set.
  for (const column of columns) column.meaning = guessFromHeader(column);
  guessDateColumn(columns);
  guessNameColumn(columns);
  guessPlayerColumns(columns, sampleRows);
  guessTeamColumns(columns);
  guessUnknownNameColumns(columns, sampleRows);
  guessWinnerColumns(columns, sampleRows);
  guessGameColumn(columns);
  guessUnknownPlayerColumn(columns);
  guessPlayIdColumn(columns);
  guessPlayResults(columns);
  guessScoreParts(columns, sampleRows);
  guessRemainingColumns(columns);

  return columns.map(({ index, header, meaning = 'ignored' }) => ({ index, header, meaning }));
}

/** Numbered plays stand in for the game, since a sheet about one game has no column for it. */
function isPlayLog(columns: Column[]): boolean {
  const hasGames = (findColumn(columns, 'game') ?? findColumn(columns, 'playId')) !== undefined;
  const hasPlayers = columns.some(
    ({ meaning }) => isSeatMeaning(meaning) || ['score', 'won', 'winners'].includes(meaning),
  );
  return [hasDates(columns), hasGames, hasPlayers].filter(Boolean).length >= 2;
}

function isTransposed(grid: Grid): boolean {
  return grid.slice(0, SAMPLE_SIZE).some((row) => {
    const cells = listFilledCells(row).slice(1, SAMPLE_SIZE);
    return cells.length >= MIN_DATES_ACROSS && isMostly(cells, isWrittenDate);
  });
}

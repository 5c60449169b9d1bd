import { groupBy, MAX_GAME_NAME_LENGTH } from '../../../model';
import { getNameKey } from '../../../rules';
import type { NoticeKind } from '../../notices';
import { NEW_ME_NAME } from '../../plan/options';
import { getDay } from '../../plan/values';
import { forEachInBatches, type ProgressReporter, scaleProgress } from '../../progress';
import type { ImportSource, SourcePlay } from '../../source';
import { createOccurrenceCounter, getCopySourceId } from '../../sourceIds';
import { isSummaryRow } from '../cells/summaryRows';
import { type Grid, listFilledCells, readCell } from '../grid';
import {
  type Column,
  findColumn,
  hasRowPerPlayer,
  listSampleRows,
  type SheetMapping,
} from '../mapping';
import { needsWinnerRule } from '../questions';
import { createRowGrouper, type PlayRows } from './playRows';
import { readPlay } from './readPlay';
import { fillDittoMarks, fillSharedDates } from './repeatedCells';
import { arrangeSeats } from './seats';
import { type SheetContext, SheetRow } from './SheetRow';

const GROUPING_PROGRESS_SHARE = 0.25;
const MAX_SHEET_ID_LENGTH = 60;

/** Reads the plays of `grid`. A row or cell that cannot be read becomes a notice. */
export async function readSheet(
  grid: Grid,
  chosenMapping: SheetMapping,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  // An answer no longer applies once a changed column has made its question unnecessary.
  const winnerRule = needsWinnerRule(grid, chosenMapping) ? chosenMapping.winnerRule : null;
  const mapping = { ...chosenMapping, winnerRule };
  const context: SheetContext = {
    columnsByMeaning: groupBy(mapping.columns, ({ meaning }) => meaning),
    notices: [],
  };
  const reportGrouping = scaleProgress(reportProgress, 0, GROUPING_PROGRESS_SHARE);
  const reportReading = scaleProgress(reportProgress, GROUPING_PROGRESS_SHARE, 1);

  const filledGrid = mapping.isOwnExport
    ? grid
    : fillSharedDates(fillDittoMarks(grid), mapping, context.notices);
  const rowGroups = await groupRows(filledGrid, mapping, context, reportGrouping);
  const seating = arrangeSeats(mapping.columns, listSampleRows(grid, mapping));
  const countEarlier = createOccurrenceCounter();
  const plays: SourcePlay[] = [];
  await forEachInBatches(rowGroups, reportReading, (rows) => {
    const play = readPlay(rows, seating, mapping);
    const sheetId = rows[0].getPlayId();
    if (sheetId && !play.id) {
      const sourceId = createSourceId(sheetId, play);
      // One id may cover a whole evening, rematches included.
      play.sourceIds = [getCopySourceId(sourceId, countEarlier(sourceId))];
    }
    plays.push(play);
  });
  shareGameIds(plays);

  return {
    plays: isNewestFirst(plays) ? plays.reverse() : plays,
    owner: seating.hasAuthor ? { name: NEW_ME_NAME } : undefined,
    isVerbatim: mapping.isOwnExport,
    notices: context.notices,
  };
}

async function groupRows(
  grid: Grid,
  { columns, firstRowIndex }: SheetMapping,
  context: SheetContext,
  reportProgress: ProgressReporter,
): Promise<PlayRows[]> {
  const headerRow = grid[firstRowIndex - 1] ?? [];
  // Templates number their rows in advance, so an id alone does not make a play.
  const contentColumns = columns.filter(({ meaning }) => !['ignored', 'playId'].includes(meaning));
  const grouper = hasRowPerPlayer(columns) ? createRowGrouper() : undefined;
  const rowGroups = grouper?.plays ?? [];
  let isUnderOtherHeader = false;

  await forEachInBatches(grid, reportProgress, (cells, index) => {
    if (index < firstRowIndex) return;
    const row = new SheetRow(cells, index + 1, context);
    const filledColumns = contentColumns.filter((column) => row.getCell(column));
    if (filledColumns.length === 0) return;

    const repeatsHeader = (column: Column): boolean =>
      row.getCell(column).toLowerCase() === readCell(headerRow, column.index).toLowerCase();
    const keyColumn = findColumn(filledColumns, 'date') ?? findColumn(filledColumns, 'game');
    if (keyColumn ? repeatsHeader(keyColumn) : filledColumns.every(repeatsHeader)) {
      isUnderOtherHeader = !filledColumns.every(repeatsHeader);
      return;
    }
    const problem = isUnderOtherHeader ? 'other-header' : findRowProblem(row, columns.length);
    if (problem) row.reportRow(problem);
    else if (grouper) grouper.addRow(row);
    else rowGroups.push([row]);
  });

  if (!findColumn(columns, 'game')) return rowGroups;
  for (const [row] of rowGroups) if (!row.getText('game')) row.reportRow('missing-game');
  return rowGroups.filter(([row]) => row.getText('game'));
}

function findRowProblem(row: SheetRow, columnCount: number): NoticeKind | undefined {
  // An unquoted delimiter has moved the later cells under the wrong headers.
  if (listFilledCells(row.cells.slice(columnCount)).length > 0) return 'too-many-cells';
  return isSummaryRow(row.cells) ? 'summary-row' : undefined;
}

/** Other sheets use the same ids, so the game and day are part of it. */
function createSourceId(sheetId: string, play: SourcePlay): string {
  const gameKey = getNameKey(play.game.name).slice(0, MAX_GAME_NAME_LENGTH);
  const day = getDay(play.playedAt);
  return `sheet:${getNameKey(sheetId).slice(0, MAX_SHEET_ID_LENGTH)}:${gameKey}:${day}`;
}

/** A sheet may give a game's id on only some of its rows. */
function shareGameIds(plays: SourcePlay[]): void {
  const hasId = ({ game }: SourcePlay): boolean => Boolean(game.id ?? game.sourceIds);
  const gamesByName = new Map(plays.filter(hasId).map(({ game }) => [getNameKey(game.name), game]));
  for (const play of plays) {
    if (!hasId(play)) play.game = gamesByName.get(getNameKey(play.game.name)) ?? play.game;
  }
}

/** The order of the rows decides the order of plays on one day. */
function isNewestFirst(plays: SourcePlay[]): boolean {
  const dates = plays.map(({ playedAt }) => playedAt).filter(Boolean);
  return (dates[0] ?? '') > (dates.at(-1) ?? '');
}

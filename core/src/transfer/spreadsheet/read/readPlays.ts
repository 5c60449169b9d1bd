import { groupBy, MAX_GAME_NAME_LENGTH } from '../../../model';
import { getNameKey } from '../../../rules';
import type { ImportNotice, NoticeKind } from '../../notices';
import { getDay } from '../../plan/values';
import { forEachInBatches, type ProgressReporter, scaleProgress } from '../../progress';
import type { SourcePlay } from '../../source';
import { createOccurrenceCounter, getCopySourceId } from '../../sourceIds';
import { isSummaryRow } from '../cells/summaryRows';
import { type Grid, hasValue, listFilledCells, readCell } from '../grid';
import {
  type Column,
  findColumn,
  hasRowPerPlayer,
  listContentColumns,
  listSampleRows,
  type SheetMapping,
} from '../mapping';
import { createRowGrouper, type PlayRows } from './playRows';
import { readPlay } from './readPlay';
import { fillDittoMarks, fillSharedDates } from './repeatedCells';
import { arrangeSeats } from './seats';
import { type SheetContext, SheetRow } from './SheetRow';

export interface SheetPlays {
  /** By the number of each play's first row, in the order of the rows. */
  playsByRow: Map<number, SourcePlay>;
  notices: ImportNotice[];
}

const GROUPING_PROGRESS_SHARE = 0.25;
const MAX_SHEET_ID_LENGTH = 60;

export async function readPlays(
  grid: Grid,
  mapping: SheetMapping,
  commaNameKeys: ReadonlySet<string>,
  reportProgress: ProgressReporter,
): Promise<SheetPlays> {
  const notices: ImportNotice[] = [];
  const columnsByMeaning = groupBy(mapping.columns, ({ meaning }) => meaning);
  const context: SheetContext = { columnsByMeaning, commaNameKeys, notices };
  const reportGrouping = scaleProgress(reportProgress, 0, GROUPING_PROGRESS_SHARE);
  const reportReading = scaleProgress(reportProgress, GROUPING_PROGRESS_SHARE, 1);

  const filledGrid = mapping.isOwnExport
    ? grid
    : fillSharedDates(fillDittoMarks(grid), mapping, notices);
  const rowGroups = await groupRows(filledGrid, mapping, context, reportGrouping);
  const seating = arrangeSeats(mapping.columns, listSampleRows(grid, mapping), commaNameKeys);
  const countEarlier = createOccurrenceCounter();
  const playsByRow = new Map<number, SourcePlay>();
  await forEachInBatches(rowGroups, reportReading, (rows) => {
    const play = readPlay(rows, seating, mapping);
    const sheetId = rows[0].getPlayId();
    if (sheetId && !play.id) {
      const sourceId = createSourceId(sheetId, play);
      // One id may cover a whole evening, rematches included.
      play.sourceIds = [getCopySourceId(sourceId, countEarlier(sourceId))];
    }
    playsByRow.set(rows[0].rowNumber, play);
  });
  return { playsByRow, notices };
}

async function groupRows(
  grid: Grid,
  { columns, firstRowIndex }: SheetMapping,
  context: SheetContext,
  reportProgress: ProgressReporter,
): Promise<PlayRows[]> {
  const headerRow = grid[firstRowIndex - 1] ?? [];
  const contentColumns = listContentColumns(columns);
  const gameColumn = findColumn(columns, 'game');
  const keyColumns = [findColumn(columns, 'date'), gameColumn].filter(
    (column) => column !== undefined,
  );
  const grouper = hasRowPerPlayer(columns) ? createRowGrouper() : undefined;
  const rowGroups = grouper?.plays ?? [];
  let isUnderOtherHeader = false;

  await forEachInBatches(grid, reportProgress, (cells, index) => {
    if (index < firstRowIndex) return;
    const row = new SheetRow(cells, index + 1, context);
    const isFilled = (column: Column): boolean => row.getCell(column) !== '';
    if (!contentColumns.some(isFilled)) return;

    const repeatsHeader = (column: Column): boolean =>
      row.getCell(column).toLowerCase() === readCell(headerRow, column.index).toLowerCase();
    const repeatsAllHeaders = (): boolean => contentColumns.filter(isFilled).every(repeatsHeader);
    const keyColumn = keyColumns.find(isFilled);
    if (keyColumn ? repeatsHeader(keyColumn) : repeatsAllHeaders()) {
      isUnderOtherHeader = !repeatsAllHeaders();
      return;
    }
    const problem = isUnderOtherHeader ? 'other-header' : findRowProblem(row, columns.length);
    if (problem) row.reportRow(problem);
    else if (grouper) grouper.addRow(row);
    else rowGroups.push([row]);
  });

  if (!gameColumn) return rowGroups;
  const hasGame = (rows: PlayRows): boolean => hasValue(rows[0].cells, gameColumn.index);
  for (const rows of rowGroups) if (!hasGame(rows)) rows[0].reportRow('missing-game');
  return rowGroups.filter(hasGame);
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

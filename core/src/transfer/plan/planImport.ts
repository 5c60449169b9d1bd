import type { LibraryView } from '../../library';
import { MIN_PLAY_YEAR } from '../../model';
import { ImportError } from '../ImportError';
import { MAX_IMPORTED_PLAYS, MAX_QUANTITY } from '../limits';
import {
  forEachInBatches,
  mapWithProgress,
  type ProgressReporter,
  scaleProgress,
} from '../progress';
import type { ImportInput } from '../readFiles';
import type { ImportSource } from '../source';
import { findMappingProblem, readSheet } from '../spreadsheet';
import { completePlays } from './completePlays';
import { convertSource } from './convertSource';
import { findFormerGameName } from './matching';
import { type MeChoice, stageMe } from './me';
import type { ImportOptions } from './options';
import { getQuantity } from './selectNewPlays';
import { stageBackupUnit } from './stageBackup';
import { Staging } from './Staging';
import { type ImportSummary, summarizeStaging } from './summary';
import { parsePlayedAt } from './values';

export interface ImportRequest extends ImportInput {
  options: ImportOptions;
  nowMs: number;
}

export interface ImportPlan extends ImportSummary, MeChoice {
  /** What the user must answer before the plan may be committed. */
  openQuestions: string[];
}

/** Works out what an import would change, without writing anything. */
export async function planImport(
  view: LibraryView,
  request: ImportRequest,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const { backupUnits, sheets, skippedWorksheetNames, options, nowMs } = request;
  const sheetSources = await mapWithProgress(
    sheets,
    scaleProgress(reportProgress, 0, 0.15),
    ({ grid, mapping }, reportSheetProgress) => {
      // Play ids derive from the name of the game that the user chose, so a rename must not alter it.
      const gameName = findFormerGameName(view, mapping.gameName) ?? mapping.gameName;
      return readSheet(grid, { ...mapping, gameName }, reportSheetProgress);
    },
  );
  const sources = [...request.sources, ...sheetSources];
  checkPlayCount(sources);

  const staging = new Staging(view, nowMs);
  for (const name of skippedWorksheetNames) staging.addNotice('skipped-worksheet', name);
  await forEachInBatches(backupUnits, scaleProgress(reportProgress, 0.15, 0.2), (unit) => {
    stageBackupUnit(staging, unit);
  });

  const converted = await mapWithProgress(
    sortByDetail(sources),
    scaleProgress(reportProgress, 0.2, 0.75),
    (source, reportSourceProgress) => convertSource(staging, source, options, reportSourceProgress),
  );
  const me = stageMe(staging, converted, options.meId);
  await completePlays(staging, converted, me.meId, scaleProgress(reportProgress, 0.75, 1));
  return { ...summarizeStaging(staging), ...me, openQuestions: listOpenQuestions(request) };
}

function listOpenQuestions({ sheets, options: { fallbackDay } }: ImportRequest): string[] {
  const questions = sheets.flatMap(({ grid, mapping }) => findMappingProblem(grid, mapping) ?? []);
  if (fallbackDay && parsePlayedAt(fallbackDay) === null) {
    questions.push(`Give the undated plays a valid date from ${MIN_PLAY_YEAR} on, or none.`);
  }
  return questions;
}

function checkPlayCount(sources: readonly ImportSource[]): void {
  const playCount = sources
    .flatMap(({ plays }) => plays.map(getQuantity))
    .filter((quantity) => quantity <= MAX_QUANTITY)
    .reduce((sum, quantity) => sum + quantity, 0);
  if (playCount > MAX_IMPORTED_PLAYS) {
    throw new ImportError(
      `This is ${playCount} plays, and the limit for one import is ${MAX_IMPORTED_PLAYS}.`,
    );
  }
}

/**
 * The first source to mention a play or a game defines it. So those with both plays and game
 * details come first, and collections, which cannot show a game's scoring mode, last.
 */
function sortByDetail(sources: readonly ImportSource[]): ImportSource[] {
  const getDetailLevel = ({ plays, games }: ImportSource): number =>
    plays.length === 0 ? 0 : 1 + Number(games !== undefined);
  return [...sources].sort((left, right) => getDetailLevel(right) - getDetailLevel(left));
}

import { LibraryView } from '../../library';
import type { Unit, UnitTable } from '../../model';
import { ImportError } from '../ImportError';
import { MAX_IMPORTED_PLAYS, MAX_QUANTITY } from '../limits';
import type { ImportNotice } from '../notices';
import {
  forEachInBatches,
  mapWithProgress,
  type ProgressReporter,
  scaleProgress,
} from '../progress';
import type { ImportSource } from '../source';
import { completePlays } from './completePlays';
import { convertSource } from './convertSource';
import { type MeChoice, stageMe } from './me';
import type { ImportOptions } from './options';
import { getQuantity } from './selectNewPlays';
import { stageBackupUnit } from './stageBackup';
import { Staging } from './Staging';

const SAMPLE_PLAY_COUNT = 3;

export interface ImportRequest {
  backupUnits: readonly Unit[];
  sources: readonly ImportSource[];
  options: ImportOptions;
  nowMs: number;
}

export interface ImportCount {
  /** New here, or brought back after a deletion. */
  added: number;
  updated: number;
  unchanged: number;
}

export interface ImportPlan extends MeChoice {
  /** The library that the plan was made for. */
  baseView: LibraryView;
  /** Everything that the import writes; each unit has passed its schema. */
  units: Unit[];
  counts: Record<UnitTable, ImportCount>;
  /** The files' plays that the user deleted here. */
  deletedPlayCount: number;
  undatedPlayCount: number;
  hasRemoteCovers: boolean;
  notices: ImportNotice[];
  /** All games and players as they will be, with only the first few imported plays. */
  sampleView: LibraryView;
}

/** Works out what an import would change, without writing anything. */
export async function planImport(
  view: LibraryView,
  { backupUnits, sources, options, nowMs }: ImportRequest,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  checkPlayCount(sources);
  const staging = new Staging(view, nowMs);
  await forEachInBatches(backupUnits, scaleProgress(reportProgress, 0, 0.1), (unit) => {
    stageBackupUnit(staging, unit);
  });

  const converted = await mapWithProgress(
    sortByDetail(sources),
    scaleProgress(reportProgress, 0.1, 0.7),
    (source, reportSourceProgress) => convertSource(staging, source, options, reportSourceProgress),
  );
  const me = stageMe(staging, converted, options.meId);
  await completePlays(staging, converted, me.meId, scaleProgress(reportProgress, 0.7, 1));
  return summarizeStaging(staging, me);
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

function summarizeStaging(staging: Staging, me: MeChoice): ImportPlan {
  const units = staging.listStagedUnits();
  const samplePlays = units
    .filter((unit) => unit.table === 'plays')
    .slice(0, SAMPLE_PLAY_COUNT)
    .map(({ record }) => [record.id, record] as const);
  return {
    ...me,
    baseView: staging.view,
    units,
    counts: {
      plays: countChanges(staging, 'plays'),
      games: countChanges(staging, 'games'),
      expansions: countChanges(staging, 'expansions'),
      players: countChanges(staging, 'players'),
    },
    deletedPlayCount: staging.deletedPlayIds.size,
    undatedPlayCount: staging.undatedPlayCount,
    hasRemoteCovers: units.some(({ table, record }) => table === 'games' && record.coverUrl),
    notices: staging.notices,
    sampleView: LibraryView.create({ ...staging.records, plays: new Map(samplePlays) }),
  };
}

function countChanges({ mentionedIds, view, records }: Staging, table: UnitTable): ImportCount {
  const count: ImportCount = { added: 0, updated: 0, unchanged: 0 };
  for (const id of mentionedIds[table]) {
    const before = view.stored[table].get(id);
    const after = records[table].get(id);
    if (after?.deletedAt !== null) continue;
    if (before === after) count.unchanged++;
    else if (before?.deletedAt === null) count.updated++;
    else count.added++;
  }
  return count;
}

import { LibraryView } from '../../library';
import type { Unit, UnitTable } from '../../model';
import type { ImportNotice } from '../notices';
import type { Staging } from './Staging';

const SAMPLE_PLAY_COUNT = 3;

export interface ImportCount {
  /** New here, or brought back after a deletion. */
  added: number;
  updated: number;
  unchanged: number;
}

export interface ImportSummary {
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

export function summarizeStaging(staging: Staging): ImportSummary {
  const units = staging.listStagedUnits();
  const samplePlays = units
    .filter((unit) => unit.table === 'plays')
    .slice(0, SAMPLE_PLAY_COUNT)
    .map(({ record }) => [record.id, record] as const);
  return {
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

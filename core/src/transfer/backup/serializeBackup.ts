import { type LibraryView, listUnits } from '../../library';
import {
  createUnit,
  flattenUnits,
  getUnitKey,
  getUnitRef,
  type ParticipantRow,
  type PlayRow,
  type Unit,
  type UnitRef,
} from '../../model';

export const BACKUP_FORMAT = 'board-game-session-tracker';
export const BACKUP_VERSION = 1;

export function serializeBackup(view: LibraryView, nowMs: number): string {
  const changes = flattenUnits(listBackupUnits(view));
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    ...changes,
    plays: changes.plays.map(compactPlay),
    playExpansions: changes.playExpansions.map((row) => ({ ...row, updatedAt: undefined })),
    participants: changes.participants.map(compactParticipant),
  });
}

// An import limits the file's size, so these rows omit what a reader fills in by default.

function compactPlay(row: PlayRow): Partial<PlayRow> {
  return {
    ...row,
    sourceIds: row.sourceIds.length > 0 ? row.sourceIds : undefined,
    location: row.location ?? undefined,
    variant: row.variant ?? undefined,
    resultIgnored: row.resultIgnored || undefined,
    scoreSheet: row.scoreSheet ?? undefined,
  };
}

function compactParticipant(row: ParticipantRow): Partial<ParticipantRow> {
  return {
    ...row,
    updatedAt: undefined,
    team: row.team ?? undefined,
    rank: row.rank ?? undefined,
    place: row.place ?? undefined,
    role: row.role ?? undefined,
    startPlayer: row.startPlayer || undefined,
  };
}

/** Live and merged units, and every deleted unit that they refer to. */
function listBackupUnits(view: LibraryView): Iterable<Unit> {
  const units = new Map<string, Unit>();
  for (const unit of listUnits(view.stored)) {
    const isMerged = 'mergedInto' in unit.record && unit.record.mergedInto !== null;
    if (unit.record.deletedAt === null || isMerged) units.set(getUnitKey(getUnitRef(unit)), unit);
  }
  // A Map iterator also visits the entries added during the loop.
  for (const unit of units.values()) {
    for (const ref of listReferences(unit)) {
      if (units.has(getUnitKey(ref))) continue;
      const referencedUnit = findReferencedUnit(view, ref, unit);
      if (referencedUnit) units.set(getUnitKey(ref), referencedUnit);
    }
  }
  return units.values();
}

/**
 * After an interrupted sync, a play's game or player can be absent. It is exported as a deleted
 * placeholder, which any real version replaces, so that the backup is not read as damaged.
 */
function findReferencedUnit(
  view: LibraryView,
  { table, id }: UnitRef,
  referrer: Unit,
): Unit | null {
  const record = view.stored[table].get(id);
  if (record) return createUnit(table, record);
  if (referrer.table !== 'plays' || table === 'expansions') return null;
  const placeholder = table === 'games' ? view.getGame(id) : view.getPlayer(id);
  return createUnit(table, { ...placeholder, deletedAt: placeholder.updatedAt });
}

export function listReferences({ table, record }: Unit): UnitRef[] {
  switch (table) {
    case 'games':
    case 'players':
      return record.mergedInto === null ? [] : [{ table, id: record.mergedInto }];
    case 'expansions':
      return [{ table: 'games', id: record.gameId }];
    case 'plays': {
      const playerIds = record.participants.flatMap(({ playerId }) => playerId ?? []);
      return [
        { table: 'games', id: record.gameId },
        ...record.expansionIds.map((id): UnitRef => ({ table: 'expansions', id })),
        ...playerIds.map((id): UnitRef => ({ table: 'players', id })),
      ];
    }
  }
}

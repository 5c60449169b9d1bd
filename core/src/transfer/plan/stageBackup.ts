import { isNewerVersion, type Unit } from '../../model';
import { isUneditedImport, type Staging } from './Staging';

/**
 * A record that is missing or older here takes the backup's version and times. One that is deleted
 * here and live in the backup returns as a local edit. Newer edits stay.
 */
export function stageBackupUnit(staging: Staging, unit: Unit): void {
  const { table, record } = unit;
  const current = staging.records[table].get(record.id);
  const isLive = record.deletedAt === null;
  const isMerged = 'mergedInto' in record && record.mergedInto !== null;
  if (isLive && !isMerged) staging.mentionedIds[table].add(record.id);

  if (!current || isNewerVersion(record, current)) staging.putUnit(unit);
  else if (isLive && current.deletedAt !== null) staging.editRecord(table, record);
  // All imported records have one date, so an equal date does not mean the same version.
  else if (isLive && isUneditedImport(current) && current.updatedAt === record.updatedAt) {
    staging.importRecord(table, record);
  }
}

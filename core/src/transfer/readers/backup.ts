import * as z from 'zod';

import {
  describeValidationError,
  getUnitKey,
  getUnitRef,
  groupBy,
  parseUnits,
  type RawChanges,
  rawChangesSchema,
  type Unit,
} from '../../model';
import { BACKUP_FORMAT, BACKUP_VERSION, listReferences } from '../backup';
import { ImportError } from '../ImportError';
import { forEachInBatches, type ProgressReporter, scaleProgress } from '../progress';

const versionSchema = z.int().min(1);

/** Unlike other formats, a backup is accepted whole or not at all: this app wrote it valid. */
export async function readBackup(
  document: Record<string, unknown>,
  reportProgress: ProgressReporter,
): Promise<Unit[]> {
  const changes = parseEnvelope(document);
  const units = await parseUnitsInBatches(changes, scaleProgress(reportProgress, 0, 0.9));
  await checkIntegrity(units, scaleProgress(reportProgress, 0.9, 1));
  return units;
}

function parseEnvelope(document: Record<string, unknown>): RawChanges {
  if (document.format !== BACKUP_FORMAT) {
    throw new ImportError('It is a backup from a different app.');
  }
  const { data: version } = versionSchema.safeParse(document.version);
  if (version === undefined) throw createDamageError('it has no version number');
  if (version > BACKUP_VERSION) {
    throw new ImportError('This backup is from a newer version of the app. Update the app first.');
  }

  const missingKey = Object.keys(rawChangesSchema.shape).find((key) => !(key in document));
  if (missingKey) throw createDamageError(`its list of ${missingKey} is missing`);
  const result = rawChangesSchema.safeParse(document);
  if (!result.success) throw createDamageError(describeValidationError(result.error));
  return result.data;
}

async function parseUnitsInBatches(
  { plays, participants, playExpansions, ...parents }: RawChanges,
  reportProgress: ProgressReporter,
): Promise<Unit[]> {
  const noChanges = rawChangesSchema.parse({});
  const units = parseValidUnits({ ...noChanges, ...parents });
  const participantsByPlayId = groupBy(participants, (row) => row.playId);
  const linksByPlayId = groupBy(playExpansions, (row) => row.playId);

  await forEachInBatches(plays, reportProgress, (play) => {
    const rows = {
      plays: [play],
      participants: participantsByPlayId.get(play.id) ?? [],
      playExpansions: linksByPlayId.get(play.id) ?? [],
    };
    units.push(...parseValidUnits({ ...noChanges, ...rows }));
  });

  for (const { id } of plays) participantsByPlayId.delete(id);
  if (participantsByPlayId.size > 0) {
    throw createDamageError('it has participants of a play that is missing');
  }
  return units;
}

function parseValidUnits(changes: RawChanges): Unit[] {
  const { units, rejected } = parseUnits(changes);
  const [rejection] = rejected;
  if (rejection) throw createDamageError(`${getUnitKey(rejection)}, ${rejection.reason}`);
  return units;
}

async function checkIntegrity(units: Unit[], reportProgress: ProgressReporter): Promise<void> {
  const unitKeys = new Set(units.map((unit) => getUnitKey(getUnitRef(unit))));
  if (unitKeys.size < units.length) throw createDamageError('two plays have the same id');

  await forEachInBatches(units, reportProgress, (unit) => {
    if (unit.table !== 'plays') return;
    const missingRef = listReferences(unit).find(
      (ref) => ref.table !== 'expansions' && !unitKeys.has(getUnitKey(ref)),
    );
    if (missingRef)
      throw createDamageError(`a play refers to ${missingRef.table} that are missing`);
  });
}

function createDamageError(cause: string): ImportError {
  return new ImportError(`This backup is damaged: ${cause}.`);
}

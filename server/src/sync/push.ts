import {
  getUnitKey,
  getUnitRef,
  isNewerVersion,
  stripPlayContent,
  type Unit,
  updateDigest,
} from '@tracker/core/model';

import type { AccountWriter, StoredUnit } from './syncStore';

/** Stores each of `units` that is new or strictly later, under a stamp of its own. */
export async function storeNewerUnits(
  account: AccountWriter,
  units: Unit[],
  nowMs: number,
): Promise<void> {
  const versions = await account.readVersions(units.map(getUnitRef));
  const versionsByKey = new Map(versions.map((version) => [getUnitKey(version), version]));

  let { lastStamp, digest } = account.state;
  const storedUnits: StoredUnit[] = [];
  for (const unit of units.map(stripDeletedPlay)) {
    const current = versionsByKey.get(getUnitKey(getUnitRef(unit))) ?? null;
    if (current && !isNewerVersion(unit.record, current)) continue;

    lastStamp = Math.max(lastStamp + 1, nowMs);
    digest = updateDigest(digest, current, unit.record);
    const byteCount = Buffer.byteLength(JSON.stringify(unit.record));
    storedUnits.push({ ...unit, stamp: lastStamp, byteCount });
  }

  if (storedUnits.length > 0) await account.writeUnits(storedUnits, { lastStamp, digest });
}

function stripDeletedPlay(unit: Unit): Unit {
  return unit.table === 'plays' && unit.record.deletedAt !== null
    ? { table: 'plays', record: stripPlayContent(unit.record) }
    : unit;
}

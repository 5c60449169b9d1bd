import {
  getUnitKey,
  getUnitRef,
  isNewerVersion,
  stripPlayContent,
  type Unit,
  type UnitRef,
  updateDigest,
} from '@tracker/core/model';

import type { AccountWriter, StoredUnit } from './syncStore';

/** Stores each of `units` that is new or strictly later. Resolves to the account's last stamp. */
export async function storeNewerUnits(
  account: AccountWriter,
  units: Unit[],
  nowMs: number,
): Promise<number> {
  const versions = await account.readVersions(units.map(getUnitRef));
  const versionsByKey = new Map(versions.map((version) => [getUnitKey(version), version]));

  let { lastStamp, digest } = account.state;
  const replacedRefs: UnitRef[] = [];
  const storedUnits: StoredUnit[] = [];
  for (const unit of units.map(stripDeletedPlay)) {
    const current = versionsByKey.get(getUnitKey(getUnitRef(unit))) ?? null;
    if (current && !isNewerVersion(unit.record, current)) continue;

    lastStamp = Math.max(lastStamp + 1, nowMs);
    digest = updateDigest(digest, current, unit.record);
    const byteCount = Buffer.byteLength(JSON.stringify(unit.record));
    storedUnits.push({ unit, stamp: lastStamp, byteCount });
    if (current) replacedRefs.push(current);
  }

  if (storedUnits.length > 0) {
    await account.deleteUnits(replacedRefs);
    await account.insertUnits(storedUnits);
    await account.writeState({ lastStamp, digest });
  }
  return lastStamp;
}

function stripDeletedPlay(unit: Unit): Unit {
  return unit.table === 'plays' && unit.record.deletedAt !== null
    ? { table: 'plays', record: stripPlayContent(unit.record) }
    : unit;
}

import {
  getUnitKey,
  getUnitRef,
  isNewerVersion,
  stripPlayContent,
  type Unit,
  type UnitRef,
  updateDigest,
} from '@tracker/core/model';
import type { PushReceipt } from '@tracker/core/sync';

import type { AccountWriter, StampRange, StoredUnit } from './syncStore';

export interface PushReply extends PushReceipt {
  /** `cursors.after` if `since` was the latest cursor, for clients that send one push at a time. */
  serverTime?: string;
}

type UnstampedUnit = Omit<StoredUnit, 'stamp'>;

/** The work that needs no lock, and so overlaps the account's previous push. */
export function prepareUnit(pushedUnit: Unit): UnstampedUnit {
  const unit = stripDeletedPlay(pushedUnit);
  return { unit, byteCount: Buffer.byteLength(JSON.stringify(unit.record)) };
}

/** Stores each of `candidates` that is new or strictly later. Resolves to the stamps it used. */
export async function storeNewerUnits(
  account: AccountWriter,
  candidates: UnstampedUnit[],
  nowMs: number,
): Promise<StampRange> {
  const versions = await account.readVersions(candidates.map(({ unit }) => getUnitRef(unit)));
  const versionsByKey = new Map(versions.map((version) => [getUnitKey(version), version]));

  let { lastStamp, digest } = account.state;
  const replacedRefs: UnitRef[] = [];
  const storedUnits: StoredUnit[] = [];
  for (const { unit, byteCount } of candidates) {
    const current = versionsByKey.get(getUnitKey(getUnitRef(unit))) ?? null;
    if (current && !isNewerVersion(unit.record, current)) continue;

    lastStamp = Math.max(lastStamp + 1, nowMs);
    digest = updateDigest(digest, current, unit.record);
    storedUnits.push({ unit, stamp: lastStamp, byteCount });
    if (current) replacedRefs.push(current);
  }

  if (storedUnits.length > 0) {
    await account.deleteUnits(replacedRefs);
    await account.insertUnits(storedUnits);
    await account.writeState({ lastStamp, digest });
  }
  return { after: account.state.lastStamp, through: lastStamp };
}

export function createCursorFields(
  stamps: StampRange,
  since: string,
): Pick<PushReply, 'cursors' | 'serverTime'> {
  const cursors = {
    before: new Date(stamps.after).toISOString(),
    after: new Date(stamps.through).toISOString(),
  };
  return Date.parse(since) === stamps.after ? { cursors, serverTime: cursors.after } : { cursors };
}

function stripDeletedPlay(unit: Unit): Unit {
  return unit.table === 'plays' && unit.record.deletedAt !== null
    ? { table: 'plays', record: stripPlayContent(unit.record) }
    : unit;
}

import assert from 'node:assert/strict';

import { getUnit, listUnits } from '@tracker/core/library';
import { getUnitKey, getUnitRef, isNewerVersion, type Unit } from '@tracker/core/model';

import { MAIN_USER_ID, OTHER_USER_ID } from './SimulatedServer';
import type { World } from './world';

/** Self-repair would otherwise hide a protocol error that drops a unit. */
export function assertNoNeedlessRepair({ server, devices }: World) {
  if (server.wasRestored) return;
  for (const { name, library } of devices) {
    const { repairedDigest } = library.getState().syncState;
    assert.ok(repairedDigest === null, `${name} needed self-repair without a database restore`);
  }
}

export function assertAcknowledgedUnitsStored({ server, devices }: World) {
  if (server.wasRestored) return;
  for (const { name, library } of devices) {
    const state = library.getState();
    const serverUnits = server.getUnits(state.syncState.userId ?? '');
    for (const [key, { record }] of indexUnits(listUnits(state))) {
      const serverRecord = serverUnits.get(key)?.record;
      const isStored = serverRecord && !isNewerVersion(record, serverRecord);
      assert.ok(
        isStored || state.pending.has(key),
        `${key} on ${name} is neither stored nor pending`,
      );
    }
  }
}

export function assertDevicesConverged({ server, devices }: World) {
  for (const { name, library, engine } of devices) {
    const state = library.getState();
    const { kind, pendingCount } = engine.getStatus();
    assert.deepEqual({ name, kind, pendingCount }, { name, kind: 'idle', pendingCount: 0 });
    assert.ok(state.syncState.userId, `${name} is not linked to an account`);

    const serverUnits = server.getUnits(state.syncState.userId);
    const message = `${name} did not converge with its account`;
    assert.deepEqual(indexUnits(listUnits(state)), serverUnits, message);
  }
}

export function assertNoEditLost({ history, devices }: World) {
  for (const { name, library } of devices) {
    for (const unit of history.listRetainedUnits(name)) {
      const finalUnit = getUnit(library.getState(), getUnitRef(unit));
      assert.ok(finalUnit, `${describeUnit(unit)} vanished from ${name}`);
      const message = `${describeUnit(unit)} from ${name} lost to its own ancestor`;
      assert.ok(!history.isAncestor(finalUnit, unit), message);
    }
  }
}

export function assertAccountsHoldOnlyTheirSavedVersions({ server, history }: World) {
  for (const userId of [MAIN_USER_ID, OTHER_USER_ID]) {
    for (const unit of server.getUnits(userId).values()) {
      const label = describeUnit(unit);
      assert.ok(history.isSavedVersion(unit), `${label} equals no saved version`);
      assert.ok(history.isAllowedInAccount(unit, userId), `${label} crossed into ${userId}`);
    }
  }
}

function indexUnits(units: Unit[]) {
  return new Map(units.map((unit) => [getUnitKey(getUnitRef(unit)), unit]));
}

function describeUnit(unit: Unit) {
  return `${getUnitKey(getUnitRef(unit))}@${unit.record.updatedAt}`;
}

import { isDeepStrictEqual } from 'node:util';

import { getUnit, type LibraryState, listUnits } from '@tracker/core/library';
import { appendToGroup, getUnitRef, type Unit } from '@tracker/core/model';

export type LinkChoice = 'merge' | 'replace';

/** What the users saved and agreed to. The final state is checked against it. */
export class History {
  private readonly edits: { unit: Unit; parent: Unit | undefined }[] = [];
  private readonly allowedUnitsByUserId = new Map<string, Unit[]>();
  private readonly retainedUnitsByDevice = new Map<string, Unit[]>();
  private readonly choicesByDevice = new Map<string, LinkChoice>();

  recordEdits(deviceName: string, before: LibraryState, after: LibraryState) {
    const { userId } = after.syncState;
    for (const unit of listUnits(after)) {
      const parent = getUnit(before, getUnitRef(unit));
      if (isDeepStrictEqual(parent, unit)) continue;
      this.edits.push({ unit, parent });
      appendToGroup(this.retainedUnitsByDevice, deviceName, unit);
      if (userId !== null) appendToGroup(this.allowedUnitsByUserId, userId, unit);
    }
  }

  recordSignIn(deviceName: string) {
    this.choicesByDevice.delete(deviceName);
  }

  /** Returns the choice that stands: a user who has to try again makes the same one. */
  recordChoice(deviceName: string, choice: LinkChoice): LinkChoice {
    const standingChoice = this.choicesByDevice.get(deviceName) ?? choice;
    this.choicesByDevice.set(deviceName, standingChoice);
    return standingChoice;
  }

  /** Local data may enter an account through Merge, or through the device's first sign-in. */
  recordLink(deviceName: string, before: LibraryState, userId: string) {
    const choice = this.choicesByDevice.get(deviceName);
    if (choice === 'replace') {
      this.recordWipe(deviceName);
    } else if (choice === 'merge' || before.syncState.userId === null) {
      for (const unit of listUnits(before)) {
        appendToGroup(this.allowedUnitsByUserId, userId, unit);
        appendToGroup(this.retainedUnitsByDevice, deviceName, unit);
      }
    }
  }

  recordWipe(deviceName: string) {
    this.retainedUnitsByDevice.delete(deviceName);
  }

  /** The versions that the device saved or merged, and that its user has not discarded. */
  listRetainedUnits(deviceName: string) {
    return this.retainedUnitsByDevice.get(deviceName) ?? [];
  }

  isSavedVersion(unit: Unit) {
    return this.edits.some((edit) => isSameVersion(edit.unit, unit));
  }

  isAllowedInAccount(unit: Unit, userId: string) {
    const allowedUnits = this.allowedUnitsByUserId.get(userId) ?? [];
    return allowedUnits.some((allowedUnit) => isSameVersion(allowedUnit, unit));
  }

  isAncestor(candidate: Unit, unit: Unit): boolean {
    const parent = this.edits.find((edit) => isSameVersion(edit.unit, unit))?.parent;
    if (!parent) return false;
    return isSameVersion(parent, candidate) || this.isAncestor(candidate, parent);
  }
}

function isSameVersion(left: Unit, right: Unit) {
  return left.record.id === right.record.id && isDeepStrictEqual(left, right);
}

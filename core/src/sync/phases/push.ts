import type { Transaction } from '../../library';
import { countUnitRows, getUnitKey, getUnitRef, type RejectedUnit, type Unit } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { listSendableUnits } from '../queue';
import { SyncError, type SyncRun } from '../SyncRun';

export const DEFAULT_BATCH_ROWS = 4000;
export const REDUCED_BATCH_ROWS = 200;

const TOO_LARGE_REASON = 'Too large for the server';

/** Sends the queue in batches of whole units, and acknowledges each batch as it is accepted. */
export async function pushPendingUnits(run: SyncRun, initialMaxRows: number): Promise<void> {
  const units = listSendableUnits(run.state);
  let maxRows = initialMaxRows;
  let sentCount = 0;

  while (sentCount < units.length) {
    const batch = takeBatch(units, sentCount, maxRows);
    if (batch.length < units.length) {
      run.reportProgress({
        direction: 'upload',
        unitCount: sentCount,
        totalUnitCount: units.length,
      });
    }
    const outcome = await pushBatch(run, batch);
    if (outcome === 'acknowledged') sentCount += batch.length;
    else maxRows = reduceRowLimit(batch);
  }
}

/** Takes at least one unit, even if that unit alone exceeds `maxRows`. */
function takeBatch(units: readonly Unit[], startIndex: number, maxRows: number): Unit[] {
  const batch: Unit[] = [];
  let rowCount = 0;
  for (const unit of units.slice(startIndex, startIndex + maxRows)) {
    rowCount += countUnitRows(unit);
    if (rowCount > maxRows && batch.length > 0) break;
    batch.push(unit);
  }
  return batch;
}

function reduceRowLimit(oversizedBatch: readonly Unit[]): number {
  const rowCount = oversizedBatch.reduce((total, unit) => total + countUnitRows(unit), 0);
  return rowCount > REDUCED_BATCH_ROWS ? REDUCED_BATCH_ROWS : Math.floor(rowCount / 2);
}

async function pushBatch(
  run: SyncRun,
  batch: readonly Unit[],
): Promise<'acknowledged' | 'too-large'> {
  const result = await run.pushUnits(batch);
  if (result.ok) {
    const { rejected, serverTime: cursor } = result.value;
    await run.transact((transaction) => {
      acknowledgeUnits(transaction, batch, rejected);
      if (cursor) dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor });
    });
    return 'acknowledged';
  }

  if (result.error.kind !== 'payload-too-large') throw new SyncError(result.error);
  if (batch.length > 1) return 'too-large';

  const rejected = batch.map((unit) => ({ ...getUnitRef(unit), reason: TOO_LARGE_REASON }));
  await run.transact((transaction) => acknowledgeUnits(transaction, batch, rejected));
  return 'acknowledged';
}

function acknowledgeUnits(
  { state, draft }: Transaction,
  sentUnits: readonly Unit[],
  rejectedUnits: readonly RejectedUnit[],
): void {
  const reasonsByKey = new Map(rejectedUnits.map((unit) => [getUnitKey(unit), unit.reason]));
  for (const unit of sentUnits) {
    const ref = getUnitRef(unit);
    const isEditedSinceSent = state[ref.table].get(ref.id) !== unit.record;
    if (isEditedSinceSent) continue;

    const key = getUnitKey(ref);
    const rejection = reasonsByKey.get(key);
    if (rejection === undefined) draft.pending.delete(key);
    else draft.pending.set(key, { ...ref, rejection });
  }
}

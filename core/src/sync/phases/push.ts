import type { Transaction } from '../../library';
import { countUnitRows, getUnitKey, getUnitRef, type RejectedUnit, type Unit } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { listSendableUnits } from '../queue';
import { SyncError, type SyncResult, type SyncRun } from '../SyncRun';
import type { PushReceipt } from '../transport';

const DEFAULT_BATCH_ROWS = 4000;
const REDUCED_BATCH_ROWS = 200;

const TOO_LARGE_REASON = 'Too large for the server';

interface SentBatch {
  units: readonly Unit[];
  rejected: readonly RejectedUnit[];
  /** The cursor past this batch, if the server gave one. */
  cursor?: string;
}

/** Sends the queue in batches of whole units, and acknowledges each batch as it is accepted. */
export async function pushPendingUnits(run: SyncRun): Promise<void> {
  const units = listSendableUnits(run.state);
  let maxRows = run.isConnectionSlow ? REDUCED_BATCH_ROWS : DEFAULT_BATCH_ROWS;
  let sentCount = 0;
  let sentBatch: SentBatch | null = null;

  while (sentCount < units.length) {
    const batch = takeBatch(units, sentCount, maxRows);
    if (batch.length < units.length) {
      run.reportProgress({
        direction: 'upload',
        unitCount: sentCount,
        totalUnitCount: units.length,
      });
    }
    // This batch uploads while the previous one is acknowledged.
    const request = run.pushUnits(batch, sentBatch?.cursor ?? run.state.syncState.lastPulledAt);
    if (sentBatch) {
      await run.yieldToEventLoop();
      await acknowledgeBatch(run, sentBatch);
    }

    sentBatch = readPushResult(batch, await request);
    if (sentBatch) sentCount += batch.length;
    else maxRows = reduceRowLimit(batch);
  }
  if (sentBatch) await acknowledgeBatch(run, sentBatch);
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

/** Null if `units` was too large for one request and can be split. */
function readPushResult(units: readonly Unit[], result: SyncResult<PushReceipt>): SentBatch | null {
  if (result.ok) return { units, rejected: result.value.rejected, cursor: result.value.serverTime };
  if (result.error.kind !== 'payload-too-large') throw new SyncError(result.error);
  if (units.length > 1) return null;
  return {
    units,
    rejected: units.map((unit) => ({ ...getUnitRef(unit), reason: TOO_LARGE_REASON })),
  };
}

function acknowledgeBatch(run: SyncRun, { units, rejected, cursor }: SentBatch): Promise<void> {
  return run.transact((transaction) => {
    acknowledgeUnits(transaction, units, rejected);
    if (cursor) dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor });
  });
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

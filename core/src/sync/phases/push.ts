import type { Transaction } from '../../library';
import { getUnitKey, getUnitRef, type RejectedUnit, type Unit } from '../../model';
import { compareStrings } from '../../rules';
import { dispatchAccountEvent } from '../accountEvents';
import { BatchUploader, type SentBatch } from '../BatchUploader';
import { listSendableUnits } from '../queue';
import type { SyncRun } from '../SyncRun';
import type { PushCursors } from '../transport';
import { WriteBuffer } from '../WriteBuffer';

/** Sends the queue, and acknowledges the accepted batches even if a later one fails. */
export async function pushPendingUnits(run: SyncRun): Promise<void> {
  const units = listSendableUnits(run.state);
  const uploader = new BatchUploader(run, units);
  const pushCursors: PushCursors[] = [];
  const buffer = new WriteBuffer<SentBatch>(run, (transaction, batches) => {
    for (const batch of batches) acknowledgeUnits(transaction, batch.units, batch.rejected);
    skipOwnPushes(transaction, pushCursors);
  });

  try {
    let batch = await uploader.waitForNextBatch();
    while (batch) {
      if (batch.cursors) pushCursors.push(batch.cursors);
      await buffer.addReply(batch);
      batch = await uploader.waitForNextBatch();
    }
  } finally {
    await buffer.flushReplies();
  }
}

/** Moves the cursor past each push that directly follows it. Batches can commit in any order. */
function skipOwnPushes(transaction: Transaction, pushCursors: readonly PushCursors[]): void {
  let cursor = transaction.state.syncState.lastPulledAt;
  if (cursor === null) return;

  const sorted = [...pushCursors].sort((left, right) => compareStrings(left.before, right.before));
  for (const { before, after } of sorted) {
    if (before === cursor) cursor = after;
  }
  dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor });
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

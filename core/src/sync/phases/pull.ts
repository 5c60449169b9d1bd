import { putUnit, type Transaction } from '../../library';
import { type Digest, getUnitKey, getUnitRef, isNewerVersion, type Unit } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { downloadPages, indexUnitsByKey, parsePage } from '../pages';
import { enqueueUnit } from '../queue';
import type { SyncRun } from '../SyncRun';
import { WriteBuffer } from '../WriteBuffer';

interface ParsedPage {
  units: Unit[];
  cursor: string;
}

/** Applies everything after the cursor, and returns the account's digest as of the last page. */
export async function pullChanges(run: SyncRun): Promise<Digest | undefined> {
  const buffer = new WriteBuffer(run, applyPages);
  try {
    const lastPage = await downloadPages(run, run.state.syncState.lastPulledAt, (page) =>
      buffer.addReply({ units: parsePage(page), cursor: page.serverTime }),
    );
    return lastPage.digest;
  } finally {
    await buffer.flushReplies();
  }
}

function applyPages(transaction: Transaction, pages: readonly ParsedPage[]): void {
  const unitsByKey = indexUnitsByKey(pages.flatMap(({ units }) => units));
  for (const unit of unitsByKey.values()) applyUnit(transaction, unit);

  const cursor = pages.at(-1)?.cursor;
  if (cursor) dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor });
}

function applyUnit(transaction: Transaction, unit: Unit): void {
  const { state } = transaction;
  const ref = getUnitRef(unit);
  const localRecord = state[ref.table].get(ref.id);
  const isLocalNewer = localRecord !== undefined && isNewerVersion(localRecord, unit.record);

  if (!isLocalNewer) {
    putUnit(transaction, unit, 'sync');
  } else if (!state.pending.has(getUnitKey(ref))) {
    // The server acknowledged the local version and no longer has it: its database was restored.
    enqueueUnit(transaction, ref);
  }
}

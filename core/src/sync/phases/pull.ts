import { putUnit, type Transaction } from '../../library';
import { type Digest, getUnitKey, getUnitRef, isNewerVersion, type Unit } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { enqueueUnit } from '../queue';
import type { SyncRun, UnitPage } from '../SyncRun';

/** Applies everything after the cursor, and returns the account's digest as of the last page. */
export async function pullChanges(run: SyncRun): Promise<Digest | undefined> {
  const lastPage = await downloadPages(run, run.state.syncState.lastPulledAt, (page) =>
    run.transact((transaction) => {
      for (const unit of page.units) applyUnit(transaction, unit);
      dispatchAccountEvent(transaction, { type: 'cursor-advanced', cursor: page.cursor });
    }),
  );
  return lastPage.digest;
}

/** Passes each page after `since` to `handlePage`, in order, and returns the last one. */
export async function downloadPages(
  run: SyncRun,
  since: string | null,
  handlePage: (page: UnitPage) => Promise<void> | void,
): Promise<UnitPage> {
  let cursor = since;
  let unitCount = 0;
  for (;;) {
    const isLongDownload = since === null || unitCount > 0;
    if (isLongDownload)
      run.reportProgress({ direction: 'download', unitCount, totalUnitCount: null });

    const page = await run.pullPage(cursor);
    await handlePage(page);
    if (!page.hasMore) return page;
    cursor = page.cursor;
    unitCount += page.units.length;
  }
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

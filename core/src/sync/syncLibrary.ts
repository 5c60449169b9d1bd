import type { Digest } from '../model';
import { dispatchAccountEvent } from './accountEvents';
import { linkAccount } from './phases/link';
import { pullChanges } from './phases/pull';
import { DEFAULT_BATCH_ROWS, pushPendingUnits, REDUCED_BATCH_ROWS } from './phases/push';
import { startRepairIfDiverged } from './phases/repair';
import { listSendableUnits } from './queue';
import type { SyncFailure, SyncRun } from './SyncRun';

/** One sync: link, push, pull and verify, until nothing is left to send. See docs/sync.md. */
export async function syncLibrary(
  run: SyncRun,
  getDeviceDigest: () => Digest,
  previousFailure: SyncFailure | null,
): Promise<void> {
  if ((await linkAccount(run)) === 'choice-required') return;

  // On a slow uplink, a batch that timed out once would time out at every retry.
  const maxRows = previousFailure?.kind === 'timeout' ? REDUCED_BATCH_ROWS : DEFAULT_BATCH_ROWS;
  let isRepairing: boolean;
  do {
    await pushPendingUnits(run, maxRows);
    const serverDigest = await pullChanges(run);
    isRepairing = await startRepairIfDiverged(run, serverDigest, getDeviceDigest);
  } while (isRepairing || listSendableUnits(run.state).length > 0);

  await run.transact((transaction) => {
    dispatchAccountEvent(transaction, { type: 'sync-completed', nowMs: transaction.nowMs });
  });
}

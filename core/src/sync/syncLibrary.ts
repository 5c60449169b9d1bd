import type { Digest } from '../model';
import { dispatchAccountEvent } from './accountEvents';
import { linkAccount } from './phases/link';
import { pullChanges } from './phases/pull';
import { pushPendingUnits } from './phases/push';
import { startRepairIfDiverged } from './phases/repair';
import { listSendableUnits } from './queue';
import type { SyncRun } from './SyncRun';

/** One sync: link, push, pull and verify, until nothing is left to send. See docs/sync.md. */
export async function syncLibrary(run: SyncRun, getDeviceDigest: () => Digest): Promise<void> {
  if ((await linkAccount(run)) === 'choice-required') return;

  let isRepairing: boolean;
  do {
    await pushPendingUnits(run);
    const serverDigest = await pullChanges(run);
    isRepairing = await startRepairIfDiverged(run, serverDigest, getDeviceDigest);
  } while (isRepairing || listSendableUnits(run.state).length > 0);

  await run.transact((transaction) => {
    dispatchAccountEvent(transaction, { type: 'sync-completed', nowMs: transaction.nowMs });
  });
}

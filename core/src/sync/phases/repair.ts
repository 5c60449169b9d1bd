import { dequal } from 'dequal';

import type { Digest } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import { enqueueAllUnits } from '../queue';
import type { SyncRun } from '../SyncRun';

/**
 * With nothing pending, the device and the account must hold the same versions. If they do not,
 * queues every unit and resets the cursor. Resolves to true if it did.
 */
export function startRepairIfDiverged(
  run: SyncRun,
  serverDigest: Digest | undefined,
  getDeviceDigest: () => Digest,
): Promise<boolean> {
  return run.transact((transaction) => {
    const { pending, syncState } = transaction.state;
    if (serverDigest === undefined || pending.size > 0) return false;

    if (dequal(serverDigest, getDeviceDigest())) {
      dispatchAccountEvent(transaction, { type: 'digests-matched' });
      return false;
    }
    if (dequal(serverDigest, syncState.repairedDigest)) return false;

    enqueueAllUnits(transaction);
    dispatchAccountEvent(transaction, { type: 'repair-started', serverDigest });
    return true;
  });
}

import { dispatchAccountEvent } from './accountEvents';
import { enqueueAllUnits } from './queue';
import { type SyncRun, unwrapResult } from './SyncRun';

/** Deletes the account and signs out. The device keeps its data, none of which is backed up now. */
export async function deleteAccount(run: SyncRun): Promise<void> {
  unwrapResult(await run.requestAccountDeletion());
  await run.transact((transaction) => {
    enqueueAllUnits(transaction);
    dispatchAccountEvent(transaction, { type: 'account-deleted' });
  });
}

import type { LibraryState, Transaction } from '../../library';
import { UNIT_TABLES } from '../../model';
import { dispatchAccountEvent } from '../accountEvents';
import type { Session } from '../authClient';
import { countPageUnits } from '../pages';
import { enqueueAllUnits } from '../queue';
import { type SyncRun, unwrapResult } from '../SyncRun';

export function recordSignIn(transaction: Transaction, { userId, email }: Session): void {
  const { userId: linkedUserId, signIn: previous } = transaction.state.syncState;
  // An address gets a new userId only if its account was deleted, and the backup with it.
  const isLinkedAddress = previous?.email === email && previous.userId === linkedUserId;
  if (isLinkedAddress && userId !== linkedUserId) enqueueAllUnits(transaction);
  dispatchAccountEvent(transaction, { type: 'signed-in', userId, email });
}

/** Links the local data to the signed-in account, unless the user must choose Merge or Replace. */
export async function linkAccount(run: SyncRun): Promise<'linked' | 'choice-required'> {
  const { userId: linkedUserId, signIn } = run.state.syncState;
  if (linkedUserId === run.userId) return 'linked';
  if (signIn?.isChoiceRequired) return 'choice-required';

  if (!hasUnits(run.state)) {
    await mergeWithAccount(run);
    return 'linked';
  }

  if (linkedUserId === null) {
    const page = unwrapResult(await run.pullPage(null, 1));
    if (countPageUnits(page) === 0) {
      await run.transact((transaction) => linkAllUnits(transaction, run.userId, page.serverTime));
      return 'linked';
    }
  }

  await run.transact((transaction) => {
    dispatchAccountEvent(transaction, { type: 'choice-requested' });
  });
  return 'choice-required';
}

/** Merge: the next sync pushes every unit and pulls from the start, which gives the union by id. */
export function mergeWithAccount(run: SyncRun): Promise<void> {
  return run.transact((transaction) => linkAllUnits(transaction, run.userId, null));
}

function linkAllUnits(transaction: Transaction, userId: string, cursor: string | null): void {
  enqueueAllUnits(transaction);
  dispatchAccountEvent(transaction, { type: 'account-linked', userId, cursor });
}

function hasUnits(state: LibraryState): boolean {
  return UNIT_TABLES.some((table) => state[table].size > 0);
}

import { listUnits, putUnit, removeUnit, type Transaction } from '../library';
import { getUnitKey, getUnitRef, type Unit } from '../model';
import { dispatchAccountEvent } from './accountEvents';
import { downloadPages, indexUnitsByKey, parsePage } from './pages';
import { SyncError, type SyncRun } from './SyncRun';

/** Downloads the whole account, and only then swaps it for the local data in one transaction. */
export async function replaceDevice(run: SyncRun): Promise<void> {
  const { syncState, pending: confirmedQueue } = run.state;
  if (!syncState.signIn?.isChoiceRequired) throw new SyncError({ kind: 'canceled' });

  const units: Unit[] = [];
  const { serverTime: cursor } = await downloadPages(run, null, (page) => {
    units.push(...parsePage(page));
  });
  const unitsByKey = indexUnitsByKey(units);

  await run.transact((transaction) => {
    // The user did not agree to lose an edit that was saved after the confirmation.
    if (transaction.state.pending !== confirmedQueue) throw new SyncError({ kind: 'canceled' });
    replaceUnits(transaction, unitsByKey);
    clearDeviceData(transaction, unitsByKey);
    dispatchAccountEvent(transaction, { type: 'account-linked', userId: run.userId, cursor });
  });
}

function replaceUnits(transaction: Transaction, unitsByKey: ReadonlyMap<string, Unit>): void {
  for (const ref of listUnits(transaction.state).map(getUnitRef)) {
    if (!unitsByKey.has(getUnitKey(ref))) removeUnit(transaction, ref);
  }
  for (const unit of unitsByKey.values()) putUnit(transaction, unit, 'sync');
}

function clearDeviceData(
  { state, draft }: Transaction,
  unitsByKey: ReadonlyMap<string, Unit>,
): void {
  draft.drafts.clear();
  draft.keptPlays.clear();
  for (const gameId of state.covers.keys()) {
    const game = unitsByKey.get(getUnitKey({ table: 'games', id: gameId }));
    if (game?.record.deletedAt !== null) draft.covers.delete(gameId);
  }
}

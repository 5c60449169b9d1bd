import {
  getUnit,
  type Library,
  type LibraryState,
  type LibraryView,
  type Preferences,
  type ProgressListener,
  putUnit,
  removeUnit,
  type Transaction,
} from '../library';
import { getUnitKey, getUnitRef, type UnitRef } from '../model';
import { ImportError } from './ImportError';
import type { ImportPlan } from './plan/planImport';

/** What `undoImport` needs to put the library back. */
export interface ImportReceipt {
  plan: ImportPlan;
  /** The preferences that the import set. */
  preferences: Partial<Preferences>;
  previousState: LibraryState;
  resultView: LibraryView;
}

/** Writes `plan` in one transaction. A plan made before the library changed is refused. */
export async function commitImport(
  library: Library,
  plan: ImportPlan,
  preferences: Partial<Preferences>,
  onProgress?: ProgressListener,
): Promise<ImportReceipt> {
  const previousState = await library.transact((transaction) => {
    if (transaction.view !== plan.baseView) {
      throw new ImportError('Your library has just changed. Check the preview and confirm again.');
    }
    for (const unit of plan.units) putUnit(transaction, unit, 'device');
    Object.assign(transaction.draft.preferences, preferences);
    return transaction.state;
  }, onProgress);
  return { plan, preferences, previousState, resultView: library.getView() };
}

/**
 * Puts back the state before the import and leaves no tombstone, so sync must stay suspended from
 * the commit until here. Refuses once any unit has changed, since it may refer to imported ones.
 */
export function undoImport(
  transaction: Transaction,
  { plan, preferences, previousState, resultView }: ImportReceipt,
): void {
  const { state, view, draft } = transaction;
  if (view !== resultView) {
    throw new ImportError("The import can't be undone, because your library has changed since.");
  }

  for (const unit of plan.units) revertUnit(transaction, getUnitRef(unit), previousState);
  for (const id of state.keptPlays.keys()) {
    if (!previousState.keptPlays.has(id)) draft.keptPlays.delete(id);
  }
  const replacedEntries = Object.entries(previousState.preferences).filter(
    ([name]) => name in preferences,
  );
  Object.assign(draft.preferences, Object.fromEntries(replacedEntries));
}

/** Bypasses `putUnit`, which would keep the imported version of a play as an overwritten one. */
function revertUnit(transaction: Transaction, ref: UnitRef, previousState: LibraryState): void {
  const previous = getUnit(previousState, ref);
  if (!previous) {
    removeUnit(transaction, ref);
    return;
  }
  const { draft } = transaction;
  const records: Map<string, typeof previous.record> = draft[ref.table];
  records.set(ref.id, previous.record);

  const key = getUnitKey(ref);
  const mark = previousState.pending.get(key);
  if (mark) draft.pending.set(key, mark);
  else draft.pending.delete(key);
}

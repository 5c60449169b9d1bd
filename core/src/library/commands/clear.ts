import { UNIT_TABLES } from '../../model';
import { createEmptyState } from '../state';
import type { Transaction } from '../transaction';

/** Returns the device to a fresh install. It leaves no tombstones, so an account's copy stays. */
export function clearLibrary({ draft }: Transaction): void {
  for (const table of UNIT_TABLES) draft[table].clear();
  draft.pending.clear();
  draft.drafts.clear();
  draft.keptPlays.clear();
  draft.covers.clear();
  draft.quarantined.clear();

  const { syncState, preferences } = createEmptyState();
  draft.syncState = syncState;
  draft.preferences = preferences;
}

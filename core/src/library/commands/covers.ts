import type { Transaction } from '../transaction';

/**
 * Applies the merges and deletions that arrived by sync to this device's cover photos: a merged
 * game's photo passes to the surviving game if that has none, and a deleted game's is dropped.
 */
export function reconcileCovers({ state, view, draft }: Transaction): void {
  for (const [gameId, coverKey] of state.covers) {
    // A game that is not stored may be quarantined, and can return with the next sync or restore.
    if (view.games.has(gameId) || !state.games.has(gameId)) continue;
    const survivor = view.findGame(gameId);
    if (survivor && !draft.covers.has(survivor.id)) draft.covers.set(survivor.id, coverKey);
    draft.covers.delete(gameId);
  }
}

import { dequal } from 'dequal';

import type { SyncState, Transaction } from '../library';
import type { Digest } from '../model';

export type AccountEvent =
  | { type: 'signed-in'; userId: string; email: string }
  | { type: 'choice-requested' }
  | { type: 'account-linked'; userId: string; cursor: string | null }
  | { type: 'cursor-advanced'; cursor: string }
  | { type: 'repair-started'; serverDigest: Digest }
  | { type: 'digests-matched' }
  | { type: 'sync-completed'; nowMs: number }
  | { type: 'signed-out' }
  | { type: 'account-deleted' };

const NEVER_SYNCED = { lastPulledAt: null, lastSyncedAtMs: null, repairedDigest: null };

function reduceSyncState(state: SyncState, event: AccountEvent): SyncState {
  switch (event.type) {
    case 'signed-in':
      return {
        ...state,
        signIn: { userId: event.userId, email: event.email, isChoiceRequired: false },
      };
    case 'choice-requested':
      return { ...state, signIn: state.signIn && { ...state.signIn, isChoiceRequired: true } };
    case 'account-linked':
      return {
        ...NEVER_SYNCED,
        userId: event.userId,
        lastPulledAt: event.cursor,
        signIn: state.signIn && { ...state.signIn, isChoiceRequired: false },
      };
    case 'cursor-advanced':
      return { ...state, lastPulledAt: event.cursor };
    case 'repair-started':
      return { ...state, lastPulledAt: null, repairedDigest: event.serverDigest };
    case 'digests-matched':
      return { ...state, repairedDigest: null };
    case 'sync-completed':
      return { ...state, lastSyncedAtMs: event.nowMs };
    case 'signed-out':
      return { ...state, signIn: null };
    case 'account-deleted':
      // `userId` stays, so that the next account asks before this data is uploaded to it.
      return { ...state, ...NEVER_SYNCED, signIn: null };
  }
}

/** Reduces the state that predates `transaction`, so a transaction takes at most one event. */
export function dispatchAccountEvent({ state, draft }: Transaction, event: AccountEvent): void {
  const nextState = reduceSyncState(state.syncState, event);
  if (!dequal(nextState, state.syncState)) draft.syncState = nextState;
}

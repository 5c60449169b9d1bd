import type { LibraryState, SyncState } from '../library';
import type { RejectedUnit } from '../model';
import type { SyncFailure, SyncProgress } from './SyncRun';

export type SyncStatusKind =
  'signed-out' | 'session-expired' | 'awaiting-choice' | 'syncing' | 'failed' | 'idle';

/** What the engine holds in memory, as opposed to the stored `SyncState`. */
export interface SyncActivity {
  sessionUserId: string | null;
  isRunning: boolean;
  /** Set while a transfer that takes several requests is running. */
  progress: SyncProgress | null;
  /** Why the last sync failed. It stays set during a retry, until a sync succeeds. */
  failure: SyncFailure | null;
  /** Cached, because a progress report would otherwise scan the whole queue. */
  rejectedUnits: readonly RejectedUnit[];
}

export interface SyncStatus extends Pick<SyncActivity, 'progress' | 'failure' | 'rejectedUnits'> {
  kind: SyncStatusKind;
  email: string | null;
  /** Whether the local data belongs to the signed-in account, with no choice left to make. */
  isLinked: boolean;
  /** Includes the rejected units. */
  pendingCount: number;
  lastSyncedAtMs: number | null;
}

export function computeSyncStatus(state: LibraryState, activity: SyncActivity): SyncStatus {
  const { signIn, userId, lastSyncedAtMs } = state.syncState;
  const isLinked = signIn?.userId === userId;
  return {
    kind: getStatusKind(state.syncState, activity),
    email: signIn?.email ?? null,
    isLinked,
    progress: activity.progress,
    failure: activity.failure,
    pendingCount: state.pending.size,
    rejectedUnits: isLinked ? activity.rejectedUnits : [],
    lastSyncedAtMs: isLinked ? lastSyncedAtMs : null,
  };
}

function getStatusKind({ signIn }: SyncState, activity: SyncActivity): SyncStatusKind {
  if (signIn === null) return 'signed-out';
  if (activity.sessionUserId !== signIn.userId) return 'session-expired';
  if (signIn.isChoiceRequired) return 'awaiting-choice';
  if (activity.isRunning) return 'syncing';
  return activity.failure ? 'failed' : 'idle';
}

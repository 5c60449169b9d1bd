import { useState } from 'react';

import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { describeSyncFailure } from './messages';
import { useSyncEngine, useSyncStatusKind } from './SyncProvider';

interface SyncRefresh {
  /** Undefined while there is no account to sync with. */
  onRefresh: (() => void) | undefined;
  refreshing: boolean;
}

/** A sync that the user asks for, in the shape of a list's pull-to-refresh props. */
export function useSyncRefresh(): SyncRefresh {
  const engine = useSyncEngine();
  const kind = useSyncStatusKind();
  const showSnackbar = useSnackbar();
  const [refreshing, setRefreshing] = useState(false);
  const canSync = kind === 'idle' || kind === 'syncing' || kind === 'failed';
  if (!engine || !canSync) return { onRefresh: undefined, refreshing: false };

  const refreshLibrary = async (): Promise<void> => {
    setRefreshing(true);
    await engine.sync().finally(() => setRefreshing(false));
    const status = engine.getStatus();
    if (status.failure) showSnackbar(describeSyncFailure(status.failure));
    else if (status.kind === 'idle' && status.pendingCount === 0) showSnackbar('Up to date');
  };
  return { onRefresh: () => void refreshLibrary(), refreshing };
}

import { useEffect } from 'react';

import { useSyncEngine } from './SyncProvider';

/** Nothing is pushed or applied while the calling component is mounted. */
export function useSyncSuspension(): void {
  const engine = useSyncEngine();
  useEffect(() => engine?.suspend(), [engine]);
}

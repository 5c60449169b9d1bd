import { SyncEngine, type SyncStatus, type Timers } from '@tracker/core/sync';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { subscribeToSyncTriggers } from '../../../platform/syncTriggers';
import { LoadingScreen } from '../../../shell/LoadingScreen';
import { useLibrary } from '../../../state/library';
import { useServices } from '../../../state/services';

const SyncEngineContext = createContext<SyncEngine | null>(null);

const timers: Timers = {
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Null in a build that has no server address. */
export function useSyncEngine(): SyncEngine | null {
  return use(SyncEngineContext);
}

export function useSyncStatus(engine: SyncEngine): SyncStatus {
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

/** Unlike `useSyncStatus`, it needs no engine and does not re-render as a transfer progresses. */
export function useSyncStatusKind(): SyncStatus['kind'] | 'not-set-up' {
  const engine = useSyncEngine();
  const subscribe = useCallback(
    (listener: () => void) => engine?.subscribe(listener) ?? (() => undefined),
    [engine],
  );
  return useSyncExternalStore(subscribe, () => engine?.getStatus().kind ?? 'not-set-up');
}

/** Runs the sync engine for as long as the library is open. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { account } = useServices();
  const library = useLibrary();
  const [engine, setEngine] = useState<SyncEngine | null>(null);

  useEffect(() => {
    if (!account) return;
    const startup = SyncEngine.start({ ...account, library, timers });
    void startup.then(setEngine);
    return () => void startup.then((startedEngine) => startedEngine.stop());
  }, [account, library]);

  useEffect(() => {
    if (engine) return subscribeToSyncTriggers(() => void engine.sync());
  }, [engine]);

  if (account && !engine) return <LoadingScreen />;
  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

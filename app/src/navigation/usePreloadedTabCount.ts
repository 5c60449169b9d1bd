import { startTransition, useEffect, useState } from 'react';

import { TABS } from './tabs';

const PRELOAD_INTERVAL_MS = 200;

/** Counts up after start-up, so that the tabs mount one at a time, in interruptible renders. */
export function usePreloadedTabCount(): number {
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === TABS.length) return;
    const timeout = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [tabCount]);
  return tabCount;
}

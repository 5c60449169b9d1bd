import { getCalendarDate } from '@tracker/core/rules';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

const POLL_INTERVAL_MS = 15_000;

export interface LocalDay {
  /** Today's calendar date in the device's time zone. */
  today: string;
  utcOffsetMinutes: number;
}

/** Returns a new object after midnight or a change of time zone; memoize date logic on it. */
export function useLocalDay(): LocalDay {
  const { clock } = useServices();
  const today = useSyncExternalStore(subscribeToClock, () => getCalendarDate(clock.now()));
  const utcOffsetMinutes = useSyncExternalStore(subscribeToClock, () =>
    new Date(clock.now()).getTimezoneOffset(),
  );
  return useMemo(() => ({ today, utcOffsetMinutes }), [today, utcOffsetMinutes]);
}

// React Native has no event for a change of time zone, so the clock is polled.
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { SubscribeToStaleTimeZone } from './timeZone.types';

/** Hermes caches the time zone until it restarts, and React Native does not reset that cache. */
const cachedTimeZone = getCalendars()[0].timeZone;

export const subscribeToStaleTimeZone: SubscribeToStaleTimeZone = (listener) => {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getCalendars()[0].timeZone !== cachedTimeZone) {
      listener(() => reloadAppAsync('The time zone changed'));
    }
  });
  return () => subscription.remove();
};

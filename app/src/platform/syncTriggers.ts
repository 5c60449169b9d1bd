import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when the app returns to the foreground or a network connects. */
export function subscribeToSyncTriggers(listener: () => void): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => {
    appStateSubscription.remove();
    networkSubscription.remove();
  };
}

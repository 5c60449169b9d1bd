import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { sessionStore } from '../../src/platform/sessionStore';
import { subscribeToSyncTriggers } from '../../src/platform/syncTriggers';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('sessionStore', () => {
  const session = { token: 'token', userId: 'user', email: 'ana@example.com' };

  beforeEach(() => {
    const keychain = new Map<string, string>();
    const store = jest.mocked(SecureStore);
    store.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    store.setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
    store.deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
  });

  test('reads back the session that was written', async () => {
    await sessionStore.write(session);
    expect(await sessionStore.read()).toEqual(session);
  });

  test('reads null after it is cleared', async () => {
    await sessionStore.write(session);
    await sessionStore.clear();
    expect(await sessionStore.read()).toBeNull();
  });

  test('keeps the token out of device backups', async () => {
    await sessionStore.write(session);
    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('subscribeToSyncTriggers', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  let unsubscribe: () => void;

  beforeEach(() => {
    jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
    jest.mocked(AppState.addEventListener).mockReturnValue(subscription);
    unsubscribe = subscribeToSyncTriggers(listener);
  });

  test.each([
    ['active', 1],
    ['background', 0],
  ] as const)('app state "%s" triggers %i syncs', (appState, expectedCount) => {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('isConnected %s triggers %i syncs', (isConnected, expectedCount) => {
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test('unsubscribing removes both subscriptions', () => {
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(2);
  });
});

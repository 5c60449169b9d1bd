import { sessionSchema, type SessionStore } from '@tracker/core/sync';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';

/** Keeps the token out of device backups, so that a restored phone signs in for itself. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const sessionStore: SessionStore = {
  async read() {
    const text = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return text === null ? null : sessionSchema.parse(JSON.parse(text));
  },
  write: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};

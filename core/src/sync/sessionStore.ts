import type { SyncState } from '../library';
import type { Session } from './authClient';

/** Holds the session apart from the library: on a phone, in the keychain or keystore. */
export interface SessionStore {
  read(): Promise<Session | null>;
  write(session: Session): Promise<void>;
  clear(): Promise<void>;
}

/**
 * The stored session, provided that it belongs to the library's sign-in. The iOS keychain outlives
 * an uninstall, and a kill can separate the two writes of a sign-in.
 */
export async function loadSession(
  sessionStore: SessionStore,
  { signIn }: SyncState,
): Promise<Session | null> {
  if (signIn === null) {
    void discardSession(sessionStore);
    return null;
  }
  // An unreadable session is reported as an expired one; it must not stop the app from opening.
  const session = await sessionStore.read().catch(() => null);
  return session?.userId === signIn.userId ? session : null;
}

/** Never rejects: a session left in the store is revoked, or is refused by `loadSession`. */
export async function discardSession(sessionStore: SessionStore): Promise<void> {
  await sessionStore.clear().catch(() => undefined);
}

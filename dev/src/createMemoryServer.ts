import { createServer, type ServerServices } from '@tracker/server';
import { createSyncService } from '@tracker/server/sync';

import { parseLocalToken } from './localAuth';
import { createMemorySyncStore } from './memorySyncStore';

/** The real sync routes over the in-memory store, for tokens from the local `AuthClient`. */
export function createMemoryServer(
  config: ServerServices['config'],
): ReturnType<typeof createServer> {
  const store = createMemorySyncStore();
  const knownTokens = new Set<string>();

  function authenticateToken(token: string): Promise<string | null> {
    const userId = parseLocalToken(token);
    // Only a token's first use creates the account, so a deleted one needs a new sign-in.
    if (userId !== null && !knownTokens.has(token)) {
      knownTokens.add(token);
      store.createAccount(userId);
    }
    return Promise.resolve(userId);
  }

  return createServer({
    config,
    signIn: null,
    authenticateToken,
    sync: createSyncService({ store, clock: { now: Date.now } }),
    checkHealth: () => Promise.resolve(),
    webDirectory: null,
  });
}

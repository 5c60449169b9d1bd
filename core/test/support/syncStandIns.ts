import type { Session } from '../../src/sync';

export function createMemorySessionStore(session: Session | null = null) {
  const sessionStore = {
    session,
    read: async () => sessionStore.session,
    async write(nextSession: Session) {
      sessionStore.session = nextSession;
    },
    async clear() {
      sessionStore.session = null;
    },
  };
  return sessionStore;
}

/** `Timers` that fire only when the test says so, unless the delay is 0. */
export function createManualTimers() {
  const timers = new Set<{ callback: () => void; delayMs: number }>();
  return {
    schedule(callback: () => void, delayMs: number) {
      const timer = { callback, delayMs };
      if (delayMs === 0) callback();
      else timers.add(timer);
      return () => void timers.delete(timer);
    },
    listDelaysMs: () => [...timers].map(({ delayMs }) => delayMs),
    fireAll() {
      const dueTimers = [...timers];
      timers.clear();
      for (const { callback } of dueTimers) callback();
    },
  };
}

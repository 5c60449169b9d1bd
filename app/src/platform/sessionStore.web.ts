import { sessionSchema, type SessionStore } from '@tracker/core/sync';
import { type IDBPDatabase, openDB } from 'idb';

const DATABASE_NAME = 'board-game-session-tracker-account';
const STORE_NAME = 'sessions';
const SESSION_KEY = 'current';

async function withDatabase<Value>(
  operation: (database: IDBPDatabase) => Promise<Value>,
): Promise<Value> {
  const database = await openDB(DATABASE_NAME, 1, {
    upgrade: (upgraded) => void upgraded.createObjectStore(STORE_NAME),
  });
  return operation(database).finally(() => database.close());
}

export const sessionStore: SessionStore = {
  async read() {
    const value = await withDatabase<unknown>((database) => database.get(STORE_NAME, SESSION_KEY));
    return value === undefined ? null : sessionSchema.parse(value);
  },
  async write(session) {
    await withDatabase((database) => database.put(STORE_NAME, session, SESSION_KEY));
  },
  clear: () => withDatabase((database) => database.delete(STORE_NAME, SESSION_KEY)),
};

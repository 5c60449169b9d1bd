import { openDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { createPostgresSyncStore } from '../../src/db/postgresSyncStore';
import { createScratchDatabase } from './scratchDatabase';

/** The PostgreSQL sync store on a scratch database, without sign-in or HTTP. */
export async function openPostgresStore() {
  const scratchDatabase = await createScratchDatabase();
  await migrateDatabase(scratchDatabase.url);
  const database = openDatabase(scratchDatabase.url);

  return {
    database,
    store: createPostgresSyncStore(database),
    async createAccount(userId: string) {
      const account = { userId, email: `${userId}@example.com`, createdAt: new Date() };
      await database.insertInto('accounts').values(account).execute();
    },
    async close() {
      await database.destroy();
      await scratchDatabase.drop();
    },
  };
}

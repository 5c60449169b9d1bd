import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';

import * as initialSchema from './migrations/001-initial-schema';
import { CONNECTION_TIMEOUT_MS } from './pool';

const MIGRATIONS = { '001-initial-schema': initialSchema };

/** Safe in several replicas at once, because the migrator holds an advisory lock. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  // A pool of its own, so that the query timeout for requests does not apply to a long migration.
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };

  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}

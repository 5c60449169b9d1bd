import type { Clock } from '@tracker/core/library';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';

import { deleteExpiredRows } from './auth/deleteExpiredRows';
import { authenticateToken } from './auth/sessions';
import { createSignInService } from './auth/signInService';
import type { Config } from './config';
import { createServer, type ServerServices } from './createServer';
import { openDatabase, pingDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPostgresSyncStore } from './db/postgresSyncStore';
import type { Mailer } from './mail/mailer';
import { createSyncService } from './sync/syncService';

const CLEANUP_INTERVAL_MS = 10 * millisecondsInMinute;

interface PostgresServerOptions {
  config: ServerServices['config'] & Pick<Config, 'AUTH_SECRET' | 'DATABASE_URL'>;
  mailer: Mailer;
  clock: Clock;
  webDirectory: string | null;
}

/** Migrates the database and builds every service on it. Closing the server closes the pool. */
export async function createPostgresServer({
  config,
  mailer,
  clock,
  webDirectory,
}: PostgresServerOptions): Promise<FastifyInstance> {
  await migrateDatabase(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL);
  await deleteExpiredRows(database, clock.now());

  const server = await createServer({
    config,
    signIn: createSignInService({ database, mailer, clock, secret: config.AUTH_SECRET }),
    authenticateToken: (token) => authenticateToken(database, token, clock.now()),
    sync: createSyncService({ store: createPostgresSyncStore(database), clock }),
    checkHealth: () => pingDatabase(database),
    webDirectory,
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) => {
      server.log.warn({ err: error }, 'deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  return server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.destroy();
  });
}

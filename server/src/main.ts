// Compiles each schema on first use. It must run before the modules that define them.
import 'zod/compile';

import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

import { ConfigError, loadSettings, parseConfig } from './config';
import { createPostgresServer } from './createPostgresServer';
import { createSmtpMailer } from './mail/smtpMailer';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  const config = parseConfig(loadSettings());
  const server = await createPostgresServer({
    config,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: { now: Date.now },
    webDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  });

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer(server));
  await server.listen({ host: config.HOST, port: config.PORT });
}

/** Stops accepting connections, and lets the requests in flight finish. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('shutting down');
  setTimeout(() => {
    server.log.error(`requests were still in flight after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

try {
  await startServer();
} catch (error) {
  console.error('Cannot start the server:', error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

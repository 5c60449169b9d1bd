import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import {
  createPostgresServer,
  createSmtpMailer,
  loadSettings,
  type ServerServices,
} from '@tracker/server';
import getPort from 'get-port';

import { createMemoryServer } from './createMemoryServer';
import { startExpo } from './startExpo';
import { terminalMailer } from './terminalMailer';

const DEFAULT_API_PORT = 3000;
const DEFAULT_APP_PORT = 8081;

const {
  DATABASE_URL,
  SMTP_URL,
  MAIL_FROM = 'tracker@localhost',
  AUTH_SECRET = randomUUID(),
  HOST = '127.0.0.1',
  PORT = await getPort({ port: DEFAULT_API_PORT }),
  APP_PORT = await getPort({ port: DEFAULT_APP_PORT }),
  EXPO_PUBLIC_API_URL = `http://localhost:${PORT}`,
} = loadSettings();

const appUrl = `http://localhost:${APP_PORT}`;
const config: ServerServices['config'] = {
  CORS_ORIGINS: [appUrl, `http://127.0.0.1:${APP_PORT}`],
  LOG_LEVEL: 'warn',
  TRUSTED_PROXIES: [],
};

const server = DATABASE_URL
  ? await createPostgresServer({
      config: { ...config, DATABASE_URL, AUTH_SECRET },
      mailer: SMTP_URL ? createSmtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer,
      clock: { now: Date.now },
      webDirectory: null,
    })
  : await createMemoryServer(config);
await server.listen({ host: HOST, port: Number(PORT) });

console.log(`App: ${appUrl}\nAPI: ${EXPO_PUBLIC_API_URL}`);
if (!DATABASE_URL) {
  console.log(
    'DATABASE_URL is not set: any six digits sign in, and synced data is kept in memory.',
  );
} else if (!SMTP_URL) {
  console.log('SMTP_URL is not set: sign-in codes are printed here.');
}

const expo = startExpo(Number(APP_PORT), {
  EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_BACKEND: DATABASE_URL ? 'postgres' : 'memory',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

await once(expo, 'exit');
await server.close();
process.exitCode = expo.exitCode ?? 0;

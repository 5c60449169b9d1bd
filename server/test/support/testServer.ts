import { randomUUID } from 'node:crypto';

import type { Session } from '@tracker/core/sync';

import { createPostgresServer, type Mail, type ServerServices } from '../../src';
import { createScratchDatabase } from './scratchDatabase';
import { extractCode } from './smtpListener';

/** The real routes and services in this process, with a clock that the test sets. */
export async function startTestServer(
  options: Partial<ServerServices['config']> & { webDirectory?: string } = {},
) {
  const { webDirectory = null, ...config } = options;
  const database = await createScratchDatabase();
  const mails: Mail[] = [];
  let nowMs = Date.parse('2025-01-01T00:00:00Z');

  const server = await createPostgresServer({
    config: {
      DATABASE_URL: database.url,
      AUTH_SECRET: 'a-secret-that-only-tests-use',
      CORS_ORIGINS: [],
      TRUSTED_PROXIES: [],
      LOG_LEVEL: 'silent',
      ...config,
    },
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    clock: { now: () => nowMs },
    webDirectory,
  });

  function requestCode(email: string) {
    return server.inject({ method: 'POST', url: '/auth/code', body: { email } });
  }

  /** Requests a code for `email`, and reads it from the mail. */
  async function obtainCode(email: string) {
    await requestCode(email);
    return extractCode(mails.filter(({ to }) => to === email).at(-1)?.text);
  }

  function verifyCode(email: string, code: string) {
    return server.inject({ method: 'POST', url: '/auth/verify', body: { email, code } });
  }

  return {
    server,
    database,
    mails,
    requestCode,
    obtainCode,
    verifyCode,
    async signIn(email = createEmail()) {
      const session = (await verifyCode(email, await obtainCode(email))).json<Session>();
      return { ...session, headers: { authorization: `Bearer ${session.token}` } };
    },
    advanceClock(durationMs: number) {
      nowMs += durationMs;
    },
    async stop() {
      await server.close();
      await database.drop();
    },
  };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

import { randomUUID } from 'node:crypto';

import { GAME, unwrapResult } from '@tracker/server/testing';
import { afterAll, expect, test } from 'vitest';

import { createMemoryServer } from '../src/createMemoryServer';
import { createLocalAuthClient } from '../src/localAuth';

const authClient = createLocalAuthClient(randomUUID);
const server = await createMemoryServer({
  CORS_ORIGINS: [],
  LOG_LEVEL: 'silent',
  TRUSTED_PROXIES: [],
});
afterAll(() => server.close());

async function signIn(email: string) {
  const { token } = unwrapResult(await authClient.verifyCode(email, '123456'));
  return { authorization: `Bearer ${token}` };
}

test('local sign-ins with the same address share an account', async () => {
  const body = { changes: { games: [GAME] } };
  await server.inject({
    method: 'POST',
    url: '/sync',
    headers: await signIn('Ana@example.com'),
    body,
  });

  const reply = await server.inject({ url: '/sync', headers: await signIn('ana@example.com') });

  expect(reply.json().changes.games).toEqual([GAME]);
});

test('a local token stops working when its account is deleted', async () => {
  const headers = await signIn('ben@example.com');

  await server.inject({ method: 'DELETE', url: '/account', headers });

  expect((await server.inject({ url: '/sync', headers })).statusCode).toBe(401);
});

import { request } from 'node:http';

import { createHttpSyncTransport } from '@tracker/api';
import { flattenUnits } from '@tracker/core/model';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase, REFUSED_MAIL_DOMAIN, startBackend } from './support';
import { createEmail } from './support/testServer';
import { buildPlayUnit, buildPlayUnits, GAME } from './support/units';

const backend = await startBackend();
const transport = createHttpSyncTransport({ baseUrl: backend.url });
afterAll(backend.stop);

function requestCode(email: string) {
  return fetch(`${backend.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email }),
  });
}

test('the server refuses to start without a setting, and names it', async () => {
  await expect(backend.startReplica({ AUTH_SECRET: '' })).rejects.toThrow(
    'exited with code 1: Cannot start the server: AUTH_SECRET is not set',
  );
});

test('replicas that start together migrate an empty database once', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const settings = { DATABASE_URL: database.url };

  await Promise.all([backend.startReplica(settings), backend.startReplica(settings)]);

  expect(await database.runQuery('select name from kysely_migration')).toEqual([
    { name: '001-initial-schema' },
  ]);
});

test('the code is mailed from MAIL_FROM to that address alone', async () => {
  const email = createEmail();

  await requestCode(email);

  expect(backend.smtp.mails.at(-1)).toEqual({
    recipients: [email],
    content: expect.stringMatching(/From: Tracker <tracker@example\.com>.*code is \d{6}\s/s),
  });
});

test("a refused mail gets 503, and does not use up the address's five sends", async () => {
  for (let index = 0; index < 6; index++) {
    expect((await requestCode(`ana@${REFUSED_MAIL_DOMAIN}`)).status).toBe(503);
  }
});

test('a body far past the limit reaches the client as a 413, not a broken connection', async () => {
  const { token } = await backend.signIn(createEmail());
  const changes = { ...flattenUnits([]), games: [{ ...GAME, notes: 'x'.repeat(20_000_000) }] };

  expect(await transport.push(token, changes, null)).toEqual({
    ok: false,
    error: { kind: 'payload-too-large' },
  });
});

test('large pushes beyond the concurrency limit wait, and all succeed', async () => {
  const { token } = await backend.signIn(createEmail());
  const changes = flattenUnits(buildPlayUnits(200));

  const results = await Promise.all(
    Array.from({ length: 20 }, () => transport.push(token, changes, null)),
  );

  expect(results).toEqual(Array(20).fill({ ok: true, value: { accepted: 600, rejected: [] } }));
});

/** Sends the start of a large push, and drops the connection. */
function abandonUpload(token: string) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': 1_000_000,
  };
  return new Promise((resolve) => {
    const upload = request(`${backend.url}/sync`, { method: 'POST', headers });
    upload.on('error', resolve).write('{', () => upload.destroy());
  });
}

test('abandoned uploads do not count toward the concurrency limit', async () => {
  const { token } = await backend.signIn(createEmail());
  await Promise.all(Array.from({ length: 20 }, () => abandonUpload(token)));

  const result = await transport.push(token, flattenUnits(buildPlayUnits(200)), null);

  expect(result).toMatchObject({ ok: true });
});

test('the log is JSON lines without addresses, codes, tokens or records', async () => {
  const { email, token } = await backend.signIn(createEmail());
  const refusedEmail = `ben@${REFUSED_MAIL_DOMAIN}`;
  const notes = 'a private note';
  await requestCode(refusedEmail);
  await transport.push(token, flattenUnits([buildPlayUnit('play', { notes })]), null);
  await fetch(`${backend.url}/last-request?token=${token}`);

  const { outputLines } = backend.server;
  await expect.poll(() => outputLines.join(), { timeout: 30_000 }).toContain('/last-request');

  // Numbers are dropped, because a time or a pid can contain the code's digits by chance.
  const entries = outputLines.map((line) =>
    JSON.parse(line, (_key, value) => (typeof value === 'number' ? undefined : value)),
  );
  for (const secret of [email, refusedEmail, backend.smtp.readCode(email), token, notes]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});

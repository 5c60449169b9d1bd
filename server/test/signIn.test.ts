import { createHash } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { getClientNetwork } from '../src/auth/clientNetwork';
import { createEmail, getWrongCode, startTestServer } from './support/testServer';

const PROXY_ADDRESS = '192.0.2.1';

// Only the cleanup timer is faked.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const testServer = await startTestServer({ TRUSTED_PROXIES: [PROXY_ADDRESS] });
const { server, database, mails, advanceClock } = testServer;
const { requestCode, obtainCode, verifyCode, signIn } = testServer;
afterAll(testServer.stop);

let email: string;
beforeEach(() => {
  email = createEmail();
  advanceClock(millisecondsInDay);
});

async function submitWrongCodes(code: string, count: number) {
  for (let index = 0; index < count; index++) await verifyCode(email, getWrongCode(code));
}

async function getPullStatus({ headers }: { headers: Record<string, string> }) {
  return (await server.inject({ url: '/sync', headers })).statusCode;
}

describe('requesting a code', () => {
  test('the answer is the same whether or not the account exists', async () => {
    await signIn(email);

    expect(await requestCode(email)).toMatchObject({ statusCode: 204, body: '' });
    expect(await requestCode(createEmail())).toMatchObject({ statusCode: 204, body: '' });
  });

  test('the address is trimmed and lower-cased', async () => {
    await requestCode('  Ana@Example.COM ');

    expect(mails.at(-1)?.to).toBe('ana@example.com');
  });

  test.each([
    'ana@example.com, ben@example.com',
    'ana@example.com\r\nBcc: ben@example.com',
    'Ana <ana@example.com>',
    'ana',
  ])('%j is refused', async (address) => {
    expect((await requestCode(address)).statusCode).toBe(400);
  });

  test('the sixth send to an address waits until the first is an hour old', async () => {
    await requestCode(email);
    advanceClock(45 * millisecondsInMinute);
    for (let index = 0; index < 4; index++) await requestCode(email);

    expect(await requestCode(email)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '900' },
    });
    advanceClock(15 * millisecondsInMinute);
    expect((await requestCode(email)).statusCode).toBe(204);
  });

  test('an IP address gets 100 sends an hour, and only a trusted proxy can name another', async () => {
    const clientAddress = '198.51.100.7';
    async function requestFrom(remoteAddress: string, forwardedAddress: string) {
      const reply = await server.inject({
        method: 'POST',
        url: '/auth/code',
        body: { email: createEmail() },
        headers: { 'x-forwarded-for': forwardedAddress },
        remoteAddress,
      });
      return reply.statusCode;
    }

    for (let index = 0; index < 100; index++) {
      expect(await requestFrom(clientAddress, `203.0.113.${index}`)).toBe(204);
    }

    expect(await requestFrom(clientAddress, '203.0.113.200')).toBe(429);
    expect(await requestFrom(PROXY_ADDRESS, clientAddress)).toBe(429);
    expect(await requestFrom(PROXY_ADDRESS, '203.0.113.200')).toBe(204);
  });

  test('IPv6 addresses count as one client within a /64', () => {
    expect(getClientNetwork('2001:db8:0:1::1')).toBe(getClientNetwork('2001:db8:0:1:ffff::2'));
    expect(getClientNetwork('2001:db8:0:1::1')).not.toBe(getClientNetwork('2001:db8:0:2::1'));
  });

  test('an IPv4-mapped address counts as its IPv4 address', () => {
    expect(getClientNetwork('::ffff:198.51.100.7')).toBe('198.51.100.7');
  });
});

describe('verifying a code', () => {
  test('a second sign-in reaches the same account with a new token', async () => {
    const first = await signIn(email);
    const second = await signIn(email);

    expect(second).toMatchObject({ userId: first.userId, email });
    expect(second.token).not.toBe(first.token);
  });

  test.each([
    [10 * millisecondsInMinute - 1, 200],
    [10 * millisecondsInMinute, 400],
  ])('a code that is %i ms old gets %i', async (ageMs, statusCode) => {
    const code = await obtainCode(email);
    advanceClock(ageMs);

    expect((await verifyCode(email, code)).statusCode).toBe(statusCode);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('the right code after %i wrong ones gets %i', async (failureCount, statusCode) => {
    const code = await obtainCode(email);
    await submitWrongCodes(code, failureCount);

    expect((await verifyCode(email, code)).statusCode).toBe(statusCode);
  });

  test('a code does not work for another address', async () => {
    const code = await obtainCode(email);

    expect((await verifyCode(createEmail(), code)).statusCode).toBe(400);
  });

  test('20 failures across codes block the address for a day', async () => {
    for (let index = 0; index < 4; index++) await submitWrongCodes(await obtainCode(email), 5);

    advanceClock(23 * millisecondsInHour);
    expect((await verifyCode(email, await obtainCode(email))).statusCode).toBe(429);
    advanceClock(millisecondsInHour);
    expect((await verifyCode(email, await obtainCode(email))).statusCode).toBe(200);
  });
});

describe('a session', () => {
  test('is stored as the SHA-256 of a 256-bit token', async () => {
    const { token, userId } = await signIn();

    const rows = await database.runQuery('select "tokenHash" from sessions where "userId" = $1', [
      userId,
    ]);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(rows).toEqual([{ tokenHash: createHash('sha256').update(token).digest() }]);
  });

  test("ends at sign-out, without ending the account's other sessions", async () => {
    const phone = await signIn(email);
    const tablet = await signIn(email);

    await server.inject({ method: 'POST', url: '/auth/sign-out', headers: phone.headers });

    expect(await getPullStatus(phone)).toBe(401);
    expect(await getPullStatus(tablet)).toBe(200);
  });

  test('ends after 90 idle days', async () => {
    const session = await signIn();
    advanceClock(90 * millisecondsInDay);

    expect(await getPullStatus(session)).toBe(401);
  });

  test('is extended by use, for at most a year', async () => {
    const session = await signIn();

    const statusCodes = [];
    for (const dayCount of [89, 89, 89, 89, 8, 1]) {
      advanceClock(dayCount * millisecondsInDay);
      statusCodes.push(await getPullStatus(session));
    }

    expect(statusCodes).toEqual([200, 200, 200, 200, 200, 401]);
  });
});

test('the cleanup deletes expired codes, sessions and counts, and keeps live sessions', async () => {
  await signIn();
  await requestCode(email);
  advanceClock(90 * millisecondsInDay);
  await signIn();
  advanceClock(millisecondsInDay);

  vi.runOnlyPendingTimers();

  const countRows = () =>
    database.runQuery(`select
      (select count(*)::int from sessions) as sessions,
      (select count(*)::int from "signInCodes") as codes,
      (select count(*)::int from "rateLimits") as limits`);
  await expect.poll(countRows, { timeout: 30_000 }).toEqual([{ sessions: 1, codes: 0, limits: 0 }]);
});

import { createHttpAuthClient, createHttpSyncTransport } from '@tracker/api';
import { flattenUnits } from '@tracker/core/model';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { type ServerProcess, startBackend, unwrapResult } from './support';
import { startDatabaseProxy } from './support/databaseProxy';
import { BLOCKED_QUERIES, pausePushes, waitForBlockedQueries } from './support/tableLock';
import { createEmail, getWrongCode } from './support/testServer';
import { buildPlayUnit } from './support/units';

const UNAVAILABLE = { ok: false, error: { kind: 'http-error', status: 503 } };

const backend = await startBackend();
const { database, server: firstServer } = backend;
const secondServer = await backend.startReplica();
afterAll(backend.stop);

let email: string;
let token: string;
let userId: string;
beforeEach(async () => {
  ({ email, token, userId } = await backend.signIn(createEmail()));
});

function createTransport({ url }: ServerProcess) {
  return createHttpSyncTransport({ baseUrl: url });
}

function pushPlay(server: ServerProcess, notes: string) {
  return createTransport(server).push(token, flattenUnits([buildPlayUnit(notes, { notes })]), null);
}

async function pullNotes(server: ServerProcess, since: string | null = null) {
  const { changes, serverTime } = unwrapResult(await createTransport(server).pull(token, since));
  return { notes: changes.plays.map((play) => play.notes), serverTime };
}

describe('sign-in across two processes', () => {
  async function obtainCode() {
    await createHttpAuthClient({ baseUrl: firstServer.url }).requestCode(email);
    return backend.smtp.readCode(email);
  }

  async function countParallelSuccesses(code: string) {
    const requests = [firstServer, secondServer].flatMap(({ url }) =>
      Array.from({ length: 15 }, () =>
        createHttpAuthClient({ baseUrl: url }).verifyCode(email, code),
      ),
    );
    return (await Promise.all(requests)).filter(({ ok }) => ok).length;
  }

  test('30 parallel guesses get five tries in all', async () => {
    const code = await obtainCode();

    await countParallelSuccesses(getWrongCode(code));

    const query = 'select "failureCount" from "signInCodes" where email = $1';
    expect(await database.runQuery(query, [email])).toEqual([{ failureCount: 5 }]);
    expect(await countParallelSuccesses(code)).toBe(0);
    // Had 20 or more guesses been compared, the address would now be blocked for a day.
    expect(await countParallelSuccesses(await obtainCode())).toBe(1);
  });

  test('a code works once among 30 parallel uses', async () => {
    expect(await countParallelSuccesses(await obtainCode())).toBe(1);
  });
});

describe('a slow push', () => {
  test('is not missed by a pull that runs before it commits', async () => {
    await pushPlay(firstServer, 'earlier');
    const resumePushes = await pausePushes(database);
    const slowPush = pushPlay(firstServer, 'slow');
    await waitForBlockedQueries(database, 1);
    // A tombstone has no participants, so only the account's lock keeps it from committing first.
    const tombstone = buildPlayUnit('deleted', { deletedAt: '2024-01-01T00:00:00Z' });
    const fastPush = createTransport(secondServer).push(token, flattenUnits([tombstone]), null);
    await waitForBlockedQueries(database, 2);

    const firstPull = await pullNotes(secondServer);
    await resumePushes();
    await Promise.all([slowPush, fastPush]);
    const secondPull = await pullNotes(secondServer, firstPull.serverTime);

    expect(firstPull.notes).toEqual(['earlier']);
    expect(secondPull.notes).toEqual(['slow', null]);
  });

  test('cannot bring back an account that is deleted meanwhile', async () => {
    const resumePushes = await pausePushes(database);
    const slowPush = pushPlay(firstServer, 'slow');
    await waitForBlockedQueries(database, 1);
    const deletion = createTransport(secondServer).deleteAccount(token);
    await waitForBlockedQueries(database, 2);
    const queuedPush = pushPlay(firstServer, 'queued');
    await waitForBlockedQueries(database, 3);

    await resumePushes();
    await Promise.all([slowPush, queuedPush]);

    expect(await deletion).toMatchObject({ ok: true });
    expect(await database.runQuery('select id from plays where "userId" = $1', [userId])).toEqual(
      [],
    );
  });
});

describe('a push that is interrupted', () => {
  /** Leaves one play acknowledged and another in the middle of its transaction. */
  async function beginPush(server: ServerProcess) {
    unwrapResult(await pushPlay(server, 'acknowledged'));
    const resumePushes = await pausePushes(database);
    const result = pushPlay(server, 'interrupted');
    await waitForBlockedQueries(database, 1);
    return { result, resumePushes };
  }

  async function expectCleanRetry(server: ServerProcess) {
    expect((await pullNotes(server)).notes).toEqual(['acknowledged']);
    await pushPlay(server, 'interrupted');
    expect((await pullNotes(server)).notes).toEqual(['acknowledged', 'interrupted']);
  }

  test('by SIGKILL stores nothing, and succeeds on another replica', async () => {
    const server = await backend.startReplica();
    const { result, resumePushes } = await beginPush(server);

    await server.stop('SIGKILL');
    await resumePushes();

    expect(await result).toEqual({ ok: false, error: { kind: 'network-error' } });
    await expectCleanRetry(secondServer);
  });

  test('by SIGTERM is acknowledged before the process exits', async () => {
    const server = await backend.startReplica();
    const { result, resumePushes } = await beginPush(server);

    const exitCode = server.stop('SIGTERM');
    await expect
      .poll(() => server.outputLines.join(), { timeout: 30_000 })
      .toContain('shutting down');
    await resumePushes();

    expect(await result).toMatchObject({ ok: true });
    expect(await exitCode).toBe(0);
  });

  test('by a PostgreSQL shutdown gets 503, and succeeds with the same token', async () => {
    const { result, resumePushes } = await beginPush(firstServer);

    await database.runQuery(`select pg_terminate_backend(pid) from ${BLOCKED_QUERIES}`);

    expect(await result).toEqual(UNAVAILABLE);
    await resumePushes();
    await expectCleanRetry(firstServer);
  });

  test('by a database outage gets 503, as does every request until the outage ends', async () => {
    const proxy = await startDatabaseProxy(database.url);
    onTestFinished(proxy.stop);
    const server = await backend.startReplica({ DATABASE_URL: proxy.url });
    const { result, resumePushes } = await beginPush(server);

    proxy.beginOutage();

    expect(await result).toEqual(UNAVAILABLE);
    expect(await createTransport(server).pull(token, null)).toEqual(UNAVAILABLE);
    expect((await fetch(`${server.url}/health`)).status).toBe(503);

    proxy.endOutage();
    await resumePushes();

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    await expectCleanRetry(server);
  });
});

import { gunzipSync } from 'node:zlib';

import { createUnit, flattenUnits } from '@tracker/core/model';
import { buildExpansion, buildPlayer } from '@tracker/core/testing';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer } from './support/testServer';
import { buildPlayUnit, buildPlayUnits, buildRawChanges, GAME } from './support/units';

const { server, database, signIn, requestCode, stop } = await startTestServer();
afterAll(stop);

let session: Awaited<ReturnType<typeof signIn>>;
beforeEach(async () => {
  session = await signIn();
});

function pushChanges(changes: object, { headers } = session) {
  return server.inject({ method: 'POST', url: '/sync', headers, body: { changes } });
}

async function pullPage({ headers } = session) {
  return (await server.inject({ url: '/sync', headers })).json();
}

test('a record with only its required fields is accepted', async () => {
  const game = {
    id: '6f1c2a34-5b67-4c89-9d01-23456789abcd',
    name: 'River Trade',
    scoringMode: 'highest',
    status: 'owned',
    updatedAt: '2024-05-02T19:10:00Z',
    deletedAt: null,
  };

  const reply = await pushChanges({ games: [game] });

  expect(reply.body).toBe('{"accepted":1}');
  expect((await pullPage()).changes.games).toMatchObject([
    { ...game, updatedAt: '2024-05-02T19:10:00.000Z' },
  ]);
});

test.each([
  ['notes', 'a NUL \u0000'],
  ['location', 'half a surrogate pair \ud83c'],
  ['playedAt', '2024-02-30T12:00:00Z'],
  ['durationMin', 2 ** 31],
])('one play among 50 with %s = %j is named, and 49 are stored', async (field, value) => {
  const changes = buildRawChanges(buildPlayUnits(50));
  const invalidPlay = Object.assign(changes.plays[17] ?? {}, { [field]: value });

  const reply = await pushChanges(changes);

  expect(reply.json()).toEqual({
    accepted: 49 * 3,
    rejected: [{ table: 'plays', id: invalidPlay.id, reason: expect.stringContaining(field) }],
  });
  expect((await pullPage()).changes.plays).toHaveLength(49);
});

test('an id that occurs twice in a batch is rejected, whatever its case', async () => {
  const reply = await pushChanges({ games: [GAME, { ...GAME, id: GAME.id.toUpperCase() }] });

  expect(reply.json()).toMatchObject({ accepted: 0, rejected: [{ id: GAME.id }] });
});

test('a userId in a row does not choose the account', async () => {
  const other = await signIn();

  await pushChanges({ games: [{ ...GAME, userId: other.userId }] });

  expect((await pullPage(other)).changes.games).toEqual([]);
  expect((await pullPage()).changes.games).toEqual([GAME]);
});

describe('a push with since', () => {
  async function pushPlaysSince(since: string) {
    const { headers } = session;
    const body = { changes: flattenUnits(buildPlayUnits(2)), since };
    return (await server.inject({ method: 'POST', url: '/sync', headers, body })).json();
  }

  test('from an up-to-date device gets the serverTime past its own units', async () => {
    const { serverTime } = await pullPage();

    const receipt = await pushPlaysSince(serverTime);

    expect(receipt.serverTime).toBe((await pullPage()).serverTime);
  });

  test('from a device that is behind gets the cursors around it, and no serverTime', async () => {
    const { serverTime: staleCursor } = await pullPage();
    await pushChanges({ games: [GAME] });
    const { serverTime: before } = await pullPage();

    const receipt = await pushPlaysSince(staleCursor);

    const { serverTime: after } = await pullPage();
    expect(receipt).toEqual({ accepted: 6, cursors: { before, after } });
  });
});

test.each([
  ['GET', '/sync'],
  ['POST', '/sync'],
  ['DELETE', '/account'],
] as const)('%s %s needs a known token', async (method, url) => {
  const headers = { authorization: 'Bearer unknown' };

  expect((await server.inject({ method, url })).statusCode).toBe(401);
  expect((await server.inject({ method, url, headers })).statusCode).toBe(401);
});

test.each(['yesterday', '', '2024-02-30T00:00:00Z'])('since = %j gets 400', async (since) => {
  const reply = await server.inject({ url: '/sync', query: { since }, headers: session.headers });

  expect(reply.statusCode).toBe(400);
});

test.each([
  { limit: '2', unitCount: 2 },
  { limit: '5000', unitCount: 1000 },
])('limit = $limit gives a page of $unitCount units', async ({ limit, unitCount }) => {
  await pushChanges(flattenUnits(buildPlayUnits(unitCount + 1)));

  const reply = await server.inject({ url: '/sync', query: { limit }, headers: session.headers });

  expect(reply.json().changes.plays).toHaveLength(unitCount);
  expect(reply.json().hasMore).toBe(true);
});

test('only a page that has more after it repeats its serverTime in Next-Cursor', async () => {
  await pushChanges(flattenUnits(buildPlayUnits(2)));

  const partialReply = await server.inject({ url: '/sync?limit=1', headers: session.headers });
  const wholeReply = await server.inject({ url: '/sync', headers: session.headers });

  expect(partialReply.headers['next-cursor']).toBe(partialReply.json().serverTime);
  expect(wholeReply.headers).not.toHaveProperty('next-cursor');
});

test.each(['0', '1.5', 'all', ''])('limit = %j gets 400', async (limit) => {
  const reply = await server.inject({ url: '/sync', query: { limit }, headers: session.headers });

  expect(reply.statusCode).toBe(400);
});

test('a push of more than 10,000 rows gets 413 before its rows are validated', async () => {
  const reply = await pushChanges({ games: Array(10_001).fill(0) });

  expect(reply).toMatchObject({ statusCode: 413, body: expect.stringContaining('10000') });
});

/** Each play has 20,000 invalid scores, in arrays that are within their length limits. */
function buildPlaysWithInvalidScores(playCount: number) {
  const scoreSheet = Array(200).fill({ label: 'Round', scores: Array(100).fill('x') });
  const changes = buildRawChanges(buildPlayUnits(playCount));
  return { ...changes, plays: changes.plays.map((play) => ({ ...play, scoreSheet })) };
}

test('validation stops with 413 after 10,000 invalid values', async () => {
  const reply = await pushChanges(buildPlaysWithInvalidScores(20));

  expect(reply).toMatchObject({ statusCode: 413, body: expect.stringContaining('invalid values') });
});

test('a single unit is named however many invalid values it has', async () => {
  const reply = await pushChanges(buildPlaysWithInvalidScores(1));

  expect(reply.json().rejected).toMatchObject([{ reason: expect.stringContaining('scoreSheet') }]);
});

test('a page is compressed for a client that accepts gzip', async () => {
  await pushChanges(flattenUnits(buildPlayUnits(20)));

  const headers = { ...session.headers, 'accept-encoding': 'gzip' };
  const reply = await server.inject({ url: '/sync', headers });

  expect(JSON.parse(gunzipSync(reply.rawPayload).toString())).toEqual(await pullPage());
});

test('a request without a body may still declare a JSON content type', async () => {
  const headers = { ...session.headers, 'content-type': 'application/json' };

  expect((await server.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(
    204,
  );
});

test('a page may not be cached', async () => {
  const reply = await server.inject({ url: '/sync', headers: session.headers });

  expect(reply.headers['cache-control']).toBe('no-store');
});

test('deleting an account leaves its id and address in no table', async () => {
  const expansion = buildExpansion('Harbours', GAME);
  await pushChanges(
    flattenUnits([
      createUnit('games', GAME),
      createUnit('expansions', expansion),
      createUnit('players', buildPlayer('Ana')),
      buildPlayUnit('play', { expansionIds: [expansion.id] }),
    ]),
  );
  await requestCode(session.email);
  const listTablesWithAccount = () =>
    database.runQuery(
      `with tables as materialized (select relname from pg_stat_user_tables)
       select relname from tables
       where query_to_xml(format('table %I', relname), false, false, '')::text like any($1)`,
      [[`%${session.userId}%`, `%${session.email}%`]],
    );
  expect(await listTablesWithAccount()).toHaveLength(9);

  const reply = await server.inject({
    method: 'DELETE',
    url: '/account',
    headers: session.headers,
  });

  expect(reply.statusCode).toBe(204);
  expect(await listTablesWithAccount()).toEqual([]);
});

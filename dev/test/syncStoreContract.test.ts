import { randomUUID } from 'node:crypto';

import {
  createUnit,
  EMPTY_DIGEST,
  flattenUnits,
  type Unit,
  updateDigest,
} from '@tracker/core/model';
import { buildExpansion, buildGame, buildPlayer, createTestId } from '@tracker/core/testing';
import { createSyncService } from '@tracker/server/sync';
import {
  buildPlayUnit,
  buildPlayUnits,
  buildRawChanges,
  GAME,
  openPostgresStore,
} from '@tracker/server/testing';
import { afterAll, assert, beforeEach, describe, expect, test } from 'vitest';

import { createMemorySyncStore } from '../src/memorySyncStore';

const NOW = '2025-06-01T00:00:00.000Z';
const EARLIER = '2023-01-01T00:00:00.000Z';
const LATER = '2024-06-01T00:00:00.123Z';
const PAGE_LIMITS = { maxUnitCount: 5, maxByteCount: 8000 };

const memoryStore = createMemorySyncStore();
const postgres = await openPostgresStore();
afterAll(postgres.close);

describe.each([
  { name: 'in-memory', store: memoryStore, createAccount: memoryStore.createAccount },
  { name: 'PostgreSQL', ...postgres },
])('the $name store', ({ store, createAccount }) => {
  let nowMs: number;
  let userId: string;
  const sync = createSyncService({ store, clock: { now: () => nowMs }, pageLimits: PAGE_LIMITS });

  beforeEach(async () => {
    nowMs = Date.parse(NOW);
    userId = randomUUID();
    await createAccount(userId);
  });

  function pushUnits(units: Unit[]) {
    return sync.push(userId, buildRawChanges(units), null);
  }

  async function pullPage(since: string | null = null) {
    const page = await sync.pull(userId, since);
    assert(page);
    return page;
  }

  async function pullPages() {
    let page = await pullPage();
    const pages = [page];
    while (page.hasMore) {
      page = await pullPage(page.serverTime);
      pages.push(page);
    }
    return pages;
  }

  test('an empty account returns six empty arrays', async () => {
    expect(await pullPage()).toEqual({
      changes: flattenUnits([]),
      serverTime: '1970-01-01T00:00:00.000Z',
      hasMore: false,
      digest: EMPTY_DIGEST,
    });
  });

  test('every field comes back as it was sent, with children in their order', async () => {
    const text = `Orléans 🎲 "a", 'b' \\ {NULL} \n $1`;
    const [firstId, secondId] = [createTestId('a'), createTestId('b')].sort().reverse();
    const common = {
      sourceIds: ['bgg:1', text],
      createdAt: EARLIER,
      updatedAt: LATER,
      notes: text,
    };
    const units = [
      createUnit(
        'games',
        buildGame(text, {
          ...common,
          minPlayers: 1,
          maxPlayers: 2 ** 31 - 1,
          playTimeMin: 90,
          acquiredOn: '2024-02-29',
          pricePaid: '49.90',
          coverUrl: 'https://cf.geekdo-images.com/cover.jpg',
          scoreSheetRows: [text, ''],
          mergedInto: firstId,
          deletedAt: LATER,
        }),
      ),
      createUnit(
        'expansions',
        buildExpansion('NULL', GAME, { ...common, acquiredOn: '1999-12-31' }),
      ),
      createUnit(
        'players',
        buildPlayer(text, { ...common, isMe: true, archived: true, mergedInto: firstId }),
      ),
      buildPlayUnit(
        'play',
        {
          ...common,
          playedAt: '1900-01-01T00:00:00.001Z',
          durationMin: 45,
          location: text,
          scoringMode: 'coop',
          coopResult: 'win',
          variant: '',
          resultIgnored: true,
          scoreSheet: [{ label: text, scores: ['1.5', null] }],
          expansionIds: [firstId, secondId],
        },
        [
          { id: firstId, playerId: firstId, score: '-64.50', isWinner: true, team: text, rank: 1 },
          { id: secondId, firstPlay: true, place: 2, role: text, startPlayer: true },
        ],
      ),
    ];

    expect(await pushUnits(units)).toEqual({ accepted: 8, rejected: [] });
    expect((await pullPage()).changes).toEqual(flattenUnits(units));
  });

  test('a later version replaces the play and its children', async () => {
    const edited = buildPlayUnit('play', { updatedAt: LATER }, [{ score: '7' }]);
    await pushUnits([buildPlayUnit('play', { expansionIds: [GAME.id] })]);

    await pushUnits([edited]);

    expect((await pullPage()).changes).toEqual(flattenUnits([edited]));
  });

  test.each([EARLIER, LATER])(
    'a version from %s that is not later is accepted and changes nothing',
    async (updatedAt) => {
      await pushUnits([buildPlayUnit('play', { updatedAt: LATER })]);
      const pageBefore = await pullPage();

      const receipt = await pushUnits([buildPlayUnit('play', { updatedAt, notes: 'stale' })]);

      expect(receipt).toEqual({ accepted: 3, rejected: [] });
      expect(await pullPage()).toEqual(pageBefore);
    },
  );

  test('versions are compared as instants, not as strings', async () => {
    await pushUnits([createUnit('games', GAME)]);
    const games = [{ ...GAME, name: 'Stale', updatedAt: '2024-01-01T01:00:00+02:00' }];

    await sync.push(userId, { ...buildRawChanges([]), games }, null);

    expect((await pullPage()).changes.games).toEqual([GAME]);
  });

  test('a late push of an old play comes after the cursor, even if the clock went back', async () => {
    const offlinePlay = buildPlayUnit('offline', { updatedAt: EARLIER });
    await pushUnits([buildPlayUnit('online')]);
    const { serverTime } = await pullPage();
    nowMs -= 60_000;

    await pushUnits([offlinePlay]);

    expect((await pullPage(serverTime)).changes).toEqual(flattenUnits([offlinePlay]));
  });

  test.each([NOW, '2030-01-01T00:00:00.000Z'])(
    "an empty pull since %s returns the account's last stamp",
    async (since) => {
      await pushUnits([buildPlayUnit('play')]);
      nowMs += 60_000;

      expect(await pullPage(since)).toMatchObject({ changes: { plays: [] }, serverTime: NOW });
    },
  );

  test('pages hold whole units in stamp order, and only the last has a digest', async () => {
    const units = [...buildPlayUnits(7), createUnit('games', GAME)];
    for (const unit of units) await pushUnits([unit]);

    const pages = await pullPages();

    expect(pages.map(({ changes }) => changes)).toEqual([
      flattenUnits(units.slice(0, 5)),
      flattenUnits(units.slice(5)),
    ]);
    expect(pages.map(({ digest }) => digest?.count)).toEqual([undefined, 8]);
  });

  test('a page is bounded in bytes, but always holds one unit', async () => {
    const noteLengths = [3000, 3000, 3000, 10_000];
    await pushUnits(
      noteLengths.map((length, index) =>
        buildPlayUnit(`play ${index}`, { notes: 'x'.repeat(length) }),
      ),
    );

    const pages = await pullPages();

    expect(pages.map(({ changes }) => changes.plays.length)).toEqual([2, 1, 1]);
  });

  test('a deleted play keeps no notes, location or children', async () => {
    const content = { notes: 'private', location: 'Home', expansionIds: [GAME.id] };
    await pushUnits([buildPlayUnit('play', content)]);

    await pushUnits([buildPlayUnit('play', { ...content, updatedAt: LATER, deletedAt: LATER })]);

    expect((await pullPage()).changes).toMatchObject({
      plays: [{ deletedAt: LATER, notes: null, location: null }],
      participants: [],
      playExpansions: [],
    });
  });

  test('the digest covers the current version of each unit', async () => {
    const current = [buildPlayUnit('a', { updatedAt: LATER }), buildPlayUnit('b')];
    await pushUnits([buildPlayUnit('a'), buildPlayUnit('b')]);

    await pushUnits(current);

    expect((await pullPage()).digest).toEqual(
      current.reduce((digest, { record }) => updateDigest(digest, null, record), EMPTY_DIGEST),
    );
  });

  test('parallel pushes lose no unit', async () => {
    await Promise.all(buildPlayUnits(12).map((unit) => pushUnits([unit])));

    const pages = await pullPages();

    expect(pages.flatMap(({ changes }) => changes.plays)).toHaveLength(12);
    expect(pages.at(-1)?.digest?.count).toBe(12);
  });

  test('a read does not see a push that commits during it', async () => {
    const original = buildPlayUnit('play');
    await pushUnits([original]);

    const changes = await store.readAccount(userId, async (account) => {
      await pushUnits([buildPlayUnit('play', { updatedAt: LATER })]);
      return account.readChanges({ after: 0, through: account.state.lastStamp });
    });

    expect(changes).toEqual(flattenUnits([original]));
  });

  test('a write that fails changes nothing', async () => {
    await pushUnits([createUnit('games', GAME)]);

    const write = store.writeAccount(userId, async (account) => {
      await account.deleteUnits([{ table: 'games', id: GAME.id }]);
      throw new Error('Simulated failure');
    });

    await expect(write).rejects.toThrow('Simulated failure');
    expect((await pullPage()).changes.games).toEqual([GAME]);
  });

  test('writing and deleting another account with the same ids leaves this one alone', async () => {
    const otherUserId = randomUUID();
    await createAccount(otherUserId);
    await pushUnits([buildPlayUnit('play', { expansionIds: [GAME.id] })]);
    const pageBefore = await pullPage();

    for (const updatedAt of [EARLIER, LATER]) {
      const play = buildPlayUnit('play', { updatedAt, expansionIds: [GAME.id] });
      await sync.push(otherUserId, buildRawChanges([play]), null);
      expect(await pullPage()).toEqual(pageBefore);
    }
    await sync.deleteAccount(otherUserId);

    expect(await pullPage()).toEqual(pageBefore);
  });

  test('a deleted account accepts no push or pull', async () => {
    await sync.deleteAccount(userId);

    expect(await pushUnits(buildPlayUnits(1))).toBeNull();
    expect(await sync.pull(userId, null)).toBeNull();
  });
});

import { describe, expect, test } from 'vitest';

import { EMPTY_DIGEST, updateDigest } from '../../src/model';
import {
  buildFailure,
  buildGuestPlay,
  buildGuestPlays,
  buildPage,
  buildReceipt,
  CURSOR,
  GAME,
  NEXT_CURSOR,
  signInAndSync,
  startEngine,
  startSyncedEngine,
  waitForIdle,
} from './harness';

const EARLIER = '2024-01-01T00:00:00.000Z';
const LOCAL_TIME = '2024-01-02T00:00:00.000Z';
const LATER = '2024-01-03T00:00:00.000Z';
const PLAY = buildGuestPlay('play', { notes: 'local', updatedAt: LOCAL_TIME });

function buildPageWithPlay(updatedAt: string) {
  return buildPage({ plays: [{ ...PLAY, notes: 'server', updatedAt }] });
}

describe('applying a page', () => {
  test.each([
    { age: 'an earlier', updatedAt: EARLIER, winner: 'local', pendingCount: 1 },
    { age: 'an equally old', updatedAt: LOCAL_TIME, winner: 'server', pendingCount: 0 },
    { age: 'a later', updatedAt: LATER, winner: 'server', pendingCount: 0 },
  ])('a pending play against $age server version: $winner wins', async (scenario) => {
    const { library, engine, transport } = await startEngine({ plays: [PLAY] });
    const rejected = [{ table: 'plays', id: PLAY.id, reason: 'invalid' } as const];
    transport.push.mockResolvedValueOnce(buildReceipt({ rejected }));
    await signInAndSync(engine);
    transport.pull.mockResolvedValueOnce(buildPageWithPlay(scenario.updatedAt));

    await engine.sync();

    expect(library.getState().plays.get(PLAY.id)?.notes).toBe(scenario.winner);
    expect(engine.getStatus().pendingCount).toBe(scenario.pendingCount);
  });

  test('a pulled play keeps its timestamp and is not pushed back', async () => {
    const { library, engine, transport } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValueOnce(buildPageWithPlay(LATER));

    await engine.sync();

    expect(library.getState().plays.get(PLAY.id)?.updatedAt).toBe(LATER);
    expect(transport.push).not.toHaveBeenCalled();
  });

  test('an acknowledged play is pushed again if the server returns an earlier version', async () => {
    const { engine, transport } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValueOnce(buildPageWithPlay(EARLIER));

    await engine.sync();

    expect(transport.push.mock.lastCall?.[1].plays).toMatchObject([{ notes: 'local' }]);
  });

  test("a pulled game keeps the device's cover", async () => {
    const { library, engine, transport } = await startSyncedEngine({ games: [GAME] });
    await library.transact(({ draft }) => void draft.covers.set(GAME.id, 'cover-key'));
    transport.pull.mockResolvedValueOnce(buildPage({ games: [{ ...GAME, updatedAt: LATER }] }));

    await engine.sync();

    expect(library.getState().covers.get(GAME.id)).toBe('cover-key');
  });
});

describe('pages that are small against the library', () => {
  const FIRST_PAGE = buildPage(
    { plays: [{ ...PLAY, notes: 'first page', updatedAt: LATER }] },
    { serverTime: NEXT_CURSOR, hasMore: true },
  );

  function startWithLargeLibrary() {
    return startSyncedEngine({ plays: [PLAY, ...buildGuestPlays(30)] });
  }

  test('are applied in one write, in which the later page wins', async () => {
    const { library, engine, transport } = await startWithLargeLibrary();
    const secondPage = buildPageWithPlay('2024-01-04T00:00:00.000Z');
    transport.pull.mockResolvedValueOnce(FIRST_PAGE).mockResolvedValueOnce(secondPage);
    const publishedNotes = new Set<unknown>();
    library.subscribe(({ state }) => publishedNotes.add(state.plays.get(PLAY.id)?.notes));

    await engine.sync();

    expect([...publishedNotes]).toEqual(['server']);
  });

  test('are applied with their cursor when a later page fails', async () => {
    const { library, engine, transport } = await startWithLargeLibrary();
    transport.pull.mockResolvedValueOnce(FIRST_PAGE).mockResolvedValueOnce(buildFailure());

    await engine.sync();

    expect(library.getState().plays.get(PLAY.id)?.notes).toBe('first page');
    expect(library.getState().syncState.lastPulledAt).toBe(NEXT_CURSOR);
  });
});

describe('the cursor', () => {
  test('an interrupted download resumes after its last applied page', async () => {
    const { engine, transport } = await startSyncedEngine();
    transport.pull
      .mockResolvedValueOnce(
        buildPage({ plays: [PLAY] }, { serverTime: NEXT_CURSOR, hasMore: true }),
      )
      .mockResolvedValueOnce(buildFailure());
    await engine.sync();

    await engine.sync();

    const cursors = transport.pull.mock.calls.map(([, since]) => since);
    expect(cursors).toEqual([CURSOR, NEXT_CURSOR, NEXT_CURSOR]);
  });

  test('a page that was requested early is dropped if the page before it is lost', async () => {
    const { library, engine, transport } = await startSyncedEngine();
    transport.pull
      .mockImplementationOnce(async (_token, _since, _limit, onNextCursor) => {
        onNextCursor?.(NEXT_CURSOR);
        return buildFailure();
      })
      .mockResolvedValueOnce(buildPage({ plays: [PLAY] }, { serverTime: NEXT_CURSOR }));

    await engine.sync();

    expect(transport.pull.mock.calls.map(([, since]) => since)).toEqual([CURSOR, NEXT_CURSOR]);
    expect(library.getState().syncState.lastPulledAt).toBe(CURSOR);
  });

  test('after a timeout, one page downloads at a time', async () => {
    const { engine, transport } = await startSyncedEngine();
    transport.pull.mockResolvedValueOnce(buildFailure({ kind: 'timeout' }));
    await engine.sync();
    transport.pull.mockClear().mockImplementationOnce((_token, _since, _limit, onNextCursor) => {
      onNextCursor?.(NEXT_CURSOR);
      return new Promise(() => {});
    });

    void engine.sync();
    await waitForIdle();

    expect(transport.pull).toHaveBeenCalledOnce();
  });

  test('after a timeout, pages hold 100 units until a sync succeeds', async () => {
    const { engine, transport } = await startSyncedEngine();
    transport.pull
      .mockResolvedValueOnce(buildFailure({ kind: 'timeout' }))
      .mockResolvedValueOnce(buildFailure({ kind: 'network-error' }));

    for (let attempt = 0; attempt < 4; attempt++) await engine.sync();

    const limits = transport.pull.mock.calls.map(([, , limit]) => limit);
    expect(limits).toEqual([undefined, 100, 100, undefined]);
  });

  test('a page that cannot be stored does not move the cursor', async () => {
    const { library, engine, transport, storage } = await startSyncedEngine();
    transport.pull.mockResolvedValueOnce(buildPage({ plays: [PLAY] }, { serverTime: NEXT_CURSOR }));
    storage.writeError = new Error('Quota exceeded');

    await engine.sync();

    expect(engine.getStatus().failure).toEqual({ kind: 'storage-error' });
    expect(library.getState().syncState.lastPulledAt).toBe(CURSOR);
  });

  test('a page with an unreadable unit does not move the cursor', async () => {
    const { library, engine, transport } = await startSyncedEngine();
    const games = [{ ...GAME, name: '' }];
    transport.pull.mockResolvedValueOnce(buildPage({ games }, { serverTime: NEXT_CURSOR }));

    await engine.sync();

    expect(engine.getStatus().failure).toEqual({ kind: 'invalid-response' });
    expect(library.getState().syncState.lastPulledAt).toBe(CURSOR);
  });
});

describe('self-repair', () => {
  const MATCHING_PAGE = buildPage({}, { digest: updateDigest(EMPTY_DIGEST, null, PLAY) });
  const DIVERGED_PAGE = buildPage({}, { digest: EMPTY_DIGEST });

  test('a matching digest pushes nothing', async () => {
    const { engine, transport } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValue(MATCHING_PAGE);

    await engine.sync();

    expect(transport.push).not.toHaveBeenCalled();
  });

  test('a different digest pushes everything and pulls from the start', async () => {
    const { engine, transport, listPushedPlayCounts } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValueOnce(DIVERGED_PAGE);

    await engine.sync();

    expect(listPushedPlayCounts()).toEqual([1]);
    expect(transport.pull.mock.lastCall?.[1]).toBeNull();
  });

  test('a digest that stays different is repaired only once, even across a restart', async () => {
    const { engine, transport, restartApp } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValue(DIVERGED_PAGE);
    await engine.sync();

    await restartApp();

    expect(transport.push).toHaveBeenCalledOnce();
  });

  test('a second restore of the same database backup is repaired again', async () => {
    const { engine, transport } = await startSyncedEngine({ plays: [PLAY] });
    transport.pull.mockResolvedValueOnce(DIVERGED_PAGE).mockResolvedValueOnce(MATCHING_PAGE);
    await engine.sync();
    transport.pull.mockResolvedValueOnce(DIVERGED_PAGE);

    await engine.sync();

    expect(transport.push).toHaveBeenCalledTimes(2);
  });
});

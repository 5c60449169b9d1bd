import { describe, expect, test } from 'vitest';

import {
  ANA,
  buildFailure,
  buildGuestPlay,
  buildGuestPlays,
  buildReceipt,
  CURSOR,
  GAME,
  logPlay,
  NEXT_CURSOR,
  signInAndSync,
  startEngine,
  startSyncedEngine,
  waitForIdle,
} from './harness';

const PLAY = buildGuestPlay('play');
const TOO_LARGE = buildFailure({ kind: 'payload-too-large' });

test('a save pushes only the saved unit and clears its pending mark', async () => {
  const { library, engine, listPushedPlayCounts } = await startSyncedEngine({
    plays: buildGuestPlays(5),
  });

  await logPlay(library, PLAY);
  await waitForIdle();

  expect(listPushedPlayCounts()).toEqual([1]);
  expect(engine.getStatus()).toMatchObject({ kind: 'idle', pendingCount: 0 });
});

test('an idle sync pushes nothing', async () => {
  const { engine, transport } = await startSyncedEngine({ games: [GAME] });

  await engine.sync();

  expect(transport.push).not.toHaveBeenCalled();
});

test('an edit made during a push is pushed afterwards', async () => {
  const { library, transport } = await startSyncedEngine();
  transport.push.mockImplementationOnce(async () => {
    await logPlay(library, { ...PLAY, notes: 'edited in flight' });
    return buildReceipt();
  });

  await logPlay(library, PLAY);
  await waitForIdle();

  const pushedNotes = transport.push.mock.calls.map(([, { plays }]) => plays[0]?.notes);
  expect(pushedNotes).toEqual([null, 'edited in flight']);
});

test('the pull after a push starts from the cursor in the receipt', async () => {
  const { library, transport } = await startSyncedEngine();
  const cursors = { before: CURSOR, after: NEXT_CURSOR };
  transport.push.mockResolvedValueOnce(buildReceipt({ cursors }));

  await logPlay(library, PLAY);
  await waitForIdle();

  expect(transport.push).toHaveBeenCalledWith(`token:${ANA}`, expect.anything(), CURSOR);
  expect(transport.pull.mock.calls.map(([, since]) => since)).toEqual([NEXT_CURSOR]);
});

describe('a backup of several batches', () => {
  const FIRST_BATCH_PLAY_COUNT = 750;
  const LATER_BATCH_PLAY_COUNT = 2000;
  const PLAYS = buildGuestPlays(FIRST_BATCH_PLAY_COUNT + 4 * LATER_BATCH_PLAY_COUNT);

  function startWithBatches(batchCount: number) {
    const playCount = FIRST_BATCH_PLAY_COUNT + (batchCount - 1) * LATER_BATCH_PLAY_COUNT;
    return startEngine({ plays: PLAYS.slice(0, playCount) });
  }

  function buildCursor(stampCount: number) {
    return new Date(Date.parse(CURSOR) + stampCount).toISOString();
  }

  function buildStampedReceipt(before: number, after: number) {
    return buildReceipt({ cursors: { before: buildCursor(before), after: buildCursor(after) } });
  }

  test('reports its progress', async () => {
    const { engine, transport } = await startWithBatches(2);
    const reports: unknown[] = [];
    transport.push.mockImplementation(async () => {
      reports.push(engine.getStatus().progress);
      return buildReceipt();
    });

    await signInAndSync(engine);

    expect(reports).toEqual([
      { direction: 'upload', unitCount: 0, totalUnitCount: 2750 },
      { direction: 'upload', unitCount: 750, totalUnitCount: 2750 },
    ]);
  });

  test.each([
    { speed: 'fast', concurrency: 3 },
    { speed: 'slow', concurrency: 1 },
  ])('sends $concurrency at a time after a $speed reply', async ({ speed, concurrency }) => {
    const { engine, transport, timers } = await startWithBatches(5);
    transport.push.mockReturnValue(new Promise(() => {})).mockImplementationOnce(async () => {
      if (speed === 'slow') timers.fireAll();
      return buildReceipt();
    });

    await signInAndSync(engine);

    expect(transport.push).toHaveBeenCalledTimes(1 + concurrency);
  });

  test('skips its own batches when they commit out of order', async () => {
    const { engine, transport } = await startWithBatches(3);
    transport.push
      .mockResolvedValueOnce(buildStampedReceipt(0, 10))
      .mockResolvedValueOnce(buildStampedReceipt(20, 30))
      .mockResolvedValueOnce(buildStampedReceipt(10, 20));

    await signInAndSync(engine);

    expect(transport.pull.mock.lastCall?.[1]).toBe(buildCursor(30));
  });

  test("does not skip another device's push between two batches", async () => {
    const { engine, transport } = await startWithBatches(2);
    transport.push
      .mockResolvedValueOnce(buildStampedReceipt(0, 10))
      .mockResolvedValueOnce(buildStampedReceipt(11, 20));

    await signInAndSync(engine);

    expect(transport.pull.mock.lastCall?.[1]).toBe(buildCursor(10));
  });

  test('stores each unit once when one of the concurrent batches gets a 413', async () => {
    const { library, engine, transport } = await startWithBatches(3);
    transport.push.mockResolvedValueOnce(buildReceipt()).mockResolvedValueOnce(TOO_LARGE);

    await signInAndSync(engine);

    const acceptedCalls = transport.push.mock.calls.filter((_, index) => index !== 1);
    const acceptedIds = acceptedCalls.flatMap(([, { plays }]) => plays.map(({ id }) => id));
    expect(acceptedIds.sort()).toEqual([...library.getState().plays.keys()].sort());
  });

  test('sends no further batch after a sign-out', async () => {
    const { engine, transport } = await startWithBatches(5);
    transport.push.mockResolvedValueOnce(buildReceipt()).mockImplementationOnce(async () => {
      await engine.signOut();
      return buildReceipt();
    });

    await signInAndSync(engine);

    expect(transport.push).toHaveBeenCalledTimes(4);
  });

  test('acknowledges a buffered batch when the next one fails', async () => {
    const { engine, transport } = await startWithBatches(5);
    transport.push.mockResolvedValue(buildFailure()).mockResolvedValueOnce(buildReceipt());

    await signInAndSync(engine);

    expect(engine.getStatus().pendingCount).toBe(PLAYS.length - FIRST_BATCH_PLAY_COUNT);
  });
});

describe('batch size', () => {
  test('a 413 repacks whole units into 200 rows, and then into fewer', async () => {
    const { engine, transport, listPushedPlayCounts } = await startEngine({
      plays: buildGuestPlays(120),
    });
    transport.push.mockResolvedValueOnce(TOO_LARGE).mockResolvedValueOnce(TOO_LARGE);

    await signInAndSync(engine);

    expect(listPushedPlayCounts()).toEqual([120, 100, 50, 50, 20]);
  });

  test('a unit that is too large by itself is rejected while the others sync', async () => {
    const { engine, transport } = await startEngine({ plays: [PLAY, ...buildGuestPlays(3)] });
    transport.push.mockImplementation(async (_token, { plays }) =>
      plays.some(({ id }) => id === PLAY.id) ? TOO_LARGE : buildReceipt(),
    );

    await signInAndSync(engine);

    expect(engine.getStatus()).toMatchObject({ pendingCount: 1, rejectedUnits: [{ id: PLAY.id }] });
  });

  test('the retry after a timeout sends batches of 200 rows', async () => {
    const { engine, transport, listPushedPlayCounts } = await startEngine({
      plays: buildGuestPlays(120),
    });
    transport.push.mockResolvedValueOnce(buildFailure({ kind: 'timeout' }));
    await signInAndSync(engine);

    await engine.sync();

    expect(listPushedPlayCounts()).toEqual([120, 100, 20]);
  });
});

describe('a rejected unit', () => {
  const REJECTION = { table: 'plays', id: PLAY.id, reason: 'notes: invalid' } as const;

  async function startWithRejectedPlay() {
    const context = await startEngine({ plays: [PLAY, ...buildGuestPlays(49)] });
    context.transport.push.mockResolvedValueOnce(buildReceipt({ rejected: [REJECTION] }));
    await signInAndSync(context.engine);
    context.transport.push.mockClear();
    return context;
  }

  test('stays pending and is named, while the other 49 sync', async () => {
    const { engine } = await startWithRejectedPlay();

    expect(engine.getStatus()).toMatchObject({
      kind: 'idle',
      pendingCount: 1,
      rejectedUnits: [REJECTION],
    });
  });

  test('is not sent again after a restart', async () => {
    const { transport, restartApp } = await startWithRejectedPlay();

    await restartApp();

    expect(transport.push).not.toHaveBeenCalled();
  });

  test('is sent again after an edit', async () => {
    const { library, listPushedPlayCounts } = await startWithRejectedPlay();

    await logPlay(library, { ...PLAY, notes: 'corrected' });
    await waitForIdle();

    expect(listPushedPlayCounts()).toEqual([1]);
  });

  test('is sent again after Retry', async () => {
    const { engine, listPushedPlayCounts } = await startWithRejectedPlay();

    await engine.retryRejectedUnits();
    await waitForIdle();

    expect(listPushedPlayCounts()).toEqual([1]);
  });
});

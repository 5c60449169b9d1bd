import { describe, expect, test } from 'vitest';

import {
  buildFailure,
  buildGuestPlay,
  buildGuestPlays,
  buildPage,
  buildReceipt,
  logPlay,
  signInAndSync,
  startEngine,
  startSyncedEngine,
  waitForIdle,
} from './harness';

const PLAY = buildGuestPlay('play');

test('starting the app syncs', async () => {
  const { transport, restartApp } = await startSyncedEngine();

  await restartApp();

  expect(transport.pull).toHaveBeenCalledOnce();
});

test('a completed sync records its time', async () => {
  const { engine, clock } = await startSyncedEngine();
  clock.nowMs += 1000;

  await engine.sync();

  expect(engine.getStatus().lastSyncedAtMs).toBe(clock.nowMs);
});

test('requests made during a sync share one sync after it', async () => {
  const { engine, transport } = await startSyncedEngine();
  transport.pull.mockImplementationOnce(async () => {
    void engine.sync();
    void engine.sync();
    return buildPage();
  });

  await engine.sync();
  await waitForIdle();

  expect(transport.pull).toHaveBeenCalledTimes(2);
});

describe('a failed sync', () => {
  test('keeps the queue', async () => {
    const { library, engine, transport } = await startSyncedEngine();
    transport.push.mockResolvedValue(buildFailure({ kind: 'invalid-response' }));

    await logPlay(library, PLAY);
    await waitForIdle();

    expect(engine.getStatus()).toMatchObject({ kind: 'failed', pendingCount: 1 });
  });

  test('is retried after 5 s, 30 s, and then every 5 min', async () => {
    const { engine, transport, timers } = await startSyncedEngine();
    transport.pull.mockResolvedValue(buildFailure({ kind: 'http-error', status: 503 }));
    await engine.sync();

    const delaysMs = [];
    for (let attempt = 0; attempt < 4; attempt++) {
      delaysMs.push(...timers.listDelaysMs());
      timers.fireAll();
      await waitForIdle();
    }

    expect(delaysMs).toEqual([5_000, 30_000, 300_000, 300_000]);
  });

  test('starts from 5 s again after a success', async () => {
    const { engine, transport, timers } = await startSyncedEngine();

    for (const reply of [buildFailure(), buildPage(), buildFailure()]) {
      transport.pull.mockResolvedValueOnce(reply);
      await engine.sync();
    }

    expect(timers.listDelaysMs()).toEqual([5_000]);
  });
});

describe('suspension', () => {
  test('a save is pushed only once every suspension has ended', async () => {
    const { library, engine, transport } = await startSyncedEngine();
    const resumeFirst = engine.suspend();
    const resumeSecond = engine.suspend();
    await logPlay(library, PLAY);

    resumeFirst();
    await waitForIdle();
    expect(transport.push).not.toHaveBeenCalled();

    resumeSecond();
    await waitForIdle();
    expect(transport.push).toHaveBeenCalledOnce();
  });

  test('a page that is in flight is not applied', async () => {
    const { library, engine, transport } = await startSyncedEngine();
    transport.pull.mockImplementationOnce(async () => {
      engine.suspend();
      return buildPage({ plays: [PLAY] });
    });

    await engine.sync();

    expect(library.getState().plays.size).toBe(0);
    expect(engine.getStatus().kind).toBe('idle');
  });

  test('a backup that is in flight sends no further batch', async () => {
    const { engine, transport } = await startEngine({ plays: buildGuestPlays(2500) });
    transport.push.mockImplementationOnce(async () => {
      engine.suspend();
      return buildReceipt();
    });

    await signInAndSync(engine);

    expect(transport.push).toHaveBeenCalledOnce();
  });
});

import { describe, expect, test } from 'vitest';

import { listUnits } from '../../src/library';
import { buildGame, listTestUnits } from '../support';
import {
  ANA,
  BEN,
  buildFailure,
  buildGuestPlay,
  buildPage,
  GAME,
  logPlay,
  signInAndSync,
  startEngine,
  startSyncedEngine,
  waitForIdle,
} from './harness';

const LOCAL_GAME = buildGame('Local game');
const LOCAL_PLAY = buildGuestPlay('local play');
const LOCAL_RECORDS = { games: [GAME, LOCAL_GAME], plays: [LOCAL_PLAY] };
const ACCOUNT_RECORDS = { games: [GAME], plays: [buildGuestPlay('account play')] };

async function startAwaitingChoice() {
  const context = await startEngine(LOCAL_RECORDS);
  context.transport.pull.mockResolvedValue(buildPage(ACCOUNT_RECORDS));
  await signInAndSync(context.engine);
  return context;
}

describe('signing in', () => {
  test('to an empty account backs the device up without asking', async () => {
    const { engine } = await startEngine(LOCAL_RECORDS);

    await signInAndSync(engine);

    expect(engine.getStatus()).toMatchObject({ kind: 'idle', pendingCount: 0 });
  });

  test('on an empty device restores the account without asking', async () => {
    const { library, engine, transport } = await startEngine();
    transport.pull.mockResolvedValue(buildPage(ACCOUNT_RECORDS));

    await signInAndSync(engine);

    expect(listUnits(library.getState())).toEqual(listTestUnits(ACCOUNT_RECORDS));
  });

  test('with data on both sides pushes nothing before the choice, even across a restart', async () => {
    const { library, transport, restartApp } = await startAwaitingChoice();
    await logPlay(library, buildGuestPlay('another play'));

    const engine = await restartApp();

    expect(engine.getStatus().kind).toBe('awaiting-choice');
    expect(transport.push).not.toHaveBeenCalled();
  });

  test('to another account asks even if that account is empty', async () => {
    const { engine, transport } = await startSyncedEngine(LOCAL_RECORDS);
    await engine.signOut();

    await signInAndSync(engine, BEN);

    expect(engine.getStatus().kind).toBe('awaiting-choice');
    expect(transport.push).not.toHaveBeenCalled();
  });

  test('after the account was deleted elsewhere counts every unit as unsent', async () => {
    const { engine, transport, authClient } = await startSyncedEngine(LOCAL_RECORDS);
    transport.pull.mockResolvedValueOnce(buildFailure({ kind: 'unauthorized' }));
    await engine.sync();
    const newAccount = { token: 'new token', userId: 'new user', email: ANA };
    authClient.verifyCode.mockResolvedValueOnce({ ok: true, value: newAccount });

    await signInAndSync(engine);

    expect(engine.getStatus()).toMatchObject({ kind: 'awaiting-choice', pendingCount: 3 });
  });
});

describe('Merge', () => {
  test('keeps the plays of both sides', async () => {
    const { library, engine } = await startAwaitingChoice();

    await engine.mergeWithAccount();
    await waitForIdle();

    expect(library.getState().plays.size).toBe(2);
  });

  test('pushes units that another account acknowledged, with their times and no cursor', async () => {
    const { engine, transport } = await startSyncedEngine({ games: [GAME] });
    await engine.signOut();
    await signInAndSync(engine, BEN);

    await engine.mergeWithAccount();
    await waitForIdle();

    const changes = expect.objectContaining({ games: [GAME] });
    expect(transport.push).toHaveBeenCalledExactlyOnceWith(`token:${BEN}`, changes, null);
  });
});

describe('Replace', () => {
  test("leaves exactly the account's units, and pushes nothing", async () => {
    const { library, engine, transport } = await startAwaitingChoice();

    await engine.replaceDevice();
    await waitForIdle();

    expect(listUnits(library.getState())).toEqual(listTestUnits(ACCOUNT_RECORDS));
    expect(transport.push).not.toHaveBeenCalled();
  });

  test('clears the kept plays', async () => {
    const { library, engine } = await startAwaitingChoice();
    await logPlay(library, { ...LOCAL_PLAY, notes: 'overwrites the first version' });
    expect(library.getState().keptPlays.size).toBe(1);

    await engine.replaceDevice();

    expect(library.getState().keptPlays.size).toBe(0);
  });

  test("keeps only the covers of the account's games", async () => {
    const { library, engine } = await startAwaitingChoice();
    await library.transact(({ draft }) => {
      draft.covers.set(GAME.id, 'used').set(LOCAL_GAME.id, 'unused');
    });

    await engine.replaceDevice();

    expect([...library.getState().covers.values()]).toEqual(['used']);
  });

  test('wipes nothing if the download fails part of the way', async () => {
    const { library, engine, transport } = await startAwaitingChoice();
    transport.pull
      .mockResolvedValueOnce(buildPage(ACCOUNT_RECORDS, { hasMore: true }))
      .mockResolvedValueOnce(buildFailure());

    const result = await engine.replaceDevice();

    expect(result).toEqual(buildFailure());
    expect(listUnits(library.getState())).toEqual(listTestUnits(LOCAL_RECORDS));
  });

  test('asks for smaller pages when it is tried again after a timeout', async () => {
    const { engine, transport } = await startAwaitingChoice();
    transport.pull.mockResolvedValueOnce(buildFailure({ kind: 'timeout' }));
    await engine.replaceDevice();
    await waitForIdle();
    transport.pull.mockClear();

    await engine.replaceDevice();

    const limits = transport.pull.mock.calls.map(([, , limit]) => limit);
    expect(limits[0]).toBe(100);
  });

  test('wipes nothing if it is canceled during the download', async () => {
    const { library, engine, transport } = await startAwaitingChoice();
    transport.pull.mockImplementationOnce(async () => {
      engine.cancelActiveRun();
      return buildPage(ACCOUNT_RECORDS);
    });

    await engine.replaceDevice();

    expect(listUnits(library.getState())).toEqual(listTestUnits(LOCAL_RECORDS));
  });

  test('wipes nothing if a play is saved during the download', async () => {
    const { library, engine, transport } = await startAwaitingChoice();
    const newPlay = buildGuestPlay('saved during the download');
    transport.pull.mockImplementationOnce(async () => {
      await logPlay(library, newPlay);
      return buildPage(ACCOUNT_RECORDS);
    });

    await engine.replaceDevice();

    expect([...library.getState().plays.keys()]).toEqual([LOCAL_PLAY.id, newPlay.id]);
  });
});

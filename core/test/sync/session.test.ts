import { describe, expect, test } from 'vitest';

import { clearLibrary } from '../../src/library';
import {
  ANA,
  BEN,
  buildFailure,
  buildGuestPlays,
  buildPage,
  CURSOR,
  GAME,
  signInAndSync,
  startEngine,
  startSyncedEngine,
  waitForIdle,
} from './harness';

const UNAUTHORIZED = buildFailure({ kind: 'unauthorized' });
const BENS_SESSION = { token: `token:${BEN}`, userId: `user:${BEN}`, email: BEN };

test('a wrong code leaves the device signed out', async () => {
  const { engine, authClient } = await startEngine();
  authClient.verifyCode.mockResolvedValueOnce({ ok: false, error: { kind: 'invalid-code' } });

  const result = await engine.signIn(ANA, '000000');

  expect(result).toEqual({ ok: false, error: { kind: 'invalid-code' } });
  expect(engine.getStatus().kind).toBe('signed-out');
});

test('signing out revokes and discards the token, and keeps the data', async () => {
  const { library, engine, authClient, sessionStore } = await startSyncedEngine({ games: [GAME] });

  await engine.signOut();

  expect(authClient.signOut).toHaveBeenCalledExactlyOnceWith(`token:${ANA}`);
  expect(sessionStore.session).toBeNull();
  expect(library.getState().games.size).toBe(1);
});

test('signing in to the same account resumes from its cursor', async () => {
  const { engine, transport } = await startSyncedEngine({ games: [GAME] });
  await engine.signOut();

  await signInAndSync(engine);

  expect(transport.pull).toHaveBeenCalledExactlyOnceWith(
    `token:${ANA}`,
    CURSOR,
    undefined,
    expect.any(Function),
  );
});

describe('a stored token', () => {
  test('from an earlier install does not sign a fresh library in', async () => {
    const { sessionStore, restartApp } = await startEngine();
    sessionStore.session = BENS_SESSION;

    const engine = await restartApp();

    expect(engine.getStatus().kind).toBe('signed-out');
    expect(sessionStore.session).toBeNull();
  });

  test("of another account than the library's is never used", async () => {
    const { sessionStore, transport, restartApp } = await startSyncedEngine();
    sessionStore.session = BENS_SESSION;

    const engine = await restartApp();

    expect(engine.getStatus().kind).toBe('session-expired');
    expect(transport.pull).not.toHaveBeenCalled();
  });

  test('that cannot be read counts as expired', async () => {
    const { sessionStore, restartApp } = await startSyncedEngine();
    sessionStore.read = () => Promise.reject(new Error('Keystore unavailable'));

    const engine = await restartApp();

    expect(engine.getStatus().kind).toBe('session-expired');
  });
});

describe('a 401', () => {
  test('drops the token and keeps the queue, without a retry', async () => {
    const { engine, transport, sessionStore, timers } = await startEngine({
      plays: buildGuestPlays(5),
    });
    transport.push.mockResolvedValueOnce(UNAUTHORIZED);

    await signInAndSync(engine);

    expect(engine.getStatus()).toMatchObject({
      kind: 'session-expired',
      email: ANA,
      pendingCount: 5,
    });
    expect(sessionStore.session).toBeNull();
    expect(timers.listDelaysMs()).toEqual([]);
  });

  test('for an earlier sign-in does not end the current one', async () => {
    const { engine, transport } = await startSyncedEngine();
    transport.pull.mockImplementationOnce(async () => {
      await engine.signOut();
      await engine.signIn(BEN, '123456');
      return UNAUTHORIZED;
    });

    await engine.sync();
    await waitForIdle();

    expect(engine.getStatus()).toMatchObject({ kind: 'idle', email: BEN });
  });
});

describe('Delete all data', () => {
  test('signs out', async () => {
    const { library, engine, sessionStore } = await startSyncedEngine({ games: [GAME] });

    await library.transact(clearLibrary);

    expect(engine.getStatus().kind).toBe('signed-out');
    expect(sessionStore.session).toBeNull();
  });

  test('drops a page that arrives while the deletion is being written', async () => {
    const { library, engine, transport, storage } = await startSyncedEngine();
    const { write } = storage;
    storage.write = (batch) => waitForIdle().then(() => write(batch));
    transport.pull.mockImplementationOnce(async () => {
      void library.transact(clearLibrary);
      return buildPage({ games: [GAME] });
    });

    await engine.sync();

    expect(library.getState().games.size).toBe(0);
    expect(library.getState().syncState.lastPulledAt).toBeNull();
  });
});

describe('Delete account', () => {
  test('signs out and keeps the data as unsent', async () => {
    const { engine } = await startSyncedEngine({ games: [GAME] });

    const result = await engine.deleteAccount();

    expect(result.ok).toBe(true);
    expect(engine.getStatus()).toMatchObject({ kind: 'signed-out', pendingCount: 1 });
  });

  test('stays signed in if the server does not confirm it', async () => {
    const { engine, transport } = await startSyncedEngine();
    transport.deleteAccount.mockResolvedValueOnce(buildFailure());

    const result = await engine.deleteAccount();

    expect(result).toEqual(buildFailure());
    expect(engine.getStatus().email).toBe(ANA);
  });
});

import { vi } from 'vitest';

import { type Library, openLibrary, savePlay } from '../../src/library';
import { flattenUnits, type Play, rawChangesSchema } from '../../src/model';
import {
  type AuthClient,
  type PullPage,
  type PushReceipt,
  SyncEngine,
  type SyncTransport,
  type TransportFailure,
} from '../../src/sync';
import {
  buildGame,
  buildPlay,
  createManualTimers,
  createMemorySessionStore,
  listTestUnits,
  openTestLibrary,
  type TestRecords,
} from '../support';

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';
export const CURSOR = '2024-06-01T00:00:00.000Z';
export const NEXT_CURSOR = '2024-06-02T00:00:00.000Z';
export const GAME = buildGame('River Trade');

/** A play of two rows: itself and one guest. */
export function buildGuestPlay(label: string, fields = {}) {
  return buildPlay(label, GAME, [{}], fields);
}

export function buildGuestPlays(length: number) {
  return Array.from({ length }, (_, index) => buildGuestPlay(`play ${index}`));
}

export function buildPage(records: TestRecords = {}, fields: Partial<PullPage> = {}) {
  const changes = rawChangesSchema.parse(flattenUnits(listTestUnits(records)));
  return { ok: true, value: { changes, serverTime: CURSOR, hasMore: false, ...fields } } as const;
}

export function buildReceipt(fields: Partial<PushReceipt> = {}) {
  return { ok: true, value: { accepted: 1, rejected: fields.rejected ?? [], ...fields } } as const;
}

export function buildFailure(error: TransportFailure = { kind: 'network-error' }) {
  return { ok: false, error } as const;
}

export function logPlay(library: Library, play: Play) {
  return library.transact((transaction) => savePlay(transaction, play));
}

export async function signInAndSync(engine: SyncEngine, email = ANA) {
  await engine.signIn(email, '123456');
  await waitForIdle();
}

/** The stand-ins use no timers, so the engine has nothing left to do by the next macrotask. */
export function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A signed-out engine over `records`. Unless scripted, the account is empty and accepts a push. */
export async function startEngine(records: TestRecords = {}) {
  const { library, storage, clock } = await openTestLibrary(records);
  const services = {
    timers: createManualTimers(),
    sessionStore: createMemorySessionStore(),
    transport: {
      pull: vi.fn<SyncTransport['pull']>(async () => buildPage()),
      push: vi.fn<SyncTransport['push']>(async () => buildReceipt()),
      deleteAccount: vi.fn<SyncTransport['deleteAccount']>(async () => ({
        ok: true,
        value: undefined,
      })),
    },
    authClient: {
      requestCode: vi.fn<AuthClient['requestCode']>(),
      verifyCode: vi.fn<AuthClient['verifyCode']>(async (email) => ({
        ok: true,
        value: { token: `token:${email}`, userId: `user:${email}`, email },
      })),
      signOut: vi.fn<AuthClient['signOut']>(async () => {}),
    },
  };
  const engine = await SyncEngine.start({ library, ...services });

  async function restartApp() {
    engine.stop();
    const reopenedLibrary = await openLibrary({ storage, clock });
    const restartedEngine = await SyncEngine.start({ library: reopenedLibrary, ...services });
    await waitForIdle();
    return restartedEngine;
  }

  function listPushedPlayCounts() {
    return services.transport.push.mock.calls.map(([, changes]) => changes.plays.length);
  }

  return { library, storage, clock, engine, ...services, restartApp, listPushedPlayCounts };
}

/** An engine that is signed in as Ana and has backed up `records`. */
export async function startSyncedEngine(records: TestRecords = {}) {
  const context = await startEngine(records);
  await signInAndSync(context.engine);
  context.transport.pull.mockClear();
  context.transport.push.mockClear();
  return context;
}

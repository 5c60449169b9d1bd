import { clearLibrary, listUnits } from '@tracker/core/library';

import { EDITS } from './edits';
import type { SimulatedDevice } from './SimulatedDevice';
import { MAIN_USER_ID, OTHER_USER_ID } from './SimulatedServer';
import { runStep, type World } from './world';

const RESTORE_DURATION_MS = 60_000;

type Action = (world: World, device: SimulatedDevice) => Promise<void> | void;

const deliverMessage: Action = (world) => runStep(world, () => world.network.deliverMessage());

const editLibrary: Action = async (world, device) => {
  const { random, trace, history } = world;
  const edit = random.pickWeighted(EDITS);
  const label = `edit ${trace.length}`;
  trace.push(`${label}: ${edit.name}`);

  const before = device.library.getState();
  await runStep(world, () =>
    device.library.transact((transaction) => edit(transaction, random, label)),
  );
  history.recordEdits(device.name, before, device.library.getState());
};

/** Signs in or answers Merge or Replace, whichever the device is waiting for. */
export const continueSignIn: Action = async (world, { name, engine }) => {
  const { random, trace, history } = world;
  const { kind } = engine.getStatus();
  if (kind === 'signed-out' || kind === 'session-expired') {
    const email = random.pickWeighted([
      [3, MAIN_USER_ID],
      [1, OTHER_USER_ID],
    ]);
    trace.push(`${name} signs in as ${email}`);
    history.recordSignIn(name);
    await runStep(world, () => engine.signIn(email, '123456'));
  } else if (kind === 'awaiting-choice') {
    const choice = history.recordChoice(name, random.pickItem(['merge', 'replace'] as const));
    trace.push(`${name} chooses ${choice}`);
    await runStep(world, () =>
      choice === 'merge' ? engine.mergeWithAccount() : engine.replaceDevice(),
    );
  }
};

export const refresh: Action = (world, { engine }) => runStep(world, () => engine.sync());

export const retryRejectedUnits: Action = (world, { engine }) =>
  runStep(world, () => engine.retryRejectedUnits());

const fireRetryTimer: Action = (world, { timers }) => runStep(world, timers.fireAll);

const interruptSync: Action = (world, { engine }) => {
  const resume = engine.suspend();
  return runStep(world, resume);
};

const signOut: Action = (world, { engine }) => runStep(world, () => engine.signOut());

const expireToken: Action = ({ server }, { sessionStore: { session } }) => {
  if (session) server.revokeToken(session.token);
};

const deleteAllData: Action = async (world, device) => {
  await runStep(world, () => device.library.transact(clearLibrary));
  const wasWritten = listUnits(device.library.getState()).length === 0;
  if (wasWritten) world.history.recordWipe(device.name);
};

const killApp: Action = (world, device) => runStep(world, () => device.killApp());

const scheduleKill: Action = ({ random }, device) => device.scheduleKill(random.pickInteger(1, 8));

const backUpDatabase: Action = ({ server }) => server.backUpDatabase();

/** At most once, because by rule 11 a device repairs the same digest only once in a row. */
const restoreDatabase: Action = ({ server, clock }) => {
  if (server.wasRestored) return;
  server.restoreDatabase();
  clock.nowMs += RESTORE_DURATION_MS;
};

export const ACTIONS = [
  [150, deliverMessage],
  [60, editLibrary],
  [30, continueSignIn],
  [10, refresh],
  [8, fireRetryTimer],
  [6, scheduleKill],
  [2, killApp],
  [2, retryRejectedUnits],
  [2, interruptSync],
  [2, signOut],
  [2, expireToken],
  [3, backUpDatabase],
  [1, restoreDatabase],
  [1, deleteAllData],
] as const;

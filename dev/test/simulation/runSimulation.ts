import assert from 'node:assert/strict';

import { ACTIONS, continueSignIn, refresh, retryRejectedUnits } from './actions';
import {
  assertAccountsHoldOnlyTheirSavedVersions,
  assertAcknowledgedUnitsStored,
  assertDevicesConverged,
  assertNoEditLost,
  assertNoNeedlessRepair,
} from './invariants';
import { createWorld, deliverAllMessages, type World } from './world';

const ACTION_COUNT = 200;
/** Enough to find an expired token, sign in, choose, push, and pull what the others pushed. */
const RECOVERY_ROUND_COUNT = 4;
const REPORTED_EVENT_COUNT = 60;

export async function runSimulations(firstSeed: number, seedCount: number) {
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const world = createWorld(seed);
    try {
      await runSimulation(world);
    } catch (error) {
      throw new Error(describeFailure(seed, world, error), { cause: error });
    }
  }
}

async function runSimulation(world: World) {
  for (const device of world.devices) await device.launchApp();
  await runRandomActions(world);

  world.network.isReliable = true;
  for (const device of world.devices) device.scheduleKill(Infinity);
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round++) await syncEveryDevice(world);

  assertDevicesConverged(world);
  assertNoEditLost(world);
  assertAccountsHoldOnlyTheirSavedVersions(world);

  const { pushCount } = world.network;
  await syncEveryDevice(world);
  assert.equal(world.network.pushCount, pushCount, 'An idle sync sent a push');
}

async function runRandomActions(world: World) {
  const { random, clock, devices, trace } = world;
  for (let index = 0; index < ACTION_COUNT; index++) {
    clock.nowMs += random.pickItem([0, 1, 1000]);
    const action = random.pickWeighted(ACTIONS);
    const device = random.pickItem(devices);
    trace.push(`action ${index}: ${action.name}(${device.name})`);
    await action(world, device);
    assertAcknowledgedUnitsStored(world);
    assertNoNeedlessRepair(world);
  }
}

async function syncEveryDevice(world: World) {
  for (const device of world.devices) {
    for (const action of [continueSignIn, retryRejectedUnits, refresh]) await action(world, device);
    await deliverAllMessages(world);
  }
}

function describeFailure(seed: number, { trace }: World, error: unknown) {
  return [
    `Seed ${seed} failed: ${error instanceof Error ? error.message : String(error)}`,
    `Replay: SIMULATION_SEED=${seed} SIMULATION_COUNT=1 npx vitest run simulation.test`,
    'Last events:',
    ...trace.slice(-REPORTED_EVENT_COUNT),
  ].join('\n');
}

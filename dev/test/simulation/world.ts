import { setImmediate } from 'node:timers/promises';

import { createTestClock } from '@tracker/core/testing';

import { History } from './History';
import { createRandom } from './random';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedServer } from './SimulatedServer';

const DAY_MS = 86_400_000;

export type World = ReturnType<typeof createWorld>;

export function createWorld(seed: number) {
  const random = createRandom(seed);
  const trace: string[] = [];
  const clock = createTestClock();
  const server = new SimulatedServer(clock);
  const network = new SimulatedNetwork(server.transport, random, (event) => trace.push(event));

  const devices = ['phone', 'tablet', 'browser'].map((name) => {
    const clockOffsetMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
    trace.push(`${name} clockOffsetMs: ${clockOffsetMs}`);
    return new SimulatedDevice({
      name,
      clock: { now: () => clock.now() + clockOffsetMs },
      authClient: server.authClient,
      transport: network.createTransport(name),
    });
  });
  return { random, trace, clock, server, network, devices, history: new History() };
}

/** Runs `step`, lets the devices run until each waits for the network, and relaunches killed apps. */
export async function runStep({ devices, history, trace }: World, step: () => unknown) {
  const snapshots = devices.map((device) => ({ device, before: device.library.getState() }));
  // Not awaited: its promise may wait for the network, or belong to a process that gets killed.
  void step();
  await setImmediate();

  for (const { device, before } of snapshots) {
    if (!device.isRunning) {
      trace.push(`${device.name} relaunches`);
      await device.launchApp();
      await setImmediate();
    }
    const { userId } = device.library.getState().syncState;
    if (userId !== null && userId !== before.syncState.userId) {
      history.recordLink(device.name, before, userId);
    }
  }
}

export async function deliverAllMessages(world: World) {
  while (!world.network.isIdle) await runStep(world, () => world.network.deliverMessage());
}

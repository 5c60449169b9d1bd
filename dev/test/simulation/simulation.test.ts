import { expect, test } from 'vitest';

import { runSimulations } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_COUNT ?? 50);
const TIMEOUT_PER_SEED_MS = 5000;

test(
  'three devices and two accounts converge through random faults without losing an edit',
  { timeout: SEED_COUNT * TIMEOUT_PER_SEED_MS },
  async () => {
    await expect(runSimulations(FIRST_SEED, SEED_COUNT)).resolves.toBeUndefined();
  },
);

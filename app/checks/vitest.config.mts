import { defineConfig } from 'vitest/config';

export default defineConfig({
  // With a cold Metro cache, exporting both platforms takes minutes.
  test: { maxWorkers: 2, testTimeout: 120_000, hookTimeout: 1_800_000 },
});

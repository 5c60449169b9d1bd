import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['core/test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: [
      // The core has no module-level state, so its test files can share one module cache.
      {
        extends: true,
        test: { name: 'core', include: ['core/test/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'backend', include: ['{api,server,dev}/test/**/*.test.ts'] } },
    ],
  },
});

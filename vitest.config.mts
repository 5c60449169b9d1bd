import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,api,server,dev}/test/**/*.test.ts'],
    setupFiles: ['core/test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    // No test mocks a module, so files can share one module cache.
    isolate: false,
  },
});

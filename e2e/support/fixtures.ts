import { test as base, expect } from '@playwright/test';
import { startBackend } from '@tracker/server/testing';

import { AppPage } from '../pages/AppPage';

type Backend = Awaited<ReturnType<typeof startBackend>>;

export const test = base.extend<{ app: AppPage }, { backend: Backend }>({
  /** The built server with its own database and SMTP listener; it serves `app/dist`. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, use) => use(backend.url),

  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

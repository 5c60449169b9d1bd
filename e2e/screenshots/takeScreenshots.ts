import { fileURLToPath } from 'node:url';

import { chromium, type Page } from '@playwright/test';
import { startBackend } from '@tracker/server/testing';

import { PlayFormPage } from '../pages/PlayFormPage';
import { getChromiumLaunchOptions } from '../support/chromium';
import { buildShowcaseLibrary, SHOWCASE_NOW } from './showcaseLibrary';

const ANIMATION_DURATION_MS = 1000;

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const outputUrl = new URL(`../../docs/screenshots/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(outputUrl) });
}

async function takeScreenshots(page: Page) {
  const app = new PlayFormPage(page);
  await page.clock.setSystemTime(SHOWCASE_NOW);
  await app.open('/plays', buildShowcaseLibrary());
  await app.getButton('Play again').waitFor();
  await saveScreenshot(page, 'plays');

  await app.getButton('Play again').tap();
  await app.fillScores({ Ana: '58', Ben: '64', Chloé: '41+12' });
  await saveScreenshot(page, 'log-play');

  await app.getButton('Back').tap();
  await app.selectTab('Stats');
  await saveScreenshot(page, 'stats');

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.selectTab('Players');
  await app.getButton(/^Ana/).tap();
  await page.locator('canvas:visible').waitFor();
  await saveScreenshot(page, 'player');
}

const backend = await startBackend();
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage({
    baseURL: backend.url,
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 1.5,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  await takeScreenshots(page);
} finally {
  await browser.close();
  await backend.stop();
}

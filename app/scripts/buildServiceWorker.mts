import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { COVER_ORIGIN } from '@tracker/core/model';
import { generateSW } from 'workbox-build';

import { REMOTE_COVER_CACHE_NAME } from '../src/platform/remoteCoverCache.types';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** The URLs of screens. No route matches the API, so its requests are never cached. */
const SCREEN_URL_PATTERN = /^\/(plays|collection|players|stats|settings)?($|[/?])/;

/** CanvasKit, the largest file, is 8 MB. */
const MAX_FILE_SIZE_BYTES = 16 * 2 ** 20;

/** Covers are opaque responses, which Chromium counts as about 7 MB each against the quota. */
const MAX_CACHED_COVER_COUNT = 200;

const { count, warnings } = await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*'],
  // This replaces the default, which would skip the font under assets/**/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
  // A file with a content hash in its name may be precached from the HTTP cache.
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  mode: 'production',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [SCREEN_URL_PATTERN],
  runtimeCaching: [
    {
      urlPattern: new RegExp(`^${COVER_ORIGIN.replaceAll('.', '\\.')}/`),
      // An opaque response may be an error page, so it must not be kept for ever.
      handler: 'StaleWhileRevalidate',
      options: {
        cacheName: REMOTE_COVER_CACHE_NAME,
        expiration: { maxEntries: MAX_CACHED_COVER_COUNT, purgeOnQuotaError: true },
      },
    },
  ],
});

// A warning means that a file is missing from the precache, and so would be missing offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files.`);

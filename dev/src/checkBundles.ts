import assert from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** For each stand-in, text of its own that survives minification. */
const STAND_IN_MARKERS = {
  'dev/src/localAuth.ts': 'local-session',
  'dev/src/memorySyncStore.ts': 'restoreSnapshot',
  'dev/src/terminalMailer.ts': 'Unsent mail to',
};

/** esbuild heads each module with a comment that holds its path. */
const NON_PRODUCTION_MODULE_PATTERN = /^\/\/ (dev|e2e|\w+\/test)\/.*/m;

for (const [path, marker] of Object.entries(STAND_IN_MARKERS)) {
  assert(readFileSync(path, 'utf8').includes(marker), `${path} no longer contains "${marker}"`);
}

for (const directory of ['app/dist', 'server/dist']) {
  const bundlePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.m?js$/.test(path))
    .map((path) => join(directory, path));
  assert(bundlePaths.length > 0, `${directory} has no bundle; run "npm run build" first`);

  for (const bundlePath of bundlePaths) assertNoStandIn(bundlePath);
  console.log(`${directory}: no stand-in in ${bundlePaths.length} bundle(s)`);
}

function assertNoStandIn(bundlePath: string): void {
  const bundle = readFileSync(bundlePath, 'utf8');
  assert(!NON_PRODUCTION_MODULE_PATTERN.test(bundle), `${bundlePath} contains dev or test code`);
  for (const [path, marker] of Object.entries(STAND_IN_MARKERS)) {
    assert(!bundle.includes(marker), `${bundlePath} contains ${path}`);
  }
}

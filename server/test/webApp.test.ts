import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { COVER_ORIGIN } from '@tracker/core/model';
import { afterAll, expect, test } from 'vitest';

import { compressWebApp } from '../scripts/compressWebApp';
import { startTestServer } from './support/testServer';

const APP_ORIGIN = 'https://app.example.com';
const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const FILES = { 'index.html': '<p>App</p>', 'sw.js': '// worker', [BUNDLE_NAME]: '// bundle' };

const webDirectory = await mkdtemp(join(tmpdir(), 'tracker-web-'));
for (const [name, content] of Object.entries(FILES)) {
  await writeFile(join(webDirectory, name), content);
}
await compressWebApp(webDirectory);

const { server, stop } = await startTestServer({ webDirectory, CORS_ORIGINS: [APP_ORIGIN] });
afterAll(async () => {
  await stop();
  await rm(webDirectory, { recursive: true });
});

test.each(['/', '/plays', '/collection/42?query=a.b'])(
  '%s serves the app, revalidated',
  async (url) => {
    expect(await server.inject(url)).toMatchObject({
      statusCode: 200,
      body: FILES['index.html'],
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test('a missing file gets 404, not the app', async () => {
  expect((await server.inject('/missing.js')).statusCode).toBe(404);
});

test.each([
  [BUNDLE_NAME, 'public, max-age=31536000, immutable'],
  ['sw.js', 'no-cache'],
])('%s is sent with Cache-Control: %s', async (name, cacheControl) => {
  expect((await server.inject(`/${name}`)).headers['cache-control']).toBe(cacheControl);
});

test.each([
  [`/${BUNDLE_NAME}`, FILES[BUNDLE_NAME], 'javascript'],
  ['/plays', FILES['index.html'], 'text/html'],
])('%s is sent precompressed, under its own content type', async (url, content, contentType) => {
  const reply = await server.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });

  expect(reply.headers['content-type']).toContain(contentType);
  expect(brotliDecompressSync(reply.rawPayload).toString()).toBe(content);
});

test('the only other origin in the content security policy is the cover host', async () => {
  const policy = String((await server.inject('/plays')).headers['content-security-policy']);

  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
  expect(new Set(policy.match(/(https?:|\*)[^ ;]*/g))).toEqual(new Set([COVER_ORIGIN]));
});

test.each([
  [APP_ORIGIN, APP_ORIGIN],
  ['https://other.example.com', undefined],
])('a preflight from %s allows the origin %s', async (origin, allowedOrigin) => {
  const headers = { origin, 'access-control-request-method': 'DELETE' };
  const reply = await server.inject({ method: 'OPTIONS', url: '/account', headers });

  expect(reply.headers['access-control-allow-origin']).toBe(allowedOrigin);
});

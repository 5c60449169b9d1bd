import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { createScratchDirectory, runExpoTool } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await createScratchDirectory();
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpoTool('expo', [
    'export',
    ...platformArgs,
    '--output-dir',
    outputDirectory,
    '--max-workers',
    '2',
    '--source-maps',
  ]);
  return () => rm(outputDirectory, { recursive: true });
});

async function readJson(path: string) {
  return JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let bundlePath: string;
  let sourcePaths: string[];

  beforeAll(async () => {
    bundlePath = (await readJson('metadata.json')).fileMetadata[platform].bundle;
    sourcePaths = (await readJson(`${bundlePath}.map`)).sources;
  });

  test('compiles to Hermes bytecode', async () => {
    const bundle = await readFile(join(outputDirectory, bundlePath));
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('stores the library in MMKV', () => {
    expect(sourcePaths).toContainEqual(expect.stringContaining('/react-native-mmkv/'));
  });

  test('contains no browser implementation', () => {
    const browserPattern =
      /^\/app\/.*\.web\.tsx?$|\/(idb|workbox-window|react-native-web|canvaskit-wasm)\//;
    expect(sourcePaths.filter((path) => browserPattern.test(path))).toEqual([]);
  });

  test('contains no stand-in or test code', () => {
    const ownPaths = sourcePaths.filter((path) => !path.includes('/node_modules/'));
    expect(ownPaths).toContain('/app/index.ts');
    expect(ownPaths.filter((path) => /\/(dev|test|checks)\//.test(path))).toEqual([]);
  });
});

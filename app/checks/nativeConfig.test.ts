import { existsSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

import { APP_DIRECTORY, createScratchDirectory, runExpoTool } from './expoCli';

const LINK_SCHEME = 'boardgametracker';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let appManifest: AndroidConfig.Manifest.AndroidManifest;
let infoPlist: Record<string, unknown>;

beforeAll(async () => {
  // Prebuild rewrites package.json, so it runs in a copy.
  const projectDirectory = await createScratchDirectory();
  for (const name of ['app.json', 'package.json', 'assets']) {
    await cp(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await runExpoTool('expo', ['prebuild', '--no-install', projectDirectory]);

  appManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
  infoPlist = plist.parse(
    await readFile(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8'),
  );
  await rm(projectDirectory, { recursive: true });
});

async function runAutolinking(command: string) {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(await runExpoTool('expo-modules-autolinking', args));
}

/** The manifests of the autolinked libraries, which Gradle merges into the app's. */
async function readLibraryManifests() {
  const expoModules: Record<string, { path: string }> = await runAutolinking('search');
  const otherModules: Record<string, { root: string }> = (
    await runAutolinking('react-native-config')
  ).dependencies;
  const manifestPaths = [
    ...Object.values(expoModules).map(({ path }) => path),
    ...Object.values(otherModules).map(({ root }) => root),
  ].map((packageDirectory) => join(packageDirectory, 'android', MANIFEST_PATH));
  return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

describe('Android', () => {
  test('the app and its libraries request only network permissions', async () => {
    const entries = [appManifest, ...(await readLibraryManifests())].flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const permissions = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('the link scheme is registered', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(appManifest)).toContain(LINK_SCHEME);
  });

  test('the orientation is not locked', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:screenOrientation']).toBe('unspecified');
  });

  // The default rules of expo-secure-store's plugin exclude every file, MMKV's included.
  test('no rule excludes the library from device backups', () => {
    const attributes = getMainApplicationOrThrow(appManifest).$;
    expect(attributes['android:allowBackup']).toBe('true');
    expect(attributes).not.toHaveProperty('android:fullBackupContent');
    expect(attributes).not.toHaveProperty('android:dataExtractionRules');
  });
});

describe('iOS', () => {
  test('only the photo library has a usage description', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('the link scheme is registered', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: expect.arrayContaining([LINK_SCHEME]) },
    ]);
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    '%s has portrait and landscape',
    (key) => {
      expect(infoPlist[key]).toEqual(
        expect.arrayContaining([
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
        ]),
      );
    },
  );
});

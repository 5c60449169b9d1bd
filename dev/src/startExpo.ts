import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');

/** With these, Expo needs no network and no display. The caller's environment can override them. */
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const require = createRequire(import.meta.url);

export function startExpo(port: number, variables: Record<string, string>): ChildProcess {
  preparePublicDirectory();
  const args = [require.resolve('expo/bin/cli'), 'start', '--port', String(port)];
  return spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_DEFAULTS, ...process.env, ...variables },
    stdio: 'inherit',
  });
}

/** Expo refuses a public directory that is a symlink or is outside the project. */
function preparePublicDirectory(): void {
  cpSync(join(PROJECT_DIRECTORY, '../app/public'), join(PROJECT_DIRECTORY, 'public'), {
    recursive: true,
  });
  execFileSync('setup-skia-web', ['public'], { cwd: PROJECT_DIRECTORY });
}

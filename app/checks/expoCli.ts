import { execFile } from 'node:child_process';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** It is inside the repository, so that a project placed in it resolves the installed packages. */
export async function createScratchDirectory() {
  const parentDirectory = join(APP_DIRECTORY, '.expo');
  await mkdir(parentDirectory, { recursive: true });
  return mkdtemp(join(parentDirectory, 'check-'));
}

/** Runs `command` offline in the app's directory, and resolves to its standard output. */
export async function runExpoTool(command: string, args: string[]) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
    },
  });
  return stdout;
}

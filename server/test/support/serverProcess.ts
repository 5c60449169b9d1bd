import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';

import { bundleServer, SERVER_BUNDLE_PATH } from '../../scripts/bundleServer';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Everything written to stdout and stderr so far. */
  outputLines: string[];
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const DEFAULT_SETTINGS = {
  MAIL_FROM: 'Tracker <tracker@example.com>',
  AUTH_SECRET: 'a-secret-that-only-tests-use',
  HOST: '127.0.0.1',
  PORT: '0',
};

/** As in `npm start`. */
const HEAP_LIMIT_OPTION = '--max-old-space-size=512';

let bundling: Promise<void> | undefined;

/**
 * Runs the production bundle, rebuilt once per test process, on a free port. It serves `app/dist`
 * if that exists. Rejects with the output if the process exits before it listens.
 */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  await (bundling ??= bundleServer());
  const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, SERVER_BUNDLE_PATH], {
    // Outside the repository root, so that a developer's .env is not read.
    cwd: dirname(SERVER_BUNDLE_PATH),
    env: { ...process.env, ...DEFAULT_SETTINGS, LOG_LEVEL: 'info', ...settings },
  });
  const closed = once(child, 'close');

  const outputLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const address = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => {
      reject(new Error(`The server exited with code ${child.exitCode}: ${outputLines.join('\n')}`));
    }, reject);
  });

  return {
    url,
    pid: child.pid,
    outputLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

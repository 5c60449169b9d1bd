import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

import type { ProgramOutput } from './program';

const require = createRequire(import.meta.url);

const HERMES_PATH =
  process.platform === 'darwin'
    ? require.resolve('hermes-engine-cli/osx-bin/hermes')
    : require.resolve('hermes-engine-cli/linux64-bin/hermes');

/** Optimized as a release build is, and with the heap limit that React Native sets. */
const HERMES_OPTIONS = ['-O', '-w', '-gc-max-heap=3GiB'];

/** Bundles a module that calls `runProgram` into syntax that the Hermes 0.12 VM accepts. */
export async function bundleForHermes(entryUrl: URL): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entryUrl)],
    inject: [fileURLToPath(new URL('runtime.ts', import.meta.url))],
    bundle: true,
    write: false,
    target: 'es2016',
    supported: { bigint: true },
    // Assigns class fields as Metro's preset does, instead of calling defineProperty for each.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    // Resolves each package as Metro does for a phone.
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const transformed = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
    configFile: false,
    compact: false,
    plugins: [
      require.resolve('@babel/plugin-transform-classes'),
      require.resolve('@babel/plugin-transform-block-scoping'),
    ],
  });
  if (!transformed?.code) throw new Error(`Babel produced no code for ${entryUrl.href}`);
  return transformed.code;
}

/** Runs `bundle` with `input`, and resolves to the program's result. Both pass through JSON. */
export async function runOnHermes(
  bundle: string,
  input: unknown,
  timeZone = 'UTC',
): Promise<unknown> {
  const directory = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const programPath = join(directory, 'program.js');
    const inputLiteral = JSON.stringify(JSON.stringify(input));
    const prelude = `'use strict'; var programInput = JSON.parse(${inputLiteral});`;
    await writeFile(programPath, prelude + bundle);
    const { stdout } = await promisify(execFile)(HERMES_PATH, [...HERMES_OPTIONS, programPath], {
      env: { ...process.env, TZ: timeZone },
    });
    const output = JSON.parse(stdout) as ProgramOutput;
    if ('error' in output) throw new Error(`The Hermes program threw ${output.error}`);
    return output.result;
  } finally {
    await rm(directory, { recursive: true });
  }
}

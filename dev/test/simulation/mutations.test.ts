import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

import { build, type Plugin } from 'esbuild';
import { expect, test } from 'vitest';

const MAX_SEED_COUNT = 100;

interface Mutation {
  file: RegExp;
  original: string;
  replacement: string;
}

function createMutationPlugin({ file, original, replacement }: Mutation): Plugin {
  return {
    name: 'mutation',
    setup({ onLoad }) {
      onLoad({ filter: file }, async ({ path }) => {
        const source = await readFile(path, 'utf8');
        if (!source.includes(original)) throw new Error(`${path} does not contain: ${original}`);
        return { contents: source.replace(original, replacement), loader: 'ts' };
      });
    },
  };
}

/** Runs the simulation against an in-memory bundle of the real source with one expression changed. */
async function runMutatedSimulations(mutation: Mutation) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('runSimulation.ts', import.meta.url))],
    bundle: true,
    write: false,
    platform: 'node',
    format: 'cjs',
    plugins: [createMutationPlugin(mutation)],
  });
  const bundle = { exports: {} as typeof import('./runSimulation') };
  const code = outputFiles.map(({ text }) => text).join('');
  compileFunction(code, ['module', 'require'])(bundle, createRequire(import.meta.url));
  await bundle.exports.runSimulations(1, MAX_SEED_COUNT);
}

test('the simulation fails if the server stamps a unit with its updatedAt (rule 2)', async () => {
  const simulation = runMutatedSimulations({
    file: /server.src.sync.push\.ts$/,
    original: 'stamp: lastStamp',
    replacement: 'stamp: Math.min(lastStamp, Date.parse(unit.record.updatedAt))',
  });

  await expect(simulation).rejects.toThrow(/needed self-repair|did not converge/);
});

test("the simulation fails if the server's unit always wins (rule 6)", async () => {
  const simulation = runMutatedSimulations({
    file: /phases.pull\.ts$/,
    original: 'if (!isLocalNewer)',
    replacement: 'if (true)',
  });

  await expect(simulation).rejects.toThrow('lost to its own ancestor');
});

test('the simulation fails if the local unit wins a tie (rule 6)', async () => {
  const simulation = runMutatedSimulations({
    file: /phases.pull\.ts$/,
    original: "putUnit(transaction, unit, 'sync')",
    replacement: 'if (localRecord?.updatedAt !== unit.record.updatedAt) $&',
  });

  await expect(simulation).rejects.toThrow('did not converge');
});

test('the simulation fails if a reply acknowledges a later edit (rule 7)', async () => {
  const simulation = runMutatedSimulations({
    file: /phases.push\.ts$/,
    original: 'if (isEditedSinceSent) continue;',
    replacement: '',
  });

  await expect(simulation).rejects.toThrow('neither stored nor pending');
});

test('the simulation fails if the cursor skips a push that does not follow it (rule 13)', async () => {
  const simulation = runMutatedSimulations({
    file: /phases.push\.ts$/,
    original: 'if (before === cursor)',
    replacement: '',
  });

  await expect(simulation).rejects.toThrow(/needed self-repair|did not converge/);
});

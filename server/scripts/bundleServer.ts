import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

export const SERVER_BUNDLE_PATH = fileURLToPath(new URL('../dist/main.mjs', import.meta.url));

/** Writes one file that includes every dependency, so a deployment needs no node_modules. */
export async function bundleServer(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('../..', import.meta.url)),
    entryPoints: ['server/src/main.ts'],
    outfile: SERVER_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    write: false,
    // The CommonJS dependencies call require() for Node's built-in modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
  });

  // A rename is atomic, so a process that starts meanwhile never loads half a file.
  await mkdir(dirname(SERVER_BUNDLE_PATH), { recursive: true });
  for (const { path, contents } of outputFiles) {
    const temporaryPath = `${path}.${randomUUID()}`;
    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, path);
  }
}

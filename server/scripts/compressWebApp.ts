import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json|svg|ttf|wasm|webmanifest)$/;

/** Qualities 10 and 11 take over ten times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
const GZIP_OPTIONS = { level: constants.Z_BEST_COMPRESSION };

/** Writes the `.br` and `.gz` siblings that the server sends instead of compressing per request. */
export async function compressWebApp(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true });
  const compressiblePaths = paths.filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path));
  await Promise.all(compressiblePaths.map((path) => compressFile(join(directory, path))));
}

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, GZIP_OPTIONS));
}

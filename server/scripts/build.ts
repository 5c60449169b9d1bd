import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { bundleServer } from './bundleServer';
import { compressWebApp } from './compressWebApp';

const webDirectory = fileURLToPath(new URL('../../app/dist', import.meta.url));

await bundleServer();
if (existsSync(webDirectory)) await compressWebApp(webDirectory);

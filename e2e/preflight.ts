// Runs first in `npm test`, so that a missing prerequisite is one line instead of many failures.
import { ADMIN_DATABASE_URL, createScratchDatabase } from '@tracker/server/testing';

import { findChromium } from './support/chromium';

async function checkPostgres() {
  try {
    await (await createScratchDatabase()).drop();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const host = URL.parse(ADMIN_DATABASE_URL)?.host ?? 'an invalid address';
    throw new Error(
      `PostgreSQL is not usable at ${host} (${message || code}): start it, or set DATABASE_URL to a user that may create databases.`,
      { cause },
    );
  }
}

try {
  findChromium();
  await checkPostgres();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

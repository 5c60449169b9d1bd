import { randomBytes } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

/** The server on which scratch databases are created. Its own database is never written to. */
export const ADMIN_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export interface ScratchDatabase {
  url: string;
  runQuery<Row extends object>(text: string, parameters?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** An empty database with a random name. A server migrates it at start. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `tracker_test_${randomBytes(8).toString('hex')}`;
  await runQuery(ADMIN_DATABASE_URL, `create database ${name} template template0`);

  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    runQuery: (text, parameters) => runQuery(url.href, text, parameters),
    async drop() {
      await runQuery(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}

async function runQuery<Row extends object>(url: string, text: string, parameters?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, parameters)).rows;
  } finally {
    await client.end();
  }
}

import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { UnavailableError } from '../UnavailableError';

/** Below the client's request timeout, so that an outage reaches the device as a 503. */
export const CONNECTION_TIMEOUT_MS = 8000;
const QUERY_TIMEOUT_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;

/** Connection, read-only standby, idle timeout, rollback, resources, lock, shutdown and I/O errors. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|55|57|58)/;

/** A pool that reports an outage as `UnavailableError`, and reads values in the API's form. */
export function createPool(connectionString: string): PostgresPool {
  const pool = new pg.Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the account lock of a replica that vanished without closing its connection.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreErrorEvent));

  return {
    connect: () => pool.connect().then(wrapClient, throwUnavailableError),
    end: () => pool.end(),
  };
}

function ignoreErrorEvent(): void {
  // An unhandled event would end the process. The pool replaces the connection; its queries reject.
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let isBroken = false;

  async function runQuery(text: string, parameters: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query(text, parameters);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      isBroken = true;
      return throwUnavailableError(error);
    }
  }

  return {
    // Kysely's type also has an overload for cursors, which this server does not use.
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(isBroken),
  };
}

/** An error without an SQLSTATE comes from the socket or from a timeout. */
function isTransientError(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
}

function throwUnavailableError(cause: unknown): never {
  throw new UnavailableError(`PostgreSQL is unavailable: ${String(cause)}`);
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

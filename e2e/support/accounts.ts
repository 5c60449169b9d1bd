import { createHttpSyncTransport } from '@tracker/api';
import { flattenUnits } from '@tracker/core/model';
import { listTestUnits, type TestRecords } from '@tracker/core/testing';
import { type Backend, unwrapResult } from '@tracker/server/testing';

/** Backs `records` up to the account of `email`, as another device would. */
export async function seedAccount(backend: Backend, email: string, records: TestRecords) {
  const { token } = await backend.signIn(email);
  const transport = createHttpSyncTransport({ baseUrl: backend.url });
  unwrapResult(await transport.push(token, flattenUnits(listTestUnits(records)), null));
}

/** Counts the plays that a new device would download. They must fit in one page. */
export async function countStoredPlays(backend: Backend, email: string) {
  const { token } = await backend.signIn(email);
  const transport = createHttpSyncTransport({ baseUrl: backend.url });
  return unwrapResult(await transport.pull(token, null)).changes.plays.length;
}

import { createHash, randomBytes } from 'node:crypto';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Database } from '../db/database';

const TOKEN_BYTE_COUNT = 32;
const IDLE_LIFETIME_MS = 90 * millisecondsInDay;
const MAX_LIFETIME_MS = 365 * millisecondsInDay;

/** A smaller extension is not written, so that a burst of requests costs at most one write. */
const MIN_EXTENSION_MS = millisecondsInMinute;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Resolves to the new session's token, of which only a hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + IDLE_LIFETIME_MS),
    })
    .execute();
  return token;
}

/** Resolves to the userId of a live session, and extends that session. */
export async function authenticateToken(
  database: Database,
  token: string,
  nowMs: number,
): Promise<string | null> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'createdAt', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || Date.parse(session.expiresAt) <= nowMs) return null;

  const maxExpiryMs = Date.parse(session.createdAt) + MAX_LIFETIME_MS;
  const expiryMs = Math.min(nowMs + IDLE_LIFETIME_MS, maxExpiryMs);
  if (expiryMs - Date.parse(session.expiresAt) >= MIN_EXTENSION_MS) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: new Date(expiryMs) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session.userId;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

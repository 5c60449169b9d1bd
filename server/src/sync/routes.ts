import {
  API_PATHS,
  HTTP_STATUS,
  NEXT_CURSOR_HEADER,
  pullQuerySchema,
  pushRequestSchema,
} from '@tracker/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { HttpError, UnauthorizedError } from '../http/errors';
import { parseInput, readBearerToken } from '../http/request';
import { createUploadLimiter } from '../http/uploadLimiter';
import type { SyncService } from './syncService';

/** Bounds the validation work and the `rejected` list that a body of tiny rows could cause. */
const MAX_PUSH_ROW_COUNT = 10_000;

const pushEnvelopeSchema = z.object({ changes: z.record(z.string(), z.unknown()) });

/** Resolves to the token's userId, or to null if the token is unknown or expired. */
export type Authenticator = (token: string) => Promise<string | null>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

export function registerSyncRoutes(
  server: FastifyInstance,
  sync: SyncService,
  authenticateToken: Authenticator,
): void {
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const userId = await authenticateToken(readBearerToken(request));
    if (userId === null) throw new UnauthorizedError();
    request.userId = userId;
  }

  server.decorateRequest('userId', '');
  // onRequest runs before the body is read, so an anonymous client cannot make the server parse one.
  const options = { onRequest: authenticateRequest };

  server.get(API_PATHS.sync, options, async (request, reply) => {
    const { since = null, limit } = parseInput(pullQuerySchema, request.query);
    const page = await sync.pull(request.userId, since, limit);
    if (!page) throw new UnauthorizedError();
    if (page.hasMore) reply.header(NEXT_CURSOR_HEADER, page.serverTime);
    return page;
  });

  const pushOptions = { onRequest: [authenticateRequest, createUploadLimiter()] };
  server.post(API_PATHS.sync, pushOptions, async (request) => {
    assertRowLimit(request.body);
    const { changes, since = null } = parseInput(pushRequestSchema, request.body);
    const receipt = await sync.push(request.userId, changes, since);
    if (!receipt) throw new UnauthorizedError();
    return receipt.rejected.length > 0 ? receipt : { ...receipt, rejected: undefined };
  });

  server.delete(API_PATHS.account, options, async (request, reply) => {
    await sync.deleteAccount(request.userId);
    return reply.code(HTTP_STATUS.noContent).send();
  });
}

/** Runs before the rows are validated, because validation allocates an issue for each bad one. */
function assertRowLimit(body: unknown): void {
  const { changes } = parseInput(pushEnvelopeSchema, body);
  const tables = Object.values(changes).filter((rows) => Array.isArray(rows));
  const rowCount = tables.reduce((count, rows) => count + rows.length, 0);
  if (rowCount > MAX_PUSH_ROW_COUNT) {
    const message = `changes: ${rowCount} rows exceed the limit of ${MAX_PUSH_ROW_COUNT}`;
    throw new HttpError(HTTP_STATUS.payloadTooLarge, message);
  }
}

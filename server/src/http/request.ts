import { HTTP_STATUS } from '@tracker/api';
import { describeValidationError } from '@tracker/core/model';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { HttpError, UnauthorizedError } from './errors';

/** Many clients declare JSON on every request, and Fastify refuses one that then has no body. */
export function allowEmptyJsonBodies(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<Buffer>(
    'application/json',
    // A buffer keeps a body off the JavaScript heap while it arrives.
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null);
      else void parseJson(request, body.toString(), done);
    },
  );
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new HttpError(HTTP_STATUS.badRequest, describeValidationError(result.error));
}

export function readBearerToken({ headers }: FastifyRequest): string {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw new UnauthorizedError();
  return token;
}

export function getPathname({ url }: FastifyRequest): string {
  return url.replace(/\?.*/, '');
}

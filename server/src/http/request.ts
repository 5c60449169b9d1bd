import { HTTP_STATUS } from '@tracker/api';
import { describeValidationError } from '@tracker/core/model';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { HttpError, UnauthorizedError } from './errors';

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

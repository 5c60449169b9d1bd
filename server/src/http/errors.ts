import { HTTP_STATUS } from '@tracker/api';
import { IssueLimitError } from '@tracker/core/model';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';

import { RateLimitError } from '../auth/rateLimit';
import { UnavailableError } from '../UnavailableError';

/** A client error. Its message is sent in the reply and is not logged. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(HTTP_STATUS.unauthorized, 'The bearer token is missing, unknown or expired');
  }
}

export function sendError(
  error: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = HTTP_STATUS.internalServerError, message } = error;

  if (error instanceof RateLimitError) {
    reply.header('Retry-After', error.retryAfterSeconds);
    return reply.code(HTTP_STATUS.tooManyRequests).send({ error: message });
  }
  if (error instanceof UnauthorizedError) {
    return reply.code(statusCode).header('WWW-Authenticate', 'Bearer').send({ error: message });
  }
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    // A connection closed during the upload would reach the client as a network error, not a 413.
    reply.removeHeader('Connection');
    const { bodyLimit } = request.routeOptions;
    return reply
      .code(statusCode)
      .send({ error: `The body exceeds the limit of ${bodyLimit} bytes` });
  }
  if (error instanceof IssueLimitError) {
    // The device answers a 413 with smaller batches, in which each invalid unit is named.
    return reply.code(HTTP_STATUS.payloadTooLarge).send({ error: message });
  }
  if (statusCode < HTTP_STATUS.internalServerError) {
    return reply.code(statusCode).send({ error: message });
  }

  request.log.error({ err: error }, 'request failed');
  return error instanceof UnavailableError
    ? reply.code(HTTP_STATUS.serviceUnavailable).send({ error: 'Service unavailable' })
    : reply.code(HTTP_STATUS.internalServerError).send({ error: 'Internal server error' });
}

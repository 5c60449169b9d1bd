import type { FastifyLoggerOptions } from 'fastify';

import { getPathname } from './request';

/** Serializes listed fields only: a query string or a PostgreSQL error's detail can hold user data. */
export function createLoggerOptions(level: string): FastifyLoggerOptions {
  return {
    level,
    serializers: {
      req: (request) => ({
        method: request.method,
        url: getPathname(request),
        remoteAddress: request.ip,
      }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}

import { basename, extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { getPathname } from './request';

/** Expo puts an MD5 of the content in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

export async function registerWebApp(server: FastifyInstance, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isImmutable = CONTENT_HASH_PATTERN.test(basename(path));
      response.setHeader(
        'Cache-Control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });
}

/** A missing file must stay a 404: HTML in place of a script would be cached as that script. */
export function isScreenRequest(request: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(request.method) && extname(getPathname(request)) === '';
}

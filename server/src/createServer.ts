import { constants as zlibConstants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import { API_PATHS, HTTP_STATUS, NEXT_CURSOR_HEADER } from '@tracker/api';
import fastify, { type FastifyInstance } from 'fastify';

import { registerSignInRoutes } from './auth/routes';
import type { SignInService } from './auth/signInService';
import type { Config } from './config';
import { sendError } from './http/errors';
import { createLoggerOptions } from './http/logging';
import { allowEmptyJsonBodies } from './http/request';
import { SECURITY_HEADERS } from './http/securityHeaders';
import { isScreenRequest, registerWebApp } from './http/webApp';
import { type Authenticator, registerSyncRoutes } from './sync/routes';
import type { SyncService } from './sync/syncService';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 30_000;

export interface ServerServices {
  config: Pick<Config, 'CORS_ORIGINS' | 'LOG_LEVEL' | 'TRUSTED_PROXIES'>;
  /** Null omits the sign-in routes, for tokens that are issued elsewhere. */
  signIn: SignInService | null;
  authenticateToken: Authenticator;
  sync: SyncService;
  /** Rejects with `UnavailableError` if requests cannot be served. */
  checkHealth: () => Promise<void>;
  /** The exported web app. Null serves the API only. */
  webDirectory: string | null;
}

export async function createServer(services: ServerServices): Promise<FastifyInstance> {
  const { config, webDirectory } = services;
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: createLoggerOptions(config.LOG_LEVEL),
  });
  server.setErrorHandler(sendError);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    // During shutdown, a keep-alive connection would hold the process until it timed out.
    if (!server.server.listening) reply.header('Connection', 'close');
    done();
  });

  await server.register(fastifyHelmet, SECURITY_HEADERS);
  if (config.CORS_ORIGINS.length > 0) {
    await server.register(fastifyCors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['Retry-After', NEXT_CURSOR_HEADER],
    });
  }
  // The fastest levels: most of a page is repeated keys and random ids, so higher ones gain little.
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    globalDecompression: false,
  });

  await server.register((api, _options, done) => {
    registerApiRoutes(api, services);
    done();
  });

  if (webDirectory !== null) await registerWebApp(server, webDirectory);
  server.setNotFoundHandler((request, reply) =>
    webDirectory !== null && isScreenRequest(request)
      ? reply.sendFile('index.html')
      : reply.code(HTTP_STATUS.notFound).send({ error: 'Not found' }),
  );
  return server;
}

function registerApiRoutes(api: FastifyInstance, services: ServerServices): void {
  allowEmptyJsonBodies(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });

  api.get(API_PATHS.health, { logLevel: 'silent' }, async () => {
    await services.checkHealth();
    return { status: 'ok' };
  });
  if (services.signIn) registerSignInRoutes(api, services.signIn);
  registerSyncRoutes(api, services.sync, services.authenticateToken);
}

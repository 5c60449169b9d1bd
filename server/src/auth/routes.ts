import { API_PATHS, codeRequestSchema, HTTP_STATUS, verifyRequestSchema } from '@tracker/api';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/errors';
import { parseInput, readBearerToken } from '../http/request';
import type { SignInService } from './signInService';

const MAX_BODY_BYTES = 16 * 1024;

export function registerSignInRoutes(server: FastifyInstance, signIn: SignInService): void {
  const options = { bodyLimit: MAX_BODY_BYTES };

  server.post(API_PATHS.requestCode, options, async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await signIn.requestCode(email, request.ip);
    return reply.code(HTTP_STATUS.noContent).send();
  });

  server.post(API_PATHS.verifyCode, options, async (request) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    const session = await signIn.verifyCode(email, code);
    if (!session) throw new HttpError(HTTP_STATUS.badRequest, 'code: wrong or expired');
    return session;
  });

  server.post(API_PATHS.signOut, options, async (request, reply) => {
    await signIn.signOut(readBearerToken(request));
    return reply.code(HTTP_STATUS.noContent).send();
  });
}

import type { AuthClient, AuthFailure } from '@tracker/core/sync';

import { API_PATHS, codeRequestSchema, verifyReplySchema, verifyRequestSchema } from './schemas';
import {
  HTTP_STATUS,
  type HttpClientOptions,
  type HttpReply,
  parseReplyBody,
  sendRequest,
} from './sendRequest';

/** Applies to a 429 without a numeric `Retry-After`, as a proxy may send. */
const DEFAULT_RETRY_AFTER_SECONDS = 60;

const UNREACHABLE = { ok: false, error: { kind: 'unreachable' } } as const;
const INVALID_EMAIL = { ok: false, error: { kind: 'invalid-email' } } as const;
const INVALID_CODE = { ok: false, error: { kind: 'invalid-code' } } as const;

export function createHttpAuthClient({ baseUrl }: HttpClientOptions): AuthClient {
  return {
    async requestCode(email) {
      const { data: body } = codeRequestSchema.safeParse({ email });
      if (!body) return INVALID_EMAIL;

      const path = API_PATHS.requestCode;
      const result = await sendRequest(baseUrl, { method: 'POST', path, body });
      if (!result.ok) return UNREACHABLE;

      const reply = result.value;
      if (reply.status === HTTP_STATUS.noContent) return { ok: true, value: undefined };
      if (reply.status === HTTP_STATUS.badRequest) return INVALID_EMAIL;
      return { ok: false, error: classifyFailure(reply) };
    },

    async verifyCode(email, code) {
      const { data: body } = verifyRequestSchema.safeParse({ email, code });
      if (!body) return INVALID_CODE;

      const path = API_PATHS.verifyCode;
      const result = await sendRequest(baseUrl, { method: 'POST', path, body });
      if (!result.ok) return UNREACHABLE;

      const reply = result.value;
      const session = reply.ok ? parseReplyBody(verifyReplySchema, reply) : null;
      if (session) return { ok: true, value: session };
      if (reply.status === HTTP_STATUS.badRequest) return INVALID_CODE;
      return { ok: false, error: classifyFailure(reply) };
    },

    async signOut(token) {
      await sendRequest(baseUrl, { method: 'POST', path: API_PATHS.signOut, token });
    },
  };
}

function classifyFailure({ status, headers }: HttpReply): AuthFailure {
  if (status !== HTTP_STATUS.tooManyRequests) return { kind: 'unreachable' };
  const seconds = Number(headers.get('Retry-After'));
  return {
    kind: 'rate-limited',
    retryAfterSeconds: seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS,
  };
}

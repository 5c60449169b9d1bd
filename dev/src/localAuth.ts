import { codeRequestSchema, verifyRequestSchema } from '@tracker/api';
import type { AuthClient } from '@tracker/core/sync';

const TOKEN_PREFIX = 'local-session';

/** Signs in without a network, with any six digits. The email address is the userId. */
export function createLocalAuthClient(createId: () => string): AuthClient {
  return {
    requestCode(email) {
      const { success } = codeRequestSchema.safeParse({ email });
      return Promise.resolve(
        success ? { ok: true, value: undefined } : { ok: false, error: { kind: 'invalid-email' } },
      );
    },

    verifyCode(email, code) {
      const { data } = verifyRequestSchema.safeParse({ email, code });
      if (!data) return Promise.resolve({ ok: false, error: { kind: 'invalid-code' } });

      const token = [TOKEN_PREFIX, data.email, createId()].join(':');
      return Promise.resolve({ ok: true, value: { token, userId: data.email, email: data.email } });
    },

    signOut: () => Promise.resolve(),
  };
}

/** The userId in a token from `createLocalAuthClient`, or null for any other token. */
export function parseLocalToken(token: string): string | null {
  const [prefix, userId = null] = token.split(':');
  return prefix === TOKEN_PREFIX ? userId : null;
}

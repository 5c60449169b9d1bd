import * as z from 'zod';

import type { Result } from '../model';

export const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });
export type Session = z.output<typeof sessionSchema>;

export type AuthFailure =
  | { kind: 'unreachable' }
  | { kind: 'invalid-email' }
  | { kind: 'invalid-code' }
  | { kind: 'rate-limited'; retryAfterSeconds: number };

export interface AuthClient {
  requestCode(email: string): Promise<Result<void, AuthFailure>>;
  verifyCode(email: string, code: string): Promise<Result<Session, AuthFailure>>;
  /** Revokes `token` on the server. It never rejects, because signing out must work offline. */
  signOut(token: string): Promise<void>;
}

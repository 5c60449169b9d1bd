import * as z from 'zod';

import { digestSchema, makeOptional } from '../model';

const signInSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** True from when Merge or Replace is asked until it is answered. */
  isChoiceRequired: z.boolean(),
});

/** What the device remembers of its account. The count of pending changes is `pending.size`. */
export const syncStateSchema = z.object({
  /** The account that the local data is linked to. It outlives a sign-out. */
  userId: makeOptional(z.string()),
  /** The pull cursor, as the server sent it. */
  lastPulledAt: makeOptional(z.string()),
  /** When a sync last completed, by the device's clock. */
  lastSyncedAtMs: makeOptional(z.number()),
  /** The server digest that triggered a self-repair, until the two digests match again. */
  repairedDigest: makeOptional(digestSchema),
  /** Who is signed in. It outlives an expired token, which the `SessionStore` holds. */
  signIn: makeOptional(signInSchema),
});

export type SyncState = z.output<typeof syncStateSchema>;

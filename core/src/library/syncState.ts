import * as z from 'zod';

import { makeOptional } from '../model';

/** What the device remembers of its account. The spec's `pendingChanges` is `pending.size`. */
export const syncStateSchema = z.object({
  userId: makeOptional(z.string()),
  /** The pull cursor, as the server sent it. */
  lastPulledAt: makeOptional(z.string()),
});

export type SyncState = z.output<typeof syncStateSchema>;

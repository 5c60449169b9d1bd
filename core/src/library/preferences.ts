import * as z from 'zod';

export const preferencesSchema = z.object({
  collectionLayout: z.enum(['list', 'grid']).default('list'),
  /** Requesting a cover reveals the device's IP address to BoardGameGeek, so it is opt-in. */
  areRemoteCoversEnabled: z.boolean().default(false),
});

export type Preferences = z.output<typeof preferencesSchema>;

import * as z from 'zod';

import { type Player, playerNameSchema } from '../model';
import { isPlayerNameTaken } from './commands/players';
import type { LibraryView } from './LibraryView';

export type PlayerFormValues = Pick<Player, 'name' | 'color' | 'isMe' | 'archived'>;

/** `playerId` is the player being edited, or the id that a new player will get. */
export function createPlayerFormSchema(
  view: LibraryView,
  playerId: string,
): z.ZodType<PlayerFormValues> {
  return z
    .object({
      name: z.string().trim().pipe(playerNameSchema),
      color: z.string(),
      isMe: z.boolean(),
      archived: z.boolean(),
    })
    .refine(({ name, archived }) => archived || !isPlayerNameTaken(view, name, playerId), {
      path: ['name'],
      error: 'Another player already has this name',
    });
}

import * as z from 'zod';

import { calendarDateSchema } from '../model';

const PLAY_SUBSETS = [
  'counted',
  'competitive',
  'coop',
  'solo',
  'timed',
  'scored',
  'winner-scored',
  'start-player',
  'start-player-won',
  'new-to-me',
] as const;
export type PlaySubset = (typeof PLAY_SUBSETS)[number];

/** Selects the plays that meet every given criterion. It is serializable, for use in a URL. */
export const playFilterSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    gameId: z.string(),
    /** The play is of one of these games. */
    gameIds: z.array(z.string()),
    expansionId: z.string(),
    /** All of these players took part. */
    playerIds: z.array(z.string()),
    /** The result counts, and all of these players won. */
    winnerIds: z.array(z.string()),
    /** The result counts, and all of these players took part without winning. */
    loserIds: z.array(z.string()),
    /** Part of the game's name, the notes or the location. Text criteria ignore case and accents. */
    search: z.string(),
    location: z.string(),
    /** The number of seats, guests included. */
    tableSize: z.coerce.number().int().positive(),
    role: z.string(),
    winningRole: z.string(),
    subset: z.enum(PLAY_SUBSETS),
    playIds: z.array(z.string()),
  })
  .partial();

export type PlayFilter = z.output<typeof playFilterSchema>;

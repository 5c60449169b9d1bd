import * as z from 'zod';

import {
  calendarDateSchema,
  createNameSchema,
  defaultCreatedAt,
  idSchema,
  makeOptional,
  notesSchema,
  positiveIntegerSchema,
  priceSchema,
  textSchema,
  unitFields,
} from './fields';
import { MAX_GAME_NAME_LENGTH, MAX_SCORE_SHEET_ROWS } from './limits';

export const SCORING_MODES = ['highest', 'lowest', 'coop', 'none'] as const;
export type ScoringMode = (typeof SCORING_MODES)[number];

export const COLLECTION_STATUSES = ['owned', 'wishlist', 'previously_owned', 'not_owned'] as const;
export type CollectionStatus = (typeof COLLECTION_STATUSES)[number];

/** The only origin that a cover may be requested from: BoardGameGeek's image host. */
export const COVER_ORIGIN = 'https://cf.geekdo-images.com';

export const coverUrlSchema = z
  .string()
  .startsWith(`${COVER_ORIGIN}/`)
  .regex(/^[!-~]{1,1000}$/);

export const gameNameSchema = createNameSchema(MAX_GAME_NAME_LENGTH);

export const playerRangeCheck = z.refine<{ minPlayers: number | null; maxPlayers: number | null }>(
  ({ minPlayers, maxPlayers }) =>
    minPlayers === null || maxPlayers === null || minPlayers <= maxPlayers,
  { path: ['maxPlayers'], error: "Max players can't be less than min players" },
);

export const gameSchema = z
  .object({
    ...unitFields,
    name: gameNameSchema,
    minPlayers: makeOptional(positiveIntegerSchema),
    maxPlayers: makeOptional(positiveIntegerSchema),
    playTimeMin: makeOptional(positiveIntegerSchema),
    scoringMode: z.enum(SCORING_MODES),
    status: z.enum(COLLECTION_STATUSES),
    acquiredOn: makeOptional(calendarDateSchema),
    notes: makeOptional(notesSchema),
    pricePaid: makeOptional(priceSchema),
    coverUrl: makeOptional(coverUrlSchema),
    /** The row labels that a new play's score sheet starts with. */
    scoreSheetRows: makeOptional(z.array(textSchema).max(MAX_SCORE_SHEET_ROWS)),
    mergedInto: makeOptional(idSchema),
  })
  .check(playerRangeCheck)
  .transform(defaultCreatedAt);

export type Game = z.output<typeof gameSchema>;

export const expansionSchema = z
  .object({
    ...unitFields,
    gameId: idSchema,
    name: gameNameSchema,
    status: z.enum(COLLECTION_STATUSES),
    acquiredOn: makeOptional(calendarDateSchema),
    notes: makeOptional(notesSchema),
  })
  .transform(defaultCreatedAt);

export type Expansion = z.output<typeof expansionSchema>;

import * as z from 'zod';

import {
  createIntegerSchema,
  defaultCreatedAt,
  idSchema,
  instantSchema,
  makeOptional,
  notesSchema,
  positiveIntegerSchema,
  scoreSchema,
  textSchema,
  unitFields,
} from './fields';
import { SCORING_MODES } from './game';
import {
  MAX_DURATION_MINUTES,
  MAX_PARTICIPANTS,
  MAX_PLAY_EXPANSIONS,
  MAX_SCORE_SHEET_ROWS,
  MIN_DURATION_MINUTES,
} from './limits';

export const COOP_RESULTS = ['win', 'loss'] as const;
export type CoopResult = (typeof COOP_RESULTS)[number];

export const durationSchema = createIntegerSchema(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES);

const participantSchema = z.object({
  id: idSchema,
  /** Null for a guest. */
  playerId: makeOptional(idSchema),
  score: makeOptional(scoreSchema),
  isWinner: z.boolean().default(false),
  team: makeOptional(textSchema),
  firstPlay: z.boolean().default(false),
  /** Computed from the scores when the play is saved. */
  rank: makeOptional(positiveIntegerSchema),
  /** A finishing place entered by hand, shown where there is no rank. */
  place: makeOptional(positiveIntegerSchema),
  role: makeOptional(textSchema),
  startPlayer: z.boolean().default(false),
});

export type Participant = z.output<typeof participantSchema>;

const scoreSheetRowSchema = z.object({
  label: textSchema,
  /** One cell for each participant, in the order of `Play.participants`. */
  scores: z.array(scoreSchema.nullable()).max(MAX_PARTICIPANTS),
});

export type ScoreSheetRow = z.output<typeof scoreSheetRowSchema>;

function areIdsDistinct(ids: readonly (string | null)[]): boolean {
  const presentIds = ids.filter((id) => id !== null);
  return new Set(presentIds).size === presentIds.length;
}

/** A play with its participants and expansion links, which are stored and synced as one unit. */
export const playSchema = z
  .object({
    ...unitFields,
    gameId: idSchema,
    playedAt: instantSchema,
    durationMin: makeOptional(durationSchema),
    location: makeOptional(textSchema),
    notes: makeOptional(notesSchema),
    scoringMode: z.enum(SCORING_MODES),
    coopResult: makeOptional(z.enum(COOP_RESULTS)),
    variant: makeOptional(textSchema),
    resultIgnored: z.boolean().default(false),
    scoreSheet: makeOptional(z.array(scoreSheetRowSchema).max(MAX_SCORE_SHEET_ROWS)),
    expansionIds: z
      .array(idSchema)
      .max(MAX_PLAY_EXPANSIONS)
      .refine(areIdsDistinct, 'An expansionId occurs twice'),
    participants: z
      .array(participantSchema)
      .max(MAX_PARTICIPANTS)
      .refine((all) => areIdsDistinct(all.map(({ id }) => id)), 'An id occurs twice')
      .refine(
        (all) => areIdsDistinct(all.map(({ playerId }) => playerId)),
        'A playerId occurs twice',
      ),
  })
  .refine((play) => play.deletedAt !== null || play.participants.length > 0, {
    path: ['participants'],
    error: 'A live play needs at least 1 participant',
  })
  .transform(defaultCreatedAt);

export type Play = z.output<typeof playSchema>;

/** Reduces a deleted play to its tombstone, which keeps no text and no children. */
export function stripPlayContent(play: Play): Play {
  return {
    ...play,
    location: null,
    notes: null,
    variant: null,
    scoreSheet: null,
    expansionIds: [],
    participants: [],
  };
}

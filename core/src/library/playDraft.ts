import * as z from 'zod';

import { COOP_RESULTS, idSchema, playSchema, SCORING_MODES } from '../model';

// Every string below is text as typed, which may be invalid.

const participantValuesSchema = z.object({
  id: idSchema,
  /** Null for a guest. */
  playerId: idSchema.nullable(),
  score: z.string(),
  /** By the index of `sheetLabels`; a missing cell is blank. */
  sheetScores: z.array(z.string()),
  isWinner: z.boolean(),
  team: z.string(),
  /** Null while the flag is computed from the player's earlier plays. */
  firstPlay: z.boolean().nullable(),
  place: z.string(),
  role: z.string(),
  startPlayer: z.boolean(),
});

const playTimerSchema = z.object({
  /** The time counted before `resumedAtMs`. */
  accumulatedMs: z.number(),
  /** Epoch milliseconds, or null while paused. */
  resumedAtMs: z.number().nullable(),
});

const playFormValuesSchema = z.object({
  gameId: idSchema.nullable(),
  expansionIds: z.array(idSchema),
  /** The exact instant that the form opened with. `date` and `time` are null until edited. */
  initialPlayedAtMs: z.number(),
  date: z.string().nullable(),
  time: z.string().nullable(),
  duration: z.string(),
  timer: playTimerSchema.nullable(),
  location: z.string(),
  variant: z.string(),
  notes: z.string(),
  scoringMode: z.enum(SCORING_MODES),
  coopResult: z.enum(COOP_RESULTS).nullable(),
  resultIgnored: z.boolean(),
  participants: z.array(participantValuesSchema),
  /** The row labels of the score sheet; empty if the play has none. */
  sheetLabels: z.array(z.string()),
  areWinnersAutomatic: z.boolean(),
  areTeamResultsShared: z.boolean(),
});

export const playDraftSchema = z.object({
  /** The id of the play that the draft is saved as. */
  id: idSchema,
  /** The play as it was when editing began, or null for a new play. */
  originalPlay: playSchema.nullable(),
  values: playFormValuesSchema,
});

export type ParticipantValues = z.output<typeof participantValuesSchema>;
export type PlayTimer = z.output<typeof playTimerSchema>;
export type PlayFormValues = z.output<typeof playFormValuesSchema>;
export type PlayDraft = z.output<typeof playDraftSchema>;

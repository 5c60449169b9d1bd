import type { ZodType } from 'zod';

import type { LibraryView, ParticipantValues, PlayDraft, PlayFormValues } from '../library';
import {
  MAX_DURATION_MINUTES,
  MAX_PARTICIPANTS,
  MAX_PLAY_EXPANSIONS,
  notesSchema,
  positiveIntegerSchema,
  textSchema,
} from '../model';
import {
  createIntegerInputSchema,
  createTextInputSchema,
  parseScore,
  SCORE_ERROR_MESSAGES,
} from '../rules';
import { playDateSchema, playTimeSchema } from './playedAt';
import type { ScoreCell } from './scoreCells';
import { durationInputSchema, getDurationText } from './timer';

/** Messages by field name, in the order in which the form shows the fields. */
export type PlayFormErrors = Record<string, string | undefined>;

type FieldResult = [fieldName: string, message: string | undefined];

export const placeInputSchema = createIntegerInputSchema(positiveIntegerSchema);
const textInputSchema = createTextInputSchema(textSchema);
const notesInputSchema = createTextInputSchema(notesSchema);

export function getParticipantFieldName(
  participantId: string,
  field: keyof ParticipantValues,
): string {
  return `${participantId}/${field}`;
}

export function getCellFieldName({ participantId, rowIndex }: ScoreCell): string {
  return rowIndex === null
    ? getParticipantFieldName(participantId, 'score')
    : `${getParticipantFieldName(participantId, 'sheetScores')}/${rowIndex}`;
}

/** Whatever `draft.originalPlay` already holds is valid, so a stored play can always be saved. */
export function validatePlayDraft(
  view: LibraryView,
  draft: PlayDraft,
  nowMs: number,
): PlayFormErrors {
  const { values } = draft;
  const results: FieldResult[] = [
    ['gameId', validateGame(view, draft)],
    ...values.participants.flatMap((participant) => validateParticipant(view, draft, participant)),
    ['participants', validateParticipantCount(values)],
    ['coopResult', validateCoopResult(draft)],
    ...validateSheet(values),
    ['date', validateText(playDateSchema, values.date)],
    ['time', validateText(playTimeSchema, values.time)],
    ['expansionIds', validateExpansionCount(values)],
    ['duration', validateDuration(values, nowMs)],
    ['location', validateText(textInputSchema, values.location)],
    ['variant', validateText(textInputSchema, values.variant)],
    ['notes', validateText(notesInputSchema, values.notes)],
  ];
  return Object.fromEntries(results.filter(([, message]) => message !== undefined));
}

function validateText(schema: ZodType, text: string | null): string | undefined {
  return text === null ? undefined : schema.safeParse(text).error?.issues[0]?.message;
}

export function validateScore(text: string): string | undefined {
  const result = parseScore(text);
  return result.ok ? undefined : SCORE_ERROR_MESSAGES[result.error];
}

function validateGame(view: LibraryView, { values, originalPlay }: PlayDraft): string | undefined {
  if (values.gameId === null) return 'Choose the game that you played';
  if (view.findGame(values.gameId) || values.gameId === originalPlay?.gameId) return undefined;
  return 'This game was deleted. Choose another';
}

function validateParticipant(
  view: LibraryView,
  draft: PlayDraft,
  participant: ParticipantValues,
): FieldResult[] {
  const { id, score, team, role, place } = participant;
  return [
    [getParticipantFieldName(id, 'playerId'), validatePlayer(view, draft, participant)],
    [getParticipantFieldName(id, 'score'), validateScore(score)],
    [getParticipantFieldName(id, 'team'), validateText(textInputSchema, team)],
    [getParticipantFieldName(id, 'role'), validateText(textInputSchema, role)],
    [getParticipantFieldName(id, 'place'), validateText(placeInputSchema, place)],
  ];
}

function validatePlayer(
  view: LibraryView,
  { values, originalPlay }: PlayDraft,
  { id, playerId }: ParticipantValues,
): string | undefined {
  if (playerId === null) return undefined;
  const isOriginal = originalPlay?.participants.some((other) => other.playerId === playerId);
  if (!view.findPlayer(playerId) && !isOriginal) return 'This player was deleted. Choose another';

  // Compared through the view, since two players of a draft can have been merged since.
  const player = view.getPlayer(playerId);
  const firstOccurrence = values.participants.find(
    (other) => other.playerId !== null && view.getPlayer(other.playerId).id === player.id,
  );
  return firstOccurrence?.id === id ? undefined : `${player.name} is already in this play`;
}

function validateParticipantCount({ participants }: PlayFormValues): string | undefined {
  if (participants.length === 0) return 'Add at least one player';
  if (participants.length <= MAX_PARTICIPANTS) return undefined;
  return `A play can have at most ${MAX_PARTICIPANTS} players`;
}

function validateExpansionCount({ expansionIds }: PlayFormValues): string | undefined {
  if (expansionIds.length <= MAX_PLAY_EXPANSIONS) return undefined;
  return `A play can have at most ${MAX_PLAY_EXPANSIONS} expansions`;
}

function validateCoopResult({ values, originalPlay }: PlayDraft): string | undefined {
  if (!isCoopResultMissing(values)) return undefined;
  return originalPlay && isCoopResultMissing(originalPlay) ? undefined : 'Choose Win or Loss';
}

function isCoopResultMissing({
  scoringMode,
  coopResult,
  resultIgnored,
}: Pick<PlayFormValues, 'scoringMode' | 'coopResult' | 'resultIgnored'>): boolean {
  return scoringMode === 'coop' && coopResult === null && !resultIgnored;
}

/** A cell is too small for its message, so the `scoreSheet` field repeats the first one. */
function validateSheet({ sheetLabels, participants }: PlayFormValues): FieldResult[] {
  const cellResults = sheetLabels.flatMap((_, rowIndex) =>
    participants.map(({ id, sheetScores }): FieldResult => [
      getCellFieldName({ participantId: id, rowIndex }),
      validateScore(sheetScores[rowIndex] ?? ''),
    ]),
  );
  const messages = [
    ...sheetLabels.map((label) => validateText(textInputSchema, label)),
    ...cellResults.map(([, message]) => message),
  ];
  return [['scoreSheet', messages.find(Boolean)], ...cellResults];
}

function validateDuration(values: PlayFormValues, nowMs: number): string | undefined {
  const message = validateText(durationInputSchema, getDurationText(values, nowMs));
  if (message === undefined || !values.timer) return message;
  return `The timer ran past ${MAX_DURATION_MINUTES} minutes. Enter the duration`;
}

import { dequal } from 'dequal';

import type { LibraryView, PlayDraft, PlayFormValues, PlayInput } from '../library';
import type { Participant, ScoreSheetRow } from '../model';
import { createFirstPlayPredicate } from './firstPlay';
import { convertPlayToValues } from './initialValues';
import { getPlayedAtMs } from './playedAt';
import { isSheetBlank } from './scoreSheet';
import { durationInputSchema, getDurationText } from './timer';
import { placeInputSchema } from './validation';
import { readScore } from './winners';

/** `draft` must have passed `validatePlayDraft`. */
export function convertDraftToPlay(view: LibraryView, draft: PlayDraft, nowMs: number): PlayInput {
  const { id, values, originalPlay } = draft;
  if (values.gameId === null) throw new Error(`Draft ${id} has no gameId`);
  return {
    id,
    gameId: values.gameId,
    expansionIds: values.expansionIds,
    playedAt: new Date(getPlayedAtMs(values)).toISOString(),
    durationMin: durationInputSchema.parse(getDurationText(values, nowMs)),
    location: parseIfEdited(values.location, originalPlay?.location, readText),
    variant: parseIfEdited(values.variant, originalPlay?.variant, readText),
    notes: parseIfEdited(values.notes, originalPlay?.notes, readText),
    scoringMode: values.scoringMode,
    coopResult: values.coopResult,
    resultIgnored: values.resultIgnored,
    participants: convertParticipants(view, draft),
    scoreSheet: convertSheet(draft),
  };
}

/** Parsing normalizes text, so an unedited field keeps its stored value instead. */
function parseIfEdited(
  text: string,
  storedValue: string | null | undefined,
  parseText: (text: string) => string | null,
): string | null {
  return text === storedValue ? storedValue : parseText(text);
}

function readText(text: string): string | null {
  return text.trim() || null;
}

function convertParticipants(
  view: LibraryView,
  { id, values, originalPlay }: PlayDraft,
): Participant[] {
  const isFirstPlay = createFirstPlayPredicate(view, {
    playId: id,
    gameId: values.gameId,
    playedAtMs: getPlayedAtMs(values),
  });
  return values.participants.map((participant) => {
    const original = originalPlay?.participants.find((other) => other.id === participant.id);
    return {
      id: participant.id,
      playerId: participant.playerId,
      score: parseIfEdited(participant.score, original?.score, readScore),
      isWinner: participant.isWinner,
      team: parseIfEdited(participant.team, original?.team, readText),
      firstPlay: isFirstPlay(participant),
      rank: original?.rank ?? null,
      place: placeInputSchema.parse(participant.place),
      role: parseIfEdited(participant.role, original?.role, readText),
      startPlayer: participant.startPlayer,
    };
  });
}

function convertSheet({ values, originalPlay }: PlayDraft): ScoreSheetRow[] | null {
  if (originalPlay && haveEqualSheets(values, convertPlayToValues(originalPlay))) {
    return originalPlay.scoreSheet;
  }
  const isUnused = isSheetBlank(values) && !originalPlay?.scoreSheet;
  if (isUnused || values.sheetLabels.length === 0) return null;

  return values.sheetLabels.map((label, rowIndex) => {
    const originalRow = originalPlay?.scoreSheet?.[rowIndex];
    return {
      label: parseIfEdited(label, originalRow?.label, readText) ?? '',
      scores: values.participants.map(({ sheetScores }, index) =>
        parseIfEdited(sheetScores[rowIndex] ?? '', originalRow?.scores[index], readScore),
      ),
    };
  });
}

function haveEqualSheets(left: PlayFormValues, right: PlayFormValues): boolean {
  const listColumns = ({ participants }: PlayFormValues): string[][] =>
    participants.map(({ sheetScores }) => sheetScores);
  return (
    dequal(left.sheetLabels, right.sheetLabels) && dequal(listColumns(left), listColumns(right))
  );
}

import { dequal } from 'dequal';

import { type PlayDraft, type PlayInput, savePlay, type Transaction } from '../library';
import { convertDraftToPlay } from './convertDraft';

/** The fields of one group depend on each other, so they are written together or not at all. */
const FIELD_GROUPS: readonly (readonly (keyof PlayInput)[])[] = [
  ['gameId', 'expansionIds'],
  ['scoringMode', 'coopResult', 'participants', 'scoreSheet'],
  ['resultIgnored'],
  ['playedAt'],
  ['durationMin'],
  ['location'],
  ['variant'],
  ['notes'],
];

export function storePlayDraft({ state, draft }: Transaction, playDraft: PlayDraft): void {
  if (!dequal(state.drafts.get(playDraft.id), playDraft)) draft.drafts.set(playDraft.id, playDraft);
}

export function discardPlayDraft({ draft }: Transaction, draftId: string): void {
  draft.drafts.delete(draftId);
}

/** Saves a valid draft as its play and discards it, in one transaction. */
export function commitPlayDraft(transaction: Transaction, playDraft: PlayDraft): void {
  const { view, nowMs } = transaction;
  const { id, originalPlay } = playDraft;
  const editedPlay = convertDraftToPlay(view, playDraft, nowMs);
  const currentPlay = originalPlay && view.findPlay(id);

  savePlay(
    transaction,
    currentPlay ? applyEdits(currentPlay, originalPlay, editedPlay) : editedPlay,
  );
  discardPlayDraft(transaction, id);
}

/** A sync can change the play while its draft exists; only what the user edited replaces that. */
function applyEdits(current: PlayInput, original: PlayInput, edited: PlayInput): PlayInput {
  const editedFields = FIELD_GROUPS.filter((fields) =>
    fields.some((field) => !dequal(original[field], edited[field])),
  ).flat();
  return { ...current, ...Object.fromEntries(editedFields.map((field) => [field, edited[field]])) };
}

/** The latest play first. */
export function sortPlayDrafts(drafts: Iterable<PlayDraft>): PlayDraft[] {
  return [...drafts].sort(
    (left, right) => right.values.initialPlayedAtMs - left.values.initialPlayedAtMs,
  );
}

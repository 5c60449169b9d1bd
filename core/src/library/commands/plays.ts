import { dequal } from 'dequal';

import { type Play, playSchema, stripPlayContent } from '../../model';
import { applyScoringMode } from '../../rules';
import { isKeptPlayExpired, listKeptPlays } from '../keptPlay';
import { editUnit, getTimestamp, type Transaction } from '../transaction';

/** What the user enters for a play. */
export type PlayInput = Omit<Play, 'createdAt' | 'updatedAt' | 'deletedAt' | 'sourceIds'>;

/** Creates or replaces a play. Saving a play as it currently reads writes nothing. */
export function savePlay(transaction: Transaction, input: PlayInput): void {
  const stored = transaction.state.plays.get(input.id);
  const current = stored && transaction.view.findPlay(input.id);
  const play = normalizePlay({
    updatedAt: getTimestamp(transaction),
    ...stored,
    ...input,
    deletedAt: null,
  });
  if (current && dequal(normalizePlay(current), play)) return;
  editUnit(transaction, 'plays', play);
}

function normalizePlay(fields: Partial<Play>): Play {
  return applyScoringMode(playSchema.parse(fields));
}

/** Leaves a tombstone and drops any unsaved edit; the play's content moves to the kept plays. */
export function deletePlay(transaction: Transaction, playId: string): void {
  transaction.draft.drafts.delete(playId);
  const play = transaction.state.plays.get(playId);
  if (play?.deletedAt !== null) return;
  const deletedAt = getTimestamp(transaction);
  editUnit(transaction, 'plays', { ...stripPlayContent(play), deletedAt });
}

/** Restores a kept version as a new local edit. A live version that it replaces is kept in turn. */
export function restoreKeptPlay(transaction: Transaction, keptPlayId: string): void {
  const keptPlay = transaction.state.keptPlays.get(keptPlayId);
  if (!keptPlay) return;
  transaction.draft.keptPlays.delete(keptPlayId);
  editUnit(transaction, 'plays', keptPlay.play);
}

/** Restores the version that the latest deletion of `playId` removed. */
export function undoPlayDeletion(transaction: Transaction, playId: string): void {
  const keptPlay = listKeptPlays(transaction.state.keptPlays.values(), transaction.nowMs).find(
    ({ play, reason }) => play.id === playId && reason === 'deleted',
  );
  if (keptPlay) restoreKeptPlay(transaction, keptPlay.id);
}

export function removeExpiredKeptPlays({ state, draft, nowMs }: Transaction): void {
  for (const keptPlay of state.keptPlays.values()) {
    if (isKeptPlayExpired(keptPlay, nowMs)) draft.keptPlays.delete(keptPlay.id);
  }
}

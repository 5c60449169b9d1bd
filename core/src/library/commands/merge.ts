import { type CollectionStatus, type Game, MAX_NOTES_LENGTH, MAX_SOURCE_IDS } from '../../model';
import { editUnit, type Transaction } from '../transaction';

// A merge writes only its two records. Plays and expansions follow `mergedInto` when they are read.

export interface MergeRequest {
  /** The record that stays, and whose name is kept. */
  survivorId: string;
  duplicateId: string;
}

/** `unavailable`: a record was deleted, or the two were merged, since the user chose them. */
export type MergeOutcome = 'merged' | 'unavailable' | 'notes-too-long';

const STATUS_PRECEDENCE: CollectionStatus[] = ['owned', 'previously_owned', 'wishlist'];

export function mergePlayers(transaction: Transaction, request: MergeRequest): MergeOutcome {
  const survivor = transaction.view.findPlayer(request.survivorId);
  const duplicate = transaction.view.findPlayer(request.duplicateId);
  if (!survivor || !duplicate || survivor.id === duplicate.id) return 'unavailable';

  editUnit(transaction, 'players', { ...duplicate, mergedInto: survivor.id });
  editUnit(transaction, 'players', {
    id: survivor.id,
    isMe: survivor.isMe || duplicate.isMe,
    archived: survivor.archived && duplicate.archived,
    sourceIds: combineSourceIds(survivor.sourceIds, duplicate.sourceIds),
    deletedAt: null,
  });
  return 'merged';
}

export function mergeGames(transaction: Transaction, request: MergeRequest): MergeOutcome {
  const { view, state, draft } = transaction;
  const survivor = view.findGame(request.survivorId);
  const duplicate = view.findGame(request.duplicateId);
  if (!survivor || !duplicate || survivor.id === duplicate.id) return 'unavailable';

  const combined = combineGames(survivor, duplicate);
  if ((combined.notes?.length ?? 0) > MAX_NOTES_LENGTH) return 'notes-too-long';

  editUnit(transaction, 'games', { id: duplicate.id, mergedInto: survivor.id });
  editUnit(transaction, 'games', combined);

  const coverKey = state.covers.get(duplicate.id);
  if (coverKey !== undefined && !state.covers.has(survivor.id)) {
    draft.covers.set(survivor.id, coverKey);
    draft.covers.delete(duplicate.id);
  }
  return 'merged';
}

function combineGames(survivor: Game, duplicate: Game): Game {
  const statuses = [survivor.status, duplicate.status];
  // Taken as a pair, since a bound from each game could put minPlayers over maxPlayers.
  const hasPlayerRange = survivor.minPlayers !== null || survivor.maxPlayers !== null;
  const { minPlayers, maxPlayers } = hasPlayerRange ? survivor : duplicate;
  return {
    ...survivor,
    minPlayers,
    maxPlayers,
    status: STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'not_owned',
    playTimeMin: survivor.playTimeMin ?? duplicate.playTimeMin,
    acquiredOn: survivor.acquiredOn ?? duplicate.acquiredOn,
    pricePaid: survivor.pricePaid ?? duplicate.pricePaid,
    coverUrl: survivor.coverUrl ?? duplicate.coverUrl,
    scoreSheetRows: survivor.scoreSheetRows ?? duplicate.scoreSheetRows,
    notes: combineNotes(survivor, duplicate),
    sourceIds: combineSourceIds(survivor.sourceIds, duplicate.sourceIds),
    deletedAt: null,
  };
}

/** A second price or acquisition date has no field of its own, so it goes to the notes. */
function combineNotes(survivor: Game, duplicate: Game): string | null {
  const paragraphs = [
    survivor.notes,
    duplicate.notes,
    describeConflict('Also paid', survivor.pricePaid, duplicate.pricePaid),
    describeConflict('Also acquired', survivor.acquiredOn, duplicate.acquiredOn),
  ];
  return [...new Set(paragraphs.filter(Boolean))].join('\n\n') || null;
}

function describeConflict(label: string, kept: string | null, other: string | null): string | null {
  return kept !== null && other !== null && kept !== other ? `${label}: ${other}` : null;
}

/** Ids past the limit stay on the merged record, where an import still matches them. */
function combineSourceIds(survivorIds: string[], duplicateIds: string[]): string[] {
  return [...new Set([...survivorIds, ...duplicateIds])].slice(0, MAX_SOURCE_IDS);
}

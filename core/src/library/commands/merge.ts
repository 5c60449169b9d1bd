import { type Game, MAX_NOTES_LENGTH, MAX_SOURCE_IDS } from '../../model';
import { combineStatuses, SCORING_MODE_LABELS, STATUS_LABELS } from '../../rules';
import { editUnit, type Transaction } from '../transaction';

// A merge writes only its two records. Plays and expansions follow `mergedInto` when they are read.

export interface MergeRequest {
  /** The record that stays, and whose name is kept. */
  survivorId: string;
  duplicateId: string;
}

/** `unavailable`: a record was deleted, or the two were merged, since the user chose them. */
export type MergeOutcome = 'merged' | 'unavailable' | 'notes-too-long';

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
  // Taken as a pair, since a bound from each game could put minPlayers over maxPlayers.
  const hasPlayerRange = survivor.minPlayers !== null || survivor.maxPlayers !== null;
  const { minPlayers, maxPlayers } = hasPlayerRange ? survivor : duplicate;
  const combined = {
    ...survivor,
    minPlayers,
    maxPlayers,
    status: combineStatuses([survivor.status, duplicate.status]),
    playTimeMin: survivor.playTimeMin ?? duplicate.playTimeMin,
    acquiredOn: survivor.acquiredOn ?? duplicate.acquiredOn,
    pricePaid: survivor.pricePaid ?? duplicate.pricePaid,
    coverUrl: survivor.coverUrl ?? duplicate.coverUrl,
    scoreSheetRows: survivor.scoreSheetRows ?? duplicate.scoreSheetRows,
    sourceIds: combineSourceIds(survivor.sourceIds, duplicate.sourceIds),
    deletedAt: null,
  };
  return { ...combined, notes: combineNotes(combined, duplicate) };
}

/** Both games' notes, then each detail of `duplicate` that `combined` has another value for. */
function combineNotes(combined: Game, duplicate: Game): string | null {
  const keptLines = listDetailLines(combined);
  const otherLines = listDetailLines(duplicate).filter((line) => !keptLines.includes(line));
  const paragraphs = [
    combined.notes,
    duplicate.notes,
    otherLines.length > 0 && [`Merged with ${duplicate.name}`, ...otherLines].join('\n'),
  ];
  return [...new Set(paragraphs.filter(Boolean))].join('\n\n') || null;
}

function listDetailLines(game: Game): string[] {
  const valuesByLabel = {
    Status: game.status === 'not_owned' ? null : STATUS_LABELS[game.status],
    'Scoring mode': SCORING_MODE_LABELS[game.scoringMode],
    'Min players': game.minPlayers,
    'Max players': game.maxPlayers,
    'Play time in minutes': game.playTimeMin,
    Acquired: game.acquiredOn,
    'Price paid': game.pricePaid,
    'Score sheet': game.scoreSheetRows?.join(', '),
    Cover: game.coverUrl,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? `${label}: ${value}` : [],
  );
}

/** Ids past the limit stay on the merged record, where an import still matches them. */
function combineSourceIds(survivorIds: string[], duplicateIds: string[]): string[] {
  return [...new Set([...survivorIds, ...duplicateIds])].slice(0, MAX_SOURCE_IDS);
}

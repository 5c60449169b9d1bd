import type { Expansion, Game } from '../../model';
import { editUnit, getTimestamp, type Transaction } from '../transaction';
import { deletePlay } from './plays';

/** Creates the game, or overlays `fields` on it. */
export function saveGame(transaction: Transaction, fields: Partial<Game> & { id: string }): void {
  editUnit(transaction, 'games', { ...fields, deletedAt: null });
}

/** Deletes a game and its expansions, unless the game has plays. */
export function deleteGame(transaction: Transaction, gameId: string): 'deleted' | 'has-plays' {
  if (transaction.view.getGamePlays(gameId).length > 0) return 'has-plays';
  deleteGameWithPlays(transaction, gameId);
  return 'deleted';
}

export function deleteGameWithPlays(transaction: Transaction, gameId: string): void {
  const { view, draft } = transaction;
  for (const { id } of view.getGamePlays(gameId)) deletePlay(transaction, id);
  for (const { id } of view.getGameExpansions(gameId)) deleteExpansion(transaction, id);
  editUnit(transaction, 'games', { id: gameId, deletedAt: getTimestamp(transaction) });
  draft.covers.delete(gameId);
}

export function saveExpansion(
  transaction: Transaction,
  fields: Partial<Expansion> & { id: string },
): void {
  editUnit(transaction, 'expansions', { ...fields, deletedAt: null });
}

/** The record keeps its name, which the plays that used it still show. */
export function deleteExpansion(transaction: Transaction, expansionId: string): void {
  editUnit(transaction, 'expansions', { id: expansionId, deletedAt: getTimestamp(transaction) });
}

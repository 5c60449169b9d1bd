import type { Player } from '../../model';
import { getNameKey } from '../../rules';
import type { LibraryView } from '../LibraryView';
import { editUnit, getTimestamp, type Transaction } from '../transaction';

/** Names are unique among active players, ignoring case. `playerId` is the player being named. */
export function isPlayerNameTaken(view: LibraryView, name: string, playerId?: string): boolean {
  const nameKey = getNameKey(name);
  return [...view.players.values()].some(
    (player) => player.id !== playerId && !player.archived && getNameKey(player.name) === nameKey,
  );
}

/** Creates the player, or overlays `fields` on the player as currently read. */
export function savePlayer(
  transaction: Transaction,
  fields: Partial<Player> & { id: string },
): void {
  const current = transaction.view.players.get(fields.id);
  editUnit(transaction, 'players', { ...current, ...fields, deletedAt: null });

  const isMeChanged = fields.isMe !== undefined && fields.isMe !== (current?.isMe ?? false);
  if (isMeChanged) clearOtherMeMarks(transaction, fields.id);
}

/** A player with plays can only be archived. */
export function deletePlayer(transaction: Transaction, playerId: string): 'deleted' | 'has-plays' {
  const { view } = transaction;
  if (view.getPlayerPlays(playerId).length > 0) return 'has-plays';

  editUnit(transaction, 'players', { id: playerId, deletedAt: getTimestamp(transaction) });
  if (view.me?.id === playerId) clearOtherMeMarks(transaction, playerId);
  return 'deleted';
}

/** Otherwise an older mark, hidden until now by a later one, would take over as Me. */
function clearOtherMeMarks(transaction: Transaction, playerId: string): void {
  for (const { id, isMe, deletedAt } of transaction.state.players.values()) {
    if (isMe && deletedAt === null && id !== playerId) {
      editUnit(transaction, 'players', { id, isMe: false });
    }
  }
}

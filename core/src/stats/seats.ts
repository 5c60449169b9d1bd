import { type IndexedPlay, type LibraryView, type PlayerSeats, resolveId } from '../library';
import { isCounted } from '../rules';

/** Follows merges, so that an id from a URL still resolves. */
export function getPlayerSeats(view: LibraryView, playerId: string): PlayerSeats {
  return view.playIndex.indexer.indexPlayer(resolveId(view.redirects.players, playerId));
}

export function hasPlayed(play: IndexedPlay, { winning, losing }: PlayerSeats): boolean {
  return play.seats.includes(losing) || play.seats.includes(winning);
}

export function hasWon(play: IndexedPlay, { winning }: PlayerSeats): boolean {
  return isCounted(play.kind) && play.seats.includes(winning);
}

export function hasLost(play: IndexedPlay, { losing }: PlayerSeats): boolean {
  return isCounted(play.kind) && play.seats.includes(losing);
}

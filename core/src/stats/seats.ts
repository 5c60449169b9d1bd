import { type IndexedPlay, type LibraryView, type PlayerSeats, resolveId } from '../library';

/** Follows merges, so that an id from a URL still resolves. */
export function getPlayerSeats(view: LibraryView, playerId: string): PlayerSeats {
  return view.playIndex.indexer.indexPlayer(resolveId(view.redirects.players, playerId));
}

export function hasPlayed(play: IndexedPlay, { winning, losing }: PlayerSeats): boolean {
  return play.seats.includes(losing) || play.seats.includes(winning);
}

export function hasWon(play: IndexedPlay, { winning }: PlayerSeats): boolean {
  return play.kind !== 'ignored' && play.seats.includes(winning);
}

export function hasLost(play: IndexedPlay, { losing }: PlayerSeats): boolean {
  return play.kind !== 'ignored' && play.seats.includes(losing);
}

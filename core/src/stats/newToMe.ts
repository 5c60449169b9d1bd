import type { LibraryView } from '../library';
import {
  createGameArray,
  getIndexedPlays,
  getPlayerSeats,
  hasPlayed,
  type IndexedPlay,
} from './playIndex';

/**
 * By `game.index`: Me's earliest play of the game, if it is flagged as a first time.
 * With no Me, the game's earliest play.
 */
export function findNewToMePlays(view: LibraryView): readonly (IndexedPlay | undefined)[] {
  const plays = getIndexedPlays(view);
  const mySeats = view.me && getPlayerSeats(view, view.me.id);
  const earliestPlays = createGameArray<IndexedPlay>(view);
  for (const play of plays) {
    if (!mySeats || hasPlayed(play, mySeats)) earliestPlays[play.game.index] = play;
  }
  if (!mySeats) return earliestPlays;

  return earliestPlays.map((play) => {
    if (!play) return undefined;
    const seatIndex = play.seats.findIndex((seat) => seat?.player === mySeats.player);
    return play.record.participants[seatIndex]?.firstPlay ? play : undefined;
  });
}

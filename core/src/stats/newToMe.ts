import type { IndexedPlay, LibraryView } from '../library';

/**
 * By `game.index`: Me's earliest play of the game, if it is flagged as a first time.
 * With no Me, the game's earliest play.
 */
export function findNewToMePlays({
  me,
  playIndex,
}: LibraryView): readonly (IndexedPlay | undefined)[] {
  const plays = me ? playIndex.getPlayerPlays(me.id) : playIndex.plays;
  const earliestPlays = playIndex.createGameArray<IndexedPlay>();
  for (const play of plays) earliestPlays[play.game.index] = play;
  if (!me) return earliestPlays;

  return earliestPlays.map((play) =>
    play?.record.participants.some(({ firstPlay, playerId }) => firstPlay && playerId === me.id)
      ? play
      : undefined,
  );
}

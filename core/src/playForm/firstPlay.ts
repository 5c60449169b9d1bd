import type { LibraryView, ParticipantValues } from '../library';

export type FirstPlayPredicate = (participant: ParticipantValues) => boolean;

/**
 * Returns a participant's first-time flag: the one that was set, or else whether the player has no
 * earlier play of the game. It reads the game's plays once, so memoize it.
 */
export function createFirstPlayPredicate(
  view: LibraryView,
  { playId, gameId, playedAtMs }: { playId: string; gameId: string | null; playedAtMs: number },
): FirstPlayPredicate {
  if (gameId === null) return ({ firstPlay }) => firstPlay ?? false;

  const experiencedPlayerIds = new Set<string | null>();
  for (const play of view.getGamePlays(view.getGame(gameId).id)) {
    if (play.id === playId || play.playedAtMs > playedAtMs) continue;
    for (const { playerId } of play.participants) experiencedPlayerIds.add(playerId);
  }
  return ({ firstPlay, playerId }) =>
    firstPlay ?? (playerId !== null && !experiencedPlayerIds.has(view.getPlayer(playerId).id));
}

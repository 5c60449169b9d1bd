/** The plays needed for a place in Top winners, and for a game to be a player's best. */
export const MIN_RANKED_PLAY_COUNT = 3;

/** A whole percentage rounded half up, or null when `playCount` is 0. */
export function computeWinPercent(winCount: number, playCount: number): number | null {
  return playCount === 0 ? null : Math.round((100 * winCount) / playCount);
}

import * as z from 'zod';

import type { LibraryView, ResolvedPlay } from '../library';
import { calendarDateSchema } from '../model';
import { getRangeInterval } from '../rules';

/** Selects the plays that meet every given criterion. It is serializable, for use in a URL. */
export const playFilterSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    gameId: z.string(),
    expansionId: z.string(),
    /** All of these players took part. */
    playerIds: z.array(z.string()),
  })
  .partial();

export type PlayFilter = z.output<typeof playFilterSchema>;

/** Newest first. */
export function filterPlays(view: LibraryView, filter: PlayFilter): readonly ResolvedPlay[] {
  const { gameId, expansionId, playerIds = [] } = filter;
  const { startMs, endMs } = getRangeInterval(filter);
  return (gameId === undefined ? view.plays : view.getGamePlays(gameId)).filter(
    (play) =>
      play.playedAtMs >= startMs &&
      play.playedAtMs < endMs &&
      (expansionId === undefined || play.expansionIds.includes(expansionId)) &&
      playerIds.every((id) => play.participants.some(({ playerId }) => playerId === id)),
  );
}

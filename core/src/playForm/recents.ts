import type { LibraryView } from '../library';
import type { Game, Play, Player } from '../model';
import { getNameKey } from '../rules';

const RECENT_GAME_COUNT = 6;
const RECENT_GROUP_COUNT = 3;
const RECENT_LOCATION_COUNT = 5;

/** Player ids in seating order; null is a guest. */
export type PlayerGroup = readonly (string | null)[];

/** Equal for two groups of the same players in any order. */
export function getGroupKey(group: PlayerGroup): string {
  return group.map(String).sort().join();
}

/** An id that does not resolve counts as archived. */
export function removeArchivedPlayers(view: LibraryView, group: PlayerGroup): PlayerGroup {
  return group.filter((playerId) => playerId === null || !view.getPlayer(playerId).archived);
}

export function listRecentGames(view: LibraryView): Game[] {
  return listRecentValues(view, RECENT_GAME_COUNT, {
    getSource: ({ gameId }) => gameId,
    getValue: ({ gameId }) => view.findGame(gameId),
    getKey: ({ id }) => id,
  });
}

/** Groups of two or more, without their archived players. */
export function listRecentGroups(view: LibraryView): PlayerGroup[] {
  function getGroup({ participants }: Play): PlayerGroup | undefined {
    const playerIds = participants.map(({ playerId }) => playerId);
    const group = removeArchivedPlayers(view, playerIds);
    return group.length > 1 ? group : undefined;
  }
  return listRecentValues(view, RECENT_GROUP_COUNT, {
    getSource: ({ participants }) => participants.map(({ playerId }) => playerId).join(),
    getValue: getGroup,
    getKey: getGroupKey,
  });
}

export function listRecentLocations(view: LibraryView): string[] {
  return listRecentValues(view, RECENT_LOCATION_COUNT, {
    getSource: ({ location }) => location,
    getValue: ({ location }) => location?.trim() || undefined,
    getKey: getNameKey,
  });
}

/** The recent games, then the others by name. */
export function listGameChoices(view: LibraryView): Game[] {
  return [...new Set([...view.derive(listRecentGames), ...view.gamesByName])];
}

/** The active players: Me, then the members of the recent groups, then the others by name. */
export function listPlayerChoices(view: LibraryView): Player[] {
  const leadingPlayers = [view.me?.id, ...view.derive(listRecentGroups).flat()].flatMap((id) =>
    id ? view.getPlayer(id) : [],
  );
  const players = new Set([...leadingPlayers, ...view.playersByName]);
  return [...players].filter(({ archived }) => !archived);
}

interface RecentValueReader<Value> {
  /** The text that determines a play's value. A play that repeats a newer play's is skipped. */
  getSource: (play: Play) => string | null;
  getValue: (play: Play) => Value | undefined;
  getKey: (value: Value) => string;
}

/** The first `maxCount` values with distinct keys, from the newest play back. */
function listRecentValues<Value>(
  view: LibraryView,
  maxCount: number,
  { getSource, getValue, getKey }: RecentValueReader<Value>,
): Value[] {
  const seenSources = new Set<string | null>();
  const valuesByKey = new Map<string, Value>();
  for (const play of view.plays) {
    const source = getSource(play);
    if (seenSources.has(source)) continue;
    seenSources.add(source);

    const value = getValue(play);
    if (value === undefined) continue;
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
    if (valuesByKey.size === maxCount) break;
  }
  return [...valuesByKey.values()];
}

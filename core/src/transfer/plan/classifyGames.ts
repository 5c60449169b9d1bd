import { appendToGroup, MAX_GAME_NAME_LENGTH } from '../../model';
import { getNameKey } from '../../rules';
import type { ImportSource, SourceGame } from '../source';
import type { GameEntity } from './gameDetails';
import { getEntityKey } from './matching';
import type { Staging } from './Staging';

/** An entity can be both a game and an expansion of other games. */
export interface GameClassification {
  gameKeys: Set<string>;
  /** The ids of the games that an entity expands, by entity key. */
  baseGameIds: Map<string, string[]>;
}

/** The id that each entity has, or would have, as a game, by entity key. */
type GameIds = ReadonlyMap<string, string>;

const NAME_SEPARATORS = ':-–— ';

/**
 * No format names an expansion's base game. It comes from the plays that use the expansion, else
 * from the library, else from a game's own list, else from the name. Without one, it is a game.
 */
export function classifyGames(
  staging: Staging,
  source: ImportSource,
  entities: readonly GameEntity[],
  gameIds: GameIds,
): GameClassification {
  const baseGameIds = groupBaseGameIds(source.plays, gameIds);
  const gameKeys = new Set(source.plays.map(({ game }) => getEntityKey(game)));
  // A listed base game stays a game even if a play uses it as an expansion.
  for (const game of source.games ?? []) {
    if (!game.isExpansion && baseGameIds.has(getEntityKey(game))) gameKeys.add(getEntityKey(game));
  }

  const basesBySourceId = indexLibraryExpansions(staging);
  for (const { key, sourceIds, mentions } of entities) {
    const libraryBaseIds = sourceIds.flatMap((id) => basesBySourceId.get(id) ?? []);
    if (!baseGameIds.has(key) && libraryBaseIds.length > 0) baseGameIds.set(key, libraryBaseIds);

    const isGameHere = staging.records.games.has(gameIds.get(key) ?? '');
    const isExpansion = baseGameIds.has(key) || mentions.some((mention) => mention.isExpansion);
    if (isGameHere || !isExpansion) gameKeys.add(key);
  }

  const games = entities.filter(({ key }) => gameKeys.has(key));
  const gameLists = games.flatMap(({ mentions }) =>
    mentions.map((game) => ({ game, expansions: game.expansions })),
  );
  const listedBaseIds = groupBaseGameIds(gameLists, gameIds);
  const gameIdsByName = indexGameNames(staging, games, gameIds);
  for (const { key, name } of entities) {
    if (gameKeys.has(key) || baseGameIds.has(key)) continue;
    const ids = listedBaseIds.get(key) ?? findBaseByName(name, gameIdsByName);
    if (ids.length > 0) baseGameIds.set(key, ids);
    else gameKeys.add(key);
  }
  return { gameKeys, baseGameIds };
}

function groupBaseGameIds(
  links: readonly { game: SourceGame; expansions?: SourceGame[] }[],
  gameIds: GameIds,
): Map<string, string[]> {
  const baseGameIds = new Map<string, string[]>();
  for (const { game, expansions = [] } of links) {
    const gameId = gameIds.get(getEntityKey(game));
    if (gameId === undefined) continue;
    for (const expansion of expansions) appendToGroup(baseGameIds, getEntityKey(expansion), gameId);
  }
  return baseGameIds;
}

/** The base game ids of the expansions that are already here, by source id. */
function indexLibraryExpansions({ records }: Staging): Map<string, string[]> {
  const baseGameIds = new Map<string, string[]>();
  for (const { gameId, sourceIds } of records.expansions.values()) {
    for (const sourceId of sourceIds) appendToGroup(baseGameIds, sourceId, gameId);
  }
  return baseGameIds;
}

function indexGameNames(
  { records }: Staging,
  games: readonly GameEntity[],
  gameIds: GameIds,
): Map<string, string | undefined> {
  const gameIdsByName = new Map<string, string | undefined>();
  for (const { id, name, deletedAt } of records.games.values()) {
    if (deletedAt === null) gameIdsByName.set(getNameKey(name), id);
  }
  for (const { key, name } of games) gameIdsByName.set(getNameKey(name), gameIds.get(key));
  return gameIdsByName;
}

/** The game with the longest name that starts `name` and is followed by a separator, if any. */
function findBaseByName(
  name: string,
  gameIdsByName: ReadonlyMap<string, string | undefined>,
): string[] {
  for (let end = Math.min(name.length - 1, MAX_GAME_NAME_LENGTH); end > 0; end--) {
    if (!NAME_SEPARATORS.includes(name.charAt(end))) continue;
    const gameId = gameIdsByName.get(getNameKey(name.slice(0, end)));
    if (gameId !== undefined) return [gameId];
  }
  return [];
}

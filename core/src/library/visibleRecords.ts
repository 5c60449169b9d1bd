import type { Game, Player, UnitRecords } from '../model';
import { compareStrings } from '../rules';
import type { LibraryView } from './LibraryView';
import { resolveId } from './redirects';

type RecordTable = 'games' | 'players';

export function getVisibleGames(view: LibraryView): ReadonlyMap<string, Game> {
  return view.derive(resolveGames, () => listRecordDependencies(view, 'games'));
}

export function getVisiblePlayers(view: LibraryView): ReadonlyMap<string, Player> {
  return view.derive(resolvePlayers, () => listRecordDependencies(view, 'players'));
}

/** The ids of the records that are deleted, other than by a merge. */
function findDeletedIds({ stored, redirects }: LibraryView): Record<RecordTable, string[]> {
  const listIds = (table: RecordTable): string[] =>
    [...stored[table].values()]
      .filter(({ id, deletedAt }) => deletedAt !== null && !redirects[table].has(id))
      .map(({ id }) => id);
  return { games: listIds('games'), players: listIds('players') };
}

/** The deleted records that have no live play. The first screen needs them, so it uses no index. */
function listHiddenIds(view: LibraryView, table: RecordTable): string[] {
  const deletedIds = view.derive(findDeletedIds, ({ stored }) => [stored.games, stored.players]);
  const hiddenIds = new Set(deletedIds[table]);
  if (hiddenIds.size === 0) return [];

  for (const { gameId, participants } of view.plays) {
    if (table === 'games') {
      hiddenIds.delete(gameId);
    } else {
      for (const { playerId } of participants) if (playerId !== null) hiddenIds.delete(playerId);
    }
  }
  return [...hiddenIds];
}

function listRecordDependencies(view: LibraryView, table: RecordTable): unknown[] {
  return [view.stored[table], ...listHiddenIds(view, table)];
}

function listVisibleRecords<Table extends RecordTable>(
  view: LibraryView,
  table: Table,
): UnitRecords[Table][] {
  const excludedIds = new Set([...view.redirects[table].keys(), ...listHiddenIds(view, table)]);
  return [...view.stored[table].values()].filter(({ id }) => !excludedIds.has(id));
}

function resolveGames(view: LibraryView): Map<string, Game> {
  const games = new Map<string, Game>();
  for (const game of listVisibleRecords(view, 'games')) games.set(game.id, game);
  return games;
}

/** A deleted player who has a live play reads as archived. */
function resolvePlayers(view: LibraryView): Map<string, Player> {
  const meId = getMeId(view);
  const players = new Map<string, Player>();
  for (const player of listVisibleRecords(view, 'players')) {
    const isMe = player.id === meId;
    const archived = player.archived || player.deletedAt !== null;
    const isAsStored = isMe === player.isMe && archived === player.archived;
    players.set(player.id, isAsStored ? player : { ...player, isMe, archived });
  }
  return players;
}

export function getMeId(view: LibraryView): string | undefined {
  return view.derive(findMeId, ({ stored }) => [stored.players]);
}

/** Two devices can each mark a different player as Me; the latest mark wins. */
function findMeId({ stored, redirects }: LibraryView): string | undefined {
  const [latest] = [...stored.players.values()]
    .filter((player) => player.isMe && player.deletedAt === null)
    .sort(
      (left, right) =>
        compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.id, right.id),
    );
  return latest && resolveId(redirects.players, latest.id);
}

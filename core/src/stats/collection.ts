import type { LibraryView } from '../library';
import type { CollectionStatus, Game } from '../model';
import type { PlayCount } from './figures';

/** Finite, so that two games with no play compare as equal and not as NaN. */
const NEVER_PLAYED_MS = Number.MIN_SAFE_INTEGER;

export const COLLECTION_SORTS = ['name', 'play-count', 'last-played'] as const;
export type CollectionSort = (typeof COLLECTION_SORTS)[number];

export interface GameSummary {
  name: string;
  game: Game;
  plays: PlayCount;
  lastPlayedAtMs: number | null;
}

export interface CollectionCounts {
  ownedCount: number;
  ownedExpansionCount: number;
  /** Owned games with no play at any time. */
  neverPlayedCount: number;
}

/** The most recently played first, and games with no play last. */
export function compareLastPlayed(left: GameSummary, right: GameSummary): number {
  return (right.lastPlayedAtMs ?? NEVER_PLAYED_MS) - (left.lastPlayedAtMs ?? NEVER_PLAYED_MS);
}

function summarizeGames({ playIndex }: LibraryView, games: readonly Game[]): GameSummary[] {
  return games.map((game) => {
    const plays = playIndex.getGamePlays(game.id);
    return {
      name: game.name,
      game,
      plays: { count: plays.length, filter: { gameId: game.id } },
      lastPlayedAtMs: plays[0]?.playedAtMs ?? null,
    };
  });
}

function filterByStatus(games: readonly Game[], status?: CollectionStatus): readonly Game[] {
  return status === undefined ? games : games.filter((game) => game.status === status);
}

/** The games with `status`, or all games. Equal play counts go by last play; other ties by name. */
export function listCollection(
  view: LibraryView,
  sort: CollectionSort,
  status?: CollectionStatus,
): GameSummary[] {
  const summaries = summarizeGames(view, filterByStatus(view.gamesByName, status));
  switch (sort) {
    case 'name':
      return summaries;
    case 'play-count':
      return summaries.sort(
        (left, right) => right.plays.count - left.plays.count || compareLastPlayed(left, right),
      );
    case 'last-played':
      return summaries.sort(compareLastPlayed);
  }
}

function findOwnedGames(view: LibraryView): readonly Game[] {
  return filterByStatus([...view.games.values()], 'owned');
}

function filterNeverPlayed({ playIndex }: LibraryView, games: readonly Game[]): Game[] {
  return games.filter(({ id }) => playIndex.getGamePlays(id).length === 0);
}

function countOwnedExpansions(view: LibraryView): number {
  return [...view.stored.expansions.values()].filter(
    ({ status, deletedAt, gameId }) =>
      status === 'owned' && deletedAt === null && view.findGame(gameId) !== undefined,
  ).length;
}

function countCollection(view: LibraryView): CollectionCounts {
  const { games, stored } = view;
  const ownedGames = view.derive(findOwnedGames, () => [games]);
  return {
    ownedCount: ownedGames.length,
    ownedExpansionCount: view.derive(countOwnedExpansions, () => [games, stored.expansions]),
    neverPlayedCount: filterNeverPlayed(view, ownedGames).length,
  };
}

export function getCollectionCounts(view: LibraryView): CollectionCounts {
  return view.derive(countCollection);
}

/** Owned games with no play at any time, by name. */
export function listNeverPlayed(view: LibraryView): GameSummary[] {
  return summarizeGames(view, filterNeverPlayed(view, filterByStatus(view.gamesByName, 'owned')));
}

/** Owned games that have been played, the one with the oldest last play first. */
export function listLongestUnplayed(view: LibraryView): GameSummary[] {
  return listCollection(view, 'name', 'owned')
    .filter(({ plays }) => plays.count > 0)
    .sort((left, right) => compareLastPlayed(right, left));
}

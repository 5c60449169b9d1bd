import type { LibraryView } from '../library';
import type { CollectionStatus, Game } from '../model';
import { sortByName } from '../rules';
import type { PlayCount } from './figures';
import { getIndexedGamePlays } from './playIndex';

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

function summarizeGame(view: LibraryView, game: Game): GameSummary {
  const plays = view.getGamePlays(game.id);
  return {
    name: game.name,
    game,
    plays: { count: plays.length, filter: { gameId: game.id } },
    lastPlayedAtMs: plays[0]?.playedAtMs ?? null,
  };
}

function summarizeGames(view: LibraryView): GameSummary[] {
  return sortByName(view.games.values()).map((game) => summarizeGame(view, game));
}

/** The games with `status`, or all games. Equal play counts go by last play; other ties by name. */
export function listCollection(
  view: LibraryView,
  sort: CollectionSort,
  status?: CollectionStatus,
): GameSummary[] {
  const summaries = view
    .derive(summarizeGames)
    .filter(({ game }) => status === undefined || game.status === status);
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

function findOwnedGames(view: LibraryView): Game[] {
  return [...view.games.values()].filter(({ status }) => status === 'owned');
}

function findNeverPlayedGames(view: LibraryView): Game[] {
  return view.derive(findOwnedGames).filter(({ id }) => getIndexedGamePlays(view, id).length === 0);
}

function countCollection(view: LibraryView): CollectionCounts {
  const ownedExpansions = [...view.stored.expansions.values()].filter(
    ({ status, deletedAt, gameId }) =>
      status === 'owned' && deletedAt === null && view.findGame(gameId) !== undefined,
  );
  return {
    ownedCount: view.derive(findOwnedGames).length,
    ownedExpansionCount: ownedExpansions.length,
    neverPlayedCount: findNeverPlayedGames(view).length,
  };
}

export function getCollectionCounts(view: LibraryView): CollectionCounts {
  return view.derive(countCollection);
}

/** Owned games with no play at any time, by name. */
export function listNeverPlayed(view: LibraryView): GameSummary[] {
  return sortByName(findNeverPlayedGames(view)).map((game) => summarizeGame(view, game));
}

/** Owned games that have been played, the one with the oldest last play first. */
export function listLongestUnplayed(view: LibraryView): GameSummary[] {
  return listCollection(view, 'name', 'owned')
    .filter(({ plays }) => plays.count > 0)
    .sort((left, right) => compareLastPlayed(right, left));
}

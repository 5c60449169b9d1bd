import { dequal } from 'dequal';

import { appendToGroup, type Expansion, type Game, groupBy, type Player } from '../model';
import { compareStrings, sortByName } from '../rules';
import { UNKNOWN_GAME, UNKNOWN_PLAYER } from './placeholders';
import { computeRedirects, resolveId } from './redirects';
import {
  type MergeRedirects,
  mergeSortedPlays,
  type ResolvedPlay,
  resolvePlays,
} from './resolvedPlays';
import type { UnitMaps } from './state';

const NO_PLAYS: readonly ResolvedPlay[] = [];

/**
 * The library as the user reads it. Rules across records (merges, the latest Me, a deleted record
 * that a live play still refers to) are settled here, and never by rewriting stored records.
 * A view is immutable; any change to a unit produces a new one.
 */
export class LibraryView {
  private readonly derivedValues = new Map<(view: LibraryView) => unknown, unknown>();

  private constructor(
    readonly stored: UnitMaps,
    readonly redirects: MergeRedirects,
    /** Live plays, newest first. */
    readonly plays: readonly ResolvedPlay[],
    private readonly retainedValues = new Map<() => unknown, unknown>(),
  ) {}

  static create(stored: UnitMaps): LibraryView {
    const redirects = computeMergeRedirects(stored);
    return new LibraryView(stored, redirects, resolvePlays(stored.plays.values(), redirects));
  }

  /** Equals `create(stored)`, but reuses the plays that are not in `changedPlayIds`. */
  update(stored: UnitMaps, changedPlayIds: ReadonlySet<string>): LibraryView {
    const hasSameRedirects =
      (stored.games === this.stored.games && stored.players === this.stored.players) ||
      dequal(computeMergeRedirects(stored), this.redirects);
    if (!hasSameRedirects) return LibraryView.create(stored);
    if (changedPlayIds.size === 0) {
      return new LibraryView(stored, this.redirects, this.plays, this.retainedValues);
    }

    const changedPlays = [...changedPlayIds].flatMap((id) => stored.plays.get(id) ?? []);
    const plays = mergeSortedPlays(
      this.plays.filter(({ id }) => !changedPlayIds.has(id)),
      resolvePlays(changedPlays, this.redirects),
    );
    return new LibraryView(stored, this.redirects, plays, this.retainedValues);
  }

  /** Calls `compute` once for this view and caches the result, keyed by the function. */
  derive<Value>(compute: (view: LibraryView) => Value): Value {
    if (!this.derivedValues.has(compute)) this.derivedValues.set(compute, compute(this));
    return this.derivedValues.get(compute) as Value;
  }

  /** Like `derive`, but the value is shared with the views that `update` makes from this one. */
  retain<Value>(create: () => Value): Value {
    if (!this.retainedValues.has(create)) this.retainedValues.set(create, create());
    return this.retainedValues.get(create) as Value;
  }

  /** The games that the user sees, by id. */
  get games(): ReadonlyMap<string, Game> {
    return this.derive(resolveGames);
  }

  /** The players that the user sees, archived ones included, by id. */
  get players(): ReadonlyMap<string, Player> {
    return this.derive(resolvePlayers);
  }

  get me(): Player | undefined {
    const meId = this.derive(findMeId);
    return meId === undefined ? undefined : this.players.get(meId);
  }

  /** Follows merges, so that an id from a URL or a draft still resolves. */
  findGame(id: string): Game | undefined {
    return this.games.get(resolveId(this.redirects.games, id));
  }

  findPlayer(id: string): Player | undefined {
    return this.players.get(resolveId(this.redirects.players, id));
  }

  findPlay(id: string): ResolvedPlay | undefined {
    return this.plays.find((play) => play.id === id);
  }

  /** Like `findGame`, with a placeholder for a game that has not synced yet. */
  getGame(id: string): Game {
    return this.findGame(id) ?? { ...UNKNOWN_GAME, id };
  }

  getPlayer(id: string): Player {
    return this.findPlayer(id) ?? { ...UNKNOWN_PLAYER, id };
  }

  /** Newest first. */
  getGamePlays(gameId: string): readonly ResolvedPlay[] {
    return this.derive(groupPlaysByGame).get(gameId) ?? NO_PLAYS;
  }

  /** Newest first. */
  getPlayerPlays(playerId: string): readonly ResolvedPlay[] {
    return this.derive(groupPlaysByPlayer).get(playerId) ?? NO_PLAYS;
  }

  /** The game's live expansions, by name. */
  getGameExpansions(gameId: string): readonly Expansion[] {
    return this.derive(groupExpansionsByGame).get(gameId) ?? [];
  }

  /** The expansions that a play used, deleted ones included. */
  getPlayExpansions({ expansionIds }: { expansionIds: readonly string[] }): Expansion[] {
    return expansionIds.flatMap((id) => this.stored.expansions.get(id) ?? []);
  }
}

function computeMergeRedirects({ games, players }: UnitMaps): MergeRedirects {
  return { games: computeRedirects(games), players: computeRedirects(players) };
}

function groupPlaysByGame(view: LibraryView): Map<string, ResolvedPlay[]> {
  return groupBy(view.plays, (play) => play.gameId);
}

function groupPlaysByPlayer(view: LibraryView): Map<string, ResolvedPlay[]> {
  const groups = new Map<string, ResolvedPlay[]>();
  for (const play of view.plays) {
    for (const { playerId } of play.participants) {
      if (playerId !== null) appendToGroup(groups, playerId, play);
    }
  }
  return groups;
}

function groupExpansionsByGame({ stored, redirects }: LibraryView): Map<string, Expansion[]> {
  const liveExpansions = [...stored.expansions.values()].filter(({ deletedAt }) => !deletedAt);
  return groupBy(sortByName(liveExpansions), ({ gameId }) => resolveId(redirects.games, gameId));
}

/** A deleted game that has a live play shows again. */
function resolveGames(view: LibraryView): Map<string, Game> {
  const games = new Map<string, Game>();
  for (const game of view.stored.games.values()) {
    const isVisible = game.deletedAt === null || view.getGamePlays(game.id).length > 0;
    if (isVisible && !view.redirects.games.has(game.id)) games.set(game.id, game);
  }
  return games;
}

/** A deleted player who has a live play reads as archived. */
function resolvePlayers(view: LibraryView): Map<string, Player> {
  const meId = view.derive(findMeId);
  const players = new Map<string, Player>();
  for (const player of view.stored.players.values()) {
    const isDeleted = player.deletedAt !== null;
    if (view.redirects.players.has(player.id)) continue;
    if (isDeleted && view.getPlayerPlays(player.id).length === 0) continue;
    players.set(player.id, {
      ...player,
      isMe: player.id === meId,
      archived: player.archived || isDeleted,
    });
  }
  return players;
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

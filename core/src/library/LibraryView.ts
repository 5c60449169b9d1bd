import { dequal } from 'dequal';

import { type Expansion, type Game, groupBy, type Player } from '../model';
import { sliceInterval, sortByName } from '../rules';
import { UNKNOWN_GAME, UNKNOWN_PLAYER } from './placeholders';
import { PlayIndex } from './PlayIndex';
import { computeRedirects, resolveId } from './redirects';
import {
  comparePlays,
  type MergeRedirects,
  type ResolvedPlay,
  resolvePlays,
} from './resolvedPlays';
import { mergeSorted } from './sortedLists';
import type { UnitMaps } from './state';
import { getMeId, getVisibleGames, getVisiblePlayers } from './visibleRecords';

type Derivation<Value> = (view: LibraryView) => Value;

interface SharedValue {
  value: unknown;
  dependencies: readonly unknown[];
}

/**
 * The library as the user reads it. Rules across records (merges, the latest Me, a deleted record
 * that a live play still refers to) are settled here, and never by rewriting stored records.
 * A view is immutable; any change to a unit produces a new one.
 */
export class LibraryView {
  private readonly derivedValues = new Map<Derivation<unknown>, unknown>();

  private constructor(
    readonly stored: UnitMaps,
    readonly redirects: MergeRedirects,
    /** Live plays, newest first. */
    readonly plays: readonly ResolvedPlay[],
    /** One map for a view and all the views that `update` makes from it. */
    private readonly sharedValues = new Map<Derivation<unknown>, SharedValue>(),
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
    const changedIds = [...changedPlayIds];
    // The shared caches would keep the text of a play that is removed without a tombstone.
    const hasRemovedPlay = changedIds.some((id) => !stored.plays.has(id));
    if (!hasSameRedirects || hasRemovedPlay) return LibraryView.create(stored);

    const unchangedPlays = changedIds.some((id) => this.stored.plays.has(id))
      ? this.plays.filter(({ id }) => !changedPlayIds.has(id))
      : this.plays;
    const changedPlays = changedIds.flatMap((id) => stored.plays.get(id) ?? []);
    const additions = resolvePlays(changedPlays, this.redirects);
    const plays = mergeSorted(unchangedPlays, additions, comparePlays);
    return new LibraryView(stored, this.redirects, plays, this.sharedValues);
  }

  /**
   * Calls `compute` once for this view and caches the result, keyed by the function. Given
   * `listDependencies`, updated views share the result for as long as the dependencies are
   * identical, as with React's `useMemo`. Views that share results have the same `redirects`.
   */
  derive<Value>(
    compute: Derivation<Value>,
    listDependencies?: Derivation<readonly unknown[]>,
  ): Value {
    const cachedValue = this.derivedValues.get(compute);
    if (cachedValue !== undefined || this.derivedValues.has(compute)) return cachedValue as Value;
    const value = listDependencies
      ? this.getSharedValue(compute, listDependencies(this))
      : compute(this);
    this.derivedValues.set(compute, value);
    return value as Value;
  }

  /** Like `derive`, but `update` also gets its latest result, which may be for a newer view. */
  deriveIncrementally<Value>(update: (view: LibraryView, previous?: Value) => Value): Value {
    const cachedValue = this.derivedValues.get(update);
    if (cachedValue !== undefined) return cachedValue as Value;
    const value = update(this, this.sharedValues.get(update)?.value as Value | undefined);
    this.derivedValues.set(update, value);
    this.sharedValues.set(update, { value, dependencies: [] });
    return value;
  }

  private getSharedValue(compute: Derivation<unknown>, dependencies: readonly unknown[]): unknown {
    const shared = this.sharedValues.get(compute);
    if (shared && areIdentical(shared.dependencies, dependencies)) return shared.value;
    const value = compute(this);
    this.sharedValues.set(compute, { value, dependencies });
    return value;
  }

  /** Built on first use, so that the first screen does not wait for it. */
  get playIndex(): PlayIndex {
    return this.deriveIncrementally(updatePlayIndex);
  }

  /** The games that the user sees, by id. */
  get games(): ReadonlyMap<string, Game> {
    return getVisibleGames(this);
  }

  /** The players that the user sees, archived ones included, by id. */
  get players(): ReadonlyMap<string, Player> {
    return getVisiblePlayers(this);
  }

  get gamesByName(): readonly Game[] {
    return this.derive(sortGames, ({ games }) => [games]);
  }

  get playersByName(): readonly Player[] {
    return this.derive(sortPlayers, ({ players }) => [players]);
  }

  get me(): Player | undefined {
    const meId = getMeId(this);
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
    const storedPlay = this.stored.plays.get(id);
    if (!storedPlay) return undefined;
    const startMs = Date.parse(storedPlay.playedAt);
    const simultaneousPlays = sliceInterval(this.plays, { startMs, endMs: startMs + 1 });
    return simultaneousPlays.find((play) => play.id === id);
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
    return this.playIndex.getGamePlays(gameId).map(({ record }) => record);
  }

  /** Newest first. */
  getPlayerPlays(playerId: string): readonly ResolvedPlay[] {
    return this.playIndex.getPlayerPlays(playerId).map(({ record }) => record);
  }

  /** The game's live expansions, by name. */
  getGameExpansions(gameId: string): readonly Expansion[] {
    const groups = this.derive(groupExpansionsByGame, ({ stored }) => [stored.expansions]);
    return groups.get(gameId) ?? [];
  }

  /** The expansions that a play used, deleted ones included. */
  getPlayExpansions({ expansionIds }: { expansionIds: readonly string[] }): Expansion[] {
    return expansionIds.flatMap((id) => this.stored.expansions.get(id) ?? []);
  }
}

function computeMergeRedirects({ games, players }: UnitMaps): MergeRedirects {
  return { games: computeRedirects(games), players: computeRedirects(players) };
}

function areIdentical(left: readonly unknown[], right: readonly unknown[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

function updatePlayIndex({ plays }: LibraryView, previous = new PlayIndex()): PlayIndex {
  return previous.update(plays);
}

function sortGames({ games }: LibraryView): Game[] {
  return sortByName(games.values());
}

function sortPlayers({ players }: LibraryView): Player[] {
  return sortByName(players.values());
}

function groupExpansionsByGame({ stored, redirects }: LibraryView): Map<string, Expansion[]> {
  const liveExpansions = [...stored.expansions.values()].filter(({ deletedAt }) => !deletedAt);
  return groupBy(sortByName(liveExpansions), ({ gameId }) => resolveId(redirects.games, gameId));
}

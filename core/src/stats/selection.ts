import { type IndexedPlay, type LibraryView, type ResolvedPlay, resolveId } from '../library';
import type { Participant } from '../model';
import { foldText, getRangeInterval, isCounted, sliceInterval } from '../rules';
import { getCachedFoldText } from './cachedFoldText';
import { findNewToMePlays } from './newToMe';
import type { PlayFilter, PlaySubset } from './playFilter';
import { type PlayScores, summarizeScores } from './playScores';
import { getPlayerSeats, hasLost, hasPlayed, hasWon } from './seats';

/** The plays of `view` that `filter` selects, newest first. */
export interface PlaySelection {
  view: LibraryView;
  filter: PlayFilter;
  plays: readonly IndexedPlay[];
  /** Whether `filter` has no criterion other than its dates. */
  isWholePeriod: boolean;
}

type PlayPredicate = (play: IndexedPlay) => boolean;

export function isTimed({ minutes }: IndexedPlay): boolean {
  return minutes > 0;
}

function hasParticipant(play: IndexedPlay, isMatch: (seat: Participant) => boolean): boolean {
  return play.record.participants.some(isMatch);
}

function findScores(play: IndexedPlay, view: LibraryView): PlayScores | null {
  return summarizeScores(play, view.getGame(play.game.id));
}

const SUBSET_PREDICATES: Record<PlaySubset, (play: IndexedPlay, view: LibraryView) => boolean> = {
  counted: (play) => isCounted(play.kind),
  competitive: (play) => play.kind === 'competitive',
  coop: (play) => play.kind === 'coop',
  solo: (play) => play.kind === 'solo',
  timed: isTimed,
  scored: (play, view) => findScores(play, view) !== null,
  'winner-scored': (play, view) => typeof findScores(play, view)?.bestWinning === 'number',
  'start-player': (play) =>
    play.kind === 'competitive' && hasParticipant(play, (seat) => seat.startPlayer),
  'start-player-won': (play) =>
    play.kind === 'competitive' &&
    hasParticipant(play, (seat) => seat.startPlayer && seat.isWinner),
  'new-to-me': (play, view) => view.derive(findNewToMePlays)[play.game.index] === play,
};

const PLAYER_CRITERIA = [
  ['playerIds', hasPlayed],
  ['winnerIds', hasWon],
  ['loserIds', hasLost],
] as const;

/** Newest first. */
export function filterPlays(view: LibraryView, filter: PlayFilter): readonly ResolvedPlay[] {
  // The unfiltered history is the first screen, which should not wait for the index.
  if (filter.gameId === undefined && createPredicates(view, filter).length === 0) {
    return sliceInterval(view.plays, getRangeInterval(filter));
  }
  return selectPlays(view, filter).plays.map(({ record }) => record);
}

export function selectPlays(view: LibraryView, filter: PlayFilter): PlaySelection {
  const { candidates, criteria } = findCandidates(view, filter);
  const predicates = createPredicates(view, criteria);
  const plays = predicates.reduce(
    (matches, predicate) => matches.filter(predicate),
    sliceInterval(candidates, getRangeInterval(filter)),
  );
  const isWholePeriod = candidates === view.playIndex.plays && predicates.length === 0;
  return { view, filter, plays, isWholePeriod };
}

/** A short list from the index that has every match of `filter`, and the criteria left to test. */
function findCandidates(
  view: LibraryView,
  filter: PlayFilter,
): { candidates: readonly IndexedPlay[]; criteria: PlayFilter } {
  const { playIndex, redirects } = view;
  const { gameId, playerIds } = filter;
  if (gameId !== undefined) {
    const candidates = playIndex.getGamePlays(resolveId(redirects.games, gameId));
    return { candidates, criteria: filter };
  }

  const [rarestPlayer] = PLAYER_CRITERIA.flatMap(([key]) => filter[key] ?? [])
    .map((id) => ({ id, plays: playIndex.getPlayerPlays(resolveId(redirects.players, id)) }))
    .sort((left, right) => left.plays.length - right.plays.length);
  if (!rarestPlayer) return { candidates: playIndex.plays, criteria: filter };
  return {
    candidates: rarestPlayer.plays,
    criteria: { ...filter, playerIds: playerIds?.filter((id) => id !== rarestPlayer.id) },
  };
}

/** One predicate for each criterion of `filter` other than its game and dates. */
function createPredicates(view: LibraryView, filter: PlayFilter): PlayPredicate[] {
  const { gameIds, expansionId, tableSize, subset, playIds } = filter;
  const predicates: PlayPredicate[] = [];
  if (tableSize !== undefined) predicates.push((play) => play.seats.length === tableSize);
  if (subset !== undefined) {
    const isInSubset = SUBSET_PREDICATES[subset];
    predicates.push((play) => isInSubset(play, view));
  }
  for (const [key, isMatch] of PLAYER_CRITERIA) {
    for (const playerId of filter[key] ?? []) {
      const seats = getPlayerSeats(view, playerId);
      predicates.push((play) => isMatch(play, seats));
    }
  }
  if (gameIds !== undefined) {
    const gameIdSet = new Set(gameIds.map((id) => resolveId(view.redirects.games, id)));
    predicates.push(({ game }) => gameIdSet.has(game.id));
  }
  if (expansionId !== undefined) {
    predicates.push(({ record }) => record.expansionIds.includes(expansionId));
  }
  if (playIds !== undefined) {
    const playIdSet = new Set(playIds);
    predicates.push(({ record }) => playIdSet.has(record.id));
  }
  return predicates.concat(createTextPredicates(view, filter));
}

function createTextPredicates(view: LibraryView, filter: PlayFilter): PlayPredicate[] {
  const { search = '', location, role, winningRole } = filter;
  const foldCachedText = getCachedFoldText(view);
  const predicates: PlayPredicate[] = [];
  if (location !== undefined) {
    const key = foldText(location);
    predicates.push(createLocationPredicate(view, (text) => foldCachedText(text) === key));
  }
  if (role !== undefined) {
    const key = foldText(role);
    predicates.push((play) => hasParticipant(play, (seat) => foldCachedText(seat.role) === key));
  }
  if (winningRole !== undefined) {
    const key = foldText(winningRole);
    predicates.push((play) =>
      hasParticipant(play, (seat) => seat.isWinner && foldCachedText(seat.role) === key),
    );
  }
  const query = foldText(search);
  if (query !== '') predicates.push(createSearchPredicate(view, query));
  return predicates;
}

/** Calls `isMatch` once for each distinct location. */
function createLocationPredicate(
  view: LibraryView,
  isMatch: (text: string) => boolean,
): PlayPredicate {
  const matches = view.playIndex.createLocationArray<boolean>();
  return ({ location }) => (matches[location.index] ??= isMatch(location.id));
}

function createSearchPredicate(view: LibraryView, foldedQuery: string): PlayPredicate {
  const foldCachedText = getCachedFoldText(view);
  const hasQuery = (text: string): boolean => foldCachedText(text).includes(foldedQuery);
  const hasQueryInLocation = createLocationPredicate(view, hasQuery);
  const gameMatches = view
    .derive(foldGameNames, ({ games, playIndex }) => [games, playIndex.indexer.games.size])
    .map((name) => name.includes(foldedQuery));
  return (play) =>
    gameMatches[play.game.index] === true ||
    hasQueryInLocation(play) ||
    (play.record.notes !== null && hasQuery(play.record.notes));
}

/** By `game.index`. */
function foldGameNames(view: LibraryView): string[] {
  const foldCachedText = getCachedFoldText(view);
  return Array.from(view.playIndex.indexer.games.keys(), (id) =>
    foldCachedText(view.getGame(id).name),
  );
}

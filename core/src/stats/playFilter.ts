import * as z from 'zod';

import { type LibraryView, type ResolvedPlay, resolveId } from '../library';
import { calendarDateSchema, type Participant } from '../model';
import { foldText, getRangeInterval } from '../rules';
import {
  findNewToMePlays,
  findSeat,
  isCompetitive,
  isCoop,
  isLostBy,
  isResultCounted,
  isScored,
  isSolo,
  isWonBy,
} from './playKinds';
import { sliceInterval } from './timeline';

export const PLAY_SUBSETS = [
  'counted',
  'competitive',
  'coop',
  'solo',
  'timed',
  'scored',
  'winner-scored',
  'start-player',
  'start-player-won',
  'new-to-me',
] as const;
export type PlaySubset = (typeof PLAY_SUBSETS)[number];

/** Selects the plays that meet every given criterion. It is serializable, for use in a URL. */
export const playFilterSchema = z
  .object({
    from: calendarDateSchema,
    to: calendarDateSchema,
    gameId: z.string(),
    expansionId: z.string(),
    /** All of these players took part. */
    playerIds: z.array(z.string()),
    /** The result counts, and all of these players won. */
    winnerIds: z.array(z.string()),
    /** The result counts, and all of these players took part without winning. */
    loserIds: z.array(z.string()),
    /** Part of the game's name, the notes or the location. Text criteria ignore case and accents. */
    search: z.string(),
    location: z.string(),
    /** The number of seats, guests included. */
    tableSize: z.coerce.number().int().positive(),
    role: z.string(),
    winningRole: z.string(),
    subset: z.enum(PLAY_SUBSETS),
    playIds: z.array(z.string()),
  })
  .partial();

export type PlayFilter = z.output<typeof playFilterSchema>;

type PlayPredicate = (play: ResolvedPlay) => boolean;

const SUBSET_PREDICATES: Record<PlaySubset, (play: ResolvedPlay, view: LibraryView) => boolean> = {
  counted: isResultCounted,
  competitive: isCompetitive,
  coop: isCoop,
  solo: isSolo,
  timed: (play) => play.durationMin !== null,
  scored: (play, view) => isScored(view, play),
  'winner-scored': (play, view) =>
    isScored(view, play) && play.participants.some((seat) => seat.isWinner && seat.score !== null),
  'start-player': (play) =>
    isCompetitive(play) && play.participants.some((seat) => seat.startPlayer),
  'start-player-won': (play) =>
    isCompetitive(play) && play.participants.some((seat) => seat.startPlayer && seat.isWinner),
  'new-to-me': (play, view) => view.derive(findNewToMePlays).has(play),
};

/** Newest first. */
export function filterPlays(view: LibraryView, filter: PlayFilter): readonly ResolvedPlay[] {
  const plays =
    filter.gameId === undefined
      ? view.plays
      : view.getGamePlays(resolveId(view.redirects.games, filter.gameId));
  return selectItems(view, filter, plays, (play) => play);
}

/** Applies `filter` to `items`, each of which stands for one play, sorted newest first. */
export function selectItems<Item extends { playedAtMs: number }>(
  view: LibraryView,
  filter: PlayFilter,
  items: readonly Item[],
  getPlay: (item: Item) => ResolvedPlay,
): readonly Item[] {
  return createPredicates(view, filter).reduce(
    (selection, isMatch) => selection.filter((item) => isMatch(getPlay(item))),
    sliceInterval(items, getRangeInterval(filter)),
  );
}

/** One predicate for each criterion of `filter` other than its dates. */
function createPredicates(view: LibraryView, filter: PlayFilter): PlayPredicate[] {
  const { gameId, expansionId, tableSize, subset, playIds } = filter;
  const predicates: PlayPredicate[] = [];
  if (gameId !== undefined) {
    const resolvedGameId = resolveId(view.redirects.games, gameId);
    predicates.push((play) => play.gameId === resolvedGameId);
  }
  if (playIds !== undefined) {
    const playIdSet = new Set(playIds);
    predicates.push((play) => playIdSet.has(play.id));
  }
  if (expansionId !== undefined) predicates.push((play) => play.expansionIds.includes(expansionId));
  if (tableSize !== undefined) predicates.push((play) => play.participants.length === tableSize);
  predicates.push(...createPlayerPredicates(view, filter), ...createTextPredicates(view, filter));
  if (subset !== undefined) predicates.push((play) => SUBSET_PREDICATES[subset](play, view));
  return predicates;
}

function createPlayerPredicates(view: LibraryView, filter: PlayFilter): PlayPredicate[] {
  function resolvePlayerIds(playerIds: string[] = []): string[] {
    return playerIds.map((id) => resolveId(view.redirects.players, id));
  }

  const predicates: PlayPredicate[] = [];
  for (const id of resolvePlayerIds(filter.playerIds)) {
    predicates.push((play) => findSeat(play, id) !== undefined);
  }
  for (const id of resolvePlayerIds(filter.winnerIds)) predicates.push((play) => isWonBy(play, id));
  for (const id of resolvePlayerIds(filter.loserIds)) predicates.push((play) => isLostBy(play, id));
  return predicates;
}

function createTextPredicates(view: LibraryView, filter: PlayFilter): PlayPredicate[] {
  const { search = '', location, role, winningRole } = filter;
  const foldCachedText = view.derive(createTextFolder);
  const query = foldText(search);

  function hasRole(seat: Participant, name: string): boolean {
    return foldCachedText(seat.role) === foldCachedText(name);
  }

  const predicates: PlayPredicate[] = [];
  if (location !== undefined) {
    const locationKey = foldText(location);
    predicates.push((play) => foldCachedText(play.location) === locationKey);
  }
  if (role !== undefined) {
    predicates.push((play) => play.participants.some((seat) => hasRole(seat, role)));
  }
  if (winningRole !== undefined) {
    predicates.push((play) =>
      play.participants.some((seat) => seat.isWinner && hasRole(seat, winningRole)),
    );
  }
  if (query !== '') {
    const hasQuery = (text: string | null): boolean => foldCachedText(text).includes(query);
    const matchingGames = [...view.games.values()].filter(({ name }) => hasQuery(name));
    const gameIds = new Set(matchingGames.map(({ id }) => id));
    predicates.push(
      (play) => gameIds.has(play.gameId) || hasQuery(play.location) || hasQuery(play.notes),
    );
  }
  return predicates;
}

/** A memoized `foldText`, so that a keystroke does not normalize every note again. */
export function createTextFolder(): (text: string | null) => string {
  const foldedTexts = new Map<string, string>();
  return (text) => {
    if (text === null) return '';
    let foldedText = foldedTexts.get(text);
    if (foldedText === undefined) {
      foldedText = foldText(text);
      foldedTexts.set(text, foldedText);
    }
    return foldedText;
  };
}

import { appendToGroup, type Game, groupBy, type Player } from '../model';
import { areSourceIdsConflicting, foldText, sortByCount, splitWords } from '../rules';
import type { LibraryView } from './LibraryView';

export interface NamedRecord {
  id: string;
  name: string;
}

export interface DuplicatePair<Item> {
  /** The one with more plays, which a merge keeps by default. */
  survivor: Item;
  duplicate: Item;
}

export interface Duplicates {
  players: DuplicatePair<Player>[];
  games: DuplicatePair<Game>[];
}

export interface MergeCandidate extends NamedRecord {
  isLikely: boolean;
}

/** In a shorter word, one changed letter usually makes another name: Brass and Grass. */
const MIN_TYPO_WORD_LENGTH = 6;
/** Bounds the work for each record when very many names are alike. */
const MAX_CANDIDATES_PER_KEY = 10;
const IGNORED_GAME_WORDS = new Set(['the', 'and']);

/** Players and games that are probably recorded twice. Call it through `view.derive`. */
export function findDuplicates(view: LibraryView): Duplicates {
  return { players: findDuplicatePlayers(view), games: findDuplicateGames(view) };
}

export function countDuplicates(view: LibraryView): number {
  const { players, games } = view.derive(findDuplicates);
  return players.length + games.length;
}

/** Every other record of `table`: the likely duplicates of `recordId` first, then by name. */
export function listMergeCandidates(
  view: LibraryView,
  table: keyof Duplicates,
  recordId: string,
): MergeCandidate[] {
  const pairs = view.derive(findDuplicates)[table];
  const likelyIds = new Set(
    pairs
      .map(({ survivor, duplicate }) => [survivor.id, duplicate.id])
      .filter((ids) => ids.includes(recordId))
      .flat(),
  );
  const records: readonly NamedRecord[] = table === 'games' ? view.gamesByName : view.playersByName;
  return records
    .filter(({ id }) => id !== recordId)
    .map(({ id, name }) => ({ id, name, isLikely: likelyIds.has(id) }))
    .sort((left, right) => Number(right.isLikely) - Number(left.isLikely));
}

/** Two players who were in one play are probably different people. */
export function countSharedPlays(view: LibraryView, playerId: string, otherId: string): number {
  return view
    .getPlayerPlays(playerId)
    .filter((play) => play.participants.some((participant) => participant.playerId === otherId))
    .length;
}

function findDuplicateGames(view: LibraryView): DuplicatePair<Game>[] {
  const games = sortByCount(view.gamesByName, ({ id }) => view.playIndex.getGamePlays(id).length);
  return pairByKeys(games, listGameKeys, (survivor, duplicate) =>
    areSourceIdsConflicting(survivor.sourceIds, duplicate.sourceIds),
  );
}

function findDuplicatePlayers(view: LibraryView): DuplicatePair<Player>[] {
  const players = sortByCount(
    view.playersByName,
    ({ id }) => view.playIndex.getPlayerPlays(id).length,
  );
  const shortNameUses = groupBy(players.flatMap(listShortNames), (shortName) => shortName);
  return pairByKeys(
    players,
    (player) => [
      ...listSpellingKeys(player.name, splitWords(player.name)),
      // "Ada" suggests "Ada Lovelace" only if there is no "Ada Byron" as well.
      ...listShortNames(player).filter((shortName) => shortNameUses.get(shortName)?.length === 1),
    ],
    (survivor, duplicate) => countSharedPlays(view, duplicate.id, survivor.id) > 0,
  );
}

/** Pairs each item with the first earlier one that shares a key and is not known to be distinct. */
function pairByKeys<Item>(
  items: readonly Item[],
  listKeys: (item: Item) => string[],
  areDistinct: (survivor: Item, duplicate: Item) => boolean,
): DuplicatePair<Item>[] {
  const survivorsByKey = new Map<string, Item[]>();
  const pairs: DuplicatePair<Item>[] = [];
  for (const item of items) {
    const keys = listKeys(item);
    const survivor = keys
      .flatMap((key) => survivorsByKey.get(key)?.slice(0, MAX_CANDIDATES_PER_KEY) ?? [])
      .find((candidate) => !areDistinct(candidate, item));
    if (survivor) pairs.push({ survivor, duplicate: item });
    else for (const key of keys) appendToGroup(survivorsByKey, key, item);
  }
  return pairs;
}

function listGameKeys({ name }: Game): string[] {
  const words = splitWords(name).filter((word) => !IGNORED_GAME_WORDS.has(word));
  return listSpellingKeys(name, words);
}

/** Two names that are one typo apart are equal after deleting at most one letter from each. */
function listSpellingKeys(name: string, words: string[]): string[] {
  const key = words.join('') || foldText(name);
  const keys = [key];
  let wordStart = 0;
  for (const word of words) {
    if (word.length >= MIN_TYPO_WORD_LENGTH && !/\d/.test(word)) {
      for (let index = wordStart; index < wordStart + word.length; index++) {
        keys.push(key.slice(0, index) + key.slice(index + 1));
      }
    }
    wordStart += word.length;
  }
  return keys;
}

/** "Ada Lovelace" is also written "Ada" and "Ada L."; "Ada 2" is also written "Ada". */
function listShortNames({ name }: Player): string[] {
  const [firstName, ...otherWords] = splitWords(name);
  const lastName = otherWords.at(-1);
  if (firstName === undefined || lastName === undefined) return [];
  const hasInitial = lastName.length > 1 && !/\d/.test(lastName);
  return hasInitial ? [firstName, firstName + lastName.charAt(0)] : [firstName];
}

import { MAX_NOTES_LENGTH } from '../../../model';
import { getNameKey } from '../../../rules';
import { isNumeric, parseKeyword, parsePlace } from './values';

export interface ListedPlayer {
  name: string;
  score?: string;
  place?: number;
  role?: string;
  isWinner?: boolean;
}

/** Two items around a comma: one name with the surname first, or two players. */
export interface NamePair {
  /** `Smith, Ada`, without any place or score. */
  text: string;
  key: string;
  firstKey: string;
  secondKey: string;
}

interface ListOptions {
  /** The name keys of the names that contain a comma. Any other comma separates two players. */
  commaNameKeys?: ReadonlySet<string>;
  /** True if the column writes scores after names, even where this cell does not show it. */
  isNumberScore?: boolean;
}

const CONJUNCTION_PATTERN = /\s(?:and|und|et|y|en|och|og|и|vs\.?)\s/gi;
/** A conjunction outside parentheses. */
const OUTER_CONJUNCTION_PATTERN = new RegExp(`${CONJUNCTION_PATTERN.source}(?![^(]*[)])`, 'gi');
/** Text up to a separator. Parentheses, a decimal comma and a sum do not separate. */
const LIST_ITEM_PATTERN = /(?:\([^()]*\)|\d[,+](?=\d)|[^,;|/&+\n、，])+/g;
/** Text up to a separator other than a comma. */
const COMMA_RUN_PATTERN = /(?:\([^()]*\)|\d\+(?=\d)|[^;|/&+\n、，])+/g;
/** Has no score, annotation or winner mark, which would follow the whole name. */
const SURNAME_PATTERN = /^[^\d()*]+$/;
const PARENTHESIZED_PATTERN = /^([^()]+)\(([^()]*)\)$/;
/** `Ada: 12`, `Ada = 12`, `Ada - 12` or `Ada 12`. */
const TRAILING_SCORE_PATTERN = /^(.+?)( ?[:=] ?| [-–] | )([-−]?\d[\d.,+]*)$/;
const GUEST_PATTERN =
  /^(anonymous( player)?|anonymer spieler|joueur anonyme|jugador anónimo|guest|gast|invité|invitado|ospite|unknown|\?+)( ?\d+)?$/i;
/** `1. Ada`, `2) Bo` or `3rd Cleo`. */
const LEADING_PLACE_PATTERN = /^(\d\d?)(?:[.)] ?|(?:st|nd|rd|th):? )(?=[^\d\s])/i;
/** `Ada +2`, `Ada, 2 guests` or `Ada and 2 others`. */
const GUEST_COUNT_PATTERN = new RegExp(
  String.raw`(?: \+ ?|(?:, |${CONJUNCTION_PATTERN.source})(?=\d ))(\d)(?: guests?| others?)?$`,
  'i',
);
const VALUE_SEPARATORS = [/[;|/\n]|,\s/, /,/, /\s[-–:]\s/, /[-–:]/, /\s+/];

export function isGuestName(name: string): boolean {
  return name === '' || GUEST_PATTERN.test(name);
}

export function splitNames(cell: string, commaNameKeys?: ReadonlySet<string>): string[] {
  return commaNameKeys?.size
    ? joinCommaNames(splitCommaRuns(cell), commaNameKeys)
    : splitItems(expandGuests(cell));
}

/** The items of `cell`, grouped where only commas separate them. */
export function splitCommaRuns(cell: string): string[][] {
  const text = expandGuests(cell).replace(OUTER_CONJUNCTION_PATTERN, ' & ');
  const runs = text.match(COMMA_RUN_PATTERN) ?? [];
  return runs.map(splitItems).filter(({ length }) => length > 0);
}

function expandGuests(cell: string): string {
  return cell
    .slice(0, MAX_NOTES_LENGTH)
    .replace(GUEST_COUNT_PATTERN, (_match, count: string) => '; Guest'.repeat(Number(count)));
}

function splitItems(text: string): string[] {
  const items = text.replace(CONJUNCTION_PATTERN, ', ').match(LIST_ITEM_PATTERN) ?? [];
  return items.map((item) => item.trim()).filter(Boolean);
}

/** The items of all `runs`, with the two halves of each name in `commaNameKeys` joined. */
export function joinCommaNames(runs: string[][], commaNameKeys: ReadonlySet<string>): string[] {
  const items: string[] = [];
  for (const run of runs) {
    let index = 0;
    while (index < run.length) {
      const pair = parseNamePair(run[index] ?? '', run[index + 1] ?? '');
      const itemCount = pair && commaNameKeys.has(pair.key) ? 2 : 1;
      items.push(run.slice(index, index + itemCount).join(', '));
      index += itemCount;
    }
  }
  return items;
}

/** Undefined if the two items cannot be one name. */
export function parseNamePair(firstItem: string, secondItem: string): NamePair | undefined {
  const first = firstItem.replace(LEADING_PLACE_PATTERN, '');
  if (secondItem === '' || !SURNAME_PATTERN.test(first)) return undefined;
  const second = parseListedPlayer(secondItem, true).name;
  if (isGuestName(first) || isGuestName(second) || /^\d/.test(second)) return undefined;

  const firstKey = getNameKey(first);
  const secondKey = getNameKey(second);
  return { text: `${first}, ${second}`, key: `${firstKey}, ${secondKey}`, firstKey, secondKey };
}

/** The name key of one item, without its place, score or annotations. */
export function getListedNameKey(item: string): string {
  return getNameKey(parseListedPlayer(item.replace(LEADING_PLACE_PATTERN, ''), true).name);
}

/** In `Sam, Sam 2` and `Bot 1, Bot 2` the number is part of a name; in `Ada 5, Bo 7` it is not. */
export function hasBareScores(items: string[]): boolean {
  const names = items.map((item) => TRAILING_SCORE_PATTERN.exec(item.replace(/\*$/, ''))?.[1]);
  return new Set(names).size > 1 && names.every(Boolean);
}

/** Reads `Ada (113), Bo (87)`, `Ada 113 / Bo 87`, `Ada (Red) & Bo (Blue)` and `Ada*, Bo`. */
export function parsePlayerList(cell: string, options: ListOptions = {}): ListedPlayer[] {
  const items = splitNames(cell, options.commaNameKeys);
  const isNumberScore = options.isNumberScore === true || hasBareScores(items);
  return items.map((item) => {
    const [prefix = '', place] = LEADING_PLACE_PATTERN.exec(item) ?? [];
    const player = parseListedPlayer(item.slice(prefix.length), isNumberScore);
    return place ? { ...player, place: Number(place) } : player;
  });
}

function parseListedPlayer(item: string, isNumberScore: boolean): ListedPlayer {
  const mark = item.endsWith('*') ? { isWinner: true } : undefined;
  const text = mark ? item.slice(0, -1).trim() : item;

  const [, annotatedName, annotations] = PARENTHESIZED_PATTERN.exec(text) ?? [];
  if (annotatedName !== undefined && annotations !== undefined) {
    return { name: annotatedName.trim(), ...parseAnnotations(annotations), ...mark };
  }
  const [, name, separator, score] = TRAILING_SCORE_PATTERN.exec(text) ?? [];
  if (name !== undefined && (separator !== ' ' || isNumberScore)) return { name, score, ...mark };
  return { name: text, ...mark };
}

function parseAnnotations(text: string): Omit<ListedPlayer, 'name'> {
  const player: Omit<ListedPlayer, 'name'> = {};
  for (const part of text.split(/[,;]\s/)) {
    const annotation = part.trim().replace(/(\d) ?(pts?|points|vp)$/i, '$1');
    const place = parsePlace(annotation)?.place;
    if (isNumeric(annotation)) player.score = annotation;
    else if (place) player.place = place;
    else if (parseKeyword(annotation) === 'won') player.isWinner = true;
    else player.role = annotation;
  }
  return player;
}

/** One value for each of `valueCount` players, from `12, 7, 30` or `10-7`. */
export function splitValues(cell: string, valueCount: number): string[] | undefined {
  if (valueCount === 1) return [cell];
  return VALUE_SEPARATORS.map((separator) => cell.split(separator).map((part) => part.trim())).find(
    (values) => values.length === valueCount && values.every(Boolean),
  );
}

import { MAX_NOTES_LENGTH } from '../../../model';
import { isNumeric, parseKeyword, parsePlace } from './values';

export interface ListedPlayer {
  name: string;
  score?: string;
  place?: number;
  role?: string;
  isWinner?: boolean;
}

const CONJUNCTION_PATTERN = /\s(?:and|und|et|y|en|och|og|и|vs\.?)\s/gi;
/** Text up to a separator. Parentheses, a decimal comma and a sum do not separate. */
const LIST_ITEM_PATTERN = /(?:\([^()]*\)|\d[,+](?=\d)|[^,;|/&+\n、，])+/g;
const PARENTHESIZED_PATTERN = /^([^()]+)\(([^()]*)\)$/;
/** `Ada: 12`, `Ada = 12`, `Ada - 12` or `Ada 12`. */
const TRAILING_SCORE_PATTERN = /^(.+?)( ?[:=] ?| [-–] | )([-−]?\d[\d.,+]*)$/;
const GUEST_PATTERN =
  /^(anonymous( player)?|anonymer spieler|joueur anonyme|jugador anónimo|guest|gast|invité|invitado|ospite|unknown|\?+)( ?\d+)?$/i;
/** `1. Ada`, `2) Bo` or `3rd Cleo`. */
const LEADING_PLACE_PATTERN = /^(\d\d?)(?:[.)] ?|(?:st|nd|rd|th):? )(?=[^\d\s])/i;
/** `Ada +2` or `Ada, 2 guests`. */
const GUEST_COUNT_PATTERN = /(?: \+ ?|, (?=\d ))(\d)(?: guests?| others?)?$/i;
const VALUE_SEPARATORS = [/[;|/\n]|,\s/, /,/, /\s[-–:]\s/, /[-–:]/, /\s+/];

export function isGuestName(name: string): boolean {
  return name === '' || GUEST_PATTERN.test(name);
}

export function splitNames(cell: string): string[] {
  const text = cell
    .slice(0, MAX_NOTES_LENGTH)
    .replace(CONJUNCTION_PATTERN, ', ')
    .replace(GUEST_COUNT_PATTERN, (_match, count: string) => ', Guest'.repeat(Number(count)));
  return (text.match(LIST_ITEM_PATTERN) ?? []).map((item) => item.trim()).filter(Boolean);
}

/** In `Sam, Sam 2` and `Bot 1, Bot 2` the number is part of a name; in `Ada 5, Bo 7` it is not. */
export function hasBareScores(cell: string): boolean {
  const names = splitNames(cell).map(
    (item) => TRAILING_SCORE_PATTERN.exec(item.replace(/\*$/, ''))?.[1],
  );
  return new Set(names).size > 1 && names.every(Boolean);
}

/** Reads `Ada (113), Bo (87)`, `Ada 113 / Bo 87`, `Ada (Red) & Bo (Blue)` and `Ada*, Bo`. */
export function parsePlayerList(cell: string, isNumberScore = hasBareScores(cell)): ListedPlayer[] {
  return splitNames(cell).map((item) => {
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

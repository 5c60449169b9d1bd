import { MAX_NOTES_LENGTH } from '../../../model';
import { isNumeric, parseKeyword } from './values';

export interface ListedPlayer {
  name: string;
  score?: string;
  role?: string;
  isWinner?: boolean;
}

const CONJUNCTION_PATTERN = /\s(?:and|und|et|y|en|och|vs\.?)\s/gi;
/** Text up to a separator. Parentheses, a decimal comma and a sum do not separate. */
const LIST_ITEM_PATTERN = /(?:\([^()]*\)|\d[,+](?=\d)|[^,;|/&+\n])+/g;
const PARENTHESIZED_PATTERN = /^([^()]+)\(([^()]*)\)$/;
/** `Ada: 12`, `Ada = 12`, `Ada - 12` or `Ada 12`. */
const TRAILING_SCORE_PATTERN = /^(.+?)( ?[:=] ?| [-–] | )([-−]?\d[\d.,+]*)$/;
const GUEST_PATTERN =
  /^(anonymous( player)?|anonymer spieler|joueur anonyme|jugador anónimo|guest|gast|invité|invitado|ospite|unknown|\?+)( ?\d+)?$/i;
const NUMBERED_NAME_PATTERN = /^(player|guest|team|bot|spieler|gast|joueur|jugador) \d+$/i;
const VALUE_SEPARATORS = [/[;|/\n]|,\s/, /,/, /\s[-–:]\s/, /[-–:]/, /\s+/];

export function isGuestName(name: string): boolean {
  return name === '' || GUEST_PATTERN.test(name);
}

export function splitNames(cell: string): string[] {
  const text = cell.slice(0, MAX_NOTES_LENGTH).replace(CONJUNCTION_PATTERN, ', ');
  return (text.match(LIST_ITEM_PATTERN) ?? []).map((item) => item.trim()).filter(Boolean);
}

/** Reads `Ada (113), Bo (87)`, `Ada 113 / Bo 87`, `Ada (Red) & Bo (Blue)` and `Ada*, Bo`. */
export function parsePlayerList(cell: string): ListedPlayer[] {
  const items = splitNames(cell);
  // In `Sam, Sam 2` the number is part of a name; it is a score only if every name has one.
  const hasBareScores =
    items.length > 1 &&
    items.every((item) => /\d\*?$/.test(item) && !NUMBERED_NAME_PATTERN.test(item));
  return items.map((item) => parseListedPlayer(item, hasBareScores));
}

function parseListedPlayer(item: string, hasBareScore: boolean): ListedPlayer {
  const mark = item.endsWith('*') ? { isWinner: true } : undefined;
  const text = mark ? item.slice(0, -1).trim() : item;

  const [, annotatedName, annotations] = PARENTHESIZED_PATTERN.exec(text) ?? [];
  if (annotatedName !== undefined && annotations !== undefined) {
    return { name: annotatedName.trim(), ...parseAnnotations(annotations), ...mark };
  }
  const [, name, separator, score] = TRAILING_SCORE_PATTERN.exec(text) ?? [];
  if (name !== undefined && (separator !== ' ' || hasBareScore)) return { name, score, ...mark };
  return { name: text, ...mark };
}

function parseAnnotations(text: string): Omit<ListedPlayer, 'name'> {
  const player: Omit<ListedPlayer, 'name'> = {};
  for (const part of text.split(/[,;]\s/)) {
    const annotation = part.trim().replace(/(\d) ?(pts?|points|vp)$/i, '$1');
    if (isNumeric(annotation)) player.score = annotation;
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

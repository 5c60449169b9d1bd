import { MAX_TEXT_LENGTH } from '../../../model';
import { splitWords } from '../../../rules';
import type { Row } from '../grid';
import { indexVocabulary } from '../vocabulary';
import { HEADER_TERMS, type HeaderTerm } from './headerTerms';

export interface ParsedHeader {
  term?: HeaderTerm;
  /** Whom the column is about: `2` in "Player 2 score", `Ada` in "Ada's score", else blank. */
  qualifier: string;
}

const TERMS_BY_KEY = indexVocabulary(HEADER_TERMS, getHeaderKey);
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const SEAT_NUMBER_PATTERN = /^(\D*)(\d{1,2})(?:(?:st|nd|rd|th|er|eme|e|o)\b)?(\D*)$/;
const UNIT_PATTERN = /\(.*\)|\[.*\]|[ _](in )?(min|mins|minutes|hours|hrs)$/i;
/** Only words whose plural differs: "Spieler" can head a list. */
const SINGULAR_HEADER_PATTERN =
  /^(player(name)?|participant|person|opponent|joueur|adversaire|jugador|giocatore|jogador|speler)$/;
/** The terms that any other word can qualify, as in "Ada score" or "Session date". */
const QUALIFIABLE_TERMS = new Set<HeaderTerm | undefined>([
  'score',
  'total',
  'place',
  'won',
  'result',
  'role',
  'team',
  'player',
  'date',
  'notes',
  'duration',
  'location',
  'extra',
]);

/** The form in which two headers are the same: `Play ID`, `play_id` and `playId`. */
export function getHeaderKey(header: string): string {
  return splitWords(header.replaceAll('#', ' no ')).join('');
}

export function findHeaderTerm(header: string): HeaderTerm | undefined {
  return header.length > MAX_TEXT_LENGTH ? undefined : TERMS_BY_KEY.get(getHeaderKey(header));
}

/** True if the header announces one person, as "Player" does and "Players" does not. */
export function isSingularHeader(header: string): boolean {
  return SINGULAR_HEADER_PATTERN.test(getHeaderKey(header));
}

export function countKnownHeaders(row: Row): number {
  return row.filter((cell) => cell !== '' && findHeaderTerm(cell)).length;
}

export function parseHeader(header: string): ParsedHeader {
  if (header.length > MAX_TEXT_LENGTH) return { qualifier: '' };
  const exactTerm = findHeaderTerm(header);
  if (exactTerm) return { term: exactTerm, qualifier: '' };

  const termWithoutUnit = findHeaderTerm(header.replace(UNIT_PATTERN, ''));
  return (
    parseNumberedHeader(header) ??
    parseQualifiedHeader(header) ?? { term: termWithoutUnit, qualifier: '' }
  );
}

/** "Player 2", "P2 score", "Score2", "2nd place" and "Second". */
function parseNumberedHeader(header: string): ParsedHeader | undefined {
  const text = splitWords(header)
    .map((word) => (ORDINAL_WORDS.includes(word) ? ORDINAL_WORDS.indexOf(word) + 1 : word))
    .join(' ');
  const [, prefix = '', digits, suffix = ''] = SEAT_NUMBER_PATTERN.exec(text) ?? [];
  if (digits === undefined) return undefined;

  const qualifier = String(Number(digits));
  const words = splitWords(`${prefix} ${suffix}`);
  if (words.length === 0) return { term: 'place', qualifier };

  const term =
    findHeaderTerm(words.join('')) ?? findHeaderTerm(words.filter(isDetailWord).join(''));
  return term && { term: term === 'name' ? 'player' : term, qualifier };
}

function isDetailWord(word: string): boolean {
  const term = findHeaderTerm(word);
  return term !== 'player' && term !== 'place';
}

/** "Ada's score", "Score (Ada)" and "adaScore". */
function parseQualifiedHeader(header: string): ParsedHeader | undefined {
  const spacedHeader = header.replace(/([a-z])([A-Z][a-z]+)$/, '$1 $2');
  const words = spacedHeader.split(/[\s_():]+/).filter((word) => getHeaderKey(word) !== '');
  const readings = [
    { term: findHeaderTerm(words.at(-1) ?? ''), otherWords: words.slice(0, -1) },
    { term: findHeaderTerm(words[0] ?? ''), otherWords: words.slice(1) },
  ];
  if (readings.some(({ term }) => term === 'derived')) return { term: 'derived', qualifier: '' };

  const reading = readings.find(({ term }) => QUALIFIABLE_TERMS.has(term));
  if (!reading) return undefined;
  return { term: reading.term, qualifier: reading.otherWords.join(' ').replace(/['’]s$/i, '') };
}

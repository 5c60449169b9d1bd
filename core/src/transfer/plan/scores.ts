import { parseScore } from '../../rules';

/** Most scores are small whole numbers, which need no parsing. */
const CANONICAL_SCORE_PATTERN = /^[1-9]\d{0,3}$/;

/** Null if `text` is blank, words or out of range. */
export function readScore(text = ''): string | null {
  if (text === '') return null;
  if (CANONICAL_SCORE_PATTERN.test(text)) return text;
  // BG Stats stores a sum as it was keyed in, including the subtraction of a negative number.
  const result = parseScore(text.replace(/(\d)--(?=\d)/g, '$1+'));
  return result.ok ? result.value : null;
}

/** Some apps write 0 for every participant of a play that was not scored. */
export function areAllZero(scores: readonly (string | null)[]): boolean {
  return scores.length > 1 && scores.every((score) => score === '0');
}

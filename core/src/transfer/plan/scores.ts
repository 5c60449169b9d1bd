import { parseScore } from '../../rules';

/** Null if `text` is blank, words or out of range. */
export function readScore(text = ''): string | null {
  if (text === '') return null;
  // BG Stats stores a sum as it was keyed in, including the subtraction of a negative number.
  const result = parseScore(text.replace(/(\d)--(?=\d)/g, '$1+'));
  return result.ok ? result.value : null;
}

/** Some apps write 0 for every participant of a play that was not scored. */
export function areAllZero(scores: readonly (string | null)[]): boolean {
  return scores.length > 1 && scores.every((score) => score === '0');
}

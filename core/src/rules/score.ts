import { MAX_SCORE, type Result, type ScoringMode } from '../model';
import { type DecimalError, parseDecimal } from './decimal';

export type ScoreError = DecimalError | 'out-of-range';
export type ScoredMode = Extract<ScoringMode, 'highest' | 'lowest'>;

export const SCORE_ERROR_MESSAGES: Record<ScoreError, string> = {
  malformed: 'Enter a number, or a sum such as 12+7',
  'ambiguous-separator': 'Leave out thousands separators, and use at most two decimals',
  'too-precise': 'Use at most two decimals',
  'out-of-range': `Scores range from −${MAX_SCORE} to ${MAX_SCORE}`,
};

export function parseScore(text: string): Result<string | null, ScoreError> {
  const result = parseDecimal(text);
  if (!result.ok) return result;
  const isInRange = Math.abs(Number(result.value)) <= MAX_SCORE;
  return isInRange ? result : { ok: false, error: 'out-of-range' };
}

export function isScoredMode(mode: ScoringMode): mode is ScoredMode {
  return mode === 'highest' || mode === 'lowest';
}

export function isBetterScore(score: number, otherScore: number, mode: ScoredMode): boolean {
  return mode === 'highest' ? score > otherScore : score < otherScore;
}

import type { IndexedPlay, ResolvedPlay } from '../library';
import type { Game } from '../model';
import { convertToHundredths, isBetterScore, isCounted, isScoredMode } from '../rules';

/** The scores of one play, in hundredths. */
export interface PlayScores {
  play: ResolvedPlay;
  count: number;
  total: number;
  best: number;
  /** Null when no winner has a score. */
  bestWinning: number | null;
}

/** Null unless the play enters the score figures of `game`, which cover its current mode only. */
export function summarizeScores(
  { record: play, kind }: IndexedPlay,
  game: Game,
): PlayScores | null {
  const mode = game.scoringMode;
  if (!isCounted(kind) || play.scoringMode !== mode || !isScoredMode(mode)) return null;

  let count = 0;
  let total = 0;
  let best: number | null = null;
  let bestWinning: number | null = null;
  for (const { score, isWinner } of play.participants) {
    if (score === null) continue;
    const hundredths = convertToHundredths(score);
    count++;
    total += hundredths;
    if (best === null || isBetterScore(hundredths, best, mode)) best = hundredths;
    if (isWinner && (bestWinning === null || isBetterScore(hundredths, bestWinning, mode))) {
      bestWinning = hundredths;
    }
  }
  return best === null ? null : { play, count, total, best, bestWinning };
}

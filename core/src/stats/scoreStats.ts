import type { LibraryView, ResolvedPlay } from '../library';
import {
  convertFromHundredths,
  convertToHundredths,
  isBetterScore,
  isScoredMode,
  MIN_RANKED_PLAY_COUNT,
} from '../rules';
import { computeMedian, type PlayCount } from './figures';
import type { PlayFilter } from './playFilter';
import { type PlayScores, summarizeScores } from './playScores';

export interface ScoreFigure {
  /** A decimal string with at most two fraction digits. */
  score: string;
  /** The plays that the score was computed from. */
  plays: PlayCount;
}

export interface RecordScore extends ScoreFigure {
  /** The earliest play that reached the score. */
  play: ResolvedPlay;
  /** Everyone who reached it in that play; null stands for a guest. */
  holderIds: (string | null)[];
}

/** The scored plays of a game, newest first. */
export function listGameScores(view: LibraryView, gameId: string): PlayScores[] {
  const game = view.getGame(gameId);
  return view.playIndex
    .getGamePlays(gameId)
    .map((play) => summarizeScores(play, game))
    .filter((scores) => scores !== null);
}

/** The mean of every score. `scores` are those of the plays within `filter`. */
export function computeAverageScore(
  scores: readonly PlayScores[],
  filter: PlayFilter,
): ScoreFigure | null {
  if (scores.length === 0) return null;
  const mean =
    scores.reduce((sum, { total }) => sum + total, 0) /
    scores.reduce((sum, { count }) => sum + count, 0);
  return createScoreFigure(mean, scores.length, { ...filter, subset: 'scored' });
}

/** The median of each play's best winning score, from three plays up. */
export function computeTypicalWinningScore(
  scores: readonly PlayScores[],
  filter: PlayFilter,
): ScoreFigure | null {
  const winningScores = scores
    .map(({ bestWinning }) => bestWinning)
    .filter((score) => score !== null);
  const median = computeMedian(winningScores);
  if (median === null || winningScores.length < MIN_RANKED_PLAY_COUNT) return null;
  return createScoreFigure(median, winningScores.length, { ...filter, subset: 'winner-scored' });
}

/** `scores` is the result of `listGameScores`. Equaling a record does not take it. */
export function findRecordScore(scores: readonly PlayScores[]): RecordScore | null {
  if (scores.length === 0) return null;
  const { play, best } = scores.reduce((later, earlier) =>
    hasBetterScore(later, earlier) ? later : earlier,
  );
  return {
    ...createScoreFigure(best, 1, { playIds: [play.id] }),
    play,
    holderIds: play.participants
      .filter(({ score }) => score !== null && convertToHundredths(score) === best)
      .map(({ playerId }) => playerId),
  };
}

function createScoreFigure(hundredths: number, playCount: number, filter: PlayFilter): ScoreFigure {
  return {
    score: convertFromHundredths(Math.round(hundredths)),
    plays: { count: playCount, filter },
  };
}

function hasBetterScore({ play: { scoringMode }, best }: PlayScores, other: PlayScores): boolean {
  return isScoredMode(scoringMode) && isBetterScore(best, other.best, scoringMode);
}

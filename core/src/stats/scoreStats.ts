import type { LibraryView, ResolvedPlay } from '../library';
import type { Participant, Play } from '../model';
import {
  convertFromHundredths,
  convertToHundredths,
  isBetterScore,
  isScoredMode,
  MIN_RANKED_PLAY_COUNT,
} from '../rules';
import { computeMedian, type PlayCount } from './figures';
import type { PlayFilter } from './playFilter';
import { filterPlays } from './selection';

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

/** The mean of every score in the scored plays within `filter`. */
export function computeAverageScore(view: LibraryView, filter: PlayFilter): ScoreFigure | null {
  const scoredFilter: PlayFilter = { ...filter, subset: 'scored' };
  const plays = filterPlays(view, scoredFilter);
  const scores = plays.flatMap(({ participants }) => listHundredths(participants));
  if (scores.length === 0) return null;
  const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return createScoreFigure(mean, { count: plays.length, filter: scoredFilter });
}

/** The median of each play's best winning score, from three plays up. */
export function computeTypicalWinningScore(
  view: LibraryView,
  filter: PlayFilter,
): ScoreFigure | null {
  const scoredFilter: PlayFilter = { ...filter, subset: 'winner-scored' };
  const plays = filterPlays(view, scoredFilter);
  const winningScores = plays.map((play) => {
    const winners = play.participants.filter(({ isWinner }) => isWinner);
    return findBestHundredths(play, winners);
  });
  const median = computeMedian(winningScores);
  if (median === null || plays.length < MIN_RANKED_PLAY_COUNT) return null;
  return createScoreFigure(median, { count: plays.length, filter: scoredFilter });
}

/** The game's best score under its current mode. Equaling a record does not take it. */
export function findRecordScore(view: LibraryView, gameId: string): RecordScore | null {
  let record: { play: ResolvedPlay; hundredths: number } | undefined;
  for (const play of filterPlays(view, { gameId, subset: 'scored' })) {
    const hundredths = findBestHundredths(play, play.participants);
    if (!record || !isBetterInPlay(play, record.hundredths, hundredths)) {
      record = { play, hundredths };
    }
  }
  if (!record) return null;

  const { play, hundredths } = record;
  return {
    ...createScoreFigure(hundredths, { count: 1, filter: { playIds: [play.id] } }),
    play,
    holderIds: play.participants
      .filter(({ score }) => score !== null && convertToHundredths(score) === hundredths)
      .map(({ playerId }) => playerId),
  };
}

function createScoreFigure(hundredths: number, plays: PlayCount): ScoreFigure {
  return { score: convertFromHundredths(Math.round(hundredths)), plays };
}

function listHundredths(seats: readonly Participant[]): number[] {
  return seats.flatMap(({ score }) => (score === null ? [] : convertToHundredths(score)));
}

/** At least one of `seats` has a score. */
function findBestHundredths(play: Play, seats: readonly Participant[]): number {
  return listHundredths(seats).reduce((best, score) =>
    isBetterInPlay(play, score, best) ? score : best,
  );
}

function isBetterInPlay({ scoringMode }: Play, score: number, otherScore: number): boolean {
  return isScoredMode(scoringMode) && isBetterScore(score, otherScore, scoringMode);
}

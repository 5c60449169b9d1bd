import type { Participant, Play, ScoringMode } from '../model';
import { isBetterScore, isScoredMode } from './score';

type Scores = readonly (string | null)[];

/** Standard competition ranking (1, 2, 2, 4). A blank score, or an unscored mode, has no rank. */
export function computeRanks(scores: Scores, mode: ScoringMode): (number | null)[] {
  if (!isScoredMode(mode)) return scores.map(() => null);
  const values = scores.filter((score) => score !== null).map(Number);
  return scores.map((score) =>
    score === null
      ? null
      : 1 + values.filter((other) => isBetterScore(other, Number(score), mode)).length,
  );
}

/** The best score wins; a tie gives several winners. */
export function computeWinners(scores: Scores, mode: ScoringMode): boolean[] {
  return computeRanks(scores, mode).map((rank) => rank === 1);
}

/** Fills in what the scoring mode determines: ranks, and the shared result of a co-op play. */
export function applyScoringMode(play: Play): Play {
  const isCoop = play.scoringMode === 'coop';
  const scores = play.participants.map(({ score }) => score);
  const ranks = computeRanks(scores, play.scoringMode);
  return {
    ...play,
    coopResult: isCoop ? play.coopResult : null,
    participants: play.participants.map((participant, index) => ({
      ...participant,
      rank: ranks[index] ?? null,
      isWinner: isCoop ? play.coopResult === 'win' : participant.isWinner,
    })),
  };
}

export interface Standing {
  participant: Participant;
  /** The rank, or the hand-entered place where there is no rank. */
  position: number | null;
}

/** Participants in result order: by position, then winners first, then by index. */
export function listStandings({ participants, scoringMode }: Play): Standing[] {
  const scores = participants.map(({ score }) => score);
  const ranks = computeRanks(scores, scoringMode);
  return participants
    .map((participant, index) => ({ participant, position: ranks[index] ?? participant.place }))
    .sort(
      (left, right) =>
        (left.position ?? Number.MAX_SAFE_INTEGER) - (right.position ?? Number.MAX_SAFE_INTEGER) ||
        Number(right.participant.isWinner) - Number(left.participant.isWinner),
    );
}

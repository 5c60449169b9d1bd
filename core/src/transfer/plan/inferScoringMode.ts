import type { ScoringMode } from '../../model';
import { computeWinners } from '../../rules';
import type { SourceParticipant, SourcePlay } from '../source';
import { areAllZero, readScore } from './scores';

/** The mode that best explains the results of one game's plays. */
export function inferScoringMode(plays: readonly SourcePlay[]): ScoringMode {
  const lineups = plays.map(({ participants }) => participants);

  const wonLineups = lineups.filter((lineup) => lineup.length > 1 && lineup.some(isWinner));
  if (isTrueOfMost(wonLineups, (lineup) => lineup.every(isWinner))) return 'coop';

  const decidedLineups = wonLineups.filter((lineup) => new Set(listScores(lineup)).size > 1);
  if (isTrueOfMost(decidedLineups, isWonByLowestScore)) return 'lowest';

  const isScored = lineups
    .map(listScores)
    .some((scores) => scores.length > 0 && !areAllZero(scores));
  return isScored ? 'highest' : 'none';
}

function isWinner(participant: SourceParticipant): boolean {
  return participant.isWinner === true;
}

function listScores(participants: readonly SourceParticipant[]): string[] {
  return participants.flatMap(({ score }) => readScore(score) ?? []);
}

function isWonByLowestScore(participants: readonly SourceParticipant[]): boolean {
  const hasLowestScore = computeWinners(
    participants.map(({ score }) => readScore(score)),
    'lowest',
  );
  return participants.every(
    (participant, index) => !isWinner(participant) || hasLowestScore[index],
  );
}

function isTrueOfMost<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

import type { Game, Play } from '../model';
import { isScoredMode } from '../rules';

/** An `undecided` play has several seats and no winner; an `ignored` one's result does not count. */
export type PlayKind = 'competitive' | 'coop' | 'solo' | 'undecided' | 'ignored';

export function classifyPlay({ resultIgnored, participants, scoringMode }: Play): PlayKind {
  if (resultIgnored) return 'ignored';
  if (participants.length === 1) return 'solo';
  if (scoringMode === 'coop') return 'coop';
  return participants.some(({ isWinner }) => isWinner) ? 'competitive' : 'undecided';
}

/** The wins that each seat of a competitive play expects: winners ÷ seats. */
export function computeWinChance({ participants }: Play): number {
  return participants.filter(({ isWinner }) => isWinner).length / participants.length;
}

/** Whether `play` enters the score figures of `game`, which cover its current mode only. */
export function isScored(play: Play, game: Game): boolean {
  return (
    !play.resultIgnored &&
    isScoredMode(play.scoringMode) &&
    play.scoringMode === game.scoringMode &&
    play.participants.some(({ score }) => score !== null)
  );
}

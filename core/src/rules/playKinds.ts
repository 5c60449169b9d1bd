import type { Play } from '../model';

/** An `undecided` play has several seats and no winner; an `ignored` one's result does not count. */
export type PlayKind = 'competitive' | 'coop' | 'solo' | 'undecided' | 'ignored';

export function classifyPlay(play: Play): PlayKind {
  if (play.resultIgnored) return 'ignored';
  if (play.participants.length === 1) return 'solo';
  if (play.scoringMode === 'coop') return 'coop';
  return countWinners(play) > 0 ? 'competitive' : 'undecided';
}

/** Whether the result enters win rates, thresholds and score figures. */
export function isCounted(kind: PlayKind): boolean {
  return kind !== 'ignored';
}

/** The wins that each seat of a competitive play expects: winners ÷ seats. */
export function computeWinChance(play: Play): number {
  return countWinners(play) / play.participants.length;
}

function countWinners({ participants }: Play): number {
  let winnerCount = 0;
  for (const { isWinner } of participants) if (isWinner) winnerCount++;
  return winnerCount;
}

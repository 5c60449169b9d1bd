import type { LibraryView, ResolvedPlay } from '../library';
import type { Participant, Play } from '../model';
import { isScoredMode } from '../rules';

export function findSeat(play: Play, playerId: string): Participant | undefined {
  return play.participants.find((participant) => participant.playerId === playerId);
}

export function isResultCounted(play: Play): boolean {
  return !play.resultIgnored;
}

export function isWonBy(play: Play, playerId: string): boolean {
  return isResultCounted(play) && findSeat(play, playerId)?.isWinner === true;
}

export function isLostBy(play: Play, playerId: string): boolean {
  return isResultCounted(play) && findSeat(play, playerId)?.isWinner === false;
}

export function isSolo(play: Play): boolean {
  return isResultCounted(play) && play.participants.length === 1;
}

export function isCoop(play: Play): boolean {
  return isResultCounted(play) && play.participants.length > 1 && play.scoringMode === 'coop';
}

/** The wins that each seat expects: winners ÷ seats in a competitive play, and 0 in any other. */
export function computeWinChance(play: Play): number {
  const { participants, scoringMode } = play;
  if (!isResultCounted(play) || participants.length < 2 || scoringMode === 'coop') return 0;
  let winnerCount = 0;
  for (const { isWinner } of participants) if (isWinner) winnerCount++;
  return winnerCount / participants.length;
}

/** Not co-op, two or more seats, a winner, and a result that counts. */
export function isCompetitive(play: Play): boolean {
  return computeWinChance(play) > 0;
}

/** Whether the play enters its game's score figures, which cover the game's current mode only. */
export function isScored(view: LibraryView, play: Play): boolean {
  return (
    isResultCounted(play) &&
    isScoredMode(play.scoringMode) &&
    play.scoringMode === view.getGame(play.gameId).scoringMode &&
    play.participants.some(({ score }) => score !== null)
  );
}

/** Me's earliest play of each game, if flagged as a first time. With no Me, each earliest play. */
export function findNewToMePlays(view: LibraryView): ReadonlySet<ResolvedPlay> {
  const meId = view.me?.id;
  const earliestPlays = new Map<string, ResolvedPlay>();
  for (const play of view.plays) {
    if (meId === undefined || findSeat(play, meId)) earliestPlays.set(play.gameId, play);
  }
  const plays = [...earliestPlays.values()];
  return new Set(plays.filter((play) => meId === undefined || findSeat(play, meId)?.firstPlay));
}

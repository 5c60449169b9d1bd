import type { ParticipantValues, PlayFormValues } from '../library';
import { computeWinners, parseScore } from '../rules';
import { listSides, type Side, updateSide } from './teams';

/** Invalid text, such as a half-typed score, reads as blank. */
export function readScore(text: string): string | null {
  const result = parseScore(text);
  return result.ok ? result.value : null;
}

export function updateAutomaticWinners(values: PlayFormValues): PlayFormValues {
  return values.areWinnersAutomatic ? assignWinners(values) : values;
}

/** "Mark winners from scores". In a new play, the winners then follow the scores again. */
export function markWinners(
  values: PlayFormValues,
  { isNewPlay }: { isNewPlay: boolean },
): PlayFormValues {
  return assignWinners({ ...values, areWinnersAutomatic: isNewPlay });
}

export function setWinner(
  values: PlayFormValues,
  participantId: string,
  isWinner: boolean,
): PlayFormValues {
  return updateSide({ ...values, areWinnersAutomatic: false }, participantId, () => ({ isWinner }));
}

/** Numbers the places from `orderedSides`; a participant who is in none of them has no place. */
export function setFinishingOrder(
  values: PlayFormValues,
  orderedSides: readonly Side[],
): PlayFormValues {
  const participants = values.participants.map((participant) => {
    const index = orderedSides.findIndex((side) => side.some(({ id }) => id === participant.id));
    return { ...participant, place: index === -1 ? '' : String(index + 1) };
  });
  return updateAutomaticWinners({ ...values, participants });
}

/** Whether no participant with the best score is a winner. A broken tie is no contradiction. */
export function doWinnersContradictScores(values: PlayFormValues): boolean {
  const bestScorers = listBestScorers(values);
  return (
    !values.resultIgnored && bestScorers.length > 0 && !bestScorers.some(({ isWinner }) => isWinner)
  );
}

function listBestScorers({ participants, scoringMode }: PlayFormValues): ParticipantValues[] {
  const scores = participants.map(({ score }) => readScore(score));
  const bestScoreFlags = computeWinners(scores, scoringMode);
  return participants.filter((_, index) => bestScoreFlags[index]);
}

/**
 * The best score wins; first place decides a tie, or a play where no score has a rank.
 * Unchanged rows keep their identity.
 */
function assignWinners(values: PlayFormValues): PlayFormValues {
  const bestScorers = listBestScorers(values);
  const candidates = bestScorers.length > 0 ? bestScorers : values.participants;
  const firstPlaced = candidates.filter(({ place }) => Number(place) === 1);
  const leaders = firstPlaced.length > 0 ? firstPlaced : bestScorers;
  const winners = listSides(values)
    .filter((side) => side.some((member) => leaders.includes(member)))
    .flat();

  const participants = values.participants.map((participant) => {
    const isWinner = winners.includes(participant);
    return isWinner === participant.isWinner ? participant : { ...participant, isWinner };
  });
  return { ...values, participants };
}

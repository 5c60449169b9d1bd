import type { ParticipantValues, PlayFormValues } from '../library';
import { getNameKey } from '../rules';
import { getSide, haveEqualTeamResults, listTeamNames, updateSide } from './teams';
import { updateAutomaticWinners } from './winners';

export const MIN_TEAM_COUNT = 2;
const DEFAULT_TEAM_NAMES = Array.from('ABCDEFGH', (letter) => `Team ${letter}`);

/** The play's team names, followed by default names up to `teamCount`. */
export function listTeamChoices(
  participants: readonly ParticipantValues[],
  teamCount: number,
): string[] {
  const usedNames = listTeamNames(participants);
  const unusedNames = DEFAULT_TEAM_NAMES.filter(
    (name) => !usedNames.some((usedName) => isSameTeam(usedName, name)),
  );
  return [...usedNames, ...unusedNames].slice(0, Math.max(teamCount, usedNames.length));
}

/** A team name for each participant index, round-robin. */
export function distributeTeams(participantCount: number, teamNames: readonly string[]): string[] {
  return Array.from(
    { length: participantCount },
    (_, index) => teamNames[index % teamNames.length] ?? '',
  );
}

export function isSameTeam(left: string, right: string): boolean {
  return getNameKey(left) === getNameKey(right);
}

/** `teams` holds a team name for each participant index; blank is no team. */
export function assignTeams(values: PlayFormValues, teams: readonly string[]): PlayFormValues {
  const participants = values.participants.map((participant, index) =>
    moveToTeam(values, participant, teams[index] ?? ''),
  );
  const movedIds = participants
    .filter((participant) => !values.participants.includes(participant))
    .map(({ id }) => id);
  return updateAutomaticWinners(movedIds.reduce(shareTeamResult, { ...values, participants }));
}

/** A shared result stays with its team, so a participant who changes teams takes the new team's. */
function moveToTeam(
  { participants, areTeamResultsShared }: PlayFormValues,
  participant: ParticipantValues,
  team: string,
): ParticipantValues {
  if (participant.team === team) return participant;
  const isBetweenTeams = participant.team.trim() !== '' && team.trim() !== '';
  const teammate = participants.find((other) => isSameTeam(other.team, team));
  if (isBetweenTeams && teammate && areTeamResultsShared && haveEqualTeamResults(participants)) {
    const { score, sheetScores, isWinner, place } = teammate;
    return { ...participant, team, score, sheetScores, isWinner, place };
  }
  return { ...participant, team };
}

/** After a participant joins a team: fills its blank scores, and extends its win to every member. */
function shareTeamResult(values: PlayFormValues, participantId: string): PlayFormValues {
  const side = getSide(values, participantId);
  const scoredMember = side.find(({ score }) => score !== '');
  const isWinner = side.some((member) => member.isWinner);
  return updateSide(values, participantId, (member) => {
    const { score, sheetScores } = member.score === '' ? (scoredMember ?? member) : member;
    return { score, sheetScores, isWinner };
  });
}

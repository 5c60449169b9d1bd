import type { ParticipantValues, PlayFormValues } from '../library';
import { groupBy } from '../model';
import { getNameKey } from '../rules';

/** Participants who share one result: a team, or one participant alone. */
export type Side = readonly ParticipantValues[];

type TeamValues = Pick<PlayFormValues, 'participants' | 'areTeamResultsShared'>;

/** In the order of each side's first member. */
export function listSides({ participants, areTeamResultsShared }: TeamValues): Side[] {
  const sides = groupBy(participants, ({ id, team }) => {
    const teamKey = getNameKey(team);
    return areTeamResultsShared && teamKey !== '' ? teamKey : id;
  });
  return [...sides.values()];
}

export function getSide(values: PlayFormValues, participantId: string): Side {
  return listSides(values).find((side) => side.some(({ id }) => id === participantId)) ?? [];
}

/** Overlays the result of `getFields` on the participant and on those who share their result. */
export function updateSide(
  values: PlayFormValues,
  participantId: string,
  getFields: (member: ParticipantValues) => Partial<ParticipantValues>,
): PlayFormValues {
  const side = getSide(values, participantId);
  const participants = values.participants.map((participant) =>
    side.includes(participant) ? { ...participant, ...getFields(participant) } : participant,
  );
  return { ...values, participants };
}

export function haveEqualTeamResults(participants: ParticipantValues[]): boolean {
  return listSides({ participants, areTeamResultsShared: true }).every(([first, ...others]) =>
    others.every(({ score, isWinner }) => score === first?.score && isWinner === first.isWinner),
  );
}

/** The distinct team names, as first spelled. */
export function listTeamNames(participants: readonly ParticipantValues[]): string[] {
  const names = participants.map(({ team }) => team.trim()).filter(Boolean);
  return [...groupBy(names, getNameKey).values()].flatMap(([name]) => name ?? []);
}

import type { LibraryView, ParticipantValues } from '@tracker/core/library';

import { getParticipantName } from '../../participantName';

/** Numbers the guests after the first, so that each row's controls have distinct names. */
export function getDistinctName(
  view: LibraryView,
  participant: ParticipantValues,
  participants: readonly ParticipantValues[],
): string {
  const name = getParticipantName(view, participant);
  if (participant.playerId !== null) return name;
  const guestIndex = participants.filter(({ playerId }) => playerId === null).indexOf(participant);
  return guestIndex === 0 ? name : `${name} ${guestIndex + 1}`;
}

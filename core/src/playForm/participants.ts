import type { LibraryView, ParticipantValues, PlayFormValues } from '../library';
import type { PlayerGroup } from './recents';
import { updateAutomaticWinners } from './winners';

export function createParticipant(id: string, playerId: string | null): ParticipantValues {
  return {
    id,
    playerId,
    score: '',
    sheetScores: [],
    isWinner: false,
    team: '',
    firstPlay: null,
    place: '',
    role: '',
    startPlayer: false,
  };
}

/** `playerId` is null for a guest. */
export function addParticipant(
  values: PlayFormValues,
  participantId: string,
  playerId: string | null,
): PlayFormValues {
  const participant = createParticipant(participantId, playerId);
  return { ...values, participants: [...values.participants, participant] };
}

export function removeParticipant(values: PlayFormValues, participantId: string): PlayFormValues {
  const participants = values.participants.filter(({ id }) => id !== participantId);
  return updateAutomaticWinners({ ...values, participants });
}

export function updateParticipant(
  values: PlayFormValues,
  participantId: string,
  fields: Partial<ParticipantValues>,
): PlayFormValues {
  const participants = values.participants.map((participant) =>
    participant.id === participantId ? { ...participant, ...fields } : participant,
  );
  return updateAutomaticWinners({ ...values, participants });
}

/** Keeps the guests and the rows of `playerIds`, following merges, and adds a row for the others. */
export function selectPlayers(
  view: LibraryView,
  values: PlayFormValues,
  playerIds: readonly string[],
  createId: () => string,
): PlayFormValues {
  const keptRows = values.participants.filter(
    ({ playerId }) => playerId === null || playerIds.includes(view.getPlayer(playerId).id),
  );
  const keptIds = resolvePlayerIds(
    view,
    keptRows.map(({ playerId }) => playerId),
  );
  const addedRows = playerIds
    .filter((playerId) => !keptIds.includes(playerId))
    .map((playerId) => createParticipant(createId(), playerId));
  return updateAutomaticWinners({ ...values, participants: [...keptRows, ...addedRows] });
}

/** The ids that the players of `group` have after merges, without the guests. */
export function resolvePlayerIds(view: LibraryView, group: PlayerGroup): string[] {
  return group.flatMap((playerId) => (playerId === null ? [] : view.getPlayer(playerId).id));
}

/** The row keeps its results; its first-time flag described the previous player, so it resets. */
export function changePlayer(
  values: PlayFormValues,
  participant: ParticipantValues,
  playerId: string | null,
): PlayFormValues {
  if (participant.playerId === playerId) return values;
  return updateParticipant(values, participant.id, { playerId, firstPlay: null });
}

/** Replaces the participants with `group`, except that a row with a score is never dropped. */
export function applyPlayerGroup(
  values: PlayFormValues,
  group: PlayerGroup,
  createId: () => string,
): PlayFormValues {
  const unmatched = new Set(values.participants);
  const members = group.map((playerId) => {
    const existing = [...unmatched].find((participant) => participant.playerId === playerId);
    if (existing) unmatched.delete(existing);
    return existing ?? createParticipant(createId(), playerId);
  });
  const participants = [...members, ...[...unmatched].filter(hasScore)];
  return updateAutomaticWinners({ ...values, participants });
}

export function setStartPlayer(values: PlayFormValues, participantId: string): PlayFormValues {
  const participants = values.participants.map((participant) => ({
    ...participant,
    startPlayer: participant.id === participantId,
  }));
  return { ...values, participants };
}

/** `randomFraction` is from 0 inclusive to 1 exclusive. */
export function pickStartPlayer(values: PlayFormValues, randomFraction: number): PlayFormValues {
  const participant = values.participants[Math.floor(randomFraction * values.participants.length)];
  return participant ? setStartPlayer(values, participant.id) : values;
}

export function hasScore({ score }: ParticipantValues): boolean {
  return score.trim() !== '';
}

import { LibraryView } from '../../library';
import { getDefaultPlayerColor, type Play } from '../../model';
import { getNameKey } from '../../rules';
import type { ConvertedSource } from './convertSource';
import { NEW_ME_ID, NEW_ME_NAME } from './options';
import type { Staging } from './Staging';
import { findMostFrequent } from './values';

const MIN_ME_SHARE = 0.1;

export interface MeChoice {
  meId: string | undefined;
  /** The most frequent player, if the library's Me is in too few of the imported plays. */
  suggestedMeId: string | undefined;
}

/** Chooses Me and stages the mark. The library's Me changes only if the user asks. */
export function stageMe(
  staging: Staging,
  sources: readonly ConvertedSource[],
  requestedId: string | undefined,
): MeChoice {
  const roster = LibraryView.create({ ...staging.records, plays: new Map() });
  const currentId = roster.me?.id;
  const plays = sources.flatMap((source) => source.plays);
  const ownerId = sources.find((source) => source.ownerId)?.ownerId;
  const proposedId = plays.length > 0 ? proposeMe(plays, currentId ?? ownerId) : undefined;

  // A requested player can vanish when the user then changes a spreadsheet's columns.
  const isRequestValid = requestedId === NEW_ME_ID || roster.players.has(requestedId ?? '');
  const chosenId = isRequestValid ? requestedId : (currentId ?? proposedId);
  const meId = chosenId === NEW_ME_ID ? stageNewMe(staging, roster) : chosenId;
  if (meId !== undefined && meId !== currentId) markMe(staging, meId, currentId !== undefined);
  return {
    meId,
    suggestedMeId: isRequestValid || proposedId === chosenId ? undefined : proposedId,
  };
}

function proposeMe(plays: readonly Play[], candidateId: string | undefined): string | undefined {
  const playerIds = plays.flatMap(({ participants }) =>
    participants.flatMap(({ playerId }) => playerId ?? []),
  );
  const attendedCount = plays.filter(({ participants }) => participants.length > 0).length;
  const candidateCount = playerIds.filter((id) => id === candidateId).length;
  if (candidateId && candidateCount >= attendedCount * MIN_ME_SHARE) return candidateId;

  const isMeNeeded = attendedCount < plays.length;
  return findMostFrequent(playerIds) ?? candidateId ?? (isMeNeeded ? NEW_ME_ID : undefined);
}

function stageNewMe(staging: Staging, roster: LibraryView): string {
  const existing =
    roster.findPlayer(NEW_ME_ID) ??
    [...roster.players.values()].find(({ name }) => getNameKey(name) === getNameKey(NEW_ME_NAME));
  if (existing) return existing.id;
  const color = getDefaultPlayerColor(staging.records.players.size);
  staging.importRecord('players', { id: NEW_ME_ID, name: NEW_ME_NAME, color });
  return NEW_ME_ID;
}

function markMe(staging: Staging, meId: string, isReplacing: boolean): void {
  const mark = { id: meId, isMe: true, deletedAt: null };
  if (!isReplacing) {
    staging.importRecord('players', mark);
    return;
  }
  for (const { id, isMe, deletedAt } of staging.records.players.values()) {
    if (isMe && deletedAt === null) staging.editRecord('players', { id, isMe: false });
  }
  staging.editRecord('players', mark);
}

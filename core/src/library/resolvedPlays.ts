import type { Participant, Play } from '../model';
import { compareStrings } from '../rules';
import { type Redirects, resolveId } from './redirects';

/** A live play whose game and player ids follow merges. */
export interface ResolvedPlay extends Play {
  playedAtMs: number;
}

export interface MergeRedirects {
  games: Redirects;
  players: Redirects;
}

/** Newest first: by `playedAt`, then `createdAt`, then id, which is the same on every device. */
export function comparePlays(left: ResolvedPlay, right: ResolvedPlay): number {
  return (
    right.playedAtMs - left.playedAtMs ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(right.id, left.id)
  );
}

/** The live plays among `plays`, resolved and sorted newest first. */
export function resolvePlays(plays: Iterable<Play>, redirects: MergeRedirects): ResolvedPlay[] {
  return [...plays]
    .filter((play) => play.deletedAt === null)
    .map((play) => ({
      playedAtMs: Date.parse(play.playedAt),
      ...play,
      gameId: resolveId(redirects.games, play.gameId),
      participants: resolveParticipants(play.participants, redirects.players),
    }))
    .sort(comparePlays);
}

/** Of two participants merged into one player, the winner, else the first, keeps the `playerId`. */
function resolveParticipants(participants: Participant[], redirects: Redirects): Participant[] {
  const isAffected = participants.some(({ playerId }) => playerId && redirects.has(playerId));
  if (!isAffected) return participants;

  const redirected = participants.map((participant) => ({
    ...participant,
    playerId: participant.playerId && resolveId(redirects, participant.playerId),
  }));
  return redirected.map((participant) => {
    const samePlayer = redirected.filter(({ playerId }) => playerId === participant.playerId);
    const owner = samePlayer.find(({ isWinner }) => isWinner) ?? samePlayer[0];
    return participant === owner ? participant : { ...participant, playerId: null };
  });
}

/** Merges two sorted lists in linear time; Hermes's sort does not exploit presorted input. */
export function mergeSortedPlays(
  plays: readonly ResolvedPlay[],
  additions: readonly ResolvedPlay[],
): ResolvedPlay[] {
  const merged: ResolvedPlay[] = [];
  let additionIndex = 0;
  for (const play of plays) {
    let addition = additions[additionIndex];
    while (addition && comparePlays(addition, play) < 0) {
      merged.push(addition);
      additionIndex++;
      addition = additions[additionIndex];
    }
    merged.push(play);
  }
  return merged.concat(additions.slice(additionIndex));
}

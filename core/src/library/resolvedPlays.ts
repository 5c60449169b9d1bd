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
    .map((play) => resolvePlay(play, redirects))
    .sort(comparePlays);
}

/** Start-up copies every play, and a literal is several times as fast as a spread. */
function resolvePlay(play: Play, redirects: MergeRedirects): Required<ResolvedPlay> {
  return {
    id: play.id,
    sourceIds: play.sourceIds,
    createdAt: play.createdAt,
    updatedAt: play.updatedAt,
    deletedAt: play.deletedAt,
    gameId: resolveId(redirects.games, play.gameId),
    playedAt: play.playedAt,
    playedAtMs: Date.parse(play.playedAt),
    durationMin: play.durationMin,
    location: play.location,
    notes: play.notes,
    scoringMode: play.scoringMode,
    coopResult: play.coopResult,
    variant: play.variant,
    resultIgnored: play.resultIgnored,
    scoreSheet: play.scoreSheet,
    expansionIds: play.expansionIds,
    participants: resolveParticipants(play.participants, redirects.players),
  };
}

/** Of two participants merged into one player, the winner, else the first, keeps the `playerId`. */
function resolveParticipants(participants: Participant[], redirects: Redirects): Participant[] {
  const isAffected =
    redirects.size > 0 && participants.some(({ playerId }) => playerId && redirects.has(playerId));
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

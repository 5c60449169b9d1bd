import {
  MAX_DURATION_MINUTES,
  MAX_NOTES_LENGTH,
  MAX_PLAY_EXPANSIONS,
  MAX_TEXT_LENGTH,
  type Play,
  type ScoringMode,
} from '../../model';
import { applyScoringMode } from '../../rules';
import { joinNotes } from '../notes';
import type { SourcePlay } from '../source';
import { convertParticipants, type ParticipantContext } from './convertParticipants';
import { convertScoreSheet } from './convertScoreSheet';
import { getEntityKey } from './matching';
import { createParticipantIdFactory } from './recordIds';
import { describePlay, getQuantity, type NewPlay } from './selectNewPlays';
import type { StagedGames } from './stageGames';
import { IMPORTED_AT } from './Staging';
import { fitText } from './values';

export interface PlayContext extends ParticipantContext, StagedGames {
  /** False for a log whose keeper never recorded a winner, and so did not lose every play. */
  areWinnersRecorded: boolean;
}

type PlayResult = Pick<Play, 'scoringMode' | 'coopResult' | 'resultIgnored'>;

/** One play for each copy. A play without participants is completed once Me is known. */
export function convertPlay(context: PlayContext, { source, playedAt, copies }: NewPlay): Play[] {
  const { staging } = context;
  const gameKey = getEntityKey(source.game);
  const game = context.games.get(gameKey);
  if (!game) throw new Error(`Game was not staged: ${gameKey}`);

  const { participants, noteLines } = convertParticipants(context, source);
  const scoreSheet = convertScoreSheet(staging, source);
  const quantity = getQuantity(source);
  if (quantity > 1) staging.addNotice('quantity', `${describePlay(source)}: ${quantity} plays`);

  const isTooLong = getDurationShare(source, 0) > MAX_DURATION_MINUTES;
  const durationLine = isTooLong ? `Duration: ${source.durationMin ?? 0} minutes` : '';
  if (isTooLong) staging.addNotice('duration-in-notes', `${describePlay(source)}. ${durationLine}`);
  const notes = joinNotes([source.notes, ...noteLines, ...scoreSheet.noteLines, durationLine]);

  const sharedFields = {
    gameId: game.id,
    playedAt,
    location: fitText(staging, source.location, MAX_TEXT_LENGTH),
    variant: fitText(staging, source.variant, MAX_TEXT_LENGTH),
    notes: fitText(staging, notes, MAX_NOTES_LENGTH),
    scoreSheet: scoreSheet.rows,
    expansionIds: listExpansionIds(context, source, game.id),
    createdAt: IMPORTED_AT,
    updatedAt: IMPORTED_AT,
    deletedAt: null,
    ...convertResult(context, source, source.scoringMode ?? game.scoringMode),
  };

  return copies.map((copy) => {
    const getParticipantId = createParticipantIdFactory(copy.id);
    return applyScoringMode({
      id: copy.id,
      sourceIds: copy.sourceIds,
      durationMin: isTooLong ? null : getDurationShare(source, copy.index) || null,
      participants: participants.map((participant, index) => ({
        id: getParticipantId(index),
        ...participant,
        firstPlay: participant.firstPlay && copy.index === 0,
      })),
      ...sharedFields,
    });
  });
}

/** The copies of a quantity share the duration, the remainder going to the first. 0 is unknown. */
function getDurationShare(play: SourcePlay, copyIndex: number): number {
  const total = Math.round(play.durationMin ?? 0);
  if (!Number.isFinite(total) || total <= 0) return 0;
  const quantity = getQuantity(play);
  return Math.floor(total / quantity) + (copyIndex === 0 ? total % quantity : 0);
}

function listExpansionIds(context: PlayContext, play: SourcePlay, gameId: string): string[] {
  const idsByKey = context.expansionIds.get(gameId);
  const ids = new Set(play.expansions?.flatMap((item) => idsByKey?.get(getEntityKey(item)) ?? []));
  if (ids.size > MAX_PLAY_EXPANSIONS) {
    const subject = `${describePlay(play)}: expansions after the first ${MAX_PLAY_EXPANSIONS}`;
    context.staging.addNotice('left-behind', subject);
  }
  return [...ids].slice(0, MAX_PLAY_EXPANSIONS);
}

function convertResult(context: PlayContext, play: SourcePlay, mode: ScoringMode): PlayResult {
  const { staging, isVerbatim, areWinnersRecorded } = context;
  const { participants, resultIgnored = false } = play;
  const winnerCount = participants.filter(({ isWinner }) => isWinner).length;

  if (participants.length === 0) {
    staging.addNotice('no-players', describePlay(play));
    return { scoringMode: mode, coopResult: null, resultIgnored: true };
  }
  const isLossPlausible = areWinnersRecorded && (mode === 'coop' || participants.length === 1);
  if (winnerCount === 0 && !isLossPlausible && !isVerbatim) {
    if (!resultIgnored) staging.addNotice('no-winner', describePlay(play));
    return { scoringMode: mode, coopResult: null, resultIgnored: true };
  }
  const isUndecided = isVerbatim && participants.every(({ isWinner }) => isWinner === undefined);
  if (mode !== 'coop' || isUndecided) return { scoringMode: mode, coopResult: null, resultIgnored };
  if (winnerCount > 0 && winnerCount < participants.length) {
    staging.addNotice('mixed-coop', describePlay(play));
    return { scoringMode: 'none', coopResult: null, resultIgnored };
  }
  return { scoringMode: mode, coopResult: winnerCount > 0 ? 'win' : 'loss', resultIgnored };
}

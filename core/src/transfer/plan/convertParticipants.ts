import { MAX_TEXT_LENGTH, type Participant } from '../../model';
import type { SourcePlay } from '../source';
import { areAllZero, readScore } from './scores';
import { describePlay } from './selectNewPlays';
import type { StagedPlayers } from './stagePlayers';
import type { Staging } from './Staging';
import { cleanText, createExcerpt, fitText, readPositiveInteger } from './values';

export interface ParticipantContext {
  staging: Staging;
  playerIds: StagedPlayers['playerIds'];
  isVerbatim: boolean;
}

export interface ConvertedParticipants {
  participants: Omit<Participant, 'id'>[];
  /** The scores that could not be stored, as written. */
  noteLines: string[];
}

export function convertParticipants(
  { staging, playerIds, isVerbatim }: ParticipantContext,
  play: SourcePlay,
): ConvertedParticipants {
  const ids = play.participants.map(({ player }) => player && playerIds.get(player));
  const scores = play.participants.map(({ score }) => readScore(score));
  const isUnscored = !isVerbatim && areAllZero(scores);
  if (isUnscored) staging.addNotice('zero-scores', describePlay(play));

  const noteLines: string[] = [];
  const participants = play.participants.map((source, index) => {
    const playerId = ids[index] ?? null;
    const score = scores[index] ?? null;
    if (score === null && cleanText(source.score) !== '') {
      const name = staging.records.players.get(playerId ?? '')?.name ?? `player ${index + 1}`;
      const line = `Score for ${name}: ${cleanText(source.score)}`;
      noteLines.push(line);
      staging.addNotice('score-in-notes', `${describePlay(play)}. ${createExcerpt(line)}`);
    }
    return {
      playerId: ids.indexOf(playerId) === index ? playerId : null,
      score: isUnscored ? null : score,
      isWinner: source.isWinner ?? false,
      team: fitText(staging, source.team, MAX_TEXT_LENGTH),
      firstPlay: source.firstPlay ?? false,
      rank: null,
      place: readPositiveInteger(source.place),
      role: fitText(staging, source.role, MAX_TEXT_LENGTH),
      startPlayer: source.startPlayer ?? false,
    };
  });

  const hasGuests = participants.some(({ playerId }) => playerId === null);
  if (hasGuests && !isVerbatim) staging.addNotice('guests', describePlay(play));
  return { participants, noteLines };
}

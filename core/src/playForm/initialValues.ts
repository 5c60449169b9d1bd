import type { LibraryView, PlayDraft, PlayFormValues } from '../library';
import type { Play } from '../model';
import { createFirstPlayPredicate } from './firstPlay';
import { selectGame } from './game';
import { createParticipant } from './participants';
import { type PlayerGroup, removeArchivedPlayers } from './recents';
import { haveEqualTeamResults } from './teams';

/** What a new play starts from. An id that no longer resolves is ignored. */
export interface NewPlayOptions {
  gameId?: string;
  /** Defaults to Me. */
  playerIds?: PlayerGroup;
  /** The play that "Play again" copies. */
  repeatPlayId?: string;
}

export function createNewPlayValues(
  view: LibraryView,
  { gameId, playerIds = view.me ? [view.me.id] : [], repeatPlayId }: NewPlayOptions,
  nowMs: number,
  createId: () => string,
): PlayFormValues {
  const repeatedPlay = repeatPlayId === undefined ? undefined : view.findPlay(repeatPlayId);
  if (repeatedPlay) return createRepeatValues(view, repeatedPlay, nowMs, createId);

  const participants = removeArchivedPlayers(view, playerIds).map((playerId) =>
    createParticipant(createId(), playerId),
  );
  const values = { ...createBlankValues(nowMs), participants };
  const game = gameId === undefined ? undefined : view.findGame(gameId);
  return game ? selectGame(values, game, { isNewPlay: true }) : values;
}

function createRepeatValues(
  view: LibraryView,
  play: Play,
  nowMs: number,
  createId: () => string,
): PlayFormValues {
  const previous = convertPlayToValues(play);
  const liveExpansionIds = new Set(view.getGameExpansions(play.gameId).map(({ id }) => id));
  return {
    ...createBlankValues(nowMs),
    gameId: play.gameId,
    expansionIds: play.expansionIds.filter((id) => liveExpansionIds.has(id)),
    scoringMode: play.scoringMode,
    location: previous.location,
    variant: previous.variant,
    sheetLabels: view.getGame(play.gameId).scoreSheetRows ?? [],
    areTeamResultsShared: previous.areTeamResultsShared,
    participants: previous.participants.map(({ playerId, team }) => ({
      ...createParticipant(createId(), playerId),
      team,
    })),
  };
}

/** A first-time flag that equals the computed one stays computed, so that it follows a new date. */
export function createEditDraft(view: LibraryView, play: Play): PlayDraft {
  const values = convertPlayToValues(play);
  const isFirstPlay = createFirstPlayPredicate(view, {
    playId: play.id,
    gameId: play.gameId,
    playedAtMs: values.initialPlayedAtMs,
  });
  const participants = values.participants.map((participant) => {
    const computed = { ...participant, firstPlay: null };
    return isFirstPlay(computed) === participant.firstPlay ? computed : participant;
  });
  return { id: play.id, originalPlay: play, values: { ...values, participants } };
}

export function convertPlayToValues(play: Play): PlayFormValues {
  const sheetRows = play.scoreSheet ?? [];
  const participants = play.participants.map(({ rank, ...participant }, index) => ({
    ...participant,
    score: participant.score ?? '',
    sheetScores: sheetRows.map(({ scores }) => scores[index] ?? ''),
    team: participant.team ?? '',
    place: String(participant.place ?? ''),
    role: participant.role ?? '',
  }));
  return {
    ...createBlankValues(Date.parse(play.playedAt)),
    gameId: play.gameId,
    expansionIds: play.expansionIds,
    duration: String(play.durationMin ?? ''),
    location: play.location ?? '',
    variant: play.variant ?? '',
    notes: play.notes ?? '',
    scoringMode: play.scoringMode,
    coopResult: play.coopResult,
    resultIgnored: play.resultIgnored,
    participants,
    sheetLabels: sheetRows.map(({ label }) => label),
    areWinnersAutomatic: false,
    areTeamResultsShared: haveEqualTeamResults(participants),
  };
}

function createBlankValues(initialPlayedAtMs: number): PlayFormValues {
  return {
    gameId: null,
    expansionIds: [],
    initialPlayedAtMs,
    date: null,
    time: null,
    duration: '',
    timer: null,
    location: '',
    variant: '',
    notes: '',
    scoringMode: 'highest',
    coopResult: null,
    resultIgnored: false,
    participants: [],
    sheetLabels: [],
    areWinnersAutomatic: true,
    areTeamResultsShared: true,
  };
}

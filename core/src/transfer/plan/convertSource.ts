import type { Play } from '../../model';
import { compareStrings } from '../../rules';
import { forEachInBatches, type ProgressReporter, scaleProgress } from '../progress';
import type { ImportSource, SourceParticipant } from '../source';
import { createOccurrenceCounter } from '../sourceIds';
import { convertPlay, type PlayContext } from './convertPlay';
import type { ImportOptions } from './options';
import { type NewPlay, selectNewPlays } from './selectNewPlays';
import { stageGames } from './stageGames';
import { stagePlayers } from './stagePlayers';
import { IMPORTED_AT, isUneditedImport, type Staging } from './Staging';

export interface ConvertedSource {
  /** Oldest first. They await Me, their first-time marks and validation. */
  plays: Play[];
  ownerId: string | undefined;
  hasFirstPlayMarks: boolean;
}

/** Stages the games and players of `source`, and converts its new plays. */
export async function convertSource(
  staging: Staging,
  source: ImportSource,
  options: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<ConvertedSource> {
  for (const { kind, subject } of source.notices) staging.addNotice(kind, subject);
  const newPlays = await selectNewPlays(
    staging,
    source.plays,
    options,
    scaleProgress(reportProgress, 0, 0.2),
  );
  const newSourcePlays = newPlays.map((play) => play.source);
  const { isVerbatim = false } = source;

  const { playerIds, ownerId } = stagePlayers(staging, source, newSourcePlays);
  const games = await stageGames(
    staging,
    source,
    newSourcePlays,
    scaleProgress(reportProgress, 0.2, 0.4),
  );

  const areWinnersRecorded = hasAnyMark(source, 'isWinner');
  const context: PlayContext = { staging, playerIds, isVerbatim, areWinnersRecorded, ...games };
  const plays = await convertPlays(context, newPlays, scaleProgress(reportProgress, 0.4, 1));
  stageScoreSheetRows(staging, plays);
  return {
    plays,
    ownerId,
    hasFirstPlayMarks: isVerbatim || hasAnyMark(source, 'firstPlay'),
  };
}

function hasAnyMark({ plays }: ImportSource, mark: keyof SourceParticipant): boolean {
  return plays.some(({ participants }) => participants.some((participant) => participant[mark]));
}

async function convertPlays(
  context: PlayContext,
  newPlays: readonly NewPlay[],
  reportProgress: ProgressReporter,
): Promise<Play[]> {
  const oldestFirst = [...newPlays].sort(
    (left, right) =>
      compareStrings(left.playedAt, right.playedAt) ||
      (left.source.sequence ?? 0) - (right.source.sequence ?? 0),
  );
  const countEarlier = createOccurrenceCounter();
  const importedAtMs = Date.parse(IMPORTED_AT);
  const plays: Play[] = [];

  await forEachInBatches(oldestFirst, reportProgress, (newPlay) => {
    for (const play of convertPlay(context, newPlay)) {
      // `createdAt` orders the plays that have the same `playedAt`.
      const earlierCount = countEarlier(play.playedAt);
      if (earlierCount > 0) play.createdAt = new Date(importedAtMs + earlierCount).toISOString();
      // Staged at once, so that a later file of the same import finds the play already here.
      context.staging.putUnit({ table: 'plays', record: play });
      plays.push(play);
    }
  });
  return plays;
}

/** A game's next score sheet starts with the rows of its latest one. */
function stageScoreSheetRows(staging: Staging, oldestFirst: readonly Play[]): void {
  const playsWithSheets = oldestFirst.filter(({ scoreSheet }) => scoreSheet);
  const latestPlays = new Map(playsWithSheets.map((play) => [play.gameId, play]));
  for (const [id, { scoreSheet }] of latestPlays) {
    const game = staging.records.games.get(id);
    if (game?.scoreSheetRows !== null) continue;
    const isChangedByImport = game !== staging.view.stored.games.get(id);
    if (isChangedByImport || isUneditedImport(game)) {
      staging.importRecord('games', { id, scoreSheetRows: scoreSheet?.map(({ label }) => label) });
    }
  }
}

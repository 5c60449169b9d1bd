import { computeRedirects, resolvePlays } from '../../library';
import { type Play, UNIT_SCHEMAS } from '../../model';
import { forEachInBatches, type ProgressReporter, scaleProgress } from '../progress';
import { createOccurrenceCounter } from '../sourceIds';
import type { ConvertedSource } from './convertSource';
import { createParticipantIdFactory } from './recordIds';
import type { Staging } from './Staging';

/** Adds what depends on all the files together, then validates and stages each play. */
export async function completePlays(
  staging: Staging,
  sources: readonly ConvertedSource[],
  meId: string | undefined,
  reportProgress: ProgressReporter,
): Promise<void> {
  const plays = sources.flatMap((source) => source.plays);
  await forEachInBatches(plays, scaleProgress(reportProgress, 0, 0.8), (play) => {
    const participants =
      play.participants.length > 0
        ? play.participants
        : [{ id: createParticipantIdFactory(play.id)(0), playerId: meId }];
    const tombstone = staging.view.stored.plays.get(play.id);
    const updatedAt = tombstone ? staging.getEditTimestamp(tombstone) : play.updatedAt;
    const record = UNIT_SCHEMAS.plays.parse({ ...play, participants, updatedAt });
    staging.mentionedIds.plays.add(play.id);
    staging.putUnit({ table: 'plays', record });
  });

  const unmarkedPlays = sources.flatMap((source) => (source.hasFirstPlayMarks ? [] : source.plays));
  if (unmarkedPlays.length === 0) return;
  await markFirstPlays(staging, unmarkedPlays, scaleProgress(reportProgress, 0.8, 1));
}

/** Marks each participant of `plays` who has no earlier play of the game, here or in the files. */
async function markFirstPlays(
  staging: Staging,
  plays: readonly Play[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const { records } = staging;
  const unmarkedIds = new Set(plays.map(({ id }) => id));
  const redirects = {
    games: computeRedirects(records.games),
    players: computeRedirects(records.players),
  };
  const oldestFirst = resolvePlays(records.plays.values(), redirects).reverse();
  const countEarlier = createOccurrenceCounter();

  await forEachInBatches(oldestFirst, reportProgress, ({ playedAtMs, ...play }) => {
    const marks = play.participants.map(
      ({ playerId }) => playerId !== null && countEarlier(play.gameId + playerId) === 0,
    );
    if (!unmarkedIds.has(play.id) || !marks.includes(true)) return;
    const participants = play.participants.map((participant, index) => ({
      ...participant,
      firstPlay: marks[index] ?? false,
    }));
    staging.putUnit({ table: 'plays', record: { ...play, participants } });
  });
}

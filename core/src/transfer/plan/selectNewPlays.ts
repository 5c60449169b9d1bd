import { MAX_PARTICIPANTS, type Play } from '../../model';
import { getNameKey } from '../../rules';
import { MAX_QUANTITY } from '../limits';
import { memoize } from '../memoize';
import type { NoticeKind } from '../notices';
import { forEachInBatches, type ProgressReporter } from '../progress';
import type { SourcePlay } from '../source';
import { createOccurrenceCounter, getCopySourceId } from '../sourceIds';
import { getEntityKey } from './matching';
import type { ImportOptions } from './options';
import { deriveId, findOwnId, fitSourceIds } from './recordIds';
import { readScore } from './scores';
import type { Staging } from './Staging';
import { cleanText, createExcerpt, getDay, parsePlayedAt } from './values';

/** One of the plays that an entry stands for; there are several if it has a quantity. */
export interface PlayCopy {
  id: string;
  sourceIds: string[];
  index: number;
}

export interface NewPlay {
  source: SourcePlay;
  playedAt: string;
  /** The copies that are not here yet. */
  copies: PlayCopy[];
}

export function getQuantity({ quantity = 1 }: SourcePlay): number {
  return quantity >= 1 ? Math.floor(quantity) : 1;
}

export function describePlay({ game, playedAt }: SourcePlay): string {
  const parts = [cleanText(game.name) || 'A play', getDay(playedAt) || cleanText(playedAt)];
  return parts.filter(Boolean).map(createExcerpt).join(', ');
}

/** The usable plays that are not here yet, in file order. */
export async function selectNewPlays(
  staging: Staging,
  plays: readonly SourcePlay[],
  { fallbackDay = '', shouldRestoreDeletedPlays }: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<NewPlay[]> {
  const findExisting = createPlayFinder(staging.records.plays);
  const countEarlier = createOccurrenceCounter();
  const parseCachedPlayedAt = memoize(parsePlayedAt);
  const selectedIds = new Set<string>();
  const newPlays: NewPlay[] = [];

  function selectCopy(copy: PlayCopy): PlayCopy[] {
    const existing = findExisting(copy);
    const id = existing?.id ?? copy.id;
    if (selectedIds.has(id)) return [];
    selectedIds.add(id);
    if (!existing) return [copy];

    const sourceIds = fitSourceIds([...existing.sourceIds, ...copy.sourceIds]);
    if (existing.deletedAt !== null) {
      staging.deletedPlayIds.add(id);
      return shouldRestoreDeletedPlays ? [{ ...copy, id, sourceIds }] : [];
    }
    staging.mentionedIds.plays.add(id);
    // A BG Stats play gains an id when it is posted to BoardGameGeek, whose files then have only that.
    const isStored = existing === staging.view.stored.plays.get(id);
    if (isStored && sourceIds.length > existing.sourceIds.length) {
      staging.importRecord('plays', { id, sourceIds });
    }
    return [];
  }

  await forEachInBatches(plays, reportProgress, (source) => {
    const problem = findProblem(source);
    if (problem) {
      staging.addNotice(problem, describePlay(source));
      return;
    }
    const copies = listCopies(source, countEarlier).flatMap(selectCopy);
    if (copies.length === 0) return;

    const ownPlayedAt = parseCachedPlayedAt(source.playedAt);
    if (ownPlayedAt === null) staging.undatedPlayCount += copies.length;
    const playedAt = ownPlayedAt ?? parseCachedPlayedAt(fallbackDay);
    if (playedAt === null) staging.addNotice('undated', describePlay(source));
    else newPlays.push({ source, playedAt, copies });
  });
  return newPlays;
}

function findProblem(play: SourcePlay): NoticeKind | null {
  if (cleanText(play.game.name) === '') return 'missing-game';
  if (getQuantity(play) > MAX_QUANTITY) return 'quantity-limit';
  return play.participants.length > MAX_PARTICIPANTS ? 'participant-limit' : null;
}

function createPlayFinder(plays: ReadonlyMap<string, Play>): (copy: PlayCopy) => Play | undefined {
  const playsBySourceId = new Map<string, Play>();
  for (const play of plays.values()) {
    for (const sourceId of play.sourceIds) playsBySourceId.set(sourceId, play);
  }
  return ({ id, sourceIds }) =>
    plays.get(id) ?? sourceIds.map((sourceId) => playsBySourceId.get(sourceId)).find(Boolean);
}

function listCopies(play: SourcePlay, countEarlier: (key: string) => number): PlayCopy[] {
  function deriveContentId(): string {
    const contentKey = getContentKey(play.identity ?? play);
    return deriveId('plays', getCopySourceId(contentKey, countEarlier(contentKey)));
  }

  return Array.from({ length: getQuantity(play) }, (_, index) => {
    const sourceIds = fitSourceIds(play.sourceIds?.map((id) => getCopySourceId(id, index)));
    const ownId = index === 0 ? findOwnId(play) : undefined;
    const id = ownId ?? (sourceIds[0] ? deriveId('plays', sourceIds[0]) : deriveContentId());
    return { id, sourceIds, index };
  });
}

/**
 * Built from parsed values, so that it survives saving a sheet in another locale or order. A score
 * stands in for the winner mark, which can depend on an answer in the preview.
 */
function getContentKey({ game, playedAt, participants }: SourcePlay): string {
  const results = participants.map(({ player, score, place, isWinner = false }) =>
    JSON.stringify([getNameKey(player?.name ?? ''), readScore(score) ?? isWinner, place || null]),
  );
  return JSON.stringify([getEntityKey({ name: game.name }), getDay(playedAt), results.sort()]);
}

import { computeRedirects } from '../../library';
import { type Game, groupBy, type ScoringMode } from '../../model';
import { forEachInBatches, type ProgressReporter } from '../progress';
import type { ImportSource, SourceGame, SourcePlay } from '../source';
import { classifyGames } from './classifyGames';
import { acceptsDetails, findMainCurrency, type GameEntity, mergeGameDetails } from './gameDetails';
import { inferScoringMode } from './inferScoringMode';
import {
  collectEntities,
  type Entity,
  getEntityKey,
  matchEntities,
  selectMentioned,
} from './matching';
import { deriveId, findOwnId } from './recordIds';
import { type ExpansionIds, stageExpansions } from './stageExpansions';
import { isUneditedImport, type Staging } from './Staging';
import { findMostFrequent } from './values';

export interface StagedGame {
  id: string;
  /** The mode of this source's plays that state none. */
  scoringMode: ScoringMode;
}

export interface StagedGames {
  /** By entity key. */
  games: Map<string, StagedGame>;
  expansionIds: ExpansionIds;
}

const DEFAULT_SCORING_MODE: ScoringMode = 'highest';

/** Stages the games and expansions that `source` lists or `newPlays` use. */
export async function stageGames(
  staging: Staging,
  source: ImportSource,
  newPlays: readonly SourcePlay[],
  reportProgress: ProgressReporter,
): Promise<StagedGames> {
  const records = staging.records.games;
  const entities = collectEntities(listMentions(source, source.plays));
  const gameIds = matchEntities(
    entities,
    [...records.values()],
    computeRedirects(records),
    getCreatedId,
  );
  const playsByKey = groupBy(source.plays, ({ game }) => getEntityKey(game));
  const { gameKeys, baseGameIds } = classifyGames(staging, source, entities, gameIds);

  const usedEntities = selectMentioned(entities, listMentions(source, newPlays));
  const mainCurrency = findMainCurrency(source);
  const games = new Map<string, StagedGame>();

  await forEachInBatches(usedEntities, reportProgress, (entity) => {
    const id = gameIds.get(entity.key);
    if (id === undefined || !gameKeys.has(entity.key)) return;
    const plays = playsByKey.get(entity.key) ?? [];
    games.set(entity.key, stageGame(staging, id, entity, plays, mainCurrency));
  });
  return { games, expansionIds: stageExpansions(staging, usedEntities, baseGameIds) };
}

function getCreatedId(entity: Entity): string {
  return findOwnId(entity) ?? deriveId('games', entity.key);
}

function listMentions(source: ImportSource, plays: readonly SourcePlay[]): SourceGame[] {
  const played = plays.flatMap(({ game, expansions = [] }) => [game, ...expansions]);
  return (source.games ?? []).concat(played);
}

function stageGame(
  staging: Staging,
  id: string,
  entity: GameEntity,
  plays: readonly SourcePlay[],
  mainCurrency: string | undefined,
): StagedGame {
  const existing = staging.records.games.get(id);
  const statedMode = entity.mentions[0]?.scoringMode;
  const knownMode =
    existing && !hasPlaceholderMode(staging, existing) ? existing.scoringMode : null;
  const gameMode = knownMode ?? statedMode ?? chooseScoringMode(plays, existing);

  staging.mentionedIds.games.add(id);
  if (!existing || acceptsDetails(existing, entity)) {
    const details = mergeGameDetails(staging, entity, existing, mainCurrency);
    staging.importRecord('games', { ...details, id, scoringMode: gameMode });
  }
  if (!existing && entity.mentions.some(({ isExpansion }) => isExpansion)) {
    staging.addNotice('expansion-as-game', entity.name);
  }
  return { id, scoringMode: statedMode ?? gameMode };
}

/** A collection file has no modes, so its games hold the default until they have plays. */
function hasPlaceholderMode({ view }: Staging, game: Game): boolean {
  const isUnplayed = view.games.has(game.id) && view.getGamePlays(game.id).length === 0;
  return isUnplayed && isUneditedImport(game) && game.scoringMode === DEFAULT_SCORING_MODE;
}

function chooseScoringMode(plays: readonly SourcePlay[], existing: Game | undefined): ScoringMode {
  if (plays.length === 0) return DEFAULT_SCORING_MODE;
  // Most plays may state no mode: one cooperative play does not make the game cooperative.
  const mode =
    findMostFrequent(plays.map(({ scoringMode }) => scoringMode)) ?? inferScoringMode(plays);
  // Plays that were logged without scores do not show that an existing game has none.
  return existing && mode === 'none' ? existing.scoringMode : mode;
}

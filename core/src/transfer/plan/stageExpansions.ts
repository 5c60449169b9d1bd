import { computeRedirects, resolveId } from '../../library';
import { appendToGroup, type Expansion, groupBy } from '../../model';
import { acceptsDetails, type GameEntity, mergeExpansionDetails } from './gameDetails';
import { type Entity, matchEntities } from './matching';
import { deriveId } from './recordIds';
import type { Staging } from './Staging';

/** Expansion ids by base game id, then by entity key. */
export type ExpansionIds = Map<string, Map<string, string>>;

/** Stages one expansion record for each base game of each entity. */
export function stageExpansions(
  staging: Staging,
  entities: readonly GameEntity[],
  baseGameIds: ReadonlyMap<string, string[]>,
): ExpansionIds {
  const { games, expansions } = staging.records;
  const redirects = computeRedirects(games);
  const recordsByGameId = groupBy(expansions.values(), ({ gameId }) =>
    resolveId(redirects, gameId),
  );

  const entitiesByGameId = new Map<string, GameEntity[]>();
  for (const entity of entities) {
    const gameIds = (baseGameIds.get(entity.key) ?? []).map((id) => resolveId(redirects, id));
    for (const gameId of new Set(gameIds)) {
      if (games.has(gameId)) appendToGroup(entitiesByGameId, gameId, entity);
    }
  }

  const expansionIds: ExpansionIds = new Map();
  for (const [gameId, gameEntities] of entitiesByGameId) {
    const records = recordsByGameId.get(gameId) ?? [];
    expansionIds.set(gameId, stageGameExpansions(staging, gameId, gameEntities, records));
  }
  return expansionIds;
}

function stageGameExpansions(
  staging: Staging,
  gameId: string,
  entities: readonly GameEntity[],
  records: readonly Expansion[],
): Map<string, string> {
  const getCreatedId = ({ key }: Entity): string => deriveId('expansions', `${gameId}/${key}`);
  const ids = matchEntities(entities, records, new Map(), getCreatedId);

  for (const entity of entities) {
    const id = ids.get(entity.key) ?? getCreatedId(entity);
    staging.mentionedIds.expansions.add(id);

    const existing = staging.records.expansions.get(id);
    if (existing && !acceptsDetails(existing, entity)) continue;
    const details = mergeExpansionDetails(staging, entity, existing);
    staging.importRecord('expansions', { ...details, id, gameId: existing?.gameId ?? gameId });
  }
  return ids;
}

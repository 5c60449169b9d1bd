import { type Redirects, resolveId } from '../../library';
import { appendToGroup, groupBy } from '../../model';
import { areSourceIdsConflicting, getNameKey } from '../../rules';
import type { SourceEntity } from '../source';
import { findOwnId, fitSourceIds } from './recordIds';
import { cleanText } from './values';

/** One game or player of a source, gathered from every mention of it. */
export interface Entity<Mention extends SourceEntity = SourceEntity> {
  key: string;
  id?: string;
  name: string;
  sourceIds: string[];
  mentions: Mention[];
}

interface MatchableRecord {
  id: string;
  name: string;
  sourceIds: string[];
  deletedAt: string | null;
}

const NAME_KEY_PREFIX = 'name:';

export function getEntityKey(entity: SourceEntity): string {
  return entity.sourceIds?.[0] ?? findOwnId(entity) ?? NAME_KEY_PREFIX + getNameKey(entity.name);
}

/** True if the source gives the entity no id of any kind. */
export function isBareName({ key }: Entity): boolean {
  return key.startsWith(NAME_KEY_PREFIX);
}

/** Groups mentions into entities, dropping those that have no name. */
export function collectEntities<Mention extends SourceEntity>(
  allMentions: Iterable<Mention>,
): Entity<Mention>[] {
  return [...groupBy(new Set(allMentions), getEntityKey)].flatMap(([key, mentions]) => {
    const [first] = mentions;
    const named = mentions.find(({ name }) => cleanText(name) !== '');
    const name = cleanText(named?.name ?? first?.fallbackName);
    if (name === '') return [];
    return { key, id: first?.id, name, sourceIds: fitSourceIds(first?.sourceIds), mentions };
  });
}

/**
 * Finds the record that each entity already is: by the id that importing it would create or its
 * most specific source id, then by its other source ids, then by name. Only the first step may give
 * two entities one record (after a merge), so what the source tells apart stays apart.
 * Returns record ids by entity key.
 */
export function matchEntities(
  entities: readonly Entity[],
  records: readonly MatchableRecord[],
  redirects: Redirects,
  getCreatedId: (entity: Entity) => string,
): Map<string, string> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const liveRecords = records.filter(({ deletedAt }) => deletedAt === null);
  const recordsByName = groupBy(liveRecords, ({ name }) => getNameKey(name));
  const recordsBySourceId = new Map<string, MatchableRecord[]>();
  for (const record of records) {
    for (const sourceId of record.sourceIds) appendToGroup(recordsBySourceId, sourceId, record);
  }

  const matches = new Map<string, string>();
  const claimedIds = new Set<string>();

  function addMatch(entity: Entity, recordId: string): void {
    matches.set(entity.key, recordId);
    // Two bare names reach one record only if the user merged them, so a bare name claims nothing.
    if (!isBareName(entity)) claimedIds.add(recordId);
  }

  function matchUnclaimed(listCandidates: (entity: Entity) => MatchableRecord[]): void {
    for (const entity of entities) {
      if (matches.has(entity.key)) continue;
      const candidateIds = listCandidates(entity).map(({ id }) => resolveId(redirects, id));
      const recordId = candidateIds.find((id) => !claimedIds.has(id));
      if (recordId !== undefined) addMatch(entity, recordId);
    }
  }

  for (const entity of entities) {
    const record = recordsById.get(getCreatedId(entity)) ?? recordsBySourceId.get(entity.key)?.[0];
    if (record) addMatch(entity, resolveId(redirects, record.id));
  }
  matchUnclaimed(({ sourceIds }) => sourceIds.flatMap((id) => recordsBySourceId.get(id) ?? []));
  matchUnclaimed(({ name, sourceIds }) =>
    (recordsByName.get(getNameKey(name)) ?? []).filter(
      (record) => !areSourceIdsConflicting(record.sourceIds, sourceIds),
    ),
  );
  return matches;
}

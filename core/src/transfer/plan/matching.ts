import { type LibraryView, type Redirects, resolveId } from '../../library';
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

type CandidateLister = (entity: Entity) => MatchableRecord[];

const NAME_KEY_PREFIX = 'name:';

export function getEntityKey(entity: SourceEntity): string {
  return entity.sourceIds?.[0] ?? findOwnId(entity) ?? NAME_KEY_PREFIX + getNameKey(entity.name);
}

/** True if the source gives the entity no id of any kind. */
export function isBareName({ key }: Pick<Entity, 'key'>): boolean {
  return key.startsWith(NAME_KEY_PREFIX);
}

/** The name that the game called `name` was first imported under, if it has since been renamed. */
export function findFormerGameName(view: LibraryView, name: string): string | undefined {
  const key = getEntityKey({ name });
  const game = [...view.games.values()].find((other) => getEntityKey({ name: other.name }) === key);
  const firstKey = game?.sourceIds.find((sourceId) => isBareName({ key: sourceId }));
  return firstKey === key ? undefined : firstKey?.slice(NAME_KEY_PREFIX.length);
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
    // A bare name serves as a source id, so that its record still matches after a rename.
    const sourceIds = fitSourceIds(isBareName({ key }) ? [key] : first?.sourceIds);
    return { key, id: first?.id, name, sourceIds, mentions };
  });
}

/** The entities that have any of `mentions`, which must be the objects that they were collected from. */
export function selectMentioned<Mention extends SourceEntity>(
  entities: readonly Entity<Mention>[],
  mentions: readonly Mention[],
): Entity<Mention>[] {
  const mentionSet = new Set(mentions);
  return entities.filter((entity) => entity.mentions.some((mention) => mentionSet.has(mention)));
}

/**
 * Finds the record that each entity already is: by the id that importing it would create or its
 * most specific source id, then by its other source ids, then by name. Only the first step may give
 * two entities one record (after a merge), so what the source tells apart stays apart.
 * A deleted record matches only by id, and only if no live one does.
 * Returns each entity's matched id, or else its created one, by entity key.
 */
export function matchEntities(
  entities: readonly Entity[],
  records: readonly MatchableRecord[],
  redirects: Redirects,
  getCreatedId: (entity: Entity) => string,
): Map<string, string> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const recordsBySourceId = new Map<string, MatchableRecord[]>();
  for (const record of records) {
    for (const sourceId of record.sourceIds) appendToGroup(recordsBySourceId, sourceId, record);
  }

  const createdIds = new Map(entities.map((entity) => [entity.key, getCreatedId(entity)]));
  const listByOwnId: CandidateLister = ({ key }) =>
    [recordsById.get(createdIds.get(key) ?? '') ?? [], recordsBySourceId.get(key) ?? []].flat();
  const listByOtherIds: CandidateLister = ({ sourceIds }) =>
    sourceIds.flatMap((id) => recordsBySourceId.get(id) ?? []);
  const nameListers = [getNameKey, getSpellingKey].map((getKey) =>
    createNameLister(records, getKey),
  );

  const matches = new Map<string, string>();
  const claimedIds = new Set<string>();

  function addMatches(listCandidates: CandidateLister, shouldIncludeDeleted: boolean): void {
    for (const entity of entities.filter(({ key }) => !matches.has(key))) {
      const recordId = listCandidates(entity)
        .map(({ id }) => resolveId(redirects, id))
        .filter((id) => shouldIncludeDeleted || recordsById.get(id)?.deletedAt === null)
        .find((id) => listCandidates === listByOwnId || !claimedIds.has(id));
      if (recordId === undefined) continue;
      matches.set(entity.key, recordId);
      // Two bare names reach one record only if the user merged them, so a bare name claims nothing.
      if (!isBareName(entity)) claimedIds.add(recordId);
    }
  }

  for (const lister of [listByOwnId, listByOtherIds, ...nameListers]) addMatches(lister, false);
  for (const lister of [listByOwnId, listByOtherIds]) addMatches(lister, true);

  // New bare names that differ only in typography become one record.
  const newNames = entities.filter((entity) => isBareName(entity) && !matches.has(entity.key));
  for (const [first, ...others] of groupBy(newNames, ({ name }) => getSpellingKey(name)).values()) {
    const id = createdIds.get(first?.key ?? '');
    if (id) for (const { key } of others) matches.set(key, id);
  }
  return new Map([...createdIds, ...matches]);
}

function createNameLister(
  records: readonly MatchableRecord[],
  getKey: (name: string) => string,
): CandidateLister {
  const recordsByKey = groupBy(records, ({ name }) => getKey(name));
  return ({ name, sourceIds }) =>
    (recordsByKey.get(getKey(name)) ?? []).filter(
      (record) => !areSourceIdsConflicting(record.sourceIds, sourceIds),
    );
}

/** Also ignores what keyboards vary: curly quotes, dashes and full-width letters. */
function getSpellingKey(name: string): string {
  return getNameKey(name.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');
}

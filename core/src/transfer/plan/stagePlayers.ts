import { computeRedirects } from '../../library';
import { getDefaultPlayerColor, groupBy, MAX_PLAYER_NAME_LENGTH } from '../../model';
import { getNameKey } from '../../rules';
import type { ImportSource, SourceEntity, SourcePlay } from '../source';
import { createOccurrenceCounter } from '../sourceIds';
import {
  collectEntities,
  type Entity,
  getEntityKey,
  isBareName,
  matchEntities,
  selectMentioned,
} from './matching';
import { NEW_ME_KEY } from './options';
import { deriveId, findOwnId, fitSourceIds } from './recordIds';
import type { Staging } from './Staging';
import { fitText, truncateText } from './values';

export interface StagedPlayers {
  /** By each object with which the source mentions a player. */
  playerIds: ReadonlyMap<SourceEntity, string | undefined>;
  ownerId: string | undefined;
}

/** Stages the players that `source` lists or `newPlays` include. */
export function stagePlayers(
  staging: Staging,
  source: ImportSource,
  newPlays: readonly SourcePlay[],
): StagedPlayers {
  const allEntities = collectEntities(listMentions(staging, source, source.plays));
  const aliases = findAliases(allEntities);
  const entities = allEntities.filter(({ key }) => !aliases.has(key));

  const { players } = staging.records;
  const activeFirst = [...players.values()].sort(
    (left, right) => Number(left.archived) - Number(right.archived),
  );
  const playerIds = matchEntities(entities, activeFirst, computeRedirects(players), getCreatedId);
  // A log that calls a player "Me" means the user.
  const { me } = staging.view;
  if (me && !players.has(playerIds.get(NEW_ME_KEY) ?? '')) playerIds.set(NEW_ME_KEY, me.id);

  const usedEntities = selectMentioned(allEntities, listMentions(staging, source, newPlays));
  const usedKeys = new Set(usedEntities.map(({ key }) => aliases.get(key) ?? key));
  const reserveName = createNameRegistry(staging);
  for (const entity of entities.filter(({ key }) => usedKeys.has(key))) {
    const id = playerIds.get(entity.key) ?? getCreatedId(entity);
    const existing = players.get(id);
    staging.importRecord('players', {
      id,
      name: existing?.name ?? reserveName(entity.name),
      color: existing?.color ?? getDefaultPlayerColor(players.size),
      sourceIds: fitSourceIds([...(existing?.sourceIds ?? []), ...entity.sourceIds]),
    });
  }

  function findId(key: string): string | undefined {
    const id = playerIds.get(aliases.get(key) ?? key);
    // A player who is only in plays that are left out has no record.
    return id !== undefined && players.has(id) ? id : undefined;
  }
  const idsByMention = new Map<SourceEntity, string | undefined>();
  for (const { key, mentions } of allEntities) {
    const id = findId(key);
    for (const mention of mentions) idsByMention.set(mention, id);
  }
  return { playerIds: idsByMention, ownerId: source.owner && findId(getEntityKey(source.owner)) };
}

function getCreatedId(entity: Entity): string {
  return findOwnId(entity) ?? deriveId('players', entity.key);
}

/** While there is no Me, a play without participants mentions the file's owner. */
function listMentions(
  { view }: Staging,
  { players = [], owner }: ImportSource,
  plays: readonly SourcePlay[],
): SourceEntity[] {
  const defaultPlayers = owner && !view.me ? [owner] : [];
  return players.concat(
    plays.flatMap(({ participants }) =>
      participants.length > 0 ? participants.flatMap(({ player }) => player ?? []) : defaultPlayers,
    ),
  );
}

/** A bare name joins the only identified player who has it. Maps its key to that player's key. */
function findAliases(entities: readonly Entity[]): Map<string, string> {
  const names = entities
    .filter((entity) => !isBareName(entity))
    .flatMap(({ key, name, mentions }) => {
      const allNames = new Set(mentions.map((mention) => mention.name)).add(name);
      const aliasKeys = new Set([...allNames].map((other) => getEntityKey({ name: other })));
      return [...aliasKeys].map((aliasKey) => ({ aliasKey, key }));
    });

  const aliases = new Map<string, string>();
  for (const [aliasKey, [first, second]] of groupBy(names, (name) => name.aliasKey)) {
    if (first && !second) aliases.set(aliasKey, first.key);
  }
  return aliases;
}

/** Returns a function that makes a name unique among active players by numbering it. */
function createNameRegistry(staging: Staging): (name: string) => string {
  const takenKeys = new Set(
    [...staging.records.players.values()]
      .filter(({ deletedAt, archived, mergedInto }) => !deletedAt && !archived && !mergedInto)
      .map(({ name }) => getNameKey(name)),
  );
  const countEarlier = createOccurrenceCounter();

  return (sourceName) => {
    const baseName = fitText(staging, sourceName, MAX_PLAYER_NAME_LENGTH) ?? '';
    let name = baseName;
    while (takenKeys.has(getNameKey(name))) {
      const suffix = ` ${countEarlier(baseName) + 2}`;
      name = truncateText(baseName, MAX_PLAYER_NAME_LENGTH - suffix.length) + suffix;
    }
    if (name !== baseName) staging.addNotice('numbered-name', name);
    takenKeys.add(getNameKey(name));
    return name;
  };
}

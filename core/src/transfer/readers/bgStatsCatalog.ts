import type * as z from 'zod';

import type { ScoringMode } from '../../model';
import { joinNotes } from '../notes';
import type { ImportNotice } from '../notices';
import type { SourceCopy, SourceEntity, SourceGame } from '../source';
import { createSourceIds } from '../sourceIds';
import {
  type BgStatsCopy,
  type bgStatsFileSchema,
  type BgStatsGame,
  bgStatsGameSchema,
  bgStatsLabelSchema,
  type BgStatsPlayer,
  bgStatsPlayerSchema,
} from './bgStatsSchema';
import { formatNoteLines, listStatuses } from './fields';

/** Everything that a play's `…RefId` fields point to, by its id within the file. */
export interface BgStatsCatalog {
  games: Map<string, SourceGame>;
  /** Excludes anonymous players and bots. */
  players: Map<string, SourceEntity>;
  locations: Map<string, string>;
  tags: Map<string, string>;
}

export function readCatalog(
  file: z.output<typeof bgStatsFileSchema>,
  notices: ImportNotice[],
): BgStatsCatalog {
  function parseRows<Row>(rows: unknown[], schema: z.ZodType<Row>, label: string): Row[] {
    return rows.flatMap((row, index) => {
      const result = schema.safeParse(row);
      if (result.success) return [result.data];
      notices.push({ kind: 'unreadable-row', subject: `${label} ${index + 1}` });
      return [];
    });
  }

  function parseLabels(rows: unknown[], label: string): Map<string, string> {
    return new Map(parseRows(rows, bgStatsLabelSchema, label).map(({ id, name }) => [id, name]));
  }

  const tags = parseLabels(file.tags, 'Tag');
  return {
    games: convertGames(parseRows(file.games, bgStatsGameSchema, 'Game'), tags),
    players: convertPlayers(parseRows(file.players, bgStatsPlayerSchema, 'Player')),
    locations: parseLabels(file.locations, 'Location'),
    tags,
  };
}

export function formatTags(refs: { tagRefId: string }[], tags: BgStatsCatalog['tags']): string {
  return refs.flatMap(({ tagRefId }) => tags.get(tagRefId) ?? []).join(', ');
}

function convertPlayers(rows: BgStatsPlayer[]): Map<string, SourceEntity> {
  const players = new Map<string, SourceEntity>();
  for (const { id, uuid, name, bggUsername, isAnonymous, metaData } of rows) {
    if (isAnonymous || metaData?.isNpc) continue;
    players.set(id, {
      id: uuid,
      name: name.trim() || bggUsername,
      sourceIds: [...createSourceIds('bgstats', uuid), ...createSourceIds('bgg-user', bggUsername)],
    });
  }
  return players;
}

function convertGames(rows: BgStatsGame[], tags: BgStatsCatalog['tags']): Map<string, SourceGame> {
  const entries = rows.map((row) => ({ row, game: convertGame(row, tags) }));
  const gamesByUuid = new Map(entries.map(({ row, game }) => [row.uuid.toLowerCase(), game]));
  for (const { row, game } of entries) {
    const expansionUuids = row.metaData?.GameAddedExpansions ?? [];
    game.expansions = expansionUuids.flatMap((uuid) => gamesByUuid.get(uuid.toLowerCase()) ?? []);
  }
  return new Map(entries.map(({ row, game }) => [row.id, game]));
}

function convertGame(row: BgStatsGame, tags: BgStatsCatalog['tags']): SourceGame {
  return {
    id: row.uuid,
    name: row.name.trim() || row.bggName,
    sourceIds: [...createSourceIds('bgstats', row.uuid), ...createSourceIds('bgg', row.bggId)],
    isExpansion: row.isExpansion && !row.isBaseGame,
    scoringMode: getScoringMode(row),
    copies: row.copies.map(convertCopy),
    minPlayers: row.minPlayerCount,
    maxPlayers: row.maxPlayerCount,
    playTimeMin: row.maxPlayTime || row.minPlayTime,
    coverUrl: row.urlThumb,
    notes: joinNotes([
      ...row.copies.flatMap(listCopyNotes),
      ...formatNoteLines({ Tags: formatTags(row.tags, tags) }),
    ]),
  };
}

function getScoringMode({ cooperative, noPoints, highestWins }: BgStatsGame): ScoringMode {
  if (cooperative) return 'coop';
  if (noPoints) return 'none';
  return highestWins ? 'highest' : 'lowest';
}

function convertCopy(copy: BgStatsCopy): SourceCopy {
  const isWanted = copy.statusWantInTrade || copy.statusWantToBuy || copy.statusWantToPlay;
  return {
    statuses: listStatuses({
      owned: copy.statusOwned,
      previously_owned: copy.statusPrevOwned,
      wishlist: copy.statusWishlist || copy.statusPreordered || isWanted,
    }),
    acquiredOn: copy.metaData?.AcquisitionDate,
    pricePaid: copy.metaData?.PricePaid,
    currency: copy.metaData?.PricePaidCurrency,
  };
}

function listCopyNotes({ metaData }: BgStatsCopy): string[] {
  if (!metaData) return [];
  const { PublicComment, PrivateComment, Rating } = metaData;
  return [PublicComment, PrivateComment, ...formatNoteLines({ Rating })];
}

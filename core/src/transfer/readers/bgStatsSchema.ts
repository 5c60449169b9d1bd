import * as z from 'zod';

// Field types vary between BG Stats versions and platforms, so an unexpected value reads as blank.

function readText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

// Each is a single step, because a large export has millions of these fields.
const text = z.transform(readText);
const number = z.transform((value) => Number(readText(value)));
const flag = z.transform((value) => value === true || value === 1 || value === '1');

function createListSchema<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}

/** BG Stats nests JSON inside strings. Absent or malformed content reads as null. */
function createEmbeddedSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | null> {
  return z.preprocess(parseEmbeddedJson, schema.nullable()).catch(null);
}

function parseEmbeddedJson(value: unknown): unknown {
  if (!value) return null;
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

const rows = createListSchema(z.unknown());
const tagRefs = createListSchema(z.object({ tagRefId: text })).catch([]);

export const bgStatsFileSchema = z.object({
  games: rows,
  players: rows,
  locations: rows,
  plays: rows,
  tags: rows.catch([]),
  challenges: rows.catch([]),
  userInfo: z.object({ meRefId: text }).nullish().catch(null),
});

export const bgStatsLabelSchema = z.object({ id: text, name: text });

export const bgStatsPlayerSchema = z.object({
  id: text,
  uuid: text,
  name: text,
  bggUsername: text,
  isAnonymous: flag,
  metaData: createEmbeddedSchema(z.object({ isNpc: flag })),
});

const copySchema = z.object({
  statusOwned: flag,
  statusPrevOwned: flag,
  statusWishlist: flag,
  statusPreordered: flag,
  statusWantInTrade: flag,
  statusWantToBuy: flag,
  statusWantToPlay: flag,
  metaData: createEmbeddedSchema(
    z.object({
      AcquisitionDate: text,
      PricePaid: text,
      PricePaidCurrency: text,
      Rating: text,
      PublicComment: text,
      PrivateComment: text,
    }),
  ),
});

export const bgStatsGameSchema = z.object({
  id: text,
  uuid: text,
  name: text,
  bggId: text,
  bggName: text,
  urlThumb: text,
  cooperative: flag,
  highestWins: flag.prefault(true),
  noPoints: flag,
  isBaseGame: flag,
  isExpansion: flag,
  minPlayerCount: number,
  maxPlayerCount: number,
  minPlayTime: number,
  maxPlayTime: number,
  copies: createListSchema(copySchema).catch([]),
  tags: tagRefs,
  metaData: createEmbeddedSchema(z.object({ GameAddedExpansions: createListSchema(text) })),
});

const playerScoreSchema = z.object({
  playerRefId: text,
  score: text,
  winner: flag,
  newPlayer: flag,
  startPlayer: flag,
  rank: number,
  role: text,
  team: text,
  teamRole: text,
  anonymousName: text,
  metaData: createEmbeddedSchema(z.object({ scoreUuid: text })),
});

const sheetCellsSchema = z
  .record(z.string(), text)
  .catch({})
  .transform((cells) => new Map(Object.entries(cells)));

const sheetSectionsSchema = createListSchema(
  z.object({
    label: text,
    rows: createListSchema(z.object({ label: text, negative: flag, scores: sheetCellsSchema })),
  }),
);

export const bgStatsPlaySchema = z.object({
  uuid: text,
  bggId: text,
  gameRefId: text,
  locationRefId: text,
  playDate: text,
  entryDate: text,
  durationMin: number,
  comments: text,
  board: text,
  rounds: text,
  rating: text,
  ignored: flag,
  usesTeams: flag,
  scoringSetting: number,
  playerScores: createListSchema(playerScoreSchema),
  expansionPlays: createListSchema(z.object({ gameRefId: text })),
  tags: tagRefs,
  playImages: createEmbeddedSchema(rows),
  scoresheet: createEmbeddedSchema(
    z.object({ groups: sheetSectionsSchema, rounds: sheetSectionsSchema }),
  ),
});

export type BgStatsPlayer = z.output<typeof bgStatsPlayerSchema>;
export type BgStatsCopy = z.output<typeof copySchema>;
export type BgStatsGame = z.output<typeof bgStatsGameSchema>;
export type BgStatsPlay = z.output<typeof bgStatsPlaySchema>;

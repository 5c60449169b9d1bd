import type { Changes } from '@tracker/core/model';

export type SqlType =
  'bigint' | 'boolean' | 'date' | 'integer' | 'jsonb' | 'text' | 'timestamptz' | 'uuid';

export type RecordRow<Table extends keyof Changes> = Changes[Table][number];

const UNIT_COLUMNS = {
  id: 'uuid',
  sourceIds: 'jsonb',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
  deletedAt: 'timestamptz',
} as const;

/** The column of each field in the API. A field added to the model without one is a type error. */
export const RECORD_COLUMNS: { [Table in keyof Changes]: Record<keyof RecordRow<Table>, SqlType> } =
  {
    games: {
      ...UNIT_COLUMNS,
      name: 'text',
      minPlayers: 'integer',
      maxPlayers: 'integer',
      playTimeMin: 'integer',
      scoringMode: 'text',
      status: 'text',
      acquiredOn: 'date',
      notes: 'text',
      pricePaid: 'text',
      coverUrl: 'text',
      scoreSheetRows: 'jsonb',
      mergedInto: 'uuid',
    },
    expansions: {
      ...UNIT_COLUMNS,
      gameId: 'uuid',
      name: 'text',
      status: 'text',
      acquiredOn: 'date',
      notes: 'text',
    },
    players: {
      ...UNIT_COLUMNS,
      name: 'text',
      color: 'text',
      isMe: 'boolean',
      archived: 'boolean',
      mergedInto: 'uuid',
    },
    plays: {
      ...UNIT_COLUMNS,
      gameId: 'uuid',
      playedAt: 'timestamptz',
      durationMin: 'integer',
      location: 'text',
      notes: 'text',
      scoringMode: 'text',
      coopResult: 'text',
      variant: 'text',
      resultIgnored: 'boolean',
      scoreSheet: 'jsonb',
    },
    playExpansions: { playId: 'uuid', updatedAt: 'timestamptz', expansionId: 'uuid' },
    participants: {
      playId: 'uuid',
      updatedAt: 'timestamptz',
      id: 'uuid',
      playerId: 'uuid',
      score: 'text',
      isWinner: 'boolean',
      team: 'text',
      firstPlay: 'boolean',
      rank: 'integer',
      place: 'integer',
      role: 'text',
      startPlayer: 'boolean',
    },
  };

import type {
  Expansion,
  Game,
  ParticipantRow,
  Player,
  PlayExpansionRow,
  PlayRow,
} from '@tracker/core/model';
import { type ColumnType, type Generated, Kysely, PostgresDialect, sql } from 'kysely';

import type { UnitMetadata } from '../sync/syncStore';
import { createPool } from './pool';

/** Written as a `Date`, read as an ISO string. */
type Timestamp = ColumnType<string, Date, Date>;

interface UnitColumns extends UnitMetadata {
  userId: string;
}

interface PlayChildColumns {
  userId: string;
  /** Orders the rows of one play. */
  position: number;
}

export const PLAY_CHILD_TABLES = ['participants', 'playExpansions'] as const;
export type PlayChildTable = (typeof PLAY_CHILD_TABLES)[number];

interface Tables {
  games: Game & UnitColumns;
  expansions: Expansion & UnitColumns;
  players: Player & UnitColumns;
  plays: PlayRow & UnitColumns;
  participants: ParticipantRow & PlayChildColumns;
  playExpansions: PlayExpansionRow & PlayChildColumns;
  accounts: {
    userId: string;
    email: string;
    createdAt: Timestamp;
    lastStamp: Generated<number>;
    unitCount: Generated<number>;
    checksum: Generated<number>;
  };
  sessions: { tokenHash: Buffer; userId: string; createdAt: Timestamp; expiresAt: Timestamp };
  signInCodes: { email: string; codeHash: Buffer; failureCount: number; expiresAt: Timestamp };
  rateLimits: { keyHash: Buffer; eventTimes: number[]; expiresAt: Timestamp };
}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function openDatabase(connectionString: string): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: createPool(connectionString) }) });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

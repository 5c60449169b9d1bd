import { type Kysely, sql } from 'kysely';

// Columns have the API's field names, so that rows pass between JSON and tables without a mapping.
// Record tables have no foreign keys: a play may arrive before its game, and the account's row
// lock already keeps a push from outliving its account.
const UNIT_COLUMNS = sql`
  "userId" uuid not null,
  id uuid not null,
  stamp bigint not null,
  "byteCount" integer not null,
  "sourceIds" jsonb not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "deletedAt" timestamptz,
  primary key ("userId", id)
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      "userId" uuid primary key,
      email text not null unique,
      "createdAt" timestamptz not null,
      "lastStamp" bigint not null default 0,
      "unitCount" integer not null default 0,
      checksum bigint not null default 0
    );

    create table sessions (
      "tokenHash" bytea primary key,
      "userId" uuid not null references accounts on delete cascade,
      "createdAt" timestamptz not null,
      "expiresAt" timestamptz not null
    );
    create index on sessions ("userId");
    create index on sessions ("expiresAt");

    create table "signInCodes" (
      email text primary key,
      "codeHash" bytea not null,
      "failureCount" integer not null,
      "expiresAt" timestamptz not null
    );

    create table "rateLimits" (
      "keyHash" bytea primary key,
      "eventTimes" double precision[] not null,
      "expiresAt" timestamptz not null
    );

    create table games (
      ${UNIT_COLUMNS},
      name text not null,
      "minPlayers" integer,
      "maxPlayers" integer,
      "playTimeMin" integer,
      "scoringMode" text not null,
      status text not null,
      "acquiredOn" date,
      notes text,
      "pricePaid" text,
      "coverUrl" text,
      "scoreSheetRows" jsonb,
      "mergedInto" uuid
    );

    create table expansions (
      ${UNIT_COLUMNS},
      "gameId" uuid not null,
      name text not null,
      status text not null,
      "acquiredOn" date,
      notes text
    );

    create table players (
      ${UNIT_COLUMNS},
      name text not null,
      color text not null,
      "isMe" boolean not null,
      archived boolean not null,
      "mergedInto" uuid
    );

    create table plays (
      ${UNIT_COLUMNS},
      "gameId" uuid not null,
      "playedAt" timestamptz not null,
      "durationMin" integer,
      location text,
      notes text,
      "scoringMode" text not null,
      "coopResult" text,
      variant text,
      "resultIgnored" boolean not null,
      "scoreSheet" jsonb
    );

    create index on games ("userId", stamp);
    create index on expansions ("userId", stamp);
    create index on players ("userId", stamp);
    create index on plays ("userId", stamp);

    create table participants (
      "userId" uuid not null,
      "playId" uuid not null,
      position integer not null,
      "updatedAt" timestamptz not null,
      id uuid not null,
      "playerId" uuid,
      score text,
      "isWinner" boolean not null,
      team text,
      "firstPlay" boolean not null,
      rank integer,
      place integer,
      role text,
      "startPlayer" boolean not null,
      primary key ("userId", "playId", position)
    );

    create table "playExpansions" (
      "userId" uuid not null,
      "playId" uuid not null,
      position integer not null,
      "updatedAt" timestamptz not null,
      "expansionId" uuid not null,
      primary key ("userId", "playId", position)
    );

    -- Statistics on userId say that a new account has no rows. The planner would then scan the
    -- whole account for each lookup by id, which makes a first backup quadratic.
    alter table games alter "userId" set statistics 0;
    alter table expansions alter "userId" set statistics 0;
    alter table players alter "userId" set statistics 0;
    alter table plays alter "userId" set statistics 0;
    alter table participants alter "userId" set statistics 0;
    alter table "playExpansions" alter "userId" set statistics 0;
  `.execute(database);
}

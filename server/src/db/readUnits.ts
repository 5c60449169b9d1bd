import {
  type Changes,
  groupBy,
  UNIT_TABLES,
  type UnitRef,
  type UnitTable,
  type UnitVersion,
} from '@tracker/core/model';
import { type RawBuilder, sql } from 'kysely';

import type { StampRange, UnitMetadata } from '../sync/syncStore';
import { bindArray } from './arrayParameter';
import type { Database, PlayChildTable } from './database';
import { RECORD_COLUMNS, type RecordRow } from './recordColumns';

// A lateral subquery with `limit` or `order by` runs once for each outer row. That keeps the cost
// of these queries in proportion to the batch or page, whatever the account's size.

export async function readVersions(
  transaction: Database,
  userId: string,
  refs: UnitRef[],
): Promise<(UnitRef & UnitVersion)[]> {
  const versions: (UnitRef & UnitVersion)[] = [];
  for (const [table, tableRefs] of groupBy(refs, (ref) => ref.table)) {
    const ids = tableRefs.map(({ id }) => id);
    const { rows } = await sql<UnitVersion>`
      select stored.*
      from unnest(${bindArray('uuid', ids)}) as requested (id), lateral (
        select id, "updatedAt" from ${sql.table(table)}
        where "userId" = ${userId} and id = requested.id limit 1
      ) as stored
    `.execute(transaction);
    for (const row of rows) versions.push({ table, ...row });
  }
  return versions;
}

export async function listMetadata(
  transaction: Database,
  userId: string,
  afterStamp: number,
  limit: number,
): Promise<UnitMetadata[]> {
  // The planner expects an account to have fewer rows than a limit that it can see, and would
  // sort all the rest of them for each page. With a subquery as the limit, it follows the index.
  const tableQueries = UNIT_TABLES.map(
    (table) => sql`(
      select stamp, "byteCount" from ${sql.table(table)}
      where "userId" = ${userId} and stamp > ${afterStamp}
      order by stamp limit (select ${limit}::integer)
    )`,
  );
  const { rows } = await sql<UnitMetadata>`
    ${sql.join(tableQueries, sql` union all `)} order by stamp limit ${limit}
  `.execute(transaction);
  return rows;
}

export async function readChanges(
  transaction: Database,
  userId: string,
  { after, through }: StampRange,
): Promise<Changes> {
  const isInRange = sql`"userId" = ${userId} and stamp > ${after} and stamp <= ${through}`;

  async function readUnitRows<Table extends UnitTable>(table: Table): Promise<RecordRow<Table>[]> {
    const { rows } = await sql<RecordRow<Table>>`
      select ${joinColumns(table)} from ${sql.table(table)} where ${isInRange} order by stamp
    `.execute(transaction);
    return rows;
  }

  async function readChildRows<Table extends PlayChildTable>(
    table: Table,
  ): Promise<RecordRow<Table>[]> {
    const { rows } = await sql<RecordRow<Table>>`
      select ${joinColumns(table)}
      from (select id as "parentId", stamp from plays where ${isInRange}) as parent, lateral (
        select * from ${sql.table(table)}
        where "userId" = ${userId} and "playId" = "parentId" order by position
      ) as child
      order by stamp, position
    `.execute(transaction);
    return rows;
  }

  return {
    games: await readUnitRows('games'),
    expansions: await readUnitRows('expansions'),
    players: await readUnitRows('players'),
    plays: await readUnitRows('plays'),
    playExpansions: await readChildRows('playExpansions'),
    participants: await readChildRows('participants'),
  };
}

/** Formats instants in SQL, which costs less than a `Date` for each of them. */
function joinColumns(table: keyof Changes): RawBuilder<unknown> {
  const columns = Object.entries(RECORD_COLUMNS[table]).map(([name, type]) => {
    const column = sql.id(name);
    return type === 'timestamptz'
      ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`
      : column;
  });
  return sql.join(columns);
}

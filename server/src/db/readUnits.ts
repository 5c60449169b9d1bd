import {
  type Changes,
  createUnit,
  groupBy,
  type Play,
  type PlayRow,
  type Unit,
  UNIT_TABLES,
  type UnitRef,
  type UnitTable,
  type UnitVersion,
} from '@tracker/core/model';
import { sql } from 'kysely';

import type { StampRange, UnitMetadata } from '../sync/syncStore';
import type { Database } from './database';
import { RECORD_COLUMNS } from './recordColumns';

export async function readVersions(
  transaction: Database,
  userId: string,
  refs: UnitRef[],
): Promise<(UnitRef & UnitVersion)[]> {
  const versions: (UnitRef & UnitVersion)[] = [];
  for (const [table, tableRefs] of groupBy(refs, (ref) => ref.table)) {
    const rows = await transaction
      .selectFrom(table)
      .select(['id', 'updatedAt'])
      .where('userId', '=', userId)
      .where('id', '=', sql<string>`any(${tableRefs.map(({ id }) => id)})`)
      .execute();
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
  const tableQueries = UNIT_TABLES.map(
    (table) => sql`(
      select stamp, "byteCount" from ${sql.table(table)}
      where "userId" = ${userId} and stamp > ${afterStamp}
      order by stamp limit ${limit}
    )`,
  );
  const { rows } = await sql<UnitMetadata>`
    ${sql.join(tableQueries, sql` union all `)} order by stamp limit ${limit}
  `.execute(transaction);
  return rows;
}

export async function readUnits(
  transaction: Database,
  userId: string,
  range: StampRange,
): Promise<Unit[]> {
  const units: Unit[] = [];
  for (const table of ['games', 'expansions', 'players'] as const) {
    const records = await readRecords(transaction, table, userId, range);
    for (const record of records) units.push(createUnit(table, record));
  }

  const playRows = await readRecords(transaction, 'plays', userId, range);
  const plays = await attachPlayChildren(transaction, userId, playRows);
  return units.concat(plays.map((play) => createUnit('plays', play)));
}

async function readRecords<Table extends UnitTable>(
  transaction: Database,
  table: Table,
  userId: string,
  { after, through }: StampRange,
): Promise<Changes[Table][number][]> {
  const { rows } = await sql<Changes[Table][number]>`
    select ${sql.join(RECORD_COLUMNS[table].map((column) => sql.ref(column)))}
    from ${sql.table(table)}
    where "userId" = ${userId} and stamp > ${after} and stamp <= ${through}
    order by stamp
  `.execute(transaction);
  return rows;
}

async function attachPlayChildren(
  transaction: Database,
  userId: string,
  playRows: PlayRow[],
): Promise<Play[]> {
  if (playRows.length === 0) return [];
  const anyPlayId = sql<string>`any(${playRows.map(({ id }) => id)})`;

  const participants = await transaction
    .selectFrom('participants')
    .select(['playId', ...RECORD_COLUMNS.participants])
    .where('userId', '=', userId)
    .where('playId', '=', anyPlayId)
    .orderBy('position')
    .execute();
  const links = await transaction
    .selectFrom('playExpansions')
    .select(['playId', 'expansionId'])
    .where('userId', '=', userId)
    .where('playId', '=', anyPlayId)
    .orderBy('position')
    .execute();

  const participantsByPlayId = groupBy(participants, ({ playId }) => playId);
  const linksByPlayId = groupBy(links, ({ playId }) => playId);
  return playRows.map((row) => ({
    ...row,
    participants: participantsByPlayId.get(row.id) ?? [],
    expansionIds: linksByPlayId.get(row.id)?.map(({ expansionId }) => expansionId) ?? [],
  }));
}

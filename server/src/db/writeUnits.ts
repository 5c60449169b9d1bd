import { groupBy, type Play, type UnitTable } from '@tracker/core/model';
import { sql } from 'kysely';

import type { StoredUnit } from '../sync/syncStore';
import type { Database, RecordTables } from './database';

export const PLAY_CHILD_TABLES = ['participants', 'playExpansions'] as const;

/** Runs one delete and one insert for each affected table, however many units there are. */
export async function writeUnits(
  transaction: Database,
  userId: string,
  units: StoredUnit[],
): Promise<void> {
  for (const [table, tableUnits] of groupBy(units, (unit) => unit.table)) {
    await deleteUnits(
      transaction,
      table,
      userId,
      tableUnits.map(({ record }) => record.id),
    );
    await insertRows(
      transaction,
      table,
      tableUnits.map((unit) => createUnitRow(userId, unit)),
    );
  }

  const plays = units.flatMap((unit) => (unit.table === 'plays' ? [unit.record] : []));
  await insertPlayChildren(transaction, userId, plays);
}

function createUnitRow(userId: string, unit: StoredUnit): RecordTables[UnitTable] {
  const { stamp, byteCount } = unit;
  if (unit.table !== 'plays') return { userId, stamp, byteCount, ...unit.record };

  const { participants, expansionIds, ...playRow } = unit.record;
  return { userId, stamp, byteCount, ...playRow };
}

async function deleteUnits(
  transaction: Database,
  table: UnitTable,
  userId: string,
  ids: string[],
): Promise<void> {
  const anyId = sql<string>`any(${ids})`;
  await transaction
    .deleteFrom(table)
    .where('userId', '=', userId)
    .where('id', '=', anyId)
    .execute();
  if (table !== 'plays') return;

  for (const childTable of PLAY_CHILD_TABLES) {
    await transaction
      .deleteFrom(childTable)
      .where('userId', '=', userId)
      .where('playId', '=', anyId)
      .execute();
  }
}

async function insertPlayChildren(
  transaction: Database,
  userId: string,
  plays: Play[],
): Promise<void> {
  const participantRows = plays.flatMap(({ id: playId, updatedAt, participants }) =>
    participants.map((fields, position) => ({ userId, playId, position, updatedAt, ...fields })),
  );
  const linkRows = plays.flatMap(({ id: playId, updatedAt, expansionIds }) =>
    expansionIds.map((expansionId, position) => ({
      userId,
      playId,
      position,
      updatedAt,
      expansionId,
    })),
  );
  await insertRows(transaction, 'participants', participantRows);
  await insertRows(transaction, 'playExpansions', linkRows);
}

/** Sends `rows` as one JSON parameter, because a statement takes at most 65,535 parameters. */
async function insertRows<Table extends keyof RecordTables>(
  transaction: Database,
  table: Table,
  rows: RecordTables[Table][],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
  `.execute(transaction);
}

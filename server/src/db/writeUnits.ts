import { groupBy, type Play, type UnitRef, type UnitTable } from '@tracker/core/model';
import { sql } from 'kysely';

import type { StoredUnit } from '../sync/syncStore';
import { type Database, PLAY_CHILD_TABLES, type RecordTables } from './database';

export async function deleteUnits(
  transaction: Database,
  userId: string,
  refs: UnitRef[],
): Promise<void> {
  for (const [table, tableRefs] of groupBy(refs, (ref) => ref.table)) {
    const anyId = sql<string>`any(${tableRefs.map(({ id }) => id)})`;
    await transaction
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('id', '=', anyId)
      .execute();

    for (const childTable of table === 'plays' ? PLAY_CHILD_TABLES : []) {
      await transaction
        .deleteFrom(childTable)
        .where('userId', '=', userId)
        .where('playId', '=', anyId)
        .execute();
    }
  }
}

/** Runs one statement for each affected table, however many units there are. */
export async function insertUnits(
  transaction: Database,
  userId: string,
  storedUnits: StoredUnit[],
): Promise<void> {
  for (const [table, tableUnits] of groupBy(storedUnits, ({ unit }) => unit.table)) {
    const rows = tableUnits.map((storedUnit) => createUnitRow(userId, storedUnit));
    await insertRows(transaction, table, rows);
  }

  const plays = storedUnits.flatMap(({ unit }) => (unit.table === 'plays' ? [unit.record] : []));
  await insertPlayChildren(transaction, userId, plays);
}

function createUnitRow(
  userId: string,
  { unit, stamp, byteCount }: StoredUnit,
): RecordTables[UnitTable] {
  if (unit.table !== 'plays') return { userId, stamp, byteCount, ...unit.record };

  const { participants, expansionIds, ...playRow } = unit.record;
  return { userId, stamp, byteCount, ...playRow };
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

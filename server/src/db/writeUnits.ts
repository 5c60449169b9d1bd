import { type Changes, flattenUnits, groupBy, type UnitRef } from '@tracker/core/model';
import { sql } from 'kysely';

import type { StoredUnit } from '../sync/syncStore';
import { type Database, PLAY_CHILD_TABLES } from './database';
import { RECORD_COLUMNS, type SqlType } from './recordColumns';

/** One column's value in each row of an insert. */
interface ColumnValues {
  name: string;
  type: SqlType;
  values: unknown[];
}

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
  const changes = flattenUnits(storedUnits.map(({ unit }) => unit));

  for (const [table, tableUnits] of groupBy(storedUnits, ({ unit }) => unit.table)) {
    await insertRows(transaction, table, userId, [
      { name: 'stamp', type: 'bigint', values: tableUnits.map(({ stamp }) => stamp) },
      { name: 'byteCount', type: 'integer', values: tableUnits.map(({ byteCount }) => byteCount) },
      ...transposeRows(table, changes[table]),
    ]);
  }

  for (const table of PLAY_CHILD_TABLES) {
    if (changes[table].length === 0) continue;
    await insertRows(transaction, table, userId, [
      { name: 'position', type: 'integer', values: [...changes[table].keys()] },
      ...transposeRows(table, changes[table]),
    ]);
  }
}

function transposeRows(table: keyof Changes, rows: object[]): ColumnValues[] {
  return Object.entries(RECORD_COLUMNS[table]).map(([name, type]) => {
    const values = rows.map((row) => (row as Record<string, unknown>)[name]);
    return { name, type, values: type === 'jsonb' ? values.map(serializeJson) : values };
  });
}

function serializeJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

/**
 * pg escapes an array one element at a time, which only text needs. For the other types, the JSON
 * elements in braces are already a PostgreSQL array literal.
 */
function encodeArray({ type, values }: ColumnValues): unknown[] | string {
  if (type === 'text' || type === 'jsonb') return values;
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** Sends one array parameter for each column, because a statement takes at most 65,535. */
async function insertRows(
  transaction: Database,
  table: keyof Changes,
  userId: string,
  columns: ColumnValues[],
): Promise<void> {
  const names = columns.map(({ name }) => sql.id(name));
  const arrays = columns.map((column) => sql`${encodeArray(column)}::${sql.raw(column.type)}[]`);
  await sql`
    insert into ${sql.table(table)} ("userId", ${sql.join(names)})
    select ${userId}, * from unnest(${sql.join(arrays)})
  `.execute(transaction);
}

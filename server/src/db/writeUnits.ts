import { type Changes, flattenUnits, groupBy, type UnitRef } from '@tracker/core/model';
import { type RawBuilder, sql } from 'kysely';

import type { StoredUnit } from '../sync/syncStore';
import { bindArray } from './arrayParameter';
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

/** Runs one statement, during which the server is free to parse the account's next push. */
export async function insertUnits(
  transaction: Database,
  userId: string,
  storedUnits: StoredUnit[],
): Promise<void> {
  const changes = flattenUnits(storedUnits.map(({ unit }) => unit));
  const unitsByTable = groupBy(storedUnits, ({ unit }) => unit.table);

  const unitInserts = [...unitsByTable].map(([table, tableUnits]) =>
    buildInsertClause(table, userId, [
      { name: 'stamp', type: 'bigint', values: tableUnits.map(({ stamp }) => stamp) },
      { name: 'byteCount', type: 'integer', values: tableUnits.map(({ byteCount }) => byteCount) },
      ...transposeRows(table, changes[table]),
    ]),
  );
  const childInserts = PLAY_CHILD_TABLES.map((table) =>
    buildInsertClause(table, userId, [
      { name: 'position', type: 'integer', values: [...changes[table].keys()] },
      ...transposeRows(table, changes[table]),
    ]),
  );
  await sql`with ${sql.join([...unitInserts, ...childInserts])} select`.execute(transaction);
}

function transposeRows(table: keyof Changes, rows: object[]): ColumnValues[] {
  return Object.entries(RECORD_COLUMNS[table]).map(([name, type]) => ({
    name,
    type,
    values: rows.map((row) => (row as Record<string, unknown>)[name]),
  }));
}

/** A `with` clause. It has one array parameter for each column, as a statement takes at most 65,535. */
function buildInsertClause(
  table: keyof Changes,
  userId: string,
  columns: ColumnValues[],
): RawBuilder<unknown> {
  const names = columns.map(({ name }) => sql.id(name));
  // In the select list `unnest` streams its rows; in `from` it would first copy each array.
  const values = columns.map((column) => sql`unnest(${bindArray(column.type, column.values)})`);
  return sql`${sql.id(`${table}Insert`)} as (
    insert into ${sql.table(table)} ("userId", ${sql.join(names)})
    select ${userId}, ${sql.join(values)}
  )`;
}

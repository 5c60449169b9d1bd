import { type RawBuilder, sql } from 'kysely';
import pg from 'pg';

import type { SqlType } from './recordColumns';

// In a binary array, each element starts with its length in bytes, which is -1 for null.
const UUID_LENGTH_HEX = encodeInt32Hex(16);
const NULL_LENGTH_HEX = encodeInt32Hex(-1);

/** One bound parameter that holds `values`, cast to an array of `type`. */
export function bindArray(type: SqlType, values: unknown[]): RawBuilder<unknown> {
  return sql`${encodeArray(type, values)}::${sql.raw(type)}[]`;
}

function encodeArray(type: SqlType, values: unknown[]): unknown[] | string | Buffer {
  if (type === 'text') return values;
  if (type === 'jsonb') return values.map(serializeJson);
  if (type === 'uuid') return encodeUuidArray(values as (string | null)[]);
  // pg would escape each element. These need no escaping: their JSON in braces is an array literal.
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

function serializeJson(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

/**
 * PostgreSQL's binary array format, in which pg sends a `Buffer` unchanged. Parsing ids from text
 * would take a fifth of the database's time for a push.
 */
function encodeUuidArray(ids: (string | null)[]): Buffer {
  const header = {
    dimensionCount: 1,
    hasNulls: Number(ids.includes(null)),
    elementType: pg.types.builtins.UUID,
    elementCount: ids.length,
    lowerBound: 1,
  };
  const headerHex = Object.values(header).map(encodeInt32Hex).join('');
  const elements = ids.map((id) => (id === null ? NULL_LENGTH_HEX : UUID_LENGTH_HEX + id));
  return Buffer.from(headerHex + elements.join('').replaceAll('-', ''), 'hex');
}

function encodeInt32Hex(value: number): string {
  const buffer = Buffer.alloc(Int32Array.BYTES_PER_ELEMENT);
  buffer.writeInt32BE(value);
  return buffer.toString('hex');
}

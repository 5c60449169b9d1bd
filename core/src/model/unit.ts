import type * as z from 'zod';

import { compileSchema } from './compileSchema';
import { type Expansion, expansionSchema, type Game, gameSchema } from './game';
import { type Play, playSchema } from './play';
import { type Player, playerSchema } from './player';

export interface UnitRecords {
  games: Game;
  expansions: Expansion;
  players: Player;
  plays: Play;
}

export const UNIT_TABLES = ['games', 'expansions', 'players', 'plays'] as const;
export type UnitTable = (typeof UNIT_TABLES)[number];

/** The smallest thing that is stored, sent or replaced. It is never split. */
export type Unit = {
  [Table in UnitTable]: { table: Table; record: UnitRecords[Table] };
}[UnitTable];

export interface UnitRef {
  table: UnitTable;
  id: string;
}

export interface RejectedUnit extends UnitRef {
  reason: string;
}

export const UNIT_SCHEMAS: { [Table in UnitTable]: z.ZodType<UnitRecords[Table]> } = {
  games: compileSchema(gameSchema),
  expansions: compileSchema(expansionSchema),
  players: compileSchema(playerSchema),
  plays: compileSchema(playSchema),
};

export function getUnitRef({ table, record }: Unit): UnitRef {
  return { table, id: record.id };
}

export function getUnitKey({ table, id }: UnitRef): string {
  return `${table}/${id}`;
}

/** Pairs a table with its record, a correlation that TypeScript cannot infer through a generic. */
export function createUnit<Table extends UnitTable>(
  table: Table,
  record: UnitRecords[Table],
): Unit {
  return { table, record } as Unit;
}

/** Last write wins: true only if `candidate` was updated strictly after `current`. */
export function isNewerVersion(
  candidate: { updatedAt: string },
  current: { updatedAt: string },
): boolean {
  return Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt);
}

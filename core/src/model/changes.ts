import * as z from 'zod';

import { groupBy } from './collections';
import type { Expansion, Game } from './game';
import type { Participant, Play } from './play';
import type { Player } from './player';
import { createUnit, type RejectedUnit, type Unit, UNIT_SCHEMAS, UNIT_TABLES } from './unit';

interface PlayChildRow {
  playId: string;
  /** The parent play's `updatedAt`. */
  updatedAt: string;
}

export type PlayRow = Omit<Play, 'participants' | 'expansionIds'>;
export type ParticipantRow = Participant & PlayChildRow;
export type PlayExpansionRow = { expansionId: string } & PlayChildRow;

/** The six flat arrays of the sync API and of a backup file. */
export interface Changes {
  games: Game[];
  expansions: Expansion[];
  players: Player[];
  plays: PlayRow[];
  playExpansions: PlayExpansionRow[];
  participants: ParticipantRow[];
}

type RawRow = Record<string, unknown>;

const rawRowsSchema = z
  .array(z.custom<RawRow>((row) => typeof row === 'object' && row !== null, 'Expected an object'))
  .default([]);

/** Checks the envelope only; `parseUnits` then accepts or rejects each unit on its own. */
export const rawChangesSchema = z.object({
  games: rawRowsSchema,
  expansions: rawRowsSchema,
  players: rawRowsSchema,
  plays: rawRowsSchema,
  playExpansions: rawRowsSchema,
  participants: rawRowsSchema,
});

export type RawChanges = z.output<typeof rawChangesSchema>;

export interface ParsedUnits {
  units: Unit[];
  rejected: RejectedUnit[];
}

/** Thrown by `parseUnits` when the invalid values exceed its `maxIssueCount`. */
export class IssueLimitError extends Error {
  constructor(maxIssueCount: number) {
    super(`changes: more than ${maxIssueCount} invalid values`);
  }
}

export function flattenUnits(units: Iterable<Unit>): Changes {
  const changes: Changes = {
    games: [],
    expansions: [],
    players: [],
    plays: [],
    playExpansions: [],
    participants: [],
  };
  for (const { table, record } of units) {
    if (table === 'games') changes.games.push(record);
    else if (table === 'expansions') changes.expansions.push(record);
    else if (table === 'players') changes.players.push(record);
    else appendPlayRows(changes, record);
  }
  return changes;
}

function appendPlayRows(changes: Changes, { participants, expansionIds, ...row }: Play): void {
  const { id: playId, updatedAt } = row;
  changes.plays.push(row);
  for (const participant of participants) {
    changes.participants.push({ playId, updatedAt, ...participant });
  }
  for (const expansionId of expansionIds) {
    changes.playExpansions.push({ playId, updatedAt, expansionId });
  }
}

export function countUnitRows({ table, record }: Unit): number {
  return table === 'plays' ? 1 + record.participants.length + record.expansionIds.length : 1;
}

/**
 * Assembles flat rows into validated units. An invalid unit is rejected without the others.
 * `maxIssueCount` is checked before each unit, so a single unit never exceeds it.
 */
export function parseUnits(changes: RawChanges, maxIssueCount = Infinity): ParsedUnits {
  const rowsByTable = { ...changes, plays: attachPlayChildren(changes) };
  const parsed: ParsedUnits = { units: [], rejected: [] };
  let issueCount = 0;

  for (const table of UNIT_TABLES) {
    for (const [id, rows] of groupBy(rowsByTable[table], (row) => readId(row.id))) {
      if (issueCount > maxIssueCount) throw new IssueLimitError(maxIssueCount);

      const result = UNIT_SCHEMAS[table].safeParse(rows[0]);
      if (!result.success) {
        issueCount += result.error.issues.length;
        parsed.rejected.push({ table, id, reason: describeValidationError(result.error) });
      } else if (rows.length > 1) {
        parsed.rejected.push({ table, id, reason: `id: occurs ${rows.length} times` });
      } else {
        parsed.units.push(createUnit(table, result.data));
      }
    }
  }
  return parsed;
}

function attachPlayChildren({ plays, participants, playExpansions }: RawChanges): RawRow[] {
  const participantsByPlayId = groupBy(participants, (row) => readId(row.playId));
  const linksByPlayId = groupBy(playExpansions, (row) => readId(row.playId));
  // A spread followed by new keys would give every object its own hidden class in V8.
  return plays.map((play) =>
    Object.assign({}, play, {
      participants: participantsByPlayId.get(readId(play.id)) ?? [],
      expansionIds: linksByPlayId.get(readId(play.id))?.map((link) => link.expansionId) ?? [],
    }),
  );
}

function readId(value: unknown): string {
  return typeof value === 'string' ? value.toLowerCase() : '';
}

/** Names the first invalid field, as in `participants.0.score: Enter a number…`. */
export function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

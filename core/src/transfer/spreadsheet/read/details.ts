import type { SourceEntity, SourceParticipant } from '../../source';
import { isGuestName, splitValues } from '../cells/names';
import {
  parseFlag,
  parsePlace,
  parseStartPlayer,
  parseWon,
  removeWinnerMark,
} from '../cells/values';
import { parseExportedList } from '../exportFormat';
import { type Column, getColumnTitle } from '../mapping';
import type { DetailMeaning } from '../meanings';
import type { DetailColumn } from './seats';
import type { SheetRow } from './SheetRow';

interface ScorePart {
  label: string;
  score: string;
}

/** A participant while the cells about them are being collected. */
export interface SheetParticipant extends Omit<SourceParticipant, 'player'> {
  name: string;
  /** The header above the name, by which a winner column may refer to the participant. */
  seatHeader?: string;
  username?: string;
  exportedId?: string;
  scoreParts?: ScorePart[];
}

type DetailParser = (cell: string, column: Column) => Partial<SheetParticipant> | undefined;

const DETAIL_PARSERS: Record<DetailMeaning, DetailParser> = {
  score: parseMarkedScore,
  team: (team) => ({ team }),
  role: (role) => ({ role }),
  username: (username) => ({ username }),
  playerId: (exportedId) => ({ exportedId }),
  place: parsePlace,
  won: (cell) => wrapFlag('isWinner', parseWon(cell)),
  firstPlay: (cell) => wrapFlag('firstPlay', parseFlag(cell)),
  startPlayer: (cell) => wrapFlag('startPlayer', parseStartPlayer(cell)),
  scorePart: (score, column) => ({ scoreParts: [{ label: getColumnTitle(column), score }] }),
  scoreSheet: (cell) => ({ scoreParts: parseExportedList(cell).map(parseScorePart) }),
};

/** Fills in `participants` from the `details` cells. For several, a cell has a value for each. */
export function applyDetails(
  row: SheetRow,
  details: readonly DetailColumn[],
  participants: readonly SheetParticipant[],
): void {
  for (const column of details) {
    const cell = row.getCell(column);
    if (cell === '') continue;
    const values = splitValues(cell, participants.length) ?? shareValue(cell, participants);
    const parsedValues = values.map((value) => DETAIL_PARSERS[column.meaning](value, column));
    if (values.length === 0 || parsedValues.includes(undefined)) row.reportCell(column);
    participants.forEach((participant, index) => addFields(participant, parsedValues[index] ?? {}));
  }
}

/** Teammates, and players who tied for a place, can share one value. */
function shareValue(cell: string, participants: readonly SheetParticipant[]): string[] {
  const sides = new Set(participants.map(({ team, place }) => team ?? place));
  return sides.size === 1 && !sides.has(undefined) ? participants.map(() => cell) : [];
}

/** Roles and score parts accumulate, as several columns can hold them. */
function addFields(participant: SheetParticipant, fields: Partial<SheetParticipant>): void {
  const { role, scoreParts } = participant;
  Object.assign(participant, fields);
  if (role && fields.role) participant.role = `${role}, ${fields.role}`;
  if (scoreParts && fields.scoreParts)
    participant.scoreParts = scoreParts.concat(fields.scoreParts);
}

function parseMarkedScore(cell: string): Partial<SheetParticipant> {
  const score = removeWinnerMark(cell);
  return score === cell ? { score } : { score, isWinner: true };
}

function wrapFlag(
  field: 'isWinner' | 'firstPlay' | 'startPlayer',
  value: boolean | undefined,
): Partial<SheetParticipant> | undefined {
  return value === undefined ? undefined : { [field]: value };
}

/** `Birds: 12`. The label may contain a colon; the score cannot. */
function parseScorePart(text: string): ScorePart {
  const [, label = text, score = ''] = /^(.*):([^:]*)$/s.exec(text) ?? [];
  return { label, score: score.trim() };
}

export function convertParticipant(participant: SheetParticipant): SourceParticipant {
  const { score, isWinner, place, team, role, firstPlay, startPlayer } = participant;
  const player = identifyPlayer(participant);
  return { player, score, isWinner, place, team, role, firstPlay, startPlayer };
}

function identifyPlayer({
  name,
  username = '',
  exportedId,
}: SheetParticipant): SourceEntity | null {
  if (exportedId) return { name, id: exportedId };
  const playerName = name || username;
  return isGuestName(playerName) ? null : { name: playerName };
}

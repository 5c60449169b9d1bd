import { LibraryView, createEmptyState, type PlayFormValues } from '../../src/library';
import {
  createNewPlayValues,
  type NewPlayOptions,
  setCellText,
  updateParticipant,
} from '../../src/playForm';
import { buildGame, buildPlayer, createTestId, type TestRecords } from '../support';

export const NOW_MS = Date.parse('2024-06-15T12:00:00.000Z');
export const game = buildGame('River Trade');
export const ana = buildPlayer('Ana');
export const ben = buildPlayer('Ben');
export const cy = buildPlayer('Cy');
export const records = { games: [game], players: [ana, ben, cy] };

let idCount = 0;
export function createId() {
  return createTestId(`generated ${idCount++}`);
}

/** A view of `records`, with each table in `overrides` replaced. */
export function createView(overrides: TestRecords = {}) {
  const maps = Object.entries({ ...records, ...overrides }).map(([table, rows]) => [
    table,
    new Map(rows.map((row) => [row.id, row])),
  ]);
  return LibraryView.create({ ...createEmptyState(), ...Object.fromEntries(maps) });
}

/** By default, a new play of `game` by Ana, Ben and Cy. */
export function createValues(options: NewPlayOptions = {}, view = createView()) {
  const defaults = { gameId: game.id, playerIds: [ana.id, ben.id, cy.id] };
  return createNewPlayValues(view, { ...defaults, ...options }, NOW_MS, createId);
}

export function createDraft(values: PlayFormValues) {
  return { id: createId(), originalPlay: null, values };
}

export function getParticipant(values: PlayFormValues, index: number) {
  const participant = values.participants[index];
  if (!participant) throw new Error(`No participant at index ${index}`);
  return participant;
}

export function getCell(values: PlayFormValues, index: number, rowIndex: number | null = null) {
  return { participantId: getParticipant(values, index).id, rowIndex };
}

/** Types `texts` into the participants' scores, or into one row of the score sheet. */
export function typeScores(
  values: PlayFormValues,
  texts: string[],
  rowIndex: number | null = null,
) {
  return texts.reduce(
    (current, text, index) => setCellText(current, getCell(current, index, rowIndex), text),
    values,
  );
}

export function setTeams(values: PlayFormValues, teams: string[]) {
  return teams.reduce(
    (current, team, index) =>
      updateParticipant(current, getParticipant(current, index).id, { team }),
    values,
  );
}

export function listField<Participant, Field extends keyof Participant>(
  play: { participants: Participant[] } | undefined,
  field: Field,
) {
  return play?.participants.map((participant) => participant[field]);
}

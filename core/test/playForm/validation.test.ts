import { describe, expect, it } from 'vitest';

import type { PlayFormValues } from '../../src/library';
import { getCellFieldName, getParticipantFieldName, validatePlayDraft } from '../../src/playForm';
import {
  ana,
  ben,
  createDraft,
  createValues,
  createView,
  cy,
  getCell,
  getParticipant,
  NOW_MS,
  typeScores,
} from './fixtures';

function validateValues(values: PlayFormValues, view = createView()) {
  return validatePlayDraft(view, createDraft(values), NOW_MS);
}

describe('validatePlayDraft', () => {
  it.each<Partial<PlayFormValues>>([
    {},
    { duration: '1440' },
    { date: '2024-02-29', time: '23:59' },
    { scoringMode: 'coop', resultIgnored: true },
  ])('accepts %j', (fields) => {
    expect(validateValues({ ...createValues(), ...fields })).toEqual({});
  });

  it.each<[string, string, Partial<PlayFormValues>]>([
    ['gameId', 'Choose the game that you played', { gameId: null }],
    ['participants', 'Add at least one player', { participants: [] }],
    [
      'participants',
      'A play can have at most 100 players',
      createValues({ playerIds: Array(101).fill(null) }),
    ],
    ['coopResult', 'Choose Win or Loss', { scoringMode: 'coop' }],
    ['date', 'Enter a valid date', { date: '2023-02-29' }],
    ['date', 'Enter a date in 1900 or later', { date: '1024-01-01' }],
    ['time', 'Enter a time, such as 19:30', { time: '' }],
    ['duration', 'Enter a whole number from 1 to 1440', { duration: '0' }],
    [
      'duration',
      'The timer ran past 1440 minutes. Enter the duration',
      { timer: { accumulatedMs: 0, resumedAtMs: 0 } },
    ],
    ['location', 'Use at most 200 characters', { location: 'x'.repeat(201) }],
    ['notes', 'Use at most 10000 characters', { notes: 'x'.repeat(10_001) }],
  ])('reports %s: %s', (fieldName, message, fields) => {
    expect(validateValues({ ...createValues(), ...fields })).toEqual({ [fieldName]: message });
  });

  it.each(['100000', '1,000', 'abc'])('rejects the score "%s" at its row', (text) => {
    const values = typeScores(createValues(), ['1', text]);
    expect(Object.keys(validateValues(values))).toEqual([getCellFieldName(getCell(values, 1))]);
  });

  it('rejects an invalid cell of the score sheet', () => {
    const values = typeScores({ ...createValues(), sheetLabels: ['Birds'] }, ['1..'], 0);
    expect(Object.keys(validateValues(values))).toEqual([
      'scoreSheet',
      getCellFieldName(getCell(values, 0, 0)),
    ]);
  });

  it('reports a repeated player at the later row', () => {
    const values = createValues({ playerIds: [ana.id, ana.id] });
    expect(validateValues(values)).toEqual({
      [getParticipantFieldName(getParticipant(values, 1).id, 'playerId')]:
        'Ana is already in this play',
    });
  });

  it('accepts several guests', () => {
    expect(validateValues(createValues({ playerIds: [null, null] }))).toEqual({});
  });

  it.each([
    ['Ana is already in this play', { players: [ana, { ...ben, mergedInto: ana.id }, cy] }],
    ['This player was deleted. Choose another', { players: [ana, ben] }],
    ['This game was deleted. Choose another', { games: [] }],
  ])('reports a change to the library since the draft began: %s', (message, records) => {
    expect(Object.values(validateValues(createValues(), createView(records)))).toEqual([message]);
  });
});

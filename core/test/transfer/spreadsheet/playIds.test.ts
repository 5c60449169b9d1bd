import { expect, it } from 'vitest';

import { convertToWorkbook, importSheet } from './harness';

const COMMA_NAMES = ['Date,Game,Players', '2024-01-05,Ra,"Smith, Ada; Jones, Ben"'];
const NAME_ERROR = [
  'Date,Game,Player 1,Player 2',
  '2024-01-05,Ra,Ada,Bo',
  '2024-01-06,Ra,Ada,#REF!',
];
const SCORES = ['Date,Game,Ada,Bo', '2024-01-05,Ra,50,40'];

it.each([
  ['names with a comma', COMMA_NAMES, 'adbbd27c-9b5c-5cba-9b0c-6c6c8d941d12'],
  ['a trailing minus', [...SCORES, '2024-01-06,Ra,50-,40'], 'c28f2105-c4e6-5a36-b7e5-ef4f4c6dbc1e'],
  [
    'an error that looks like a list',
    [...NAME_ERROR.slice(0, 2), '2024-01-06,Ra,Ada,#DIV/0!'],
    '64468e64-bbdb-5e5d-8a88-9ae63f52b556',
  ],
  ['an error for a name in a CSV', NAME_ERROR, 'f6e04cab-e319-5da3-b930-2e61e511cf7e'],
  [
    'an error for a name in a workbook',
    convertToWorkbook(NAME_ERROR),
    'afe1379f-b405-5c3f-90b2-e0a1a98cecce',
  ],
  [
    'an error for a score in a workbook',
    convertToWorkbook([...SCORES, '2024-01-06,Ra,#REF!,40']),
    '090cf013-76c9-51f6-bfa6-a614b7fa6854',
  ],
])('derives the id that version 1.0.0 does for a play with %s', async (_, content, expectedId) => {
  const { plays } = await importSheet(content, { winnerRule: 'highest' });
  expect(plays.at(-1)?.id).toBe(expectedId);
});

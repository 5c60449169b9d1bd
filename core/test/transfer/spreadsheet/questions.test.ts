import { describe, expect, it } from 'vitest';

import { findMappingProblem, setColumnMeaning } from '../../../src/transfer/spreadsheet';
import { guessSheet, importSheet } from './harness';

function findProblem(lines: string[]) {
  const { grid, mapping } = guessSheet(lines);
  return findMappingProblem(grid, mapping);
}

function listDateRows(dates: string[]) {
  return ['Date,Game', ...dates.map((date) => `${date},Ra`)];
}

describe('the order of day and month', () => {
  it.each([
    [['2/9/20', '1/31/20'], 'month-first'],
    [['07/03/2025', '15/11/2024'], 'day-first'],
    [['98-03-22', '99-01-05'], 'year-first'],
  ])('is told from the whole column %j', (dates, dateOrder) => {
    expect(guessSheet(listDateRows(dates)).mapping.dateOrder).toBe(dateOrder);
  });

  it('is told from one date far down the column', () => {
    const dates = [...Array<string>(1000).fill('2/9/20'), '2/13/20'];
    expect(guessSheet(listDateRows(dates)).mapping.dateOrder).toBe('month-first');
  });

  it.each([[['2/9/20', '3/4/20']], [['13/1/2024', '1/13/2024']], [['24-03-22']]])(
    'is asked for %j',
    (dates) => {
      expect(findProblem(listDateRows(dates))).toContain('the day or the month');
    },
  );

  it('is not asked when no date depends on it', () => {
    expect(findProblem(listDateRows(['2024-01-02', '3 Feb 2024', '5/5/2024']))).toBeNull();
  });

  it('follows the answer', async () => {
    const { plays } = await importSheet(listDateRows(['2/9/20']), { dateOrder: 'month-first' });
    expect(plays[0]?.playedAt).toMatch(/^2020-02-09/);
  });
});

describe('scores with no winner column', () => {
  const header = 'Date,Game,Ada,Bo,Cy';

  it('asks whether the highest or the lowest wins', () => {
    expect(findProblem([header, '2024-01-05,Golf,30,41,30'])).toContain('highest or the lowest');
  });

  it.each([
    ['highest', 'Ada 30, Bo 41 won, Cy 30'],
    ['lowest', 'Ada 30 won, Bo 41, Cy 30 won'],
    ['none', 'Ada 30, Bo 41, Cy 30'],
  ] as const)('marks winners by the answer %s', async (winnerRule, expected) => {
    const { summaries } = await importSheet([header, '2024-01-05,Golf,30,41,30'], { winnerRule });
    expect(summaries).toEqual([`2024-01-05 Golf: ${expected}`]);
  });

  it('marks nobody when an unreadable number could be the best score', async () => {
    const lines = [header, '2024-01-05,Acquire,"1,200",900,800'];
    const { summaries } = await importSheet(lines, { winnerRule: 'highest' });
    expect(summaries).toEqual(['2024-01-05 Acquire: Ada, Bo 900, Cy 800']);
  });
});

describe('a sheet with no game column', () => {
  const lines = ['Date,Ada,Bo', '2024-01-05,1,2'];

  it('asks which game it is', () => {
    expect(findProblem(lines)).toContain('which game');
  });

  it('gives every play to the game that is named', async () => {
    const { summaries } = await importSheet(lines, { gameName: 'Catan' });
    expect(summaries).toEqual(['2024-01-05 Catan: Ada #1 won, Bo #2']);
  });
});

describe('setColumnMeaning', () => {
  const { grid, mapping } = guessSheet(['Date,Game,Logged', '13/1/2024,Ra,1/14/2024']);
  const changed = setColumnMeaning(grid, mapping, 2, 'date');

  it('takes a single meaning away from the column that had it', () => {
    expect(changed.columns.map(({ meaning }) => meaning)).toEqual(['ignored', 'game', 'date']);
  });

  it('changes the kind of result in all player columns together', () => {
    const places = guessSheet(['Date,Ada,Bo', '2024-01-05,1,2']);
    const { columns } = setColumnMeaning(places.grid, places.mapping, 1, 'playerScore');
    expect(columns.map(({ meaning }) => meaning)).toEqual(['date', 'playerScore', 'playerScore']);
  });

  it('guesses the order of a new date column afresh', () => {
    expect([mapping.dateOrder, changed.dateOrder]).toEqual(['day-first', 'month-first']);
  });
});

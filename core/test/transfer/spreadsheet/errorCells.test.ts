import { describe, expect, it } from 'vitest';

import { listNames, listNoticeSubjects } from '../support';
import { convertToWorkbook, importSheet } from './harness';

describe.each([
  ['a CSV', (lines: string[]) => lines],
  ['a workbook', convertToWorkbook],
])('a formula error in %s', (_, buildFile) => {
  const importLines = (...lines: string[]) =>
    importSheet(buildFile(lines), { winnerRule: 'highest' });

  it.each(['#N/A', '#REF!', '#DIV/0!', '#NAME?', '#BEZUG!'])(
    'is listed and not stored: %s',
    async (error) => {
      const { plays, plan } = await importLines(
        'Date,Game,Winner,Location',
        '2024-01-05,Ra,Ada,Home',
        `2024-01-06,Ra,Ada,${error}`,
      );
      expect(plays.map(({ location }) => location)).toEqual(['Home', null]);
      expect(plan.notices).toEqual([
        { kind: 'formula-error', subject: `Row 3, Location: "${error}"` },
      ]);
    },
  );

  it('becomes no player', async () => {
    const { summaries } = await importLines(
      'Date,Game,Player 1,Score 1,Player 2,Score 2',
      '2024-01-05,Ra,Ada,50,Bo,40',
      '2024-01-06,Ra,Ada,50,#REF!,#REF!',
      '2024-01-07,Ra,Ada,50,,#DIV/0!',
    );
    expect(summaries.slice(1)).toEqual(['2024-01-06 Ra: Ada 50 won', '2024-01-07 Ra: Ada 50 won']);
  });

  it('becomes no game, and does not continue the play above', async () => {
    const { summaries, plan } = await importLines(
      'Date,Game,Player,Score',
      '2024-01-05,Ra,Ada,50',
      '2024-01-05,#N/A,Bo,70',
    );
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 50 won']);
    expect(listNoticeSubjects(plan, 'formula-error')).toEqual(['Row 3, Game: "#N/A"']);
  });

  it('does not take the date above, as a blank does', async () => {
    const rows = ['2024-01-05', '', '', '', '#REF!'].map((date) => `${date},Ra,Ada`);
    const { plan } = await importLines('Date,Game,Winner', ...rows);
    expect(plan.undatedPlayCount).toBe(1);
  });

  it.each([
    ['Ada,Bo', '50,40', '#REF!,40'],
    ['Player 1,Score 1,Player 2,Score 2', 'Ada,50,Bo,40', 'Ada,#REF!,Bo,40'],
  ])(
    'in a score under %s keeps the player and leaves the winner open',
    async (headers, first, second) => {
      const { summaries } = await importLines(
        `Date,Game,${headers}`,
        `2024-01-05,Ra,${first}`,
        `2024-01-06,Ra,${second}`,
      );
      expect(summaries[1]).toBe('2024-01-06 Ra: Ada, Bo 40');
    },
  );

  it('is listed if it fills a column', async () => {
    const { plan } = await importLines('Date,Game,Winner', '2024-01-05,Ra,#REF!');
    expect(listNoticeSubjects(plan, 'formula-error')).toEqual(['Row 2, Winner: "#REF!"']);
  });

  it('is listed if it replaces a header', async () => {
    const { plan } = await importLines('Date,Game,Ada,Bo,#REF!', '2024-01-05,Ra,50,40,30');
    expect(listNoticeSubjects(plan, 'formula-error')).toEqual(['Row 1, Column E: "#REF!"']);
  });

  it('is not listed in a column that is ignored', async () => {
    const { plan } = await importLines(
      'Date,Game,Ada,Bo,Average',
      '2024-01-05,Ra,50,40,45',
      ',,,,#DIV/0!',
    );
    expect(plan.notices).toEqual([]);
  });
});

it('keeps other text that starts with #', async () => {
  const { plays } = await importSheet(['Date,Game,Notes', '2024-01-05,Ra,#WINNING!']);
  expect(plays).toMatchObject([{ notes: '#WINNING!' }]);
});

it("does not take a formula error for the id of a game in BoardGameGeek's collection.csv", async () => {
  const { view, plan } = await importSheet([
    'objectname,objectid,own',
    'Ra,#REF!,1',
    'Hive,#REF!,1',
  ]);
  expect(listNames(view.games)).toEqual(['Ra', 'Hive']);
  expect(listNoticeSubjects(plan, 'formula-error')).toContain('Row 2, objectid: "#REF!"');
});

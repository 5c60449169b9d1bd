import { describe, expect, it } from 'vitest';

import { importFiles } from '../support';
import { guessSheet, importSheet } from './harness';

const HEADER = 'Date,Game,Ada,Bo,Winner';
const FIRST_ROW = '2024-01-15,Ra,64.5,30,Ada';
const SECOND_ROW = '2024-01-16,Azul,-3,7,Bo';
const LINES = [HEADER, FIRST_ROW, SECOND_ROW];
const SUMMARIES = ['2024-01-15 Ra: Ada 64.5 won, Bo 30', '2024-01-16 Azul: Ada -3, Bo 7 won'];

describe('the same sheet saved another way', () => {
  const semicolonLines = LINES.map((line) => line.replaceAll(',', ';').replace('.', ','));

  it.each([
    ['semicolons and decimal commas', semicolonLines],
    ['tabs', LINES.map((line) => line.replaceAll(',', '\t'))],
    ['a byte order mark', [`\uFEFF${HEADER}`, FIRST_ROW, SECOND_ROW]],
    ['mixed line endings', [`${HEADER}\r`, `${FIRST_ROW}\r${SECOND_ROW}`]],
    ['title rows', ['Plays, wins, and more', 'Saved;2024-02-01', '', ...semicolonLines]],
    ['empty rows', [HEADER, '', FIRST_ROW, ',,,,', SECOND_ROW, '']],
    ['an empty first column', LINES.map((line) => `,${line}`)],
    ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
    ['other letter case and spaces', ['DATE , game,Ada, Bo,WINNER', FIRST_ROW, SECOND_ROW]],
    ['the newest play first', [HEADER, SECOND_ROW, FIRST_ROW]],
  ])('gives the same plays with %s', async (_change, lines) => {
    const original = await importSheet(LINES);
    const changed = await importSheet(lines);
    expect(changed.summaries).toEqual(SUMMARIES);
    expect(changed.plays.map(({ id }) => id)).toEqual(original.plays.map(({ id }) => id));
  });
});

describe('a bad row', () => {
  it.each([
    ['summary-row', 'Total,,61.5,37,'],
    ['missing-game', '2024-01-20,,1,2,Bo'],
    ['too-many-cells', '2024-01-20,Air, Land & Sea,1,2,Bo'],
  ])('is listed as %s, and the other rows are read', async (kind, badRow) => {
    const { summaries, plan } = await importSheet([HEADER, FIRST_ROW, badRow, SECOND_ROW]);
    expect(summaries).toEqual(SUMMARIES);
    expect(plan.notices).toContainEqual({ kind, subject: expect.stringMatching(/^Row 3: /) });
  });

  it('does not affect the rows after a stray quotation mark', async () => {
    const { summaries } = await importSheet([HEADER, '2024-01-14,"Go,1,2,Bo', ...LINES.slice(1)]);
    expect(summaries).toEqual(['2024-01-14 "Go: Ada 1, Bo 2 won', ...SUMMARIES]);
  });
});

describe('a file that is not a usable log', () => {
  it.each([
    [[FIRST_ROW, SECOND_ROW], 'No header row'],
    [[HEADER], 'no plays below the header'],
    [['Item,Price', 'Milk,2'], "doesn't look like a list of plays"],
    [['Game,Ra,Go,Azul', 'Date,2024-01-05,2024-01-06,2024-01-07', 'Ada,1,2,1'], 'across a row'],
    [[HEADER, FIRST_ROW, '2024-01-16,"Air, La'], 'cut off in the middle of row 3'],
    [[HEADER, ...Array<string>(10).fill(FIRST_ROW), '2024-01-16,Azul,6'], 'cut off'],
  ])('is refused with its cause (%#)', (lines, message) => {
    expect(() => guessSheet(lines)).toThrow(message);
  });
});

describe('the fields of a play', () => {
  it('reads time, duration, location, variant and notes', async () => {
    const { plays } = await importSheet([
      'Date,Time,Game,Length,Place,Scenario,Comments,Rating',
      '2024-01-05,7:30 PM,Ra,1h 30m,Club,Dusk,Close one,8',
    ]);
    expect(plays[0]).toMatchObject({
      playedAt: '2024-01-05T19:30:00.000Z',
      durationMin: 90,
      location: 'Club',
      variant: 'Dusk',
      notes: 'Close one\nRating: 8',
    });
  });

  it('reads a date from year, month and day columns', async () => {
    const { plays } = await importSheet(['Year,Month,Day,Game', '2024,March,5,Ra']);
    expect(plays[0]?.playedAt).toBe('2024-03-05T12:00:00.000Z');
  });

  it("gives an evening's date to the games below it", async () => {
    const { plays } = await importSheet([
      'Date,Game',
      '2024-01-05,Ra',
      ',Go',
      ',Azul',
      '2024-01-06,Ra',
      ',Go',
    ]);
    expect(plays.map(({ playedAt }) => playedAt.slice(8, 10))).toEqual([
      '05',
      '05',
      '05',
      '06',
      '06',
    ]);
  });

  it('leaves out a single row whose date is blank', async () => {
    const { plan } = await importSheet(['Date,Game', '2024-01-05,Ra', ',Go', '2024-01-06,Ra']);
    expect(plan.undatedPlayCount).toBe(1);
  });

  it('lists a date that cannot be read', async () => {
    const { plan } = await importSheet(['Date,Game', '2024-02-30,Ra']);
    expect(plan.notices).toContainEqual({
      kind: 'unreadable-cell',
      subject: 'Row 2, Date: "2024-02-30"',
    });
  });

  it('reads a list of expansions', async () => {
    const { view } = await importSheet([
      'Date,Game,Expansions',
      '2024-01-05,Catan,"Seafarers, Cities & Knights"',
    ]);
    const names = [...view.stored.expansions.values()].map(({ name }) => name);
    expect(names).toEqual(['Seafarers', 'Cities & Knights']);
  });

  it('makes a play for each unit of a quantity', async () => {
    const { plays } = await importSheet(['Date,Game,Plays', '2024-01-05,Ra,x3']);
    expect(plays).toHaveLength(3);
  });

  it('reads numeric game names as names', async () => {
    const { view } = await importSheet(['Date,Game', '2024-01-05,1830', '2024-01-06,1846']);
    expect([...view.games.values()].map(({ name }) => name)).toEqual(['1830', '1846']);
  });
});

describe("a sheet's own ids", () => {
  async function countPlaysAfterImports(firstRow: string, secondRow: string) {
    const header = 'ID,Date,Game,Winner';
    const { library } = await importSheet([header, firstRow]);
    const { view } = await importFiles(library, [`${header}\n${secondRow}`]);
    return view.plays.length;
  }

  it('match a play whose result was corrected in the sheet', async () => {
    expect(await countPlaysAfterImports('1,2024-01-05,Ra,Ada', '1,2024-01-05,Ra,Bo')).toBe(1);
  });

  it("do not match another sheet's play with the same id", async () => {
    expect(await countPlaysAfterImports('1,2024-01-05,Ra,Ada', '1,2023-06-01,Go,Bo')).toBe(2);
  });
});

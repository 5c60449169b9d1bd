import { describe, expect, it } from 'vitest';

import { saveGame } from '../../../src/library';
import { exportPlaysCsv } from '../../../src/transfer/csvExport';
import { ignoreProgress, importFiles, listNames, listNoticeSubjects } from '../support';
import { importSheet } from './harness';

/** Imports `rows` as plays of Ra on one day, and returns the participants of each play. */
async function readLineups(headers: string, ...rows: string[]) {
  const lines = [`Date,Game,${headers}`, ...rows.map((row) => `2024-01-05,Ra,${row}`)];
  const { summaries } = await importSheet(lines);
  return summaries.map((summary) => summary.replace('2024-01-05 Ra: ', ''));
}

describe('a column that names no further player', () => {
  it.each([
    ['a table of players beside the log', 'Ada,Bo,,Player,Wins', '50,40,,Ada,1'],
    ['a table of games beside the log', 'Ada,Bo,,Game,Plays', '50,40,,Ra,3'],
    ['a second run of the same names', 'Ada,Bo,,Ada,Bo', '50,40,,1,0'],
    ['a list of the same players', 'Players,Ada,Bo', '"Ada, Bo",50,40'],
    ['a list of their scores', 'Players,Scores', '"Ada, Bo","Bo 40, Ada 50"'],
    ['who chose, beside player columns', 'Who chose,Ada,Bo', 'Bo,50,40'],
    ['who chose, beside a list', 'Who chose,Players', 'Bo,"Ada (50), Bo (40)"'],
    ['who went first', 'First,Ada,Bo,Winner', 'Bo,50,40,Ada'],
    ['facts about the game', 'Year published,Complexity,Ada,Bo', '1999,2.3,50,40'],
  ])('adds no participant or play if it is %s', async (_, headers, row) => {
    const lines = [`Date,Game,${headers}`, `2024-01-05,Ra,${row}`];
    const { summaries } = await importSheet(lines, { winnerRule: 'highest' });
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 50 won, Bo 40']);
  });
});

describe('who played and who won', () => {
  it.each([
    ['Ada,Bo,Winner', '2,1,Ada', 'Ada 2 won, Bo 1'],
    ['Ada,Bo', '12*,60', 'Ada 12 won, Bo 60'],
    ['Ada,Dia,Bo,Winner', '50,70,40,Dia', 'Ada 50, Dia 70 won, Bo 40'],
    ['A,P,Winner', '50,70,P', 'A 50, P 70 won'],
    ['Played with,Result', '"Bo, Cleo",Won', 'Me won, Bo, Cleo'],
    ['Player,Opponent,Result', 'Ada,Bo,L', 'Ada, Bo won'],
    ['Players,Opponent,Result', '"Ada, Bo",Rhino,Win', 'Ada won, Bo won'],
    ['Players,My score,Did I win?', '"Bo, Me",40,Yes', 'Bo, Me 40 won'],
    ['Players,Winner,Result', '"Ada, Bo",N/A,Win', 'Ada won, Bo won'],
    ['Players,Winner', '"Daniela, Bo",Dan', 'Daniela, Bo'],
    ['Players,Winner', '"Kid 1, Kid 2",Kid 2', 'Kid 1, Kid 2 won'],
    ['Players,Winner', '"Ada, Bo +2",Ada', 'Ada won, Bo, guest, guest'],
    ['Players', '"Ada (2nd), Bo (1st)"', 'Ada #2, Bo #1 won'],
    ['Ranking', '"1. Ada, 2. Bo"', 'Ada #1 won, Bo #2'],
    ['Winners,Losers', 'Game,"Ada, Bo"', 'Ada #2, Bo #2'],
  ])('under %s, reads %s as %s', async (headers, row, expected) => {
    expect(await readLineups(headers, row)).toEqual([expected]);
  });

  it("reads a lone player's number as a score in a column of names and scores", async () => {
    const lineups = await readLineups('Players,Winner', '"Ada 50, Bo 40",Ada', 'Ada 12,Ada');
    expect(lineups[1]).toBe('Ada 12 won');
  });

  it('reads a ditto mark as the cell above', async () => {
    const lineups = await readLineups('Players,Winner', '"Ada, Bo",Ada', '〃,Bo');
    expect(lineups[1]).toBe('Ada, Bo won');
  });

  it('keeps a game competitive despite one shared win', async () => {
    const rows = ['Both', 'Ada', 'Bo'].map((winner) => `2024-01-05,Ra,"Ada, Bo",${winner}`);
    const { view } = await importSheet(['Date,Game,Players,Winner', ...rows]);
    expect([...view.games.values()]).toMatchObject([{ scoringMode: 'none' }]);
  });
});

describe('how many plays the rows are', () => {
  it('ignores an id that numbers the rows of a play', async () => {
    expect(await readLineups('ID,Player,Won', '1,Ada,yes', '2,Bo,no')).toEqual(['Ada won, Bo']);
  });

  it('tells apart two tables of one session', async () => {
    const rows = ['7,1,Ada,yes', '7,1,Bo,no', '7,2,Cleo,yes', '7,2,Dov,no'];
    const lineups = await readLineups('Session,Table,Player,Won', ...rows);
    expect(lineups).toEqual(['Ada won, Bo', 'Cleo won, Dov']);
  });

  it.each([[[4, 5, 6]], [[3, 2, 1]], [[3, 3, 3]]])(
    'takes the tally %j for no quantity',
    async (counts) => {
      const rows = counts.map((count) => `${count},Ada`);
      expect(await readLineups('Times played,Winner', ...rows)).toHaveLength(3);
    },
  );

  it('gives a row of totals no date from the rows above', async () => {
    const rows = ['2024-01-05,Ra,50,40', ',Ra,10,7', ',Ra,30,20', ',Ra,33,20', ',Total,123,87'];
    expect((await importSheet(['Date,Game,Ada,Bo', ...rows])).plays).toHaveLength(4);
  });

  it('lists and leaves out the rows under a header with other names', async () => {
    const { plan } = await importSheet([
      'Date,Game,Ada,Bo',
      '2024-01-05,Ra,50,40',
      'Date,Game,Cleo,Ada',
      '2024-01-06,Ra,11,22',
    ]);
    expect(listNoticeSubjects(plan, 'other-header')).toEqual(['Row 4: "2024-01-06, Ra, 11, 22"']);
  });
});

describe('dates and durations', () => {
  it.each([
    ['15/3/2024 7:30:00 p. m.', ['2024-03-15T19:30:00.000Z']],
    ['2024-03-15 7pm', ['2024-03-15T19:00:00.000Z']],
    ['5-6 Jan 2024', []],
    ['Jan 5 10pm', []],
    ['2024-W02-5', []],
  ])('reads %s as %j', async (cell, expected) => {
    const { plays } = await importSheet(['Date,Game,Winner', `${cell},Ra,Ada`]);
    expect(plays.map(({ playedAt }) => playedAt)).toEqual(expected);
  });

  it('asks about two-digit dates that may start with the year', async () => {
    const { plan } = await importSheet(['Date,Game,Winner', '24/03/15,Ra,Ada', '24/03/16,Ra,Ada']);
    expect(plan.openQuestions).toEqual([expect.stringContaining('24/03/15')]);
  });

  it('reads small fractional durations as hours', async () => {
    const { plays } = await importSheet(['Date,Game,Duration', '2024-01-05,Ra,1.5']);
    expect(plays).toMatchObject([{ durationMin: 90 }]);
  });
});

describe('ids and later imports', () => {
  const HEADER = 'Date,Game,BGG ID,Winner';

  it("reads one game where only some rows have the game's id", async () => {
    const { view } = await importSheet([HEADER, '2024-01-05,Ra,12,Ada', '2024-01-06,Ra,,Ada']);
    expect(listNames(view.games)).toEqual(['Ra']);
  });

  it('adds no play when game ids have been filled in', async () => {
    const { library } = await importSheet([HEADER, '2024-01-05,Ra,,Ada']);
    const { view } = await importFiles(library, [`${HEADER}\n2024-01-05,Ra,12,Ada`]);
    expect(view.plays).toHaveLength(1);
  });

  it('adds no play when the game that it is about has been renamed', async () => {
    const lines = ['Date,Ada,Bo', '2024-01-05,1,2'];
    const { library, plays } = await importSheet(lines, { gameName: 'Hive' });
    await library.transact((transaction) =>
      saveGame(transaction, { id: plays[0]!.gameId, name: 'Hive Pocket' }),
    );
    expect((await importSheet(lines, { gameName: 'Hive Pocket' }, library)).plan.units).toEqual([]);
  });

  it('adds no play when the other score is said to win', async () => {
    const lines = ['Date,Game,Ada,Bo', '2024-01-05,Ra,50,40'];
    const { library } = await importSheet(lines, { winnerRule: 'highest' });
    expect((await importSheet(lines, { winnerRule: 'lowest' }, library)).plan.units).toEqual([]);
  });

  it('reads a row that was added by hand to an export', async () => {
    const { library, view } = await importSheet([HEADER, '2024-01-05,Ra,,Ada']);
    const text = await exportPlaysCsv(view, ignoreProgress);
    const { plan } = await importFiles(library, [`${text}2024-02-01,20:00,Ra,Bo,7,,Yes\r\n`]);
    expect(plan.sampleView.plays).toMatchObject([{ playedAt: '2024-02-01T20:00:00.000Z' }]);
  });
});

describe('spellings that a keyboard or a number format varies', () => {
  const HEADER = 'Date,Game,Winner';

  it.each([
    ["Tzolk'in", 'Tzolk’in'],
    ['Azul - Summer', 'Azul – Summer'],
    ['Ra', 'Ｒａ'],
  ])('reads %s and %s as one game', async (name, otherName) => {
    const { view } = await importSheet([
      HEADER,
      `2024-01-05,${name},Ada`,
      `2024-01-06,${otherName},Ada`,
    ]);
    expect(listNames(view.games)).toEqual([name]);
  });

  it('matches a player who is already here under another spelling', async () => {
    const { library } = await importSheet([HEADER, "2024-01-05,Ra,O'Neil"]);
    const { view } = await importSheet([HEADER, '2024-01-06,Ra,O’Neil'], {}, library);
    expect(listNames(view.players)).toEqual(["O'Neil"]);
  });

  it('reads a score with a trailing minus as negative', async () => {
    expect(await readLineups('Ada,Bo,Winner', '50,40,Ada', '50-,40,Bo')).toContain(
      'Ada -50, Bo 40 won',
    );
  });
});

import { describe, expect, it } from 'vitest';

import { type ColumnMeaning, setColumnMeaning } from '../../../src/transfer/spreadsheet';
import { listNoticeSubjects } from '../support';
import { guessSheet, importSheet } from './harness';

/** Tab-separated plays of Ra on one day. */
function buildLines(headers: string, ...rows: string[]) {
  return [`Date\tGame\t${headers}`, ...rows.map((row) => `2024-01-05\tRa\t${row}`)];
}

/** The mapping after the user sets the meaning of the column that follows the game. */
function chooseMeaning(lines: string[], meaning: ColumnMeaning) {
  const { grid, mapping } = guessSheet(lines);
  return setColumnMeaning(grid, mapping, 2, meaning);
}

function importRows(headers: string, ...rows: string[]) {
  return importLines(buildLines(headers, ...rows));
}

function importRowsAs(meaning: ColumnMeaning, headers: string, ...rows: string[]) {
  const lines = buildLines(headers, ...rows);
  return importLines(lines, chooseMeaning(lines, meaning));
}

async function importLines(lines: string[], answers = {}) {
  const { summaries, plan } = await importSheet(lines, answers);
  return {
    lineups: summaries.map((summary) => summary.replace('2024-01-05 Ra: ', '')),
    names: [...plan.sampleView.players.values()].map(({ name }) => name).sort(),
    joined: listNoticeSubjects(plan, 'comma-name'),
    ambiguous: listNoticeSubjects(plan, 'ambiguous-comma'),
  };
}

describe('a comma that the user says is inside a name', () => {
  it.each([
    ['Players\tWinner', 'Smith, Ada (50); Jones, Ben (40)\tSmith, Ada'],
    ['Players\tWinner', 'Smith,Ada 50 / Jones,Ben 40\tsmith, ada'],
    ['Players\tWinner', 'Smith, Ada: 50 and Jones, Ben: 40\tAda'],
    ['Players\tWinner', '"Smith, Ada (50)\nJones, Ben (40)"\tSmith'],
    ['Players\tScores\tWinner', 'Smith, Ada & Jones, Ben\t50, 40\tAda Smith'],
  ])('under %j, reads two players from %j', async (headers, row) => {
    expect(await importRowsAs('surnameFirstList', headers, row)).toMatchObject({
      lineups: ['Smith, Ada 50 won, Jones, Ben 40'],
      names: ['Jones, Ben', 'Smith, Ada'],
      ambiguous: [],
    });
  });

  it('lists each such name once', async () => {
    const { joined } = await importRowsAs(
      'surnameFirstList',
      'Players',
      'Smith, Ada; Ben',
      'Cy; Smith, Ada',
    );
    expect(joined).toEqual(['Row 2, Players: "Smith, Ada"']);
  });

  it('knows the name in rows that have no other separator', async () => {
    const { names } = await importRowsAs(
      'surnameFirstList',
      'Players',
      'Smith, Ada',
      'Ben, Smith, Ada',
      'Smith, Ada; Ben',
    );
    expect(names).toEqual(['Ben', 'Smith, Ada']);
  });

  it('pairs up a list that has only commas', async () => {
    const { names } = await importRowsAs(
      'surnameFirstList',
      'Players\tWinner',
      'Smith, Ada, Jones, Ben, Lee, Cy\tSmith, Ada',
      'Jones, Ben, Smith, Ada\tJones, Ben',
    );
    expect(names).toEqual(['Jones, Ben', 'Lee, Cy', 'Smith, Ada']);
  });

  it('reads a row for each player', async () => {
    const { lineups } = await importRowsAs(
      'player',
      'Player\tScore\tWon',
      'Smith, Ada\t50\tyes',
      'Jones, Ben\t40\tno',
    );
    expect(lineups).toEqual(['Smith, Ada 50 won, Jones, Ben 40']);
  });

  it('adds only the new play when an older one was read the other way', async () => {
    const { library } = await importSheet(buildLines('Players', 'Smith, Ada'));
    const lines = buildLines('Players', 'Smith, Ada', 'Smith, Ada; Jones, Ben');
    const { plays } = await importSheet(lines, chooseMeaning(lines, 'surnameFirstList'), library);
    expect(plays).toHaveLength(2);
  });
});

describe('a comma that the sheet shows to be inside a name', () => {
  it.each([
    ['Player 1\tScore 1\tPlayer 2\tScore 2\tWinner', 'Smith, Ada\t50\tJones, Ben\t40\tSmith, Ada'],
    ['Player A\tPlayer B\tScore\tWinner', 'Smith, Ada\tJones, Ben\t50-40\tSmith, Ada'],
  ])('under %j, reads two players from %j', async (headers, row) => {
    expect(await importRows(headers, row)).toMatchObject({
      lineups: ['Smith, Ada 50 won, Jones, Ben 40'],
      names: ['Jones, Ben', 'Smith, Ada'],
      ambiguous: [],
    });
  });

  it('tells apart two players with one surname, and marks both in a tie', async () => {
    const row = 'Smith, Ada; Smith, Bo; Lee, Cy\tSmith, Bo; Lee, Cy';
    const { lineups } = await importRows('Players\tWinner', row);
    expect(lineups).toEqual(['Smith, Ada, Smith, Bo won, Lee, Cy won']);
  });

  it('separates two players once the user says that the column is a plain list', async () => {
    const { names } = await importRowsAs('playerList', 'Player 1\tPlayer 2', 'Ana, Ben\tCy');
    expect(names).toEqual(['Ana', 'Ben', 'Cy']);
  });
});

describe('a comma that may be inside a name', () => {
  it.each([
    ['Players', 'Smith, Ada; Jones, Ben'],
    ['Players', 'Smith, Ada & Jones, Ben'],
    ['Players', 'Smith, Ada; Ben'],
    ['Players A\tPlayers B', 'Smith, Ada\tJones, Ben'],
    ['Player\tScore\tWon', 'Smith, Ada\t50\tyes'],
    ['Players\tWinner', 'Smith, Ada, Jones, Ben\tSmith, Ada'],
    ['Players\tWinner', 'Smith, Ada, Ben\tSmith, Ada'],
    ['Players\tWinner', 'Smith, Ada and Ben\tSmith, Ada'],
    ['Players', 'Smith, Ada vs Jones, Ben'],
    ['Winner\tLoser', 'Smith, Ada\tJones, Ben'],
    ['Opponent\tResult', 'Smith, Ada\tWon'],
    ['Winner', 'Smith, Ada'],
  ])('under %j, splits %j and says so', async (headers, row) => {
    const { names, ambiguous } = await importRows(headers, row);
    expect(names).toContain('Smith');
    expect(ambiguous[0]).toMatch(/^Row 2, [\w ]+: "Smith, Ada"$/);
  });
});

describe('a comma between two players', () => {
  it.each([
    ['one wins', ['Ana, Ben\tAna']],
    ['both win', ['Ana, Ben\tAna, Ben', 'Ana, Ben, Cy\tAna, Ben, Cy']],
    ['they tie once', ['Ana, Ben, Cy\tAna, Ben', 'Ana, Ben, Cy\tBen']],
    ['the list ends with "and"', ['Ana, Ben and Cy\tCy']],
    ['other rows have semicolons', ['Ana; Cy\tCy', 'Ana, Ben; Cy\tCy']],
    ['they once form a team', ['Ana, Ben\tAna', 'Ana, Ben\tBen', 'Ana, Ben / Cy\tAna, Ben']],
    ['partners change', ['Ana, Ben, Cy, Di\tAna, Ben', 'Ana, Cy, Ben, Di\tBen, Di']],
    ['each has a score', ['Ana (5), Ben (4); Cy (3), Di (2)\tAna']],
  ])('separates them without a notice if %s', async (_, rows) => {
    expect(await importRows('Players\tWinner', ...rows)).toMatchObject({
      names: expect.arrayContaining(['Ana', 'Ben']) as unknown,
      joined: [],
      ambiguous: [],
    });
  });

  it.each([
    ['Ana, Ben; Cy, Di', 'Ana won, Ben won, Cy, Di'],
    ['Ana, Ben, Cy, Di, Ed, Flo', 'Ana won, Ben won, Cy, Di, Ed, Flo'],
  ])('separates the fixed partners %j', async (players, expectedLineup) => {
    const rows = [`${players}\tAna, Ben`, `${players}\tCy, Di`];
    const { lineups } = await importRows('Players\tWinner', ...rows);
    expect(lineups[0]).toBe(expectedLineup);
  });

  it('keeps the duels of one day apart under a singular header', async () => {
    const { lineups } = await importRows('Player', 'Ana, Ben', 'Ana, Cy', 'Ben, Cy');
    expect(lineups).toEqual(['Ana, Ben', 'Ana, Cy', 'Ben, Cy']);
  });

  it('separates the players of a team column', async () => {
    const rows = ['Ana, Ben\tCy, Di\tAna, Ben', 'Ana, Ben\tCy, Di\tCy, Di'];
    expect(await importRows('Team 1\tTeam 2\tWinner', ...rows)).toMatchObject({
      names: ['Ana', 'Ben', 'Cy', 'Di'],
      ambiguous: [],
    });
  });
});

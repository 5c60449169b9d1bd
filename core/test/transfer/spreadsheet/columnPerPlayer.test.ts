import { describe, expect, it } from 'vitest';

import { importSheet } from './harness';

describe('a column for each player', () => {
  it('reads places, where place 1 wins and blank is absent', async () => {
    const { summaries } = await importSheet([
      'Game,Date,Ada,Bo,Cy',
      'Ra,2024-01-05,2,1,',
      'Azul,2024-01-06,1st,3rd,1st',
    ]);
    expect(summaries).toEqual([
      '2024-01-05 Ra: Ada #2, Bo #1 won',
      '2024-01-06 Azul: Ada #1 won, Bo #3, Cy #1 won',
    ]);
  });

  it('reads an f after a place as a first time', async () => {
    const { plays } = await importSheet(['Game,Date,Ada,Bo', 'Ra,2024-01-05,2f,1']);
    expect(plays[0]?.participants).toMatchObject([{ firstPlay: true }, { firstPlay: false }]);
  });

  it.each([
    ['1', '0'],
    ['W', 'L'],
    ['1.0', '0.0'],
    ['TRUE', 'FALSE'],
  ])('reads %s and %s as won and lost', async (won, lost) => {
    const { summaries } = await importSheet(['Date,Game,Ada,Bo', `2024-01-05,Ra,${lost},${won}`]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada, Bo won']);
  });

  it('reads scores under German headers, with semicolons and decimal commas', async () => {
    const { summaries } = await importSheet([
      'Nr.;Datum;Spiel;Max;Jörg;Sieger',
      '1;24.12.2023;Cascadia;64,5;71;Jörg',
    ]);
    expect(summaries).toEqual(['2023-12-24 Cascadia: Max 64.5, Jörg 71 won']);
  });

  it('keeps the named winner even if another score is higher', async () => {
    const { summaries } = await importSheet(['Date,Game,Ada,Bo,Winner', '2024-01-05,Ra,30,40,Ada']);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30 won, Bo 40']);
  });

  it('reads checkboxes beside a winner column as attendance', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Ada,Bo,Cy,Winner',
      '2024-01-05,Ra,TRUE,FALSE,TRUE,Cy',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada, Cy won']);
  });

  it('reads a W among attendance marks as the winner', async () => {
    const { summaries } = await importSheet(['Date,Game,Ada,Bo,Cy', '2024-01-05,Ra,x,W,']);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada, Bo won']);
  });

  it('reads words under the names of winners as their roles', async () => {
    const { plays } = await importSheet([
      'Date,Game,Ada,Bo,Winner',
      '2024-01-05,Root,Cats,Birds,Ada',
      '2024-01-06,Root,Otters,Cats,Bo',
    ]);
    expect(plays[0]?.participants).toMatchObject([
      { role: 'Cats', isWinner: true },
      { role: 'Birds' },
    ]);
  });

  it('reads several columns for each named player', async () => {
    const { summaries, plays } = await importSheet([
      "Date,Game,Ada's faction,Ada's score,Bo's faction,Bo's score,Winner",
      '2024-01-05,Root,Cats,30,Birds,22,Ada',
    ]);
    expect(summaries).toEqual(['2024-01-05 Root: Ada 30 won, Bo 22']);
    expect(plays[0]?.participants).toMatchObject([{ role: 'Cats' }, { role: 'Birds' }]);
  });

  it('reads names that are merged above repeated headers', async () => {
    const { summaries } = await importSheet([
      ',,Ada,,Bo,',
      'Date,Game,Score,Place,Score,Place',
      '2024-01-05,Ra,30,2,41,1',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30 #2, Bo 41 #1 won']);
  });

  it('reads names in a second header row', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Scores,,Winner',
      ',,Ada,Bo,',
      '2024-01-05,Ra,30,41,Bo',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30, Bo 41 won']);
  });

  it('takes no count, rating or total for a player', async () => {
    const { summaries } = await importSheet([
      'Date,Game,# Players,Ada,Bo,Total,Average score,Rating (1-10),Winner',
      '2024-01-05,Ra,2,30,41,71,35.5,8,Bo',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30, Bo 41 won']);
  });

  it('tells the columns by their cells when the language is unknown', async () => {
    const { summaries } = await importSheet([
      '日付,ゲーム,時間,太郎,花子,健',
      '2024/01/05,カタン,75,1,3,2',
      '2024/01/06,アズール,40,,1,2',
    ]);
    expect(summaries).toEqual([
      '2024-01-05 カタン: 太郎 #1 won, 花子 #3, 健 #2',
      '2024-01-06 アズール: 花子 #1 won, 健 #2',
    ]);
  });

  it('keeps the seat of an unreadable cell, and lists the cell', async () => {
    const { summaries, plan } = await importSheet(['Game,Date,Ada,Bo,Cy', 'Ra,2024-01-05,1,3?!,2']);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada #1 won, Bo, Cy #2']);
    expect(plan.notices).toContainEqual({ kind: 'unreadable-cell', subject: 'Row 2, Bo: "3?!"' });
  });

  it('reads NA as absent in a sheet that has no blanks', async () => {
    const { summaries } = await importSheet(['Game,Date,Ada,Bo,Cy', 'Ra,2024-01-05,1,NA,2']);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada #1 won, Cy #2']);
  });

  it('counts a marked co-op play with no winner as a loss', async () => {
    const { plays } = await importSheet([
      'Date,Game,Co-op,Ada,Bo',
      '2024-01-05,Hanabi,x,0,0',
      '2024-01-06,Ra,,1,0',
    ]);
    expect(plays[0]).toMatchObject({ coopResult: 'loss', resultIgnored: false });
  });
});

import { describe, expect, it } from 'vitest';

import { importSheet } from './harness';

describe('a row for each player', () => {
  it('groups rows by id, even when they are sorted by player', async () => {
    const { summaries } = await importSheet([
      'play_id,date,game,player,rank',
      '1,2024-01-05,Ra,Ada,1',
      '2,2024-01-05,Ra,Ada,2',
      '1,2024-01-05,Ra,Bo,2',
      '2,2024-01-05,Ra,Bo,1',
    ]);
    expect(summaries).toEqual([
      '2024-01-05 Ra: Ada #1 won, Bo #2',
      '2024-01-05 Ra: Ada #2, Bo #1 won',
    ]);
  });

  it('starts a rematch when a player recurs on the same date and game', async () => {
    const { summaries } = await importSheet([
      'Datum,Spel,Naam,Punten,Gewonnen',
      '2024-01-05,Ra,Ada,30,ja',
      '2024-01-05,Ra,Bo,20,nee',
      '2024-01-05,Ra,Ada,10,nee',
      '2024-01-05,Ra,Bo,25,ja',
    ]);
    expect(summaries).toEqual([
      '2024-01-05 Ra: Ada 30 won, Bo 20',
      '2024-01-05 Ra: Ada 10, Bo 25 won',
    ]);
  });

  it('continues a play below merged date and game cells', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Player,Score,Winner',
      '2024-01-05,Ra,Ada,30,Bo',
      ',,Bo,41,',
      '2024-01-06,Azul,Cy,50,Cy',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30, Bo 41 won', '2024-01-06 Azul: Cy 50 won']);
  });

  it('tells the columns by their cells when the language is unknown', async () => {
    const { summaries } = await importSheet([
      'Tarih;Oyun;Oyuncu;Sıra',
      '15.01.2024;Ra;Ali;2',
      '15.01.2024;Ra;Can;1',
    ]);
    expect(summaries).toEqual(['2024-01-15 Ra: Ali #2, Can #1 won']);
  });

  it('reads columns that add up to the total as a score sheet', async () => {
    const { plays } = await importSheet(
      [
        'Game,Date,Name,Birds,Bonus points,Total',
        '1,2024-01-05,Ada,40,5,45',
        '1,2024-01-05,Bo,38,,38',
      ],
      { gameName: 'Wingspan', winnerRule: 'highest' },
    );
    expect(plays).toMatchObject([
      {
        participants: [{ score: '45', isWinner: true }, { score: '38' }],
        scoreSheet: [
          { label: 'Birds', scores: ['40', '38'] },
          { label: 'Bonus points', scores: ['5', null] },
        ],
      },
    ]);
  });

  it("keeps an unknown column in the notes, under each player's name", async () => {
    const { plays } = await importSheet([
      'Date,Game,Player,Place,Elo',
      '2024-01-05,Go,Ada,1,1510',
      '2024-01-05,Go,Bo,2,1490',
    ]);
    expect(plays[0]?.notes).toBe('Elo: Ada 1510, Bo 1490');
  });
});

import { describe, expect, it } from 'vitest';

import { importSheet } from './harness';

describe('numbered player columns', () => {
  it("reads each player's group of columns", async () => {
    const { plays } = await importSheet([
      'game,date,player 1 name,player 1 color,player 1 start position,player 1 score,player 1 win,player 2 name,player 2 new,player 2 score',
      'Ra,2024-01-05,Ada,Red,1,30,1,Anonymous player,1,-3',
    ]);
    expect(plays[0]?.participants).toMatchObject([
      { role: 'Red', startPlayer: true, score: '30', isWinner: true },
      { playerId: null, firstPlay: true, score: '-3', isWinner: false },
    ]);
  });

  it('matches scores to players by number, wherever the columns are', async () => {
    const { summaries } = await importSheet([
      'Fecha,Juego,Jugador1,Jugador2,Jugador3,Puntos1,Puntos2,Puntos3,Ganador',
      '2024-01-05,Ra,Ana,Beto,,30,41,0,Beto',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ana 30, Beto 41 won']);
  });

  it('reads places with a score after each, and a tie in one cell', async () => {
    const { summaries } = await importSheet([
      'Date,Game,1st place,Score,2nd place,Score,3rd place,Score',
      '2024-01-05,Ra,Ada & Bo,41,,,Cy,12',
      '2024-01-06,Ra,Cy,20,Bo,9,,',
    ]);
    expect(summaries).toEqual([
      '2024-01-05 Ra: Ada 41 #1 won, Bo 41 #1 won, Cy 12 #3',
      '2024-01-06 Ra: Cy 20 #1 won, Bo 9 #2',
    ]);
  });

  it('reads a winner and a loser with their scores', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Loser,Winner,Winning score,Losing score',
      '2024-01-05,Cribbage,Bo,Ada,121,98',
    ]);
    expect(summaries).toEqual(['2024-01-05 Cribbage: Bo 98 #2, Ada 121 #1 won']);
  });

  it.each(['2', 'Player 2'])('reads the winner %s as a seat', async (winner) => {
    const { summaries } = await importSheet([
      'Date,Game,Player 1,Player 2,Winner',
      `2024-01-05,Ra,Ada,Bo,${winner}`,
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada, Bo won']);
  });

  it('seats a winner whom the numbered columns leave out', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Winner,Player 2,Player 3',
      '2024-01-05,Ra,Ada,Bo,Cy',
      '2024-01-06,Ra,Bo,Ada,',
    ]);
    expect(summaries[0]).toBe('2024-01-05 Ra: Ada #1 won, Bo, Cy');
  });

  it('takes unknown columns that share their names for players', async () => {
    const { summaries } = await importSheet(
      ['Date,White,Black,Result', '2024-01-05,Ada,Bo,0-1', '2024-01-06,Bo,Ada,0-1'],
      { gameName: 'Chess', winnerRule: 'highest' },
    );
    expect(summaries[0]).toBe('2024-01-05 Chess: Ada 0, Bo 1 won');
  });

  it('splits one score line between the players', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Player A,Player B,Score,Winner',
      '2024-01-05,Klask,Ada,Bo,6-4,Ada',
    ]);
    expect(summaries).toEqual(['2024-01-05 Klask: Ada 6 won, Bo 4']);
  });
});

describe('players in one cell', () => {
  async function importPlayers(players: string, winner: string) {
    return importSheet(['Date\tGame\tPlayers\tWinner', `2024-01-05\tRa\t${players}\t${winner}`]);
  }

  it.each([
    'Ada (64,5), Bo (-3)',
    'Ada: 64.5; Bo: -3',
    'Ada 64,5 / Bo -3',
    'Ada (64.5 pts) and Bo (-3 pts)',
  ])('reads the scores in %s', async (players) => {
    const { summaries } = await importPlayers(players, 'ada');
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 64.5 won, Bo -3']);
  });

  it('keeps a number that is part of a name', async () => {
    const { summaries } = await importPlayers('Sam, Sam 2', 'Sam 2');
    expect(summaries).toEqual(['2024-01-05 Ra: Sam, Sam 2 won']);
  });

  it('marks one seat for each name under Winner', async () => {
    const { summaries } = await importPlayers('Guest, Guest, Guest, Ada', 'Guest, Guest');
    expect(summaries).toEqual(['2024-01-05 Ra: guest won, guest won, guest, Ada']);
  });

  it('lists a winner who did not play', async () => {
    const { plan } = await importPlayers('Ada, Bo', 'Cy');
    expect(plan.notices).toContainEqual({ kind: 'unknown-winner', subject: 'Row 2, Winner: "Cy"' });
  });

  it('reads a draw between two players as two winners', async () => {
    const { summaries } = await importPlayers('Ada, Bo', 'Draw');
    expect(summaries).toEqual(['2024-01-05 Ra: Ada won, Bo won']);
  });

  it('reads a tie among more players from their scores', async () => {
    const { summaries } = await importPlayers('Ada (9), Bo (4), Cy (9)', 'Tie');
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 9 won, Bo 4, Cy 9 won']);
  });

  it('seats only the winner if no other player is named', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Players,Winner,Score',
      '2024-01-05,Ra,4,Ada,30',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 30 won']);
  });

  it('reads everyone, or the game, as the winner of a co-op play', async () => {
    const { plays } = await importSheet([
      'Date;Jeu;Joueurs;Gagnant',
      '5 janv. 2024;Pandémie;Zoé et Luc;Tous',
      '6 janv. 2024;Pandémie;Zoé et Luc;Le jeu',
    ]);
    expect(plays).toMatchObject([{ coopResult: 'win' }, { coopResult: 'loss' }]);
  });

  it('pairs a list of scores with the list of players', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Players,Winner,Scores',
      '2024-01-05,Ra,"Ada, Bo, Cy",Cy,"12, 7, 30"',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada 12, Bo 7, Cy 30 won']);
  });

  it('gives a single score to the winner', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Players,Winner,Score',
      '2024-01-05,Ra,"Ada, Bo",Bo,30',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada, Bo 30 won']);
  });

  it('adds the winner to a list of the other players', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Winner,Other players',
      '2024-01-05,Ra,Ada,"Bo, Cy"',
    ]);
    expect(summaries).toEqual(['2024-01-05 Ra: Ada #1 won, Bo, Cy']);
  });

  it('reads teams, and a team as the winner', async () => {
    const { summaries, plays } = await importSheet([
      'Date,Game,Team 1,Team 2,Winner',
      '2024-01-05,Tichu,Ada & Bo,Cy & Di,Team 2',
    ]);
    expect(summaries).toEqual(['2024-01-05 Tichu: Ada, Bo, Cy won, Di won']);
    expect(plays[0]?.participants[0]?.team).toBe('Team 1');
  });

  it("reads a form's questions as headers, and its date instead of its timestamp", async () => {
    const { summaries } = await importSheet([
      'Timestamp,What did you play?,Date played,Who played?,Who won?',
      '1/20/2024 9:15:00,Ra,1/19/2024,Ada;Bo,Bo',
    ]);
    expect(summaries).toEqual(['2024-01-19 Ra: Ada, Bo won']);
  });
});

describe('a log that does not name its author', () => {
  it('gives solo results to Me', async () => {
    const { summaries } = await importSheet([
      'Date,Game,Result,Score',
      '2024-01-05,Friday,Win,54',
      '2024-01-06,Friday,Loss,12',
    ]);
    expect(summaries).toEqual(['2024-01-05 Friday: Me 54 won', '2024-01-06 Friday: Me 12']);
  });

  it("reads the author's loss as the opponent's win", async () => {
    const { summaries } = await importSheet([
      'Date,Game,Opponent,My score,Opponent score,W/L',
      '2024-01-05,Jaipur,Bo,61,70,L',
    ]);
    expect(summaries).toEqual(['2024-01-05 Jaipur: Me 61, Bo 70 won']);
  });
});

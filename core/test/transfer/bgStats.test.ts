import { describe, expect, test } from 'vitest';

import { createTestId } from '../support';
import { buildBgStatsFile, importIntoEmptyLibrary, listNames, listNoticeSubjects } from './support';

async function importPlay(play: object, file = {}) {
  const { view } = await importIntoEmptyLibrary(buildBgStatsFile({ plays: [play], ...file }));
  return view.plays[0]!;
}

async function importGames(games: object[], plays: object[] = []) {
  const { view } = await importIntoEmptyLibrary(buildBgStatsFile({ games, plays }));
  const expansions = [...view.stored.expansions.values()].map(
    ({ gameId, name }) => `${view.getGame(gameId).name} > ${name}`,
  );
  return { games: [...view.games.values()], expansions };
}

function buildCopy(metaData: object, statuses: object = { statusOwned: 1 }) {
  return { ...statuses, metaData: JSON.stringify(metaData) };
}

describe('plays', () => {
  test('the fields of a play are kept', async () => {
    const play = {
      durationMin: 45,
      locationRefId: 1,
      board: 'Grey／Solo',
      ignored: 1,
      comments: 'Close',
      rounds: 5,
    };
    expect(await importPlay(play)).toMatchObject({
      playedAt: '2023-05-06T20:15:00.000Z',
      durationMin: 45,
      location: 'Kitchen',
      variant: 'Grey, Solo',
      resultIgnored: true,
      notes: 'Close\nRounds: 5',
    });
  });

  test('the fields of a participant are kept', async () => {
    const playerScores = [
      {
        playerRefId: 1,
        score: '62+18+',
        winner: 1,
        newPlayer: true,
        startPlayer: true,
        rank: 1,
        role: 'Red／Mayor',
        team: '0',
      },
    ];
    expect((await importPlay({ usesTeams: true, playerScores })).participants).toMatchObject([
      {
        score: '80',
        isWinner: true,
        firstPlay: true,
        startPlayer: true,
        place: 1,
        role: 'Red, Mayor',
        team: 'Team 1',
      },
    ]);
  });

  test('a team is ignored unless the play uses teams', async () => {
    const play = await importPlay({ playerScores: [{ playerRefId: 1, team: '0' }] });
    expect(play.participants[0]?.team).toBeNull();
  });

  test.each([
    [0, 'lowest'],
    [1, 'highest'],
    [3, 'none'],
    [5, 'coop'],
    [9, 'highest'],
  ])('scoringSetting %i in a lowest-wins game is mode %s', async (scoringSetting, expectedMode) => {
    const play = { scoringSetting, playerScores: [{ playerRefId: 1, winner: true }] };
    const games = [{ name: 'Golf', highestWins: false }];
    expect((await importPlay(play, { games })).scoringMode).toBe(expectedMode);
  });

  test('a co-op play with mixed winners has no scoring mode', async () => {
    expect((await importPlay({ scoringSetting: 4 })).scoringMode).toBe('none');
  });

  test('anonymous players and bots are guests', async () => {
    const players = [
      { name: 'Anonym', isAnonymous: true },
      { name: 'Automa', metaData: '{"isNpc":1}' },
    ];
    const { participants } = await importPlay({}, { players });
    expect(participants.map(({ playerId }) => playerId)).toEqual([null, null]);
  });

  test('an unreadable play is listed and the rest are imported', async () => {
    const file = buildBgStatsFile({ plays: [{ playerScores: 'none' }, {}] });
    const { view, plan } = await importIntoEmptyLibrary(file);
    expect(view.plays).toHaveLength(1);
    expect(listNoticeSubjects(plan, 'unreadable-row')).toEqual(['Play 1']);
  });

  test('photos and challenges are counted as left behind', async () => {
    const file = buildBgStatsFile({
      plays: [{ playImages: '[{},{}]' }],
      extra: { challenges: [{}] },
    });
    const { plan } = await importIntoEmptyLibrary(file);
    expect(listNoticeSubjects(plan, 'left-behind')).toEqual(['Photos: 2, Challenges: 1']);
  });
});

describe('score sheets', () => {
  const rows = [
    { label: 'Tiles', scores: { b: '9', a: '10+2' } },
    { label: 'Unused' },
    { label: 'Floor', negative: true, scores: { a: '1+2' } },
  ];
  const play = {
    scoresheet: JSON.stringify({ groups: [{ rows }] }),
    playerScores: [
      { playerRefId: 1, metaData: '{"scoreUuid":"a"}' },
      { playerRefId: 2, metaData: '{"scoreUuid":"b"}' },
    ],
  };

  test('filled rows are kept in participant order, negative rows negated', async () => {
    expect((await importPlay(play)).scoreSheet).toEqual([
      { label: 'Tiles', scores: ['12', '9'] },
      { label: 'Floor', scores: ['-3', null] },
    ]);
  });

  test('a column key that names an Object property has no cells', async () => {
    const playerScores = [{ playerRefId: 1, metaData: '{"scoreUuid":"constructor"}' }];
    expect((await importPlay({ ...play, playerScores })).scoreSheet).toBeNull();
  });

  test('the game takes the row labels', async () => {
    const { games } = await importGames([{ name: 'Azul' }], [play]);
    expect(games[0]?.scoreSheetRows).toEqual(['Tiles', 'Floor']);
  });
});

describe('players', () => {
  test('two players with one name stay apart, the second numbered', async () => {
    const file = buildBgStatsFile({ players: [{ name: 'Ada' }, { name: ' ada ' }] });
    const { view } = await importIntoEmptyLibrary(file);
    expect(listNames(view.players)).toEqual(['Ada', 'ada 2']);
  });

  test('a placeholder uuid does not make two players one', async () => {
    const players = [
      { name: 'Ada', uuid: '...' },
      { name: 'Bo', uuid: '...' },
    ];
    const { view } = await importIntoEmptyLibrary(buildBgStatsFile({ players }));
    expect(listNames(view.players)).toEqual(['Ada', 'Bo']);
  });
});

describe('games', () => {
  test('the owned copy gives the status, date and price', async () => {
    const copies = [
      buildCopy({}, { statusPrevOwned: true }),
      buildCopy({ AcquisitionDate: '2022-04-25', PricePaid: '30.50' }),
    ];
    expect((await importGames([{ name: 'Azul', copies }])).games).toMatchObject([
      { status: 'owned', acquiredOn: '2022-04-25', pricePaid: '30.5' },
    ]);
  });

  test('a price in a second currency goes to the notes', async () => {
    const { games } = await importGames(
      ['PLN', 'GBP', 'GBP'].map((PricePaidCurrency, index) => ({
        name: `Game ${index}`,
        copies: [buildCopy({ PricePaid: '99', PricePaidCurrency })],
      })),
    );
    expect(games[0]).toMatchObject({ pricePaid: null, notes: 'Price paid: 99 PLN' });
  });

  test('a maximum below the minimum is dropped', async () => {
    const { games } = await importGames([{ name: 'Azul', minPlayerCount: 4, maxPlayerCount: 2 }]);
    expect(games).toMatchObject([{ minPlayers: 4, maxPlayers: null }]);
  });

  test("a cover address is kept only on BoardGameGeek's image host", async () => {
    const { games } = await importGames([
      { name: 'Azul', urlThumb: 'https://cf.geekdo-images.com/a.jpg' },
      { name: 'Hive', urlThumb: 'https://cf.geekdo-images.com.example/a.jpg' },
    ]);
    expect(games.map(({ coverUrl }) => coverUrl)).toEqual([
      'https://cf.geekdo-images.com/a.jpg',
      null,
    ]);
  });
});

describe('expansions', () => {
  test('one that plays of two games use gets a record for each', async () => {
    const { expansions } = await importGames(
      [{ name: 'Azul' }, { name: 'Hive' }, { name: 'Promo', isExpansion: 1 }],
      [1, 2].map((gameRefId) => ({ gameRefId, expansionPlays: [{ gameRefId: 3 }] })),
    );
    expect(expansions).toEqual(['Azul > Promo', 'Hive > Promo']);
  });

  test("one in a game's own list belongs to that game", async () => {
    const uuid = createTestId('promo');
    const { expansions } = await importGames([
      { name: 'Azul', metaData: JSON.stringify({ GameAddedExpansions: [uuid.toUpperCase()] }) },
      { name: 'Promo', uuid, isExpansion: 1 },
    ]);
    expect(expansions).toEqual(['Azul > Promo']);
  });

  test('otherwise it belongs to the longest game name that starts its own', async () => {
    const { expansions } = await importGames([
      { name: '7 Wonders' },
      { name: '7 Wonders Duel' },
      { name: '7 Wonders Duel: Agora', isExpansion: 1 },
    ]);
    expect(expansions).toEqual(['7 Wonders Duel > 7 Wonders Duel: Agora']);
  });

  test.each([
    ['has no base game', { name: 'Azulejo', isExpansion: 1 }, []],
    ['is also a base game', { name: 'Azul: Duel', isExpansion: 1, isBaseGame: 1 }, []],
    ['is played on its own', { name: 'Azul: Duel', isExpansion: 1 }, [{ gameRefId: 2 }]],
  ])('one that %s is a game', async (_, expansion, plays) => {
    expect(await importGames([{ name: 'Azul' }, expansion], plays)).toMatchObject({
      games: [{ name: 'Azul' }, { name: expansion.name }],
      expansions: [],
    });
  });

  test('a game that a play lists as an expansion is both', async () => {
    const games = [{ name: 'Dominion' }, { name: 'Intrigue' }];
    expect(await importGames(games, [{ expansionPlays: [{ gameRefId: 2 }] }])).toMatchObject({
      games,
      expansions: ['Dominion > Intrigue'],
    });
  });
});

test('a play with an unreadable time keeps its day', async () => {
  const file = buildBgStatsFile({ plays: [{ playDate: '2023-05-06 8:15:00 nachm.' }] });
  expect((await importIntoEmptyLibrary(file)).view.plays).toMatchObject([
    { playedAt: '2023-05-06T12:00:00.000Z' },
  ]);
});

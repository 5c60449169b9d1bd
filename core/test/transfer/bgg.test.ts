import { describe, expect, test } from 'vitest';

import { buildGame, openTestLibrary } from '../support';
import {
  buildBggCollectionFile,
  buildBggPlaysFile,
  importFiles,
  importIntoEmptyLibrary,
  listNames,
  listNoticeSubjects,
} from './support';

describe('plays', () => {
  test('character references are decoded', async () => {
    const file = buildBggPlaysFile([{ item: { name: 'Heaven &amp; Ale &#039;17' } }]);
    expect(listNames((await importIntoEmptyLibrary(file)).view.games)).toEqual([
      "Heaven & Ale '17",
    ]);
  });

  test.each(['incomplete', 'nowinstats'])(
    '%s means that the result is not counted',
    async (flag) => {
      const { view } = await importIntoEmptyLibrary(buildBggPlaysFile([{ [flag]: 1 }]));
      expect(view.plays[0]?.resultIgnored).toBe(true);
    },
  );

  test.each([
    [
      'a username is one player whatever the name',
      [{ username: 'bo1' }, { username: 'Bo1', name: 'Bo' }],
      ['Bo'],
    ],
    ['a username without a name is its own name', [{ username: 'bo1' }], ['bo1']],
    [
      'a bare name joins the only username with it',
      [{ name: 'bo' }, { username: 'bo1', name: 'Bo' }],
      ['Bo'],
    ],
    [
      'a bare name joins neither of two usernames with it',
      [{ username: 'bo1', name: 'Bo' }, { username: 'bo2', name: 'Bo' }, { name: 'Bo' }],
      ['Bo', 'Bo 2', 'Bo 3'],
    ],
  ])('%s', async (_, players, expectedNames) => {
    const file = buildBggPlaysFile(players.map((player) => ({ players: [player] })));
    expect(listNames((await importIntoEmptyLibrary(file)).view.players)).toEqual(expectedNames);
  });

  test.each([
    ['coop', { win: 1 }, { win: 1 }],
    ['lowest', { win: 1, score: 3 }, { score: 9 }],
    ['highest', { win: 1, score: 9 }, { score: 3 }],
    ['none', { win: 1 }, {}],
  ])('mode %s is inferred from the results', async (expectedMode, first, second) => {
    const players = [
      { name: 'Ada', ...first },
      { name: 'Bo', ...second },
    ];
    const { view } = await importIntoEmptyLibrary(buildBggPlaysFile([{ players }]));
    expect(view.plays[0]?.scoringMode).toBe(expectedMode);
  });

  test('a game that is already here gives its mode', async () => {
    const { library } = await openTestLibrary({
      games: [buildGame('Azul', { scoringMode: 'lowest' })],
    });
    const { view } = await importFiles(library, [buildBggPlaysFile([{}])]);
    expect(view.plays[0]?.scoringMode).toBe('lowest');
  });

  test('links listed in the comments are expansions, and a link in a sentence is not', async () => {
    const comments = 'Better than [thing=5]Hive[/thing]!\nPlayed with:\n-[thing=7]Mosaic[/thing]';
    const { view } = await importIntoEmptyLibrary(buildBggPlaysFile([{ comments }]));
    expect(view.getPlayExpansions(view.plays[0]!)).toMatchObject([{ name: 'Mosaic' }]);
  });

  test('the #bgstats tag is dropped from the comments', async () => {
    const { view } = await importIntoEmptyLibrary(
      buildBggPlaysFile([{ comments: 'Fun\n#bgstats' }]),
    );
    expect(view.plays[0]?.notes).toBe('Fun');
  });

  test('pages that overlap add each play once', async () => {
    const pages = [
      buildBggPlaysFile([{ id: 1 }, { id: 2 }]),
      buildBggPlaysFile([{ id: 2 }, { id: 3 }]),
    ];
    expect((await importIntoEmptyLibrary(...pages)).view.plays).toHaveLength(3);
  });

  test('the total is compared with all the pages together', async () => {
    const pages = [1, 2].map((id) => buildBggPlaysFile([{ id }], { username: 'ada', total: 5 }));
    const { plan } = await importIntoEmptyLibrary(...pages);
    expect(listNoticeSubjects(plan, 'missing-pages')).toEqual(['2 of 5 entries are here']);
  });

  test("a page without a username is reported as many people's plays", async () => {
    const { plan } = await importIntoEmptyLibrary(buildBggPlaysFile([{}], {}));
    expect(listNoticeSubjects(plan, 'many-owners')).toHaveLength(1);
  });
});

describe('collection', () => {
  test('the details of an item are kept, and its nested version is no game', async () => {
    const xml = `<stats minplayers="2" maxplayers="4" playingtime="45"><rating value="8"/></stats>
      <privateinfo pricepaid="25" acquisitiondate="2021-12-20"/>
      <version><item id="9"><name value="French edition"/></item></version>`;
    const file = buildBggCollectionFile([{ name: '011', id: 1, status: { own: 1 }, xml }]);
    expect([...(await importIntoEmptyLibrary(file)).view.games.values()]).toMatchObject([
      {
        name: '011',
        minPlayers: 2,
        maxPlayers: 4,
        playTimeMin: 45,
        pricePaid: '25',
        acquiredOn: '2021-12-20',
        notes: 'Rating: 8',
      },
    ]);
  });

  test.each([
    [[{ wishlist: 1 }, { own: 1 }], 'owned'],
    [[{ prevowned: 1, wishlist: 1 }], 'previously_owned'],
    [[{ preordered: 1 }], 'wishlist'],
    [[{}], 'not_owned'],
  ])(
    'played copies with statuses %j make one game that is %s',
    async (statuses, expectedStatus) => {
      const items = statuses.map((status) => ({
        name: 'Azul',
        id: 1,
        status,
        xml: '<numplays>2</numplays>',
      }));
      const { view } = await importIntoEmptyLibrary(buildBggCollectionFile(items));
      expect([...view.games.values()]).toMatchObject([{ status: expectedStatus }]);
    },
  );

  test('collection.csv is read by column name', async () => {
    const file = [
      'own,ObjectName,objectid,itemtype,numplays',
      '1,Azul,1,standalone,12',
      '1,Azul: Mosaic,2,expansion,0',
    ].join('\n');
    const { view } = await importIntoEmptyLibrary(file);
    expect([...view.games.values()]).toMatchObject([{ name: 'Azul', status: 'owned' }]);
    expect(listNames(view.stored.expansions)).toEqual(['Azul: Mosaic']);
  });

  test('an item labeled as a game matches the expansion that is already here', async () => {
    const { library } = await importIntoEmptyLibrary(
      'objectname,objectid,own,itemtype\nAzul,1,1,standalone\nAzul: Mosaic,2,1,expansion',
    );
    const file = buildBggCollectionFile([{ name: 'Azul: Mosaic', id: 2, status: { own: 1 } }]);
    expect(listNames((await importFiles(library, [file])).view.games)).toEqual(['Azul']);
  });

  test('an item with no status and no plays is skipped and listed', async () => {
    const file = buildBggCollectionFile([{ name: 'Azul', id: 1, status: { own: 0 } }]);
    const { view, plan } = await importIntoEmptyLibrary(file);
    expect(view.games.size).toBe(0);
    expect(listNoticeSubjects(plan, 'no-status')).toEqual(['Azul']);
  });

  test('a collection gives its status to a game that plays created', async () => {
    const { library } = await importIntoEmptyLibrary(
      buildBggPlaysFile([{ item: { objectid: 1 } }]),
    );
    const collection = buildBggCollectionFile([{ name: 'Azul', id: 1, status: { own: 1 } }]);
    const { view } = await importFiles(library, [collection]);
    expect([...view.games.values()]).toMatchObject([{ status: 'owned' }]);
  });

  test('plays give their mode to a game that a collection created', async () => {
    const collection = buildBggCollectionFile([{ name: 'Pandemic', id: 1, status: { own: 1 } }]);
    const { library } = await importIntoEmptyLibrary(collection);
    const players = [
      { name: 'Ada', win: 1 },
      { name: 'Bo', win: 1 },
    ];
    const { view } = await importFiles(library, [
      buildBggPlaysFile([{ item: { objectid: 1 }, players }]),
    ]);
    expect([...view.games.values()]).toMatchObject([{ scoringMode: 'coop' }]);
  });
});

test.each(['Total,,1,9', 'Yhteensä,,,9', 'All games,230815,2,9', 'Moyenne,115407,0.5,4.5'])(
  'the totals row "%s" of collection.csv is not a game',
  async (row) => {
    const { view } = await importIntoEmptyLibrary(
      `objectname,objectid,own,numplays\nAzul,230802,1,9\n${row}`,
    );
    expect(listNames(view.games)).toEqual(['Azul']);
  },
);

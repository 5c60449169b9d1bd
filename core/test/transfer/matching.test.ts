import { describe, expect, test } from 'vitest';

import {
  deleteGameWithPlays,
  deletePlay,
  listUnits,
  saveGame,
  savePlayer,
} from '../../src/library';
import { buildGame, buildPlayer, openTestLibrary } from '../support';
import {
  buildBggCollectionFile,
  buildBggPlaysFile,
  buildBgStatsFile,
  importFiles,
  importIntoEmptyLibrary,
  listNames,
} from './support';

describe.each([
  ['BG Stats', buildBgStatsFile({ plays: [{}, {}] })],
  ['BG Stats without play ids', buildBgStatsFile({ plays: [{ uuid: null }, { uuid: null }] })],
  ['BoardGameGeek', buildBggPlaysFile([{ quantity: 2 }])],
])('a file of two look-alike plays from %s', (_, file) => {
  test('adds both', async () => {
    expect((await importIntoEmptyLibrary(file)).view.plays).toHaveLength(2);
  });

  test('writes nothing the second time', async () => {
    const { library } = await importIntoEmptyLibrary(file);
    const { plan } = await importFiles(library, [file]);
    expect(plan).toMatchObject({ units: [], counts: { plays: { added: 0, unchanged: 2 } } });
  });

  test('creates identical records on two devices', async () => {
    const first = await importIntoEmptyLibrary(file);
    const second = await importIntoEmptyLibrary(file);
    expect(listUnits(second.view.stored)).toEqual(listUnits(first.view.stored));
  });

  test('dates every record 2000-01-01', async () => {
    const { plan } = await importIntoEmptyLibrary(file);
    const timestamps = new Set(plan.units.map(({ record }) => record.updatedAt));
    expect([...timestamps]).toEqual(['2000-01-01T00:00:00.000Z']);
  });
});

describe('plays', () => {
  async function importAndDeletePlay() {
    const file = buildBgStatsFile();
    const { library, view } = await importIntoEmptyLibrary(file);
    await library.transact((transaction) => deletePlay(transaction, view.plays[0]!.id));
    return { library, file };
  }

  test('a later export adds only its new plays', async () => {
    const { library } = await importIntoEmptyLibrary(buildBgStatsFile());
    const { plan } = await importFiles(library, [buildBgStatsFile({ plays: [{}, {}] })]);
    expect(plan.units.map(({ table }) => table)).toEqual(['plays']);
  });

  test('a play in both BG Stats and BoardGameGeek is imported once, from BG Stats', async () => {
    const files = [buildBggPlaysFile([{ id: 77 }]), buildBgStatsFile({ plays: [{ bggId: 77 }] })];
    const { view } = await importIntoEmptyLibrary(...files);
    expect(view.plays).toMatchObject([{ playedAt: '2023-05-06T20:15:00.000Z' }]);
  });

  test('a play posted to BoardGameGeek after its first import is not imported twice', async () => {
    const { library } = await importIntoEmptyLibrary(buildBgStatsFile());
    await importFiles(library, [buildBgStatsFile({ plays: [{ bggId: 77 }] })]);
    const { view } = await importFiles(library, [buildBggPlaysFile([{ id: 77 }])]);
    expect(view.plays).toHaveLength(1);
  });

  test('a play deleted here is counted and stays deleted', async () => {
    const { library, file } = await importAndDeletePlay();
    const { plan } = await importFiles(library, [file]);
    expect(plan).toMatchObject({ units: [], deletedPlayCount: 1 });
  });

  test('a deleted play returns as a local edit when the user asks', async () => {
    const { library, file } = await importAndDeletePlay();
    const { view } = await importFiles(library, [file], { shouldRestoreDeletedPlays: true });
    expect(view.plays).toMatchObject([{ updatedAt: '2024-07-01T00:00:00.000Z' }]);
  });
});

describe('games and players', () => {
  test('a name matches whatever its case and spacing', async () => {
    const { library } = await openTestLibrary({ games: [buildGame('SKY TEAM')] });
    const { view } = await importFiles(library, [
      buildBgStatsFile({ games: [{ name: ' Sky\u00a0 Team ' }] }),
    ]);
    expect(listNames(view.games)).toEqual(['SKY TEAM']);
  });

  test('a BoardGameGeek id matches under another name', async () => {
    const { library } = await importIntoEmptyLibrary(
      buildBgStatsFile({ games: [{ name: 'Flügelschlag', bggId: 9 }] }),
    );
    const { view } = await importFiles(library, [
      buildBggPlaysFile([{ item: { name: 'Wingspan', objectid: 9 } }]),
    ]);
    expect(listNames(view.games)).toEqual(['Flügelschlag']);
  });

  test('games with one name and different BoardGameGeek ids stay apart', async () => {
    const { library } = await importIntoEmptyLibrary(
      buildBggPlaysFile([{ item: { name: 'Dune', objectid: 1 } }]),
    );
    const { view } = await importFiles(library, [
      buildBggPlaysFile([{ id: 2, item: { name: 'Dune', objectid: 2 } }]),
    ]);
    expect(listNames(view.games)).toEqual(['Dune', 'Dune']);
  });

  test('a player who was matched by name and then renamed still matches', async () => {
    const ada = buildPlayer('Ada');
    const { library } = await openTestLibrary({ players: [ada] });
    await importFiles(library, [buildBgStatsFile()]);
    await library.transact((transaction) => savePlayer(transaction, { id: ada.id, name: 'Adele' }));
    const { view } = await importFiles(library, [buildBgStatsFile({ plays: [{}, {}] })]);
    expect(listNames(view.players)).toEqual(['Adele', 'Bo']);
  });

  test('a game and a player that a sheet matched by name still match after a rename', async () => {
    const [azul, ada] = [buildGame('Azul'), buildPlayer('Ada')];
    const sheet = 'Date,Game,Winner\n2024-01-05,Azul,Ada';
    const { library } = await openTestLibrary({ games: [azul], players: [ada] });
    await importFiles(library, [sheet]);
    await library.transact((transaction) => {
      saveGame(transaction, { id: azul.id, name: 'Azul (2017)' });
      savePlayer(transaction, { id: ada.id, name: 'Adele' });
    });
    const { view } = await importFiles(library, [`${sheet}\n2024-01-06,Azul,Ada`]);
    expect([...listNames(view.games), ...listNames(view.players)]).toEqual([
      'Azul (2017)',
      'Adele',
    ]);
  });

  test('a game that was deleted and added again by hand takes the new plays', async () => {
    const { library, view: firstView } = await importIntoEmptyLibrary(buildBgStatsFile());
    await library.transact((transaction) => {
      deleteGameWithPlays(transaction, firstView.plays[0]!.gameId);
      saveGame(transaction, buildGame('AZUL'));
    });
    const { view } = await importFiles(library, [buildBgStatsFile({ plays: [{}, {}] })]);
    expect(listNames(view.games)).toEqual(['AZUL']);
  });

  test('the name of a merged player matches the one who was kept', async () => {
    const robert = buildPlayer('Robert');
    const { library } = await openTestLibrary({
      players: [robert, buildPlayer('Bo', { mergedInto: robert.id })],
    });
    const { view } = await importFiles(library, [buildBggPlaysFile([{}])]);
    expect(view.getPlayerPlays(robert.id)).toHaveLength(1);
  });

  test('a matched record is dated 1 ms later, so an edit on another device still wins', async () => {
    const azul = buildGame('Azul', { updatedAt: '2021-01-01T00:00:00.000Z' });
    const { library } = await openTestLibrary({ games: [azul] });
    const { view } = await importFiles(library, [buildBgStatsFile()]);
    expect(view.getGame(azul.id).updatedAt).toBe('2021-01-01T00:00:00.001Z');
  });

  test('a second import does not refill what the user cleared', async () => {
    const file = buildBggCollectionFile([
      { name: 'Azul', id: 1, status: { own: 1 }, xml: '<comment>Sleeved</comment>' },
    ]);
    const { library, view } = await importIntoEmptyLibrary(file);
    const [id = ''] = view.games.keys();
    await library.transact((transaction) =>
      saveGame(transaction, { id, notes: null, status: 'not_owned' }),
    );
    expect((await importFiles(library, [file])).plan.units).toEqual([]);
  });
});

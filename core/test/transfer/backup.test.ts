import { describe, expect, test } from 'vitest';

import { clearLibrary, deleteExpansion, deletePlay, listUnits, saveGame } from '../../src/library';
import { MAX_FILE_BYTES, serializeBackup } from '../../src/transfer/backup';
import { buildExpansion, buildGame, buildPlay, buildPlayer, openTestLibrary } from '../support';
import {
  buildBggCollectionFile,
  buildBggPlaysFile,
  getRefusalReason,
  importFiles,
  importIntoEmptyLibrary,
  NOW_MS,
} from './support';

const azul = buildGame('Azul', { notes: 'A gift', pricePaid: '29.5' });
const mosaic = buildExpansion('Crystal Mosaic', azul);
const ada = buildPlayer('Ada', { isMe: true });
const mergedAda = buildPlayer('Ada L.', { mergedInto: ada.id });
const play = buildPlay(
  'play',
  azul,
  [{ playerId: mergedAda.id, score: '64.5', isWinner: true, role: 'Blue' }, { playerId: null }],
  { expansionIds: [mosaic.id], scoreSheet: [{ label: 'Rows', scores: ['64.5', null] }] },
);

async function openBackedUpLibrary() {
  const records = { games: [azul], expansions: [mosaic], players: [ada, mergedAda], plays: [play] };
  const { library } = await openTestLibrary(records);
  return { library, backup: serializeBackup(library.getView(), NOW_MS) };
}

describe('export', () => {
  test('export, delete all and import give the same library', async () => {
    const { library, backup } = await openBackedUpLibrary();
    const expectedUnits = listUnits(library.getState());
    await library.transact(clearLibrary);
    await importFiles(library, [backup]);
    expect(listUnits(library.getState())).toEqual(expectedUnits);
  });

  test('100,000 four-player plays take under four fifths of the file limit', async () => {
    const participants = ['Ada', 'Bo', 'Cleo', 'Dov'].map((name) => ({
      playerId: buildPlayer(name).id,
      score: '100',
    }));
    const plays = Array.from({ length: 100 }, (_, index) =>
      buildPlay(`play ${index}`, azul, participants),
    );
    const { library } = await openTestLibrary({ games: [azul], plays });
    const bytesPerPlay = serializeBackup(library.getView(), NOW_MS).length / plays.length;
    expect(bytesPerPlay * 100_000).toBeLessThan(MAX_FILE_BYTES * 0.8);
  });

  test('a deleted record that nothing refers to is left out', async () => {
    const { library } = await openBackedUpLibrary();
    await library.transact((transaction) => deletePlay(transaction, play.id));
    expect(JSON.parse(serializeBackup(library.getView(), NOW_MS)).plays).toEqual([]);
  });

  test('a deleted expansion that a play used is kept', async () => {
    const { library } = await openBackedUpLibrary();
    await library.transact((transaction) => deleteExpansion(transaction, mosaic.id));
    const { view } = await importIntoEmptyLibrary(serializeBackup(library.getView(), NOW_MS));
    expect(view.getPlayExpansions(play)).toMatchObject([
      { name: 'Crystal Mosaic', deletedAt: expect.any(String) },
    ]);
  });

  test('a play whose game and players have not synced yet can be restored', async () => {
    const { library } = await openTestLibrary({ plays: [play] });
    const { view } = await importIntoEmptyLibrary(serializeBackup(library.getView(), NOW_MS));
    expect(view.stored.plays.get(play.id)).toEqual(play);
  });
});

describe('restore', () => {
  test('an older record takes the version and times of the backup', async () => {
    const { backup } = await openBackedUpLibrary();
    const olderGame = { ...azul, notes: null, updatedAt: '2020-01-01T00:00:00.000Z' };
    const { library } = await openTestLibrary({ games: [olderGame] });
    const { view } = await importFiles(library, [backup]);
    expect(view.games.get(azul.id)).toEqual(azul);
  });

  test('a record that was imported from a poorer file takes the version of the backup', async () => {
    const plays = buildBggPlaysFile([{ item: { objectid: 1 } }]);
    const collection = buildBggCollectionFile([{ name: 'Azul', id: 1, status: { own: 1 } }]);
    const backup = serializeBackup((await importIntoEmptyLibrary(plays, collection)).view, NOW_MS);
    const { library } = await importIntoEmptyLibrary(plays);
    const { view } = await importFiles(library, [backup]);
    expect([...view.games.values()]).toMatchObject([{ status: 'owned' }]);
  });

  test('a newer edit stays', async () => {
    const { library, backup } = await openBackedUpLibrary();
    await library.transact((transaction) => saveGame(transaction, { id: azul.id, name: 'Azul 2' }));
    const { view } = await importFiles(library, [backup]);
    expect(view.getGame(azul.id).name).toBe('Azul 2');
  });

  test('a play deleted here returns as a local edit', async () => {
    const { library, backup } = await openBackedUpLibrary();
    await library.transact((transaction) => deletePlay(transaction, play.id));
    const { view } = await importFiles(library, [backup]);
    const updatedAt = new Date(NOW_MS).toISOString();
    expect(view.stored.plays.get(play.id)).toEqual({ ...play, updatedAt });
  });

  test('a second restore writes nothing', async () => {
    const { library, backup } = await openBackedUpLibrary();
    await library.transact((transaction) => deletePlay(transaction, play.id));
    await importFiles(library, [backup]);
    expect((await importFiles(library, [backup])).plan.units).toEqual([]);
  });

  test.each([
    ['another format', { format: 'other-app' }, /different app/],
    ['a newer version', { version: 2 }, /newer version/],
    ['no version', { version: null }, /no version number/],
    ['a missing list', { participants: undefined }, /list of participants is missing/],
    ['an invalid record', { games: [{ ...azul, name: '' }] }, /damaged: games.*name/],
    ['a play without its game', { games: [] }, /refers to games that are missing/],
    ['participants without their play', { plays: [] }, /a play that is missing/],
  ])('a backup with %s is refused with the cause', async (_, overrides, expectedReason) => {
    const { backup } = await openBackedUpLibrary();
    const damagedBackup = JSON.stringify({ ...JSON.parse(backup), ...overrides });
    expect(await getRefusalReason(damagedBackup)).toMatch(expectedReason);
  });
});

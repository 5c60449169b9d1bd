import { describe, expect, it } from 'vitest';

import { countDuplicates, findDuplicates, listMergeCandidates } from '../../src/library';
import { buildGame, buildPlay, buildPlayer, openTestLibrary, type TestRecords } from '../support';

async function listDuplicateNames(records: TestRecords) {
  const { library } = await openTestLibrary(records);
  const { players, games } = findDuplicates(library.getView());
  return [...players, ...games].map(({ survivor, duplicate }) => [survivor.name, duplicate.name]);
}

describe('duplicate games', () => {
  it.each([
    ['Orléans', 'orleans'],
    ["Tzolk'in", 'Tzolkin'],
    ['The Castles of Burgundy', 'Castles of Burgundy, The'],
    ['Tigris & Euphrates', 'Tigris and Euphrates'],
    ['Carcassonne', 'Carcasonne'],
    ['Wingspan', 'Wingpsan'],
  ])('pairs %s with %s', async (...names) => {
    const pairs = await listDuplicateNames({ games: names.map((name) => buildGame(name)) });
    expect(pairs).toHaveLength(1);
  });

  it.each([
    ['Pandemic Legacy: Season 1', 'Pandemic Legacy: Season 2'],
    ['Brass', 'Grass'],
    ['Azul', 'Azul: Summer Pavilion'],
    ['囲碁', '将棋'],
    ['???', '!!!'],
  ])('keeps %s apart from %s', async (...names) => {
    expect(await listDuplicateNames({ games: names.map((name) => buildGame(name)) })).toEqual([]);
  });

  it('keeps games with different BoardGameGeek ids apart', async () => {
    const games = [
      buildGame('Dune', { sourceIds: ['bgg:121'] }),
      buildGame('DUNE', { sourceIds: ['bgg:283355'] }),
    ];
    expect(await listDuplicateNames({ games })).toEqual([]);
  });

  it('proposes keeping the game with more plays', async () => {
    const played = buildGame('Splendour');
    const pairs = await listDuplicateNames({
      games: [buildGame('Splendor'), played],
      plays: [buildPlay('play', played, [{}])],
    });
    expect(pairs).toEqual([['Splendour', 'Splendor']]);
  });

  it('lists one pair for each extra copy, not every combination', async () => {
    const games = ['Azul', 'AZUL', 'azul', 'Azul!'].map((name) => buildGame(name));
    const { library } = await openTestLibrary({ games });
    expect(countDuplicates(library.getView())).toBe(3);
  });
});

describe('duplicate players', () => {
  it.each([
    ['Zoë', 'zoe'],
    ['Ada', 'Ada 2'],
    ['Ada', 'Ada Lovelace'],
    ['Ada L.', 'Ada Lovelace'],
    ['Matthew', 'Mathew'],
  ])('pairs %s with %s', async (...names) => {
    const pairs = await listDuplicateNames({ players: names.map((name) => buildPlayer(name)) });
    expect(pairs).toHaveLength(1);
  });

  it.each([[['Jon', 'Jan']], [['Player 1', 'Player 12']], [['Ada', 'Ada Lovelace', 'Ada Byron']]])(
    'keeps %j apart',
    async (names) => {
      const players = names.map((name) => buildPlayer(name));
      expect(await listDuplicateNames({ players })).toEqual([]);
    },
  );

  it('keeps players who were in the same play apart', async () => {
    const game = buildGame('Azul');
    const players = [buildPlayer('Sam'), buildPlayer('Sam 2')];
    const participants = players.map(({ id }) => ({ playerId: id }));
    const plays = [buildPlay('play', game, participants)];
    expect(await listDuplicateNames({ games: [game], players, plays })).toEqual([]);
  });
});

describe('listMergeCandidates', () => {
  it('lists the other records, likely duplicates first', async () => {
    const zoe = buildPlayer('Zoe');
    const players = [zoe, buildPlayer('Zoë'), buildPlayer('Bo'), buildPlayer('Ada')];
    const { library } = await openTestLibrary({ players });
    const candidates = listMergeCandidates(library.getView(), 'players', zoe.id);
    expect(candidates.map(({ name }) => name)).toEqual(['Zoë', 'Ada', 'Bo']);
  });
});

import assert from 'node:assert';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LibraryView, type UnitMaps } from '../../src/library';
import { buildExpansion, buildGame, buildPlay, buildPlayer, createTestId } from '../support';

const GAMES = ['Azul', 'Brass', 'Catan'].map((name) => buildGame(name));
const PLAYERS = ['Ana', 'Ben', 'Cleo'].map((name) => buildPlayer(name));
const PLAY_LABELS = Array.from({ length: 12 }, (_, index) => `play ${index}`);
const PLAY_IDS = PLAY_LABELS.map(createTestId);

const gameId = fc.constantFrom(...GAMES.map(({ id }) => id));
const playerId = fc.constantFrom(...PLAYERS.map(({ id }) => id));
const name = fc.constantFrom('Abe', 'Max', 'Zoë');
/** Few distinct instants, so that many plays tie. */
const instant = fc.nat(4).map((day) => new Date(Date.UTC(2024, 0, day + 1)).toISOString());

function makeRare<Value>(arbitrary: fc.Arbitrary<Value>, nullWeight: number) {
  return fc.oneof({ arbitrary: fc.constant(null), weight: nullWeight }, arbitrary);
}

const deletedAt = makeRare(instant, 3);
const game = fc
  .record({ id: gameId, name, deletedAt, mergedInto: makeRare(gameId, 15) })
  .map((fields) => ({ ...GAMES[0], ...fields }));
const player = fc
  .record({ id: playerId, name, deletedAt, isMe: fc.boolean(), mergedInto: makeRare(playerId, 15) })
  .map((fields) => ({ ...PLAYERS[0], ...fields }));
const expansion = fc
  .record({ gameId, deletedAt })
  .map((fields) => ({ ...buildExpansion('Harbors', GAMES[0]), ...fields }));
const play = fc
  .tuple(
    fc.constantFrom(...PLAY_LABELS),
    fc.uniqueArray(fc.record({ playerId: fc.option(playerId), isWinner: fc.boolean() }), {
      minLength: 1,
      maxLength: 3,
      selector: (seat) => seat.playerId,
    }),
    fc.record({ gameId, playedAt: instant, createdAt: instant, deletedAt }),
  )
  .map(([label, seats, fields]) => buildPlay(label, GAMES[0], seats, fields));

const change = fc.oneof(
  { arbitrary: fc.record({ table: fc.constant('plays'), record: play }), weight: 6 },
  fc.record({ table: fc.constant('plays'), record: play, isRemoval: fc.constant(true) }),
  fc.record({ table: fc.constant('games'), record: game }),
  fc.record({ table: fc.constant('players'), record: player }),
  fc.record({ table: fc.constant('expansions'), record: expansion }),
);

function createInitialView() {
  return LibraryView.create({
    games: new Map(GAMES.map((record) => [record.id, record])),
    players: new Map(PLAYERS.map((record) => [record.id, record])),
    expansions: new Map(),
    plays: new Map(),
  });
}

function applyChanges(view: LibraryView, changes) {
  const stored: UnitMaps = { ...view.stored };
  for (const { table, record, isRemoval } of changes) {
    stored[table] = new Map(stored[table]).set(record.id, record);
    if (isRemoval) stored[table].delete(record.id);
  }
  const changedPlayIds = PLAY_IDS.filter(
    (id) => stored.plays.get(id) !== view.stored.plays.get(id),
  );
  return view.update(stored, new Set(changedPlayIds));
}

function readRecords(view: LibraryView) {
  const { plays, games, players, gamesByName, playersByName, me } = view;
  const expansions = GAMES.map(({ id }) => view.getGameExpansions(id));
  return { plays, games, players, gamesByName, playersByName, me, expansions };
}

/** Runs `check` on some views as they are made, and then on all of them, from the newest back. */
function assertForUpdatedViews(check: (view: LibraryView) => void) {
  const step = fc.record({ changes: fc.array(change, { maxLength: 6 }), isRead: fc.boolean() });
  const property = fc.property(fc.array(step, { minLength: 4 }), (steps) => {
    const views = [createInitialView()];
    for (const { changes, isRead } of steps) {
      views.unshift(applyChanges(views[0], changes));
      if (isRead) check(views[0]);
    }
    views.forEach(check);
  });
  fc.assert(property, { numRuns: 60 });
}

describe('an updated view', () => {
  it('has the records of a newly created view', () =>
    assertForUpdatedViews((view) => {
      assert.deepStrictEqual(readRecords(view), readRecords(LibraryView.create(view.stored)));
    }));

  it('indexes exactly its plays, by game and by player', () =>
    assertForUpdatedViews((view) => {
      const { plays, playIndex } = view;

      expect(playIndex.plays.map(({ record }) => record)).toEqual(plays);
      for (const { id } of GAMES) {
        expect(view.getGamePlays(id)).toEqual(plays.filter(({ gameId }) => gameId === id));
      }
      for (const { id } of PLAYERS) {
        expect(view.getPlayerPlays(id)).toEqual(
          plays.filter(({ participants }) => participants.some(({ playerId }) => playerId === id)),
        );
      }
    }));

  it('finds exactly its plays by id', () =>
    assertForUpdatedViews((view) => {
      for (const playId of PLAY_IDS) {
        expect(view.findPlay(playId)).toBe(view.plays.find(({ id }) => id === playId));
      }
    }));

  const newPlay = { table: 'plays', record: buildPlay(PLAY_LABELS[0], GAMES[0], [{}]) };

  it('keeps the play index when a game changes', () => {
    const view = applyChanges(createInitialView(), [newPlay]);
    const renamedGame = { table: 'games', record: { ...GAMES[0], name: 'Azul Duel' } };

    expect(applyChanges(view, [renamedGame]).playIndex).toBe(view.playIndex);
  });

  it('keeps no text of a play that is erased, as by Delete all data', () => {
    const homePlay = { ...newPlay, record: { ...newPlay.record, location: 'Home' } };
    const view = applyChanges(createInitialView(), [homePlay]);
    expect([...view.playIndex.indexer.locations.keys()]).toEqual(['Home']);

    const emptiedView = applyChanges(view, [{ ...homePlay, isRemoval: true }]);

    expect([...emptiedView.playIndex.indexer.locations.keys()]).toEqual([]);
  });

  it('keeps the sorted games when a play changes', () => {
    const view = createInitialView();

    expect(applyChanges(view, [newPlay]).gamesByName).toBe(view.gamesByName);
  });
});

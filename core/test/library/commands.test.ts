import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import {
  createPlayerFormSchema,
  deleteExpansion,
  deleteGame,
  deleteGameWithPlays,
  deletePlay,
  deletePlayer,
  getKeptPlayId,
  putUnit,
  removeExpiredKeptPlays,
  restoreKeptPlay,
  saveGame,
  savePlay,
  savePlayer,
  undoPlayDeletion,
} from '../../src/library';
import { buildExpansion, buildGame, buildPlay, buildPlayer, openTestLibrary } from '../support';

const game = buildGame('River Trade');
const expansion = buildExpansion('Canals', game);
const ana = buildPlayer('Ana', { isMe: true });
const ben = buildPlayer('Ben');
const play = buildPlay('play', game, [{ playerId: ana.id, score: '42' }], {
  notes: 'Close',
  expansionIds: [expansion.id],
});
const records = { games: [game], expansions: [expansion], players: [ana, ben], plays: [play] };

/** Runs each command in its own transaction, on a library that holds `records`. */
async function runCommands(...commands) {
  const { library } = await openTestLibrary(records);
  let result;
  for (const command of commands) result = await library.transact(command);
  return { state: library.getState(), view: library.getView(), result };
}

describe('a local edit', () => {
  it('is later than a version from a clock that runs ahead', async () => {
    const record = { ...game, updatedAt: '2030-01-01T00:00:00.000Z' };
    const { view } = await runCommands(
      (transaction) => putUnit(transaction, { table: 'games', record }, 'sync'),
      (transaction) => saveGame(transaction, { id: game.id, name: 'Renamed' }),
    );
    expect(view.getGame(game.id).updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('writes nothing when no field changes', async () => {
    const { state } = await runCommands((transaction) => savePlay(transaction, play));
    expect(state.plays.get(play.id)).toBe(play);
  });
});

describe('deleting', () => {
  it('is refused for a game with plays', async () => {
    const { result, view } = await runCommands((transaction) => deleteGame(transaction, game.id));
    expect(result).toBe('has-plays');
    expect(view.findGame(game.id)).toEqual(game);
  });

  it('is refused for a player with plays', async () => {
    const { result, view } = await runCommands((transaction) => deletePlayer(transaction, ana.id));
    expect(result).toBe('has-plays');
    expect(view.findPlayer(ana.id)).toEqual(ana);
  });

  it("removes a game's plays and expansions with it", async () => {
    const { view } = await runCommands((transaction) => deleteGameWithPlays(transaction, game.id));
    expect([...view.games, ...view.plays, ...view.getGameExpansions(game.id)]).toEqual([]);
  });

  it("keeps an expansion's name in the plays that used it", async () => {
    const { view } = await runCommands((transaction) => deleteExpansion(transaction, expansion.id));
    expect(view.getPlayExpansions(play)).toMatchObject([{ name: 'Canals' }]);
  });
});

describe('kept plays', () => {
  it('restore a deleted play whole', async () => {
    const { state } = await runCommands(
      (transaction) => deletePlay(transaction, play.id),
      (transaction) => restoreKeptPlay(transaction, getKeptPlayId(play)),
    );
    expect(state.plays.get(play.id)).toEqual({ ...play, updatedAt: expect.any(String) });
  });

  it('include the version that a sync overwrote', async () => {
    const record = { ...play, notes: 'Edited', updatedAt: '2024-02-01T00:00:00.000Z' };
    const { state } = await runCommands((transaction) =>
      putUnit(transaction, { table: 'plays', record }, 'sync'),
    );
    expect([...state.keptPlays.values()]).toMatchObject([
      { play, reason: 'overwritten', origin: 'sync' },
    ]);
  });

  it.each([
    [30, 1],
    [31, 0],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    const { library, clock } = await openTestLibrary(records);
    await library.transact((transaction) => deletePlay(transaction, play.id));
    clock.nowMs += dayCount * millisecondsInDay;
    await library.transact(removeExpiredKeptPlays);
    expect(library.getState().keptPlays.size).toBe(expectedCount);
  });
});

describe('Me', () => {
  const laterMe = { ...ben, isMe: true, updatedAt: '2024-02-01T00:00:00.000Z' };
  const syncLaterMe = (transaction) =>
    putUnit(transaction, { table: 'players', record: laterMe }, 'sync');

  it('does not move to a player with an older mark who is renamed', async () => {
    const { view } = await runCommands(syncLaterMe, (transaction) =>
      savePlayer(transaction, { id: ana.id, name: 'Anna' }),
    );
    expect(view.me.name).toBe('Ben');
  });

  it('does not fall back to an older mark when it is turned off', async () => {
    const { view } = await runCommands(syncLaterMe, (transaction) =>
      savePlayer(transaction, { id: ben.id, isMe: false }),
    );
    expect(view.me).toBeUndefined();
  });
});

describe("a player's name", () => {
  it("must differ from an active player's, ignoring case", async () => {
    const { view } = await runCommands();
    const { error } = createPlayerFormSchema(view, ben.id).safeParse({ ...ben, name: ' ANA' });
    expect(error.issues).toMatchObject([{ path: ['name'] }]);
  });

  it("may equal an archived player's", async () => {
    const { view } = await runCommands((transaction) =>
      savePlayer(transaction, { id: ana.id, archived: true }),
    );
    expect(createPlayerFormSchema(view, ben.id).parse({ ...ben, name: 'Ana' }).name).toBe('Ana');
  });
});

describe('undoPlayDeletion', () => {
  it('restores the deleted version, not one that an edit overwrote', async () => {
    const { library } = await openTestLibrary(records);
    await library.transact((transaction) => savePlay(transaction, { ...play, notes: 'Edited' }));
    await library.transact((transaction) => deletePlay(transaction, play.id));
    await library.transact((transaction) => undoPlayDeletion(transaction, play.id));
    expect(library.getView().findPlay(play.id)?.notes).toBe('Edited');
  });
});

import { describe, expect, it } from 'vitest';

import {
  clearLibrary,
  createEmptyState,
  deleteGameWithPlays,
  openLibrary,
  saveGame,
  savePlay,
  StorageWriteError,
  UnsupportedStorageVersionError,
} from '../../src/library';
import { buildGame, buildPlay, buildPlayer, openTestLibrary } from '../support';

const game = buildGame('River Trade');
const ana = buildPlayer('Ana');
const play = buildPlay('play', game, [{ playerId: ana.id }]);
const records = { games: [game], players: [ana], plays: [play] };

describe('a transaction', () => {
  it('is read back after a restart, with its pending marks', async () => {
    const { library, ...services } = await openTestLibrary(records);
    expect((await openLibrary(services)).getState()).toEqual(library.getState());
  });

  it('writes only the unit that changed', async () => {
    const { library, storage } = await openTestLibrary(records);
    const newPlay = buildPlay('new play', game, [{ playerId: ana.id }]);
    await library.transact((transaction) => savePlay(transaction, newPlay));
    expect([...storage.batches.at(-1).keys()]).toEqual([`plays/${newPlay.id}`]);
  });

  it('writes a change to many units as one batch', async () => {
    const { library, storage } = await openTestLibrary(records);
    const previousBatchCount = storage.batches.length;
    await library.transact((transaction) => deleteGameWithPlays(transaction, game.id));
    expect(storage.batches).toHaveLength(previousBatchCount + 1);
  });

  it('changes nothing if its write fails', async () => {
    const { library, storage } = await openTestLibrary(records);
    const previousState = library.getState();
    storage.writeError = new Error('Quota exceeded');
    await expect(library.transact(clearLibrary)).rejects.toBeInstanceOf(StorageWriteError);
    expect(library.getState()).toBe(previousState);
  });

  it('sees the result of a transaction that started just before it', async () => {
    const { library } = await openTestLibrary(records);
    await Promise.all([
      library.transact((transaction) => saveGame(transaction, { id: game.id, name: 'Renamed' })),
      library.transact((transaction) => saveGame(transaction, { id: game.id, notes: 'Sleeved' })),
    ]);
    expect(library.getView().getGame(game.id)).toMatchObject({ name: 'Renamed', notes: 'Sleeved' });
  });
});

describe('opening a library', () => {
  const playKey = `plays/${play.id}`;

  it.each(['{"record":', 'null', JSON.stringify({ record: { ...play, participants: 3 } })])(
    'quarantines corrupt value %# and loads the rest',
    async (corruptValue) => {
      const { storage, clock } = await openTestLibrary(records);
      storage.values.set(playKey, corruptValue);
      expect((await openLibrary({ storage, clock })).getState()).toMatchObject({
        games: new Map([[game.id, game]]),
        plays: new Map(),
        quarantined: new Map([[playKey, corruptValue]]),
      });
    },
  );

  it('keeps a quarantined value after its key is written again', async () => {
    const { storage, clock } = await openTestLibrary(records);
    storage.values.set(playKey, 'corrupt');
    const library = await openLibrary({ storage, clock });
    await library.transact((transaction) => savePlay(transaction, play));

    const state = (await openLibrary({ storage, clock })).getState();
    expect(state.quarantined.get(playKey)).toBe('corrupt');
    expect(state.plays.has(play.id)).toBe(true);
  });

  it('rejects data from a newer version and leaves it untouched', async () => {
    const { storage, clock } = await openTestLibrary(records);
    storage.values.set('version', '2');
    const expectedValues = new Map(storage.values);
    await expect(openLibrary({ storage, clock })).rejects.toThrow(UnsupportedStorageVersionError);
    expect(storage.values).toEqual(expectedValues);
  });

  it('finds nothing after clearLibrary', async () => {
    const { library, ...services } = await openTestLibrary(records);
    await library.transact(clearLibrary);
    expect((await openLibrary(services)).getState()).toEqual(createEmptyState());
  });
});

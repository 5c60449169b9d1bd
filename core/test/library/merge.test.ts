import { describe, expect, it } from 'vitest';

import { mergeGames, mergePlayers } from '../../src/library';
import { COVER_ORIGIN, MAX_NOTES_LENGTH } from '../../src/model';
import {
  buildExpansion,
  buildGame,
  buildPlay,
  buildPlayer,
  createTestId,
  openTestLibrary,
  type TestRecords,
} from '../support';

const GAME_REQUEST = { survivorId: createTestId('Catan'), duplicateId: createTestId('Settlers') };
const PLAYER_REQUEST = { survivorId: createTestId('Robert'), duplicateId: createTestId('Bob') };

async function mergeTestGames(
  survivorFields = {},
  duplicateFields = {},
  records: TestRecords = {},
) {
  const games = [buildGame('Catan', survivorFields), buildGame('Settlers', duplicateFields)];
  const { library } = await openTestLibrary({ ...records, games });
  const outcome = await library.transact((transaction) => mergeGames(transaction, GAME_REQUEST));
  const view = library.getView();
  return { outcome, view, game: view.getGame(GAME_REQUEST.survivorId) };
}

async function mergeTestPlayers(records: TestRecords) {
  const { library } = await openTestLibrary(records);
  await library.transact((transaction) => mergePlayers(transaction, PLAYER_REQUEST));
  return library;
}

describe('mergeGames', () => {
  it('reads the plays and expansions of both under the survivor', async () => {
    const duplicate = buildGame('Settlers');
    const records = {
      plays: [buildPlay('first', buildGame('Catan'), [{}]), buildPlay('second', duplicate, [{}])],
      expansions: [buildExpansion('Seafarers', duplicate)],
    };
    const { view, game } = await mergeTestGames({}, {}, records);
    expect([...view.games.keys()]).toEqual([game.id]);
    expect(view.getGamePlays(game.id)).toHaveLength(2);
    expect(view.getGameExpansions(game.id)).toMatchObject([{ name: 'Seafarers' }]);
  });

  it('fills the blank fields of the survivor from the duplicate', async () => {
    const fields = {
      minPlayers: 3,
      maxPlayers: 4,
      playTimeMin: 90,
      acquiredOn: '2020-02-02',
      pricePaid: '35.5',
      coverUrl: 'https://cf.geekdo-images.com/catan.jpg',
      scoreSheetRows: ['Cities'],
      notes: 'Gift',
    };
    expect((await mergeTestGames({}, fields)).game).toMatchObject({ name: 'Catan', ...fields });
  });

  it('keeps both notes', async () => {
    const { game } = await mergeTestGames({ notes: 'Sleeved' }, { notes: 'Gift' });
    expect(game.notes).toBe('Sleeved\n\nGift');
  });

  it.each([
    ['status', 'previously_owned', 'wishlist', 'Status: Wishlist'],
    ['scoringMode', 'highest', 'lowest', 'Scoring mode: Lowest wins'],
    ['minPlayers', 3, 2, 'Min players: 2'],
    ['maxPlayers', 4, 6, 'Max players: 6'],
    ['playTimeMin', 60, 90, 'Play time in minutes: 90'],
    ['acquiredOn', '2021-01-01', '2015-05-05', 'Acquired: 2015-05-05'],
    ['pricePaid', '40', '0', 'Price paid: 0'],
    ['scoreSheetRows', ['Roads'], ['Cities', 'Army'], 'Score sheet: Cities, Army'],
    ['coverUrl', `${COVER_ORIGIN}/a`, `${COVER_ORIGIN}/b`, `Cover: ${COVER_ORIGIN}/b`],
  ])("moves the duplicate's different %s to the notes", async (field, kept, other, line) => {
    const { game } = await mergeTestGames({ [field]: kept }, { [field]: other });
    expect(game).toMatchObject({ [field]: kept, notes: `Merged with Settlers\n${line}` });
  });

  it('keeps the source ids of both', async () => {
    const { game } = await mergeTestGames({ sourceIds: ['a:1'] }, { sourceIds: ['b:2', 'a:1'] });
    expect(game.sourceIds).toEqual(['a:1', 'b:2']);
  });

  it('stays owned if either game is owned', async () => {
    const { game } = await mergeTestGames({ status: 'wishlist' }, { status: 'owned' });
    expect(game.status).toBe('owned');
  });

  it('never combines player counts into an invalid range', async () => {
    const { game } = await mergeTestGames({ minPlayers: 4 }, { maxPlayers: 2 });
    expect(game).toMatchObject({ minPlayers: 4, maxPlayers: null });
  });

  it('refuses a merge that would truncate the notes', async () => {
    const longNotes = { notes: 'a'.repeat(MAX_NOTES_LENGTH) };
    const { outcome, view } = await mergeTestGames(longNotes, { notes: 'Gift' });
    expect(outcome).toBe('notes-too-long');
    expect(view.games.size).toBe(2);
  });

  it('moves the cover photo to a survivor that has none', async () => {
    const games = [buildGame('Catan'), buildGame('Settlers')];
    const { library } = await openTestLibrary({ games });
    await library.transact(({ draft }) => void draft.covers.set(GAME_REQUEST.duplicateId, 'photo'));
    await library.transact((transaction) => mergeGames(transaction, GAME_REQUEST));
    expect([...library.getState().covers]).toEqual([[GAME_REQUEST.survivorId, 'photo']]);
  });
});

describe('mergePlayers', () => {
  const players = [buildPlayer('Robert'), buildPlayer('Bob')];

  it("reads the duplicate's plays as the survivor's without rewriting them", async () => {
    const game = buildGame('Azul');
    const play = buildPlay('play', game, [{ playerId: PLAYER_REQUEST.duplicateId }]);
    const library = await mergeTestPlayers({ games: [game], players, plays: [play] });
    expect(library.getView().getPlayerPlays(PLAYER_REQUEST.survivorId)).toHaveLength(1);
    expect(library.getState().plays.get(play.id)).toEqual(play);
  });

  it('makes the survivor Me if the duplicate was', async () => {
    const library = await mergeTestPlayers({
      players: [buildPlayer('Robert'), buildPlayer('Bob', { isMe: true })],
    });
    expect(library.getView().me?.name).toBe('Robert');
  });

  it('does not revive a Me mark that a later one replaced', async () => {
    const library = await mergeTestPlayers({
      players: [
        buildPlayer('Robert', { isMe: true }),
        buildPlayer('Bob', { isMe: true }),
        buildPlayer('Ada', { isMe: true, updatedAt: '2024-02-01T00:00:00Z' }),
      ],
    });
    expect(library.getView().me?.name).toBe('Ada');
  });

  it('stays active if either player is active', async () => {
    const library = await mergeTestPlayers({
      players: [buildPlayer('Robert', { archived: true }), buildPlayer('Bob')],
    });
    expect(library.getView().getPlayer(PLAYER_REQUEST.survivorId).archived).toBe(false);
  });

  it('refuses to merge two players that are already merged', async () => {
    const library = await mergeTestPlayers({ players });
    const reversed = { survivorId: createTestId('Bob'), duplicateId: createTestId('Robert') };
    const outcome = await library.transact((transaction) => mergePlayers(transaction, reversed));
    expect(outcome).toBe('unavailable');
  });
});

import { describe, expect, it } from 'vitest';

import { buildGame, buildPlay, buildPlayer, createTestId, openTestLibrary } from '../support';

const deletedAt = '2024-02-01T00:00:00.000Z';
const game = buildGame('River Trade');
const ana = buildPlayer('Ana');
const play = buildPlay('play', game, [{ playerId: ana.id }]);

async function createView(records) {
  return (await openTestLibrary(records)).library.getView();
}

describe('a record that a live play refers to', () => {
  it('shows again if it is a deleted game', async () => {
    const view = await createView({ games: [{ ...game, deletedAt }], plays: [play] });
    expect(view.findGame(game.id)?.name).toBe('River Trade');
  });

  it('reads as archived if it is a deleted player', async () => {
    const view = await createView({ players: [{ ...ana, deletedAt }], plays: [play] });
    expect(view.findPlayer(ana.id)).toMatchObject({ name: 'Ana', archived: true });
  });

  it('has a placeholder until it arrives', async () => {
    const view = await createView({ plays: [play] });
    expect(view.getGame(view.plays[0].gameId).name).toBe('Unknown game');
  });
});

describe('a merged player', () => {
  const anna = buildPlayer('Anna', { mergedInto: ana.id });

  it('reads as the end of a chain of merges', async () => {
    const annie = buildPlayer('Annie', { mergedInto: anna.id });
    const view = await createView({ players: [ana, anna, annie] });
    expect(view.getPlayer(annie.id).name).toBe('Ana');
  });

  it('reads as the lowest id of a cycle', async () => {
    const view = await createView({ players: [{ ...ana, mergedInto: anna.id }, anna] });
    expect([...view.players.keys()]).toEqual([[ana.id, anna.id].sort()[0]]);
  });

  it('keeps the winning seat of two, while the other reads as a guest', async () => {
    const seats = [{ playerId: ana.id }, { playerId: anna.id, isWinner: true }];
    const view = await createView({
      players: [ana, anna],
      plays: [buildPlay('play', game, seats)],
    });
    expect(view.plays[0].participants.map(({ playerId }) => playerId)).toEqual([null, ana.id]);
  });
});

describe('the order of plays', () => {
  it('is by playedAt, then createdAt, newest first', async () => {
    const plays = [
      buildPlay('oldest', game, [{}]),
      buildPlay('played later', game, [{}], { playedAt: '2024-03-01T00:00:00Z' }),
      buildPlay('created later', game, [{}], { createdAt: '2024-06-01T00:00:00Z' }),
    ];
    const expectedIds = ['played later', 'created later', 'oldest'].map(createTestId);
    expect((await createView({ plays })).plays.map(({ id }) => id)).toEqual(expectedIds);
  });
});

import { describe, expect, it } from 'vitest';

import { listRoster } from '../../src/stats';
import {
  ana,
  ben,
  computePlayerStats,
  createSeat,
  createView,
  orleans,
  outlineWin,
  type PlayOutline,
  repeatPlay,
  riverTrade,
} from './fixtures';

const win = outlineWin([ana, ben]);
const loss = outlineWin([ben, ana]);
const orleansWin = outlineWin([ana, ben], {}, orleans);
const coopLoss = {
  game: riverTrade,
  seats: [createSeat(ana), createSeat(ben)],
  fields: { scoringMode: 'coop', coopResult: 'loss' },
};

function computeAnaStats(outlines: PlayOutline[]) {
  return computePlayerStats(createView(outlines), ana.id);
}

describe('listRoster', () => {
  it('rounds win rates half up and gives none to a player without plays', () => {
    const roster = listRoster(createView([win, win, loss]));

    expect(roster.map(({ record }) => record.overall.winPercent)).toEqual([67, 33, null, null]);
  });
});

describe('computePlayerStats', () => {
  it('adds a co-op loss to the win rate denominator, apart from the competitive record', () => {
    expect(computeAnaStats([win, coopLoss])).toMatchObject({
      overall: { winPercent: 50 },
      competitive: { winPercent: 100 },
      coop: { winPercent: 0 },
    });
  });

  it('counts an ignored result as a play and in neither side of the win rate', () => {
    const stats = computeAnaStats([loss, outlineWin([ana, ben], { resultIgnored: true })]);

    expect(stats).toMatchObject({
      plays: { count: 2 },
      overall: { plays: { count: 1 }, winPercent: 0 },
    });
  });

  it('requires three plays for the best game', () => {
    expect(computeAnaStats([win, loss, loss, orleansWin, orleansWin]).bestGame?.gameId).toBe(
      riverTrade.id,
    );
  });

  it('breaks a tie for the best game by the number of plays', () => {
    const outlines = [...repeatPlay(4, win), ...repeatPlay(3, orleansWin)];

    expect(computeAnaStats(outlines).bestGame?.gameId).toBe(riverTrade.id);
  });

  it('continues a streak across a co-op loss', () => {
    expect(computeAnaStats([win, coopLoss, win]).streaks.current?.count).toBe(2);
  });

  it('keeps the longest streak after a loss ends the current one', () => {
    expect(computeAnaStats([win, win, win, loss, win]).streaks).toMatchObject({
      current: null,
      longest: { count: 3 },
    });
  });

  it('names an opponent with three wins and fewer losses as the nemesis', () => {
    expect(computeAnaStats([win, win, loss, loss, loss]).nemesis?.playerId).toBe(ben.id);
  });

  it.each([
    ['two defeats', [loss, loss]],
    ['an even record', [win, win, win, loss, loss, loss]],
  ])('has no nemesis after %s', (_case, outlines) => {
    expect(computeAnaStats(outlines).nemesis).toBeNull();
  });

  it('counts wins in every month from the first play to the last', () => {
    const { winsPerMonth } = computeAnaStats([
      loss,
      outlineWin([ana, ben], { playedAt: '2024-02-10T12:00:00Z' }),
      outlineWin([ben, ana], { playedAt: '2024-04-10T12:00:00Z' }),
    ]);

    expect(winsPerMonth.months.map(({ count }) => count)).toEqual([0, 1, 0, 0]);
  });
});

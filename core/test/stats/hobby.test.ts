import { describe, expect, it } from 'vitest';

import {
  computeChallenge,
  computeHIndex,
  computeYearInReview,
  listMilestoneGames,
  listPlayedGames,
} from '../../src/stats';
import { ana, ben, createView, outlinePlayCounts, outlineWin, TODAY } from './fixtures';

function listGames(playCounts: number[]) {
  return listPlayedGames(createView(outlinePlayCounts(playCounts)), {});
}

describe('computeHIndex', () => {
  it('is 4 for play counts of 10, 6, 5 and 4', () => {
    expect(computeHIndex(listGames([10, 6, 5, 4])).value).toBe(4);
  });

  it('lists only the games that make it up', () => {
    const { games } = computeHIndex(listGames([10, 6, 5, 4, 2, 1]));

    expect(games.map(({ plays }) => plays.count)).toEqual([10, 6, 5, 4]);
  });

  it('lists the fewest plays that would raise it', () => {
    const { nextGames } = computeHIndex(listGames([10, 6, 5, 4, 2, 1]));

    expect(nextGames.map(({ missingPlayCount }) => missingPlayCount)).toEqual([1, 3]);
  });

  it('reports that too few games have been played to raise it', () => {
    expect(computeHIndex(listGames([9, 9])).needsNewGame).toBe(true);
  });
});

describe('listMilestoneGames', () => {
  it('counts a game toward every milestone that it has reached', () => {
    const milestones = listMilestoneGames(listGames([25, 10, 9, 5, 4]));

    expect(milestones.map(({ games }) => games.length)).toEqual([4, 2, 1, 0]);
  });
});

describe('computeChallenge', () => {
  it('is complete with eleven games of ten plays', () => {
    const view = createView(outlinePlayCounts(new Array(11).fill(10)));

    expect(computeChallenge(view, {}, 2024)).toMatchObject({ filledCount: 100, isComplete: true });
  });

  it('counts at most ten plays of one game', () => {
    const view = createView(outlinePlayCounts([97, 3]));

    expect(computeChallenge(view, {}, 2024)).toMatchObject({ filledCount: 13, isComplete: false });
  });

  it("excludes other years' plays", () => {
    expect(computeChallenge(createView(outlinePlayCounts([3])), {}, 2025).rows).toEqual([]);
  });
});

describe('computeYearInReview', () => {
  const view = createView(
    [
      outlineWin([ana, ben], { playedAt: '2022-12-31T12:00:00Z', location: 'Club' }),
      outlineWin([ben, ana], { playedAt: '2023-02-01T12:00:00Z', location: 'Club' }),
      outlineWin([ana, ben], { playedAt: '2023-05-06T12:00:00Z', location: 'Home' }),
      outlineWin([ana, ben], { playedAt: '2023-05-06T18:00:00Z', location: 'Home' }),
    ],
    { players: [{ ...ana, isMe: true }] },
  );

  it("summarizes the year's plays", () => {
    expect(computeYearInReview(view, 2023, TODAY)).toMatchObject({
      plays: { count: 3 },
      playDayCount: 2,
      busiestDay: { date: '2023-05-06' },
      busiestMonth: { startMs: Date.parse('2023-05-01T00:00:00Z'), count: 2 },
      topLocation: { location: 'Home' },
      topWinner: { playerId: ana.id },
      myRecord: { overall: { winPercent: 67 } },
    });
  });

  it('names no top winner when the first place is tied', () => {
    const duels = [
      [ana, ben],
      [ben, ana],
      [ana, ben],
      [ben, ana],
    ];
    const tiedView = createView(
      duels.map((players) => outlineWin(players, { playedAt: '2023-05-06T12:00:00Z' })),
    );
    expect(computeYearInReview(tiedView, 2023, TODAY)?.topWinner).toBeNull();
  });

  it("selects only the plays of the H-index's games", () => {
    const review = computeYearInReview(createView(outlinePlayCounts([3, 2, 1])), 2024, TODAY);

    expect(review?.hIndex).toMatchObject({ value: 2, plays: { count: 5 } });
  });

  it('is absent for a year without plays', () => {
    expect(computeYearInReview(view, 2021, TODAY)).toBeNull();
  });
});

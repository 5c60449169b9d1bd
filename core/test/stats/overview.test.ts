import { describe, expect, it, vi } from 'vitest';

import {
  computeOverview,
  filterPlays,
  getMonthFilter,
  listPlayYears,
  rankWinners,
  roundToTenth,
  type StatsFilter,
} from '../../src/stats';
import { buildGame } from '../support';
import {
  ana,
  ben,
  cleo,
  createSeat,
  createView,
  dan,
  orleans,
  outlinePlayCounts,
  outlineWin,
  type PlayOutline,
  repeatPlay,
  riverTrade,
  TODAY,
} from './fixtures';

function computeFigures(outlines: PlayOutline[], filter: StatsFilter = {}) {
  return computeOverview(createView(outlines), filter, TODAY);
}

function outlineInstants(...instants: string[]) {
  return instants.map((playedAt) => outlineWin([ana], { playedAt }));
}

function listMonthCounts(instants: string[], filter: StatsFilter) {
  const { months } = computeFigures(outlineInstants(...instants), filter).playsPerMonth;
  return months.map(({ count }) => count);
}

describe('periods', () => {
  it.each([
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Auckland', '+13:00'],
  ])('counts a play at 23:30 on 30 November in November, in %s', (timeZone, offset) => {
    vi.stubEnv('TZ', timeZone);
    const filter = { from: '2023-11-01', to: '2023-12-31' };

    expect(listMonthCounts([`2023-11-30T23:30:00${offset}`], filter)).toEqual([1, 0]);
  });

  it.each([
    ['America/Los_Angeles', '2024-03-10', '-08:00', '-07:00'],
    ['America/Los_Angeles', '2023-11-05', '-07:00', '-08:00'],
    ['Pacific/Auckland', '2023-09-24', '+12:00', '+13:00'],
    ['Pacific/Auckland', '2024-04-07', '+13:00', '+12:00'],
  ])(
    'covers exactly the day of a DST change in %s on %s',
    (timeZone, date, startOffset, endOffset) => {
      vi.stubEnv('TZ', timeZone);
      const firstMs = Date.parse(`${date}T00:00:00.000${startOffset}`);
      const lastMs = Date.parse(`${date}T23:59:59.999${endOffset}`);
      const instants = [firstMs - 1, firstMs, lastMs, lastMs + 1].map((ms) =>
        new Date(ms).toISOString(),
      );

      const plays = filterPlays(createView(outlineInstants(...instants)), { from: date, to: date });

      expect(plays.map(({ playedAtMs }) => playedAtMs)).toEqual([lastMs, firstMs]);
    },
  );

  it('follows a change of time zone on the same view', () => {
    const view = createView(outlineInstants('2023-12-31T20:00:00Z'));
    const filter = { from: '2024-01-01' };
    expect(computeOverview(view, filter, TODAY).plays.count).toBe(0);

    vi.stubEnv('TZ', 'Pacific/Auckland');

    expect(computeOverview(view, filter, TODAY).plays.count).toBe(1);
  });

  it('lists only the years that have a play', () => {
    const instants = ['2020-01-01T00:00:00Z', '2020-12-31T23:59:00Z', '2023-05-01T12:00:00Z'];

    expect(listPlayYears(createView(outlineInstants(...instants)))).toEqual([2023, 2020]);
  });
});

describe('plays per month', () => {
  it('fills the months between plays with zero', () => {
    expect(listMonthCounts(['2023-11-05T12:00:00Z', '2024-02-05T12:00:00Z'], {})).toEqual([
      1, 0, 0, 1,
    ]);
  });

  it('omits the months of a period that are still to come', () => {
    const filter = { from: '2024-01-01', to: '2024-12-31' };

    expect(listMonthCounts(['2024-02-05T12:00:00Z'], filter)).toEqual([0, 1, 0, 0, 0, 0]);
  });

  it('includes a future month that has a play', () => {
    const filter = { from: '2024-06-01', to: '2024-12-31' };

    expect(listMonthCounts(['2024-08-05T12:00:00Z'], filter)).toEqual([0, 0, 1]);
  });

  it("limits a month's drill-down to the period and keeps the group", () => {
    const filter = { from: '2024-03-10', to: '2024-04-20', playerIds: [ana.id] };
    const series = computeFigures(outlineInstants('2024-03-15T12:00:00Z'), filter).playsPerMonth;

    expect(series.months.map((month) => getMonthFilter(series, month))).toEqual([
      { ...filter, to: '2024-03-31' },
      { ...filter, from: '2024-04-01' },
    ]);
  });
});

describe('most played', () => {
  it('lists the ten games with the most plays', () => {
    const { mostPlayed } = computeFigures(outlinePlayCounts([3, 5, 1, 2, 2, 2, 2, 2, 2, 2, 2, 2]));

    expect(mostPlayed.map(({ plays }) => plays.count)).toEqual([5, 3, 2, 2, 2, 2, 2, 2, 2, 2]);
  });

  it('breaks a tie by the most recent play', () => {
    const { mostPlayed } = computeFigures([outlineWin([ana], {}, orleans), outlineWin([ana])]);

    expect(mostPlayed.map(({ gameId }) => gameId)).toEqual([riverTrade.id, orleans.id]);
  });
});

describe('top winners', () => {
  it('lists a player with two wins in two plays under not enough plays', () => {
    const { topWinners } = computeFigures(repeatPlay(2, outlineWin([ana])));

    expect(topWinners).toMatchObject({ ranked: [], notEnoughPlays: [{ playerId: ana.id }] });
  });

  it('does not count an ignored result toward the threshold', () => {
    const outlines = [
      ...repeatPlay(2, outlineWin([ana])),
      outlineWin([ana], { resultIgnored: true }),
    ];

    expect(computeFigures(outlines).topWinners.ranked).toEqual([]);
  });

  it('ranks 19 wins in 23 above 3 in 3 by wins above expected', () => {
    const { players } = computeFigures([
      ...repeatPlay(19, outlineWin([ben, dan])),
      ...repeatPlay(4, outlineWin([dan, ben])),
      ...repeatPlay(3, outlineWin([ana, cleo])),
    ]);

    const { ranked } = rankWinners(players, 'above-expected');

    expect(ranked.map(({ playerId }) => playerId)).toEqual([ben.id, ana.id, cleo.id, dan.id]);
  });

  it('counts guests toward the table size without ranking them', () => {
    const { players } = computeFigures(repeatPlay(4, outlineWin([ana, null, null, null])));

    expect(players).toMatchObject([{ aboveExpected: { expectedWins: 1, difference: 3 } }]);
  });

  it.each([
    [9, 0, 'too-early'],
    [12, 4, 'within-luck'],
    [13, 3, 'beyond-luck'],
    [0, 10, 'beyond-luck'],
  ])('judges %i wins and %i losses in duels as %s', (winCount, lossCount, verdict) => {
    const { players } = computeFigures([
      ...repeatPlay(winCount, outlineWin([ana, ben])),
      ...repeatPlay(lossCount, outlineWin([ben, ana])),
    ]);

    expect(players[0]?.aboveExpected?.verdict).toBe(verdict);
  });

  it('rounds expected wins and the gap so that they sum to the wins', () => {
    expect(roundToTenth(4.25) + roundToTenth(3.75)).toBe(8);
  });
});

describe('new to me', () => {
  const me = { ...ana, isMe: true };

  function outlineMyPlay(firstPlay: boolean, playedAt: string) {
    return { game: riverTrade, seats: [createSeat(me, { firstPlay })], fields: { playedAt } };
  }

  function countNewGames(outlines: PlayOutline[]) {
    const view = createView(outlines, { players: [me] });
    return computeOverview(view, { from: '2024-01-01' }, TODAY).newToMe.games.length;
  }

  it('includes a game that others played before Me did', () => {
    const earlierPlay = outlineWin([ben], { playedAt: '2023-01-01T12:00:00Z' });

    expect(countNewGames([earlierPlay, outlineMyPlay(true, '2024-02-01T12:00:00Z')])).toBe(1);
  });

  it("excludes a game when Me's earliest play is not flagged as a first time", () => {
    const outlines = [
      outlineMyPlay(false, '2024-02-01T12:00:00Z'),
      outlineMyPlay(true, '2024-03-01T12:00:00Z'),
    ];

    expect(countNewGames(outlines)).toBe(0);
  });
});

describe('collection counts', () => {
  it('counts as never played only owned games with no play at any time', () => {
    const games = [orleans, buildGame('Wished', { status: 'wishlist' })];
    const view = createView([outlineWin([ana])], { games });

    expect(computeOverview(view, { from: '2024-06-01' }, TODAY).collection).toMatchObject({
      ownedCount: 2,
      neverPlayedCount: 1,
    });
  });
});

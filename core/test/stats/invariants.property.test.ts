import assert from 'node:assert';

import { describe, expect, it } from 'vitest';

import { LibraryView } from '../../src/library';
import { computeWinChance } from '../../src/rules';
import * as stats from '../../src/stats';
import { assertForLibraries } from './arbitraries';
import { computeGameStats, computePlayerStats, TODAY } from './fixtures';
import { isCompetitive, listWinners, selectPlays, sumValues } from './reference';

/** Each month as a `PlayCount`. */
function listMonthCounts(series: stats.MonthlySeries) {
  return series.months.map((month) => ({ ...month, filter: stats.getMonthFilter(series, month) }));
}

/** A copy of `value` as plain data. An instance is read through its getters, as a screen reads it. */
function evaluateGetters(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(evaluateGetters);
  const prototype = Object.getPrototypeOf(value) ?? Object.prototype;
  const members = prototype === Object.prototype ? {} : Object.getOwnPropertyDescriptors(prototype);
  const getterKeys = Object.keys(members).filter((key) => members[key].get);
  // A tally's unrounded sums depend on the order of addition; its record's getters round them.
  const keys = [...Object.keys(value), ...getterKeys].filter((key) => key !== 'tally');
  return Object.fromEntries(keys.map((key) => [key, evaluateGetters(value[key])]));
}

function computeEveryFigure(view: LibraryView, filter: stats.StatsFilter) {
  const overview = stats.computeOverview(view, filter, TODAY);
  const games = stats.listPlayedGames(view, filter);
  const request = {
    playerIds: [...view.players.keys()].slice(0, 2),
    guestCount: 1,
    availableMinutes: 120,
  };
  return evaluateGetters({
    overview,
    months: listMonthCounts(overview.playsPerMonth),
    hIndex: stats.computeHIndex(games),
    milestoneGames: stats.listMilestoneGames(games),
    challenge: stats.computeChallenge(view, filter, 2024),
    playDays: stats.listPlayDays(view, filter),
    collections: stats.COLLECTION_SORTS.map((sort) => stats.listCollection(view, sort)),
    longestUnplayed: stats.listLongestUnplayed(view),
    roster: stats.listRoster(view),
    suggestions: stats.suggestGames(view, request, TODAY),
    yearInReview: stats.computeYearInReview(view, 2023, TODAY),
    playMilestones: view.plays.slice(0, 3).map(({ id }) => stats.listPlayMilestones(view, id)),
    gameStats: [...view.games.keys()].map((gameId) => computeGameStats(view, gameId)),
    playerStats: [...view.players.keys()].map((playerId) => {
      const playerStats = computePlayerStats(view, playerId);
      return {
        ...playerStats,
        months: listMonthCounts(playerStats.winsPerMonth),
        headToHeads: playerStats.opponents.map((opponent) =>
          stats.computeHeadToHead(view, playerId, opponent),
        ),
      };
    }),
  });
}

/** Every `PlayCount` at any depth of `value`. */
function findPlayCounts(value: unknown): stats.PlayCount[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('count' in value && 'filter' in value) return [value as stats.PlayCount];
  return Object.values(value).flatMap(findPlayCounts);
}

function mapValues<Value>(map: ReadonlyMap<string, Value>, convert: (value: Value) => Value) {
  return new Map([...map].map(([key, value]) => [key, convert(value)]));
}

describe('after random edits, deletions and merges', () => {
  it('every figure equals a fresh calculation', () =>
    assertForLibraries((view, filter) => {
      const freshView = LibraryView.create(view.stored);

      assert.deepStrictEqual(
        computeEveryFigure(view, filter),
        computeEveryFigure(freshView, filter),
      );
    }));

  it('a view that is read after a newer one keeps its own figures', () =>
    assertForLibraries((view, filter) => {
      const { games, players, plays } = view.stored;
      const newerView = view.update(
        {
          ...view.stored,
          games: mapValues(games, (game) => ({ ...game, name: game.id, scoringMode: 'lowest' })),
          players: mapValues(players, (one) => ({ ...one, name: one.id, isMe: !one.isMe })),
          plays: mapValues(plays, (play) => ({ ...play, resultIgnored: !play.resultIgnored })),
        },
        new Set(plays.keys()),
      );
      const searchFilter = { ...filter, search: 'r' };
      stats.computeOverview(newerView, filter, TODAY);
      stats.filterPlays(newerView, searchFilter);

      const readFigures = (source: LibraryView) =>
        evaluateGetters([
          stats.computeOverview(source, filter, TODAY),
          stats.listRoster(source),
          stats.filterPlays(source, searchFilter).map(({ id }) => id),
        ]);
      assert.deepStrictEqual(readFigures(view), readFigures(LibraryView.create(view.stored)));
    }));

  it('every count equals the length of its drill-down', () =>
    assertForLibraries((view, filter) => {
      const playCounts = findPlayCounts(computeEveryFigure(view, filter));
      const lengths = playCounts.map(
        (playCount) =>
          stats.filterPlays(view, stats.playFilterSchema.parse(playCount.filter)).length,
      );

      expect(lengths).toEqual(playCounts.map(({ count }) => count));
    }));

  it('expected wins sum to actual wins over all seats', () =>
    assertForLibraries((view, filter) => {
      const plays = selectPlays(view, filter).filter(isCompetitive);
      const { players } = stats.computeOverview(view, filter, TODAY);
      const { ranked } = stats.rankWinners(players, 'above-expected');
      const rankedShares = ranked.map(({ aboveExpected }) => aboveExpected?.expectedWins ?? NaN);
      const unrankedShares = plays.flatMap((play) =>
        play.participants
          .filter((seat) => !ranked.some(({ playerId }) => playerId === seat.playerId))
          .map(() => computeWinChance(play)),
      );

      expect(sumValues([...rankedShares, ...unrankedShares])).toBeCloseTo(
        plays.flatMap(listWinners).length,
        4,
      );
    }));

  it("a head-to-head's four outcomes sum to its competitive plays", () =>
    assertForLibraries((view) => {
      for (const playerId of view.players.keys()) {
        for (const opponent of computePlayerStats(view, playerId).opponents) {
          const result = stats.computeHeadToHead(view, playerId, opponent);
          const outcomes = [result.wins, result.losses, result.bothWon, result.neitherWon];

          expect(sumValues(outcomes.map(({ count }) => count))).toBe(result.competitive.count);
        }
      }
    }));
});

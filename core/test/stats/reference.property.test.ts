import { describe, expect, it } from 'vitest';

import type { Play } from '../../src/model';
import {
  computeHIndex,
  computeOverview,
  getMonthFilter,
  listPlayDays,
  listPlayedGames,
  rankWinners,
  type WinRecord,
} from '../../src/stats';
import { assertForLibraries } from './arbitraries';
import { computeGameStats, computePlayerStats, TODAY } from './fixtures';
import * as reference from './reference';

const { computeRate, findSeat, sortDescending } = reference;

function extractCounts({ plays, wins }: WinRecord) {
  return { playCount: plays.count, winCount: wins.count };
}

function listPlayerIds(records: { playerId: string }[]) {
  return records.map(({ playerId }) => playerId);
}

const getWinCount = ({ winCount }: { winCount: number }) => winCount;
const hasThreePlays = ({ playCount }: { playCount: number }) => playCount >= 3;

describe('after random edits, deletions and merges', () => {
  it('the totals and game lists equal the reference', () =>
    assertForLibraries((view, filter) => {
      const plays = reference.selectPlays(view, filter);
      const ownedGames = [...view.games.values()].filter(({ status }) => status === 'owned');
      const games = reference.rankGames(plays);

      expect(computeOverview(view, filter, TODAY)).toMatchObject({
        plays: { count: plays.length },
        time: { minutes: reference.sumValues(plays.map((play) => play.durationMin ?? 0)) },
        distinctGameCount: games.length,
        mostPlayed: games.map(([gameId, count]) => ({ gameId, plays: { count } })),
        newToMe: {
          games: plays
            .filter((play) => reference.isNewToMe(view, play))
            .map(({ gameId }) => ({ gameId })),
        },
        collection: {
          ownedCount: ownedGames.length,
          neverPlayedCount: ownedGames.filter(({ id }) =>
            view.plays.every((play) => play.gameId !== id),
          ).length,
        },
      });
      expect(computeHIndex(listPlayedGames(view, filter)).value).toBe(
        reference.computeHIndex(plays),
      );
    }));

  it('the plays of each month and day equal the reference', () =>
    assertForLibraries((view, filter) => {
      const plays = reference.selectPlays(view, filter);
      const series = computeOverview(view, filter, TODAY).playsPerMonth;
      const months = series.months
        .filter(({ count }) => count > 0)
        .map((month) => [getMonthFilter(series, month).from?.slice(0, 7), month.count]);
      const days = listPlayDays(view, filter).map((day) => [day.date, day.plays.count]);

      expect(months.reverse()).toEqual(
        reference.countBy(plays, (play) => reference.getLocalDate(play).slice(0, 7)),
      );
      expect(days).toEqual(reference.countBy(plays, reference.getLocalDate));
    }));

  it('Top winners by wins and by rate equal the reference', () =>
    assertForLibraries((view, filter) => {
      const records = reference.listRecords(view, reference.selectPlays(view, filter));
      const byWins = sortDescending(records, getWinCount, computeRate);
      const byRate = sortDescending(records, computeRate, getWinCount);
      const { players, topWinners } = computeOverview(view, filter, TODAY);

      expect(
        topWinners.ranked.map(({ playerId, overall }) => ({ playerId, ...extractCounts(overall) })),
      ).toEqual(byWins.filter(hasThreePlays));
      expect(listPlayerIds(topWinners.notEnoughPlays)).toEqual(
        listPlayerIds(byWins.filter((record) => !hasThreePlays(record))),
      );
      expect(listPlayerIds(rankWinners(players, 'rate').ranked)).toEqual(
        listPlayerIds(byRate.filter(hasThreePlays)),
      );
    }));

  it('wins above expected equal the reference', () =>
    assertForLibraries((view, filter) => {
      const plays = reference.selectPlays(view, filter).filter(reference.isCompetitive);
      const records = reference.listRecords(view, plays).filter(hasThreePlays);
      const getGapTwelfths = ({ playerId, winCount }: (typeof records)[number]) =>
        12 * winCount - reference.computeExpectedTwelfths(plays, playerId);
      const { players } = computeOverview(view, filter, TODAY);

      expect(rankWinners(players, 'above-expected').ranked).toMatchObject(
        sortDescending(records, getGapTwelfths, getWinCount, computeRate).map((record) => ({
          playerId: record.playerId,
          aboveExpected: { difference: expect.closeTo(getGapTwelfths(record) / 12, 5) },
        })),
      );
    }));

  it("each player's records, games and streaks equal the reference", () =>
    assertForLibraries((view) => {
      for (const playerId of view.players.keys()) {
        const plays = view.plays.filter((play) => findSeat(play, playerId));
        const countWins = (isMatch: (play: Play) => boolean) =>
          reference.countWins(plays.filter(isMatch), playerId);
        const games = reference
          .rankGames(plays)
          .map(([gameId]) => ({ gameId, ...countWins((play) => play.gameId === gameId) }));
        const stats = computePlayerStats(view, playerId);

        expect(
          [stats.overall, stats.competitive, stats.coop, stats.solo].map(extractCounts),
        ).toEqual([
          countWins(() => true),
          countWins(reference.isCompetitive),
          countWins((play) => play.scoringMode === 'coop' && play.participants.length > 1),
          countWins((play) => play.participants.length === 1),
        ]);
        expect(
          stats.games.map(({ gameId, record }) => ({ gameId, ...extractCounts(record.overall) })),
        ).toEqual(games);
        expect(stats.favoriteGame?.gameId).toBe(games[0]?.gameId);
        expect(stats.bestGame?.gameId).toBe(
          sortDescending(games.filter(hasThreePlays), computeRate)[0]?.gameId,
        );
        expect({
          current: stats.streaks.current?.count ?? 0,
          longest: stats.streaks.longest?.count ?? 0,
        }).toEqual(reference.computeStreakLengths(plays, playerId));
      }
    }));

  it("each player's company and nemesis equal the reference", () =>
    assertForLibraries((view) => {
      for (const ownId of view.players.keys()) {
        const plays = view.plays.filter((play) => findSeat(play, ownId));
        const opponents = listPlayerIds(reference.listRecords(view, plays))
          .filter((playerId) => playerId !== ownId)
          .map((playerId) => ({
            playerId,
            together: { count: plays.filter((play) => findSeat(play, playerId)).length },
            wins: { count: reference.countDefeats(plays, ownId, playerId) },
            losses: { count: reference.countDefeats(plays, playerId, ownId) },
          }));
        const company = sortDescending(opponents, ({ together }) => together.count);
        const [nemesis] = sortDescending(
          company.filter(({ wins, losses }) => losses.count >= 3 && losses.count > wins.count),
          ({ losses }) => losses.count,
          ({ wins }) => -wins.count,
        );
        const stats = computePlayerStats(view, ownId);

        expect(stats.opponents).toMatchObject(company);
        expect(stats.nemesis?.playerId).toBe(nemesis?.playerId);
      }
    }));

  it("each game's scores and durations equal the reference", () =>
    assertForLibraries((view) => {
      for (const game of view.games.values()) {
        const plays = view.plays.filter(({ gameId }) => gameId === game.id);
        const stats = computeGameStats(view, game.id);

        expect({
          average: stats.averageScore?.score,
          best: stats.bestScore?.score,
          winning: stats.typicalWinningScore?.score,
        }).toEqual(reference.computeScoreFigures(plays, game));
        for (const row of stats.tableSizes) {
          const tablePlays = plays.filter((play) => play.participants.length === row.tableSize);
          const { average, winning } = reference.computeScoreFigures(tablePlays, game);
          const durations = tablePlays.flatMap(({ durationMin }) => durationMin ?? []);
          expect([row.averageScore?.score, row.typicalWinningScore?.score]).toEqual([
            average,
            winning,
          ]);
          expect(row.typicalTime?.minutes ?? NaN).toBe(
            Math.round(reference.computeMedian(durations)),
          );
        }
      }
    }));

  it("each game's wins by player, role and start player equal the reference", () =>
    assertForLibraries((view) => {
      for (const gameId of view.games.keys()) {
        const plays = view.plays.filter((play) => play.gameId === gameId);
        const countedPlays = plays.filter((play) => !play.resultIgnored);
        const thief = reference.countSeatWins(
          countedPlays,
          (seat) => seat.role?.toLowerCase() === 'thief',
        );
        const starter = reference.countSeatWins(
          plays.filter(reference.isCompetitive),
          (seat) => seat.startPlayer,
        );
        const { players, roles, startPlayer } = computeGameStats(view, gameId);

        expect(
          players.map(({ playerId, overall }) => ({ playerId, ...extractCounts(overall) })),
        ).toEqual(sortDescending(reference.listRecords(view, plays), getWinCount, computeRate));
        expect(
          roles.filter(({ role }) => role.toLowerCase() === 'thief').map(extractCounts),
        ).toEqual(thief.playCount > 0 ? [thief] : []);
        expect(startPlayer && extractCounts(startPlayer)).toEqual(
          hasThreePlays(starter) ? starter : null,
        );
      }
    }));
});

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { LibraryView } from '../../src/library';
import { getCalendarDate } from '../../src/rules';
import { CHECKPOINT_INTERVAL, countSeats } from '../../src/stats/seatCounts';
import { selectPlays } from '../../src/stats/selection';
import { buildPlay, buildPlayer } from '../support';
import { ana, ben, cleo, dan, riverTrade } from './fixtures';

const PLAY_COUNT = 3 * CHECKPOINT_INTERVAL;
const PLAYERS = [ana, ben, cleo, dan, buildPlayer('Eve')];

function getDate(dayIndex: number) {
  return new Date(2015, 0, 1 + dayIndex, 12);
}

function createPlay(playIndex: number, dayIndex: number, tableSize: number) {
  const seats = PLAYERS.slice(0, tableSize).map(({ id }, seatIndex) => ({
    playerId: id,
    isWinner: seatIndex === dayIndex % 4,
  }));
  const playedAt = getDate(dayIndex).toISOString();
  return buildPlay(`play ${playIndex}`, riverTrade, seats, { playedAt });
}

/** One play a day, with up to three players. */
const plays = Array.from({ length: PLAY_COUNT }, (_, index) =>
  createPlay(index, index, 1 + (index % 3)),
);

/** Any index, or one on or next to a checkpoint. */
const index = fc.oneof(
  fc.nat(PLAY_COUNT + CHECKPOINT_INTERVAL),
  fc
    .tuple(fc.nat(3), fc.integer({ min: -2, max: 1 }))
    .map(([count, offset]) => count * CHECKPOINT_INTERVAL + offset),
);
const calendarDate = index.map((dayIndex) => getCalendarDate(getDate(dayIndex)));

/** A table of four or five brings players and categories that the checkpoints do not have yet. */
const step = fc.record({
  play: fc.tuple(index, index, fc.integer({ min: 1, max: 5 })).map((args) => createPlay(...args)),
  deletedAt: fc.constantFrom(null, null, '2024-01-01T00:00:00.000Z'),
  period: fc.record({ from: calendarDate, to: calendarDate }, { requiredKeys: [] }),
});

it("a period's running totals equal a count of its seats, after random edits", () => {
  const property = fc.property(fc.array(step, { minLength: 6 }), (steps) => {
    let view = LibraryView.create({
      games: new Map(),
      players: new Map(),
      expansions: new Map(),
      plays: new Map(plays.map((play) => [play.id, play])),
    });
    for (const { play, deletedAt, period } of steps) {
      const storedPlays = new Map(view.stored.plays).set(play.id, { ...play, deletedAt });
      view = view.update({ ...view.stored, plays: storedPlays }, new Set([play.id]));
      const selection = selectPlays(view, period);

      expect(selection.isWholePeriod).toBe(true);
      expect(countSeats(selection)).toEqual(countSeats({ ...selection, isWholePeriod: false }));
    }
  });
  fc.assert(property, { numRuns: 30 });
});

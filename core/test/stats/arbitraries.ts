import fc from 'fast-check';
import { vi } from 'vitest';

import {
  deleteGameWithPlays,
  deletePlay,
  editUnit,
  type LibraryView,
  saveGame,
  savePlay,
  savePlayer,
  type Transaction,
} from '../../src/library';
import { COLLECTION_STATUSES, COOP_RESULTS, SCORING_MODES } from '../../src/model';
import { applyScoringMode } from '../../src/rules';
import { computeOverview, listCollection, listRoster, type StatsFilter } from '../../src/stats';
import {
  buildExpansion,
  buildGame,
  buildPlay,
  buildPlayer,
  createTestId,
  openTestLibrary,
} from '../support';
import { ana, ben, cleo, dan, orleans, riverTrade, TODAY } from './fixtures';

const MAX_PLAY_COUNT = 40;
const GAMES = [
  riverTrade,
  orleans,
  buildGame('Golf', { scoringMode: 'lowest', pricePaid: '20' }),
  buildGame('Outbreak', { scoringMode: 'coop', playTimeMin: 45 }),
];
const PLAYERS = [ana, ben, cleo, dan, buildPlayer('Åke')];
const EXPANSION = buildExpansion('Harbors', riverTrade);

const gameId = fc.constantFrom(...GAMES.map(({ id }) => id));
const playerId = fc.constantFrom(...PLAYERS.map(({ id }) => id));
const playLabel = fc.nat(MAX_PLAY_COUNT).map((index) => `play ${index}`);
const location = fc.constantFrom('Home', 'Café', 'cafe');

/** Whole hours, so that many instants fall on or next to midnight in some time zone. */
const instant = fc.nat(24 * 500).map((hour) => new Date(Date.UTC(2023, 2, 1, hour)).toISOString());
const calendarDate = instant.map((text) => text.slice(0, 10));

const seat = fc.record({
  playerId: fc.option(playerId),
  isWinner: fc.boolean(),
  score: fc.option(fc.integer({ min: -20, max: 60 }).map((quarters) => String(quarters / 4))),
  firstPlay: fc.boolean(),
  startPlayer: fc.constantFrom(false, false, true),
  role: fc.constantFrom(null, 'Thief', 'thief', 'Mage'),
});

const playFactory = fc
  .record({
    game: fc.constantFrom(...GAMES),
    otherMode: fc.constantFrom(null, null, null, null, null, null, ...SCORING_MODES),
    seats: fc.uniqueArray(seat, {
      minLength: 1,
      maxLength: 4,
      comparator: (left, right) => left.playerId !== null && left.playerId === right.playerId,
    }),
    playedAt: instant,
    durationMin: fc.option(fc.integer({ min: 1, max: 240 })),
    location: fc.option(location),
    coopResult: fc.constantFrom(...COOP_RESULTS),
    resultIgnored: fc.constantFrom(false, false, false, false, true),
    expansionIds: fc.subarray([EXPANSION.id]),
  })
  .map(({ game, otherMode, seats, ...fields }) => (label: string) => {
    const scoringMode = otherMode ?? game.scoringMode;
    return applyScoringMode(buildPlay(label, game, seats, { ...fields, scoringMode }));
  });

function createEdit<Input>(
  input: fc.Arbitrary<Input>,
  applyEdit: (transaction: Transaction, input: Input) => void,
) {
  return input.map((value) => (transaction: Transaction) => applyEdit(transaction, value));
}

const edit = fc.oneof(
  createEdit(fc.tuple(playFactory, playLabel), (transaction, [createPlay, label]) =>
    savePlay(transaction, createPlay(label)),
  ),
  createEdit(playLabel.map(createTestId), deletePlay),
  createEdit(gameId, deleteGameWithPlays),
  createEdit(
    fc.record({
      id: gameId,
      scoringMode: fc.constantFrom(...SCORING_MODES),
      status: fc.constantFrom(...COLLECTION_STATUSES),
    }),
    saveGame,
  ),
  createEdit(fc.record({ id: playerId, isMe: fc.boolean(), archived: fc.boolean() }), savePlayer),
  createEdit(fc.record({ id: playerId, name: fc.constantFrom('Abe', 'Zoë') }), savePlayer),
  createEdit(fc.record({ id: playerId, mergedInto: playerId }), (transaction, fields) =>
    editUnit(transaction, 'players', fields),
  ),
  createEdit(fc.record({ id: gameId, mergedInto: gameId }), (transaction, fields) =>
    editUnit(transaction, 'games', fields),
  ),
);

const statsFilter: fc.Arbitrary<StatsFilter> = fc.oneof(
  fc.constant({}),
  fc.tuple(calendarDate, calendarDate).map((dates) => {
    const [from, to] = dates.sort();
    return { from, to };
  }),
  fc.record(
    {
      from: calendarDate,
      playerIds: fc.uniqueArray(playerId, { maxLength: 2 }),
      location,
      tableSize: fc.integer({ min: 1, max: 4 }),
    },
    { requiredKeys: [] },
  ),
);

const scenario = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
  hasMe: fc.boolean(),
  playFactories: fc.array(playFactory, { maxLength: MAX_PLAY_COUNT, size: 'max' }),
  edits: fc.array(edit, { maxLength: 6 }),
  filter: statsFilter,
});

/** Runs `check` on random libraries, each after random edits, deletions and merges. */
export async function assertForLibraries(check: (view: LibraryView, filter: StatsFilter) => void) {
  const property = fc.asyncProperty(scenario, async (input) => {
    vi.stubEnv('TZ', input.timeZone);
    const { library } = await openTestLibrary({
      games: GAMES,
      players: PLAYERS.map((player) => ({ ...player, isMe: input.hasMe && player === ana })),
      expansions: [EXPANSION],
      plays: input.playFactories.map((createPlay, index) => createPlay(`play ${index}`)),
    });
    for (const applyEdit of input.edits) {
      // Fills the caches that the edit has to invalidate.
      const view = library.getView();
      computeOverview(view, input.filter, TODAY);
      listCollection(view, 'name');
      listRoster(view);
      await library.transact(applyEdit);
    }
    check(library.getView(), input.filter);
  });
  await fc.assert(property, { numRuns: 60 });
}

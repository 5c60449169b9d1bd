import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import type { LibraryView } from '../../../src/library';
import { COOP_RESULTS, SCORING_MODES } from '../../../src/model';
import { applyScoringMode, convertFromHundredths, getNameKey } from '../../../src/rules';
import { exportPlaysCsv } from '../../../src/transfer/csvExport';
import {
  buildExpansion,
  buildGame,
  buildPlay,
  buildPlayer,
  openTestLibrary,
  type TestRecords,
} from '../../support';
import { ignoreProgress, importIntoEmptyLibrary, planFiles } from '../support';

const AWKWARD_TEXTS = ['=1+1', "'=x", '-', '—', '@a', 'Guest', 'Total', 'None', 'A; "B"', 'A\nB'];

const textArbitrary = fc
  .oneof(
    fc.constantFrom(...AWKWARD_TEXTS, 'Ada (2)', 'Mum & Dad', '011', 'A\r\nB', 'Zoë'),
    fc.string({ maxLength: 8 }),
  )
  .map((text) => text.trim())
  .filter(Boolean);

const optionalText = fc.option(textArbitrary, { freq: 2 });
const scoreArbitrary = fc.integer({ min: -9_999_999, max: 9_999_999 }).map(convertFromHundredths);

function createNamesArbitrary(count: number) {
  return fc.uniqueArray(textArbitrary, {
    selector: getNameKey,
    minLength: count,
    maxLength: count,
  });
}

const participantArbitrary = fc.record({
  isGuest: fc.boolean(),
  score: fc.option(fc.oneof(fc.constant('0'), scoreArbitrary)),
  scorePart: scoreArbitrary,
  isWinner: fc.boolean(),
  team: optionalText,
  role: optionalText,
  place: fc.option(fc.integer({ min: 1, max: 100 })),
  firstPlay: fc.boolean(),
  startPlayer: fc.boolean(),
});

const playArbitrary = fc.record({
  gameIndex: fc.nat(1),
  expansionCount: fc.nat(2),
  scoreSheetLabels: fc.option(fc.array(textArbitrary, { minLength: 1, maxLength: 3 })),
  participants: fc.array(participantArbitrary, { minLength: 1, maxLength: 4 }),
  playedAt: fc
    .date({ min: new Date('1990-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString()),
  durationMin: fc.option(fc.integer({ min: 1, max: 1440 })),
  location: optionalText,
  notes: optionalText,
  variant: optionalText,
  scoringMode: fc.constantFrom(...SCORING_MODES),
  coopResult: fc.constantFrom(...COOP_RESULTS, null),
  resultIgnored: fc.boolean(),
});

const recordsArbitrary = fc
  .record({
    gameNames: fc.tuple(textArbitrary, textArbitrary),
    expansionNames: createNamesArbitrary(2),
    playerNames: createNamesArbitrary(4),
    plays: fc.array(playArbitrary, { minLength: 1, maxLength: 5 }),
  })
  .map(({ gameNames, expansionNames, playerNames, plays }): TestRecords => {
    const games = gameNames.map((name, index) => buildGame(`game ${index}`, { name }));
    const players = playerNames.map((name, index) => buildPlayer(`player ${index}`, { name }));
    const listExpansions = (game: { id: string }) =>
      expansionNames.map((name) => buildExpansion(game.id + name, game, { name }));
    return {
      games,
      players,
      expansions: games.flatMap(listExpansions),
      plays: plays.map(({ participants, scoreSheetLabels, ...fields }, playIndex) => {
        const game = buildGame(`game ${fields.gameIndex}`);
        const expansions = listExpansions(game).slice(0, fields.expansionCount);
        const scores = participants.map(({ scorePart }) => scorePart);
        const seated = participants.map((participant, index) => ({
          ...participant,
          playerId: participant.isGuest ? null : players[index]?.id,
        }));
        return applyScoringMode(
          buildPlay(`play ${playIndex}`, game, seated, {
            ...fields,
            expansionIds: expansions.map(({ id }) => id),
            scoreSheet: scoreSheetLabels?.map((label) => ({ label, scores })),
          }),
        );
      }),
    };
  });

/** Plays by id, without the ids and timestamps that an import assigns. */
function describePlays(view: LibraryView) {
  const entries = view.plays.map(({ createdAt, updatedAt, expansionIds, ...play }) => [
    play.id,
    {
      ...play,
      gameName: view.getGame(play.gameId).name,
      expansionNames: view.getPlayExpansions({ expansionIds }).map(({ name }) => name),
      participants: play.participants.map(({ id, playerId, ...participant }) => ({
        ...participant,
        name: playerId && view.getPlayer(playerId).name,
      })),
    },
  ]);
  return Object.fromEntries(entries);
}

describe('exportPlaysCsv', () => {
  async function exportExample() {
    const game = buildGame('Azul');
    const player = buildPlayer('=1+1');
    const play = buildPlay('play', game, [{ playerId: player.id, score: '-3' }, { score: '7.5' }]);
    const { library } = await openTestLibrary({ games: [game], players: [player], plays: [play] });
    const text = await exportPlaysCsv(library.getView(), ignoreProgress);
    return { text, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
  }

  it('has a row for each participant', async () => {
    expect((await exportExample()).rows).toMatchObject([
      { Date: '2024-01-01', Game: 'Azul', Rank: '2' },
      { Date: '2024-01-01', Game: 'Azul', Rank: '1', Player: 'Guest' },
    ]);
  });

  it('escapes a name that looks like a formula, but not a negative score', async () => {
    expect((await exportExample()).text).toContain(`,"'=1+1",-3,`);
  });

  it('starts with a byte order mark', async () => {
    expect((await exportExample()).text).toMatch(/^\uFEFFDate,/);
  });

  it('imports into an empty library as the same plays', async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const { library } = await openTestLibrary(records);
        const { view, plan } = await importIntoEmptyLibrary(
          await exportPlaysCsv(library.getView(), ignoreProgress),
        );
        expect(plan.openQuestions).toEqual([]);
        expect(describePlays(view)).toEqual(describePlays(library.getView()));
      }),
    );
  });

  it('adds nothing to the library that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const { library } = await openTestLibrary(records);
        const plan = await planFiles(library, [
          await exportPlaysCsv(library.getView(), ignoreProgress),
        ]);
        expect(plan.units).toEqual([]);
      }),
    );
  });
});

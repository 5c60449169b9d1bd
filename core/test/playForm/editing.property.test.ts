import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { PlayFormValues } from '../../src/library';
import { COOP_RESULTS, type Play, SCORING_MODES } from '../../src/model';
import {
  commitPlayDraft,
  createEditDraft,
  updateParticipant,
  validatePlayDraft,
} from '../../src/playForm';
import { applyScoringMode } from '../../src/rules';
import { buildPlay, openTestLibrary } from '../support';
import { game, getParticipant, NOW_MS, records } from './fixtures';

// Values that an import or a sync can store, and that the form would normalize if they were typed.
const textArbitrary = fc.constantFrom(null, '', ' ', 'Red', ' Red ', 'two\nlines\n');
const scoreArbitrary = fc.constantFrom(null, '0', '-0', '007', '64.50', '-3');
const playedAtArbitrary = fc.constantFrom(
  '2024-03-05T19:10:42.123Z',
  '1850-01-01T12:00:00.000Z',
  // Both are 01:30 in Los Angeles.
  '2023-11-05T08:30:00.000Z',
  '2023-11-05T09:30:00.000Z',
);

const participantArbitrary = fc.record({
  score: scoreArbitrary,
  isWinner: fc.boolean(),
  team: textArbitrary,
  firstPlay: fc.boolean(),
  place: fc.option(fc.integer({ min: 1, max: 3 })),
  role: textArbitrary,
  startPlayer: fc.boolean(),
});

const sheetRowArbitrary = fc.record({
  label: fc.constantFrom('', 'Birds', ' Eggs '),
  scores: fc.array(scoreArbitrary, { maxLength: 6 }),
});

const fieldsArbitrary = fc.record({
  playedAt: playedAtArbitrary,
  durationMin: fc.option(fc.integer({ min: 1, max: 1440 })),
  location: textArbitrary,
  variant: textArbitrary,
  notes: textArbitrary,
  scoringMode: fc.constantFrom(...SCORING_MODES),
  coopResult: fc.constantFrom(null, ...COOP_RESULTS),
  resultIgnored: fc.boolean(),
  scoreSheet: fc.option(fc.array(sheetRowArbitrary, { maxLength: 3 })),
  sourceIds: fc.constant(['bgg:1']),
});

const playArbitrary = fc
  .tuple(fc.array(participantArbitrary, { minLength: 1, maxLength: 5 }), fieldsArbitrary)
  .map(([participants, fields]) =>
    buildPlay(
      'play',
      game,
      participants.map((participant, index) => ({
        ...participant,
        playerId: records.players[index]?.id,
      })),
      fields,
    ),
  );

async function editPlay(play: Play, editValues: (values: PlayFormValues) => PlayFormValues) {
  const { library } = await openTestLibrary({ ...records, plays: [play] });
  const initialDraft = createEditDraft(library.getView(), play);
  const draft = { ...initialDraft, values: editValues(initialDraft.values) };
  expect(validatePlayDraft(library.getView(), draft, NOW_MS)).toEqual({});
  await library.transact((transaction) => commitPlayDraft(transaction, draft));
  return library.getState().plays.get(play.id);
}

describe('editing any stored play', () => {
  const updatedAt = new Date(NOW_MS).toISOString();
  const rankedPlayArbitrary = playArbitrary.map(applyScoringMode);

  beforeEach(() => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('changes nothing if it is saved untouched', async () => {
    await fc.assert(
      fc.asyncProperty(playArbitrary, async (play) => {
        expect(await editPlay(play, (values) => values)).toBe(play);
      }),
    );
  });

  it.each<[Partial<PlayFormValues>, Partial<Play>]>([
    [{ notes: ' Close game ' }, { notes: 'Close game' }],
    [{ location: 'Club' }, { location: 'Club' }],
    [{ date: '2024-07-01', time: '23:30' }, { playedAt: '2024-07-02T06:30:00.000Z' }],
  ])('changes no other field with the edit %j', async (typedFields, expectedFields) => {
    await fc.assert(
      fc.asyncProperty(rankedPlayArbitrary, async (play) => {
        const saved = await editPlay(play, (values) => ({ ...values, ...typedFields }));
        expect(saved).toEqual({ ...play, ...expectedFields, updatedAt });
      }),
    );
  });

  it("changes no other field with an edit of one participant's role", async () => {
    await fc.assert(
      fc.asyncProperty(rankedPlayArbitrary, async (play) => {
        const saved = await editPlay(play, (values) =>
          updateParticipant(values, getParticipant(values, 0).id, { role: 'Baron' }),
        );
        const [first, ...others] = play.participants;
        expect(saved).toEqual({
          ...play,
          participants: [{ ...first, role: 'Baron' }, ...others],
          updatedAt,
        });
      }),
    );
  });
});

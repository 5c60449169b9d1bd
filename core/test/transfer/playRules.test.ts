import { describe, expect, test } from 'vitest';

import { buildGame, buildPlay, buildPlayer, openTestLibrary } from '../support';
import {
  type BggPlay,
  buildBggPlaysFile,
  importFiles,
  importIntoEmptyLibrary,
  listNoticeSubjects,
} from './support';

/** The imported plays, oldest first. */
async function importPlays(...plays: BggPlay[]) {
  const { view, plan } = await importIntoEmptyLibrary(buildBggPlaysFile(plays));
  return { view, plan, plays: [...view.plays].reverse() };
}

const NO_WINNERS = [{ name: 'Ada' }, { name: 'Bo' }];

describe('quantities', () => {
  test('the plays share the duration, the remainder going to the first', async () => {
    const { plays } = await importPlays({ quantity: 3, length: 62 });
    expect(plays.map(({ durationMin }) => durationMin)).toEqual([22, 20, 20]);
  });

  test('an entry over the limit is listed and the rest are imported', async () => {
    const { plays, plan } = await importPlays({ quantity: 1001 }, {});
    expect(plays).toHaveLength(1);
    expect(listNoticeSubjects(plan, 'quantity-limit')).toEqual(['Azul, 2023-05-06']);
  });

  test('quantities that add up past the limit of an import are refused', async () => {
    const entries = Array.from({ length: 251 }, () => ({ quantity: 1000 }));
    await expect(importPlays(...entries)).rejects.toThrow('limit for one import is 250000');
  });
});

describe('values', () => {
  test.each(['Decisive', '1000000', '1,000'])('the score %s moves to the notes', async (score) => {
    const { plays } = await importPlays({ players: [{ name: 'Ada', score }] });
    expect(plays).toMatchObject([
      { notes: `Score for Ada: ${score}`, participants: [{ score: null }] },
    ]);
  });

  test.each([
    [
      ['0', '0'],
      [null, null],
    ],
    [
      ['0', '4'],
      ['0', '4'],
    ],
    [['0'], ['0']],
    [
      ['21,7', '5--2'],
      ['21.7', '7'],
    ],
  ])('the scores %j read as %j', async (scores, expectedScores) => {
    const { plays } = await importPlays({ players: scores.map((score) => ({ score })) });
    expect(plays[0]?.participants.map(({ score }) => score)).toEqual(expectedScores);
  });

  test('a duration over a day moves to the notes', async () => {
    const { plays } = await importPlays({ length: 1441 });
    expect(plays).toMatchObject([{ durationMin: null, notes: 'Duration: 1441 minutes' }]);
  });

  test('long text is shortened without splitting a character, and listed', async () => {
    const { plays, plan } = await importPlays({ location: '🎲'.repeat(150) });
    expect(plays[0]?.location).toBe(`${'🎲'.repeat(99)}…`);
    expect(listNoticeSubjects(plan, 'shortened')).toHaveLength(1);
  });

  test('an unnamed participant and a repeated name are guests', async () => {
    const { plays } = await importPlays({
      players: [{ name: 'Ada' }, { name: '' }, { name: 'ada' }],
    });
    expect(plays[0]?.participants.map(({ playerId }) => playerId === null)).toEqual([
      false,
      true,
      true,
    ]);
  });
});

describe('dates', () => {
  test('a day without a time is at noon', async () => {
    expect((await importPlays({})).plays[0]?.playedAt).toBe('2023-05-06T12:00:00.000Z');
  });

  test.each(['0000-00-00', '1899-12-31', '2023-02-30'])(
    'a play on %s is listed and left out',
    async (date) => {
      const { plan } = await importPlays({ date });
      expect(plan.units).toEqual([]);
      expect(listNoticeSubjects(plan, 'undated')).toEqual([`Azul, ${date}`]);
    },
  );

  test('an undated play takes the day that the user gives', async () => {
    const { library } = await openTestLibrary();
    const { view } = await importFiles(library, [buildBggPlaysFile([{ date: '' }])], {
      fallbackDay: '2010-01-02',
    });
    expect(view.plays[0]?.playedAt).toBe('2010-01-02T12:00:00.000Z');
  });
});

describe('no winner', () => {
  test('the result of a competitive play is not counted', async () => {
    const { plays } = await importPlays({}, { players: NO_WINNERS });
    expect(plays.map(({ resultIgnored }) => resultIgnored)).toEqual([false, true]);
  });

  test('a solo play is a loss', async () => {
    const { plays } = await importPlays({}, { players: [{ name: 'Ada' }] });
    expect(plays[1]?.resultIgnored).toBe(false);
  });

  test('a co-op play is a loss', async () => {
    const winners = NO_WINNERS.map((player) => ({ ...player, win: 1 }));
    const { plays } = await importPlays({ players: winners }, { players: NO_WINNERS });
    expect(plays[1]).toMatchObject({ coopResult: 'loss', resultIgnored: false });
  });

  test('no result is counted in a file that marks no winner', async () => {
    const { plays } = await importPlays({ players: [{ name: 'Ada' }] });
    expect(plays[0]?.resultIgnored).toBe(true);
  });
});

describe('first-time marks', () => {
  test('without any in the file, the earliest play is marked', async () => {
    const { plays } = await importPlays(
      { date: '2023-02-01' },
      { date: '2023-01-01', quantity: 2 },
    );
    expect(plays.map(({ participants }) => participants[0]?.firstPlay)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("the file's own marks are kept as they are", async () => {
    const { plays } = await importPlays({}, { players: [{ username: 'ada', new: 1 }] });
    expect(plays.map(({ participants }) => participants[0]?.firstPlay)).toEqual([false, true]);
  });

  test('an earlier play in the library counts', async () => {
    const game = buildGame('Azul');
    const ada = buildPlayer('Ada');
    const play = buildPlay('earlier', game, [{ playerId: ada.id }], {
      playedAt: '2020-01-01T12:00:00Z',
    });
    const { library } = await openTestLibrary({ games: [game], players: [ada], plays: [play] });
    const { view } = await importFiles(library, [buildBggPlaysFile([{}])]);
    expect(view.plays[0]?.participants.map(({ firstPlay }) => firstPlay)).toEqual([false, true]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyScoringMode, computeRanks, computeWinners, listStandings } from '../../src/rules';
import { buildGame, buildPlay } from '../support';

const scoreLists = fc.array(fc.option(fc.integer({ min: -8, max: 8 }).map((n) => String(n / 4))));
const scoredModes = fc.constantFrom('highest', 'lowest');

function sortBestFirst(scores, mode) {
  const ascending = scores
    .filter((score) => score !== null)
    .map(Number)
    .sort((left, right) => left - right);
  return mode === 'lowest' ? ascending : ascending.reverse();
}

describe('computeRanks', () => {
  it('skips the rank after a tie', () => {
    expect(computeRanks(['9', '7', '7', '1'], 'highest')).toEqual([1, 2, 2, 4]);
  });

  it('gives a blank score no rank, even where lowest wins', () => {
    expect(computeRanks([null, '0', '3'], 'lowest')).toEqual([null, 1, 2]);
  });

  it.each(['coop', 'none'] as const)('gives no ranks in %s mode', (mode) => {
    expect(computeRanks(['1', '2'], mode)).toEqual([null, null]);
  });

  it('equals the first index of each score in the sorted scores, plus one', () => {
    fc.assert(
      fc.property(scoreLists, scoredModes, (scores, mode) => {
        const sorted = sortBestFirst(scores, mode);
        const expected = scores.map((score) => score && sorted.indexOf(Number(score)) + 1);
        expect(computeRanks(scores, mode)).toEqual(expected);
      }),
    );
  });
});

describe('computeWinners', () => {
  it('marks exactly the holders of the best score', () => {
    fc.assert(
      fc.property(scoreLists, scoredModes, (scores, mode) => {
        const [best] = sortBestFirst(scores, mode);
        const expected = scores.map((score) => score !== null && Number(score) === best);
        expect(computeWinners(scores, mode)).toEqual(expected);
      }),
    );
  });
});

describe('applyScoringMode', () => {
  const coopGame = buildGame('Outbreak', { scoringMode: 'coop' });

  it.each([
    ['win', true],
    ['loss', false],
  ])('gives every participant the co-op result %s', (coopResult, expected) => {
    const play = buildPlay('play', coopGame, [{ isWinner: true }, {}], { coopResult });
    const { participants } = applyScoringMode(play);
    expect(participants.map(({ isWinner }) => isWinner)).toEqual([expected, expected]);
  });

  it('keeps a winner who does not have the best score', () => {
    const play = buildPlay('play', buildGame('Dunes'), [
      { score: '1', isWinner: true },
      { score: '9' },
    ]);
    expect(applyScoringMode(play).participants).toMatchObject([
      { isWinner: true, rank: 2 },
      { isWinner: false, rank: 1 },
    ]);
  });
});

describe('listStandings', () => {
  it('lists the winner first within a tied rank', () => {
    const play = buildPlay('play', buildGame('Dunes'), [
      { score: '5' },
      { score: '5', isWinner: true },
    ]);
    expect(listStandings(play)).toMatchObject([
      { position: 1, participant: { isWinner: true } },
      { position: 1, participant: { isWinner: false } },
    ]);
  });

  it('orders by the entered places where there are no scores', () => {
    const play = buildPlay('play', buildGame('Dunes'), [{}, { place: 2 }, { place: 1 }]);
    expect(listStandings(play).map(({ position }) => position)).toEqual([1, 2, null]);
  });
});

import { describe, expect, it } from 'vitest';

import { buildExpansion, buildGame } from '../support';
import {
  ana,
  ben,
  computeGameStats,
  createView,
  outlineScores,
  outlineWin,
  type PlayOutline,
  repeatPlay,
  riverTrade,
} from './fixtures';

function computeStats(outlines: PlayOutline[], game = riverTrade) {
  return computeGameStats(createView(outlines, { games: [game] }), game.id);
}

describe('computeGameStats', () => {
  it('excludes a blank score from the average and includes a zero', () => {
    expect(computeStats([outlineScores(['31', '0', null])]).averageScore?.score).toBe('15.5');
  });

  it('takes the lowest score as the best where lowest wins', () => {
    const golf = buildGame('Golf', { scoringMode: 'lowest' });

    expect(computeStats([outlineScores(['-3', '12'], {}, golf)], golf).bestScore?.score).toBe('-3');
  });

  it.each([{ scoringMode: 'lowest' }, { resultIgnored: true }])(
    'excludes a play with %o from the score figures',
    (fields) => {
      const stats = computeStats([outlineScores(['10']), outlineScores(['99'], fields)]);

      expect(stats).toMatchObject({ averageScore: { score: '10' }, bestScore: { score: '10' } });
    },
  );

  it('leaves an equaled record with the player who set it', () => {
    const { bestScore } = computeStats([outlineScores(['10', '50']), outlineScores(['50', '10'])]);

    expect(bestScore?.holderIds).toEqual([ben.id]);
  });

  it('takes the median as the typical winning score', () => {
    const outlines = ['40', '42', '200'].map((score) => outlineScores([score, '1']));

    expect(computeStats(outlines).typicalWinningScore?.score).toBe('42');
  });

  it('names the player with the most competitive wins as champion', () => {
    const outlines = [
      ...repeatPlay(5, outlineWin([ana])),
      outlineWin([ana, ben]),
      ...repeatPlay(2, outlineWin([ben, ana])),
    ];

    expect(computeStats(outlines).champion?.playerId).toBe(ben.id);
  });

  it('has no champion when the leaders are tied', () => {
    const outlines = [
      ...repeatPlay(2, outlineWin([ana, ben])),
      ...repeatPlay(2, outlineWin([ben, ana])),
    ];

    expect(computeStats(outlines).champion).toBeNull();
  });

  it('divides the price paid by the number of plays', () => {
    const game = buildGame('Priced', { pricePaid: '50' });

    expect(computeStats(repeatPlay(3, outlineWin([ana], {}, game)), game).costPerPlay).toBe(
      '16.67',
    );
  });

  it("counts an expansion's plays", () => {
    const harbors = buildExpansion('Harbors', riverTrade);
    const outlines = [outlineWin([ana]), outlineWin([ana], { expansionIds: [harbors.id] })];
    const view = createView(outlines, { expansions: [harbors] });

    expect(computeGameStats(view, riverTrade.id).expansions).toMatchObject([
      { expansion: harbors, plays: { count: 1 } },
    ]);
  });

  it('omits every figure for a game without plays', () => {
    expect(computeStats([], buildGame('Unplayed', { pricePaid: '50' }))).toMatchObject({
      champion: null,
      averageScore: null,
      bestScore: null,
      typicalWinningScore: null,
      startPlayer: null,
      costPerPlay: null,
      tableSizes: [],
      roles: [],
    });
  });
});

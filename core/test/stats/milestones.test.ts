import { describe, expect, it } from 'vitest';

import { listPlayMilestones } from '../../src/stats';
import { createTestId } from '../support';
import {
  ana,
  ben,
  createView,
  orleans,
  outlineScores,
  outlineWin,
  type PlayOutline,
  repeatPlay,
} from './fixtures';

const win = outlineWin([ana, ben]);
const loss = outlineWin([ben, ana]);

function listMilestones(outlines: PlayOutline[], playIndex = outlines.length - 1) {
  return listPlayMilestones(createView(outlines), createTestId(`play ${playIndex}`));
}

describe('listPlayMilestones', () => {
  it('reports a score that beats the record', () => {
    expect(listMilestones([outlineScores(['62', '1']), outlineScores(['64.5', '1'])])).toEqual([
      { kind: 'record-score', score: '64.5', holderIds: [ana.id] },
    ]);
  });

  it('does not report a score that only equals the record', () => {
    expect(listMilestones(repeatPlay(2, outlineScores(['62', '1'])))).toEqual([]);
  });

  it("reports a first win, but no record, for a game's first score", () => {
    expect(listMilestones([outlineScores(['62', '1'])])).toEqual([
      { kind: 'first-win', playerId: ana.id },
    ]);
  });

  it('reports the first win of a game that the player has lost before', () => {
    expect(listMilestones([outlineWin([ana, ben], {}, orleans), loss, loss, win])).toEqual([
      { kind: 'first-game-win', playerId: ana.id, attemptCount: 3 },
    ]);
  });

  it('reports the third win in a row', () => {
    expect(listMilestones([loss, win, win, win])).toEqual([
      { kind: 'streak', playerId: ana.id, winCount: 3 },
    ]);
  });

  it("reports a game's tenth play", () => {
    expect(listMilestones(repeatPlay(10, outlineWin([ana])))).toEqual([
      { kind: 'play-count', playCount: 10 },
    ]);
  });

  it('does not credit a play with the streak or the count of later plays', () => {
    expect(listMilestones(repeatPlay(10, win), 1)).toEqual([]);
  });

  it('reports no win for an ignored result', () => {
    expect(listMilestones([outlineWin([ana, ben], { resultIgnored: true })])).toEqual([]);
  });
});

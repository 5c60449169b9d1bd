import { expect, it } from 'vitest';

import { computeWinPercent } from '../../src/rules';

it.each([
  [2, 3, 67],
  [1, 8, 13],
  [29, 200, 15],
  [0, 4, 0],
  [0, 0, null],
])('rounds %i wins in %i plays to %s percent', (winCount, playCount, expected) => {
  expect(computeWinPercent(winCount, playCount)).toBe(expected);
});

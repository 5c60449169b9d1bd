import { computeAxisTicks, computeMonthLabelStep, sampleLine } from '../src/ui/graph/geometry';

describe('computeAxisTicks', () => {
  it.each([
    [0, [0, 1]],
    [3, [0, 1, 2, 3]],
    [7, [0, 2, 4, 6, 8]],
    [41, [0, 20, 40, 60]],
    [230, [0, 100, 200, 300]],
  ])('covers a peak of %i with whole, round values', (maxValue, expectedTicks) => {
    expect(computeAxisTicks(maxValue)).toEqual(expectedTicks);
  });
});

describe('computeMonthLabelStep', () => {
  it('rounds up to a divisor or a multiple of a year', () => {
    expect([0.2, 1.8, 4, 7, 18].map(computeMonthLabelStep)).toEqual([1, 2, 6, 12, 24]);
  });
});

describe('sampleLine', () => {
  it('holds a lone peak for five pixels, so that the spline reaches it', () => {
    expect(sampleLine([0, 8, 0], 16)).toEqual([0, 0, 0, 2, 4, 6, 8, 8, 8, 8, 8, 6, 4, 2, 0, 0, 0]);
  });
});

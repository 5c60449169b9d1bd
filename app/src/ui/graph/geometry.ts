import { monthsInYear } from 'date-fns/constants';

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_FACTORS = [1, 2, 5];
const MONTH_LABEL_STEPS = [1, 2, 3, 6];

/** The pixels on each side of a value over which the line stays level. */
const PLATEAU_RADIUS = 2;

/** Whole, round values from 0 up to the first that is at least `maxValue`. */
export function computeAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_TICK_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** The months between two axis labels: at least `minStep`, and a divisor or multiple of a year. */
export function computeMonthLabelStep(minStep: number): number {
  const step = MONTH_LABEL_STEPS.find((candidate) => candidate >= minStep);
  return step ?? Math.ceil(minStep / monthsInYear) * monthsInYear;
}

/**
 * One sample for each pixel from 0 to `width`, joining `values` with straight lines. The graph's
 * spline averages neighboring samples, so each value is held for a few pixels to keep its height.
 */
export function sampleLine(values: readonly number[], width: number): number[] {
  const segmentWidth = width / (values.length - 1);
  const slopeWidth = segmentWidth - 2 * PLATEAU_RADIUS;
  return Array.from({ length: width + 1 }, (_, x) => {
    const index = Math.floor(x / segmentWidth);
    const startValue = values[index] ?? 0;
    const endValue = values[index + 1] ?? startValue;
    const progress = (x - index * segmentWidth - PLATEAU_RADIUS) / slopeWidth;
    return startValue + (endValue - startValue) * Math.min(Math.max(progress, 0), 1);
  });
}

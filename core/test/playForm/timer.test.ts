import { describe, expect, it } from 'vitest';

import {
  getDurationText,
  pauseTimer,
  setDuration,
  startTimer,
  stopTimer,
} from '../../src/playForm';
import { createValues } from './fixtures';

const MINUTE_MS = 60_000;
const running = startTimer(createValues(), 0);

describe('the timer', () => {
  it('does not count the time for which it was paused', () => {
    const resumed = startTimer(pauseTimer(running, 20 * MINUTE_MS), 50 * MINUTE_MS);
    expect(getDurationText(resumed, 55 * MINUTE_MS)).toBe('25');
  });

  it('fills the duration, to the nearest minute, when it is stopped', () => {
    expect(stopTimer(running, 41.6 * MINUTE_MS)).toMatchObject({ duration: '42', timer: null });
  });

  it('gives at least one minute', () => {
    expect(getDurationText(running, 5000)).toBe('1');
  });

  it('counts on from a typed duration', () => {
    expect(getDurationText(startTimer(setDuration(running, '30'), 0), 5 * MINUTE_MS)).toBe('35');
  });

  it('gives way to a typed duration', () => {
    expect(getDurationText(setDuration(running, '30'), 90 * MINUTE_MS)).toBe('30');
  });

  it('keeps the counted time when the clock is set back', () => {
    const resumed = startTimer(pauseTimer(running, 20 * MINUTE_MS), 50 * MINUTE_MS);
    expect(getDurationText(resumed, 0)).toBe('20');
  });
});

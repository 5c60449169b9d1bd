import { millisecondsInMinute } from 'date-fns/constants';

import type { PlayFormValues, PlayTimer } from '../library';
import { durationSchema, MIN_DURATION_MINUTES } from '../model';
import { createIntegerInputSchema } from '../rules';

// The timer is wall-clock arithmetic on stored values, so it keeps counting while the app is closed.

export const durationInputSchema = createIntegerInputSchema(durationSchema);

export function getElapsedMs({ accumulatedMs, resumedAtMs }: PlayTimer, nowMs: number): number {
  return accumulatedMs + (resumedAtMs === null ? 0 : Math.max(0, nowMs - resumedAtMs));
}

/** Resumes the timer, or starts one that counts on from the typed duration. */
export function startTimer(values: PlayFormValues, nowMs: number): PlayFormValues {
  const accumulatedMs = values.timer
    ? getElapsedMs(values.timer, nowMs)
    : (durationInputSchema.safeParse(values.duration).data ?? 0) * millisecondsInMinute;
  return { ...values, duration: '', timer: { accumulatedMs, resumedAtMs: nowMs } };
}

export function pauseTimer(values: PlayFormValues, nowMs: number): PlayFormValues {
  if (!values.timer) return values;
  const timer = { accumulatedMs: getElapsedMs(values.timer, nowMs), resumedAtMs: null };
  return { ...values, duration: getDurationText(values, nowMs), timer };
}

export function stopTimer(values: PlayFormValues, nowMs: number): PlayFormValues {
  return setDuration(values, getDurationText(values, nowMs));
}

/** A typed duration replaces the timer. */
export function setDuration(values: PlayFormValues, duration: string): PlayFormValues {
  return { ...values, duration, timer: null };
}

/** The timer's minutes at `nowMs`, or the typed duration if there is no timer. */
export function getDurationText({ duration, timer }: PlayFormValues, nowMs: number): string {
  if (!timer) return duration;
  const minutes = Math.round(getElapsedMs(timer, nowMs) / millisecondsInMinute);
  return String(Math.max(MIN_DURATION_MINUTES, minutes));
}

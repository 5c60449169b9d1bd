import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import type { PlayFormValues } from '../library';
import { calendarDateSchema, MIN_PLAY_YEAR } from '../model';
import { getCalendarDate } from '../rules';

export type PlayedAtValues = Pick<PlayFormValues, 'initialPlayedAtMs' | 'date' | 'time'>;

export const playDateSchema = calendarDateSchema.refine(
  (date) => date >= `${MIN_PLAY_YEAR}-01-01`,
  `Enter a date in ${MIN_PLAY_YEAR} or later`,
);

export const playTimeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'Enter a time, such as 19:30',
});

/** What the date and time fields hold, in the device's time zone. */
export function getLocalDateTime({ initialPlayedAtMs, date, time }: PlayedAtValues): {
  date: string;
  time: string;
} {
  return {
    date: date ?? getCalendarDate(initialPlayedAtMs),
    time: time ?? lightFormat(initialPlayedAtMs, 'HH:mm'),
  };
}

/**
 * NaN while the text is invalid. Unchanged text gives the initial instant, since parsing it would
 * lose the seconds, and the offset of a time that occurs twice when DST ends.
 */
export function getPlayedAtMs(values: PlayedAtValues): number {
  const { date, time } = getLocalDateTime(values);
  const initial = getLocalDateTime({ ...values, date: null, time: null });
  if (date === initial.date && time === initial.time) return values.initialPlayedAtMs;
  return parseISO(`${date}T${time}`).getTime();
}

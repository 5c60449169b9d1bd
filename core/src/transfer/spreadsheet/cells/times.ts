import { minutesInHour } from 'date-fns/constants';

/** `19:30`, `7:30 PM` or `19:30:05.250+02:00`. */
const TIME_PATTERN =
  /(\d{1,2}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?\s?(?:([ap])(?:\.\s?)?m\b\.?)?\s?(?:(z|utc|gmt)\b)?([+-]\d\d:?\d\d)?/i;

const HOURS_PER_HALF_DAY = 12;
const CLOCK_DURATION_PATTERN = /^(\d+):([0-5]\d)(?::[0-5]\d)?$/;
const WORDED_DURATION_PATTERN =
  /^(?:([\d.]+) ?(?:h[a-z]*|std|stunden?|uur|or[ae])\.? ?)?(?:([\d.]+) ?(?:m|min[a-z]*|')?\.?)?$/;

/** The time of day in `cell`, in ISO 8601 with its offset if it has one. */
export function parseTime(cell: string): string | undefined {
  const match = TIME_PATTERN.exec(addMissingColon(cell));
  if (!match) return undefined;
  const [, hourText, minutes = '', seconds, meridiem, utcName, offset] = match;
  const hour = convertTo24Hour(Number(hourText), meridiem?.toLowerCase());
  if (hour >= 2 * HOURS_PER_HALF_DAY) return undefined;

  // Without seconds or a zone name, `19:00-21:30` is a range and not an offset.
  const explicitOffset = seconds || utcName ? offset : undefined;
  const zone = explicitOffset ?? (utcName ? 'Z' : '');
  return `${String(hour).padStart(2, '0')}:${minutes}:${seconds ?? '00'}${zone}`;
}

export function removeTime(cell: string): string {
  return addMissingColon(cell)
    .replace(TIME_PATTERN, ' ')
    .trim()
    .replace(/(\d)T$/, '$1');
}

/** Rewrites `19.30`, `19h30` and `7pm`. */
function addMissingColon(cell: string): string {
  return cell
    .replace(/^(\d\d?)\.(\d\d)$/, '$1:$2')
    .replace(/(\d)h(\d\d)$/i, '$1:$2')
    .replace(/((?:^| )\d\d?) ?([ap]m)$/i, '$1:00$2');
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (!meridiem) return hour;
  return (hour % HOURS_PER_HALF_DAY) + (meridiem === 'p' ? HOURS_PER_HALF_DAY : 0);
}

/** Minutes from `90`, `90 min`, `1:30`, `1h 30m` or `1,5 h`. A bare number is in `unit`. */
export function parseDuration(cell: string, unit: 'minutes' | 'hours'): number | undefined {
  const text = cell.toLowerCase().replace(',', '.').replace(/^~ ?/, '');
  const textWithUnit = unit === 'hours' && /^[\d.]+$/.test(text) ? `${text}h` : text;
  const match = CLOCK_DURATION_PATTERN.exec(text) ?? WORDED_DURATION_PATTERN.exec(textWithUnit);
  if (!match) return undefined;
  const [, hours = '0', minutes = '0'] = match;
  const duration = Math.round(Number(hours) * minutesInHour + Number(minutes));
  return Number.isFinite(duration) ? duration : undefined;
}

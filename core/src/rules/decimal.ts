import type { Result } from '../model';

export type DecimalError = 'malformed' | 'ambiguous-separator' | 'too-precise';

const HUNDREDTHS_PER_UNIT = 100;
const DASH_CHARACTERS = /[−–—]/g;
const TERM_PATTERN = /^([+-]?)(\d*)(?:[.,](\d*))?$/;

/** Decimals have at most two fraction digits, so arithmetic on hundredths is exact. */
export function convertToHundredths(decimal: string): number {
  return Math.round(Number(decimal) * HUNDREDTHS_PER_UNIT);
}

/** The canonical decimal string: no trailing zeros, no plus sign and no negative zero. */
export function convertFromHundredths(hundredths: number): string {
  return String(hundredths / HUNDREDTHS_PER_UNIT);
}

/**
 * Evaluates a typed number or sum (`64,5`, `−3`, `12+7-3`) to a canonical decimal string.
 * Blank text is null, never zero. A trailing operator (`86+84+`) is ignored.
 */
export function parseDecimal(text: string): Result<string | null, DecimalError> {
  const expression = text
    .trim()
    .replace(DASH_CHARACTERS, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([+-]) ?/g, '$1')
    .replaceAll('+-', '-');
  if (expression === '') return { ok: true, value: null };

  let totalHundredths = 0;
  for (const term of expression.replace(/[+-]$/, '').split(/(?=[+-])/)) {
    const result = parseTerm(term);
    if (!result.ok) return result;
    totalHundredths += result.value;
  }
  return { ok: true, value: convertFromHundredths(totalHundredths) };
}

function parseTerm(term: string): Result<number, DecimalError> {
  const [, sign = '', whole = '', fraction = ''] = TERM_PATTERN.exec(term) ?? [];
  if (whole === '' && fraction === '') return { ok: false, error: 'malformed' };
  // "1,000" and "1.000" are each one thousand in some locales and one in others.
  if (fraction.length === 3 && Number(whole) > 0) {
    return { ok: false, error: 'ambiguous-separator' };
  }
  if (fraction.length > 2) return { ok: false, error: 'too-precise' };
  return { ok: true, value: convertToHundredths(`${sign}0${whole}.${fraction}`) };
}

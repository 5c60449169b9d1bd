import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseScore } from '../../src/rules';

describe('parseScore', () => {
  it.each([
    ['42', '42'],
    ['0', '0'],
    ['-0', '0'],
    ['64,5', '64.5'],
    ['64.50', '64.5'],
    ['.5', '0.5'],
    ['−3', '-3'],
    [' -52', '-52'],
    ['12+7-3', '16'],
    ['12 + 7', '19'],
    ['5+-2', '3'],
    ['86+84+', '170'],
    ['6.+8', '14'],
    ['0.1+0.2', '0.3'],
    ['-99999.99', '-99999.99'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseScore(text)).toEqual({ ok: true, value: expected });
  });

  it('reads blank text as no score', () => {
    expect(parseScore('  ')).toEqual({ ok: true, value: null });
  });

  it.each([
    ['1,000', 'ambiguous-separator'],
    ['1.000', 'ambiguous-separator'],
    ['0.125', 'too-precise'],
    ['100000', 'out-of-range'],
    ['99999+1', 'out-of-range'],
    ['won', 'malformed'],
    ['-', 'malformed'],
    ['1e3', 'malformed'],
    ['12 7', 'malformed'],
    ['1.2.3', 'malformed'],
    ['5--2', 'malformed'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseScore(text)).toEqual({ ok: false, error: expectedError });
  });

  it('adds decimal terms exactly', () => {
    const hundredthsList = fc.array(fc.integer({ min: -99_999, max: 99_999 }), { minLength: 1 });
    fc.assert(
      fc.property(hundredthsList, (terms) => {
        const text = terms.map((term) => (term / 100).toFixed(2)).join('+');
        const expected = String(terms.reduce((sum, term) => sum + term) / 100);
        expect(parseScore(text)).toEqual({ ok: true, value: expected });
      }),
    );
  });
});

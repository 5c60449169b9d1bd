import { describe, expect, it } from 'vitest';

import { parseDate } from '../../../src/transfer/spreadsheet/cells/dates';
import { getHeaderKey } from '../../../src/transfer/spreadsheet/cells/headers';
import { HEADER_TERMS } from '../../../src/transfer/spreadsheet/cells/headerTerms';
import { parseDuration, parseTime } from '../../../src/transfer/spreadsheet/cells/times';

describe('parseDate', () => {
  it.each([
    '2014-05-09',
    '2014-5-9',
    '2014. 05. 09.',
    '2014年5月9日',
    '20140509',
    '9/5/14',
    '09.05.2014',
    '9-May-2014',
    '9-MAY-14',
    'May 9th, 2014',
    'Friday, 9 May 2014',
    '9. Mai 2014',
    '9 de mayo de 2014',
    '41768',
    '2014-05-09 00:00:00',
  ])('reads %s', (cell) => {
    expect(parseDate(cell, 'day-first')).toBe('2014-05-09');
  });

  it.each([
    ['41768,75', '2014-05-09T18:00:00'],
    ['9/5/2014 12:05 am', '2014-05-09T00:05:00'],
    ['2014-05-09T00:00:00.000Z', '2014-05-09T00:00:00.000Z'],
    ['2014-05-09 19:30:00+02:00', '2014-05-09T19:30:00+02:00'],
  ])('keeps the time of %s', (cell, expected) => {
    expect(parseDate(cell, 'day-first')).toBe(expected);
  });

  it.each(['0000-00-00', '1899-12-31', '31/2/2014', 'May 2014', '9 May', '2014', 'soon'])(
    'finds no date in %s',
    (cell) => {
      expect(parseDate(cell, 'day-first')).toBeUndefined();
    },
  );
});

describe('parseTime', () => {
  it.each(['19:00', '7pm', '7:00 PM', '19h00', '19.00', '19:00-21:30'])('reads %s', (cell) => {
    expect(parseTime(cell)).toBe('19:00:00');
  });
});

describe('parseDuration', () => {
  it.each(['90', '90 min', '~90 Minuten', '1:30', '01:30:00', '1h30', '1 hr 30 mins', '1,5 h'])(
    'reads %s as 90 minutes',
    (cell) => {
      expect(parseDuration(cell, 'minutes')).toBe(90);
    },
  );

  it('reads a bare number in a column of hours', () => {
    expect(parseDuration('1.5', 'hours')).toBe(90);
  });

  it.each(['ages', '60-90', '-5', '1.2.3'])('finds no duration in %s', (cell) => {
    expect(parseDuration(cell, 'minutes')).toBeUndefined();
  });
});

describe('HEADER_TERMS', () => {
  it('lists no header twice, which would hide one of its meanings', () => {
    const keys = Object.values(HEADER_TERMS).flatMap((terms) => terms.split(',').map(getHeaderKey));
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

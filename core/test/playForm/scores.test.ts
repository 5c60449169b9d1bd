import { describe, expect, it } from 'vitest';

import {
  addScoreSheet,
  addSheetRow,
  appendScoreCharacter,
  evaluateSum,
  findNextCell,
  getNewGameRows,
  removeLastSheetRow,
  replaceSumWithResult,
} from '../../src/playForm';
import { createValues, game, getCell, listField, setTeams, typeScores } from './fixtures';

const sheetValues = { ...createValues(), sheetLabels: ['Birds', 'Eggs'] };

describe('the keypad', () => {
  it.each([
    ['', '-', '-'],
    ['12', '+', '12+'],
    ['12+', '-', '12-'],
    ['12-', '3', '12-3'],
  ])('after "%s", the key "%s" gives "%s"', (text, character, expected) => {
    expect(appendScoreCharacter(text, character)).toBe(expected);
  });

  it.each([
    ['12+7-3', '16'],
    ['12+', '12'],
    ['-3', null],
    ['1,000+1', null],
  ])('shows the running sum of "%s" as %s', (text, expected) => {
    expect(evaluateSum(text)).toBe(expected);
  });

  it.each([
    ['12+7', '19'],
    ['12+7..', '12+7..'],
  ])('leaves a cell that holds "%s" with "%s"', (text, expected) => {
    const values = typeScores(createValues(), [text]);
    expect(replaceSumWithResult(values, getCell(values, 0)).participants[0]?.score).toBe(expected);
  });
});

describe('Next', () => {
  it('skips a teammate who shares the score', () => {
    const values = setTeams(createValues(), ['Red', 'Red', 'Blue']);
    expect(findNextCell(values, getCell(values, 0))).toEqual(getCell(values, 2));
  });

  it('wraps to the next row of the sheet', () => {
    expect(findNextCell(sheetValues, getCell(sheetValues, 2, 0))).toEqual(
      getCell(sheetValues, 0, 1),
    );
  });

  it.each([null, 1])('ends after the last cell of row %s', (rowIndex) => {
    expect(findNextCell(sheetValues, getCell(sheetValues, 2, rowIndex))).toBeNull();
  });
});

describe('a score sheet', () => {
  const filled = typeScores(typeScores(sheetValues, ['0.1', '0'], 0), ['0.2', '5+2'], 1);

  it('totals exactly into the scores, and leaves a blank column blank', () => {
    expect(listField(filled, 'score')).toEqual(['0.3', '7', '']);
  });

  it('takes a removed row off the totals', () => {
    expect(listField(removeLastSheetRow(filled), 'score')).toEqual(['0.1', '0', '']);
  });

  it('keeps a typed score when a blank row is removed', () => {
    expect(listField(removeLastSheetRow(typeScores(sheetValues, ['9'])), 'score')).toEqual([
      '9',
      '',
      '',
    ]);
  });

  it.each([
    { labels: ['Birds', ' Eggs '], expected: ['Birds', 'Eggs'] },
    { labels: ['Birds'], expected: null },
    { labels: ['Birds', ''], expected: null },
  ])(
    'offers the rows $labels to a game with the row Birds as $expected',
    ({ labels, expected }) => {
      expect(getNewGameRows({ ...game, scoreSheetRows: ['Birds'] }, labels)).toEqual(expected);
    },
  );

  it('numbers rounds for a game that has no rows', () => {
    expect(addSheetRow(addScoreSheet(createValues(), game)).sheetLabels).toEqual([
      'Round 1',
      'Round 2',
    ]);
  });
});

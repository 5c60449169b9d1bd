import { buildBggPlaysFile, buildBgStatsFile } from '@tracker/core/testing';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildWorkbook } from '../../core/test/transfer/spreadsheet/harness';
import type { Operations } from './coreProgram';
import { bundleForHermes, runOnHermes } from './hermes/runOnHermes';

const GAME_NAME = 'Orléans 🎲';
const PLAYER_NAMES = ['Zoë', 'Bo'];
const PLAYS = [
  { date: '2024-09-01', winnerName: 'Zoë' },
  { date: '2024-11-02', winnerName: 'Bo' },
  { date: '2024-11-30', winnerName: 'Zoë' },
];
const AUTUMN = { from: '2024-09-01', to: '2024-11-30' };

const EXPECTED_SUMMARY = {
  playCount: 3,
  playsPerMonth: [1, 0, 2],
  mostPlayed: [GAME_NAME],
  winPercents: [
    ['Zoë', 67],
    ['Bo', 33],
  ],
};

const ROWS = [
  ['Date', 'Game', 'Players', 'Winner'],
  ...PLAYS.map(({ date, winnerName }) => [date, GAME_NAME, PLAYER_NAMES.join(', '), winnerName]),
];

/** The same three plays in each format. */
const FILES = {
  JSON: buildBgStatsFile({
    games: [{ name: GAME_NAME }],
    players: PLAYER_NAMES.map((name) => ({ name })),
    plays: PLAYS.map(({ date, winnerName }) => ({
      playDate: `${date} 23:30:00`,
      playerScores: PLAYER_NAMES.map((name, index) => ({
        playerRefId: index + 1,
        winner: name === winnerName,
      })),
    })),
  }),
  XML: buildBggPlaysFile(
    PLAYS.map(({ date, winnerName }) => ({
      date,
      item: { name: GAME_NAME.replace('é', '&#233;') },
      players: PLAYER_NAMES.map((name) => ({ name, win: Number(name === winnerName) })),
    })),
  ),
  CSV: ROWS.map((cells) => `"${cells.join('","')}"`).join('\r\n'),
  xlsx: buildWorkbook({ Plays: ROWS }),
};

let bundle: string;

beforeAll(async () => {
  bundle = await bundleForHermes(new URL('coreProgram.ts', import.meta.url));
});

function callOnHermes<Name extends keyof Operations>(
  name: Name,
  parameters: Parameters<Operations[Name]>,
  timeZone?: string,
) {
  return runOnHermes(bundle, { name, parameters }, timeZone);
}

function getByteValues(content: string | Uint8Array) {
  return [...Buffer.from(content)];
}

describe('rules', () => {
  test.each([
    ['64,5', '64.5'],
    ['−3', '-3'],
    ['0.1+0.2', '0.3'],
  ])('the score %s is %s', async (text, value) => {
    expect(await callOnHermes('parseScore', [text])).toEqual({ ok: true, value });
  });

  test('tied scores share a rank, and a blank has none', async () => {
    const ranks = await callOnHermes('computeRanks', [['7', '10', null, '10'], 'highest']);
    expect(ranks).toEqual([3, 1, null, 1]);
  });

  test('search ignores case and accents', async () => {
    const games = [{ name: 'Azul' }, { name: 'Orléans' }];
    expect(await callOnHermes('filterByName', [games, 'orleans'])).toEqual([games[1]]);
  });

  test('sorting ignores case and accents', async () => {
    const games = ['azul', 'Évolution', 'Fuji'].map((name) => ({ id: name, name }));
    expect(await callOnHermes('sortByName', [[...games].reverse()])).toEqual(games);
  });
});

describe('readers and statistics', () => {
  test.each(Object.entries(FILES))('a log in %s gives the expected figures', async (_, content) => {
    const summary = await callOnHermes('summarizeFile', [getByteValues(content), AUTUMN]);
    expect(summary).toEqual(EXPECTED_SUMMARY);
  });

  test.each(['json', 'csv'] as const)('a %s export reads back the same', async (format) => {
    const content = await callOnHermes('exportFile', [getByteValues(FILES.JSON), format]);
    const summary = await callOnHermes('summarizeFile', [getByteValues(String(content)), AUTUMN]);
    expect(summary).toEqual(EXPECTED_SUMMARY);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    '23:30 on 30 November counts in November in %s',
    async (timeZone) => {
      const summary = await callOnHermes(
        'summarizeFile',
        [getByteValues(FILES.JSON), AUTUMN],
        timeZone,
      );
      expect(summary).toEqual(EXPECTED_SUMMARY);
    },
  );
});

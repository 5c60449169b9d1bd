import { randomBytes } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { guessSheetMapping, readWorkbook } from '../../../src/transfer/spreadsheet';
import { buildWorkbook } from './harness';

const LOG = [
  ['Date', 'Game', 'Winner'],
  ['2024-01-05', 'Ra', 'Ada'],
];

describe('readWorkbook', () => {
  it('gives typed cells as the text that a CSV would have', async () => {
    const workbook = buildWorkbook({
      Log: [
        ['Date', 'Time', 'Game', 'Score', 'Won'],
        [{ serial: 45296 }, { serial: 0.8125 }, 1830, 0.1 + 0.2, true],
      ],
    });
    const { sheets } = await readWorkbook(workbook);
    expect(sheets[0]?.grid[1]).toEqual(['2024-01-05', '19:30:00', '1830', '0.3', 'true']);
  });

  it('takes every worksheet of plays, and names the others', async () => {
    const totals = [
      ['Game', 'Ada', 'Bo'],
      ['Ra', 12, 30],
    ];
    const workbook = buildWorkbook({ Totals: totals, Home: LOG, Club: LOG, Empty: [] });
    const { sheets, skippedNames } = await readWorkbook(workbook);
    expect(sheets.map(({ name }) => name)).toEqual(['Home', 'Club']);
    expect(skippedNames).toEqual(['Totals']);
  });

  it('skips a dated list of games beside the log', async () => {
    const games = [
      ['Game', 'Plays', 'Most recent'],
      ['Ra', 12, '2024-01-05'],
    ];
    const { skippedNames } = await readWorkbook(buildWorkbook({ Log: LOG, Games: games }));
    expect(skippedNames).toEqual(['Games']);
  });

  it('reads a workbook that has a chart on a sheet of its own', async () => {
    const entries = unzipSync(buildWorkbook({ Log: LOG }));
    const sheetList = strFromU8(entries['xl/workbook.xml']!).replace(
      '</sheets>',
      '<sheet name="Chart" r:id="chart"/></sheets>',
    );
    const { sheets } = await readWorkbook(
      zipSync({ ...entries, 'xl/workbook.xml': strToU8(sheetList) }),
    );
    expect(sheets.map(({ name }) => name)).toEqual(['Log']);
  });

  it('refuses a workbook that is cut off', async () => {
    const truncated = buildWorkbook({ Log: LOG }).slice(0, -100);
    await expect(readWorkbook(truncated)).rejects.toThrow('cut off or damaged');
  });

  it('refuses another kind of zip file', async () => {
    const archive = zipSync({ 'content.xml': strToU8('<document/>') });
    await expect(readWorkbook(archive)).rejects.toThrow("isn't an .xlsx workbook");
  });

  it('refuses an entry that declares a size past the limit, without unpacking it', async () => {
    // Incompressible, so that the declared size is one that its compressed size could reach.
    const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(400_000) }));
    const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(350_000_000, uncompressedSizeOffset);
    await expect(readWorkbook(archive)).rejects.toThrow('more than 300 MB');
  });
});

describe("a worksheet's name", () => {
  const grid = [
    ['Date', 'Ada', 'Bo'],
    ['2024-01-05', '1', '2'],
  ];

  it('is proposed as the game', () => {
    expect(guessSheetMapping(grid, 'Wingspan').gameName).toBe('Wingspan');
  });

  it.each(['Sheet1', 'Tabelle 2', '2024', 'Scores'])('is not proposed if it is %s', (name) => {
    expect(guessSheetMapping(grid, name).gameName).toBe('');
  });
});

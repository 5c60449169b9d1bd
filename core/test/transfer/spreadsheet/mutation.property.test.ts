import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { flattenUnits, parseUnits, rawChangesSchema } from '../../../src/model';
import type { ImportPlan } from '../../../src/transfer';
import { COLUMN_MEANING_GROUPS, setColumnMeaning } from '../../../src/transfer/spreadsheet';
import { importIntoEmptyLibrary } from '../support';
import { buildWorkbook, guessSheet, importSheet } from './harness';

const SHEETS = [
  'Game,Date,Ada,Bo\nRa,2024-01-05,2f,1\nGo,2024-01-06,1,\n',
  'Date;Game;Player 1;Score 1;Player 2;Score 2\n13.1.24;Ra;Ada;6,5;Bo;-3\n',
  'ID,Name,Date,Plays,Length,Players,Winner\n1,Ra,45296,x2,1:30,"Ada (3), Bo (4)",Bo\n',
  'Date,Game,Player,Birds,Total,Won\n5 Jan 2024,Ra,Ada,3,3,no\n,,Bo,4,4,yes\n',
];
const FRAGMENTS = [',', ';', '\t', '\n', '"', '(', ')', '-', '\0', '\ud800', '999', 'constructor'];

const editArbitrary = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(6),
  insertion: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ maxLength: 3 })),
});

const mutatedSheetArbitrary = fc
  .tuple(fc.constantFrom(...SHEETS), fc.array(editArbitrary, { minLength: 1, maxLength: 5 }))
  .map(([sheet, edits]) =>
    edits.reduce((text, { position, deleteCount, insertion }) => {
      const index = position % (text.length + 1);
      return text.slice(0, index) + insertion + text.slice(index + deleteCount);
    }, sheet),
  );

/** The units that the server would reject. */
function listRejectedUnits({ units }: ImportPlan) {
  return parseUnits(rawChangesSchema.parse(flattenUnits(units))).rejected;
}

/** A refused file gives an empty plan; any other failure throws. */
async function expectImportOrRefusal(content: string | Uint8Array) {
  const { plan } = await importIntoEmptyLibrary(content);
  expect(listRejectedUnits(plan)).toEqual([]);
}

describe('a mutated spreadsheet', () => {
  it('imports valid records or is refused with a message, as text', async () => {
    await fc.assert(fc.asyncProperty(mutatedSheetArbitrary, expectImportOrRefusal), {
      numRuns: 500,
    });
  });

  it('imports valid records or is refused with a message, as a workbook', async () => {
    const workbook = buildWorkbook({
      Log: [
        ['Date', 'Game', 'Ada', 'Bo'],
        [{ serial: 45296 }, 'Ra', 1, 2],
      ],
    });
    await fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (index, byte) =>
        expectImportOrRefusal(workbook.slice().fill(byte, index, index + 1)),
      ),
      { numRuns: 200 },
    );
  });

  it('imports valid records whatever meanings the user gives the columns', async () => {
    const meanings = COLUMN_MEANING_GROUPS.flatMap((group) => group.meanings);
    const changesArbitrary = fc.array(fc.tuple(fc.nat(6), fc.constantFrom(...meanings)));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...SHEETS), changesArbitrary, async (text, changes) => {
        const { grid, mapping: guessedMapping } = guessSheet([text]);
        const mapping = changes.reduce(
          (current, [index, meaning]) => setColumnMeaning(grid, current, index, meaning),
          guessedMapping,
        );
        const { plan } = await importSheet([text], {
          ...mapping,
          gameName: 'Ra',
          winnerRule: 'highest',
        });
        expect(listRejectedUnits(plan)).toEqual([]);
      }),
      { numRuns: 200 },
    );
  });
});

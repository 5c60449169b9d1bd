import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getUnit, listUnits } from '../../src/library';
import { flattenUnits, parseUnits } from '../../src/model';
import { listReferences, serializeBackup } from '../../src/transfer/backup';
import { exportPlaysCsv } from '../../src/transfer/csvExport';
import { openTestLibrary } from '../support';
import {
  buildBggCollectionFile,
  buildBggPlaysFile,
  buildBgStatsFile,
  importFiles,
  importIntoEmptyLibrary,
  ignoreProgress,
  NOW_MS,
} from './support';

const bgStatsFile = buildBgStatsFile({
  games: [
    {
      name: 'Azul',
      bggId: 1,
      minPlayerCount: 2,
      maxPlayerCount: 4,
      copies: [{ statusOwned: 1, metaData: '{"PricePaid":"30"}' }],
    },
    { name: 'Azul: Mosaic', bggId: 2, isExpansion: 1 },
  ],
  plays: [
    { durationMin: 45, bggId: 7, comments: 'Close', expansionPlays: [{ gameRefId: 2 }] },
    {
      scoringSetting: 4,
      scoresheet: '{"groups":[{"rows":[{"label":"Tiles","scores":{"a":"3"}}]}]}',
      playerScores: [{ playerRefId: 1, rank: 1, role: 'Red', metaData: '{"scoreUuid":"a"}' }],
    },
  ],
});

const { view: exportedView } = await importIntoEmptyLibrary(bgStatsFile);

const FILES = {
  backup: serializeBackup(exportedView, NOW_MS),
  'CSV export': await exportPlaysCsv(exportedView, ignoreProgress),
  spreadsheet: 'Date,Game,Players,Winner,Minutes\n2023-05-06,Azul,"Ada (50), Bo (40)",Ada,45\n',
  'collection.csv': 'objectname,objectid,own,minplayers,itemtype\nAzul,1,1,2,standalone\n',
  'BG Stats export': bgStatsFile,
  'plays page': buildBggPlaysFile([
    { quantity: 2, length: 45, location: 'Club', comments: '[thing=2]Mosaic[/thing]' },
    { players: [] },
    { players: [{ name: 'Cy', score: 12, color: 'Red' }] },
  ]),
  'collection XML': buildBggCollectionFile([
    {
      name: 'Azul',
      id: 1,
      status: { own: 1 },
      xml: '<stats minplayers="2" maxplayers="4"/><privateinfo pricepaid="25" acquisitiondate="2021-12-20"/>',
    },
  ]),
};

const REPLACEMENTS = [
  ...['', ' ', '0', '1', '2', '-1', '0.5', '1e999', '99999999999', 'null', 'true', '[]', '{}'],
  ...['"', '<', '&', ',', '\n', '\0', '\\u0000', '\\ud800', '&#0;', '__proto__', 'constructor'],
  ...['Ada', 'Azul', '0000-00-00', '9999-12-31', '🎲'.repeat(150), 'x'.repeat(11_000)],
];

/** Replaces a few words or numbers, which mostly keeps the syntax valid. */
function generateValueMutations(text: string) {
  const parts = text.split(/([\w.-]+)/);
  const edit = fc.tuple(fc.nat((parts.length - 3) / 2), fc.constantFrom(...REPLACEMENTS));
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const mutated = [...parts];
    for (const [wordIndex, replacement] of edits) mutated[wordIndex * 2 + 1] = replacement;
    return mutated.join('');
  });
}

/** Replaces a range of bytes, possibly up to the end of the file. */
function generateByteMutations(text: string) {
  const bytes = new TextEncoder().encode(text);
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(bytes.length), fc.uint8Array({ maxLength: 3 }))
    .map(([start, length, inserted]) =>
      Uint8Array.from([...bytes.slice(0, start), ...inserted, ...bytes.slice(start + length)]),
    );
}

test.each(Object.entries(FILES))(
  'a mutated %s is refused or committed whole and valid',
  async (_, text) => {
    const mutations = fc.oneof(
      { arbitrary: generateValueMutations(text), weight: 4 },
      { arbitrary: generateByteMutations(text), weight: 1 },
    );
    await fc.assert(
      fc.asyncProperty(mutations, async (content) => {
        const { library, storage } = await openTestLibrary();
        const { plan, view } = await importFiles(library, [content]);
        const units = listUnits(view.stored);

        expect(storage.batches.length).toBeLessThanOrEqual(1);
        expect(units).toHaveLength(plan.units.length);
        expect(parseUnits(JSON.parse(JSON.stringify(flattenUnits(units)))).rejected).toEqual([]);
        expect(units.flatMap(listReferences).filter((ref) => !getUnit(view.stored, ref))).toEqual(
          [],
        );
      }),
      { numRuns: 150 },
    );
  },
);

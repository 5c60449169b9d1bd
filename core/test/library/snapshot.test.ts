import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
  createSnapshotPage,
  openLibrary,
  type Snapshot,
  UnsupportedStorageVersionError,
} from '../../src/library';
import { decodeColumns, encodeColumns } from '../../src/library/columns';
import { loadState } from '../../src/library/loadState';
import { loadSnapshot } from '../../src/library/snapshot';
import { stripPlayContent } from '../../src/model';
import { buildGame, buildPlay, openTestLibrary } from '../support';
import version1Values from './storageVersion1.json';

const game = buildGame('Orléans 🎲', { scoreSheetRows: ['Coins'] });
const plays = [
  buildPlay('solo', game, [{ score: '0' }], { notes: '[]', location: '' }),
  buildPlay('teams', game, [{ team: 'Red', isWinner: true }, { team: 'Blue' }, { place: 2 }], {
    sourceIds: ['bgg:1'],
    scoreSheet: [{ label: 'Coins', scores: ['1', null, '3'] }],
  }),
  stripPlayContent(buildPlay('deleted', game, [{}], { deletedAt: '2024-02-01T00:00:00.000Z' })),
];

function listUnitVariants(key: string, record: object) {
  const marks = [null, { rejection: null }, { rejection: 'Too long' }];
  return marks.map((pending) => [key, JSON.stringify({ record, pending })]);
}

const intactEntries = [
  ...Object.entries(version1Values).map(([key, value]) => [key, JSON.stringify(value)]),
  ...listUnitVariants(`games/${game.id}`, game),
  ...plays.flatMap((play) => listUnitVariants(`plays/${play.id}`, play)),
];
const keys = [...new Set(intactEntries.map(([key]) => key)), 'unknown'];
const corruptEntries = keys.filter((key) => key !== 'version').map((key) => [key, '{']);
const storedEntries = [...intactEntries, ...corruptEntries];
const deletions = keys.map((key) => [key, null]);

function createPage(entries) {
  return structuredClone(createSnapshotPage(new Map(entries)));
}

it('columns decode to the rows that were encoded', () => {
  const value = fc.constantFrom(null, false, 0, 1.5, '', '0', 'null', '[]', [], ['a'], { a: [] });
  const row = fc.record({ first: value, second: value }, { requiredKeys: [] });
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(decodeColumns(structuredClone(encodeColumns(rows)))).toEqual(rows);
    }),
  );
});

describe('a snapshot', () => {
  it('loads the same state and deferred writes as the values do', () => {
    const values = fc.shuffledSubarray(storedEntries).map((entries) => [...new Map(entries)]);
    const writes = fc.shuffledSubarray([...storedEntries, ...deletions], { maxLength: 8 });
    fc.assert(
      fc.property(values, fc.nat(keys.length), writes, (entries, splitIndex, laterEntries) => {
        const pages = [entries.slice(0, splitIndex), entries.slice(splitIndex)].map(createPage);
        const currentEntries = [...new Map([...entries, ...laterEntries])];
        expect(loadSnapshot({ pages, laterWrites: new Map(laterEntries) })).toStrictEqual(
          loadState(new Map(currentEntries.filter(([, text]) => text !== null))),
        );
      }),
    );
  });

  it('is rejected once a newer version has written to the storage', () => {
    const snapshot = {
      pages: [createPage(intactEntries)],
      laterWrites: new Map([['version', '2']]),
    };
    expect(() => loadSnapshot(snapshot)).toThrow(UnsupportedStorageVersionError);
  });
});

describe('opening a library', () => {
  it('reads the snapshot instead of every value', async () => {
    const { library, storage, clock } = await openTestLibrary({ games: [game], plays });
    const readAll = vi.fn(storage.readAll);
    const readSnapshot = async () => ({
      pages: [createPage(storage.values)],
      laterWrites: new Map(),
    });

    const reopened = await openLibrary({ storage: { ...storage, readAll, readSnapshot }, clock });

    expect(reopened.getState()).toEqual(library.getState());
    expect(readAll).not.toHaveBeenCalled();
  });

  it.each<[string, () => Promise<Snapshot | null>]>([
    ['is absent', async () => null],
    ['cannot be read', () => Promise.reject(new Error('File not found'))],
    ['has a corrupt page', async () => ({ pages: [null], laterWrites: new Map() })],
  ])('reads every value if the snapshot %s', async (_, readSnapshot) => {
    const { library, storage, clock } = await openTestLibrary({ games: [game], plays });
    const reopened = await openLibrary({ storage: { ...storage, readSnapshot }, clock });
    expect(reopened.getState()).toEqual(library.getState());
  });
});

import { expect, test } from 'vitest';

import { putUnit, saveGame, StorageWriteError } from '../../src/library';
import { commitImport, planImport, readFiles, undoImport } from '../../src/transfer';
import { serializeBackup } from '../../src/transfer/backup';
import { buildGame, buildPlay, buildPlayer, openTestLibrary } from '../support';
import {
  buildBgStatsFile,
  createFile,
  ignoreProgress,
  importFiles,
  NOW_MS,
  planFiles,
} from './support';

const azul = buildGame('Azul');
const file = buildBgStatsFile();

test('planning writes nothing', async () => {
  const { library, storage } = await openTestLibrary();
  await planFiles(library, [file]);
  expect(storage.batches).toEqual([]);
});

test('planning reports rising progress', async () => {
  const { library } = await openTestLibrary();
  const largeFile = buildBgStatsFile({ plays: Array.from({ length: 500 }, () => ({})) });
  const input = await readFiles([createFile(largeFile)], ignoreProgress);
  const fractions: number[] = [];
  await planImport(
    library.getView(),
    { ...input, options: {}, nowMs: NOW_MS },
    async (fraction) => {
      fractions.push(Math.round(fraction * 100));
    },
  );
  expect(new Set(fractions).size).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test('an import is one storage write', async () => {
  const { library, storage } = await openTestLibrary();
  await importFiles(library, [file]);
  expect(storage.batches).toHaveLength(1);
});

test('everything imported is queued for sync', async () => {
  const { library } = await openTestLibrary();
  const { plan } = await importFiles(library, [file]);
  expect(library.getState().pending.size).toBe(plan.units.length);
});

test('a failed write changes nothing', async () => {
  const { library, storage } = await openTestLibrary();
  const expectedState = library.getState();
  storage.writeError = new Error('Quota exceeded');
  await expect(importFiles(library, [file])).rejects.toThrow(StorageWriteError);
  expect(library.getState()).toBe(expectedState);
});

test('a plan made before the library changed is not committed', async () => {
  const { library } = await openTestLibrary();
  const plan = await planFiles(library, [file]);
  await library.transact((transaction) => saveGame(transaction, azul));
  await expect(commitImport(library, plan, {})).rejects.toThrow('has just changed');
  expect(library.getView().plays).toEqual([]);
});

test('undo restores the earlier state, including sync marks and overwritten plays', async () => {
  const play = buildPlay('play', azul, [{}]);
  const newerPlay = { ...play, notes: 'Newer', updatedAt: '2024-02-01T00:00:00.000Z' };
  const otherDevice = await openTestLibrary({ games: [azul], plays: [newerPlay] });
  const backup = serializeBackup(otherDevice.library.getView(), NOW_MS);
  const { library } = await openTestLibrary({ players: [buildPlayer('Ada')], plays: [play] });
  await library.transact((transaction) =>
    putUnit(transaction, { table: 'games', record: azul }, 'sync'),
  );
  const expectedState = library.getState();

  const plan = await planFiles(library, [backup, file]);
  const receipt = await commitImport(library, plan, { areRemoteCoversEnabled: true });
  await library.transact((transaction) => undoImport(transaction, receipt));

  expect(library.getState()).toEqual(expectedState);
});

test('undo is refused once the library has changed again', async () => {
  const { library } = await openTestLibrary();
  const { receipt } = await importFiles(library, [file]);
  await library.transact((transaction) => saveGame(transaction, buildGame('Hive')));
  await expect(library.transact((transaction) => undoImport(transaction, receipt))).rejects.toThrow(
    'has changed since',
  );
  expect(library.getView().plays).toHaveLength(1);
});

test('undo keeps a preference that was changed after the import', async () => {
  const { library } = await openTestLibrary();
  const { receipt } = await importFiles(library, [file]);
  await library.transact(({ draft }) => {
    draft.preferences.areRemoteCoversEnabled = true;
  });
  await library.transact((transaction) => undoImport(transaction, receipt));
  expect(library.getState().preferences.areRemoteCoversEnabled).toBe(true);
});

import { type Library, openLibrary } from '@tracker/core/library';
import { computeRanks, filterByName, parseScore, sortByName } from '@tracker/core/rules';
import { computeOverview, type StatsFilter } from '@tracker/core/stats';
import { openTestLibrary } from '@tracker/core/testing';
import { commitImport, planImport, readFiles } from '@tracker/core/transfer';
import { serializeBackup } from '@tracker/core/transfer/backup';
import { exportPlaysCsv } from '@tracker/core/transfer/csvExport';

import { runProgram } from './hermes/program';

const TODAY = '2024-12-15';

async function ignoreProgress() {}

/** Imports a file into an empty library, then opens the library again from what was stored. */
async function importFile(byteValues: number[]): Promise<Library> {
  const { library, storage, clock } = await openTestLibrary();
  const bytes = Uint8Array.from(byteValues);
  const file = { name: 'plays', sizeBytes: bytes.length, readBytes: async () => bytes };
  const input = await readFiles([file], ignoreProgress);
  if (input.refusedFiles[0]) throw new Error(input.refusedFiles[0].reason);
  const request = { ...input, options: {}, nowMs: Date.parse(TODAY) };
  await commitImport(library, await planImport(library.getView(), request, ignoreProgress), {});
  return openLibrary({ storage, clock });
}

const OPERATIONS = {
  parseScore,
  computeRanks,
  filterByName,
  sortByName,

  async summarizeFile(byteValues: number[], filter: StatsFilter) {
    const view = (await importFile(byteValues)).getView();
    const overview = computeOverview(view, filter, TODAY);
    return {
      playCount: overview.plays.count,
      playsPerMonth: overview.playsPerMonth.months.map(({ count }) => count),
      mostPlayed: overview.mostPlayed.map(({ gameId }) => view.getGame(gameId).name),
      winPercents: overview.topWinners.ranked.map(({ playerId, overall }) => [
        view.getPlayer(playerId).name,
        overall.winPercent,
      ]),
    };
  },

  async exportFile(byteValues: number[], format: 'json' | 'csv') {
    const view = (await importFile(byteValues)).getView();
    return format === 'json'
      ? serializeBackup(view, Date.parse(TODAY))
      : exportPlaysCsv(view, ignoreProgress);
  },
};

export type Operations = typeof OPERATIONS;

void runProgram(({ name, parameters }: { name: keyof Operations; parameters: unknown[] }) =>
  Reflect.apply(OPERATIONS[name], undefined, parameters),
);

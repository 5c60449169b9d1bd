import { describe, expect, it } from 'vitest';

import { reconcileCovers } from '../../src/library';
import { buildGame, buildPlay, openTestLibrary, type TestRecords } from '../support';

const survivor = buildGame('Catan');
const merged = buildGame('Settlers', { mergedInto: survivor.id });
const deleted = buildGame('Azul', { deletedAt: '2024-01-02T00:00:00.000Z' });

async function getReconciledCovers(records: TestRecords, covers: Record<string, string>) {
  const { library } = await openTestLibrary(records);
  await library.transact(({ draft }) => {
    for (const [gameId, key] of Object.entries(covers)) draft.covers.set(gameId, key);
  });
  await library.transact(reconcileCovers);
  return Object.fromEntries(library.getState().covers);
}

describe('reconcileCovers', () => {
  it("passes a merged game's photo to a survivor that has none", async () => {
    const covers = await getReconciledCovers({ games: [survivor, merged] }, { [merged.id]: 'a' });
    expect(covers).toEqual({ [survivor.id]: 'a' });
  });

  it("keeps the survivor's own photo", async () => {
    const covers = await getReconciledCovers(
      { games: [survivor, merged] },
      { [merged.id]: 'a', [survivor.id]: 'b' },
    );
    expect(covers).toEqual({ [survivor.id]: 'b' });
  });

  it('drops the photo of a deleted game', async () => {
    expect(await getReconciledCovers({ games: [deleted] }, { [deleted.id]: 'a' })).toEqual({});
  });

  it('keeps the photo of a deleted game that a live play still shows', async () => {
    const records = { games: [deleted], plays: [buildPlay('Play', deleted, [{}])] };
    expect(await getReconciledCovers(records, { [deleted.id]: 'a' })).toEqual({
      [deleted.id]: 'a',
    });
  });

  it('keeps the photo of a game that is not stored', async () => {
    expect(await getReconciledCovers({}, { [survivor.id]: 'a' })).toEqual({ [survivor.id]: 'a' });
  });
});

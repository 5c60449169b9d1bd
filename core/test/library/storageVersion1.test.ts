import { expect, it } from 'vitest';

import { openLibrary } from '../../src/library';
import { createMemoryStorage, createTestClock } from '../support';
// Written by version 1. Never regenerate it: every later version must open these values.
import storedValues from './storageVersion1.json';

async function openVersion1Library() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return openLibrary({ storage: createMemoryStorage(new Map(entries)), clock: createTestClock() });
}

it('reads every value of storage version 1', async () => {
  expect((await openVersion1Library()).getState().quarantined).toEqual(new Map());
});

it('resolves a play of storage version 1 with its game, expansion and player', async () => {
  const view = (await openVersion1Library()).getView();
  const [play] = view.plays;
  expect(view.getGame(play.gameId).name).toBe('River Trade');
  expect(view.getPlayExpansions(play)).toMatchObject([{ name: 'Canals' }]);
  expect(play.participants).toMatchObject([{ playerId: view.me.id, score: '42' }]);
});

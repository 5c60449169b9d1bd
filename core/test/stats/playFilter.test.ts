import { describe, expect, it } from 'vitest';

import { filterPlays, listFilterLabels, listLocations } from '../../src/stats';
import { ana, ben, cleo, createView, orleans, outlineWin } from './fixtures';

describe('filterPlays', () => {
  it.each([
    ['game name', outlineWin([ana], {}, orleans)],
    ['notes', outlineWin([ana], { notes: 'Better than ORLÉANS' })],
    ['location', outlineWin([ana], { location: 'New Orleans' })],
  ])('searches the %s, ignoring case and accents', (_field, outline) => {
    const view = createView([outlineWin([ana]), outline]);

    expect(filterPlays(view, { search: ' orleans' })).toEqual([view.plays[0]]);
  });

  it('keeps every play for a blank search', () => {
    expect(filterPlays(createView([outlineWin([ana])]), { search: '  ' })).toHaveLength(1);
  });

  it('requires all of the chosen players and allows others', () => {
    const view = createView([outlineWin([ana, cleo]), outlineWin([ana, ben, cleo])]);

    expect(filterPlays(view, { playerIds: [ana.id, ben.id] })).toEqual([view.plays[0]]);
  });

  it("resolves a merged player's id to the surviving player", () => {
    const view = createView([outlineWin([ana]), outlineWin([ben])], {
      players: [{ ...ben, mergedInto: ana.id }],
    });

    expect(filterPlays(view, { winnerIds: [ben.id] })).toHaveLength(2);
  });

  it.each([{ gameId: 'missing' }, { gameIds: ['missing'] }, { playerIds: ['missing'] }])(
    'selects nothing for %o',
    (filter) => {
      expect(filterPlays(createView([outlineWin([ana])]), filter)).toEqual([]);
    },
  );
});

describe('listLocations', () => {
  it('lists each location once, by frequency, in its latest spelling', () => {
    const locations = ['cafe', 'Café', 'Home', null];
    const view = createView(locations.map((location) => outlineWin([ana], { location })));

    expect(listLocations(view)).toEqual(['Café', 'Home']);
  });
});

describe('listFilterLabels', () => {
  it('describes a head-to-head drill-down', () => {
    const labels = listFilterLabels(createView([]), {
      winnerIds: [ana.id],
      loserIds: [ben.id],
      subset: 'competitive',
    });

    expect(labels).toEqual(['Won by Ana', 'Not won by Ben', 'Competitive']);
  });
});

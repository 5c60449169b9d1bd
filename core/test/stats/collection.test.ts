import { describe, expect, it } from 'vitest';

import type { Game } from '../../src/model';
import {
  listCollection,
  listLongestUnplayed,
  suggestGames,
  type SuggestionRequest,
} from '../../src/stats';
import { buildGame } from '../support';
import {
  ana,
  ben,
  cleo,
  createView,
  dan,
  orleans,
  outlineWin,
  type PlayOutline,
  TODAY,
} from './fixtures';

function listNames(items: { game: Game }[]) {
  return items.map(({ game }) => game.name);
}

describe('the collection', () => {
  const view = createView([outlineWin([ana]), outlineWin([ana]), outlineWin([ana], {}, orleans)], {
    games: [buildGame('Évolution', { status: 'wishlist' }), buildGame('azul')],
  });

  it.each([
    ['name', ['azul', 'Évolution', 'Orléans', 'River Trade']],
    ['play-count', ['River Trade', 'Orléans', 'azul', 'Évolution']],
    ['last-played', ['Orléans', 'River Trade', 'azul', 'Évolution']],
  ] as const)('sorts by %s', (sort, expectedNames) => {
    expect(listNames(listCollection(view, sort))).toEqual(expectedNames);
  });

  it('filters by status', () => {
    expect(listNames(listCollection(view, 'name', 'wishlist'))).toEqual(['Évolution']);
  });

  it('lists played, owned games by their oldest last play', () => {
    expect(listNames(listLongestUnplayed(view))).toEqual(['River Trade', 'Orléans']);
  });
});

describe('suggestGames', () => {
  function listSuggestions(
    outlines: PlayOutline[],
    games: Game[],
    request: Partial<SuggestionRequest> = {},
  ) {
    const defaults = { playerIds: [ana.id, ben.id], guestCount: 0, availableMinutes: null };
    return suggestGames(createView(outlines, { games }), { ...defaults, ...request }, TODAY);
  }

  it('offers only owned games that seat the players and guests', () => {
    const games = [
      buildGame('Duel', { maxPlayers: 2 }),
      buildGame('Trio', { minPlayers: 3 }),
      buildGame('Wished', { status: 'wishlist' }),
    ];

    expect(listNames(listSuggestions([], games, { guestCount: 1 }))).toEqual(['Trio']);
  });

  it("prefers this group's duration to other groups' and to the box time", () => {
    const epic = buildGame('Epic', { playTimeMin: 120 });
    const outlines = [
      outlineWin([ana, ben], { durationMin: 50 }, epic),
      outlineWin([cleo, dan], { durationMin: 180 }, epic),
    ];

    const [suggestion] = listSuggestions(outlines, [], { availableMinutes: 60 });

    expect(suggestion?.reasons).toContainEqual({ kind: 'duration', source: 'group', minutes: 50 });
  });

  it('drops games that take too long and lists those of unknown length last', () => {
    const games = [
      buildGame('Epic', { playTimeMin: 61 }),
      buildGame('Mystery'),
      buildGame('Short', { playTimeMin: 60 }),
    ];

    expect(listNames(listSuggestions([], games, { availableMinutes: 60 }))).toEqual([
      'Short',
      'Mystery',
    ]);
  });

  it('lists a game that everyone knows before one that must be taught', () => {
    const suggestions = listSuggestions(
      [outlineWin([ana], {}, orleans), outlineWin([ana, ben])],
      [],
    );

    expect(suggestions.map(({ reasons }) => reasons[0])).toEqual([
      { kind: 'everyone-knows' },
      { kind: 'new-to-players', playerIds: [ben.id] },
    ]);
  });

  it.each([
    ['2024-03-01T12:00:00Z', true],
    ['2024-06-01T12:00:00Z', false],
  ])('for a last play at %s, gives "unplayed since" as a reason: %s', (playedAt, isExpected) => {
    const [suggestion] = listSuggestions([outlineWin([ana, ben], { playedAt })], []);

    expect(suggestion?.reasons.some(({ kind }) => kind === 'unplayed-since')).toBe(isExpected);
  });
});

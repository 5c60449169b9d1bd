import { describe, expect, it } from 'vitest';

import { flattenUnits, parseUnits, rawChangesSchema } from '../../src/model';
import { buildExpansion, buildGame, buildPlay, buildPlayer, listTestUnits } from '../support';

const game = buildGame('River Trade');
const expansion = buildExpansion('Canals', game);
const ana = buildPlayer('Ana');
const play = buildPlay('play', game, [{ playerId: ana.id, score: '4' }, {}, {}], {
  expansionIds: [expansion.id],
});

function parseRows(changes) {
  return parseUnits(rawChangesSchema.parse(changes));
}

describe('parseUnits', () => {
  it('reassembles flattened units', () => {
    const units = listTestUnits({
      games: [game],
      expansions: [expansion],
      players: [ana],
      plays: [play],
    });
    expect(parseRows(flattenUnits(units))).toEqual({ units, rejected: [] });
  });

  it('defaults a missing createdAt to updatedAt', () => {
    const row = { ...game, createdAt: undefined, updatedAt: '2024-05-02T21:10:00+02:00' };
    expect(parseRows({ games: [row] }).units[0].record.createdAt).toBe('2024-05-02T19:10:00.000Z');
  });

  it.each([
    ['name', 'NUL\u0000'],
    ['name', 'half a pair \ud83c'],
    ['name', ' '],
    ['acquiredOn', '2023-02-30'],
    ['maxPlayers', 2 ** 31],
    ['coverUrl', 'https://cf.geekdo-images.com.example.org/a.png'],
  ])('rejects only the game whose %s is %j', (field, value) => {
    const invalidGame = { ...buildGame('Invalid'), [field]: value };
    expect(parseRows({ games: [invalidGame, game] })).toEqual({
      units: [{ table: 'games', record: game }],
      rejected: [{ table: 'games', id: invalidGame.id, reason: expect.stringContaining(field) }],
    });
  });

  it('accepts a name with an emoji', () => {
    expect(parseRows({ games: [{ ...game, name: '🎲' }] }).rejected).toEqual([]);
  });

  it('rejects an id that occurs twice in different letter case', () => {
    const { rejected } = parseRows({ games: [game, { ...game, id: game.id.toUpperCase() }] });
    expect(rejected).toEqual([{ table: 'games', id: game.id, reason: 'id: occurs 2 times' }]);
  });
});

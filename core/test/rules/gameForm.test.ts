import { describe, expect, it } from 'vitest';

import {
  createGameFormValues,
  gameFormSchema,
  type GameFormValues,
  pickEditedGameFields,
} from '../../src/rules';
import { buildGame } from '../support';

function parseForm(values: Partial<GameFormValues>) {
  return gameFormSchema.safeParse({ ...createGameFormValues(), name: 'River Trade', ...values });
}

describe('gameFormSchema', () => {
  it('needs only a name, and reads blank fields as null', () => {
    expect(parseForm({ name: '  River Trade ' }).data).toEqual({
      name: 'River Trade',
      status: 'owned',
      scoringMode: 'highest',
      minPlayers: null,
      maxPlayers: null,
      playTimeMin: null,
      pricePaid: null,
      acquiredOn: null,
      scoreSheetRows: null,
      notes: null,
    });
  });

  it.each([
    ['name', 'Enter a name', '   '],
    ['name', 'Use at most 100 characters', 'x'.repeat(101)],
    ['minPlayers', 'Enter 1 or more', '0'],
    ['playTimeMin', 'Enter a whole number of a realistic size', '1.5'],
    ['pricePaid', 'Enter a number from 0 to 9999999.99', '-1'],
    ['acquiredOn', 'Enter a valid date', '2023-02-29'],
    ['scoreSheetRows', 'Use at most 200 characters', `Coins\n${'x'.repeat(201)}`],
    ['scoreSheetRows', 'Use at most 200 rows', 'Round\n'.repeat(201)],
  ])('reports on %s: %s', (field, message, text) => {
    expect(parseForm({ [field]: text }).error?.issues[0]).toMatchObject({ path: [field], message });
  });

  it('rejects min players above max players', () => {
    const { error } = parseForm({ minPlayers: '10', maxPlayers: '9' });
    expect(error?.issues).toMatchObject([{ path: ['maxPlayers'] }]);
  });

  it('reads a price with a decimal comma', () => {
    expect(parseForm({ pricePaid: '39,95' }).data?.pricePaid).toBe('39.95');
  });

  it('reads one score sheet row from each line that is not blank', () => {
    const { data } = parseForm({ scoreSheetRows: ' Coins\r\n\nBonus cards \n' });
    expect(data?.scoreSheetRows).toEqual(['Coins', 'Bonus cards']);
  });

  it('returns the fields of the game that its values were created from', () => {
    const fields = {
      status: 'wishlist',
      scoringMode: 'lowest',
      minPlayers: 2,
      maxPlayers: 2,
      playTimeMin: 45,
      pricePaid: '0',
      acquiredOn: '2024-02-29',
      scoreSheetRows: ['Coins', 'Ships'],
      notes: 'Second printing',
    };
    const values = createGameFormValues(buildGame('River Trade', fields));
    expect(gameFormSchema.parse(values)).toEqual({ name: 'River Trade', ...fields });
  });
});

describe('pickEditedGameFields', () => {
  const values = createGameFormValues(
    buildGame('River Trade', {
      pricePaid: '25.50',
      notes: 'Sleeved\n',
      minPlayers: 2,
      maxPlayers: 4,
    }),
  );

  function pickFields(edits: Partial<GameFormValues>) {
    return pickEditedGameFields(values, gameFormSchema.parse({ ...values, ...edits }));
  }

  it('picks nothing when parsing only normalized the stored values', () => {
    expect(pickFields({})).toEqual({});
  });

  it('picks a cleared field and no other', () => {
    expect(pickFields({ notes: '' })).toEqual({ notes: null });
  });

  it('picks both bounds of the player range when one was edited', () => {
    expect(pickFields({ minPlayers: '3' })).toEqual({ minPlayers: 3, maxPlayers: 4 });
  });
});

import { expect, it } from 'vitest';

import { filterByName, sortByName } from '../../src/rules';

const games = ['Zoo', 'Évolution', 'Orléans', 'azul', 'Fjørd'].map((name) => ({ id: name, name }));

it('sorts names regardless of case and accents', () => {
  const names = sortByName(games).map(({ name }) => name);
  expect(names).toEqual(['azul', 'Évolution', 'Fjørd', 'Orléans', 'Zoo']);
});

it.each([
  ['orleans', 'Orléans'],
  ['FJORD ', 'Fjørd'],
])('finds a name from the query %j', (query, expectedName) => {
  expect(filterByName(games, query)).toMatchObject([{ name: expectedName }]);
});

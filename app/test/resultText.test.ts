import { buildGame, buildPlay, buildPlayer, openTestLibrary } from '@tracker/core/testing';

import { describeResult } from '../src/features/plays/share/resultText';

const players = ['Ana', 'Ben', 'Cleo'].map((name) => buildPlayer(name));
const winner = { isWinner: true };
const redWinner = { isWinner: true, team: 'Red' };

test.each([
  ['Ben wins', [{}, winner], {}],
  ['Ana and Ben win', [redWinner, winner, {}], {}],
  ['3 winners', [winner, winner, winner], {}],
  ['Winning team: Red', [redWinner, redWinner, { team: 'Blue' }], {}],
  ['Won together', [winner, winner], { scoringMode: 'coop', coopResult: 'win' }],
  ['The game wins', [{}, {}], { scoringMode: 'coop', coopResult: 'loss' }],
  ['At the table', [{}, {}], {}],
  ['Just for fun', [winner, {}], { resultIgnored: true }],
])('describeResult returns "%s" for %j %j', async (expected, seats, fields) => {
  const { library } = await openTestLibrary({ players });
  const participants = seats.map((seat, index) => ({ ...seat, playerId: players[index]?.id }));
  const play = buildPlay('Play', buildGame('Azul'), participants, fields);
  expect(describeResult(library.getView(), play)).toBe(expected);
});

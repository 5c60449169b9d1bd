import { buildExpansion, buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

export const azul = buildGame('Azul');
export const mosaic = buildExpansion('Crystal Mosaic', azul);
export const ana = buildPlayer('Ana');
const ben = buildPlayer('Ben');

const participants = [
  { playerId: ana.id, score: '50', isWinner: true },
  { playerId: ben.id, score: '40' },
];
export const januaryPlay = buildPlay('January', azul, participants);
const marchPlay = buildPlay('March', azul, participants, { playedAt: '2024-03-10T20:00:00Z' });

export const records = {
  games: [azul],
  expansions: [mosaic],
  players: [ana, ben],
  plays: [januaryPlay, marchPlay],
};

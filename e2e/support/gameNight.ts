import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

// The library that the journeys of the play form start from.

export const riverTrade = buildGame('River Trade');
export const golf = buildGame('Golf', { scoringMode: 'lowest' });
export const outbreak = buildGame('Outbreak', { scoringMode: 'coop' });
const ana = buildPlayer('Ana');
export const ben = buildPlayer('Ben');
const cy = buildPlayer('Cy');
const dee = buildPlayer('Dee');

const olderPlay = buildPlay('older play', golf, [
  { playerId: ana.id, isWinner: true },
  { playerId: cy.id },
  { playerId: ben.id },
]);

export const newestPlay = buildPlay(
  'newest play',
  riverTrade,
  [ana, ben, cy, dee].map(({ id }, index) => ({
    playerId: id,
    score: String(40 - index),
    isWinner: index === 0,
  })),
  { playedAt: '2024-02-01T19:10:42.123Z', location: 'Club' },
);

export const records = {
  games: [riverTrade, golf, outbreak],
  players: [ana, ben, cy, dee],
  plays: [olderPlay, newestPlay],
};

export function getLogPlayPath(game: { id: string }) {
  return `/plays/log-play?gameId=${game.id}`;
}

export const PLAY_AGAIN_PATH = `/plays/log-play?repeatPlayId=${newestPlay.id}`;

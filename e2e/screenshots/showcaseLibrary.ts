import { getDefaultPlayerColor } from '@tracker/core/model';
import { computeWinners } from '@tracker/core/rules';
import { buildGame, buildPlay, buildPlayer } from '@tracker/core/testing';

import { createRandom } from '../../dev/test/simulation/random';

export const SHOWCASE_NOW = new Date('2026-11-21T21:30:00Z');

const PLAY_COUNT = 240;
const HOUR_MS = 3_600_000;
const GAME_NAMES = [
  'River Trade',
  'Lantern Market',
  'Salt Roads',
  'Orchard Keepers',
  'The Last Lighthouse',
  'Clockwork Canals',
  'Moss',
  'Harbour Guilds',
];

/** Made-up games, players and plays for the README's pictures. */
export function buildShowcaseLibrary() {
  const random = createRandom(7);
  const games = GAME_NAMES.map((name) => buildGame(name));
  const players = ['Ana', 'Ben', 'Chloé', 'Dev'].map((name, index) =>
    buildPlayer(name, { isMe: index === 0, color: getDefaultPlayerColor(index) }),
  );

  let playedAtMs = SHOWCASE_NOW.getTime() - HOUR_MS;
  const plays = Array.from({ length: PLAY_COUNT }, (_, playIndex) => {
    const game = random.pickWeighted(games.map((item, index) => [games.length - index, item]));
    const seated = playIndex === 0 ? players : players.slice(0, random.pickInteger(2, 4));
    const scores = seated.map(() => String(random.pickInteger(30, 95)));
    const winners = computeWinners(scores, 'highest');
    const participants = seated.map(({ id }, index) => ({
      playerId: id,
      score: scores[index],
      isWinner: winners[index],
    }));
    const playedAt = new Date(playedAtMs).toISOString();
    playedAtMs -= random.pickItem([1, 1, 2, 24, 72, 168]) * HOUR_MS;
    const durationMin = 5 * random.pickInteger(5, 20);
    return buildPlay(`play ${playIndex}`, game, participants, { playedAt, durationMin });
  });
  return { games, players, plays };
}

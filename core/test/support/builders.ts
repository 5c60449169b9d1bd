import { v5 as uuidV5 } from 'uuid';

import { expansionSchema, gameSchema, playerSchema, playSchema } from '../../src/model';

const UPDATED_AT = '2024-01-01T00:00:00.000Z';

/** A stable UUID for `label`, so tests can refer to a record by name. */
export function createTestId(label: string) {
  return uuidV5(label, uuidV5.URL);
}

export function buildGame(name: string, fields = {}) {
  const defaults = { scoringMode: 'highest', status: 'owned', updatedAt: UPDATED_AT };
  return gameSchema.parse({ id: createTestId(name), name, ...defaults, ...fields });
}

export function buildExpansion(name: string, game: { id: string }, fields = {}) {
  const defaults = { gameId: game.id, status: 'owned', updatedAt: UPDATED_AT };
  return expansionSchema.parse({ id: createTestId(name), name, ...defaults, ...fields });
}

export function buildPlayer(name: string, fields = {}) {
  const defaults = { color: '#2563a8', updatedAt: UPDATED_AT };
  return playerSchema.parse({ id: createTestId(name), name, ...defaults, ...fields });
}

/** Each of `participants` holds `Participant` fields; ids derive from `label`. */
export function buildPlay(
  label: string,
  game: { id: string; scoringMode: string },
  participants: object[],
  fields = {},
) {
  return playSchema.parse({
    id: createTestId(label),
    gameId: game.id,
    playedAt: '2024-01-01T12:00:00.000Z',
    scoringMode: game.scoringMode,
    updatedAt: UPDATED_AT,
    expansionIds: [],
    participants: participants.map((participant, index) => ({
      id: createTestId(`${label}/${index}`),
      ...participant,
    })),
    ...fields,
  });
}

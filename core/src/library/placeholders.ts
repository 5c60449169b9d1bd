import { type Game, gameSchema, type Player, PLAYER_COLORS, playerSchema } from '../model';

// During a pull, a play can arrive pages before the records that it refers to.

const PLACEHOLDER_FIELDS = {
  id: '00000000-0000-0000-0000-000000000000',
  updatedAt: '1970-01-01T00:00:00Z',
};

export const UNKNOWN_GAME: Game = gameSchema.parse({
  ...PLACEHOLDER_FIELDS,
  name: 'Unknown game',
  scoringMode: 'none',
  status: 'not_owned',
});

export const UNKNOWN_PLAYER: Player = playerSchema.parse({
  ...PLACEHOLDER_FIELDS,
  name: 'Unknown player',
  color: PLAYER_COLORS.Slate,
  archived: true,
});

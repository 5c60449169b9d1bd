import * as z from 'zod';

import { createNameSchema, defaultCreatedAt, idSchema, makeOptional, unitFields } from './fields';
import { MAX_PLAYER_NAME_LENGTH } from './limits';

/** Each has a contrast ratio of at least 4.5 against white initials. */
export const PLAYER_COLORS = {
  Blue: '#2563a8',
  Red: '#b93a32',
  Green: '#2e7d46',
  Purple: '#7a4aa3',
  Orange: '#b4530f',
  Teal: '#14767c',
  Pink: '#b0396f',
  Brown: '#7b5536',
  Indigo: '#4650a8',
  Olive: '#667017',
  Slate: '#52626f',
  Black: '#33302e',
} as const;

export const playerNameSchema = createNameSchema(MAX_PLAYER_NAME_LENGTH);

export const playerSchema = z
  .object({
    ...unitFields,
    name: playerNameSchema,
    color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a #rrggbb color'),
    isMe: z.boolean().default(false),
    archived: z.boolean().default(false),
    mergedInto: makeOptional(idSchema),
  })
  .transform(defaultCreatedAt);

export type Player = z.output<typeof playerSchema>;

/** Cycles through the palette, so that the first twelve players all differ. */
export function getDefaultPlayerColor(playerIndex: number): string {
  const palette = Object.values(PLAYER_COLORS);
  return palette[playerIndex % palette.length] ?? PLAYER_COLORS.Blue;
}

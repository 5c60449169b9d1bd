import type { Game } from '@tracker/core/model';
import type { ReactNode } from 'react';

import { radius } from '../theme';
import { InitialsTile } from './InitialsTile';

/** Muted, so that a game's tile is not mistaken for a player's color. */
const TILE_COLORS = [
  '#3d6b57',
  '#8c4a36',
  '#3f5f80',
  '#6d4f78',
  '#6f6a35',
  '#2f6a70',
  '#8a4256',
  '#7a5a3a',
] as const;

interface GameCoverProps {
  game: Game;
  size?: number;
}

export function GameCover({ game, size = 48 }: GameCoverProps): ReactNode {
  const colorIndex = Number.parseInt(game.id.slice(-4), 16) % TILE_COLORS.length;
  const color = TILE_COLORS[colorIndex] ?? TILE_COLORS[0];
  return <InitialsTile name={game.name} color={color} size={size} borderRadius={radius.control} />;
}

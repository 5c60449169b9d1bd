import { type Player, PLAYER_COLORS } from '@tracker/core/model';
import type { ReactNode } from 'react';

import { InitialsTile } from './InitialsTile';

const GUEST_AVATAR = { name: '?', color: PLAYER_COLORS.Slate };

interface PlayerAvatarProps {
  /** Null for a guest. */
  player: Pick<Player, 'name' | 'color'> | null;
  size?: number;
}

export function PlayerAvatar({ player, size = 40 }: PlayerAvatarProps): ReactNode {
  const { name, color } = player ?? GUEST_AVATAR;
  return <InitialsTile name={name} color={color} size={size} borderRadius={size / 2} />;
}

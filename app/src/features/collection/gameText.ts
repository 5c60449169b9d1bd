import type { Game } from '@tracker/core/model';
import type { GameSummary } from '@tracker/core/stats';

import { formatCount, formatDate } from '../../ui/format';

/** "2–4 players", "2+ players", "Up to 4 players", or null when neither bound is set. */
export function formatPlayerRange({ minPlayers, maxPlayers }: Game): string | null {
  if (maxPlayers === null) return minPlayers === null ? null : `${minPlayers}+ players`;
  const upperBound = formatCount(maxPlayers, 'player');
  if (minPlayers === null) return `Up to ${upperBound}`;
  return minPlayers === maxPlayers ? upperBound : `${minPlayers}–${upperBound}`;
}

export function formatLastPlayed({ lastPlayedAtMs }: GameSummary): string {
  return lastPlayedAtMs === null ? 'Never played' : `Last played ${formatDate(lastPlayedAtMs)}`;
}

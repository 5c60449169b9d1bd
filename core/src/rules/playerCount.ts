import type { Game } from '../model';

export function isWithinPlayerRange({ minPlayers, maxPlayers }: Game, count: number): boolean {
  return count >= (minPlayers ?? 0) && count <= (maxPlayers ?? Infinity);
}

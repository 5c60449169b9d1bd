import type { IndexedPlay, LibraryView } from '../library';
import { getCachedFoldText } from './cachedFoldText';
import { compareWins, createWinRecord, NarrowedCount, type WinRecord } from './figures';
import { selectPlays } from './selection';

export interface RoleRecord extends WinRecord {
  /** In its latest spelling. */
  role: string;
}

/** Sets, because a play counts once however many of its seats share the role. */
interface RoleTally {
  role: string;
  plays: Set<IndexedPlay>;
  wins: Set<IndexedPlay>;
}

/** By wins, then rate. */
export function listRoleRecords(view: LibraryView, gameId: string): RoleRecord[] {
  const { plays, filter } = selectPlays(view, { gameId, subset: 'counted' });
  const foldCachedText = getCachedFoldText(view);
  const tallies = new Map<string, RoleTally>();
  for (const play of plays) {
    for (const { role, isWinner } of play.record.participants) {
      if (role === null) continue;
      const key = foldCachedText(role);
      if (key === '') continue;
      const tally = tallies.get(key) ?? { role, plays: new Set(), wins: new Set() };
      tallies.set(key, tally);
      tally.plays.add(play);
      if (isWinner) tally.wins.add(play);
    }
  }

  return [...tallies.values()]
    .map(({ role, plays, wins }) => ({ role, playCount: plays.size, winCount: wins.size }))
    .sort(compareWins)
    .map(({ role, playCount, winCount }) => ({
      role,
      ...createWinRecord(
        new NarrowedCount(playCount, filter, { role }),
        new NarrowedCount(winCount, filter, { winningRole: role }),
      ),
    }));
}

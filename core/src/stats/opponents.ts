import type { LibraryView } from '../library';
import { sortByCount } from '../rules';
import { countPlays, countWinRecord, type PlayCount, type WinRecord } from './figures';
import { listSeatsByPlayerName, tallyPlayer } from './playerTallies';
import type { PlayFilter } from './playFilter';
import type { SeatCounts } from './seatCounts';

const MIN_NEMESIS_WIN_COUNT = 3;

/** Another player, seen from the player whose statistics these are. */
export interface Opponent {
  playerId: string;
  /** Every play that both took part in. */
  together: PlayCount;
  /** Competitive plays that the player won and the opponent did not. */
  wins: PlayCount;
  /** Competitive plays that the opponent won and the player did not. */
  losses: PlayCount;
}

/** `wins`, `losses`, `bothWon` and `neitherWon` add up to `competitive`. */
export interface HeadToHead extends Opponent {
  competitive: PlayCount;
  bothWon: PlayCount;
  neitherWon: PlayCount;
  coop: WinRecord;
}

/** Everyone else in the plays of `playerId`: by shared plays, then name. */
export function listOpponents(
  view: LibraryView,
  playerId: string,
  seatCountsInPlays: SeatCounts,
  seatCountsInWins: SeatCounts,
): Opponent[] {
  const opponents: Opponent[] = [];
  for (const seats of listSeatsByPlayerName(view)) {
    const { playerId: opponentId, playCount, competitive } = tallyPlayer(seatCountsInPlays, seats);
    if (playCount === 0 || opponentId === playerId) continue;
    const { playCount: ownWinCount, winCount: sharedWinCount } = tallyPlayer(
      seatCountsInWins,
      seats,
    ).competitive;
    opponents.push({
      playerId: opponentId,
      together: { count: playCount, filter: { playerIds: [playerId, opponentId] } },
      wins: {
        count: ownWinCount - sharedWinCount,
        filter: createDefeatFilter(playerId, opponentId),
      },
      losses: {
        count: competitive.winCount - sharedWinCount,
        filter: createDefeatFilter(opponentId, playerId),
      },
    });
  }
  return sortByCount(opponents, ({ together }) => together.count);
}

function createDefeatFilter(winnerId: string, loserId: string): PlayFilter {
  return { subset: 'competitive', winnerIds: [winnerId], loserIds: [loserId] };
}

/** Of equal opponents, the one whom the player has beaten less often. */
export function findNemesis(opponents: readonly Opponent[]): Opponent | null {
  const [nemesis] = opponents
    .filter(
      ({ wins, losses }) => losses.count >= MIN_NEMESIS_WIN_COUNT && losses.count > wins.count,
    )
    .sort(
      (left, right) => right.losses.count - left.losses.count || left.wins.count - right.wins.count,
    );
  return nemesis ?? null;
}

/** `opponent` is one of the `opponents` in the statistics of `playerId`. */
export function computeHeadToHead(
  view: LibraryView,
  playerId: string,
  opponent: Opponent,
): HeadToHead {
  const playerIds = [playerId, opponent.playerId];
  return {
    ...opponent,
    competitive: countPlays(view, { subset: 'competitive', playerIds }),
    bothWon: countPlays(view, { subset: 'competitive', winnerIds: playerIds }),
    neitherWon: countPlays(view, { subset: 'competitive', loserIds: playerIds }),
    coop: countWinRecord(view, 'coop', playerIds),
  };
}

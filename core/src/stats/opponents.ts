import type { LibraryView } from '../library';
import { countPlays, createWinRecord, type PlayCount, type WinRecord } from './figures';
import type { PlayFilter } from './playFilter';
import { createPlayerArray, getPlayerSeats, hasWon, listByPlayerName } from './playIndex';
import type { PlaySelection } from './selection';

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

interface OpponentTally {
  opponentId: string;
  playCount: number;
  winCount: number;
  lossCount: number;
}

/** Everyone else in `selection`, which holds the plays of `playerId`: by shared plays, then name. */
export function listOpponents({ view, plays }: PlaySelection, playerId: string): Opponent[] {
  const ownSeats = getPlayerSeats(view, playerId);
  const tallies = createPlayerArray<OpponentTally>(view);
  for (const play of plays) {
    const isWinner = hasWon(play, ownSeats);
    for (const seat of play.seats) {
      if (!seat || seat.player === ownSeats.player) continue;
      const tally = (tallies[seat.player.index] ??= createOpponentTally(seat.player.id));
      tally.playCount++;
      if (play.kind !== 'competitive' || seat.isWinner === isWinner) continue;
      if (isWinner) tally.winCount++;
      else tally.lossCount++;
    }
  }
  return listByPlayerName(view, tallies)
    .sort((left, right) => right.playCount - left.playCount)
    .map(({ opponentId, playCount, winCount, lossCount }) => ({
      playerId: opponentId,
      together: { count: playCount, filter: { playerIds: [playerId, opponentId] } },
      wins: { count: winCount, filter: createDefeatFilter(playerId, opponentId) },
      losses: { count: lossCount, filter: createDefeatFilter(opponentId, playerId) },
    }));
}

function createOpponentTally(opponentId: string): OpponentTally {
  return { opponentId, playCount: 0, winCount: 0, lossCount: 0 };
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
    coop: countWinRecord(view, playerIds, 'coop'),
  };
}

/** The plays in `subset` that all of `playerIds` took part in, and those that they all won. */
export function countWinRecord(
  view: LibraryView,
  playerIds: string[],
  subset: 'coop' | 'solo',
): WinRecord {
  return createWinRecord(
    countPlays(view, { subset, playerIds }),
    countPlays(view, { subset, winnerIds: playerIds }),
  );
}

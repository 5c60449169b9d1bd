import type { LibraryView, PlayCategory, PlayerSeats } from '../library';
import { isCounted, sortByName } from '../rules';
import type { WinTally } from './figures';
import type { SeatCounts } from './seatCounts';

export interface PlayerTally {
  playerId: string;
  playCount: number;
  overall: WinTally;
  competitive: WinTally;
  expectedWins: number;
  variance: number;
}

export function createPlayerTally(playerId: string): PlayerTally {
  return {
    playerId,
    playCount: 0,
    overall: { playCount: 0, winCount: 0 },
    competitive: { playCount: 0, winCount: 0 },
    expectedWins: 0,
    variance: 0,
  };
}

/** Adds `playCount` plays of one category, of which the player won `winCount`. */
export function addPlays(
  tally: PlayerTally,
  { kind, winChance }: PlayCategory,
  playCount: number,
  winCount: number,
): void {
  tally.playCount += playCount;
  if (!isCounted(kind)) return;
  tally.overall.playCount += playCount;
  tally.overall.winCount += winCount;
  if (kind !== 'competitive') return;
  tally.competitive.playCount += playCount;
  tally.competitive.winCount += winCount;
  tally.expectedWins += playCount * winChance;
  tally.variance += playCount * winChance * (1 - winChance);
}

export function tallyPlayer(
  seatCounts: SeatCounts,
  { player, winning, losing }: PlayerSeats,
): PlayerTally {
  const tally = createPlayerTally(player.id);
  for (const { category, counts } of seatCounts) {
    const winCount = counts[winning.index] ?? 0;
    const playCount = winCount + (counts[losing.index] ?? 0);
    if (playCount > 0) addPlays(tally, category, playCount, winCount);
  }
  return tally;
}

/** The seats of every indexed player, in the order of the players' names. */
export function listSeatsByPlayerName(view: LibraryView): readonly PlayerSeats[] {
  return view.derive(sortPlayerSeats, () => [view.players, view.playIndex.indexer.players.size]);
}

function sortPlayerSeats(view: LibraryView): PlayerSeats[] {
  const players = Array.from(view.playIndex.indexer.players, ([id, seats]) => ({
    id,
    seats,
    name: view.getPlayer(id).name,
  }));
  return sortByName(players).map(({ seats }) => seats);
}

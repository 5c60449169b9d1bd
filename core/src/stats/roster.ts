import type { LibraryView } from '../library';
import type { Player } from '../model';
import { sortByCount } from '../rules';
import { LazyPlayerRecord, type PlayerRecord } from './playerRecords';
import { tallyPlayer } from './playerTallies';
import { countSeats } from './seatCounts';
import { getPlayerSeats } from './seats';
import { selectPlays } from './selection';

export interface RosterEntry {
  name: string;
  player: Player;
  record: PlayerRecord;
}

/** Me, then active players, then archived ones; each group by plays, then by name. */
export function listRoster(view: LibraryView): readonly RosterEntry[] {
  return view.derive(buildRoster);
}

/** The players who have a play: by plays, then in the roster's order. */
export function listPlayersByPlayCount(view: LibraryView): Player[] {
  return sortByCount(listRoster(view), ({ record }) => record.tally.playCount)
    .filter(({ record }) => record.tally.playCount > 0)
    .map(({ player }) => player);
}

function buildRoster(view: LibraryView): RosterEntry[] {
  const seatCounts = countSeats(selectPlays(view, {}));
  const entries = view.playersByName.map((player) => ({
    name: player.name,
    player,
    record: new LazyPlayerRecord(tallyPlayer(seatCounts, getPlayerSeats(view, player.id)), {}),
  }));
  return entries.sort(
    (left, right) =>
      Number(left.player.archived) - Number(right.player.archived) ||
      Number(right.player.isMe) - Number(left.player.isMe) ||
      right.record.tally.playCount - left.record.tally.playCount,
  );
}

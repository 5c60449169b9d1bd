import type { LibraryView, ResolvedPlay } from '../library';
import { sortByName } from '../rules';
import { type PlayFilter, selectItems } from './playFilter';
import { computeWinChance, findNewToMePlays, isResultCounted } from './playKinds';

export interface IndexedSeat {
  playerId: string;
  /** Ascends in name order, so a stable sort of players breaks ties by name. */
  playerIndex: number;
  isWinner: boolean;
}

/** A play with its rules evaluated and its ids numbered, so that a tally needs no hash lookups. */
export interface IndexedPlay {
  play: ResolvedPlay;
  playedAtMs: number;
  gameId: string;
  gameIndex: number;
  /** 0 when the play has no duration. */
  minutes: number;
  isCounted: boolean;
  isNewToMe: boolean;
  /** 0 unless the play is competitive. */
  winChance: number;
  /** Guests are omitted. */
  seats: IndexedSeat[];
}

/** The plays that `filter` selects, newest first. */
export interface PlaySelection {
  filter: PlayFilter;
  plays: readonly IndexedPlay[];
  /** Exclusive upper bounds of `gameIndex` and `playerIndex`. */
  gameCount: number;
  playerCount: number;
}

/** A player's two possible seats, which all of their plays share. */
interface SeatPair {
  winning: IndexedSeat;
  losing: IndexedSeat;
}

export function selectPlays(view: LibraryView, filter: PlayFilter): PlaySelection {
  const index = view.derive(buildPlayIndex);
  return { ...index, filter, plays: selectItems(view, filter, index.plays, ({ play }) => play) };
}

function buildPlayIndex(view: LibraryView): Omit<PlaySelection, 'filter'> {
  const newToMePlays = view.derive(findNewToMePlays);
  const gameIndexes = new Map<string, number>();
  const seatPairs = new Map<string, SeatPair>();

  function addGame(gameId: string): number {
    const gameIndex = gameIndexes.size;
    gameIndexes.set(gameId, gameIndex);
    return gameIndex;
  }

  function addPlayer(playerId: string): SeatPair {
    const playerIndex = seatPairs.size;
    const pair = {
      winning: { playerId, playerIndex, isWinner: true },
      losing: { playerId, playerIndex, isWinner: false },
    };
    seatPairs.set(playerId, pair);
    return pair;
  }

  function indexSeats({ participants }: ResolvedPlay): IndexedSeat[] {
    const seats: IndexedSeat[] = [];
    for (const { playerId, isWinner } of participants) {
      if (playerId === null) continue;
      const pair = seatPairs.get(playerId) ?? addPlayer(playerId);
      seats.push(isWinner ? pair.winning : pair.losing);
    }
    return seats;
  }

  for (const { id } of sortByName(view.players.values())) addPlayer(id);
  const plays = view.plays.map((play) => ({
    play,
    playedAtMs: play.playedAtMs,
    gameId: play.gameId,
    gameIndex: gameIndexes.get(play.gameId) ?? addGame(play.gameId),
    minutes: play.durationMin ?? 0,
    isCounted: isResultCounted(play),
    isNewToMe: newToMePlays.has(play),
    winChance: computeWinChance(play),
    seats: indexSeats(play),
  }));
  return { plays, gameCount: gameIndexes.size, playerCount: seatPairs.size };
}

import { comparePlays, type LibraryView, type ResolvedPlay, resolveId } from '../library';
import { sortByName } from '../rules';
import { classifyPlay, computeWinChance, type PlayKind } from './playKinds';

/** A game or a player, numbered so that a tally can be an array instead of a map of strings. */
export interface IndexedRecord {
  id: string;
  index: number;
}

export interface IndexedSeat {
  player: IndexedRecord;
  isWinner: boolean;
}

/** A player's two possible seats. All of their plays share these, so seats compare by identity. */
export interface PlayerSeats {
  player: IndexedRecord;
  winning: IndexedSeat;
  losing: IndexedSeat;
}

/** A play with its rules evaluated once. */
export interface IndexedPlay {
  record: ResolvedPlay;
  playedAtMs: number;
  game: IndexedRecord;
  /** 0 when the play has no duration. */
  minutes: number;
  kind: PlayKind;
  winChance: number;
  /** In the order of the participants; null for a guest. */
  seats: (IndexedSeat | null)[];
}

/** Numbers are only ever appended, so an indexed play stays valid as the library changes. */
class PlayIndexer {
  readonly games = new Map<string, IndexedRecord>();
  readonly players = new Map<string, PlayerSeats>();
  private previousPlays: readonly IndexedPlay[] = [];

  indexGame(id: string): IndexedRecord {
    let game = this.games.get(id);
    if (!game) {
      game = { id, index: this.games.size };
      this.games.set(id, game);
    }
    return game;
  }

  indexPlayer(id: string): PlayerSeats {
    let seats = this.players.get(id);
    if (!seats) {
      const player = { id, index: this.players.size };
      seats = { player, winning: { player, isWinner: true }, losing: { player, isWinner: false } };
      this.players.set(id, seats);
    }
    return seats;
  }

  /** Walks `records` alongside the previous call's result, and reuses each unchanged play. */
  indexPlays(records: readonly ResolvedPlay[]): readonly IndexedPlay[] {
    const { previousPlays } = this;
    let previousIndex = 0;
    this.previousPlays = records.map((record) => {
      let previous = previousPlays[previousIndex];
      while (previous && previous.record !== record && comparePlays(previous.record, record) <= 0) {
        previous = previousPlays[++previousIndex];
      }
      if (previous?.record !== record) return this.indexPlay(record);
      previousIndex++;
      return previous;
    });
    return this.previousPlays;
  }

  private indexPlay(record: ResolvedPlay): IndexedPlay {
    return {
      record,
      playedAtMs: record.playedAtMs,
      game: this.indexGame(record.gameId),
      minutes: record.durationMin ?? 0,
      kind: classifyPlay(record),
      winChance: computeWinChance(record),
      seats: record.participants.map(({ playerId, isWinner }) => {
        if (playerId === null) return null;
        const { winning, losing } = this.indexPlayer(playerId);
        return isWinner ? winning : losing;
      }),
    };
  }
}

function createIndexer(): PlayIndexer {
  return new PlayIndexer();
}

function getIndexer(view: LibraryView): PlayIndexer {
  return view.retain(createIndexer);
}

function indexPlays(view: LibraryView): readonly IndexedPlay[] {
  return getIndexer(view).indexPlays(view.plays);
}

/** Newest first. */
export function getIndexedPlays(view: LibraryView): readonly IndexedPlay[] {
  return view.derive(indexPlays);
}

/** An empty array with one element for each game of an indexed play, addressed by `game.index`. */
export function createGameArray<Value>(view: LibraryView): (Value | undefined)[] {
  return new Array<Value | undefined>(getIndexer(view).games.size);
}

/** Like `createGameArray`, addressed by `player.index`. */
export function createPlayerArray<Value>(view: LibraryView): (Value | undefined)[] {
  return new Array<Value | undefined>(getIndexer(view).players.size);
}

function groupIndexedPlays(view: LibraryView): (IndexedPlay[] | undefined)[] {
  const plays = getIndexedPlays(view);
  const groups = createGameArray<IndexedPlay[]>(view);
  for (const play of plays) (groups[play.game.index] ??= []).push(play);
  return groups;
}

/** Newest first. Follows merges, so that an id from a URL still resolves. */
export function getIndexedGamePlays(view: LibraryView, gameId: string): readonly IndexedPlay[] {
  const groups = view.derive(groupIndexedPlays);
  const game = getIndexer(view).indexGame(resolveId(view.redirects.games, gameId));
  return groups[game.index] ?? [];
}

export function getPlayerSeats(view: LibraryView, playerId: string): PlayerSeats {
  return getIndexer(view).indexPlayer(resolveId(view.redirects.players, playerId));
}

function sortPlayerIndexes(view: LibraryView): number[] {
  const players = Array.from(getIndexer(view).players, ([id, { player }]) => ({
    id,
    index: player.index,
    name: view.getPlayer(id).name,
  }));
  return sortByName(players).map(({ index }) => index);
}

/** The values of a `createPlayerArray` array, in the order of the players' names. */
export function listByPlayerName<Value>(
  view: LibraryView,
  values: readonly (Value | undefined)[],
): Value[] {
  return view
    .derive(sortPlayerIndexes)
    .map((index) => values[index])
    .filter((value) => value !== undefined);
}

export function hasPlayed(play: IndexedPlay, { winning, losing }: PlayerSeats): boolean {
  return play.seats.includes(losing) || play.seats.includes(winning);
}

export function hasWon(play: IndexedPlay, { winning }: PlayerSeats): boolean {
  return play.kind !== 'ignored' && play.seats.includes(winning);
}

export function hasLost(play: IndexedPlay, { losing }: PlayerSeats): boolean {
  return play.kind !== 'ignored' && play.seats.includes(losing);
}

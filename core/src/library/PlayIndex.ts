import { type IndexedPlay, PlayIndexer } from './PlayIndexer';
import { comparePlays, type ResolvedPlay } from './resolvedPlays';
import { mergeSorted } from './sortedLists';

/** Lists of plays, each newest first, addressed by `game.index` or `player.index`. */
type PlayGroups = readonly (readonly IndexedPlay[] | undefined)[];

/** Both lists are newest first. An edited play is in both. */
interface PlayChanges {
  removed: readonly IndexedPlay[];
  added: readonly IndexedPlay[];
}

const NO_PLAYS: readonly IndexedPlay[] = [];

/** The live plays, also by game and by player. It is immutable, and every list is newest first. */
export class PlayIndex {
  /** Without arguments, an empty index, which `update` fills. */
  constructor(
    readonly indexer = new PlayIndexer(),
    readonly plays = NO_PLAYS,
    private readonly playsByGame: PlayGroups = [],
    private readonly playsByPlayer: PlayGroups = [],
  ) {}

  /** The index of `records`, which shares every unchanged play and list with this one. */
  update(records: readonly ResolvedPlay[]): PlayIndex {
    const changes = this.findChanges(records);
    if (changes.removed.length === 0 && changes.added.length === 0) return this;
    return new PlayIndex(
      this.indexer,
      applyChanges(this.plays, changes.removed, changes.added),
      updateGroups(this.playsByGame, changes, (plays) => this.groupByGame(plays)),
      updateGroups(this.playsByPlayer, changes, (plays) => this.groupByPlayer(plays)),
    );
  }

  getGamePlays(gameId: string): readonly IndexedPlay[] {
    const game = this.indexer.games.get(gameId);
    return (game && this.playsByGame[game.index]) ?? NO_PLAYS;
  }

  getPlayerPlays(playerId: string): readonly IndexedPlay[] {
    const seats = this.indexer.players.get(playerId);
    return (seats && this.playsByPlayer[seats.player.index]) ?? NO_PLAYS;
  }

  /** An array with one undefined element for each played game, addressed by `game.index`. */
  createGameArray<Value>(): (Value | undefined)[] {
    return createArray(this.indexer.games.size);
  }

  /** Like `createGameArray`, addressed by `location.index`. */
  createLocationArray<Value>(): (Value | undefined)[] {
    return createArray(this.indexer.locations.size);
  }

  /** Walks `records` alongside `plays`. Both are sorted, and an unchanged record is identical. */
  private findChanges(records: readonly ResolvedPlay[]): PlayChanges {
    const { indexer, plays } = this;
    const removed: IndexedPlay[] = [];
    const added: IndexedPlay[] = [];
    let playIndex = 0;
    for (const record of records) {
      let play = plays[playIndex];
      while (play && play.record !== record && comparePlays(play.record, record) <= 0) {
        removed.push(play);
        play = plays[++playIndex];
      }
      if (play?.record === record) playIndex++;
      else added.push(indexer.indexPlay(record));
    }
    return { removed: removed.concat(plays.slice(playIndex)), added };
  }

  private groupByGame(plays: readonly IndexedPlay[]): PlayGroups {
    const groups = this.createGameArray<IndexedPlay[]>();
    for (const play of plays) (groups[play.game.index] ??= []).push(play);
    return groups;
  }

  private groupByPlayer(plays: readonly IndexedPlay[]): PlayGroups {
    const groups = createArray<IndexedPlay[]>(this.indexer.players.size);
    for (const play of plays) {
      for (const seat of play.seats) if (seat) (groups[seat.player.index] ??= []).push(play);
    }
    return groups;
  }
}

function createArray<Value>(length: number): (Value | undefined)[] {
  return new Array<Value | undefined>(length).fill(undefined);
}

function updateGroups(
  groups: PlayGroups,
  changes: PlayChanges,
  groupPlays: (plays: readonly IndexedPlay[]) => PlayGroups,
): PlayGroups {
  const removedGroups = groupPlays(changes.removed);
  return groupPlays(changes.added).map((added, index) => {
    const removed = removedGroups[index];
    return removed || added ? applyChanges(groups[index], removed, added) : groups[index];
  });
}

function applyChanges(
  plays = NO_PLAYS,
  removed = NO_PLAYS,
  added = NO_PLAYS,
): readonly IndexedPlay[] {
  return mergeSorted(removePlays(plays, removed), added, compareIndexedPlays);
}

function removePlays(
  plays: readonly IndexedPlay[],
  removed: readonly IndexedPlay[],
): readonly IndexedPlay[] {
  if (removed.length === 0) return plays;
  const removedPlays = new Set(removed);
  return plays.filter((play) => !removedPlays.has(play));
}

function compareIndexedPlays(left: IndexedPlay, right: IndexedPlay): number {
  return comparePlays(left.record, right.record);
}

import { classifyPlay, computeWinChance, type PlayKind } from '../rules';
import type { ResolvedPlay } from './resolvedPlays';

/** A game, player or location, numbered so that a tally can be an array instead of a map. */
export interface IndexedRecord {
  id: string;
  index: number;
}

export interface IndexedSeat {
  player: IndexedRecord;
  isWinner: boolean;
  index: number;
}

/** A player's two possible seats. All of their plays share these, so seats compare by identity. */
export interface PlayerSeats {
  player: IndexedRecord;
  winning: IndexedSeat;
  losing: IndexedSeat;
}

/** Shared by all plays that count alike in a player's record. */
export interface PlayCategory {
  kind: PlayKind;
  winChance: number;
  index: number;
}

/** A play with its rules evaluated once. */
export interface IndexedPlay {
  record: ResolvedPlay;
  playedAtMs: number;
  game: IndexedRecord;
  /** Its id is the location's text, which is empty when there is none. */
  location: IndexedRecord;
  /** 0 when the play has no duration. */
  minutes: number;
  kind: PlayKind;
  category: PlayCategory;
  /** In the order of the participants; null for a guest. */
  seats: (IndexedSeat | null)[];
}

/** Numbers are only ever appended, so an indexed play stays valid as the library changes. */
export class PlayIndexer {
  readonly games = new Map<string, IndexedRecord>();
  readonly locations = new Map<string, IndexedRecord>();
  readonly players = new Map<string, PlayerSeats>();
  /** Competitive categories are keyed by their win chance, and the others by their kind. */
  readonly categories = new Map<number | PlayKind, PlayCategory>();
  seatCount = 0;

  indexPlay(record: ResolvedPlay): IndexedPlay {
    const category = this.indexCategory(record);
    return {
      record,
      playedAtMs: record.playedAtMs,
      game: indexRecord(this.games, record.gameId),
      location: indexRecord(this.locations, record.location ?? ''),
      minutes: record.durationMin ?? 0,
      kind: category.kind,
      category,
      seats: record.participants.map(({ playerId, isWinner }) => {
        if (playerId === null) return null;
        const { winning, losing } = this.indexPlayer(playerId);
        return isWinner ? winning : losing;
      }),
    };
  }

  indexPlayer(id: string): PlayerSeats {
    let seats = this.players.get(id);
    if (!seats) {
      const player = { id, index: this.players.size };
      seats = {
        player,
        winning: { player, isWinner: true, index: this.seatCount++ },
        losing: { player, isWinner: false, index: this.seatCount++ },
      };
      this.players.set(id, seats);
    }
    return seats;
  }

  private indexCategory(record: ResolvedPlay): PlayCategory {
    const kind = classifyPlay(record);
    const winChance = kind === 'competitive' ? computeWinChance(record) : 0;
    const key = winChance || kind;
    let category = this.categories.get(key);
    if (!category) {
      category = { kind, winChance, index: this.categories.size };
      this.categories.set(key, category);
    }
    return category;
  }
}

function indexRecord(records: Map<string, IndexedRecord>, id: string): IndexedRecord {
  let record = records.get(id);
  if (!record) {
    record = { id, index: records.size };
    records.set(id, record);
  }
  return record;
}

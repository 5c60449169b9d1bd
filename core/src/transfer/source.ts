import type { CollectionStatus, ScoringMode } from '../model';
import type { ImportNotice } from './notices';

// The shape that every reader yields. Readers copy values as found: text may be blank, padded or
// too long, and a number may be 0, NaN or out of range. `planImport` applies the rules, once.

export interface SourceRecord {
  /** A UUID that the source gives the record, which then also becomes its id here. */
  id?: string;
  /** The source's own ids, most specific first, each prefixed with its source: `bgg:13`. */
  sourceIds?: string[];
}

/** A game or player is identified by its first source id, else its `id`, else its name. */
export interface SourceEntity extends SourceRecord {
  name: string;
  /** Used if `name` is blank wherever the source mentions this entity. */
  fallbackName?: string;
}

export interface SourceCopy {
  statuses: CollectionStatus[];
  /** `YYYY-MM-DD`. */
  acquiredOn?: string;
  pricePaid?: string;
  currency?: string;
}

export interface SourceGame extends SourceEntity {
  isExpansion?: boolean;
  /** The expansions that the source lists under this game. */
  expansions?: SourceGame[];
  scoringMode?: ScoringMode;
  copies?: SourceCopy[];
  minPlayers?: number;
  maxPlayers?: number;
  playTimeMin?: number;
  coverUrl?: string;
  notes?: string;
}

export interface SourceParticipant {
  /** Null, or a blank name with no source id, is a guest. */
  player: SourceEntity | null;
  /** As written: a number, a sum or words. */
  score?: string;
  isWinner?: boolean;
  place?: number;
  team?: string;
  role?: string;
  firstPlay?: boolean;
  startPlayer?: boolean;
}

export interface SourceScoreSheetRow {
  label: string;
  /** One cell for each participant, as written. */
  scores: string[];
  /** The cells are subtracted from the total. */
  isNegative?: boolean;
}

/** Without any id, a play is identified by its game, day, names and results. */
export interface SourcePlay extends SourceRecord {
  game: SourceGame;
  expansions?: SourceGame[];
  /** ISO 8601: `YYYY-MM-DD`, optionally with a time, optionally with an offset. Else undated. */
  playedAt: string;
  /** Orders plays that have the same `playedAt`. Without it, later in the file is later. */
  sequence?: number;
  quantity?: number;
  /** For the whole quantity. */
  durationMin?: number;
  location?: string;
  notes?: string;
  variant?: string;
  /** Without it, the game's mode is used, or one is inferred from the game's plays. */
  scoringMode?: ScoringMode;
  resultIgnored?: boolean;
  participants: SourceParticipant[];
  scoreSheet?: SourceScoreSheetRow[];
  /** Another reading of the same entry, whose game, day, names and results identify it instead. */
  identity?: SourcePlay;
}

export interface ImportSource {
  /** Games and players that plays refer to need not be listed. */
  games?: SourceGame[];
  players?: SourceEntity[];
  plays: SourcePlay[];
  /** The player that the file names as its owner. */
  owner?: SourceEntity;
  /**
   * True for this app's CSV export, whose results need no interpretation: a score of 0, a play
   * without a winner and an absent first-time mark are all kept as they are.
   */
  isVerbatim?: boolean;
  notices: ImportNotice[];
}

import { subDays } from 'date-fns/subDays';

import type { LibraryView } from '../library';
import type { Game } from '../model';
import { isWithinPlayerRange, parseCalendarDate } from '../rules';
import { compareLastPlayed, type GameSummary, listCollection } from './collection';
import { computeTypicalMinutes } from './figures';
import {
  getIndexedGamePlays,
  getPlayerSeats,
  hasPlayed,
  type IndexedPlay,
  type PlayerSeats,
} from './playIndex';

/** The days without a play after which that is worth saying. */
const MIN_UNPLAYED_DAYS = 30;

export interface SuggestionRequest {
  playerIds: readonly string[];
  guestCount: number;
  /** Null for no time limit. */
  availableMinutes: number | null;
}

export interface DurationEstimate {
  minutes: number;
  /** The median of this group's plays, else of this table size, else of all; else the box's time. */
  source: 'group' | 'table-size' | 'all-plays' | 'box';
}

export type SuggestionReason =
  | { kind: 'everyone-knows' }
  | { kind: 'new-to-players'; playerIds: string[] }
  | ({ kind: 'duration' } & DurationEstimate)
  | { kind: 'duration-unknown' }
  | { kind: 'unplayed-since'; lastPlayedAtMs: number }
  | { kind: 'never-played' };

export interface Suggestion extends GameSummary {
  /** Never empty. */
  reasons: SuggestionReason[];
}

interface Candidate {
  summary: GameSummary;
  estimate: DurationEstimate | null;
  /** The requested players who have not played the game. */
  learnerIds: string[];
}

/**
 * Owned games that fit the table and the time; an empty table fits every game. Under a time limit,
 * games of unknown length come last. Otherwise: the fewest players to teach, then longest unplayed.
 */
export function suggestGames(
  view: LibraryView,
  request: SuggestionRequest,
  today: string,
): Suggestion[] {
  const { playerIds, guestCount, availableMinutes } = request;
  const group = playerIds.map((id) => getPlayerSeats(view, id));
  const tableSize = playerIds.length + guestCount;
  const unplayedBeforeMs = subDays(parseCalendarDate(today), MIN_UNPLAYED_DAYS).getTime();

  function isFitUncertain({ estimate }: Candidate): boolean {
    return availableMinutes !== null && estimate === null;
  }

  return listCollection(view, 'name', 'owned')
    .filter(({ game }) => tableSize === 0 || isWithinPlayerRange(game, tableSize))
    .map((summary): Candidate => {
      const plays = getIndexedGamePlays(view, summary.game.id);
      const learnerIds = group
        .filter((seats) => !plays.some((play) => hasPlayed(play, seats)))
        .map(({ player }) => player.id);
      const estimate = estimateDuration(summary.game, plays, group, tableSize);
      return { summary, learnerIds, estimate };
    })
    .filter(({ estimate }) => (estimate?.minutes ?? 0) <= (availableMinutes ?? Infinity))
    .sort(
      (left, right) =>
        Number(isFitUncertain(left)) - Number(isFitUncertain(right)) ||
        left.learnerIds.length - right.learnerIds.length ||
        compareLastPlayed(right.summary, left.summary),
    )
    .map((candidate) => ({
      ...candidate.summary,
      reasons: listReasons(candidate, request, unplayedBeforeMs),
    }));
}

function estimateDuration(
  game: Game,
  plays: readonly IndexedPlay[],
  group: readonly PlayerSeats[],
  tableSize: number,
): DurationEstimate | null {
  const tablePlays = plays.filter((play) => play.seats.length === tableSize);
  const groupPlays = tablePlays.filter(
    (play) => group.length > 0 && group.every((seats) => hasPlayed(play, seats)),
  );
  const samples = [
    ['group', groupPlays],
    ['table-size', tablePlays],
    ['all-plays', plays],
  ] as const;

  for (const [source, samplePlays] of samples) {
    const minutes = computeTypicalMinutes(samplePlays.map(({ record }) => record));
    if (minutes !== null) return { source, minutes };
  }
  return game.playTimeMin === null ? null : { source: 'box', minutes: game.playTimeMin };
}

function listReasons(
  { summary: { lastPlayedAtMs }, estimate, learnerIds }: Candidate,
  { playerIds }: SuggestionRequest,
  unplayedBeforeMs: number,
): SuggestionReason[] {
  const reasons: SuggestionReason[] = [];
  if (lastPlayedAtMs === null) reasons.push({ kind: 'never-played' });
  else if (learnerIds.length > 0) reasons.push({ kind: 'new-to-players', playerIds: learnerIds });
  else if (playerIds.length > 0) reasons.push({ kind: 'everyone-knows' });

  reasons.push(estimate ? { kind: 'duration', ...estimate } : { kind: 'duration-unknown' });

  if (lastPlayedAtMs !== null && lastPlayedAtMs < unplayedBeforeMs) {
    reasons.push({ kind: 'unplayed-since', lastPlayedAtMs });
  }
  return reasons;
}

import { subDays } from 'date-fns/subDays';

import type { IndexedPlay, LibraryView, PlayerSeats } from '../library';
import type { Game } from '../model';
import { isWithinPlayerRange, parseCalendarDate } from '../rules';
import { compareLastPlayed, type GameSummary, listCollection } from './collection';
import { computeTypicalMinutes } from './figures';
import { getPlayerSeats, hasPlayed } from './seats';

/** The days without a play after which that is worth saying. */
const MIN_UNPLAYED_DAYS = 30;

export interface SuggestionRequest {
  playerIds: readonly string[];
  guestCount: number;
  /** Null for no time limit. */
  availableMinutes: number | null;
}

export interface DurationEstimate {
  kind: 'duration';
  minutes: number;
  /** The median of this group's plays, else of this table size, else of all; else the box's time. */
  source: 'group' | 'table-size' | 'all-plays' | 'box';
}

export type SuggestionReason =
  | { kind: 'everyone-knows' }
  | { kind: 'new-to-players'; playerIds: string[] }
  | DurationEstimate
  | { kind: 'duration-unknown' }
  | { kind: 'unplayed-since'; lastPlayedAtMs: number }
  | { kind: 'never-played' };

export interface Suggestion {
  game: Game;
  /** Never empty. */
  reasons: SuggestionReason[];
}

interface Candidate {
  summary: GameSummary;
  estimate: DurationEstimate | null;
  /** The requested players who have not played the game. */
  learnerIds: string[];
  /** 1 when it is uncertain whether the game fits the time, else 0. */
  fitRank: number;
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
  const { playIndex } = view;
  const group = playerIds.map((id) => getPlayerSeats(view, id));
  const tableSize = playerIds.length + guestCount;
  const unplayedBeforeMs = subDays(parseCalendarDate(today), MIN_UNPLAYED_DAYS).getTime();

  return listCollection(view, 'name', 'owned')
    .filter(({ game }) => tableSize === 0 || isWithinPlayerRange(game, tableSize))
    .map((summary): Candidate => {
      const plays = playIndex.getGamePlays(summary.game.id);
      const learnerIds = group
        .filter((seats) => !plays.some((play) => hasPlayed(play, seats)))
        .map(({ player }) => player.id);
      const estimate = estimateDuration(summary.game, plays, group, tableSize);
      const fitRank = availableMinutes !== null && estimate === null ? 1 : 0;
      return { summary, learnerIds, estimate, fitRank };
    })
    .filter(({ estimate }) => (estimate?.minutes ?? 0) <= (availableMinutes ?? Infinity))
    .sort(
      (left, right) =>
        left.fitRank - right.fitRank ||
        left.learnerIds.length - right.learnerIds.length ||
        compareLastPlayed(right.summary, left.summary),
    )
    .map((candidate) => ({
      game: candidate.summary.game,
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
  return (
    createEstimate('group', computeTypicalMinutes(groupPlays)) ??
    createEstimate('table-size', computeTypicalMinutes(tablePlays)) ??
    createEstimate('all-plays', computeTypicalMinutes(plays)) ??
    createEstimate('box', game.playTimeMin)
  );
}

function createEstimate(
  source: DurationEstimate['source'],
  minutes: number | null,
): DurationEstimate | null {
  return minutes === null ? null : { kind: 'duration', source, minutes };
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

  reasons.push(estimate ?? { kind: 'duration-unknown' });

  if (lastPlayedAtMs !== null && lastPlayedAtMs < unplayedBeforeMs) {
    reasons.push({ kind: 'unplayed-since', lastPlayedAtMs });
  }
  return reasons;
}

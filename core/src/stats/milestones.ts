import type { LibraryView } from '../library';
import { PLAY_COUNT_MILESTONES } from './hobby';
import {
  getIndexedGamePlays,
  getIndexedPlays,
  getPlayerSeats,
  hasWon,
  type IndexedPlay,
  type PlayerSeats,
} from './playIndex';
import { findRecordScore } from './scoreStats';
import { selectPlays } from './selection';
import { computeStreaks } from './streaks';

const MIN_NOTABLE_STREAK_LENGTH = 3;

export type PlayMilestone =
  /** A null holder is a guest. */
  | { kind: 'record-score'; score: string; holderIds: (string | null)[] }
  /** The player's first win of any game. */
  | { kind: 'first-win'; playerId: string }
  /** The player's first win of this game, after losing it before. */
  | { kind: 'first-game-win'; playerId: string; attemptCount: number }
  | { kind: 'streak'; playerId: string; winCount: number }
  /** This is the game's 5th, 10th, 25th or 100th play. */
  | { kind: 'play-count'; playCount: number };

/** What the play achieved, given the plays before it; the most notable first. */
export function listPlayMilestones(view: LibraryView, playId: string): PlayMilestone[] {
  const play = getIndexedPlays(view).find(({ record }) => record.id === playId);
  if (!play) return [];
  const winnerMilestones = play.seats.flatMap((seat) =>
    seat?.isWinner && play.kind !== 'ignored'
      ? listWinnerMilestones(view, play, seat.player.id)
      : [],
  );
  return [
    findRecordMilestone(view, play),
    findPlayCountMilestone(view, play),
    ...winnerMilestones,
  ].filter((milestone) => milestone !== null);
}

/** `plays` is sorted newest first and includes `play`. */
function listEarlierPlays(plays: readonly IndexedPlay[], play: IndexedPlay): IndexedPlay[] {
  return plays.slice(plays.indexOf(play) + 1);
}

/** A game's first score beats nothing, so it is not announced. */
function findRecordMilestone(view: LibraryView, play: IndexedPlay): PlayMilestone | null {
  const recordScore = findRecordScore(view, play.game.id);
  if (recordScore?.play !== play.record) return null;
  const scoredPlays = selectPlays(view, { gameId: play.game.id, subset: 'scored' }).plays;
  if (listEarlierPlays(scoredPlays, play).length === 0) return null;
  return { kind: 'record-score', score: recordScore.score, holderIds: recordScore.holderIds };
}

function findPlayCountMilestone(view: LibraryView, play: IndexedPlay): PlayMilestone | null {
  const playCount = listEarlierPlays(getIndexedGamePlays(view, play.game.id), play).length + 1;
  const isMilestone = PLAY_COUNT_MILESTONES.some((milestone) => milestone === playCount);
  return isMilestone ? { kind: 'play-count', playCount } : null;
}

function listWinnerMilestones(
  view: LibraryView,
  play: IndexedPlay,
  playerId: string,
): (PlayMilestone | null)[] {
  const seats = getPlayerSeats(view, playerId);
  const earlierPlays = listEarlierPlays(
    selectPlays(view, { playerIds: [playerId], subset: 'counted' }).plays,
    play,
  );
  return [
    findFirstWinMilestone(play, earlierPlays, seats),
    findStreakMilestone(play, earlierPlays, seats),
  ];
}

function findFirstWinMilestone(
  play: IndexedPlay,
  earlierPlays: readonly IndexedPlay[],
  seats: PlayerSeats,
): PlayMilestone | null {
  const playerId = seats.player.id;
  const isWin = (earlierPlay: IndexedPlay): boolean => hasWon(earlierPlay, seats);
  if (!earlierPlays.some(isWin)) return { kind: 'first-win', playerId };

  const attempts = earlierPlays.filter(({ game }) => game === play.game);
  if (attempts.length === 0 || attempts.some(isWin)) return null;
  return { kind: 'first-game-win', playerId, attemptCount: attempts.length + 1 };
}

function findStreakMilestone(
  play: IndexedPlay,
  earlierPlays: readonly IndexedPlay[],
  seats: PlayerSeats,
): PlayMilestone | null {
  if (play.kind !== 'competitive') return null;
  const winCount = computeStreaks([play].concat(earlierPlays), seats).current?.count ?? 0;
  if (winCount < MIN_NOTABLE_STREAK_LENGTH) return null;
  return { kind: 'streak', playerId: seats.player.id, winCount };
}

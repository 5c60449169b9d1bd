import type { IndexedPlay, LibraryView, PlayerSeats } from '../library';
import { PLAY_COUNT_MILESTONES } from './hobby';
import { findRecordScore, listGameScores } from './scoreStats';
import { getPlayerSeats, hasLost, hasWon } from './seats';
import { countCurrentStreak } from './streaks';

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
  const record = view.findPlay(playId);
  const play =
    record && view.playIndex.getGamePlays(record.gameId).find((play) => play.record === record);
  if (!play) return [];
  const winnerMilestones = play.seats.flatMap((seat) =>
    seat ? listWinnerMilestones(view, play, seat.player.id) : [],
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
  const scores = listGameScores(view, play.game.id);
  const recordScore = findRecordScore(scores);
  if (recordScore?.play !== play.record || scores.at(-1)?.play === play.record) return null;
  return { kind: 'record-score', score: recordScore.score, holderIds: recordScore.holderIds };
}

function findPlayCountMilestone(view: LibraryView, play: IndexedPlay): PlayMilestone | null {
  const playCount = listEarlierPlays(view.playIndex.getGamePlays(play.game.id), play).length + 1;
  const isMilestone = PLAY_COUNT_MILESTONES.some((milestone) => milestone === playCount);
  return isMilestone ? { kind: 'play-count', playCount } : null;
}

function listWinnerMilestones(
  view: LibraryView,
  play: IndexedPlay,
  playerId: string,
): (PlayMilestone | null)[] {
  const seats = getPlayerSeats(view, playerId);
  if (!hasWon(play, seats)) return [];
  const earlierPlays = listEarlierPlays(view.playIndex.getPlayerPlays(playerId), play);
  return [
    findFirstWinMilestone(view, play, earlierPlays, seats),
    findStreakMilestone(play, earlierPlays, seats),
  ];
}

function findFirstWinMilestone(
  view: LibraryView,
  play: IndexedPlay,
  earlierPlays: readonly IndexedPlay[],
  seats: PlayerSeats,
): PlayMilestone | null {
  const playerId = seats.player.id;
  const isWin = (earlierPlay: IndexedPlay): boolean => hasWon(earlierPlay, seats);
  if (!earlierPlays.some(isWin)) return { kind: 'first-win', playerId };

  const earlierGamePlays = listEarlierPlays(view.playIndex.getGamePlays(play.game.id), play);
  if (earlierGamePlays.some(isWin)) return null;
  const lossCount = earlierGamePlays.filter((earlierPlay) => hasLost(earlierPlay, seats)).length;
  return lossCount === 0 ? null : { kind: 'first-game-win', playerId, attemptCount: lossCount + 1 };
}

function findStreakMilestone(
  play: IndexedPlay,
  earlierPlays: readonly IndexedPlay[],
  seats: PlayerSeats,
): PlayMilestone | null {
  if (play.kind !== 'competitive') return null;
  const winCount = countCurrentStreak([play].concat(earlierPlays), seats);
  if (winCount < MIN_NOTABLE_STREAK_LENGTH) return null;
  return { kind: 'streak', playerId: seats.player.id, winCount };
}

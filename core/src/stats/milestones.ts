import type { LibraryView, ResolvedPlay } from '../library';
import { PLAY_COUNT_MILESTONES } from './hobby';
import { filterPlays } from './playFilter';
import { isCompetitive, isResultCounted, isWonBy } from './playKinds';
import { findRecordScore } from './scoreStats';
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
  const play = view.findPlay(playId);
  if (!play) return [];
  const winnerIds = play.participants
    .flatMap(({ playerId }) => playerId ?? [])
    .filter((playerId) => isWonBy(play, playerId));
  return [
    findRecordMilestone(view, play),
    findPlayCountMilestone(view, play),
    ...winnerIds.map((playerId) => findFirstWinMilestone(view, play, playerId)),
    ...winnerIds.map((playerId) => findStreakMilestone(view, play, playerId)),
  ].filter((milestone) => milestone !== null);
}

/** `plays` is sorted newest first and includes `play`. */
function listEarlierPlays(plays: readonly ResolvedPlay[], play: ResolvedPlay): ResolvedPlay[] {
  return plays.slice(plays.indexOf(play) + 1);
}

/** A game's first score beats nothing, so it is not announced. */
function findRecordMilestone(view: LibraryView, play: ResolvedPlay): PlayMilestone | null {
  const record = findRecordScore(view, play.gameId);
  if (record?.play !== play) return null;
  const scoredPlays = filterPlays(view, { gameId: play.gameId, subset: 'scored' });
  if (listEarlierPlays(scoredPlays, play).length === 0) return null;
  return { kind: 'record-score', score: record.score, holderIds: record.holderIds };
}

function findPlayCountMilestone(view: LibraryView, play: ResolvedPlay): PlayMilestone | null {
  const playCount = listEarlierPlays(view.getGamePlays(play.gameId), play).length + 1;
  const isMilestone = PLAY_COUNT_MILESTONES.some((milestone) => milestone === playCount);
  return isMilestone ? { kind: 'play-count', playCount } : null;
}

function findFirstWinMilestone(
  view: LibraryView,
  play: ResolvedPlay,
  playerId: string,
): PlayMilestone | null {
  const earlierPlays = listEarlierPlays(view.getPlayerPlays(playerId), play);
  const isWin = (other: ResolvedPlay): boolean => isWonBy(other, playerId);
  if (!earlierPlays.some(isWin)) return { kind: 'first-win', playerId };

  const attempts = earlierPlays.filter(
    (other) => other.gameId === play.gameId && isResultCounted(other),
  );
  if (attempts.length === 0 || attempts.some(isWin)) return null;
  return { kind: 'first-game-win', playerId, attemptCount: attempts.length + 1 };
}

function findStreakMilestone(
  view: LibraryView,
  play: ResolvedPlay,
  playerId: string,
): PlayMilestone | null {
  if (!isCompetitive(play)) return null;
  const earlierPlays = listEarlierPlays(view.getPlayerPlays(playerId), play);
  const winCount = computeStreaks([play].concat(earlierPlays), playerId).current?.count ?? 0;
  return winCount < MIN_NOTABLE_STREAK_LENGTH ? null : { kind: 'streak', playerId, winCount };
}

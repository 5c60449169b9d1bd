import {
  countSharedPlays,
  type LibraryState,
  type LibraryView,
  mergeGames,
  type MergeOutcome,
  mergePlayers,
  type MergeRequest,
  type Transaction,
} from '@tracker/core/library';
import type { ReactNode } from 'react';

import { formatCount, joinDetails } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { GameCover } from '../../../ui/records/GameCover';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';

/** What differs between merging players and merging games. */
export interface RecordKind {
  table: 'players' | 'games';
  noun: string;
  /** Tells the user what a merge combines. */
  effect: string;
  describeRecord: (view: LibraryView, id: string) => string;
  renderPicture: (view: LibraryView, id: string) => ReactNode;
  findWarning: (
    view: LibraryView,
    request: MergeRequest,
    covers: LibraryState['covers'],
  ) => string | null;
  mergeRecords: (transaction: Transaction, request: MergeRequest) => MergeOutcome;
}

export const PLAYER_KIND: RecordKind = {
  table: 'players',
  noun: 'player',
  effect: 'They become one player, with the plays and wins of both.',
  describeRecord: (view, id) => {
    const { isMe, archived } = view.getPlayer(id);
    const playCount = formatCount(view.getPlayerPlays(id).length, 'play');
    return joinDetails(playCount, isMe && 'Me', archived && 'Archived');
  },
  renderPicture: (view, id) => <PlayerAvatar player={view.getPlayer(id)} />,
  findWarning: (view, { survivorId, duplicateId }) => {
    const sharedCount = countSharedPlays(view, survivorId, duplicateId);
    if (sharedCount === 0) return null;
    return `They were in ${formatCount(sharedCount, 'play')} together, so they may be two people. One of them will show there as a guest.`;
  },
  mergeRecords: mergePlayers,
};

export const GAME_KIND: RecordKind = {
  table: 'games',
  noun: 'game',
  effect:
    'They become one game, with the plays, expansions and notes of both. Details that differ go to its notes.',
  describeRecord: (view, id) =>
    joinDetails(
      formatCount(view.getGamePlays(id).length, 'play'),
      STATUS_LABELS[view.getGame(id).status],
    ),
  renderPicture: (view, id) => <GameCover game={view.getGame(id)} size={40} />,
  findWarning: (view, { survivorId, duplicateId }, covers) =>
    covers.has(survivorId) && covers.has(duplicateId)
      ? `A game has one cover photo, so the one of ${view.getGame(duplicateId).name} will be removed.`
      : null,
  mergeRecords: mergeGames,
};

import type { LibraryView } from '@tracker/core/library';
import type { DurationEstimate, SuggestionReason } from '@tracker/core/stats';

import { formatDuration, formatMonth } from '../../../ui/format';

const DURATION_PREFIXES: Record<DurationEstimate['source'], string> = {
  group: 'This group takes',
  'table-size': 'This many players take',
  'all-plays': 'Usually takes',
  box: 'The box says',
};

export function describeReason(view: LibraryView, reason: SuggestionReason): string {
  switch (reason.kind) {
    case 'everyone-knows':
      return 'Everyone knows it';
    case 'new-to-players':
      return `New to ${reason.playerIds.map((id) => view.getPlayer(id).name).join(', ')}`;
    case 'duration':
      return `${DURATION_PREFIXES[reason.source]} ${formatDuration(reason.minutes)}`;
    case 'duration-unknown':
      return 'Length not known';
    case 'unplayed-since':
      return `Unplayed since ${formatMonth(reason.lastPlayedAtMs)}`;
    case 'never-played':
      return 'Never played';
  }
}

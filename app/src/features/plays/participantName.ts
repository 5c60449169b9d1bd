import type { LibraryView } from '@tracker/core/library';

import { GUEST_NAME } from '../../ui/labels';

export function getParticipantName(
  view: LibraryView,
  { playerId }: { playerId: string | null },
): string {
  return playerId === null ? GUEST_NAME : view.getPlayer(playerId).name;
}

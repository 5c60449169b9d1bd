import type { LibraryView } from '@tracker/core/library';
import type { Play } from '@tracker/core/model';

import { getParticipantName } from '../participantName';

/** The headline of a play's picture, such as "Ana wins". */
export function describeResult(view: LibraryView, play: Play): string {
  const { participants, coopResult, resultIgnored } = play;
  if (resultIgnored) return 'Just for fun';
  if (coopResult === 'loss') return 'The game wins';
  if (coopResult === 'win' && participants.length > 1) return 'Won together';

  const winners = participants.filter(({ isWinner }) => isWinner);
  const [firstWinner] = winners;
  if (!firstWinner) return 'At the table';

  const { team } = firstWinner;
  const isTeamWin = participants.every((seat) => seat.isWinner === (seat.team === team));
  if (team !== null && winners.length > 1 && isTeamWin) return `Winning team: ${team}`;
  if (winners.length > 2) return `${winners.length} winners`;

  const names = winners.map((winner) => getParticipantName(view, winner)).join(' and ');
  return winners.length === 1 ? `${names} wins` : `${names} win`;
}

import type { PlayFormValues } from '@tracker/core/library';
import { createFirstPlayPredicate, getPlayedAtMs, hasScore } from '@tracker/core/playForm';
import { type ReactNode, useMemo } from 'react';

import { useLibraryView } from '../../../../state/library';
import { Card } from '../../../../ui/layout/Card';
import { useScoreFocusContext } from '../state/contexts';
import { getDistinctName } from './distinctName';
import { ParticipantRow } from './ParticipantRow';

interface ParticipantListProps {
  playId: string;
  values: PlayFormValues;
}

export function ParticipantList({ playId, values }: ParticipantListProps): ReactNode {
  const view = useLibraryView();
  const { activeCell } = useScoreFocusContext();
  const { gameId, scoringMode, participants } = values;
  const playedAtMs = getPlayedAtMs(values);
  const isFirstPlay = useMemo(
    () => createFirstPlayPredicate(view, { playId, gameId, playedAtMs }),
    [view, playId, gameId, playedAtMs],
  );
  // A score that would be saved is never hidden, whatever the mode.
  const hasScoreInput =
    scoringMode !== 'none' || activeCell !== null || participants.some(hasScore);

  return (
    <Card>
      {participants.map((participant, index) => (
        <ParticipantRow
          key={participant.id}
          participant={participant}
          name={getDistinctName(view, participant, participants)}
          isFirstPlay={isFirstPlay(participant)}
          hasDivider={index > 0}
          hasScoreInput={hasScoreInput}
          hasWinnerToggle={scoringMode !== 'coop'}
        />
      ))}
    </Card>
  );
}

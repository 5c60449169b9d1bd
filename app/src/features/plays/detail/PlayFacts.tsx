import type { Play } from '@tracker/core/model';
import type { ReactNode } from 'react';

import { useLibraryView } from '../../../state/library';
import { formatDuration } from '../../../ui/format';
import { SCORING_MODE_LABELS } from '../../../ui/labels';
import { FactList } from '../../../ui/layout/FactList';

export function PlayFacts({ play }: { play: Play }): ReactNode {
  const expansions = useLibraryView().getPlayExpansions(play);
  return (
    <FactList
      facts={{
        Scoring: SCORING_MODE_LABELS[play.scoringMode],
        Duration: play.durationMin !== null && formatDuration(play.durationMin),
        Location: play.location,
        Expansions: expansions.map(({ name }) => name).join('\n'),
        Variant: play.variant,
      }}
    />
  );
}

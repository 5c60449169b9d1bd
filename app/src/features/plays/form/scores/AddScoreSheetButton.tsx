import type { Game } from '@tracker/core/model';
import { addScoreSheet } from '@tracker/core/playForm';
import type { ReactNode } from 'react';

import { Button } from '../../../../ui/controls/Button';
import { usePlayFormContext, useScoreFocusContext } from '../state/contexts';

interface AddScoreSheetButtonProps {
  game: Game | undefined;
  firstParticipantId: string;
}

/** Adds the sheet and focuses its first cell. */
export function AddScoreSheetButton({
  game,
  firstParticipantId,
}: AddScoreSheetButtonProps): ReactNode {
  const { updateValues } = usePlayFormContext();
  const { setActiveCell } = useScoreFocusContext();

  function addSheet(): void {
    updateValues((values) => addScoreSheet(values, game));
    setActiveCell({ participantId: firstParticipantId, rowIndex: 0 });
  }
  return <Button icon="table" label="Add score sheet" onPress={addSheet} />;
}

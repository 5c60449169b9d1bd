import { MAX_SCORE_SHEET_ROWS } from '@tracker/core/model';
import { addSheetRow, removeLastSheetRow } from '@tracker/core/playForm';
import { memo, type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { usePlayFormContext } from '../state/contexts';

interface SheetRowControlsProps {
  labels: readonly string[];
  hasLastRowScores: boolean;
}

export const SheetRowControls = memo(function SheetRowControls({
  labels,
  hasLastRowScores,
}: SheetRowControlsProps): ReactNode {
  const { updateValues } = usePlayFormContext();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeLastRow(): void {
    setIsConfirming(false);
    updateValues(removeLastSheetRow);
  }

  return (
    <ChipRow>
      {labels.length < MAX_SCORE_SHEET_ROWS && (
        <Chip icon="plus" label="Add round" onPress={() => updateValues(addSheetRow)} />
      )}
      <Chip
        icon="x"
        label="Remove last row"
        onPress={hasLastRowScores ? () => setIsConfirming(true) : removeLastRow}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove the last row?"
          message="Its scores are taken off the totals."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeLastRow}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ChipRow>
  );
});

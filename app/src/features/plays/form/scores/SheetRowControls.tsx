import { saveGame } from '@tracker/core/library';
import { MAX_SCORE_SHEET_ROWS } from '@tracker/core/model';
import { addSheetRow, getNewGameRows, removeLastSheetRow } from '@tracker/core/playForm';
import { memo, type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../../state/library';
import { useCommand } from '../../../../state/useCommand';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../../ui/overlays/Snackbar';
import { usePlayFormContext } from '../state/contexts';

interface SheetRowControlsProps {
  gameId: string | null;
  labels: readonly string[];
  hasLastRowScores: boolean;
}

export const SheetRowControls = memo(function SheetRowControls({
  gameId,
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
      {gameId !== null && <KeepRowsChip gameId={gameId} labels={labels} />}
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

function KeepRowsChip({
  gameId,
  labels,
}: {
  gameId: string;
  labels: readonly string[];
}): ReactNode {
  const game = useLibraryView().findGame(gameId);
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();
  const scoreSheetRows = game && getNewGameRows(game, labels);
  if (!game || !scoreSheetRows) return null;
  const { id, name } = game;

  async function saveRows(): Promise<void> {
    const isSaved = await runCommand((transaction) =>
      saveGame(transaction, { id, scoreSheetRows }),
    );
    if (isSaved) showSnackbar(`New plays of ${name} will have these rows`);
  }
  return <Chip icon="table" label="Keep rows for this game" onPress={saveRows} />;
}

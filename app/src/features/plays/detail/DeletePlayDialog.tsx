import { deletePlay, KEPT_PLAY_RETENTION_DAYS, undoPlayDeletion } from '@tracker/core/library';
import type { ReactNode } from 'react';

import { useLeaveRecord } from '../../../navigation/hooks';
import { useCommand } from '../../../state/useCommand';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../ui/overlays/Snackbar';

interface DeletePlayDialogProps {
  playId: string;
  onDismiss: () => void;
}

/** Deletes the play, leaves the screens that show it, and offers Undo. */
export function DeletePlayDialog({ playId, onDismiss }: DeletePlayDialogProps): ReactNode {
  const leaveRecord = useLeaveRecord();
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();

  async function confirmDeletion(): Promise<void> {
    if (!(await runCommand((transaction) => deletePlay(transaction, playId)))) {
      onDismiss();
      return;
    }
    leaveRecord(playId);
    showSnackbar('Play deleted', {
      label: 'Undo',
      onPress: () => runCommand((transaction) => undoPlayDeletion(transaction, playId)),
    });
  }

  return (
    <ConfirmDialog
      title="Delete this play?"
      message={`You can restore it from Settings for ${KEPT_PLAY_RETENTION_DAYS} days.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}

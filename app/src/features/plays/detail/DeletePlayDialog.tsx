import {
  deletePlay,
  getKeptPlayId,
  KEPT_PLAY_RETENTION_DAYS,
  restoreKeptPlay,
} from '@tracker/core/library';
import type { Play } from '@tracker/core/model';
import type { ReactNode } from 'react';

import { useLeaveRecord } from '../../../navigation/hooks';
import { useCommand } from '../../../state/useCommand';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../ui/overlays/Snackbar';

interface DeletePlayDialogProps {
  play: Play;
  onDismiss: () => void;
}

/** Deletes the play, leaves the screens that show it, and offers Undo. */
export function DeletePlayDialog({ play, onDismiss }: DeletePlayDialogProps): ReactNode {
  const leaveRecord = useLeaveRecord();
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();

  async function confirmDeletion(): Promise<void> {
    if (!(await runCommand((transaction) => deletePlay(transaction, play.id)))) {
      onDismiss();
      return;
    }
    leaveRecord(play.id);
    showSnackbar('Play deleted', {
      label: 'Undo',
      onPress: () => runCommand((transaction) => restoreKeptPlay(transaction, getKeptPlayId(play))),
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

import { clearLibrary } from '@tracker/core/library';
import type { ReactNode } from 'react';

import { deleteSharedFiles } from '../../platform/shareFile';
import { useLibraryState } from '../../state/library';
import { useCommand } from '../../state/useCommand';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/layout/Notice';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../ui/overlays/Snackbar';
import { Text } from '../../ui/Text';

export function DeleteAllDataDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { signIn, lastPulledAt } = useLibraryState((state) => state.syncState);
  const pendingCount = useLibraryState((state) => state.pending.size);
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();

  async function deleteAllData(): Promise<void> {
    const isDeleted = await runCommand((transaction) => {
      deleteSharedFiles();
      clearLibrary(transaction);
    });
    if (isDeleted) showSnackbar('All data deleted from this device');
    onDismiss();
  }

  return (
    <ConfirmDialog
      title="Delete all data?"
      message="Every play, game, player, cover and draft on this device will be deleted. This can't be undone."
      confirmLabel="Delete all data"
      isDestructive
      onConfirm={deleteAllData}
      onDismiss={onDismiss}
    >
      {(signIn !== null || lastPulledAt !== null) && (
        <Text variant="bodyLarge">
          {signIn && 'You will be signed out. '}Your account keeps its copy until you choose Delete
          account.
        </Text>
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(pendingCount, 'change has', 'changes have')} not been backed up to an account.`}
        />
      )}
    </ConfirmDialog>
  );
}

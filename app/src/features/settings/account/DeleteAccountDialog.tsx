import type { SyncEngine, SyncFailure } from '@tracker/core/sync';
import { type ReactNode, useState } from 'react';

import { Notice } from '../../../ui/layout/Notice';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { describeSyncFailure } from './messages';

interface DeleteAccountDialogProps {
  engine: SyncEngine;
  onDismiss: () => void;
}

export function DeleteAccountDialog({ engine, onDismiss }: DeleteAccountDialogProps): ReactNode {
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<SyncFailure>();

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    const result = await engine.deleteAccount();
    setIsDeleting(false);
    if (result.ok) {
      showSnackbar('Account deleted. Your data is still on this device.');
      onDismiss();
    } else {
      setFailure(result.error);
    }
  }

  return (
    <ConfirmDialog
      title="Delete account?"
      message="Your account and everything backed up to it will be deleted from the server, and all your devices signed out. This can't be undone. The data on this device stays."
      confirmLabel="Delete account"
      isDestructive
      isConfirmDisabled={isDeleting}
      onConfirm={deleteAccount}
      onDismiss={() => {
        // A request that has been sent cannot be canceled, and its outcome must be seen.
        if (!isDeleting) onDismiss();
      }}
    >
      {failure && !isDeleting && (
        <Notice
          tone="error"
          message={`The deletion wasn't confirmed. ${describeSyncFailure(failure)}`}
        />
      )}
    </ConfirmDialog>
  );
}

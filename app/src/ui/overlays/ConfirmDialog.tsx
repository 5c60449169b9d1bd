import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { useSingleFlight } from '../useSingleFlight';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => unknown;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactNode {
  const confirmOnce = useSingleFlight(onConfirm);
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={cancelLabel} onPress={onDismiss} />
          <Button
            mode="contained"
            label={confirmLabel}
            isDestructive={isDestructive}
            isDisabled={isConfirmDisabled}
            onPress={confirmOnce}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{message}</Text>
      {children}
    </Dialog>
  );
}

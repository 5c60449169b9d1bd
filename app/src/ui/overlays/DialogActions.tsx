import type { ReactNode } from 'react';

import { Button } from '../controls/Button';

interface DialogActionsProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Cancel, and the button that applies a dialog's input. */
export function DialogActions({
  confirmLabel,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactNode {
  return (
    <>
      <Button label="Cancel" onPress={onCancel} />
      <Button mode="contained" label={confirmLabel} onPress={onConfirm} />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { Button } from '../../../../ui/controls/Button';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { usePlayFormContext } from '../state/contexts';

interface DiscardDraftDialogProps {
  isNewPlay: boolean;
  onConfirm: () => Promise<unknown>;
  onDismiss: () => void;
}

export function DiscardDraftDialog({
  isNewPlay,
  onConfirm,
  onDismiss,
}: DiscardDraftDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title={isNewPlay ? 'Discard this draft?' : 'Discard your changes?'}
      message={isNewPlay ? "This play hasn't been saved." : 'The play stays as it was last saved.'}
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => onConfirm().then(onDismiss)}
      onDismiss={onDismiss}
    />
  );
}

export function DiscardDraftButton({
  onConfirm,
}: Pick<DiscardDraftDialogProps, 'onConfirm'>): ReactNode {
  const { isNewPlay } = usePlayFormContext();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={isNewPlay ? 'Discard draft' : 'Discard changes'}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardDraftDialog
          isNewPlay={isNewPlay}
          onConfirm={onConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useStackNavigation } from '../../../../navigation/hooks';
import { Notice } from '../../../../ui/layout/Notice';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';

const MESSAGE =
  "This device's storage may be full. What you entered is only on this screen, and is lost if you leave.";

/** While the draft cannot be written, says so and asks before the screen is left. */
export function UnstoredDraftGuard({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!isActive) return null;

  return (
    <>
      <Notice tone="warning" message={MESSAGE} />
      {blockedAction && (
        <ConfirmDialog
          title="Leave without saving?"
          message={MESSAGE}
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { Button } from '../../../ui/controls/Button';
import { useSyncStatusKind } from './SyncProvider';

export function RestoreButton(): ReactNode {
  const kind = useSyncStatusKind();
  const openScreen = useOpenScreen();

  if (kind !== 'signed-out') return null;
  return <Button label="Sign in to restore" onPress={() => openScreen('SignIn')} />;
}

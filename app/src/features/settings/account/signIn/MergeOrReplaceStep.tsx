import type { SyncEngine, SyncStatus } from '@tracker/core/sync';
import { type ReactNode, useState } from 'react';

import { useLibraryState, useLibraryView } from '../../../../state/library';
import { Button } from '../../../../ui/controls/Button';
import { formatCount } from '../../../../ui/format';
import { Card } from '../../../../ui/layout/Card';
import { Notice } from '../../../../ui/layout/Notice';
import { Screen } from '../../../../ui/layout/Screen';
import { useSnackbar } from '../../../../ui/overlays/Snackbar';
import { Text } from '../../../../ui/Text';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { useSingleFlight } from '../../../../ui/useSingleFlight';
import { describeSyncFailure } from '../messages';
import { ReplaceDeviceDialog } from './ReplaceDeviceDialog';

const TITLE = 'Merge or replace?';

interface MergeOrReplaceStepProps {
  engine: SyncEngine;
  status: SyncStatus;
  onMerge: () => void;
}

export function MergeOrReplaceStep({
  engine,
  status,
  onMerge,
}: MergeOrReplaceStepProps): ReactNode {
  const { plays, games, players } = useLibraryView();
  const isFromAnotherAccount = useLibraryState((state) => state.syncState.userId !== null);
  const showSnackbar = useSnackbar();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  useAnnouncement(TITLE);

  const mergeOnce = useSingleFlight(async () => {
    onMerge();
    const result = await engine.mergeWithAccount();
    if (!result.ok) showSnackbar(`Nothing was merged. ${describeSyncFailure(result.error)}`);
  });

  return (
    <Screen title={TITLE}>
      <Text variant="bodyLarge">
        You're signed in as <Text variant="titleMedium">{status.email}</Text>, and this device
        already has {formatCount(plays.length, 'play')}, {formatCount(games.size, 'game')} and{' '}
        {formatCount(players.size, 'player')}. Nothing is uploaded until you choose.
      </Text>
      {isFromAnotherAccount && (
        <Notice
          tone="warning"
          message="This device's data was last synced with a different account. If that account has been deleted, this may be the only copy."
        />
      )}
      <Card isPadded>
        <Text>Keep everything. This device and your account each get what the other has.</Text>
        <Button mode="contained" icon="merge" label="Merge" onPress={mergeOnce} />
      </Card>
      <Card isPadded>
        <Text>Keep only what is in your account, and remove the rest from this device.</Text>
        <Button
          mode="outlined"
          label="Replace this device"
          isDestructive
          onPress={() => setIsConfirmingReplace(true)}
        />
      </Card>
      {isConfirmingReplace && (
        <ReplaceDeviceDialog
          engine={engine}
          progress={status.progress}
          onDismiss={() => setIsConfirmingReplace(false)}
        />
      )}
    </Screen>
  );
}

import type { SyncEngine, SyncStatus } from '@tracker/core/sync';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { WRITE_FAILED_MESSAGE } from '../../../state/useCommand';
import { Button } from '../../../ui/controls/Button';
import { formatCount } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Notice } from '../../../ui/layout/Notice';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { Text } from '../../../ui/Text';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import {
  BACKUP_NOT_SET_UP_MESSAGE,
  describeLastSync,
  describeQueue,
  describeSyncFailure,
  findSignInPrompt,
} from './messages';
import { RejectedUnits } from './RejectedUnits';
import { useSyncEngine, useSyncStatus } from './SyncProvider';

export function AccountSection(): ReactNode {
  const engine = useSyncEngine();
  return (
    <Section title="Backup and sync">
      {engine ? (
        <Account engine={engine} />
      ) : (
        <Card isPadded>
          <Text variant="bodyLarge">{BACKUP_NOT_SET_UP_MESSAGE}</Text>
        </Card>
      )}
    </Section>
  );
}

function Account({ engine }: { engine: SyncEngine }): ReactNode {
  const status = useSyncStatus(engine);
  const openScreen = useOpenScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  if (status.kind === 'signed-out') {
    return (
      <Card isPadded>
        <Text variant="bodyLarge">
          Back up your plays and keep them the same on all your devices. It's optional, and needs no
          password.
        </Text>
        <Button mode="contained" label="Sign in" onPress={() => openScreen('SignIn')} />
      </Card>
    );
  }

  return (
    <>
      <StatusCard engine={engine} status={status} />
      {status.kind !== 'session-expired' && (
        <Card>
          <ListRow
            icon="trash"
            title="Delete account"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      )}
      {isDeleting && <DeleteAccountDialog engine={engine} onDismiss={() => setIsDeleting(false)} />}
    </>
  );
}

function StatusCard({ engine, status }: { engine: SyncEngine; status: SyncStatus }): ReactNode {
  const openScreen = useOpenScreen();
  const showSnackbar = useSnackbar();
  const prompt = findSignInPrompt(status);

  async function signOut(): Promise<void> {
    try {
      await engine.signOut();
      showSnackbar(describeSignOut(status.pendingCount));
    } catch {
      showSnackbar(WRITE_FAILED_MESSAGE);
    }
  }

  return (
    <Card isPadded>
      <View>
        <Text variant="titleMedium">{status.email}</Text>
        {status.isLinked && (
          <>
            <Text role="status">{describeQueue(status)}</Text>
            <Text color="onSurfaceVariant">{describeLastSync(status)}</Text>
          </>
        )}
      </View>
      {prompt && <Notice tone="error" message={prompt.message} />}
      {status.failure && <Notice tone="info" message={describeSyncFailure(status.failure)} />}
      {!prompt && status.rejectedUnits.length > 0 && (
        <RejectedUnits engine={engine} units={status.rejectedUnits} />
      )}
      <Row isWrapping>
        {prompt && (
          <Button
            mode="contained"
            label={prompt.actionLabel}
            onPress={() => openScreen('SignIn')}
          />
        )}
        {!prompt && (
          <Button
            mode="contained-tonal"
            icon="refresh-cw"
            label="Sync now"
            onPress={() => engine.sync()}
          />
        )}
        <Button
          label={status.kind === 'session-expired' ? 'Stay signed out' : 'Sign out'}
          onPress={signOut}
        />
      </Row>
    </Card>
  );
}

function describeSignOut(pendingCount: number): string {
  return pendingCount === 0
    ? 'Signed out. Your data stays on this device.'
    : `Signed out. ${formatCount(pendingCount, 'change is', 'changes are')} only on this device.`;
}

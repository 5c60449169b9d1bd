import { KEPT_PLAY_RETENTION_DAYS } from '@tracker/core/library';
import { type ReactNode, useState } from 'react';

import { useOpenScreen } from '../../navigation/hooks';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { AccountSection } from './account/AccountSection';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { RemoteCoversSwitch } from './RemoteCoversSwitch';
import { TransferSection } from './transfer/TransferSection';

export function SettingsScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title="Settings">
      <AccountSection />
      <TransferSection />
      <Section title="This device">
        <Card>
          <ListRow
            icon="rotate-ccw"
            title="Recently deleted"
            description={`Plays deleted or overwritten in the last ${KEPT_PLAY_RETENTION_DAYS} days`}
            onPress={() => openScreen('KeptPlays')}
          />
          <ListRow
            icon="merge"
            title="Find duplicates"
            description="Merge players or games that are here twice"
            onPress={() => openScreen('Duplicates')}
          />
          <ListRow
            icon="trash"
            title="Delete all data"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      </Section>
      <Section title="Covers">
        <Card isPadded>
          <RemoteCoversSwitch />
        </Card>
      </Section>
      {isDeleting && <DeleteAllDataDialog onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}

import { deleteExpansion } from '@tracker/core/library';
import type { ExpansionCount } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useCommand } from '../../../state/useCommand';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { formatCount, formatDate, joinDetails } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { Text } from '../../../ui/Text';

interface ExpansionsSectionProps {
  gameId: string;
  expansions: readonly ExpansionCount[];
}

export function ExpansionsSection({ gameId, expansions }: ExpansionsSectionProps): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Section title="Expansions">
      <Card>
        {expansions.map((item) => (
          <ExpansionRow key={item.expansion.id} {...item} />
        ))}
        <Button
          icon="plus"
          label="Add expansion"
          onPress={() => openScreen('AddExpansion', { gameId })}
        />
      </Card>
    </Section>
  );
}

function ExpansionRow({ expansion, plays }: ExpansionCount): ReactNode {
  const { id: expansionId, name, status, acquiredOn, notes } = expansion;
  const openScreen = useOpenScreen();
  const openPlays = useOpenPlays();
  const runCommand = useCommand();
  const [isDeleting, setIsDeleting] = useState(false);
  const hasPlays = plays.count > 0;
  const details = joinDetails(acquiredOn && `Acquired ${formatDate(acquiredOn)}`, notes);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(false);
    await runCommand((transaction) => deleteExpansion(transaction, expansionId));
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={name}
          description={joinDetails(STATUS_LABELS[status], formatCount(plays.count, 'play'))}
          onPress={hasPlays ? () => openPlays(name, plays.filter) : undefined}
        >
          {details !== '' && (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {details}
            </Text>
          )}
        </ListRow>
      </View>
      <IconButton
        icon="pencil"
        size={18}
        label={`Edit ${name}`}
        onPress={() => openScreen('EditExpansion', { expansionId })}
      />
      <IconButton
        icon="trash"
        size={18}
        label={`Delete ${name}`}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message={
            hasPlays
              ? 'The plays that used it stay, and still show its name.'
              : "This can't be undone."
          }
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});

import type { CollectionSort } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { Button } from '../../../ui/controls/Button';
import { ChoiceChips } from '../../../ui/controls/ChoiceChips';
import { formatCount } from '../../../ui/format';
import { Row } from '../../../ui/layout/Row';
import { Dialog } from '../../../ui/overlays/Dialog';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

const SORT_LABELS: Record<CollectionSort, string> = {
  name: 'Name',
  'play-count': 'Play count',
  'last-played': 'Last played',
};

interface CollectionHeaderProps {
  gameCount: number;
  sort: CollectionSort;
  onSortChange: (sort: CollectionSort) => void;
  isSearching: boolean;
}

/** The controls that scroll away with the list. */
export function CollectionHeader({
  gameCount,
  sort,
  onSortChange,
  isSearching,
}: CollectionHeaderProps): ReactNode {
  const openScreen = useOpenScreen();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function selectSort(nextSort: CollectionSort): void {
    closeDialog();
    onSortChange(nextSort);
  }

  return (
    <View>
      {!isSearching && (
        <Button
          mode="contained-tonal"
          icon="sparkles"
          label="What shall we play?"
          onPress={() => openScreen('Suggestions')}
          style={styles.suggestButton}
        />
      )}
      <Row isWrapping style={styles.summary}>
        <Text color="onSurfaceVariant">{formatCount(gameCount, 'game')}</Text>
        <Button
          icon="arrow-up-down"
          label={`Sort: ${SORT_LABELS[sort]}`}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {isDialogOpen && (
        <Dialog
          title="Sort by"
          onDismiss={closeDialog}
          actions={<Button label="Cancel" onPress={closeDialog} />}
        >
          <ChoiceChips label="Sort by" options={SORT_LABELS} value={sort} onChange={selectSort} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestButton: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  summary: { justifyContent: 'space-between', paddingLeft: spacing.lg },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../ui/layout/EmptyState';
import { List } from '../../../ui/layout/List';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ExplanationButton } from '../../../ui/overlays/ExplanationButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

const MAX_LIST_WIDTH = 680;

interface FigureListScreenProps<Item> {
  title: string;
  /** The figure that the list spells out, such as "54 games". */
  headline: string;
  scopeText: string;
  explanation: string;
  controls?: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The whole of a list that the Stats tab shows only the start or the length of. */
export function FigureListScreen<Item>({
  title,
  headline,
  scopeText,
  explanation,
  controls,
  items,
  renderItem,
}: FigureListScreenProps<Item>): ReactNode {
  const header = (
    <View style={styles.header}>
      <Row>
        <View style={styles.summary}>
          <Text variant="headlineSmall" headingLevel={2}>
            {headline}
          </Text>
          <Text color="onSurfaceVariant">{scopeText}</Text>
        </View>
        <ExplanationButton title={title} explanation={explanation} />
      </Row>
      {controls}
    </View>
  );

  return (
    <Screen title={title} layout="fill">
      <View style={styles.list}>
        <List
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState title="Nothing to list" />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_LIST_WIDTH, alignSelf: 'center' },
  header: { padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  summary: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme';
import { Card } from './Card';

interface FactListProps {
  /** Values by label. Entries without a value are left out. */
  facts: Record<string, string | null | false>;
}

/** A record's fields, as a card of labels and values. */
export function FactList({ facts }: FactListProps): ReactNode {
  return (
    <Card isPadded>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text color="onSurfaceVariant">{label}</Text>
            <Text variant="titleSmall" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Text } from '../Text';
import { spacing } from '../theme';

interface StatTileProps {
  label: string;
  value: string;
  /** Opens the plays behind the figure. */
  onPress?: () => void;
}

/** A headline figure, inside a `StatGrid`. */
export function StatTile({ label, value, onPress }: StatTileProps): ReactNode {
  const content = (
    <>
      <Text variant="headlineMedium" color="primary">
        {value}
      </Text>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
    </>
  );
  return (
    <Card style={styles.tile}>
      {onPress ? (
        <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.content}>
          {content}
        </View>
      )}
    </Card>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '30%' },
  content: { flexGrow: 1, padding: spacing.md },
});

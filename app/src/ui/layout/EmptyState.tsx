import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meeples } from '../Meeples';
import { Text } from '../Text';
import { spacing } from '../theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Meeples />
      <Text variant="headlineSmall" headingLevel={2} style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { textAlign: 'center', maxWidth: 360 },
  actions: { gap: spacing.sm, marginTop: spacing.sm, maxWidth: '100%' },
});

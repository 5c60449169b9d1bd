import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Meeples } from '../Meeples';
import { Text } from '../Text';
import { spacing } from '../theme';

/** The header, the tab bar and the tallest empty state. */
const OCCUPIED_HEIGHT = 520;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps): ReactNode {
  // Flex cannot center it inside a list, so every empty state takes its position from the window.
  const freeHeight = useWindowDimensions().height - OCCUPIED_HEIGHT;
  const paddingTop = Math.max(spacing.xl, freeHeight / 3);
  return (
    <View style={[styles.container, { paddingTop }]}>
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
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { textAlign: 'center', maxWidth: 360 },
  actions: { gap: spacing.sm, marginTop: spacing.sm, maxWidth: '100%' },
});

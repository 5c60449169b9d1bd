import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useAppTheme } from '../theme';

interface CardProps extends ViewProps {
  /** For free-form content; rows bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...props }: CardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});

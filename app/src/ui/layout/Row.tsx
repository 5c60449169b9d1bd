import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  isWrapping?: boolean;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', isWrapping = false, style, ...props }: RowProps): ReactNode {
  return (
    <View style={[styles.row, isWrapping && styles.wrapping, gapStyles[gap], style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
});

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatNumber } from '../format';
import { spacing, useAppTheme } from '../theme';
import { GraphLabel } from './axes';

const MARKER_SIZE = 8;
const VALUE_LABEL_WIDTH = 40;

interface MonthColumnProps {
  count: number;
  barHeight: number;
  /** Whether the column is wide enough for a marker and its value. */
  isLabeled: boolean;
  onPress: () => void;
}

/** One month of the plot. Its bar shows the value before the line has loaded, and if it never does. */
export function MonthColumn({ count, barHeight, isLabeled, onPress }: MonthColumnProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [
        styles.column,
        pressed && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={[styles.bar, { height: barHeight, backgroundColor: colors.primaryContainer }]} />
      {isLabeled && (
        <View style={[styles.value, { bottom: barHeight - MARKER_SIZE / 2 }]}>
          {count > 0 && <GraphLabel color="onSurface">{formatNumber(count)}</GraphLabel>}
          <View style={[styles.marker, { backgroundColor: colors.primary }]} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: spacing.xxl },
  value: {
    position: 'absolute',
    width: VALUE_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
});

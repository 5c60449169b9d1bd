import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatNumber } from '../format';
import { spacing, useAppTheme } from '../theme';
import { GraphLabel, PLOT_HEIGHT } from './axes';

const MARKER_SIZE = 8;
const VALUE_LABEL_WIDTH = 40;

interface MarkProps {
  count: number;
  /** The value at the top of the plot. */
  maxValue: number;
}

function computeHeight({ count, maxValue }: MarkProps): number {
  return (count / maxValue) * PLOT_HEIGHT;
}

/** A month's touch target. Its bar shows the value before the line has loaded, and if it never does. */
export function MonthColumn({ onPress, ...mark }: MarkProps & { onPress: () => void }): ReactNode {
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
      <View
        style={[
          styles.bar,
          { height: computeHeight(mark), backgroundColor: colors.primaryContainer },
        ]}
      />
    </Pressable>
  );
}

/** A dot on the line with its value; `center` is its distance from the plot's left edge. */
export function ValueMarker({ center, ...mark }: MarkProps & { center: number }): ReactNode {
  const { colors } = useAppTheme();
  const position = {
    left: center - VALUE_LABEL_WIDTH / 2,
    bottom: computeHeight(mark) - MARKER_SIZE / 2,
  };
  return (
    <View style={[styles.marker, position]}>
      {mark.count > 0 && (
        <GraphLabel color="onSurface" style={[styles.label, { backgroundColor: colors.surface }]}>
          {formatNumber(mark.count)}
        </GraphLabel>
      )}
      <View style={[styles.dot, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: spacing.xxl },
  marker: {
    position: 'absolute',
    width: VALUE_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { borderRadius: spacing.sm, overflow: 'hidden' },
  dot: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
});

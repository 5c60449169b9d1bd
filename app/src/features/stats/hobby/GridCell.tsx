import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, useAppTheme } from '../../../ui/theme';

/** A square that takes an equal share of its row. Without a color, it only holds the space. */
export function GridCell({ color }: { color?: ColorName }): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.cell, color && { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  cell: { flex: 1, aspectRatio: 1, margin: 1, borderRadius: '20%' },
});

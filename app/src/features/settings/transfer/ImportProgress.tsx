import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { radius, spacing, useAppTheme } from '../../../ui/theme';

interface ImportProgressProps {
  label: string;
  fraction: number;
}

export function ImportProgress({ label, fraction }: ImportProgressProps): ReactNode {
  const { colors } = useAppTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text color="onSurfaceVariant">
        {label}… {percent}%
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  bar: { height: spacing.sm, borderRadius: radius.control },
});

import type { MonthCount } from '@tracker/core/stats';
import { monthsInYear } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDateFormatter, formatNumber } from '../format';
import { Text, type TextProps } from '../Text';
import { spacing, useAppTheme } from '../theme';
import { computeMonthLabelStep } from './geometry';

export const PLOT_HEIGHT = 150;
const LABEL_HEIGHT = 16;
const MONTH_LABEL_WIDTH = 40;

export const formatShortMonth = createDateFormatter({ month: 'short' });

/** Keeps its size under large text, as the plot does; the table of months scales instead. */
export function GraphLabel(props: TextProps): ReactNode {
  return <Text variant="labelSmall" color="onSurfaceVariant" allowFontScaling={false} {...props} />;
}

export function ValueAxis({ ticks }: { ticks: readonly number[] }): ReactNode {
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map((tick) => (
        <GraphLabel key={tick}>{formatNumber(tick)}</GraphLabel>
      ))}
    </View>
  );
}

export function GridLines({ ticks }: { ticks: readonly number[] }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.gridLine, { backgroundColor: colors.outlineVariant }]} />
      ))}
    </View>
  );
}

interface MonthAxisProps {
  months: readonly MonthCount[];
  monthWidth: number;
}

export function MonthAxis({ months, monthWidth }: MonthAxisProps): ReactNode {
  const { colors } = useAppTheme();
  const step = computeMonthLabelStep(MONTH_LABEL_WIDTH / monthWidth);
  const labels = months
    .map(({ startMs }, index) => ({ date: new Date(startMs), center: (index + 0.5) * monthWidth }))
    .filter(({ date }) => (date.getFullYear() * monthsInYear + date.getMonth()) % step === 0);

  return (
    <View aria-hidden style={[styles.monthAxis, { borderColor: colors.outline }]}>
      {labels.map(({ date, center }, index) => (
        <View key={center} style={[styles.monthLabel, { left: center - MONTH_LABEL_WIDTH / 2 }]}>
          {step < monthsInYear && (
            <GraphLabel numberOfLines={1}>{formatShortMonth(date)}</GraphLabel>
          )}
          {(index === 0 || date.getMonth() === 0) && <GraphLabel>{date.getFullYear()}</GraphLabel>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
  },
  grid: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  gridLine: { height: 1 },
  monthAxis: { height: 2 * LABEL_HEIGHT + spacing.xs, borderTopWidth: 1 },
  monthLabel: {
    position: 'absolute',
    top: spacing.xs,
    width: MONTH_LABEL_WIDTH,
    alignItems: 'center',
  },
});

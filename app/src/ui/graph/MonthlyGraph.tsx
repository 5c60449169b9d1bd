import {
  getMonthFilter,
  type MonthCount,
  type MonthlySeries,
  type PlayFilter,
} from '@tracker/core/stats';
import { monthsInYear } from 'date-fns/constants';
import { type ReactNode, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '../controls/Disclosure';
import { formatCount, formatMonth } from '../format';
import { Card } from '../layout/Card';
import { Text } from '../Text';
import { spacing, useAppTheme } from '../theme';
import { GridLines, MonthAxis, PLOT_HEIGHT, ValueAxis } from './axes';
import { computeAxisTicks } from './geometry';
import { GraphLine } from './GraphLine';
import { MonthColumn, ValueMarker } from './marks';
import { MonthTable } from './MonthTable';

/** Keeps the line's canvas within 4,096 device pixels, the texture limit of older phones. */
const MAX_PLOTTED_YEARS = 14;
const MIN_LABELED_MONTH_WIDTH = 18;

interface MonthlyGraphProps {
  series: MonthlySeries;
  /** The singular noun for what the series counts. */
  unit: string;
  onOpenPlays: (filter: PlayFilter) => void;
}

/** A card with a line graph of `series`, and the same values as a table. */
export function MonthlyGraph({ series, unit, onOpenPlays }: MonthlyGraphProps): ReactNode {
  const [isTableShown, setIsTableShown] = useState(false);
  const { months } = series;
  const plottedMonths = useMemo(() => months.slice(-MAX_PLOTTED_YEARS * monthsInYear), [months]);
  if (months.length === 0) return null;

  function openMonth(month: MonthCount): void {
    onOpenPlays(getMonthFilter(series, month));
  }

  return (
    <Card style={styles.card}>
      <Plot months={plottedMonths} unit={unit} onOpenMonth={openMonth} />
      {plottedMonths.length < months.length && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          The graph shows the last {MAX_PLOTTED_YEARS} years.
        </Text>
      )}
      <Disclosure label="Month by month" isExpanded={isTableShown} onChange={setIsTableShown}>
        <MonthTable months={months} unit={unit} onOpenMonth={openMonth} />
      </Disclosure>
    </Card>
  );
}

interface PlotProps {
  /** Not empty. */
  months: readonly MonthCount[];
  unit: string;
  onOpenMonth: (month: MonthCount) => void;
}

function Plot({ months, unit, onOpenMonth }: PlotProps): ReactNode {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const counts = useMemo(() => months.map(({ count }) => count), [months]);
  const peak = months.reduce((highest, month) => (month.count > highest.count ? month : highest));
  const ticks = computeAxisTicks(peak.count);
  const maxValue = Math.max(...ticks);
  const monthWidth = width / months.length;

  return (
    <View style={styles.graph}>
      <ValueAxis ticks={ticks} />
      <View style={styles.fill}>
        <View
          accessible
          role="img"
          aria-label={`Graph of ${formatCount(months.length, 'month')}. Highest: ${formatCount(peak.count, unit)} in ${formatMonth(peak.startMs)}.`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          <GridLines ticks={ticks} />
          {months.map((month) => (
            <MonthColumn
              key={month.startMs}
              count={month.count}
              maxValue={maxValue}
              onPress={() => onOpenMonth(month)}
            />
          ))}
          {months.length > 1 && width > 0 && (
            <ErrorBoundary fallback={null}>
              <GraphLine
                values={counts}
                maxValue={maxValue}
                width={width}
                height={PLOT_HEIGHT}
                color={colors.primary}
              />
            </ErrorBoundary>
          )}
          {monthWidth >= MIN_LABELED_MONTH_WIDTH &&
            months.map(({ startMs, count }, index) => (
              <ValueMarker
                key={startMs}
                count={count}
                maxValue={maxValue}
                center={(index + 0.5) * monthWidth}
              />
            ))}
        </View>
        <MonthAxis months={months} monthWidth={monthWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  graph: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
});

import { groupBy } from '@tracker/core/model';
import type { MonthCount } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { YearStepper } from '../controls/YearStepper';
import { formatCount, formatMonth, formatNumber } from '../format';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { formatShortMonth } from './axes';

interface MonthTableProps {
  months: readonly MonthCount[];
  unit: string;
  onOpenMonth: (month: MonthCount) => void;
}

/** The graph as text, a year at a time, with a full-size target for each month. */
export function MonthTable({ months, unit, onOpenMonth }: MonthTableProps): ReactNode {
  const [chosenYear, setChosenYear] = useState<number>();
  const monthsByYear = groupBy(months, ({ startMs }) => new Date(startMs).getFullYear());
  const years = [...monthsByYear.keys()];
  const year = years.find((candidate) => candidate === chosenYear) ?? Math.max(...years);

  return (
    <View>
      <YearStepper years={years} year={year} onChange={setChosenYear} />
      <View style={styles.grid}>
        {monthsByYear.get(year)?.map((month) => (
          <Touchable
            key={month.startMs}
            aria-label={`${formatMonth(month.startMs)}: ${formatCount(month.count, unit)}`}
            onPress={() => onOpenMonth(month)}
            style={styles.cell}
          >
            <Text variant="labelMedium" color="onSurfaceVariant">
              {formatShortMonth(month.startMs)}
            </Text>
            <Text variant="titleMedium">{formatNumber(month.count)}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
});

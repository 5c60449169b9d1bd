import type { YearInReview } from '@tracker/core/stats';
import { monthsInYear } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDateFormatter } from '../../../ui/format';
import { PictureText } from '../../../ui/picture/Picture';
import { spacing, useAppTheme } from '../../../ui/theme';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 40;
const formatMonthInitial = createDateFormatter({ month: 'narrow' });

/** Plays in each of the twelve months; a month that has not happened yet is drawn empty. */
export function MonthBars({ review }: { review: YearInReview }): ReactNode {
  const { year, playsPerMonth, busiestMonth } = review;
  const { colors } = useAppTheme();
  const counts = Array.from(
    { length: monthsInYear },
    (_, index) => playsPerMonth.months[index]?.count ?? 0,
  );

  return (
    <View style={styles.chart}>
      <PictureText variant="labelMedium" color="onSurfaceVariant">
        Plays per month
      </PictureText>
      <View style={styles.columns}>
        {counts.map((count, monthIndex) => (
          <View key={monthIndex} style={styles.column}>
            {count > 0 && <PictureText variant="labelSmall">{count}</PictureText>}
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * count) / busiestMonth.count,
                  backgroundColor: count > 0 ? colors.primary : colors.outlineVariant,
                },
              ]}
            />
            <PictureText variant="labelSmall" color="onSurfaceVariant">
              {formatMonthInitial(new Date(year, monthIndex))}
            </PictureText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '70%', minHeight: MIN_BAR_HEIGHT, borderRadius: MIN_BAR_HEIGHT },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDateFormatter } from '../format';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme';
import type { MonthDay } from './monthWeeks';

const formatWeekday = createDateFormatter({ weekday: 'narrow' });

interface MonthGridProps<Day> {
  weeks: Day[][];
  renderDay: (day: Day) => ReactNode;
}

/** A month's days under the initials of the weekdays. */
export function MonthGrid<Day extends MonthDay>({
  weeks,
  renderDay,
}: MonthGridProps<Day>): ReactNode {
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <Text
            key={date.getDay()}
            variant="labelMedium"
            color="onSurfaceVariant"
            style={styles.weekday}
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day) => (
            <View key={day.date.getDay()} style={styles.day}>
              {day.isInMonth && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

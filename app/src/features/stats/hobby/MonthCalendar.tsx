import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { Touchable } from '../../../ui/controls/Touchable';
import { createDateFormatter, formatCount, formatDate } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, radius, useAppTheme } from '../../../ui/theme';
import type { CalendarDay, CalendarMonth } from './calendarWeeks';

const formatWeekday = createDateFormatter({ weekday: 'narrow' });

/** One month at full size; each play day opens its plays. */
export function MonthCalendar({ month: { weeks } }: { month: CalendarMonth }): ReactNode {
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
            <Day key={day.date.getDay()} day={day} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Day({ day: { date, isInMonth, plays } }: { day: CalendarDay }): ReactNode {
  const { colors } = useAppTheme();
  const openPlays = useOpenPlays();
  const dayStyle = [styles.day, { borderColor: colors.surface }];

  if (!plays) {
    return (
      <View aria-hidden style={dayStyle}>
        {isInMonth && <Text color="onSurfaceVariant">{date.getDate()}</Text>}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDate(date)}: ${formatCount(plays.count, 'play')}`}
      onPress={() => openPlays(formatDate(date), plays.filter)}
      style={[dayStyle, { backgroundColor: colors.primary }]}
    >
      <Text variant="labelLarge" color="onPrimary">
        {date.getDate()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
});

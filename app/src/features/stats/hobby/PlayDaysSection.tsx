import { DEFINITIONS, type PlayDay } from '@tracker/core/stats';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatCount, formatMonth } from '../../../ui/format';
import { formatShortMonth } from '../../../ui/graph/axes';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { buildCalendar, type CalendarMonth, getDayColor } from './calendarWeeks';
import { GridCell } from './GridCell';
import { MonthCalendar } from './MonthCalendar';

interface PlayDaysSectionProps {
  year: number;
  playDays: readonly PlayDay[];
}

/** The year as twelve small calendars. A tap enlarges one, so that its days can be tapped. */
export function PlayDaysSection({ year, playDays }: PlayDaysSectionProps): ReactNode {
  const months = useMemo(() => buildCalendar(year, playDays), [year, playDays]);
  const [monthIndex, setMonthIndex] = useState<number>();
  const openMonth = monthIndex === undefined ? undefined : months[monthIndex];
  const summary = openMonth
    ? `${formatCount(openMonth.playDayCount, 'day')} in ${formatMonth(openMonth.firstDate)}`
    : `${formatCount(playDays.length, 'day')} in ${year}`;

  return (
    <Section title="Play days" explanation={DEFINITIONS.playDays}>
      <Card style={styles.card}>
        <Text variant="titleMedium" color="primary" aria-live="polite" style={styles.summary}>
          {summary}
        </Text>
        {openMonth ? (
          <>
            <MonthCalendar month={openMonth} />
            <Button label="Show the whole year" onPress={() => setMonthIndex(undefined)} />
          </>
        ) : (
          <View style={styles.months}>
            {months.map((month, index) => (
              <MonthThumbnail key={index} month={month} onPress={() => setMonthIndex(index)} />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}

interface MonthThumbnailProps {
  month: CalendarMonth;
  onPress: () => void;
}

function MonthThumbnail({ month, onPress }: MonthThumbnailProps): ReactNode {
  const { firstDate, playDayCount, weeks } = month;
  return (
    <Touchable
      aria-label={`${formatMonth(firstDate)}: ${formatCount(playDayCount, 'play day')}`}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <Text variant="labelMedium" color="onSurfaceVariant">
        {formatShortMonth(firstDate)}
      </Text>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day) => (
            <GridCell key={day.date.getDay()} color={getDayColor(day)} />
          ))}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  summary: { padding: spacing.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  thumbnail: { width: '33.3%', padding: spacing.sm },
  week: { flexDirection: 'row' },
});

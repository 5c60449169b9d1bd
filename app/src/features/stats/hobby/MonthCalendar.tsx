import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { CellButton } from '../../../ui/calendar/CellButton';
import { MonthGrid } from '../../../ui/calendar/MonthGrid';
import { formatCount, formatDate } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import type { CalendarDay, CalendarMonth } from './calendarWeeks';

/** One month at full size; each play day opens its plays. */
export function MonthCalendar({ month: { weeks } }: { month: CalendarMonth }): ReactNode {
  return <MonthGrid weeks={weeks} renderDay={(day) => <Day {...day} />} />;
}

function Day({ date, plays }: CalendarDay): ReactNode {
  const openPlays = useOpenPlays();
  if (!plays) {
    return (
      <Text aria-hidden color="onSurfaceVariant" style={styles.emptyDay}>
        {date.getDate()}
      </Text>
    );
  }
  return (
    <CellButton
      isHighlighted
      role="button"
      label={String(date.getDate())}
      accessibilityLabel={`${formatDate(date)}: ${formatCount(plays.count, 'play')}`}
      onPress={() => openPlays(formatDate(date), plays.filter)}
    />
  );
}

const styles = StyleSheet.create({ emptyDay: { textAlign: 'center' } });

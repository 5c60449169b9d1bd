import { getCalendarDate, parseCalendarDate } from '@tracker/core/rules';
import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalDay } from '../../state/useLocalDay';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { formatMonth, formatWeekdayDate } from '../format';
import { Dialog } from '../overlays/Dialog';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { CellButton } from './CellButton';
import { MonthGrid } from './MonthGrid';
import { listMonthWeeks } from './monthWeeks';

const MAX_WEEK_COUNT = 6;

interface CalendarDialogProps {
  title: string;
  /** `YYYY-MM-DD`, as is the argument of `onSelect`. */
  value: string | null;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}

/** Picks a date with one tap. */
export function CalendarDialog({
  title,
  value,
  onSelect,
  onDismiss,
}: CalendarDialogProps): ReactNode {
  const { today } = useLocalDay();
  const [firstDate, setFirstDate] = useState(() => startOfMonth(parseCalendarDate(value ?? today)));
  const stepMonths = (monthCount: number): void => setFirstDate(addMonths(firstDate, monthCount));

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label="Cancel" onPress={onDismiss} />
          <Button mode="contained-tonal" label="Today" onPress={() => onSelect(today)} />
        </>
      }
    >
      <View style={styles.stepper}>
        <IconButton
          icon="chevrons-left"
          label="Previous year"
          onPress={() => stepMonths(-monthsInYear)}
        />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => stepMonths(-1)} />
        <Text variant="titleMedium" aria-live="polite" style={styles.month}>
          {formatMonth(firstDate)}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => stepMonths(1)} />
        <IconButton
          icon="chevrons-right"
          label="Next year"
          onPress={() => stepMonths(monthsInYear)}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(firstDate)} style={styles.days}>
        <MonthGrid
          weeks={listMonthWeeks(firstDate)}
          renderDay={({ date }) => {
            const calendarDate = getCalendarDate(date);
            return (
              <CellButton
                role="radio"
                label={String(date.getDate())}
                accessibilityLabel={formatWeekdayDate(date)}
                isHighlighted={calendarDate === value}
                isOutlined={calendarDate === today}
                onPress={() => onSelect(calendarDate)}
              />
            );
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  month: { flex: 1, textAlign: 'center' },
  days: {
    // Seven touch targets need part of the dialog's margins on a small phone.
    marginHorizontal: -spacing.sm,
    // A constant height keeps the arrows under the finger from month to month.
    minHeight: spacing.lg + MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
  },
});

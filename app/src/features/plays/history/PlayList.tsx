import type { FlashListProps } from '@shopify/flash-list';
import type { ResolvedPlay } from '@tracker/core/library';
import { getCalendarDate, parseCalendarDate } from '@tracker/core/rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalDay } from '../../../state/useLocalDay';
import { formatWeekdayDate } from '../../../ui/format';
import { List } from '../../../ui/layout/List';
import { Row } from '../../../ui/layout/Row';
import { Text } from '../../../ui/Text';
import { spacing, useAppTheme } from '../../../ui/theme';
import { PlayRow } from './PlayRow';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

interface PlayListProps extends Pick<
  FlashListProps<ResolvedPlay>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onRefresh' | 'refreshing'
> {
  /** Newest first. */
  plays: readonly ResolvedPlay[];
  scrollResetKey?: unknown;
  /** A control in the first play's heading. */
  firstPlayAction?: ReactNode;
}

/** Plays grouped by day. Headings are derived row by row, so nothing here is O(plays). */
export function PlayList({ plays, firstPlayAction, ...listProps }: PlayListProps): ReactNode {
  const localDay = useLocalDay();

  return (
    <List
      data={plays}
      extraData={localDay}
      keyExtractor={(play) => play.id}
      renderItem={({ item: play, index }) => {
        const day = getCalendarDate(play.playedAtMs);
        const newerPlay = plays[index - 1];
        const startsDay = !newerPlay || getCalendarDate(newerPlay.playedAtMs) !== day;
        return (
          <>
            {startsDay && (
              <DayHeading
                label={formatDay(day, localDay.today)}
                action={index === 0 && firstPlayAction}
              />
            )}
            <PlayRow play={play} />
          </>
        );
      }}
      {...listProps}
    />
  );
}

function formatDay(day: string, today: string): string {
  const daysAgo = differenceInCalendarDays(parseCalendarDate(today), parseCalendarDate(day));
  return RELATIVE_DAY_NAMES[daysAgo] ?? formatWeekdayDate(day);
}

function DayHeading({ label, action }: { label: string; action: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row isWrapping style={[styles.heading, { borderColor: colors.outlineVariant }]}>
      <Text variant="labelLarge" color="primary" headingLevel={2}>
        {label}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    minHeight: spacing.xxl,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
});

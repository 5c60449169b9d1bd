import { type Challenge, CHALLENGE_SIZE, DEFINITIONS } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatCount, formatNumber, joinDetails } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/theme';
import { GridCell } from './GridCell';

/** At the default text size. With less room, the cells move under the name. */
const MIN_NAME_WIDTH = 80;

export function ChallengeSection({ challenge }: { challenge: Challenge }): ReactNode {
  const { rows, filledCount, cellCount, isComplete } = challenge;
  return (
    <Section title="10×10" explanation={DEFINITIONS.challenge}>
      <Card style={styles.card}>
        <Text variant="titleMedium" color="primary">
          {joinDetails(`${filledCount} of ${cellCount}`, isComplete && 'Complete!')}
        </Text>
        {rows.map((row) => (
          <ChallengeRow key={row.gameId} row={row} />
        ))}
      </Card>
    </Section>
  );
}

function ChallengeRow({ row }: { row: Challenge['rows'][number] }): ReactNode {
  const openPlays = useOpenPlays();
  const { name } = useLibraryView().getGame(row.gameId);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${name}: ${formatCount(row.plays.count, 'play')}`}
      onPress={() => openPlays(name, row.plays.filter)}
      style={styles.row}
    >
      <Text
        variant="labelLarge"
        numberOfLines={3}
        style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        {name}
      </Text>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {formatNumber(row.plays.count)}
      </Text>
      <View style={styles.cells}>
        {Array.from({ length: CHALLENGE_SIZE }, (_, index) => (
          <GridCell key={index} color={index < row.filledCount ? 'primary' : 'surfaceVariant'} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  cells: { flexDirection: 'row', width: '52%' },
});

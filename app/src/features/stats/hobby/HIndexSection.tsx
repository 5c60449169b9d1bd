import { DEFINITIONS, type HIndex } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { GameCountRow } from '../lists/gameRows';

interface HIndexSectionProps {
  hIndex: HIndex;
  onShowGames: () => void;
}

export function HIndexSection({ hIndex, onShowGames }: HIndexSectionProps): ReactNode {
  const { value, nextGames, needsNewGame } = hIndex;
  const target = value + 1;
  const meaning = `${formatCount(value, 'game')} with at least ${formatCount(value, 'play')}`;

  return (
    <Section title="H-index" explanation={DEFINITIONS.hIndex}>
      <Card>
        <ListRow
          title={meaning}
          accessibilityLabel={`H-index: ${value}, ${meaning}`}
          leading={
            <Text variant="displayMedium" color="primary">
              {formatNumber(value)}
            </Text>
          }
          onPress={onShowGames}
        />
        <Text variant="labelLarge" color="onSurfaceVariant" headingLevel={3} style={styles.heading}>
          To reach {target}
        </Text>
        {nextGames.map((game) => (
          <GameCountRow
            key={game.gameId}
            gameCount={game}
            fullCount={target}
            detail={formatCount(game.missingPlayCount, 'more play')}
          />
        ))}
        {needsNewGame && (
          <ListRow icon="plus" title="One more game" description={formatCount(target, 'play')} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg },
});

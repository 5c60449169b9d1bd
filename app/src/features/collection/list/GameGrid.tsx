import type { GameSummary } from '@tracker/core/stats';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsShownInDetailPane, useOpenScreen } from '../../../navigation/hooks';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatCount, formatDate } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { List } from '../../../ui/layout/List';
import { GameCover } from '../../../ui/records/GameCover';
import { Text } from '../../../ui/Text';
import { radius, spacing, useAppTheme } from '../../../ui/theme';
import { formatLastPlayed } from '../gameText';
import type { GameListProps } from './GameList';

/** Three columns on a phone at the default text size. */
const MIN_CELL_WIDTH = 110;
const CELL_PADDING = spacing.sm;
const GRID_MARGIN = spacing.lg - CELL_PADDING;

export function GameGrid(props: GameListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(2, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  const coverSize = Math.floor(width / columnCount) - 2 * CELL_PADDING;

  return (
    <View
      style={styles.grid}
      // A hidden tab measures 0 in a browser; keeping the last width keeps the scroll offset.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <List
          {...props}
          numColumns={columnCount}
          ListHeaderComponentStyle={styles.header}
          keyExtractor={({ game }) => game.id}
          renderItem={({ item }) => <GameCell summary={item} coverSize={coverSize} />}
        />
      )}
    </View>
  );
}

interface GameCellProps {
  summary: GameSummary;
  coverSize: number;
}

const GameCell = memo(function GameCell({ summary, coverSize }: GameCellProps): ReactNode {
  const { game, plays, lastPlayedAtMs } = summary;
  const { colors } = useAppTheme();
  const openScreen = useOpenScreen();
  const isSelected = useIsShownInDetailPane(game.id);
  const details = [STATUS_LABELS[game.status], formatCount(plays.count, 'play')];
  const lines = lastPlayedAtMs === null ? details : [...details, formatDate(lastPlayedAtMs)];

  return (
    <Touchable
      aria-label={[game.name, ...details, formatLastPlayed(summary)].join(', ')}
      onPress={() => openScreen('GameDetail', { gameId: game.id })}
      style={[styles.cell, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <GameCover game={game} size={coverSize} />
      <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
        {game.name}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {lines.join('\n')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: GRID_MARGIN },
  header: { marginHorizontal: -GRID_MARGIN },
  cell: { padding: CELL_PADDING, borderRadius: radius.card },
  name: { marginTop: spacing.xs },
});

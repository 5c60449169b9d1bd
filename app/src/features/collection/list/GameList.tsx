import type { GameSummary } from '@tracker/core/stats';
import { memo, type ReactElement, type ReactNode } from 'react';

import { useIsShownInDetailPane, useOpenScreen } from '../../../navigation/hooks';
import { formatCount, joinDetails } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { List } from '../../../ui/layout/List';
import { ListRow } from '../../../ui/layout/ListRow';
import { GameCover } from '../../../ui/records/GameCover';
import { Text } from '../../../ui/Text';
import { formatLastPlayed } from '../gameText';

export interface GameListProps {
  data: readonly GameSummary[];
  scrollResetKey: string;
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
}

export function GameList(props: GameListProps): ReactNode {
  return (
    <List
      {...props}
      keyExtractor={({ game }) => game.id}
      renderItem={({ item }) => <GameRow summary={item} />}
    />
  );
}

const GameRow = memo(function GameRow({ summary }: { summary: GameSummary }): ReactNode {
  const { game, plays } = summary;
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={game.name}
      description={joinDetails(STATUS_LABELS[game.status], formatCount(plays.count, 'play'))}
      leading={<GameCover game={game} size={56} />}
      isSelected={useIsShownInDetailPane(game.id)}
      onPress={() => openScreen('GameDetail', { gameId: game.id })}
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        {formatLastPlayed(summary)}
      </Text>
    </ListRow>
  );
});

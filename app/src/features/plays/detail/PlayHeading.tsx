import type { ResolvedPlay } from '@tracker/core/library';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatTime, formatWeekdayDate, joinDetails } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Row';
import { GameCover } from '../../../ui/records/GameCover';
import { Text } from '../../../ui/Text';

/** The game and the date; it opens the game. */
export function PlayHeading({ play }: { play: ResolvedPlay }): ReactNode {
  const game = useLibraryView().getGame(play.gameId);
  const openScreen = useOpenScreen();
  return (
    <Touchable onPress={() => openScreen('GameDetail', { gameId: game.id })}>
      <Row gap="md">
        <GameCover game={game} size={64} />
        <View style={styles.text}>
          <Text variant="headlineSmall">{game.name}</Text>
          <Text color="onSurfaceVariant">
            {joinDetails(formatWeekdayDate(play.playedAtMs), formatTime(play.playedAtMs))}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

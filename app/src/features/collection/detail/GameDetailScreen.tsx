import type { Game } from '@tracker/core/model';
import { computeGameHighlights } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { formatDuration, joinDetails } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { Card } from '../../../ui/layout/Card';
import { Deferred } from '../../../ui/layout/Deferred';
import { ListRow } from '../../../ui/layout/ListRow';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { GameCover } from '../../../ui/records/GameCover';
import { RecordHeading } from '../../../ui/records/RecordHeading';
import { Text } from '../../../ui/Text';
import { formatPlayerRange } from '../gameText';
import { DeleteGameDialog } from './DeleteGameDialog';
import { GameSections } from './GameSections';
import { GameStatistics } from './GameStatistics';

export function GameDetailScreen({ route }: RouteProps<'GameDetail'>): ReactNode {
  const game = useLibraryView().findGame(route.params.gameId);
  return game ? <GameDetail game={game} /> : <NotFoundScreen recordName="game" />;
}

function GameDetail({ game }: { game: Game }): ReactNode {
  const gameId = game.id;
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const highlights = useViewQuery(computeGameHighlights, gameId);
  const [isDeleting, setIsDeleting] = useState(false);
  const [lastPlay] = highlights.recentPlays;

  return (
    <Screen
      title="Game"
      actions={[
        { icon: 'pencil', label: 'Edit', onPress: () => openScreen('EditGame', { gameId }) },
        { icon: 'trash', label: 'Delete', onPress: () => setIsDeleting(true) },
      ]}
    >
      <GameHeading game={game} />
      <Row isWrapping>
        {lastPlay && (
          <Button
            mode="contained"
            icon="repeat"
            label="Play again"
            onPress={() => openScreen('LogPlay', { repeatPlayId: lastPlay.id })}
            style={styles.action}
          />
        )}
        <Button
          mode={lastPlay ? 'outlined' : 'contained'}
          icon="plus"
          label="Log play"
          onPress={() => openScreen('LogPlay', { gameId })}
          style={styles.action}
        />
      </Row>
      {lastPlay && <GameStatistics highlights={highlights} />}
      <Deferred>
        <GameSections game={game} highlights={highlights} />
        {view.games.size > 1 && (
          <Card>
            <ListRow
              icon="merge"
              title="Merge with another game"
              onPress={() => openScreen('MergeGame', { gameId })}
            />
          </Card>
        )}
      </Deferred>
      {isDeleting && <DeleteGameDialog game={game} onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}

function GameHeading({ game }: { game: Game }): ReactNode {
  const { name, status, playTimeMin } = game;
  const boxDetails = joinDetails(
    formatPlayerRange(game),
    playTimeMin !== null && formatDuration(playTimeMin),
  );
  return (
    <RecordHeading name={name} headingLevel={2} picture={<GameCover game={game} size={96} />}>
      <Text variant="labelLarge" color="primary">
        {STATUS_LABELS[status]}
      </Text>
      {boxDetails !== '' && <Text color="onSurfaceVariant">{boxDetails}</Text>}
    </RecordHeading>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

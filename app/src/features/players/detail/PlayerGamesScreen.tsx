import type { Player } from '@tracker/core/model';
import { computePlayerHighlights } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { List } from '../../../ui/layout/List';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { RecordHeading } from '../../../ui/records/RecordHeading';
import { spacing } from '../../../ui/theme';
import { GameRecordRow } from './GameRecordRow';

export function PlayerGamesScreen({ route }: RouteProps<'PlayerGames'>): ReactNode {
  const player = useLibraryView().findPlayer(route.params.playerId);
  return player ? <PlayerGames player={player} /> : <NotFoundScreen recordName="player" />;
}

function PlayerGames({ player }: { player: Player }): ReactNode {
  const { games } = useViewQuery(computePlayerHighlights, player.id);
  return (
    <Screen title="Record by game" layout="fill">
      <List
        data={games}
        keyExtractor={({ gameId }) => gameId}
        ListHeaderComponent={
          <RecordHeading
            name={player.name}
            headingLevel={2}
            picture={<PlayerAvatar player={player} />}
          />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => <GameRecordRow {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg, paddingBottom: spacing.sm } });

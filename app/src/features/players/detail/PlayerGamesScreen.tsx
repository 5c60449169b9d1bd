import type { Player } from '@tracker/core/model';
import { computePlayerStats } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { List } from '../../../ui/layout/List';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { GameRecordRow } from './GameRecordRow';

export function PlayerGamesScreen({ route }: RouteProps<'PlayerGames'>): ReactNode {
  const player = useLibraryView().findPlayer(route.params.playerId);
  return player ? <PlayerGames player={player} /> : <NotFoundScreen recordName="player" />;
}

function PlayerGames({ player }: { player: Player }): ReactNode {
  const { games } = useViewQuery(computePlayerStats, player.id);
  return (
    <Screen title={`${player.name}: record by game`} layout="fill">
      <List
        data={games}
        keyExtractor={({ gameId }) => gameId}
        renderItem={({ item }) => <GameRecordRow {...item} />}
      />
    </Screen>
  );
}

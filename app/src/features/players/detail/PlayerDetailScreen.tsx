import type { Player } from '@tracker/core/model';
import {
  computePlayerBreakdown,
  computePlayerHighlights,
  DEFINITIONS,
  type PlayerHighlights,
} from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { StatGrid, StatTile } from '../../../ui/figures/StatTile';
import { formatCount, formatNumber, formatWinRate, joinDetails } from '../../../ui/format';
import { MonthlyGraph } from '../../../ui/graph/MonthlyGraph';
import { Deferred } from '../../../ui/layout/Deferred';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { RecordHeading } from '../../../ui/records/RecordHeading';
import { Text } from '../../../ui/Text';
import { CompanySection } from './CompanySection';
import { GamesSection, TopGamesCard } from './GamesSection';
import { HeadToHeadSection } from './HeadToHeadSection';
import { PlayerActions } from './PlayerActions';
import { RecordSection } from './RecordSection';

export function PlayerDetailScreen({ route }: RouteProps<'PlayerDetail'>): ReactNode {
  const player = useLibraryView().findPlayer(route.params.playerId);
  return player ? <PlayerDetail player={player} /> : <NotFoundScreen recordName="player" />;
}

function PlayerDetail({ player }: { player: Player }): ReactNode {
  const playerId = player.id;
  const openScreen = useOpenScreen();
  const openPlays = useOpenPlays();
  const highlights = useViewQuery(computePlayerHighlights, playerId);
  const { plays, overall } = highlights;

  return (
    <Screen
      title="Player"
      actions={[
        { icon: 'pencil', label: 'Edit', onPress: () => openScreen('EditPlayer', { playerId }) },
      ]}
    >
      <RecordHeading
        name={player.name}
        headingLevel={2}
        picture={<PlayerAvatar player={player} size={64} />}
      >
        <Text color="onSurfaceVariant">
          {joinDetails(
            player.isMe && 'Me',
            player.archived && 'Archived',
            `${formatCount(highlights.games.length, 'game')} played`,
          )}
        </Text>
      </RecordHeading>
      <Section title="Performance" explanation={DEFINITIONS.playerTotals}>
        <StatGrid>
          <StatTile
            label="Plays"
            value={formatNumber(plays.count)}
            onPress={() => openPlays('Plays', plays.filter)}
          />
          <StatTile
            label="Wins"
            value={formatNumber(overall.wins.count)}
            onPress={() => openPlays('Wins', overall.wins.filter)}
          />
          <StatTile
            label="Win rate"
            value={formatWinRate(overall.wins.count, overall.plays.count)}
            onPress={() => openPlays('Win rate', overall.plays.filter)}
          />
        </StatGrid>
      </Section>

      {plays.count === 0 ? (
        <EmptyState title="No plays yet">
          {!player.archived && (
            <Button
              mode="contained"
              label="Log play"
              onPress={() => openScreen('LogPlay', { playerIds: [playerId] })}
            />
          )}
        </EmptyState>
      ) : (
        <>
          <TopGamesCard stats={highlights} />
          <Deferred>
            <PlayerSections player={player} highlights={highlights} />
          </Deferred>
        </>
      )}
      <Deferred>
        <PlayerActions player={player} hasPlays={plays.count > 0} />
      </Deferred>
    </Screen>
  );
}

interface PlayerSectionsProps {
  player: Player;
  highlights: PlayerHighlights;
}

function PlayerSections({ player, highlights }: PlayerSectionsProps): ReactNode {
  const openPlays = useOpenPlays();
  const breakdown = useViewQuery(computePlayerBreakdown, player.id);
  return (
    <>
      <Section title="Wins over time" explanation={DEFINITIONS.winsPerMonth}>
        <MonthlyGraph
          series={breakdown.winsPerMonth}
          unit="win"
          onOpenPlays={(filter) => openPlays('Wins', filter)}
        />
      </Section>
      <HeadToHeadSection player={player} opponents={breakdown.opponents} />
      <RecordSection record={highlights} breakdown={breakdown} />
      <CompanySection stats={breakdown} />
      <GamesSection stats={highlights} />
    </>
  );
}

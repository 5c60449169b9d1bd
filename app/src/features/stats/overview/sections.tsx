import { type CollectionCounts, DEFINITIONS, type Overview } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { Button } from '../../../ui/controls/Button';
import { StatGrid, StatTile } from '../../../ui/figures/StatTile';
import { formatCount, formatHours, formatNumber } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { GameCountRow } from '../lists/gameRows';
import { ShowAllButton } from '../lists/ShowAllButton';

const PREVIEW_NEW_GAME_COUNT = 4;

interface GamesSectionProps {
  overview: Overview;
  /** Opens the section's full list of games. */
  onShowGames: () => void;
}

export function TotalsSection({
  title,
  overview,
  onShowGames,
}: GamesSectionProps & { title: string }): ReactNode {
  const openPlays = useOpenPlays();
  const { plays, time, distinctGameCount } = overview;
  return (
    <Section title={title} explanation={DEFINITIONS.totals}>
      <StatGrid>
        <StatTile
          label="Total plays"
          value={formatNumber(plays.count)}
          onPress={() => openPlays('Total plays', plays.filter)}
        />
        <StatTile
          label="Hours played"
          value={formatHours(time.minutes)}
          onPress={
            time.plays.count > 0 ? () => openPlays('Hours played', time.plays.filter) : undefined
          }
        />
        <StatTile
          label="Distinct games"
          value={formatNumber(distinctGameCount)}
          onPress={onShowGames}
        />
      </StatGrid>
    </Section>
  );
}

export function MostPlayedSection({ overview, onShowGames }: GamesSectionProps): ReactNode {
  const { mostPlayed, distinctGameCount } = overview;
  return (
    <Section title="Most played" explanation={DEFINITIONS.mostPlayed}>
      <Card>
        {mostPlayed.map((game) => (
          <GameCountRow key={game.gameId} gameCount={game} fullCount={mostPlayed[0]?.plays.count} />
        ))}
        <ShowAllButton
          shownCount={mostPlayed.length}
          totalCount={distinctGameCount}
          unit="game"
          onPress={onShowGames}
        />
      </Card>
    </Section>
  );
}

export function NewToMeSection({ overview, onShowGames }: GamesSectionProps): ReactNode {
  const openPlays = useOpenPlays();
  const { games, firstPlays } = overview.newToMe;
  const countText = formatCount(firstPlays.count, 'game');

  if (games.length === 0) {
    return (
      <Section title="New to me" explanation={DEFINITIONS.newToMe}>
        <Text color="onSurfaceVariant">No new games in this period.</Text>
      </Section>
    );
  }
  return (
    <Section
      title="New to me"
      explanation={DEFINITIONS.newToMe}
      action={
        <Button
          label={countText}
          accessibilityLabel={`${countText} new to me`}
          onPress={() => openPlays('New to me', firstPlays.filter)}
        />
      }
    >
      <Card>
        {games.slice(0, PREVIEW_NEW_GAME_COUNT).map((game) => (
          <GameCountRow key={game.gameId} gameCount={game} />
        ))}
        <ShowAllButton
          shownCount={PREVIEW_NEW_GAME_COUNT}
          totalCount={games.length}
          unit="new game"
          onPress={onShowGames}
        />
      </Card>
    </Section>
  );
}

export function CollectionSection({ counts }: { counts: CollectionCounts }): ReactNode {
  const openScreen = useOpenScreen();
  const { ownedCount, neverPlayedCount, ownedExpansionCount } = counts;
  return (
    <Section title="Collection" explanation={DEFINITIONS.collection}>
      <StatGrid>
        <StatTile
          label="Owned"
          value={formatNumber(ownedCount)}
          onPress={ownedCount > 0 ? () => openScreen('OwnedGames', { list: 'all' }) : undefined}
        />
        <StatTile
          label="Never played"
          value={formatNumber(neverPlayedCount)}
          onPress={
            neverPlayedCount > 0
              ? () => openScreen('OwnedGames', { list: 'never-played' })
              : undefined
          }
        />
        {ownedExpansionCount > 0 && (
          <StatTile label="Expansions" value={formatNumber(ownedExpansionCount)} />
        )}
      </StatGrid>
    </Section>
  );
}

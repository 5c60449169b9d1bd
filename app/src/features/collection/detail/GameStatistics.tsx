import { DEFINITIONS, type GameHighlights } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { StatGrid, StatTile } from '../../../ui/figures/StatTile';
import { formatHours, formatNumber, NO_VALUE } from '../../../ui/format';
import { Section } from '../../../ui/layout/Section';
import { ChampionCard } from './WinsSection';

/** The headline figures of a game that has at least one play. */
export function GameStatistics({ highlights }: { highlights: GameHighlights }): ReactNode {
  const { plays, time, champion } = highlights;
  const openPlays = useOpenPlays();
  const isTimed = time.plays.count > 0;

  return (
    <>
      <Section title="Statistics" explanation={DEFINITIONS.gameTotals}>
        <StatGrid>
          <StatTile
            label="Plays"
            value={formatNumber(plays.count)}
            onPress={() => openPlays('Plays', plays.filter)}
          />
          <StatTile
            label="Total hours"
            value={isTimed ? formatHours(time.minutes) : NO_VALUE}
            onPress={isTimed ? () => openPlays('Total hours', time.plays.filter) : undefined}
          />
        </StatGrid>
      </Section>
      {champion && <ChampionCard record={champion} />}
    </>
  );
}

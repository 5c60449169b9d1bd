import { DEFINITIONS, type GameStats } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { Disclosure } from '../../../ui/controls/Disclosure';
import { StatGrid, StatTile } from '../../../ui/figures/StatTile';
import { formatHours, formatNumber, formatWeekdayDate, NO_VALUE } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Deferred } from '../../../ui/layout/Deferred';
import { Section } from '../../../ui/layout/Section';
import { PlayRow } from '../../plays/history/PlayRow';
import { RolesSection, StartPlayerCard } from './RolesSection';
import { ScoresSection } from './ScoresSection';
import { TableSizesSection } from './TableSizesSection';
import { ChampionCard, WinsSection } from './WinsSection';

/** The figures of a game that has at least one play. */
export function GameStatistics({ stats }: { stats: GameStats }): ReactNode {
  const { plays, time, recentPlays } = stats;
  const openPlays = useOpenPlays();
  const [isExpanded, setIsExpanded] = useState(false);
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
      {stats.champion && <ChampionCard record={stats.champion} />}
      <Deferred>
        <WinsSection stats={stats} />
        <ScoresSection stats={stats} />
        <Disclosure label="More statistics" isExpanded={isExpanded} onChange={setIsExpanded}>
          <TableSizesSection tableSizes={stats.tableSizes} />
          <RolesSection roles={stats.roles} />
          {stats.startPlayer && <StartPlayerCard record={stats.startPlayer} />}
        </Disclosure>
        <Section title="Last plays">
          <Card>
            {recentPlays.map((play) => (
              <PlayRow key={play.id} play={play} title={formatWeekdayDate(play.playedAtMs)} />
            ))}
          </Card>
        </Section>
      </Deferred>
    </>
  );
}

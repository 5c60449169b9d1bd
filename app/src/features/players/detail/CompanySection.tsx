import { DEFINITIONS, type PlayerBreakdown } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { RankingRow } from '../../../ui/figures/RankingRow';
import { formatCount } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';

const COMPANY_COUNT = 3;

export function CompanySection({ stats }: { stats: PlayerBreakdown }): ReactNode {
  const view = useLibraryView();
  const openPlays = useOpenPlays();
  const { nemesis, opponents } = stats;
  const [mostFrequent] = opponents;
  if (!mostFrequent) return null;

  return (
    <Section title="Most frequent company" explanation={DEFINITIONS.company}>
      <Card>
        {opponents.slice(0, COMPANY_COUNT).map(({ playerId, together }) => {
          const player = view.getPlayer(playerId);
          return (
            <RankingRow
              key={playerId}
              name={player.name}
              value={formatCount(together.count, 'play')}
              fraction={together.count / mostFrequent.together.count}
              leading={<PlayerAvatar player={player} />}
              onPress={() => openPlays('Played together', together.filter)}
            />
          );
        })}
      </Card>
      {nemesis && (
        <Card>
          <FigureRow
            label="Nemesis"
            description={`${view.getPlayer(nemesis.playerId).name} leads ${nemesis.losses.count} to ${nemesis.wins.count}`}
            leading={<PlayerAvatar player={view.getPlayer(nemesis.playerId)} />}
            explanation={DEFINITIONS.nemesis}
            onPress={() => openPlays('Nemesis', nemesis.losses.filter)}
          />
        </Card>
      )}
    </Section>
  );
}

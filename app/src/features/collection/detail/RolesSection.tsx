import { DEFINITIONS, type RoleRecord, type WinRecord } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { RankingRow } from '../../../ui/figures/RankingRow';
import { formatWinRate, formatWinRecord } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { PagedCard } from './PagedCard';

export function RolesSection({ roles }: { roles: RoleRecord[] }): ReactNode {
  const openPlays = useOpenPlays();
  if (roles.length === 0) return null;
  return (
    <Section title="Wins by role" explanation={DEFINITIONS.roles}>
      <PagedCard
        items={roles}
        unit="role"
        renderItem={(record) => (
          <RankingRow
            key={record.role}
            name={record.role}
            value={formatWinRate(record.wins.count, record.plays.count)}
            detail={formatWinRecord(record)}
            fraction={record.wins.count / record.plays.count}
            onPress={() => openPlays(record.role, record.plays.filter)}
          />
        )}
      />
    </Section>
  );
}

export function StartPlayerCard({ record }: { record: WinRecord }): ReactNode {
  const openPlays = useOpenPlays();
  return (
    <Card>
      <FigureRow
        label="Start player"
        value={formatWinRate(record.wins.count, record.plays.count)}
        description={formatWinRecord(record)}
        explanation={DEFINITIONS.startPlayer}
        onPress={() => openPlays('Start player', record.plays.filter)}
      />
    </Card>
  );
}

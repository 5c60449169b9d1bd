import { DEFINITIONS, formatTableSize, type TableSizeStats } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { formatCount, formatDuration, formatNumber, joinDetails } from '../../../ui/format';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { PagedCard } from './PagedCard';

export function TableSizesSection({ tableSizes }: { tableSizes: TableSizeStats[] }): ReactNode {
  return (
    <Section title="By table size" explanation={DEFINITIONS.tableSizes}>
      <PagedCard
        items={tableSizes}
        unit="table size"
        renderItem={(stats) => <TableSizeRow key={stats.tableSize} stats={stats} />}
      />
    </Section>
  );
}

function TableSizeRow({ stats }: { stats: TableSizeStats }): ReactNode {
  const { tableSize, plays, averageScore, typicalWinningScore, typicalTime } = stats;
  const openPlays = useOpenPlays();
  const title = formatTableSize(tableSize);
  const scores = joinDetails(
    averageScore && `Average score ${formatNumber(averageScore.score)}`,
    typicalWinningScore && `usually won with ${formatNumber(typicalWinningScore.score)}`,
  );
  return (
    <ListRow
      title={title}
      description={joinDetails(
        formatCount(plays.count, 'play'),
        typicalTime && `takes ${formatDuration(typicalTime.minutes)}`,
      )}
      onPress={() => openPlays(title, plays.filter)}
    >
      {scores !== '' && <Text color="onSurfaceVariant">{scores}</Text>}
    </ListRow>
  );
}

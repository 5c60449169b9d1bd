import { findLatestPlayYear } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import type { StatsParams } from '../../../navigation/params';
import { useLibraryView } from '../../../state/library';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import type { StatsScope } from '../scope/statsScope';

interface MoreStatsLinksProps {
  scope: StatsScope;
  params: StatsParams | undefined;
}

export function MoreStatsLinks({ scope, params }: MoreStatsLinksProps): ReactNode {
  const openScreen = useOpenScreen();
  const year = findLatestPlayYear(useLibraryView(), scope.filter);
  if (year === null) return null;

  const chevron = <Icon name="chevron-right" />;
  return (
    <Card>
      <ListRow
        icon="trophy"
        title="Hobby numbers"
        description="H-index, 10×10 and more"
        trailing={chevron}
        onPress={() => openScreen('HobbyNumbers', params)}
      />
      <ListRow
        icon="sparkles"
        title="Year in review"
        description={`${year} as a picture to share`}
        trailing={chevron}
        onPress={() => openScreen('YearInReview', { year })}
      />
    </Card>
  );
}

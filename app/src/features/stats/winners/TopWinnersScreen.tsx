import { computeOverview, rankWinners } from '@tracker/core/stats';
import { type ReactNode, useMemo } from 'react';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { formatCount } from '../../../ui/format';
import { FigureListScreen } from '../lists/FigureListScreen';
import { describeScope } from '../scope/scopeText';
import { useStatsScope } from '../scope/useStatsScope';
import { explainWinnerOrder, listWinnerItems } from './winnerItems';
import { WinnerOrderChips } from './WinnerOrderChips';
import { WinnerRow } from './WinnerRow';

export function TopWinnersScreen({ route }: RouteProps<'TopWinners'>): ReactNode {
  const view = useLibraryView();
  const scope = useStatsScope(route.params);
  const items = useMemo(() => {
    const { players } = computeOverview(view, scope.filter, scope.today);
    return listWinnerItems(rankWinners(players, scope.winnerOrder), scope.winnerOrder);
  }, [view, scope]);

  return (
    <FigureListScreen
      title="Top winners"
      headline={formatCount(items.length, 'player')}
      scopeText={describeScope(view, scope)}
      explanation={explainWinnerOrder(scope.winnerOrder)}
      controls={<WinnerOrderChips order={scope.winnerOrder} />}
      items={items}
      renderItem={(item) => <WinnerRow item={item} />}
    />
  );
}

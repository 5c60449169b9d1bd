import { type PlayerRecord, rankWinners, type WinnerOrder } from '@tracker/core/stats';
import { type ReactNode, useMemo } from 'react';

import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { ShowAllButton } from '../lists/ShowAllButton';
import { explainWinnerOrder, listWinnerItems } from './winnerItems';
import { WinnerOrderChips } from './WinnerOrderChips';
import { WinnerRow } from './WinnerRow';

const MAX_RANKED_ROW_COUNT = 6;
const MAX_ROW_COUNT = 8;

interface TopWinnersSectionProps {
  players: readonly PlayerRecord[];
  order: WinnerOrder;
  onShowAll: () => void;
}

export function TopWinnersSection({
  players,
  order,
  onShowAll,
}: TopWinnersSectionProps): ReactNode {
  const items = useMemo(
    () =>
      listWinnerItems(rankWinners(players, order), order, MAX_RANKED_ROW_COUNT).slice(
        0,
        MAX_ROW_COUNT,
      ),
    [players, order],
  );
  if (items.length === 0) return null;

  return (
    <Section title="Top winners" explanation={explainWinnerOrder(order)}>
      <WinnerOrderChips order={order} />
      <Card>
        {items.map((item) => (
          <WinnerRow key={item.playerId} item={item} />
        ))}
        <ShowAllButton
          shownCount={items.length}
          totalCount={players.length}
          unit="player"
          onPress={onShowAll}
        />
      </Card>
    </Section>
  );
}

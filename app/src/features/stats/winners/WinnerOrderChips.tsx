import type { WinnerOrder } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import { ChoiceChips } from '../../../ui/controls/ChoiceChips';

const WINNER_ORDER_LABELS: Record<WinnerOrder, string> = {
  wins: 'Wins',
  rate: 'Win rate',
  'above-expected': 'Above expected',
};

/** Stores the chosen order in the current route. */
export function WinnerOrderChips({ order }: { order: WinnerOrder }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ChoiceChips
      label="Rank by"
      options={WINNER_ORDER_LABELS}
      value={order}
      onChange={(winners) => navigation.setParams({ winners })}
    />
  );
}

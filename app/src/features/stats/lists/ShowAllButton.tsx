import type { ReactNode } from 'react';

import { Button } from '../../../ui/controls/Button';
import { formatCount } from '../../../ui/format';

interface ShowAllButtonProps {
  shownCount: number;
  totalCount: number;
  /** The singular noun for an item of the list. */
  unit: string;
  onPress: () => void;
}

/** Ends a card that shows only the start of a list. */
export function ShowAllButton({
  shownCount,
  totalCount,
  unit,
  onPress,
}: ShowAllButtonProps): ReactNode {
  if (shownCount >= totalCount) return null;
  return <Button label={`Show all ${formatCount(totalCount, unit)}`} onPress={onPress} />;
}

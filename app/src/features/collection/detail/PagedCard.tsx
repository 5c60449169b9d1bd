import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/controls/Button';
import { formatCount } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

interface PagedCardProps<Item> {
  items: readonly Item[];
  /** The singular noun for an item. */
  unit: string;
  /** Must return a keyed element. */
  renderItem: (item: Item) => ReactNode;
}

/** A card of rows that starts short and grows a page at a time. */
export function PagedCard<Item>({ items, unit, renderItem }: PagedCardProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  return (
    <Card>
      {items.slice(0, rowCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${formatCount(nextPageSize, `more ${unit}`)}`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

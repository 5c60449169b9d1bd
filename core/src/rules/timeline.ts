import type { Interval } from './period';

interface TimedItem {
  playedAtMs: number;
}

/** The number of `items` at or after `startMs`, by binary search. `items` is sorted newest first. */
export function countSince(items: readonly TimedItem[], startMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && item.playedAtMs >= startMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceInterval<Item extends TimedItem>(
  items: readonly Item[],
  { startMs, endMs }: Interval,
): readonly Item[] {
  const startIndex = countSince(items, endMs);
  const endIndex = countSince(items, startMs);
  return endIndex - startIndex === items.length ? items : items.slice(startIndex, endIndex);
}

import { groupBy } from '../model';

/** The first `limit` items by descending count, ties in input order. Distinct counts are few. */
export function sortByCount<Item>(
  items: readonly Item[],
  getCount: (item: Item) => number,
  limit = Infinity,
): Item[] {
  const groups = [...groupBy(items, getCount)].sort(([left], [right]) => right - left);
  const sorted: Item[] = [];
  for (const [, group] of groups) {
    for (const item of group) {
      if (sorted.length === limit) return sorted;
      sorted.push(item);
    }
  }
  return sorted;
}

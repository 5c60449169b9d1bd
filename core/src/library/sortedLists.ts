/**
 * Merges two sorted lists; Hermes's sort does not exploit presorted input. It visits only the items
 * that precede an addition, so adding to the front costs one native copy.
 */
export function mergeSorted<Item extends object>(
  items: readonly Item[],
  additions: readonly Item[],
  compare: (left: Item, right: Item) => number,
): readonly Item[] {
  if (items.length === 0) return additions;
  if (additions.length === 0) return items;

  // The items that follow the last addition are at their final index already.
  const merged = additions.concat(items);
  let mergedIndex = 0;
  let itemIndex = 0;
  for (const addition of additions) {
    let item = items[itemIndex];
    while (item && compare(item, addition) < 0) {
      merged[mergedIndex++] = item;
      item = items[++itemIndex];
    }
    merged[mergedIndex++] = addition;
  }
  return merged;
}

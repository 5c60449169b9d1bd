import { getNameKey } from '../rules';

// Source ids are stored and synced, and record ids derive from them: their form must never change.

type SourceName = 'bgstats' | 'bgg' | 'bgg-collection' | 'bgg-play' | 'bgg-user';

/** A one-element list, or an empty one if `value` is a source's way of writing "no id". */
export function createSourceIds(source: SourceName, value: string): string[] {
  return /^[\s0.-]*$/.test(value) ? [] : [`${source}:${getNameKey(value)}`];
}

/** Tells apart the plays that share `sourceId`, such as those of a quantity. */
export function getCopySourceId(sourceId: string, copyIndex: number): string {
  return copyIndex === 0 ? sourceId : `${sourceId}#${copyIndex + 1}`;
}

/** Returns a function that counts the earlier calls with the same key. */
export function createOccurrenceCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  return (key) => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  };
}

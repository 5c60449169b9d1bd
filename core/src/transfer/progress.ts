/** Receives the completed fraction, from 0 to 1. Awaiting it lets the caller's UI render. */
export type ProgressReporter = (fraction: number) => Promise<void>;

const BATCH_SIZE = 100;

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** `items.forEach(visit)`, awaiting `reportProgress` between batches. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await reportProgress(start / items.length);
    items.slice(start, start + BATCH_SIZE).forEach((item, offset) => visit(item, start + offset));
  }
}

/** `items.map(transform)` in sequence, each item taking an equal share of the progress. */
export async function mapWithProgress<Item, Value>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  transform: (item: Item, reportItemProgress: ProgressReporter) => Promise<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const [index, item] of items.entries()) {
    const start = index / items.length;
    const end = (index + 1) / items.length;
    values.push(await transform(item, scaleProgress(reportProgress, start, end)));
  }
  return values;
}

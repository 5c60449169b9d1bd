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

import type { IndexedPlay, LibraryView, PlayCategory } from '../library';
import { countSince, getRangeInterval } from '../rules';
import type { PlaySelection } from './selection';

/** The plays between two checkpoints, and so the most that either end of a period has to count. */
export const CHECKPOINT_INTERVAL = 512;

/** How often each seat occurs in the plays of one category. */
interface CategorySeatCounts {
  category: PlayCategory;
  /** Addressed by `seat.index`. A seat that was indexed later is beyond its end. */
  counts: Int32Array;
}

export type SeatCounts = readonly CategorySeatCounts[];

interface RunningCounts {
  plays: readonly IndexedPlay[];
  /** Element `n` counts the oldest `n × CHECKPOINT_INTERVAL` of `plays`. */
  checkpoints: readonly SeatCounts[];
}

/** A whole period is the difference of two running totals; any other selection is counted. */
export function countSeats({ view, filter, plays, isWholePeriod }: PlaySelection): SeatCounts {
  if (!isWholePeriod) return addSeats(view, [], plays);
  const runningCounts = view.deriveIncrementally(updateRunningCounts);
  const endCount = view.plays.length - countSince(view.plays, getRangeInterval(filter).endMs);
  const seatCounts = countOldestSeats(view, runningCounts, endCount);
  if (endCount === plays.length) return seatCounts;

  const earlierSeatCounts = countOldestSeats(view, runningCounts, endCount - plays.length);
  for (const { category, counts } of earlierSeatCounts) {
    const total = seatCounts[category.index];
    if (total) subtractInPlace(total.counts, counts);
  }
  return seatCounts;
}

/** A copy of `base` plus the seats of `plays`, addressed by `category.index`. */
function addSeats(view: LibraryView, base: SeatCounts, plays: readonly IndexedPlay[]): SeatCounts {
  const { categories, seatCount } = view.playIndex.indexer;
  const seatCounts = Array.from(categories.values(), (category) => {
    const counts = new Int32Array(seatCount);
    counts.set(base[category.index]?.counts ?? []);
    return { category, counts };
  });
  for (const { category, seats } of plays) {
    const counts = seatCounts[category.index]?.counts;
    if (!counts) throw new Error(`Play category ${category.index} is not of this view's index`);
    for (const seat of seats) if (seat) counts[seat.index] = (counts[seat.index] ?? 0) + 1;
  }
  return seatCounts;
}

function subtractInPlace(counts: Int32Array, subtrahends: Int32Array): void {
  const { length } = subtrahends;
  for (let index = 0; index < length; index++) {
    const subtrahend = subtrahends[index];
    if (subtrahend) counts[index] = (counts[index] ?? 0) - subtrahend;
  }
}

/** The seats of the oldest `playCount` plays, counted on from the nearest checkpoint. */
function countOldestSeats(
  view: LibraryView,
  { plays, checkpoints }: RunningCounts,
  playCount: number,
): SeatCounts {
  const index = Math.min(Math.floor(playCount / CHECKPOINT_INTERVAL), checkpoints.length - 1);
  const laterPlays = plays.slice(
    plays.length - playCount,
    plays.length - index * CHECKPOINT_INTERVAL,
  );
  return addSeats(view, checkpoints[index] ?? [], laterPlays);
}

/** Keeps the checkpoints that precede the oldest changed play. */
function updateRunningCounts(
  view: LibraryView,
  previous: RunningCounts = { plays: [], checkpoints: [[]] },
): RunningCounts {
  const { plays } = view.playIndex;
  const unchangedCount = countCommonSuffix(plays, previous.plays);
  const checkpoints = previous.checkpoints.slice(
    0,
    Math.floor(unchangedCount / CHECKPOINT_INTERVAL) + 1,
  );
  while (checkpoints.length * CHECKPOINT_INTERVAL <= plays.length) {
    const playCount = checkpoints.length * CHECKPOINT_INTERVAL;
    checkpoints.push(countOldestSeats(view, { plays, checkpoints }, playCount));
  }
  return { plays, checkpoints };
}

function countCommonSuffix(left: readonly unknown[], right: readonly unknown[]): number {
  let leftIndex = left.length - 1;
  let rightIndex = right.length - 1;
  while (leftIndex >= 0 && left[leftIndex] === right[rightIndex]) {
    leftIndex--;
    rightIndex--;
  }
  return left.length - 1 - leftIndex;
}

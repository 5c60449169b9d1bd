import { COLLECTION_STATUSES, type CollectionStatus } from '../../model';

/** One `Label: value` line for each value that is neither blank nor 0. */
export function formatNoteLines(valuesByLabel: Record<string, string>): string[] {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => Number(value) !== 0)
    .map(([label, value]) => `${label}: ${value.trim()}`);
}

export function listStatuses(
  flags: Partial<Record<CollectionStatus, boolean>>,
): CollectionStatus[] {
  return COLLECTION_STATUSES.filter((status) => flags[status]);
}

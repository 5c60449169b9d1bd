import type { CollectionStatus } from '../model';

export const STATUS_PRECEDENCE: CollectionStatus[] = ['owned', 'previously_owned', 'wishlist'];

/** The one status of a game that has several copies or records. */
export function combineStatuses(statuses: readonly CollectionStatus[]): CollectionStatus {
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'not_owned';
}

import type { Transaction } from '@tracker/core/library';

import { coverStore } from '../../../platform/coverStore';

/** What the game form does to the cover photo on Save. Until then nothing is stored. */
export type CoverEdit =
  { kind: 'keep' } | { kind: 'remove' } | { kind: 'replace'; jpegBase64: string };

/** Covers stay on the device, so this neither timestamps the game nor queues it for sync. */
export function applyCoverEdit({ draft }: Transaction, gameId: string, edit: CoverEdit): void {
  if (edit.kind === 'remove') draft.covers.delete(gameId);
  if (edit.kind === 'replace') draft.covers.set(gameId, coverStore.savePhoto(edit.jpegBase64));
}

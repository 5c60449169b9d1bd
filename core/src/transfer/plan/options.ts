/** The choices that the user makes in the preview. */
export interface ImportOptions {
  /** The player to mark as Me, instead of the proposed one. */
  meId?: string;
  /** `YYYY-MM-DD`, given to the plays that have no usable date. */
  fallbackDay?: string;
  shouldRestoreDeletedPlays?: boolean;
}

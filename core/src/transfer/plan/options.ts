import { getEntityKey } from './matching';
import { deriveId } from './recordIds';

export const NEW_ME_NAME = 'Me';
export const NEW_ME_KEY = getEntityKey({ name: NEW_ME_NAME });
/** As `ImportOptions.meId`, says that the user is none of the players, and adds one. */
export const NEW_ME_ID = deriveId('players', NEW_ME_KEY);

/** The choices that the user makes in the preview. */
export interface ImportOptions {
  /** The player to mark as Me, instead of the proposed one. */
  meId?: string;
  /** `YYYY-MM-DD`, given to the plays that have no usable date. */
  fallbackDay?: string;
  shouldRestoreDeletedPlays?: boolean;
}

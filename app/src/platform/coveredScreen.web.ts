import type { CoveredScreenBehavior } from './coveredScreen.types';

/**
 * The default presentation hides a covered screen with `display: none`. FlashList then measures
 * every row as 0 points tall and mounts them all. `visibility` keeps the layout, and still takes
 * the screen away from the keyboard and screen readers.
 */
export const coveredScreen: CoveredScreenBehavior = {
  presentation: 'transparentModal',
  style: { visibility: 'hidden' },
};

import type { CoveredScreenBehavior } from './coveredScreen.types';

/**
 * The default presentation hides a covered screen with `display: none`. FlashList then measures
 * every row as 0 points tall and mounts them all. `content-visibility` keeps the rows measurable,
 * takes the screen away from the keyboard and screen readers, and restyles none of its elements.
 */
export const coveredScreen: CoveredScreenBehavior = {
  presentation: 'transparentModal',
  style: { contentVisibility: 'hidden' },
};

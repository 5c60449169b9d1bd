import type { CoveredScreenBehavior } from './coveredScreen.types';

export const coveredScreen: CoveredScreenBehavior = { presentation: 'card' };

import type { InterceptBackButton } from './backButton.types';

/** A browser's Back button always navigates. */
export const interceptBackButton: InterceptBackButton = () => () => undefined;

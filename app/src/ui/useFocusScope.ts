import type { UseFocusScope } from './useFocusScope.types';

/** iOS and Android move the focus themselves when a native screen or modal appears. */
export const useFocusScope: UseFocusScope = () => null;

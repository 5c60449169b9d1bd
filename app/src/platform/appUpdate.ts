import type { WatchForAppUpdate } from './appUpdate.types';

/** The app stores update a phone build. */
export const watchForAppUpdate: WatchForAppUpdate = () => undefined;

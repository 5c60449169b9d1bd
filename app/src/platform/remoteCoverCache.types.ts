/** The cache in which the service worker keeps covers from BoardGameGeek. */
export const REMOTE_COVER_CACHE_NAME = 'remote-covers';

export type ClearRemoteCoverCache = () => Promise<void>;

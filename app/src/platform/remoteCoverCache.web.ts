import { type ClearRemoteCoverCache, REMOTE_COVER_CACHE_NAME } from './remoteCoverCache.types';

export const clearRemoteCoverCache: ClearRemoteCoverCache = async () => {
  if (isSecureContext) await caches.delete(REMOTE_COVER_CACHE_NAME);
};

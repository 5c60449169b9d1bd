import { Image } from 'expo-image';

import type { ClearRemoteCoverCache } from './remoteCoverCache.types';

export const clearRemoteCoverCache: ClearRemoteCoverCache = async () => {
  await Image.clearDiskCache();
};

import { Image } from 'expo-image';
import { useEffect } from 'react';

import { coverStore } from '../../../platform/coverStore';
import { useLibrary, useLibraryState } from '../../../state/library';

/**
 * Makes the files on the device follow the library, so no command has to delete any: photos that
 * `state.covers` does not refer to are deleted, and so are cached remote covers while those are off.
 */
export function CoverCleanup(): null {
  const library = useLibrary();
  const covers = useLibraryState((state) => state.covers);
  const isRemoteEnabled = useLibraryState((state) => state.preferences.areRemoteCoversEnabled);

  useEffect(() => {
    // As a transaction, it cannot run between a photo being written and its key being published.
    library
      .transact(({ state }) => coverStore.deletePhotosExcept(state.covers.values()))
      .catch((error: unknown) => console.warn('Cover cleanup failed; it reruns at launch', error));
  }, [library, covers]);

  useEffect(() => {
    if (!isRemoteEnabled) void Image.clearDiskCache();
  }, [isRemoteEnabled]);

  return null;
}

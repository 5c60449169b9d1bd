import { reconcileCovers } from '@tracker/core/library';
import { useEffect } from 'react';

import { coverStore } from '../../../platform/coverStore';
import { clearRemoteCoverCache } from '../../../platform/remoteCoverCache';
import { useLibrary, useLibraryState } from '../../../state/library';

/**
 * Makes the files on the device follow the library, so no command has to delete any: photos that
 * `state.covers` does not refer to are deleted, and so are cached remote covers while those are off.
 */
export function CoverCleanup(): null {
  const library = useLibrary();
  const games = useLibraryState((state) => state.games);
  const covers = useLibraryState((state) => state.covers);
  const isRemoteEnabled = useLibraryState((state) => state.preferences.areRemoteCoversEnabled);

  useEffect(() => {
    library.transact(reconcileCovers).catch(logFailure);
  }, [library, games]);

  useEffect(() => {
    // As a transaction, it cannot run between a photo being written and its key being published.
    library
      .transact(({ state }) => coverStore.deletePhotosExcept(state.covers.values()))
      .catch(logFailure);
  }, [library, covers]);

  useEffect(() => {
    if (!isRemoteEnabled) void clearRemoteCoverCache();
  }, [isRemoteEnabled]);

  return null;
}

function logFailure(error: unknown): void {
  console.warn('Cover cleanup failed and will run again at the next launch', error);
}

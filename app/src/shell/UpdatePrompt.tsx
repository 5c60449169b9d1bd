import { type ReactNode, useEffect } from 'react';

import { useLibrary } from '../state/library';
import { useServices } from '../state/services';
import { useSnackbar } from '../ui/overlays/Snackbar';

/** Offers a downloaded release. Ignored, it is installed when the app is next closed. */
export function UpdatePrompt(): ReactNode {
  const { appUpdate } = useServices();
  const library = useLibrary();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    let isMounted = true;
    void appUpdate?.then(({ install }) => {
      if (!isMounted) return;
      showSnackbar('A new version is ready.', {
        label: 'Update',
        // An empty transaction resolves after every earlier write, such as that of a draft.
        onPress: () => library.transact(() => undefined).then(install),
      });
    });
    return () => {
      isMounted = false;
    };
  }, [appUpdate, library, showSnackbar]);

  return null;
}

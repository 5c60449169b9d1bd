import { useEffect } from 'react';

import { subscribeToStaleTimeZone } from '../platform/timeZone';
import { useLibrary } from '../state/library';
import { useSnackbar } from '../ui/overlays/Snackbar';

/** Offers the restart that a phone needs to adopt a new time zone. Unasked, it could lose a form. */
export function TimeZonePrompt(): null {
  const library = useLibrary();
  const showSnackbar = useSnackbar();

  useEffect(
    () =>
      subscribeToStaleTimeZone((restartApp) => {
        showSnackbar('Your time zone has changed. Restart to use the local time.', {
          label: 'Restart',
          // An empty transaction resolves after every earlier write.
          onPress: () => library.transact(() => undefined).then(restartApp),
        });
      }),
    [library, showSnackbar],
  );

  return null;
}

import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';

import { LibraryContext } from '../state/library';
import { Button } from '../ui/controls/Button';
import { useDisplayFont } from '../ui/useDisplayFont';
import { FailureScreen, MainLandmark } from './FailureScreen';
import type { LibrarySession, LibrarySessionState } from './librarySession';
import { LoadingScreen } from './LoadingScreen';

interface LibraryLoaderProps {
  session: LibrarySession;
  children: ReactNode;
}

/** Renders `children` once the library is open, and otherwise says why it is not. */
export function LibraryLoader({ session, children }: LibraryLoaderProps): ReactNode {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isFontReady = useDisplayFont();
  const isLoading = state.status === 'loading' || !isFontReady;

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <LoadingScreen />;
  if (state.status === 'ready') {
    return <LibraryContext value={state.library}>{children}</LibraryContext>;
  }
  return (
    <MainLandmark>
      <LoadFailureScreen state={state} onReopen={session.reopen} />
    </MainLandmark>
  );
}

interface LoadFailureScreenProps {
  state: Exclude<LibrarySessionState, { status: 'loading' | 'ready' }>;
  onReopen: () => void;
}

function LoadFailureScreen({ state, onReopen }: LoadFailureScreenProps): ReactNode {
  switch (state.status) {
    case 'locked':
      return (
        <FailureScreen
          title="Open in another tab"
          message="Your plays can be open in one tab at a time, so that nothing gets overwritten."
        >
          <Button mode="contained" label="Use here" onPress={onReopen} />
        </FailureScreen>
      );
    case 'newer-version':
      return (
        <FailureScreen
          title="Update the app"
          message="Your plays were saved by a newer version of the app. They are safe and unchanged, and will open once you update."
        />
      );
    case 'data-lost':
      return (
        <FailureScreen
          title="Some saved data is missing"
          message="This device's storage was damaged, which can happen after a sudden loss of power. Your latest changes, and possibly more, couldn't be recovered. Continue to see what is left. You can then bring plays back from your account or a backup file, and choose any missing cover photos again."
        >
          <Button mode="contained" label="Continue" onPress={onReopen} />
        </FailureScreen>
      );
    case 'unavailable':
      return (
        <FailureScreen
          title="Couldn't open your plays"
          message="This device's storage isn't available. Nothing has been deleted. Check that there is free space and, in a browser, that this site may store data. If it keeps happening, close the app and open it again."
          error={state.error}
        >
          <Button mode="contained" label="Try again" onPress={onReopen} />
        </FailureScreen>
      );
  }
}

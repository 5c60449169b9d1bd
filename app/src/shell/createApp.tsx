import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CoverCleanup } from '../features/collection/covers/CoverCleanup';
import { SyncProvider } from '../features/settings/account/SyncProvider';
import { PickedFilesProvider } from '../features/settings/transfer/pickedFiles';
import { AppNavigator } from '../navigation/AppNavigator';
import { KeyboardAware } from '../platform/keyboard';
import type { AppServices } from '../services';
import { ServicesContext } from '../state/services';
import { SnackbarProvider } from '../ui/overlays/Snackbar';
import { TouchBlockerProvider } from '../ui/overlays/TouchBlocker';
import { ThemeProvider } from '../ui/ThemeProvider';
import { LibraryLoader } from './LibraryLoader';
import { startLibrarySession } from './librarySession';
import { RootErrorBoundary } from './ScreenErrorBoundary';
import { TimeZonePrompt } from './TimeZonePrompt';
import { UpdatePrompt } from './UpdatePrompt';

export function createApp(services: AppServices): ComponentType {
  // `LibraryLoader` hides it.
  void SplashScreen.preventAutoHideAsync();
  const session = startLibrarySession(services);

  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardAware.Provider>
            <ThemeProvider>
              <StatusBar style="light" />
              <SnackbarProvider>
                <LibraryLoader session={session}>
                  <UpdatePrompt />
                  <TimeZonePrompt />
                  <RootErrorBoundary>
                    <CoverCleanup />
                    <SyncProvider>
                      <PickedFilesProvider>
                        <TouchBlockerProvider>
                          <AppNavigator />
                        </TouchBlockerProvider>
                      </PickedFilesProvider>
                    </SyncProvider>
                  </RootErrorBoundary>
                </LibraryLoader>
              </SnackbarProvider>
            </ThemeProvider>
          </KeyboardAware.Provider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}

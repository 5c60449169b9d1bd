import { BreeSerif_400Regular } from '@expo-google-fonts/bree-serif/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CoverCleanup } from '../features/collection/covers/CoverCleanup';
import { SyncProvider } from '../features/settings/account/SyncProvider';
import { PickedFilesProvider } from '../features/settings/transfer/pickedFiles';
import { AppNavigator } from '../navigation/AppNavigator';
import type { AppServices } from '../services';
import { ServicesContext } from '../state/services';
import { SnackbarProvider } from '../ui/overlays/Snackbar';
import { DISPLAY_FONT } from '../ui/theme';
import { ThemeProvider } from '../ui/ThemeProvider';
import { LibraryLoader } from './LibraryLoader';

export function createApp(services: AppServices): ComponentType {
  return function App(): ReactNode {
    useFonts({ [DISPLAY_FONT]: BreeSerif_400Regular });
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="light" />
              <SnackbarProvider>
                <LibraryLoader>
                  <CoverCleanup />
                  <SyncProvider>
                    <PickedFilesProvider>
                      <AppNavigator />
                    </PickedFilesProvider>
                  </SyncProvider>
                </LibraryLoader>
              </SnackbarProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}

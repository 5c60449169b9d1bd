import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../features/settings/account/SyncBanner';
import { coveredScreen } from '../platform/coveredScreen';
import { ScreenErrorBoundary } from '../shell/ScreenErrorBoundary';
import { LibraryViewProvider } from '../state/library';
import {
  ScreenBannerContext,
  ScreenFrameContext,
  type ScreenStatus,
  ScreenStatusContext,
} from '../ui/layout/screenFrame';
import { useStackNavigation } from './hooks';

interface ScreenScopeProps {
  status: ScreenStatus;
  canGoBack?: boolean;
  hasTabBarBelow?: boolean;
  isListPane?: boolean;
  children: ReactNode;
}

/** Gives one screen its frame, its view of the library and its error boundary. */
export function ScreenScope({
  status,
  canGoBack = false,
  hasTabBarBelow = false,
  isListPane = false,
  children,
}: ScreenScopeProps): ReactNode {
  const navigation = useStackNavigation();
  const isVisible = status !== 'covered';
  const frame = useMemo(
    () => ({
      onBack: canGoBack ? (): void => navigation.goBack() : undefined,
      hasTabBarBelow,
      isListPane,
    }),
    [navigation, canGoBack, hasTabBarBelow, isListPane],
  );

  return (
    <View style={[styles.fill, !isVisible && coveredScreen.style]}>
      <ScreenFrameContext value={frame}>
        <LibraryViewProvider isActive={isVisible}>
          <ScreenBannerContext value={isVisible && !isListPane && <SyncBanner />}>
            <ScreenStatusContext value={status}>
              <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
            </ScreenStatusContext>
          </ScreenBannerContext>
        </LibraryViewProvider>
      </ScreenFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

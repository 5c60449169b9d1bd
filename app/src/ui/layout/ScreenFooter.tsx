import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAware, useKeyboardHeight } from '../../platform/keyboard';
import { useAppTheme } from '../theme';
import { ScreenFrameContext } from './screenFrame';

/** The bottom of a `Screen`, which rests on the keyboard while that is open. */
export function ScreenFooter(props: Pick<ViewProps, 'onLayout' | 'children'>): ReactNode {
  const { colors } = useAppTheme();
  const { hasTabBarBelow } = use(ScreenFrameContext);
  const tabBarHeight = use(TabBarLayoutContext)?.height ?? 0;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const heightBelow = hasTabBarBelow ? tabBarHeight : insets.bottom;

  return (
    <KeyboardAware.StickyView
      // iOS can report an open keyboard of height 0, as for an input with `inputMode="none"`.
      offset={{ opened: Math.min(heightBelow, keyboardHeight) }}
      style={[
        styles.footer,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ footer: { borderTopWidth: 1 } });

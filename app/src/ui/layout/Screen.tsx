import { type ReactNode, type Ref, use, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAware } from '../../platform/keyboard';
import { spacing, useAppTheme } from '../theme';
import { useFocusScope } from '../useFocusScope';
import { DocumentTitle } from './DocumentTitle';
import { ScreenFooter } from './ScreenFooter';
import { ScreenBanner, ScreenFrameContext, ScreenStatusContext } from './screenFrame';
import { type HeaderAction, ScreenHeader } from './ScreenHeader';

const CONTENT_MAX_WIDTHS = { column: 680, wide: 1200 };

export interface ScreenProps {
  title: string;
  actions?: readonly HeaderAction[];
  /** `column` and `wide` scroll, with margins. `fill` leaves scrolling to a list inside it. */
  layout?: 'column' | 'wide' | 'fill';
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen. It owns the header, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  title,
  actions = [],
  layout = 'column',
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const { hasTabBarBelow, isListPane } = use(ScreenFrameContext);
  const isCurrent = use(ScreenStatusContext) === 'current';
  const focusScopeRef = useFocusScope(isCurrent);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingRight = isListPane ? 0 : insets.right;
  const bodyStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    borderRightWidth: isListPane ? 1 : 0,
    paddingBottom: hasTabBarBelow ? 0 : insets.bottom,
    paddingRight,
  };

  return (
    <View ref={focusScopeRef} style={styles.fill}>
      {isCurrent && title !== '' && <DocumentTitle title={title} />}
      <View style={{ backgroundColor: colors.felt, paddingTop: insets.top, paddingRight }}>
        <ScreenHeader title={title} actions={actions} />
      </View>
      <View style={[styles.fill, bodyStyle]}>
        {/* In a form, a banner that comes and goes would move the field under the user's finger. */}
        {!footer && <ScreenBanner />}
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <KeyboardAware.ScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { maxWidth: CONTENT_MAX_WIDTHS[layout] }]}
          >
            {children}
          </KeyboardAware.ScrollView>
        )}
        {Boolean(footer) && (
          <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            <View style={styles.footerContent}>{footer}</View>
          </ScreenFooter>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
  footerContent: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTHS.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});

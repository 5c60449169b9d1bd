import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, spacing, useAppTheme } from '../ui/theme';
import type { ScreenName } from './params';
import { getScreenDefinition, type TabDefinition, TABS } from './tabs';

const RAIL_WIDTH = 84;
/** Five labels have to fit across a phone, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.2;

/** iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_COLORS = {
  bar: { indicator: 'primaryContainer', active: 'primary', inactive: 'onSurfaceVariant' },
  rail: { indicator: 'feltHighlight', active: 'onFelt', inactive: 'onFeltVariant' },
} as const;

interface TabBarProps {
  state: BottomTabBarProps['state'];
  navigation: Pick<BottomTabBarProps['navigation'], 'emit' | 'navigate'>;
  isRail?: boolean;
}

/** A bottom bar on a phone, a rail in a wide window. */
export function TabBar({ state, navigation, isRail = false }: TabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const activeRoute = state.routes[state.index];
  const topScreenName = activeRoute && getFocusedRouteNameFromRoute(activeRoute);
  const isHidden =
    !isRail && topScreenName && getScreenDefinition(topScreenName as ScreenName).hidesTabBar;

  function selectTab(route: Route<string>): void {
    // The active tab's stack listens for this event and pops to its root.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== activeRoute) navigation.navigate(route.name, route.params);
  }

  const frameStyle = isRail
    ? { backgroundColor: colors.felt, paddingTop: insets.top, paddingLeft: insets.left }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant, borderTopWidth: 1 };

  const tabList = (
    <View role="tablist" style={isRail ? styles.rail : styles.bar}>
      {TABS.map((tab, index) => {
        const route = state.routes[index];
        return (
          <TabButton
            key={tab.name}
            tab={tab}
            variant={isRail ? 'rail' : 'bar'}
            isActive={route === activeRoute}
            onPress={() => route && selectTab(route)}
          />
        );
      })}
    </View>
  );

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => !isHidden && reportLayout?.(nativeEvent.layout)}
      style={[frameStyle, { paddingBottom: insets.bottom }, isHidden && styles.hidden]}
    >
      {isRail ? (
        <ScrollView contentContainerStyle={styles.railContent}>{tabList}</ScrollView>
      ) : (
        tabList
      )}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  variant: keyof typeof TAB_COLORS;
  isActive: boolean;
  onPress: () => unknown;
}

function TabButton({ tab, variant, isActive, onPress }: TabButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { indicator, active, inactive } = TAB_COLORS[variant];
  const color = isActive ? active : inactive;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={tab.name}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, variant === 'bar' && styles.barTab]}
    >
      <View style={[styles.indicator, isActive && { backgroundColor: colors[indicator] }]}>
        <Icon name={tab.icon} size={22} color={colors[color]} />
      </View>
      <Text
        variant="labelMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {tab.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bar: { flexDirection: 'row' },
  railContent: { flexGrow: 1, justifyContent: 'center' },
  rail: { width: RAIL_WIDTH, gap: spacing.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  barTab: { flex: 1 },
  indicator: {
    alignItems: 'center',
    width: 54,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../ui/theme';
import { linking } from './linking';
import type { TabParams } from './params';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';
import { useNavigationLayout } from './useNavigationLayout';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const Tabs = createBottomTabNavigator<TabParams>();

/** A browser's Back retraces every tab change. Android's returns to the first tab, then exits. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export function AppNavigator(): ReactNode {
  const { dark, colors } = useAppTheme();
  const hasRail = useNavigationLayout() !== 'bar';
  const preloadedTabCount = usePreloadedTabCount();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !hasRail && <TabBar state={state} navigation={navigation} />
        }
        // Changing `tabBarPosition` would reinsert the screens. A browser then resets their scroll
        // offsets without a scroll event, which leaves each FlashList blank.
        layout={({ state, navigation, children }) => (
          <View style={styles.frame}>
            {hasRail && <TabBar isRail state={state} navigation={navigation} />}
            {children}
          </View>
        )}
      >
        {TABS.map((tab, index) => (
          <Tabs.Screen
            key={tab.name}
            name={`${tab.name}Tab`}
            options={{ lazy: index >= preloadedTabCount }}
          >
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });

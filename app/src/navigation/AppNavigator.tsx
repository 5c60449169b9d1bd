import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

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
  const tabBarPosition = useNavigationLayout() === 'bar' ? 'bottom' : 'left';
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
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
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
